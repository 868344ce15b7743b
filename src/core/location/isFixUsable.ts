import type { LocationFix } from '../../models/coordinates';

interface FixRequirements {
  maxAgeMs: number;
  maxAccuracyM: number;
}

export function isFixUsable(
  fix: LocationFix,
  { maxAgeMs, maxAccuracyM }: FixRequirements,
  now: number,
): boolean {
  return now - fix.timestamp < maxAgeMs && fix.accuracyM <= maxAccuracyM;
}
