import { MAX_REGION_COUNT } from '../../constants/limits';
import type { Coordinates, LocationFix } from '../../models/coordinates';
import type { Region } from '../../services/Geofencing';
import { computeDistanceM } from '../location/computeDistanceM';
import type { IndexEntry } from '../vault/indexEntry';

/** A less accurate fix is no evidence that the phone is inside a region. */
const MAX_ENTRY_ACCURACY_M = 200;

export function buildRegion(entry: IndexEntry): Region {
  const { placeId, lat, lng, radiusM } = entry;
  return { id: placeId, lat, lng, radiusM };
}

export function areRegionsEqual(first: Region, second: Region): boolean {
  return (
    first.id === second.id &&
    first.lat === second.lat &&
    first.lng === second.lng &&
    first.radiusM === second.radiusM
  );
}

/** The distance from `point` to the region's edge; negative inside it. */
export function computeEdgeDistanceM(
  region: Region,
  point: Coordinates,
): number {
  return computeDistanceM(region, point) - region.radiusM;
}

export function containsFix(region: Region, fix: LocationFix): boolean {
  return (
    fix.accuracyM <= MAX_ENTRY_ACCURACY_M &&
    computeEdgeDistanceM(region, fix) <= 0
  );
}

export function selectNearestRegions(
  candidates: Region[],
  position: Coordinates,
): Region[] {
  return candidates
    .map(region => ({
      region,
      distanceM: computeEdgeDistanceM(region, position),
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_REGION_COUNT)
    .map(({ region }) => region);
}

/** Without a position, registered places stay and others fill the free slots. */
export function selectRegisteredRegions(
  candidates: Region[],
  registered: Region[],
): Region[] {
  const registeredIds = new Set(registered.map(({ id }) => id));
  return [
    ...candidates.filter(({ id }) => registeredIds.has(id)),
    ...candidates.filter(({ id }) => !registeredIds.has(id)),
  ].slice(0, MAX_REGION_COUNT);
}
