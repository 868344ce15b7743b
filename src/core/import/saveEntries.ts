import type { Code } from '../../models/code';
import type { ImportEntry } from '../../models/importEntry';
import type { Place } from '../../models/place';
import type { RecordDraft } from '../../models/record';
import { enforceFreeLimit } from '../billing/freeLimit';
import type { CoreState } from '../CoreState';
import { buildCodeDraft, buildPlaceDraft } from '../places/recordDrafts';
import type { Vault } from '../vault/Vault';
import { mergeEntry } from './mergeEntry';
import { PlaceIndex } from './PlaceIndex';

interface SaveSummary {
  /** Places created for notes or tags that exceeded another place's limits. */
  overflowPlaceCount: number;
}

function getLastSortIndex(vault: Vault, placeId: string): number {
  return vault.listCodes(placeId).at(-1)?.sortIndex ?? -1;
}

function isPlaceChanged(vault: Vault, place: RecordDraft<Place>): boolean {
  const storedPlace = vault.getRecord('place', place.id);
  return JSON.stringify(place) !== JSON.stringify(storedPlace);
}

/**
 * Saves valid entries in one transaction, or throws `FreeLimitError`. Entries
 * with the name of a saved place add their codes to that place.
 */
export function saveEntries(
  state: Pick<CoreState, 'settings' | 'vault'>,
  entries: ImportEntry[],
  now: number,
): SaveSummary {
  enforceFreeLimit(state, entries.length);
  const { vault } = state;
  const placeIndex = new PlaceIndex();
  vault.listRecords('place').forEach(place => placeIndex.addPlace(place));

  const placesById = new Map<string, RecordDraft<Place>>();
  const lastSortIndexes = new Map<string, number>();
  const codes: RecordDraft<Code>[] = [];
  let overflowPlaceCount = 0;
  for (const entry of entries) {
    const { placeName: name, label, value } = entry;
    const matchingPlace =
      placeIndex.findPlace(entry) ?? buildPlaceDraft({ name }, now);
    const place = mergeEntry(matchingPlace, entry, now);
    const placeId = place.id;
    const sortIndex =
      (lastSortIndexes.get(placeId) ?? getLastSortIndex(vault, placeId)) + 1;
    if (placeId !== matchingPlace.id) {
      overflowPlaceCount++;
    }
    placeIndex.addPlace(place);
    placesById.set(placeId, place);
    lastSortIndexes.set(placeId, sortIndex);
    codes.push(buildCodeDraft({ placeId, label, value, sortIndex }, now));
  }
  // A needless new revision could supersede an edit on a synced device.
  const changedPlaces = Array.from(placesById.values()).filter(place =>
    isPlaceChanged(vault, place),
  );
  vault.commitChanges({ saved: [...changedPlaces, ...codes] });
  return { overflowPlaceCount };
}
