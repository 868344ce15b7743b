import { MAX_NOTES_LENGTH, MAX_TAG_COUNT } from '../../constants/limits';
import type { Code } from '../../models/code';
import type { ImportEntry } from '../../models/importEntry';
import type { Place } from '../../models/place';
import type { RecordDraft } from '../../models/record';
import { enforceFreeLimit } from '../billing/freeLimit';
import type { CoreState } from '../CoreState';
import { normalizeText } from '../places/normalizeText';
import { buildCodeDraft, buildPlaceDraft } from '../places/recordDrafts';

type PlaceDraft = RecordDraft<Place>;

/** A new or saved place that receives imported codes. */
interface Target {
  place: PlaceDraft;
  nextSortIndex: number;
}

/** Three decimals are about 100 m. */
const PIN_DECIMAL_COUNT = 3;

/** Finds places by name. Equal names with different pins are separate places. */
class TargetIndex {
  private readonly targetsByKey = new Map<string, Target>();

  addTarget(target: Target): void {
    const { name, lat, lng } = target.place;
    const nameKey = normalizeText(name);
    this.targetsByKey.set(nameKey, target);
    this.targetsByKey.set(buildPinKey(nameKey, lat, lng), target);
  }

  findTarget({ placeName, lat, lng }: ImportEntry): Target | undefined {
    const nameKey = normalizeText(placeName);
    const target = this.targetsByKey.get(nameKey);
    return lat === undefined || target?.place.lat === null
      ? target
      : this.targetsByKey.get(buildPinKey(nameKey, lat, lng));
  }
}

function buildPinKey(
  nameKey: string,
  lat?: number | null,
  lng?: number | null,
): string {
  return [
    nameKey,
    lat?.toFixed(PIN_DECIMAL_COUNT),
    lng?.toFixed(PIN_DECIMAL_COUNT),
  ].join('\n');
}

/** Adds an entry's optional fields to a place without replacing its own. */
function mergeDetails(place: PlaceDraft, entry: ImportEntry): PlaceDraft {
  const {
    category = 'other',
    tags = [],
    notes = '',
    lat = null,
    lng = null,
  } = entry;
  const allNotes = place.notes.includes(notes)
    ? place.notes
    : `${place.notes}\n${notes}`.trim();
  return {
    ...place,
    category: place.category === 'other' ? category : place.category,
    tags: Array.from(new Set([...place.tags, ...tags])).slice(0, MAX_TAG_COUNT),
    notes: allNotes.length > MAX_NOTES_LENGTH ? place.notes : allNotes,
    ...(place.lat === null &&
      lat !== null && {
        lat,
        lng,
        savedLat: lat,
        savedLng: lng,
        reminderOn: true,
      }),
  };
}

/**
 * Saves valid entries in one transaction, or throws `FreeLimitError`. Entries
 * with the name of a saved place add their codes to that place.
 */
export function saveEntries(
  state: Pick<CoreState, 'settings' | 'vault'>,
  entries: ImportEntry[],
  now: number,
): void {
  enforceFreeLimit(state, entries.length);
  const { vault } = state;
  const targets = new TargetIndex();
  for (const place of vault.listRecords('place')) {
    const lastCode = vault.listCodes(place.id).at(-1);
    targets.addTarget({
      place,
      nextSortIndex: (lastCode?.sortIndex ?? -1) + 1,
    });
  }

  const placesById = new Map<string, PlaceDraft>();
  const codes: RecordDraft<Code>[] = [];
  for (const entry of entries) {
    const { placeName: name, label, value } = entry;
    const target = targets.findTarget(entry) ?? {
      place: buildPlaceDraft({ name }, now),
      nextSortIndex: 0,
    };
    const placeId = target.place.id;
    target.place = mergeDetails(target.place, entry);
    targets.addTarget(target);
    placesById.set(placeId, target.place);
    codes.push(
      buildCodeDraft(
        { placeId, label, value, sortIndex: target.nextSortIndex++ },
        now,
      ),
    );
  }
  // A needless new revision could supersede an edit on a synced device.
  const changedPlaces = Array.from(placesById.values()).filter(
    place =>
      JSON.stringify(place) !==
      JSON.stringify(vault.getRecord('place', place.id)),
  );
  vault.commitChanges({ saved: [...changedPlaces, ...codes] });
}
