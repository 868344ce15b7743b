import type { Category, Place } from '../../models/place';
import { searchPlaces } from './searchPlaces';
import { compareNames, type LocatedPlace } from './sortPlaces';

export interface PlaceFilter {
  query: string;
  category: Category | null;
  tag: string | null;
}

export const EMPTY_FILTER: PlaceFilter = {
  query: '',
  category: null,
  tag: null,
};

export function isFilterActive({ query, category, tag }: PlaceFilter): boolean {
  return query.trim() !== '' || category !== null || tag !== null;
}

export function filterPlaces(
  locatedPlaces: LocatedPlace[],
  filter: PlaceFilter,
): LocatedPlace[] {
  if (!isFilterActive(filter)) {
    return locatedPlaces;
  }
  const { query, category, tag } = filter;
  const candidates = locatedPlaces
    .map(({ place }) => place)
    .filter(place => category === null || place.category === category)
    .filter(place => tag === null || place.tags.includes(tag));
  const matches = new Set(searchPlaces(candidates, query));
  return locatedPlaces.filter(({ place }) => matches.has(place));
}

/** Lists each tag once, alphabetically. */
export function listTags(places: Pick<Place, 'tags'>[]): string[] {
  return Array.from(new Set(places.flatMap(place => place.tags))).sort(
    compareNames,
  );
}
