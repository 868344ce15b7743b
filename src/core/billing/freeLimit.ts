import { MAX_FREE_CODE_COUNT } from '../../constants/limits';
import type { SettingsStore } from '../settings/SettingsStore';
import type { Vault } from '../vault/Vault';

export class FreeLimitError extends Error {
  constructor(codeCount: number) {
    super(
      `Free limit exceeded: expected at most ${MAX_FREE_CODE_COUNT} codes, got ${codeCount}`,
    );
  }
}

/**
 * Throws `FreeLimitError` when a change would raise the code count above the
 * free limit. `codeCountDelta` is the codes added minus the codes deleted, so
 * existing codes stay editable after a refund.
 */
export function enforceFreeLimit(
  { settings, vault }: { settings: SettingsStore; vault: Vault },
  codeCountDelta: number,
): void {
  if (codeCountDelta <= 0 || settings.getValue().isPlus) {
    return;
  }
  const codeCount = vault.listRecords('code').length + codeCountDelta;
  if (codeCount > MAX_FREE_CODE_COUNT) {
    throw new FreeLimitError(codeCount);
  }
}
