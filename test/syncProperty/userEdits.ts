import {
  buildCodeDraft,
  buildPlaceDraft,
} from '../../src/core/places/recordDrafts';
import { createId } from '../../src/core/vault/createId';
import type { VaultChanges } from '../../src/core/vault/resolveChanges';
import type { Vault } from '../../src/core/vault/Vault';
import { selectItem, type Command } from './commands';

/** A photo's bytes are its id, so that bytes stored under another id are detected. */
function buildPhotoChanges(placeId: string, now: number): VaultChanges {
  const id = createId();
  const bytes = new TextEncoder().encode(id);
  const createdAt = new Date(now).toISOString();
  return {
    saved: [{ type: 'photo', id, placeId, createdAt }],
    photoData: new Map([[id, { image: bytes, thumbnail: bytes }]]),
  };
}

/** Returns undefined when the vault has no record that `command` applies to. */
export function buildUserEdit(
  vault: Vault,
  { name, operand }: Command,
  now: number,
): VaultChanges | undefined {
  const place = selectItem(vault.listRecords('place'), operand);
  const code = selectItem(vault.listRecords('code'), operand);
  const value = String(operand);

  switch (name) {
    case 'addPlace': {
      const draft = buildPlaceDraft({ name: `Place ${operand}` }, now);
      const placeId = draft.id;
      return { saved: [draft, buildCodeDraft({ placeId, value }, now)] };
    }
    case 'addCode':
      return (
        place && { saved: [buildCodeDraft({ placeId: place.id, value }, now)] }
      );
    case 'addPhoto':
      return place && buildPhotoChanges(place.id, now);
    case 'renamePlace':
      return place && { saved: [{ ...place, name: `Renamed ${operand}` }] };
    case 'editCode':
      return code && { saved: [{ ...code, value }] };
    case 'deleteCode':
      return code && { deleted: [code] };
    case 'deletePlace':
      return (
        place && {
          deleted: [
            place,
            ...vault.listCodes(place.id),
            ...vault.listPhotos(place.id),
          ],
        }
      );
    default:
      throw new Error(`Invalid command: expected a user edit, got ${name}`);
  }
}
