const PLACE_URL_PREFIX = 'doorpin://place/';

export function buildPlaceUrl(placeId: string): string {
  return PLACE_URL_PREFIX + placeId;
}

/** Returns the place id, or null for any other URL. */
export function parsePlaceUrl(url: string): string | null {
  if (!url.startsWith(PLACE_URL_PREFIX)) {
    return null;
  }
  return url.slice(PLACE_URL_PREFIX.length).match(/^[\w-]+/)?.[0] ?? null;
}
