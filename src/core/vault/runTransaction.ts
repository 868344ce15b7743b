import type { Database } from '../../services/Database';

/** Commits every statement that `writeRows` executes, or none of them. */
export function runTransaction(
  database: Database,
  writeRows: () => void,
): void {
  database.execute('BEGIN IMMEDIATE');
  try {
    writeRows();
    database.execute('COMMIT');
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }
}

function rollBackTransaction(database: Database): void {
  try {
    database.execute('ROLLBACK');
  } catch {
    // SQLite has already rolled back after errors such as SQLITE_FULL.
  }
}
