import type { Place } from '../../models/place';
import type { RecordDraft } from '../../models/record';
import type { Vault } from '../vault/Vault';

export type PlaceChanges = Partial<Omit<RecordDraft<Place>, 'type' | 'id'>>;

export function updatePlace(
  vault: Vault,
  placeId: string,
  changes: PlaceChanges,
): void {
  const place = vault.getRecord('place', placeId);
  if (place === undefined) {
    throw new Error(`Missing place: placeId=${placeId}`);
  }
  vault.commitChanges({ saved: [{ ...place, ...changes }] });
}
