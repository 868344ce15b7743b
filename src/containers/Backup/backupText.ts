import {
  BackupError,
  type BackupErrorReason,
} from '../../core/backup/BackupError';
import { MAX_BACKUP_BYTE_COUNT } from '../../core/backup/backupSections';
import type { RecordCounts } from '../../core/backup/countRecords';
import { i18n } from '../../i18n';
import { BACKUP_RECORD_TYPES } from '../../models/backup';
import { FileTooLargeError } from '../../services/Files';

export const MAX_BACKUP_MEGABYTE_COUNT = MAX_BACKUP_BYTE_COUNT / 1_000_000;

/** `5 places · 7 codes · 2 photos`, without the counts that are zero. */
export function formatCounts(counts: RecordCounts): string {
  return BACKUP_RECORD_TYPES.filter(type => counts[type] > 0)
    .map(type => i18n.t(`backup.counts.${type}`, { count: counts[type] }))
    .join(' · ');
}

export function getErrorReason(
  error: unknown,
): BackupErrorReason | 'unreadable' {
  if (error instanceof BackupError) {
    return error.reason;
  }
  return error instanceof FileTooLargeError ? 'tooLarge' : 'unreadable';
}

/** Explains why a backup file did not open. */
export function describeFileError(error: Error): string {
  return i18n.t(`backup.errors.${getErrorReason(error)}`, {
    megabyteCount: MAX_BACKUP_MEGABYTE_COUNT,
  });
}
