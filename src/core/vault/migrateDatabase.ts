import type { Database } from '../../services/Database';
import { runTransaction } from './runTransaction';

/** Entry `n` upgrades `user_version` from `n` to `n + 1`. Append only. */
const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
    `CREATE TABLE records (
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      blob BLOB NOT NULL,
      PRIMARY KEY (type, id)
    )`,
    `CREATE TABLE photo_data (
      photo_id TEXT NOT NULL,
      variant TEXT NOT NULL,
      blob BLOB NOT NULL,
      PRIMARY KEY (photo_id, variant)
    )`,
    'CREATE TABLE background_index (place_id TEXT PRIMARY KEY, blob BLOB NOT NULL)',
    'CREATE TABLE reminder_history (place_id TEXT PRIMARY KEY, blob BLOB NOT NULL)',
  ],
];

export class NewerDatabaseError extends Error {
  constructor(userVersion: number) {
    super(
      `Unsupported user_version: expected at most ${MIGRATIONS.length}, got ${userVersion}`,
    );
  }
}

/**
 * Configures the connection and applies pending migrations. Idempotent. A
 * database from a newer release is refused and left unmodified.
 */
export function migrateDatabase(database: Database): void {
  const [{ user_version: userVersion }] = database.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (userVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(userVersion);
  }

  database.execute('PRAGMA secure_delete = ON');
  if (userVersion === MIGRATIONS.length) {
    return;
  }
  runTransaction(database, () => {
    for (const sql of MIGRATIONS.slice(userVersion).flat()) {
      database.execute(sql);
    }
    database.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
