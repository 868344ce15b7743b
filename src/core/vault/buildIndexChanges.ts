import type { RecordKey } from '../../models/record';
import { buildIndexEntry, type IndexEntry } from './indexEntry';
import { getOwningPlaceId, type RecordSet } from './RecordSet';

/**
 * Returns, by place id, the index entry of each place that `pending` changes in
 * `current`. The entry is null for a place that is deleted or has no pin.
 */
export function buildIndexChanges(
  current: RecordSet,
  pending: RecordSet,
): Map<string, IndexEntry | null> {
  function buildPendingEntry(placeId: string): IndexEntry | null {
    const placeKey: RecordKey = { type: 'place', id: placeId };
    const place = pending.getRecord(placeKey) ?? current.getRecord(placeKey);
    const codes = current
      .listChildren(placeId)
      .filter(child => pending.getRecord(child) === undefined)
      .concat(pending.listChildren(placeId))
      .filter(child => child.type === 'code');
    return buildIndexEntry(place, codes);
  }

  const placeIds = pending
    .listAllRecords()
    .flatMap(record => [record, current.getRecord(record)])
    .map(getOwningPlaceId)
    .filter(placeId => placeId !== null);
  return new Map(
    Array.from(new Set(placeIds), id => [id, buildPendingEntry(id)]),
  );
}
