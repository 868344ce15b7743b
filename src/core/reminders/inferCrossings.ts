import type { LocationFix } from '../../models/coordinates';
import type { GeofencingEvent, Region } from '../../services/Geofencing';
import { isFixFarOutside, isFixInside } from './regions';
import type { Crossing } from './ReminderNotifier';

interface Movement {
  events: GeofencingEvent[];
  fix: LocationFix;
  /** The regions that were registered during this movement. */
  addedIds: string[];
  /** The places whose notification is displayed. */
  displayedIds: string[];
}

/** The system reports no entry for a new region, or after a late exit. */
function isEntryMissing(region: Region, movement: Movement): boolean {
  const { events, fix, addedIds, displayedIds } = movement;
  const hasExitEvent = events.some(
    event => event.type === 'exit' && event.regionId === region.id,
  );
  return (
    (hasExitEvent || addedIds.includes(region.id)) &&
    !displayedIds.includes(region.id) &&
    isFixInside(region, fix)
  );
}

function isExitMissing(region: Region, movement: Movement): boolean {
  const { events, fix, displayedIds } = movement;
  return (
    displayedIds.includes(region.id) &&
    events.every(({ type }) => type === 'significantChange') &&
    isFixFarOutside(region, fix)
  );
}

/** Lists the entries and exits that the fix shows and no event has reported. */
export function inferCrossings(
  regions: Region[],
  movement: Movement,
): Crossing[] {
  const crossings: Crossing[] = [];
  for (const region of regions) {
    if (isEntryMissing(region, movement)) {
      crossings.push({ type: 'enter', regionId: region.id });
    } else if (isExitMissing(region, movement)) {
      crossings.push({ type: 'exit', regionId: region.id });
    }
  }
  return crossings;
}
