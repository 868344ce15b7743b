import { useState, type ReactNode } from 'react';

import { EMPTY_FILTER } from '../../../core/places/filterPlaces';
import { PlaceFilterBar } from './PlaceFilterBar';
import { PlaceList } from './PlaceList';

/** A lock unmounts it, so an earlier filter never hides the nearby card. */
export function FilterablePlaceList(): ReactNode {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  return (
    <>
      <PlaceFilterBar filter={filter} onChange={setFilter} />
      <PlaceList filter={filter} onFilterChange={setFilter} />
    </>
  );
}
