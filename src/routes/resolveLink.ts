import { parsePlaceUrl } from '../core/places/placeUrl';

/** Also matches a truncated link, which the viewer reports as incomplete. */
const PASS_URL_PATTERN = /^(https?:\/\/[^/]+\/|doorpin:\/\/)pass(?![\w-])/i;

export type LinkTarget =
  | { name: 'PlaceDetail'; params: { placeId: string } }
  | { name: 'PassViewer'; params: { link: string } };

/** Returns null for a URL that only opens the app. */
export function resolveLink(url: string): LinkTarget | null {
  const placeId = parsePlaceUrl(url);
  if (placeId !== null) {
    return { name: 'PlaceDetail', params: { placeId } };
  }
  if (PASS_URL_PATTERN.test(url)) {
    return { name: 'PassViewer', params: { link: url } };
  }
  return null;
}
