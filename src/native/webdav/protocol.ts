import { hex } from '@scure/base';

import { SECOND_MS } from '../../constants/durations';
import { encodeUtf8 } from '../../core/encoding/utf8';
import type { Cryptography } from '../../services/Cryptography';
import { RemoteStoreError } from '../../services/RemoteStore';

const NAMESPACE_LENGTH = 32;
const RECORD_NAME_PATTERN = /^[0-9a-f]{32}\.[\w-]{1,100}$/;

export const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

interface RecordNameParts {
  namespace: string;
  id: string;
}

export function buildAuthorizationHeader(accessToken: string): string {
  return `Bearer ${accessToken}`;
}

/** Computes the namespace to which the server gives `accessToken` write access. */
export function computeNamespace(
  cryptography: Cryptography,
  accessToken: string,
): string {
  const header = encodeUtf8(buildAuthorizationHeader(accessToken));
  return hex
    .encode(cryptography.computeSha256(header))
    .slice(0, NAMESPACE_LENGTH);
}

export function isRecordName(text: string): boolean {
  return RECORD_NAME_PATTERN.test(text);
}

/** Throws a `refused` error for a name that the server does not accept. */
export function splitRecordName(recordName: string): RecordNameParts {
  if (!isRecordName(recordName)) {
    throw new RemoteStoreError(
      'refused',
      `recordName must match ${RECORD_NAME_PATTERN}`,
    );
  }
  const [namespace, id] = recordName.split('.');
  return { namespace, id };
}
