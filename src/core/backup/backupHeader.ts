import type { ScryptParameters } from '../../services/Cryptography';
import { encodeUtf8 } from '../encoding/utf8';
import { BackupError } from './BackupError';

// docs/backup.md specifies this layout. A change needs a new FORMAT_VERSION.
const MAGIC = encodeUtf8('DOORPIN\0');
const FORMAT_VERSION = 1;
const OFFSETS = {
  version: 8,
  fileByteCount: 12,
  N: 16,
  r: 20,
  p: 24,
  salt: 28,
  noncePrefix: 44,
};

export const HEADER_BYTE_COUNT = 52;
export const SALT_BYTE_COUNT = OFFSETS.noncePrefix - OFFSETS.salt;
export const NONCE_PREFIX_BYTE_COUNT = HEADER_BYTE_COUNT - OFFSETS.noncePrefix;

const MIN_SCRYPT_PARAMETERS: ScryptParameters = { N: 2 ** 15, r: 8, p: 1 };
/** The maximum of `N * r`, which is 128 MiB of memory. */
const MAX_SCRYPT_MEMORY_COST = 2 ** 20;
/** The maximum of `N * r * p`. */
const MAX_SCRYPT_TIME_COST = 2 ** 22;

export interface BackupHeader {
  fileByteCount: number;
  scryptParameters: ScryptParameters;
  salt: Uint8Array;
  noncePrefix: Uint8Array;
}

export function encodeHeader(header: BackupHeader): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  bytes.set(MAGIC);
  view.setUint32(OFFSETS.version, FORMAT_VERSION);
  view.setUint32(OFFSETS.fileByteCount, header.fileByteCount);
  view.setUint32(OFFSETS.N, header.scryptParameters.N);
  view.setUint32(OFFSETS.r, header.scryptParameters.r);
  view.setUint32(OFFSETS.p, header.scryptParameters.p);
  bytes.set(header.salt, OFFSETS.salt);
  bytes.set(header.noncePrefix, OFFSETS.noncePrefix);
  return bytes;
}

function areScryptParametersSupported({ N, r, p }: ScryptParameters): boolean {
  return (
    Number.isInteger(Math.log2(N)) &&
    N >= MIN_SCRYPT_PARAMETERS.N &&
    r >= MIN_SCRYPT_PARAMETERS.r &&
    p >= MIN_SCRYPT_PARAMETERS.p &&
    N * r <= MAX_SCRYPT_MEMORY_COST &&
    N * r * p <= MAX_SCRYPT_TIME_COST
  );
}

/** Throws `BackupError` for every fault that shows without the passphrase. */
export function parseHeader(file: Uint8Array): BackupHeader {
  if (MAGIC.some((byte, index) => file[index] !== byte)) {
    throw new BackupError('foreignFile');
  }
  if (file.length < HEADER_BYTE_COUNT) {
    throw new BackupError('truncated');
  }
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  const version = view.getUint32(OFFSETS.version);
  if (version !== FORMAT_VERSION) {
    throw new BackupError(
      version > FORMAT_VERSION ? 'newerFormat' : 'corrupted',
    );
  }

  const fileByteCount = view.getUint32(OFFSETS.fileByteCount);
  if (file.length !== fileByteCount) {
    throw new BackupError(
      file.length < fileByteCount ? 'truncated' : 'corrupted',
    );
  }
  const scryptParameters = {
    N: view.getUint32(OFFSETS.N),
    r: view.getUint32(OFFSETS.r),
    p: view.getUint32(OFFSETS.p),
  };
  if (!areScryptParametersSupported(scryptParameters)) {
    throw new BackupError('unsupportedKdf');
  }
  return {
    fileByteCount,
    scryptParameters,
    salt: file.slice(OFFSETS.salt, OFFSETS.noncePrefix),
    noncePrefix: file.slice(OFFSETS.noncePrefix, HEADER_BYTE_COUNT),
  };
}
