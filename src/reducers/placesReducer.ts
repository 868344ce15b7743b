import type { PlaceSummary } from '../models/placeSummary';

type PlacesAction =
  | { type: 'loaded'; places: PlaceSummary[] }
  /** `places` holds the members of `placeIds` that still exist. */
  | { type: 'changed'; placeIds: string[]; places: PlaceSummary[] };

export function placesReducer(
  places: PlaceSummary[],
  action: PlacesAction,
): PlaceSummary[] {
  switch (action.type) {
    case 'loaded':
      return action.places;
    case 'changed': {
      const changedIds = new Set(action.placeIds);
      return places
        .filter(place => !changedIds.has(place.id))
        .concat(action.places);
    }
  }
}
