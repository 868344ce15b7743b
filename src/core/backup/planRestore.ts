import { i18n } from '../../i18n';
import type { Backup, BackupRecord } from '../../models/backup';
import type { Category, Place } from '../../models/place';
import { readPhotoData } from '../vault/readPhotoData';
import { isNewerRevision } from '../vault/recordOrder';
import type { Vault } from '../vault/Vault';

/** The records of one place that a restore can write. */
export interface RestoreItem {
  /** Stays the same when the backup is planned again. */
  key: string;
  name: string;
  category: Category;
  /** `deleted` records were deleted on this phone after the backup. */
  status: 'added' | 'updated' | 'deleted';
  records: BackupRecord[];
}

function isDeletedSinceBackup(vault: Vault, record: BackupRecord): boolean {
  const current = vault.getRevision(record);
  return current?.isDeleted === true && !isNewerRevision(record, current);
}

/** Whether the vault can read this revision of `record`, or a newer live one. */
function isUpToDate(vault: Vault, record: BackupRecord): boolean {
  return (
    !isNewerRevision(record, vault.getRecord(record.type, record.id)) &&
    (record.type !== 'photo' || readPhotoData(vault, record.id) !== null)
  );
}

function selectStatus(
  vault: Vault,
  record: BackupRecord,
  place: Place | undefined,
): RestoreItem['status'] {
  if (
    isDeletedSinceBackup(vault, record) ||
    (place && isDeletedSinceBackup(vault, place))
  ) {
    return 'deleted';
  }
  return place && vault.getRecord('place', place.id) ? 'updated' : 'added';
}

/** Lists what the backup holds and the vault lacks, grouped by place. */
export function planRestore(vault: Vault, backup: Backup): RestoreItem[] {
  const placesById = new Map(
    backup.records
      .filter(record => record.type === 'place')
      .map(place => [place.id, place]),
  );
  const itemsByKey = new Map<string, RestoreItem>();

  const records = backup.records.filter(record => !isUpToDate(vault, record));
  for (const record of records) {
    const placeId = record.type === 'place' ? record.id : record.placeId;
    const place = placesById.get(placeId);
    const status = selectStatus(vault, record, place);
    const key = status === 'deleted' ? `deleted:${placeId}` : placeId;
    const item = itemsByKey.get(key) ?? {
      key,
      name: place?.name ?? i18n.t('places.recoveredCodes'),
      category: place?.category ?? 'other',
      status,
      records: [],
    };
    item.records.push(record);
    itemsByKey.set(key, item);
  }
  return Array.from(itemsByKey.values());
}

/** Selects every item except those deleted since the backup. */
export function selectDefaultKeys(items: RestoreItem[]): Set<string> {
  return new Set(
    items.filter(item => item.status !== 'deleted').map(item => item.key),
  );
}
