import type { FileContent, Files } from '../../services/Files';
import { parseHeader } from './backupHeader';
import { MAX_BACKUP_BYTE_COUNT } from './backupSections';

/** Resolves null on cancel. Rejects a bad file before a passphrase is asked. */
export async function pickBackupFile(
  files: Files,
): Promise<FileContent | null> {
  const file = await files.pickFile(MAX_BACKUP_BYTE_COUNT);
  if (file !== null) {
    parseHeader(file.bytes);
  }
  return file;
}
