import {
  FileTooLargeError,
  type FileContent,
  type Files,
} from '../../src/services/Files';

export class FakeFiles implements Files {
  /** The file that the user picks next; null cancels the picker. */
  fileToPick: FileContent | null = null;
  isSaveCancelled = false;
  /** Runs while the picker is open. A rejection fails the call. */
  onPickerOpen: (() => Promise<void>) | null = null;
  readonly savedFiles: FileContent[] = [];

  async pickFile(maxByteCount: number): Promise<FileContent | null> {
    await this.onPickerOpen?.();
    const byteCount = this.fileToPick?.bytes.length ?? 0;
    if (byteCount > maxByteCount) {
      throw new FileTooLargeError(byteCount, maxByteCount);
    }
    return this.fileToPick;
  }

  async saveFile(file: FileContent): Promise<'saved' | 'cancelled'> {
    await this.onPickerOpen?.();
    if (this.isSaveCancelled) {
      return 'cancelled';
    }
    this.savedFiles.push(file);
    return 'saved';
  }
}
