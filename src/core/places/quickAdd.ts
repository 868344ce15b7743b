import { MINUTE_MS } from '../../constants/durations';
import type { Coordinates, LocationFix } from '../../models/coordinates';
import type {
  PlaceFormSubmission,
  QuickAddValues,
} from '../../models/placeForm';
import { isFixUsable } from '../location/isFixUsable';
import { createCodeValues, createPlaceValues } from './placeFormValues';

const FIX_REQUIREMENTS = { maxAgeMs: 2 * MINUTE_MS, maxAccuracyM: 50 };

/** Returns null unless `fix` is recent and accurate enough to be a pin. */
export function selectQuickAddPin(
  fix: LocationFix | null,
  now: number,
): Coordinates | null {
  return fix !== null && isFixUsable(fix, FIX_REQUIREMENTS, now)
    ? { lat: fix.lat, lng: fix.lng }
    : null;
}

export function buildQuickAddSubmission(
  placeId: string,
  { name, codeValue }: QuickAddValues,
  pin: Coordinates | null,
): PlaceFormSubmission {
  const initialValues = createPlaceValues();
  const codes = [createCodeValues(codeValue)];
  return {
    placeId,
    initialValues,
    values: { ...initialValues, name, category: 'other', pin, codes },
  };
}
