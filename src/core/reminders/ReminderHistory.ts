import type { Database } from '../../services/Database';
import type { BackgroundKey } from '../vault/BackgroundKey';

/** Times are epoch milliseconds. */
export interface HistoryEntry {
  lastReminderAt: number | null;
  /** Null unless an exit followed the last reminder. */
  lastExitAt: number | null;
}

interface HistoryRow {
  place_id: string;
  blob: Uint8Array;
}

const EMPTY_ENTRY: HistoryEntry = { lastReminderAt: null, lastExitAt: null };

/** One row per visited place, encrypted with `backgroundKey`. */
export class ReminderHistory {
  constructor(
    private readonly database: Database,
    private readonly backgroundKey: BackgroundKey,
  ) {}

  async readEntry(placeId: string): Promise<HistoryEntry> {
    await this.backgroundKey.loadKey();
    const rows = this.database.execute<HistoryRow>(
      'SELECT place_id, blob FROM reminder_history WHERE place_id = ?',
      [placeId],
    );
    return rows.length === 0 ? EMPTY_ENTRY : this.decryptRow(rows[0]);
  }

  /** Returns the entries by place id. */
  async readAllEntries(): Promise<Map<string, HistoryEntry>> {
    await this.backgroundKey.loadKey();
    const rows = this.database.execute<HistoryRow>(
      'SELECT place_id, blob FROM reminder_history',
    );
    return new Map(rows.map(row => [row.place_id, this.decryptRow(row)]));
  }

  async updateEntry(
    placeId: string,
    changes: Partial<HistoryEntry>,
  ): Promise<void> {
    const entry = { ...(await this.readEntry(placeId)), ...changes };
    const cipher = this.backgroundKey.createCipher();
    this.database.execute(
      'REPLACE INTO reminder_history (place_id, blob) VALUES (?, ?)',
      [placeId, cipher.encryptJson(entry, `history:${placeId}`)],
    );
  }

  /** Deletes the rows of places that are no longer in the background index. */
  async deleteOrphanedEntries(): Promise<void> {
    this.database.execute(
      `DELETE FROM reminder_history
        WHERE place_id NOT IN (SELECT place_id FROM background_index)`,
    );
  }

  /** A row of a replaced key reads as empty, and the next update replaces it. */
  private decryptRow({ place_id: placeId, blob }: HistoryRow): HistoryEntry {
    try {
      const cipher = this.backgroundKey.createCipher();
      return cipher.decryptJson(blob, `history:${placeId}`) as HistoryEntry;
    } catch {
      return EMPTY_ENTRY;
    }
  }
}
