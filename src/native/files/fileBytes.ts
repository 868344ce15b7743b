import { appendFile, read, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

/** A whole backup as one base64 string would not fit in Android's Java heap. */
const CHUNK_BYTE_COUNT = 2_000_000;

export async function readFileBytes(
  path: string,
  byteCount: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const chunk = await read(path, CHUNK_BYTE_COUNT, offset, 'base64');
    bytes.set(toByteArray(chunk), offset);
  }
  return bytes;
}

export async function writeFileBytes(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await writeFile(path, '', 'base64');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await appendFile(path, fromByteArray(chunk), 'base64');
  }
}
