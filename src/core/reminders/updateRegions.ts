import type { Geofencing, Region } from '../../services/Geofencing';
import { areRegionsEqual } from './regions';

/** Applies only the difference from `registered`. Returns the added regions. */
export async function updateRegions(
  geofencing: Geofencing,
  registered: Region[],
  selected: Region[],
): Promise<Region[]> {
  const registeredById = new Map(registered.map(region => [region.id, region]));
  const selectedIds = new Set(selected.map(({ id }) => id));
  const removedIds = Array.from(registeredById.keys()).filter(
    id => !selectedIds.has(id),
  );
  const added = selected.filter(
    region => !areRegionsEqual(region, registeredById.get(region.id)),
  );

  // Removal comes first, because the system refuses a region over its limit.
  if (removedIds.length > 0) {
    await geofencing.removeRegions(removedIds);
  }
  if (added.length > 0) {
    await geofencing.addRegions(added);
  }
  return added;
}
