import {
  buildCodeDraft,
  buildPlaceDraft,
  type CodeFields,
  type PlaceFields,
} from '../../src/core/places/recordDrafts';
import { createId } from '../../src/core/vault/createId';
import type { Vault } from '../../src/core/vault/Vault';
import type { PhotoData } from '../../src/models/photo';
import type { RecordDraft } from '../../src/models/record';

export type PlaceSeed = PlaceFields & {
  codes: Omit<CodeFields, 'placeId'>[];
  /** JPEG files. */
  photos?: Uint8Array[];
};

/** Writes places in one transaction, regardless of the free limit. */
export function seedPlaces(
  vault: Vault,
  seeds: PlaceSeed[],
  now: number,
): void {
  const saved: RecordDraft[] = [];
  const photoData = new Map<string, PhotoData>();

  for (const { codes, photos = [], ...fields } of seeds) {
    const place = buildPlaceDraft(fields, now);
    const placeId = place.id;
    saved.push(place);
    codes.forEach((code, sortIndex) =>
      saved.push(buildCodeDraft({ placeId, sortIndex, ...code }, now)),
    );
    photos.forEach((jpeg, index) => {
      const id = createId();
      const createdAt = new Date(now + index).toISOString();
      saved.push({ type: 'photo', id, placeId, createdAt });
      photoData.set(id, { image: jpeg, thumbnail: jpeg });
    });
  }
  vault.commitChanges({ saved, photoData });
}
