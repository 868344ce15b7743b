import type { Code, CodeSummary } from '../../models/code';
import type { Cryptography } from '../../services/Cryptography';
import { computeJsonHash } from '../encoding/computeJsonHash';
import type { Vault } from '../vault/Vault';

export function listLiveCodes(vault: Vault, codeIds: string[]): Code[] {
  return codeIds
    .map(codeId => vault.getRecord('code', codeId))
    .filter(code => code !== undefined);
}

export function hashCodeValues(
  cryptography: Cryptography,
  codes: Code[],
): string {
  const values = codes.map(code => code.value);
  return computeJsonHash(cryptography, values);
}

/** A pass ends no later than the first of its codes. Times are epoch milliseconds. */
export function clampExpiryTime(
  expiryTime: number,
  codes: CodeSummary[],
): number {
  return codes.reduce(
    (time, { expiresAt }) =>
      expiresAt === null ? time : Math.min(time, Date.parse(expiresAt)),
    expiryTime,
  );
}
