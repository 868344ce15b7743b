import type { Database } from '../../services/Database';
import type { BackgroundKey } from './BackgroundKey';
import { omitCodeContent, type IndexEntry } from './indexEntry';
import { readMetadata, writeMetadata } from './metadataTable';
import { migrateDatabase } from './migrateDatabase';
import { runTransaction } from './runTransaction';

interface IndexRow {
  place_id: string;
  blob: Uint8Array;
}

/**
 * One row per pinned place, encrypted with `backgroundKey`, so that reminders
 * and the widget work while the vault is locked. Only the vault writes it.
 */
export class BackgroundIndex {
  private cachedEntries: Map<string, IndexEntry> | null = null;
  /** Rows written since they were cached. A rollback cannot corrupt the cache. */
  private readonly stalePlaceIds = new Set<string>();
  private hasDamagedRow = false;

  constructor(
    private readonly database: Database,
    private readonly backgroundKey: BackgroundKey,
  ) {}

  /** Lists every entry without code content. Rejects when one is unreadable. */
  async listEntries(): Promise<IndexEntry[]> {
    await this.backgroundKey.loadKey();
    this.cachedEntries ??= this.readAllEntries();

    for (const placeId of this.stalePlaceIds) {
      const entry = this.queryEntry(placeId);
      if (entry === null) {
        this.cachedEntries.delete(placeId);
      } else {
        this.cachedEntries.set(placeId, omitCodeContent(entry));
      }
    }
    this.stalePlaceIds.clear();
    return Array.from(this.cachedEntries.values());
  }

  /** Reads an entry with its code content. Rejects when it is unreadable. */
  async readEntry(placeId: string): Promise<IndexEntry | null> {
    await this.backgroundKey.loadKey();
    migrateDatabase(this.database);
    return this.queryEntry(placeId);
  }

  /** Call inside the transaction that changes the place. Null deletes the row. */
  writeEntry(placeId: string, entry: IndexEntry | null): void {
    this.stalePlaceIds.add(placeId);
    if (entry === null) {
      this.database.execute('DELETE FROM background_index WHERE place_id = ?', [
        placeId,
      ]);
      return;
    }
    const cipher = this.backgroundKey.createCipher();
    this.database.execute(
      'REPLACE INTO background_index (place_id, blob) VALUES (?, ?)',
      [placeId, cipher.encryptJson(entry, `index:${placeId}`)],
    );
  }

  isRebuildRequired(): boolean {
    const storedHash = readMetadata(this.database, 'background_key_hash');
    return (
      this.hasDamagedRow || storedHash !== this.backgroundKey.computeHash()
    );
  }

  rebuildIndex(entries: IndexEntry[]): void {
    runTransaction(this.database, () => {
      this.database.execute('DELETE FROM background_index');
      for (const entry of entries) {
        this.writeEntry(entry.placeId, entry);
      }
      const keyHash = this.backgroundKey.computeHash();
      writeMetadata(this.database, 'background_key_hash', keyHash);
    });
    this.clearCache();
  }

  clearCache(): void {
    this.cachedEntries = null;
    this.hasDamagedRow = false;
  }

  private readAllEntries(): Map<string, IndexEntry> {
    migrateDatabase(this.database);
    const rows = this.database.execute<IndexRow>(
      'SELECT place_id, blob FROM background_index',
    );
    this.stalePlaceIds.clear();
    return new Map(
      rows.map(row => [row.place_id, omitCodeContent(this.decryptRow(row))]),
    );
  }

  private queryEntry(placeId: string): IndexEntry | null {
    const rows = this.database.execute<IndexRow>(
      'SELECT place_id, blob FROM background_index WHERE place_id = ?',
      [placeId],
    );
    return rows.length === 0 ? null : this.decryptRow(rows[0]);
  }

  private decryptRow({ place_id: placeId, blob }: IndexRow): IndexEntry {
    const cipher = this.backgroundKey.createCipher();
    try {
      return cipher.decryptJson(blob, `index:${placeId}`) as IndexEntry;
    } catch (error) {
      this.hasDamagedRow = true;
      throw error;
    }
  }
}
