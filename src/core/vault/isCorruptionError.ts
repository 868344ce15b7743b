/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|file is not a database/;

/** The drivers expose SQLite's message and not its result code. */
export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}
