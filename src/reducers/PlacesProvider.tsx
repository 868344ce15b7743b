import {
  createContext,
  useEffect,
  useReducer,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import {
  getPlaceSummary,
  listPlaceSummaries,
} from '../core/places/placeSummaries';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useRuntime } from '../hooks/useRuntime';
import type { PlaceSummary } from '../models/placeSummary';
import { placesReducer } from './placesReducer';

const PlacesContext = createContext<PlaceSummary[] | null>(null);
PlacesContext.displayName = 'PlacesContext';

/** Mirrors the vault's places, without code values, into React state. */
export function PlacesProvider({ children }: PropsWithChildren): ReactNode {
  const { vault } = useRuntime();
  const [places, dispatch] = useReducer(
    placesReducer,
    vault,
    listPlaceSummaries,
  );

  useEffect(
    () =>
      vault.subscribe(event => {
        if (event.type !== 'committed') {
          dispatch({ type: 'loaded', places: listPlaceSummaries(vault) });
        } else if (event.placeIds.length > 0) {
          dispatch({
            type: 'changed',
            placeIds: event.placeIds,
            places: event.placeIds
              .map(placeId => getPlaceSummary(vault, placeId))
              .filter(place => place !== null),
          });
        }
      }),
    [vault],
  );

  return (
    <PlacesContext.Provider value={places}>{children}</PlacesContext.Provider>
  );
}

/** Returns every place in no particular order; none while locked. */
export function usePlaces(): PlaceSummary[] {
  return useRequiredContext(PlacesContext);
}

/** Returns undefined for a deleted place, and while locked. */
export function usePlace(placeId: string | null): PlaceSummary | undefined {
  return usePlaces().find(place => place.id === placeId);
}
