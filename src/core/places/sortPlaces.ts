import type { Coordinates } from '../../models/coordinates';
import type { PlaceSummary } from '../../models/placeSummary';
import type { SortOrder } from '../../models/settings';
import { computeDistanceM } from '../location/computeDistanceM';
import { getPin } from './pin';

export interface LocatedPlace {
  place: PlaceSummary;
  /** Null without a pin or without a position. */
  distanceM: number | null;
}

export const compareNames = new Intl.Collator(undefined, { numeric: true })
  .compare;

function compareByName(first: LocatedPlace, second: LocatedPlace): number {
  return compareNames(first.place.name, second.place.name);
}

function compareByDistance(first: LocatedPlace, second: LocatedPlace): number {
  const differenceM =
    (first.distanceM ?? Number.MAX_VALUE) -
    (second.distanceM ?? Number.MAX_VALUE);
  return differenceM || compareByName(first, second);
}

/** Places without a distance come last, by name. */
export function sortPlaces(
  places: PlaceSummary[],
  position: Coordinates | null,
  sortOrder: SortOrder,
): LocatedPlace[] {
  return places
    .map(place => {
      const pin = getPin(place);
      const distanceM = pin && position && computeDistanceM(position, pin);
      return { place, distanceM };
    })
    .sort(sortOrder === 'distance' ? compareByDistance : compareByName);
}
