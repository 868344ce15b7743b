import { copyFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import {
  FileTooLargeError,
  type FileContent,
  type Files,
} from '../../services/Files';
import { readFileBytes, writeFileBytes } from './fileBytes';
import { createTemporaryPath, deleteTemporaryFiles } from './temporaryFiles';

function assertByteCount(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new FileTooLargeError(byteCount, maxByteCount);
  }
}

async function importFile(maxByteCount: number): Promise<FileContent> {
  const [{ uri, name, size }] = await pick({ mode: 'import' });
  assertByteCount(size ?? 0, maxByteCount);

  // An Android document provider can omit the size and refuse to seek.
  const copyPath = await createTemporaryPath('import');
  // `copyFile` takes a `content:` URI as it is, but never decodes a file path.
  const source = uri.startsWith('file:') ? decodeURIComponent(uri) : uri;
  await copyFile(source, copyPath);
  const { size: byteCount } = await stat(copyPath);
  assertByteCount(byteCount, maxByteCount);

  return { name: name ?? '', bytes: await readFileBytes(copyPath, byteCount) };
}

async function exportFile({ name, bytes }: FileContent): Promise<'saved'> {
  const path = await createTemporaryPath(name);
  await writeFileBytes(path, bytes);

  const [{ error }] = await saveDocuments({
    sourceUris: [encodeURI(`file://${path}`)],
    fileName: name,
    // With any other type, Android can append an extension to `fileName`.
    mimeType: 'application/octet-stream',
    copy: true,
  });
  if (error) {
    throw new Error(`saveDocuments failed: error=${error}`);
  }
  return 'saved';
}

/** Resolves null when the user closes the picker. */
async function runPicker<Result>(
  showPicker: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await showPicker();
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  } finally {
    await deleteTemporaryFiles();
  }
}

export const files: Files = {
  pickFile: maxByteCount => runPicker(() => importFile(maxByteCount)),
  saveFile: async file =>
    (await runPicker(() => exportFile(file))) ?? 'cancelled',
};
