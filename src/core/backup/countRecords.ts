import type { BackupRecord } from '../../models/backup';

export type RecordCounts = Record<BackupRecord['type'], number>;

export function countRecords(records: BackupRecord[]): RecordCounts {
  const counts = { place: 0, code: 0, photo: 0 };
  for (const { type } of records) {
    counts[type] += 1;
  }
  return counts;
}
