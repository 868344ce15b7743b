const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const FULL_WIDTH = /[\uFF01-\uFF5E]+/g;
const ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DASH = /[\u2010-\u2015\u2212]/g;

/** Converts digits and symbols to the ASCII forms that a keypad has. */
export function normalizeCharacters(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, characters => characters.normalize('NFKC'))
    .replace(ARABIC_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace(DASH, '-');
}
