import type {
  AesGcmParameters,
  Cryptography,
  ScryptParameters,
} from '../../services/Cryptography';
import {
  ByteReader,
  ByteWriter,
  LENGTH_BYTE_COUNT,
} from '../encoding/byteSections';
import { encodeUtf8 } from '../encoding/utf8';
import { BackupError } from './BackupError';
import {
  encodeHeader,
  HEADER_BYTE_COUNT,
  NONCE_PREFIX_BYTE_COUNT,
  parseHeader,
  SALT_BYTE_COUNT,
  type BackupHeader,
} from './backupHeader';

/** Writing or restoring a backup holds about twice its size in memory. */
export const MAX_BACKUP_BYTE_COUNT = 100_000_000;

/** 32 MiB of memory; `p` triples the time per guess at no further memory. */
const SCRYPT_PARAMETERS: ScryptParameters = { N: 2 ** 15, r: 8, p: 3 };
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const SECTION_OVERHEAD_BYTE_COUNT = LENGTH_BYTE_COUNT + TAG_BYTE_COUNT;

/** Receives 0 to 1. The work waits for it, which lets a screen render. */
export type ProgressListener = (fraction: number) => Promise<void>;

export interface PassphraseOptions {
  passphrase: string;
  onProgress?: ProgressListener;
}

/** Derives the key. The result gives the AES-GCM parameters of a section. */
async function deriveSectionParameters(
  cryptography: Cryptography,
  header: BackupHeader,
  passphrase: string,
): Promise<(sectionIndex: number) => AesGcmParameters> {
  const additionalData = encodeHeader(header);
  const key = await cryptography.deriveScryptKey(
    encodeUtf8(passphrase.normalize('NFKC')),
    header.salt,
    header.scryptParameters,
  );
  return sectionIndex => {
    const nonce = new Uint8Array(NONCE_BYTE_COUNT);
    nonce.set(header.noncePrefix);
    new DataView(nonce.buffer).setUint32(NONCE_PREFIX_BYTE_COUNT, sectionIndex);
    return { key, nonce, additionalData };
  };
}

function createHeader(
  cryptography: Cryptography,
  sections: Uint8Array[],
): BackupHeader {
  const fileByteCount = sections.reduce(
    (sum, section) => sum + section.length + SECTION_OVERHEAD_BYTE_COUNT,
    HEADER_BYTE_COUNT,
  );
  if (fileByteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError('tooLarge');
  }
  return {
    fileByteCount,
    scryptParameters: SCRYPT_PARAMETERS,
    salt: cryptography.getRandomBytes(SALT_BYTE_COUNT),
    noncePrefix: cryptography.getRandomBytes(NONCE_PREFIX_BYTE_COUNT),
  };
}

/** Builds the file: the header, an empty section, then a section per payload. */
export async function encryptSections(
  cryptography: Cryptography,
  payloads: Uint8Array[],
  { passphrase, onProgress }: PassphraseOptions,
): Promise<Uint8Array> {
  // The empty section distinguishes a wrong passphrase from a corrupted file.
  const sections = [new Uint8Array(0), ...payloads];
  const header = createHeader(cryptography, sections);
  const getParameters = await deriveSectionParameters(
    cryptography,
    header,
    passphrase,
  );

  const writer = new ByteWriter(header.fileByteCount);
  writer.writeBytes(encodeHeader(header));
  for (const [index, section] of sections.entries()) {
    const { ciphertext, tag } = cryptography.encryptAesGcm(
      getParameters(index),
      section,
    );
    writer.writeSection(ciphertext);
    writer.writeBytes(tag);
    await onProgress?.(writer.offset / header.fileByteCount);
  }
  return writer.bytes;
}

/** Returns the payloads given to `encryptSections`, or throws `BackupError`. */
export async function decryptSections(
  cryptography: Cryptography,
  file: Uint8Array,
  { passphrase, onProgress }: PassphraseOptions,
): Promise<Uint8Array[]> {
  const getParameters = await deriveSectionParameters(
    cryptography,
    parseHeader(file),
    passphrase,
  );

  const reader = new ByteReader(file, HEADER_BYTE_COUNT);
  const sections: Uint8Array[] = [];
  for (let index = 0; reader.offset < file.length; index++) {
    try {
      const ciphertext = reader.readSection();
      const tag = reader.readBytes(TAG_BYTE_COUNT);
      sections.push(
        cryptography.decryptAesGcm(getParameters(index), { ciphertext, tag }),
      );
    } catch {
      throw new BackupError(index === 0 ? 'wrongPassphrase' : 'corrupted');
    }
    await onProgress?.(reader.offset / file.length);
  }
  return sections.slice(1);
}
