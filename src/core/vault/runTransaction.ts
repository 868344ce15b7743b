import type { Database } from '../../services/Database';

/**
 * Commits every statement that `writeRows` executes, or none of them. SQLite
 * can report an I/O error for a `COMMIT` that took effect; the error is then
 * dropped if `areRowsStored` returns true.
 */
export function runTransaction(
  database: Database,
  writeRows: () => void,
  areRowsStored?: () => boolean,
): void {
  try {
    database.execute('BEGIN IMMEDIATE');
    writeRows();
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }

  try {
    database.execute('COMMIT');
  } catch (error) {
    rollBackTransaction(database);
    if (!areRowsStored?.()) {
      throw error;
    }
  }
}

function rollBackTransaction(database: Database): void {
  try {
    database.execute('ROLLBACK');
  } catch {
    // SQLite has already rolled back after errors such as SQLITE_FULL.
  }
}
