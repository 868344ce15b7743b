import { spawnSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { nodeCryptography } from '../../../../dev/fakes/nodeCryptography';
import { decryptBackup, encryptBackup } from '../backupFile';
import manifest from './fixtures/format1.manifest.json';
import { GOLDEN_PASSPHRASE, GOLDEN_PATH, readGoldenFile } from './goldenBackup';

let outputDirectory: string;

function runScript(backupPath: string, passphrase: string) {
  return spawnSync(
    process.execPath,
    ['scripts/decryptBackup.mjs', backupPath, outputDirectory],
    { input: `${passphrase}\n`, encoding: 'utf8' },
  );
}

function readOutputFile(name: string) {
  return readFileSync(join(outputDirectory, name));
}

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'doorpin-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

describe('scripts/decryptBackup.mjs', () => {
  it('decrypts the records of a file that the app writes', async () => {
    const options = { passphrase: GOLDEN_PASSPHRASE };
    const backup = await decryptBackup(
      nodeCryptography,
      readGoldenFile(),
      options,
    );
    const backupPath = join(outputDirectory, 'new.doorpin');
    writeFileSync(
      backupPath,
      await encryptBackup(nodeCryptography, backup, options),
    );

    runScript(backupPath, GOLDEN_PASSPHRASE);

    expect(JSON.parse(readOutputFile('manifest.json').toString())).toEqual(
      manifest,
    );
  });

  it('extracts the photos', () => {
    runScript(GOLDEN_PATH, GOLDEN_PASSPHRASE);

    expect(readOutputFile('Hh5dJ1uERfy8Bq_4oXw6M.jpg').toString('hex')).toBe(
      'ffd801ffd9',
    );
  });

  it('writes nothing for a wrong passphrase', () => {
    const result = runScript(GOLDEN_PATH, 'another passphrase');

    expect(result).toMatchObject({ status: 1, stderr: 'Wrong passphrase\n' });
    expect(readdirSync(outputDirectory)).toEqual([]);
  });
});
