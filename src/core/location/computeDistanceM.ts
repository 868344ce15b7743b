import computeHaversineDistance from 'haversine-distance';

import type { Coordinates } from '../../models/coordinates';

/** Runs per place on each ranking, where geolib's input parsing is too slow. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  return computeHaversineDistance(from, to);
}
