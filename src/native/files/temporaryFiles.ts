import {
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

const DIRECTORY_NAME = 'doorpin-files';

const PICKER_NAME_PATTERNS = [
  // The image picker on Android, which reports only one of its two copies.
  /^rn_image_picker_lib_temp_/,
  // The image picker on iOS.
  /\.(gif|jpg|png)$/,
  // The document picker on iOS.
  /-Inbox$/,
];

function isPlaintextCopy({ name }: { name: string }): boolean {
  return (
    name === DIRECTORY_NAME ||
    PICKER_NAME_PATTERNS.some(pattern => pattern.test(name))
  );
}

/** Returns a writable path that `deleteTemporaryFiles` covers. */
export async function createTemporaryPath(fileName: string): Promise<string> {
  const directoryPath = `${TemporaryDirectoryPath}/${DIRECTORY_NAME}`;
  await mkdir(directoryPath);
  return `${directoryPath}/${fileName}`;
}

/**
 * Deletes the plaintext copies that pickers and exports leave. It never
 * rejects: every launch calls it, which retries after a failure or a crash.
 */
export async function deleteTemporaryFiles(): Promise<void> {
  const entries = await readDir(TemporaryDirectoryPath).catch(() => []);
  await Promise.allSettled(
    entries.filter(isPlaintextCopy).map(({ path }) => unlink(path)),
  );
}
