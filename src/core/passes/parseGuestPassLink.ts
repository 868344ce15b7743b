import type { PassLink } from '../../models/guestPass';

/** `#<namespace>.<id>.<passKey>`. Some mail filters write `*` for `#`. */
const FRAGMENT_PATTERN = /[#*]([0-9a-f]{32}\.[\w-]{21})\.([\w-]{43})/;

/** Each redirect that wraps a link encodes the `%` once more, as `%25`. */
const PERCENT_ESCAPE_PATTERN = /%(?:25)*([0-9a-f]{2})/gi;

/** Markdown's backslash, the soft hyphen and the zero-width space. */
const INSERTED_CHARACTER_PATTERN = /[\\\u00AD\u200B]/g;

/** Includes the `>` marks of a quoted reply. */
const WHITE_SPACE_PATTERN = /\s[\s>]*/g;

/**
 * A space, with any quoted-printable `=`, before the rest of a wrapped link.
 * Unlike a word, base64url has a capital after a lowercase letter or a digit,
 * so a sentence does not complete a truncated link.
 */
const LINE_WRAP_PATTERN = /[=]? (?=[\w.-]*[a-z0-9][A-Z])/g;

/**
 * Finds the first complete link in `text`, as mail and messaging apps deliver
 * it. The host is ignored, because the app fetches only from its own store.
 */
export function parseGuestPassLink(text: string): PassLink | null {
  const plainText = text
    .replace(PERCENT_ESCAPE_PATTERN, (_, hexDigits: string) =>
      String.fromCharCode(parseInt(hexDigits, 16)),
    )
    .replace(INSERTED_CHARACTER_PATTERN, '')
    .replace(WHITE_SPACE_PATTERN, ' ')
    .replace(LINE_WRAP_PATTERN, '');
  const match = FRAGMENT_PATTERN.exec(plainText);
  return match && { recordName: match[1], passKey: match[2] };
}
