import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Every release must open this file, so it is never regenerated. */
export const GOLDEN_PATH = join(__dirname, 'fixtures', 'format1.doorpin');

export const GOLDEN_PASSPHRASE = 'crème brûlée at nine';

export function readGoldenFile() {
  return new Uint8Array(readFileSync(GOLDEN_PATH));
}

/** Returns the golden file with the header field at `offset` overwritten. */
export function patchGoldenHeader(offset: number, value: number) {
  const file = readGoldenFile();
  new DataView(file.buffer).setUint32(offset, value);
  return file;
}
