import type { Coordinates, LocationFix } from '../../models/coordinates';
import type { Region } from '../../services/Geofencing';
import { computeDistanceM } from '../location/computeDistanceM';
import type { IndexEntry } from '../vault/indexEntry';

/** The system reports a smaller region late, or not at all. */
export const RELIABLE_RADIUS_M = 200;

/** A less accurate fix is no evidence that the phone is inside a region. */
const MAX_ENTRY_ACCURACY_M = 200;

/**
 * The system can report an entry well before the edge and never repeats it, so
 * an exit inferred any nearer could remove the code before the arrival.
 */
const MIN_EXIT_DISTANCE_M = 500;

export function buildRegion(entry: IndexEntry): Region {
  const { placeId, lat, lng, radiusM } = entry;
  return { id: placeId, lat, lng, radiusM };
}

export function areRegionsEqual(first: Region, second?: Region): boolean {
  return (
    first.id === second?.id &&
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

export function isFixInside(region: Region, fix: LocationFix): boolean {
  return (
    fix.accuracyM <= MAX_ENTRY_ACCURACY_M &&
    computeEdgeDistanceM(region, fix) <= 0
  );
}

export function isFixFarOutside(region: Region, fix: LocationFix): boolean {
  return (
    computeEdgeDistanceM(region, fix) - fix.accuracyM >= MIN_EXIT_DISTANCE_M
  );
}
