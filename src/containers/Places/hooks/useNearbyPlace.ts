import { useState } from 'react';

import {
  findNearbyPlace,
  type NearbyPlace,
} from '../../../core/places/findNearbyPlace';
import type { LocatedPlace } from '../../../core/places/sortPlaces';

/** Keeps measurement noise from alternating between two close pins. */
const HYSTERESIS_M = 10;

/** Keeps returning one nearby place until another is clearly closer. */
export function useNearbyPlace(
  locatedPlaces: LocatedPlace[],
  now: number,
): NearbyPlace | null {
  const [previousId, setPreviousId] = useState<string>();
  const closest = findNearbyPlace(locatedPlaces, now);
  const previous = findNearbyPlace(
    locatedPlaces.filter(({ place }) => place.id === previousId),
    now,
  );
  const nearby =
    previous && closest && previous.distanceM - closest.distanceM < HYSTERESIS_M
      ? previous
      : closest;

  if (nearby?.place.id !== previousId) {
    setPreviousId(nearby?.place.id);
  }
  return nearby;
}
