import type { Coordinates } from '../../models/coordinates';
import type { Geofencing, Region } from '../../services/Geofencing';
import {
  areRegionsEqual,
  selectNearestRegions,
  selectRegisteredRegions,
} from './regions';

export interface RegionUpdate {
  regions: Region[];
  addedIds: string[];
}

/** Selects among `candidates` and registers only the difference. */
export async function updateRegions(
  geofencing: Geofencing,
  candidates: Region[],
  position: Coordinates | null,
): Promise<RegionUpdate> {
  await geofencing.startMonitoring();
  const registered = await geofencing.listRegions();
  const regions =
    position === null
      ? selectRegisteredRegions(candidates, registered)
      : selectNearestRegions(candidates, position);

  const removedIds = registered
    .map(({ id }) => id)
    .filter(id => !regions.some(region => region.id === id));
  const added = regions.filter(
    region => !registered.some(other => areRegionsEqual(region, other)),
  );
  // Removal comes first, because the system refuses a region over its limit.
  if (removedIds.length > 0) {
    await geofencing.removeRegions(removedIds);
  }
  if (added.length > 0) {
    await geofencing.addRegions(added);
  }
  return { regions, addedIds: added.map(({ id }) => id) };
}
