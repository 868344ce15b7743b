import { MAX_REGION_COUNT } from '../../constants/limits';
import type { Coordinates } from '../../models/coordinates';
import type { Region } from '../../services/Geofencing';
import { computeEdgeDistanceM, RELIABLE_RADIUS_M } from './regions';

/** The region around the phone whose exit only triggers a new selection. */
export const BOUNDARY_REGION_ID = 'boundary';

/** A car reaches a place this near before the next significant change. */
const MAX_BOUNDARY_RADIUS_M = 2000;

interface RankedRegion {
  region: Region;
  distanceM: number;
}

/** Sorts by the distance from `position` to each region's edge. */
export function rankRegions(
  regions: Region[],
  position: Coordinates,
): RankedRegion[] {
  return regions
    .map(region => ({
      region,
      distanceM: computeEdgeDistanceM(region, position),
    }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/**
 * Selects the nearest candidates. When that omits a near one, the last slot
 * holds a boundary that the phone must exit to reach any omitted place.
 */
export function selectNearestRegions(
  candidates: Region[],
  { lat, lng }: Coordinates,
): Region[] {
  if (candidates.length <= MAX_REGION_COUNT) {
    return candidates;
  }
  const ranked = rankRegions(candidates, { lat, lng });
  const nearest = ranked.slice(0, MAX_REGION_COUNT).map(({ region }) => region);
  if (ranked[MAX_REGION_COUNT].distanceM >= MAX_BOUNDARY_RADIUS_M) {
    return nearest;
  }

  const { distanceM } = ranked[MAX_REGION_COUNT - 1];
  const radiusM = Math.max(RELIABLE_RADIUS_M, Math.floor(distanceM));
  return [
    ...nearest.slice(0, -1),
    { id: BOUNDARY_REGION_ID, lat, lng, radiusM },
  ];
}

/** Without a position, registered regions stay and others fill free slots. */
export function selectRegisteredRegions(
  candidates: Region[],
  registered: Region[],
): Region[] {
  if (candidates.length <= MAX_REGION_COUNT) {
    return candidates;
  }
  const registeredIds = new Set(registered.map(({ id }) => id));
  return [
    ...registered.filter(({ id }) => id === BOUNDARY_REGION_ID),
    ...candidates.filter(({ id }) => registeredIds.has(id)),
    ...candidates.filter(({ id }) => !registeredIds.has(id)),
  ].slice(0, MAX_REGION_COUNT);
}
