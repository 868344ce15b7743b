import { MINUTE_MS } from '../../constants/durations';
import type { Coordinates, LocationFix } from '../../models/coordinates';
import { computeDistanceM } from './computeDistanceM';
import { isFixUsable } from './isFixUsable';

const FIX_REQUIREMENTS = { maxAgeMs: 5 * MINUTE_MS, maxAccuracyM: 500 };

/** Smaller movements are measurement noise and would reorder close places. */
const MIN_MOVEMENT_M = 10;

/** Returns the position from which the list measures, given a new fix. */
export function selectListPosition(
  current: Coordinates | null,
  fix: LocationFix | null,
  now: number,
): Coordinates | null {
  if (fix === null || !isFixUsable(fix, FIX_REQUIREMENTS, now)) {
    return current;
  }
  const hasMoved =
    current === null || computeDistanceM(current, fix) >= MIN_MOVEMENT_M;
  return hasMoved ? fix : current;
}
