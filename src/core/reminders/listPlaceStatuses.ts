import { MAX_REGION_COUNT } from '../../constants/limits';
import type { PlaceSummary } from '../../models/placeSummary';
import { compareNames } from '../places/sortPlaces';
import { getIneligibilityReason } from './eligibility';

/** In list order. `distant`: nearer places fill every region. */
const REGION_STATUSES = [
  'unregistered',
  'registered',
  'off',
  'noPin',
  'noCode',
  'expired',
  'distant',
] as const;

export type RegionStatus = (typeof REGION_STATUSES)[number];

export interface PlaceStatus {
  place: PlaceSummary;
  status: RegionStatus;
}

function getRegionStatus(placeId: string, regionIds: string[]): RegionStatus {
  if (regionIds.includes(placeId)) {
    return 'registered';
  }
  return regionIds.length >= MAX_REGION_COUNT ? 'distant' : 'unregistered';
}

function compareStatuses(first: PlaceStatus, second: PlaceStatus): number {
  return (
    REGION_STATUSES.indexOf(first.status) -
      REGION_STATUSES.indexOf(second.status) ||
    compareNames(first.place.name, second.place.name)
  );
}

/** Says for each place whether its region is registered, or why not. */
export function listPlaceStatuses(
  places: PlaceSummary[],
  regionIds: string[],
  now: number,
): PlaceStatus[] {
  return places
    .map(place => ({
      place,
      status:
        getIneligibilityReason(place, now) ??
        getRegionStatus(place.id, regionIds),
    }))
    .sort(compareStatuses);
}
