import type { PlaceSummary } from '../../models/placeSummary';
import { isExpired } from './expiry';
import type { LocatedPlace } from './sortPlaces';

export interface NearbyPlace {
  place: PlaceSummary;
  distanceM: number;
}

/** Finds the closest place that is within its radius and has an active code. */
export function findNearbyPlace(
  locatedPlaces: LocatedPlace[],
  now: number,
): NearbyPlace | null {
  let closest: NearbyPlace | null = null;
  for (const { place, distanceM } of locatedPlaces) {
    if (
      distanceM !== null &&
      distanceM <= place.radiusM &&
      distanceM < (closest?.distanceM ?? Infinity) &&
      place.codes.some(code => !isExpired(code, now))
    ) {
      closest = { place, distanceM };
    }
  }
  return closest;
}
