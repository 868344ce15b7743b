export type SqlValue = string | number | Uint8Array | null;

/**
 * The app's one SQLite connection, opened on first use. Statements are
 * synchronous, so no other task can run inside a transaction.
 */
export interface Database {
  /** Executes one statement and returns its rows. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Row[];
  /** Closes the file and renames it; the next statement opens an empty one. */
  archiveFile(): Promise<void>;
  countArchivedFiles(): Promise<number>;
  /** Closes and deletes the current file, then every archived file. */
  deleteFiles(): Promise<void>;
}
