import Fuse from 'fuse.js';

import { normalizeText } from './normalizeText';

interface Searchable {
  name: string;
  tags: readonly string[];
}

const PUNCTUATION_PATTERN = /\p{Punctuation}+/gu;

/** Splits text into words. Text that is only punctuation is kept as typed. */
function splitWords(text: string): string[] {
  const normalizedText = normalizeText(text).trim();
  const wordText = normalizedText.replace(PUNCTUATION_PATTERN, ' ').trim();
  return (wordText || normalizedText).split(/\s+/).filter(word => word !== '');
}

/** Adds a copy without punctuation, so that `coop` matches `Co-op`. */
function buildSearchText({ name, tags }: Searchable): string {
  const text = normalizeText([name, ...tags].join(' '));
  return `${text} ${text.replace(PUNCTUATION_PATTERN, '')}`;
}

/** Returns, in their input order, the places that match every word of `query`. */
export function searchPlaces<Place extends Searchable>(
  places: readonly Place[],
  query: string,
): Place[] {
  const words = splitWords(query);
  if (words.length === 0) {
    return [...places];
  }

  // A threshold of 0 requires a substring: "work" must not match "York".
  const fuse = new Fuse(
    places.map(place => ({ text: buildSearchText(place) })),
    { keys: ['text'], threshold: 0, ignoreLocation: true, shouldSort: false },
  );
  return fuse
    .search({ $and: words.map(text => ({ text })) })
    .map(result => places[result.refIndex]);
}
