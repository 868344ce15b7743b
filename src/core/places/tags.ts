import { MAX_TAG_COUNT } from '../../constants/limits';
import type { Place } from '../../models/place';
import { compareNames } from './sortPlaces';

/** Lists each tag once, the most used first. */
export function listTagsByUsage(places: Pick<Place, 'tags'>[]): string[] {
  const counts = new Map<string, number>();
  for (const tag of places.flatMap(place => place.tags)) {
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return Array.from(counts)
    .sort(
      ([firstTag, firstCount], [secondTag, secondCount]) =>
        secondCount - firstCount || compareNames(firstTag, secondTag),
    )
    .map(([tag]) => tag);
}

/** Returns the known tag that differs from `text` only in case, or `text`. */
export function resolveTag(text: string, knownTags: string[]): string {
  const tag = text.trim();
  return (
    knownTags.find(known => known.toLowerCase() === tag.toLowerCase()) ?? tag
  );
}

/** Merges two edits of `baseTags`. At the limit, `localTags` take priority. */
export function mergeTags(
  baseTags: string[],
  localTags: string[],
  storedTags: string[],
): string[] {
  return Array.from(new Set([...localTags, ...storedTags]))
    .filter(
      tag =>
        !baseTags.includes(tag) ||
        (localTags.includes(tag) && storedTags.includes(tag)),
    )
    .slice(0, MAX_TAG_COUNT);
}
