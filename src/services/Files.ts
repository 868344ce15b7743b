export interface FileContent {
  name: string;
  bytes: Uint8Array;
}

export class FileTooLargeError extends Error {
  constructor(byteCount: number, maxByteCount: number) {
    super(
      `File too large: expected at most ${maxByteCount} bytes, got ${byteCount}`,
    );
  }
}

/** The system's file picker. Temporary copies are deleted before it settles. */
export interface Files {
  /**
   * Resolves null on cancel. Rejects with `FileTooLargeError` without reading
   * a file that exceeds `maxByteCount`.
   */
  pickFile(maxByteCount: number): Promise<FileContent | null>;
  saveFile(file: FileContent): Promise<'saved' | 'cancelled'>;
}
