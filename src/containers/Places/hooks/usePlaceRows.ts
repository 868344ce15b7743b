import { useMemo } from 'react';

import {
  filterPlaces,
  type PlaceFilter,
} from '../../../core/places/filterPlaces';
import type { NearbyPlace } from '../../../core/places/findNearbyPlace';
import { sortPlaces, type LocatedPlace } from '../../../core/places/sortPlaces';
import { useSettings } from '../../../hooks/useSettings';
import { usePlaces } from '../../../reducers/PlacesProvider';
import { useListPosition } from './useListPosition';
import { useNearbyPlace } from './useNearbyPlace';

interface PlaceRowOptions {
  filter: PlaceFilter;
  now: number;
  isPositionPaused: () => boolean;
}

interface PlaceRows {
  rows: LocatedPlace[];
  nearby: NearbyPlace | null;
  hasPosition: boolean;
}

/** Returns the sorted and filtered places, and the one that the user is at. */
export function usePlaceRows({
  filter,
  now,
  isPositionPaused,
}: PlaceRowOptions): PlaceRows {
  const places = usePlaces();
  const { sortOrder } = useSettings();
  const { position, isConfirmed } = useListPosition(isPositionPaused);
  const sortedRows = useMemo(
    () => sortPlaces(places, position, sortOrder),
    [places, position, sortOrder],
  );
  const rows = useMemo(
    () => filterPlaces(sortedRows, filter),
    [sortedRows, filter],
  );
  const nearby = useNearbyPlace(isConfirmed ? sortedRows : [], now);
  return { rows, nearby, hasPosition: position !== null };
}
