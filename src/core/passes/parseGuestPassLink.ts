import type { PassLink } from '../../models/guestPass';

/** `#<namespace>.<id>.<passKey>`. Some messaging apps percent-encode the `#`. */
const FRAGMENT_PATTERN = /(?:#|%23)([0-9a-f]{32}\.[\w-]{21})\.([\w-]{43})/;

/**
 * Finds the first complete link in `text`. The host is ignored, because the app
 * fetches only from its configured store.
 */
export function parseGuestPassLink(text: string): PassLink | null {
  const match = FRAGMENT_PATTERN.exec(text);
  return match && { recordName: match[1], passKey: match[2] };
}
