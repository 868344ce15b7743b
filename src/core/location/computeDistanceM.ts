import { getDistance } from 'geolib';

import type { Coordinates } from '../../models/coordinates';

const PRECISION_M = 0.1;

export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to, PRECISION_M);
}
