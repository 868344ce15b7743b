import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export async function writeAsset(
  filePath: string,
  content: string | Uint8Array,
): Promise<void> {
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}
