import type { Vault } from '../vault/Vault';

/**
 * Deletes a place with its codes and photos. Its region and its guest passes
 * follow from the vault's `committed` event.
 */
export function deletePlace(vault: Vault, placeId: string): void {
  vault.commitChanges({
    deleted: [
      { type: 'place', id: placeId },
      ...vault.listCodes(placeId),
      ...vault.listPhotos(placeId),
    ],
  });
}
