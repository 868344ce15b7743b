import type { Coordinates } from '../../models/coordinates';
import type { Place } from '../../models/place';
import { computeDistanceM } from '../location/computeDistanceM';

const PIN_MOVED_THRESHOLD_M = 25;

export function getPin({
  lat,
  lng,
}: Pick<Place, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function getSavedPin(place: Place): Coordinates | null {
  return getPin({ lat: place.savedLat, lng: place.savedLng });
}

/** Returns the pin's distance from its saved spot, or null within 25 m. */
export function getPinMovedDistanceM(place: Place): number | null {
  const pin = getPin(place);
  const savedPin = getSavedPin(place);
  if (pin === null || savedPin === null) {
    return null;
  }
  const distanceM = computeDistanceM(pin, savedPin);
  return distanceM > PIN_MOVED_THRESHOLD_M ? distanceM : null;
}
