import type { Coordinates } from '../../models/coordinates';
import type { Region } from '../../services/Geofencing';
import { RELIABLE_RADIUS_M } from './regions';

/** No place id contains a colon. */
const ID_PREFIX = 'boundary:';

/** There are two boundaries, because the system can lose an exit. */
const RADIUS_FACTORS = [0.75, 1];

export const BOUNDARY_COUNT = RADIUS_FACTORS.length;

export function isBoundaryId(regionId: string): boolean {
  return regionId.startsWith(ID_PREFIX);
}

/** Builds the regions around the phone whose exit only triggers a refresh. */
export function buildBoundaries(
  { lat, lng }: Coordinates,
  radiusM: number,
): Region[] {
  return RADIUS_FACTORS.map((factor, index) => ({
    id: `${ID_PREFIX}${index}`,
    lat,
    lng,
    radiusM: Math.max(RELIABLE_RADIUS_M, Math.floor(radiusM * factor)),
  }));
}
