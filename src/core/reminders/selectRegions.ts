import { MAX_REGION_COUNT } from '../../constants/limits';
import type { Coordinates } from '../../models/coordinates';
import type { Region } from '../../services/Geofencing';
import { BOUNDARY_COUNT, buildBoundaries, isBoundaryId } from './boundaries';
import { computeEdgeDistanceM } from './regions';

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
 * Selects the nearest candidates. When that omits a near one, the last slots
 * hold boundaries that the phone must exit to reach any omitted place.
 */
export function selectNearestRegions(
  candidates: Region[],
  position: Coordinates,
): Region[] {
  if (candidates.length <= MAX_REGION_COUNT) {
    return candidates;
  }
  const ranked = rankRegions(candidates, position);
  const nearest = ranked.slice(0, MAX_REGION_COUNT).map(({ region }) => region);
  if (ranked[MAX_REGION_COUNT].distanceM >= MAX_BOUNDARY_RADIUS_M) {
    return nearest;
  }

  const placeCount = MAX_REGION_COUNT - BOUNDARY_COUNT;
  return [
    ...nearest.slice(0, placeCount),
    ...buildBoundaries(position, ranked[placeCount].distanceM),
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
    ...registered.filter(({ id }) => isBoundaryId(id)),
    ...candidates.filter(({ id }) => registeredIds.has(id)),
    ...candidates.filter(({ id }) => !registeredIds.has(id)),
  ].slice(0, MAX_REGION_COUNT);
}
