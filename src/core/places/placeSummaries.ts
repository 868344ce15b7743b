import { i18n } from '../../i18n';
import type { Code } from '../../models/code';
import type { Place } from '../../models/place';
import type { PlaceSummary } from '../../models/placeSummary';
import type { Vault } from '../vault/Vault';
import { buildPlaceDraft } from './recordDrafts';

/** Represents the deleted or missing place of a live code. It is not stored. */
function buildRecoveredPlace(code: Code): Place {
  return {
    ...buildPlaceDraft(
      { id: code.placeId, name: i18n.t('places.recoveredCodes') },
      Date.parse(code.createdAt),
    ),
    updatedAt: code.updatedAt,
    revisionId: code.revisionId,
    isDeleted: false,
  };
}

/** Returns null when neither the place nor any of its codes is live. */
export function getPlaceSummary(
  vault: Vault,
  placeId: string,
): PlaceSummary | null {
  const place = vault.getRecord('place', placeId);
  const codes = vault.listCodes(placeId);
  if (place === undefined && codes.length === 0) {
    return null;
  }
  return {
    codes: codes.map(({ id, label, expiresAt }) => ({ id, label, expiresAt })),
    photoIds: vault.listPhotos(placeId).map(photo => photo.id),
    ...(place ?? buildRecoveredPlace(codes[0])),
  };
}

export function listPlaceSummaries(vault: Vault): PlaceSummary[] {
  const placeIds = new Set([
    ...vault.listRecords('place').map(place => place.id),
    ...vault.listRecords('code').map(code => code.placeId),
  ]);
  return Array.from(placeIds, id => getPlaceSummary(vault, id)).filter(
    summary => summary !== null,
  );
}
