import { MAX_NOTES_LENGTH, MAX_TAG_COUNT } from '../../constants/limits';
import type { ImportEntry } from '../../models/importEntry';
import type { Place } from '../../models/place';
import type { RecordDraft } from '../../models/record';
import { buildPlaceDraft } from '../places/recordDrafts';
import { resolveTag } from '../places/tags';

type PlaceDraft = RecordDraft<Place>;

function appendNotes(notes: string, addedNotes: string = ''): string {
  return addedNotes === '' || `\n${notes}\n`.includes(`\n${addedNotes}\n`)
    ? notes
    : `${notes}\n${addedNotes}`.trim();
}

function appendTags(tags: string[], addedTags: string[] = []): string[] {
  return Array.from(
    new Set([...tags, ...addedTags.map(tag => resolveTag(tag, tags))]),
  );
}

function addDetails(place: PlaceDraft, entry: ImportEntry): PlaceDraft {
  const { category = 'other', lat = null, lng = null } = entry;
  return {
    ...place,
    category: place.category === 'other' ? category : place.category,
    tags: appendTags(place.tags, entry.tags),
    notes: appendNotes(place.notes, entry.notes),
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
 * Adds the optional fields of `entry` to `place` without replacing its own. If
 * the notes or tags would exceed their limits, returns a new place instead,
 * with the name, pin and reminder of `place`.
 */
export function mergeEntry(
  place: PlaceDraft,
  entry: ImportEntry,
  now: number,
): PlaceDraft {
  const mergedPlace = addDetails(place, entry);
  if (
    mergedPlace.notes.length <= MAX_NOTES_LENGTH &&
    mergedPlace.tags.length <= MAX_TAG_COUNT
  ) {
    return mergedPlace;
  }
  const { name, category, lat, lng } = place;
  const { radiusM, reminderOn, isCodeShownOnArrival } = place;
  const overflowPlace = buildPlaceDraft(
    { name, category, lat, lng, radiusM, reminderOn, isCodeShownOnArrival },
    now,
  );
  return addDetails(overflowPlace, entry);
}
