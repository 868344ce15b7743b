import fc from 'fast-check';

import { nobleCryptography } from '../../../../dev/fakes/nobleCryptography';
import { nodeCryptography } from '../../../../dev/fakes/nodeCryptography';
import { encodeUtf8 } from '../../encoding/utf8';
import { decryptBackup, encryptBackup } from '../backupFile';
import { parseHeader } from '../backupHeader';
import { encryptSections } from '../backupSections';
import manifest from './fixtures/format1.manifest.json';
import {
  GOLDEN_PASSPHRASE,
  patchGoldenHeader,
  readGoldenFile,
} from './goldenBackup';

const OPTIONS = { passphrase: GOLDEN_PASSPHRASE };

function decryptFile(file: Uint8Array, passphrase = GOLDEN_PASSPHRASE) {
  return decryptBackup(nodeCryptography, file, { passphrase });
}

async function encryptGoldenContent() {
  return encryptBackup(
    nodeCryptography,
    await decryptFile(readGoldenFile()),
    OPTIONS,
  );
}

describe('decryptBackup', () => {
  it.each([
    ['OpenSSL', nodeCryptography],
    ['noble', nobleCryptography],
  ])(
    'opens the golden file of format 1 with %s',
    async (_name, cryptography) => {
      const backup = await decryptBackup(
        cryptography,
        readGoldenFile(),
        OPTIONS,
      );

      expect(backup.createdAt).toBe('2027-01-08T09:41:00.000Z');
      expect(backup.records).toEqual(manifest.records);
      expect(backup.photoData.get('Hh5dJ1uERfy8Bq_4oXw6M')).toEqual({
        image: Uint8Array.of(255, 216, 1, 255, 217),
        thumbnail: Uint8Array.of(255, 216, 2, 255, 217),
      });
    },
  );

  it('accepts the passphrase with decomposed accents', async () => {
    const backup = await decryptFile(
      readGoldenFile(),
      GOLDEN_PASSPHRASE.normalize('NFD'),
    );

    expect(backup.records).toHaveLength(3);
  });

  it('rejects a wrong passphrase', async () => {
    await expect(
      decryptFile(readGoldenFile(), 'creme brulee at nine'),
    ).rejects.toMatchObject({ reason: 'wrongPassphrase' });
  });

  it('reports a changed ciphertext byte as corruption', async () => {
    const file = readGoldenFile();
    file[200] += 1;

    await expect(decryptFile(file)).rejects.toMatchObject({
      reason: 'corrupted',
    });
  });

  it('rejects a change to any single byte', async () => {
    const { salt, scryptParameters } = parseHeader(readGoldenFile());
    const key = nodeCryptography.deriveScryptKey(
      encodeUtf8(GOLDEN_PASSPHRASE),
      salt,
      scryptParameters,
    );
    const cryptography = { ...nodeCryptography, deriveScryptKey: () => key };

    for (const index of readGoldenFile().keys()) {
      const file = readGoldenFile();
      file[index] += 1;
      await expect(decryptBackup(cryptography, file, OPTIONS)).rejects.toThrow(
        'Invalid backup',
      );
    }
  });

  it.each([
    ['an empty file', new Uint8Array(0), 'foreignFile'],
    ['a CSV file', encodeUtf8('name,code\nMum,4821'), 'foreignFile'],
    ['a truncated header', readGoldenFile().slice(0, 20), 'truncated'],
    ['a truncated body', readGoldenFile().slice(0, -1), 'truncated'],
    ['an appended byte', Uint8Array.of(...readGoldenFile(), 0), 'corrupted'],
    ['format 2', patchGoldenHeader(8, 2), 'newerFormat'],
    ['N = 2^30', patchGoldenHeader(16, 2 ** 30), 'unsupportedKdf'],
    ['N = 2^14', patchGoldenHeader(16, 2 ** 14), 'unsupportedKdf'],
    ['N = 40000', patchGoldenHeader(16, 40_000), 'unsupportedKdf'],
    ['r = 1024', patchGoldenHeader(20, 1024), 'unsupportedKdf'],
    ['p = 1024', patchGoldenHeader(24, 1024), 'unsupportedKdf'],
  ])(
    'rejects %s without deriving a key',
    async (_description, file, reason) => {
      const deriveScryptKey = jest.fn();

      const result = decryptBackup(
        { ...nodeCryptography, deriveScryptKey },
        file,
        OPTIONS,
      );

      await expect(result).rejects.toMatchObject({ reason });
      expect(deriveScryptKey).not.toHaveBeenCalled();
    },
  );

  it('rejects an invalid record without quoting it', async () => {
    const records = [{ ...manifest.records[1], value: 4821 }];
    const payload = encodeUtf8(
      JSON.stringify({ ...manifest, records, photoIds: [] }),
    );
    const file = await encryptSections(nodeCryptography, [payload], OPTIONS);

    await expect(decryptFile(file)).rejects.toThrow(
      /^Invalid backup: reason=corrupted$/,
    );
  });

  it('rejects arbitrary bytes after any part of a valid header', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(52), fc.uint8Array(), async (length, bytes) => {
        const file = Uint8Array.of(
          ...readGoldenFile().slice(0, length),
          ...bytes,
        );
        await expect(decryptFile(file)).rejects.toThrow('Invalid backup');
      }),
      { seed: 7 },
    );
  });
});

describe('encryptBackup', () => {
  it('uses scrypt with N = 2^15, r = 8 and p = 3', async () => {
    const header = parseHeader(await encryptGoldenContent());

    expect(header.scryptParameters).toEqual({ N: 32768, r: 8, p: 3 });
  });

  it('uses a new salt and nonce prefix for each file', async () => {
    const first = parseHeader(await encryptGoldenContent());
    const second = parseHeader(await encryptGoldenContent());

    expect(first.salt).not.toEqual(second.salt);
    expect(first.noncePrefix).not.toEqual(second.noncePrefix);
  });

  it('refuses a file one byte over 100 MB', async () => {
    const result = encryptSections(
      nodeCryptography,
      [new Uint8Array(99_999_909)],
      OPTIONS,
    );

    await expect(result).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});
