import type { CodeSummary } from '../../models/code';
import type { Place } from '../../models/place';
import { areAllExpired } from '../places/expiry';

type IneligibilityReason = 'noPin' | 'off' | 'noCode' | 'expired';

/** The fields that an `IndexEntry` and a `PlaceSummary` have in common. */
interface ReminderFields extends Pick<Place, 'lat' | 'reminderOn'> {
  codes: Pick<CodeSummary, 'expiresAt'>[];
}

/** Returns why a place gets no region, or null when it is eligible. */
export function getIneligibilityReason(
  { lat, reminderOn, codes }: ReminderFields,
  now: number,
): IneligibilityReason | null {
  if (lat === null) {
    return 'noPin';
  }
  if (!reminderOn) {
    return 'off';
  }
  if (codes.length === 0) {
    return 'noCode';
  }
  return areAllExpired(codes, now) ? 'expired' : null;
}

export function isEligible(place: ReminderFields, now: number): boolean {
  return getIneligibilityReason(place, now) === null;
}
