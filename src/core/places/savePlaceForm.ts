import type { Photo, PhotoData } from '../../models/photo';
import type { PlaceFormSubmission } from '../../models/placeForm';
import type { RecordDraft } from '../../models/record';
import { enforceFreeLimit } from '../billing/freeLimit';
import type { CoreState } from '../CoreState';
import { buildCodeChanges } from './buildCodeChanges';
import { buildPlaceChanges } from './buildPlaceChanges';

/** Selects the stored records that the user removed from the form. */
function selectRemovedRecords<Stored extends { id: string }>(
  storedRecords: Stored[],
  { initialValues, values }: PlaceFormSubmission,
  field: 'codes' | 'photos',
): Stored[] {
  const initialIds = new Set(initialValues[field].map(({ id }) => id));
  const currentIds = new Set(values[field].map(({ id }) => id));
  return storedRecords.filter(
    ({ id }) => initialIds.has(id) && !currentIds.has(id),
  );
}

function buildPhotoChanges(
  { placeId, values }: PlaceFormSubmission,
  now: number,
): { added: RecordDraft<Photo>[]; photoData: Map<string, PhotoData> } {
  const added: RecordDraft<Photo>[] = [];
  const photoData = new Map<string, PhotoData>();
  for (const { id, data } of values.photos) {
    if (data !== null) {
      // Photos sort by `createdAt`, so each one is a millisecond later.
      const createdAt = new Date(now + added.length).toISOString();
      added.push({ type: 'photo', id, placeId, createdAt });
      photoData.set(id, data);
    }
  }
  return { added, photoData };
}

/**
 * Writes a validated form in one transaction. Only the user's changes are
 * applied to the stored records, so a change synced in the meantime survives.
 * Throws `FreeLimitError` before writing anything.
 */
export function savePlaceForm(
  state: Pick<CoreState, 'settings' | 'vault'>,
  submission: PlaceFormSubmission,
  now: number,
): void {
  const { vault } = state;
  const storedPlace = vault.getRecord('place', submission.placeId);
  const storedCodes = vault.listCodes(submission.placeId);
  const storedPhotos = vault.listPhotos(submission.placeId);
  const codes = buildCodeChanges(storedCodes, submission, now);
  const photos = buildPhotoChanges(submission, now);
  const removedCodes = selectRemovedRecords(storedCodes, submission, 'codes');

  enforceFreeLimit(state, codes.added.length - removedCodes.length);
  vault.commitChanges({
    saved: [
      ...buildPlaceChanges(storedPlace, submission, now),
      ...codes.added,
      ...codes.updated,
      ...photos.added,
    ],
    deleted: [
      ...removedCodes,
      ...selectRemovedRecords(storedPhotos, submission, 'photos'),
    ],
    photoData: photos.photoData,
  });
}
