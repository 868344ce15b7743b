import type { Database } from '../../services/Database';

type MetadataName = 'master_key_version' | 'background_key_hash';

export function readMetadata(
  database: Database,
  name: MetadataName,
): string | null {
  const rows = database.execute<{ value: string }>(
    'SELECT value FROM metadata WHERE name = ?',
    [name],
  );
  return rows.length === 0 ? null : rows[0].value;
}

export function writeMetadata(
  database: Database,
  name: MetadataName,
  value: string,
): void {
  database.execute('REPLACE INTO metadata (name, value) VALUES (?, ?)', [
    name,
    value,
  ]);
}
