const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const FULL_WIDTH = /[\uFF01-\uFF5E]+/g;
const KEYCAP = /\uFE0F?\u20E3/g;
const ARABIC_OR_THAI_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\u0E50-\u0E59]/g;
const INDIC_DIGIT = /(?=\p{Nd})[\u0966-\u0DEF]/gu;
/** The last hexadecimal digit of the code point of an Indic zero. */
const INDIC_ZERO_OFFSET = 6;
const DASH = /[\u2010-\u2015\u2212]/g;
const ACCENTED_LETTER = /.[\u0300-\u036F\u3099\u309A]{1,4}/g;

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{Nd}]/u.test(text);
}

/** `normalize` on the whole text is quadratic in a run of combining marks. */
export function composeAccents(text: string): string {
  return text.replace(ACCENTED_LETTER, letter => letter.normalize('NFC'));
}

/** Converts digits and symbols to the ASCII forms that a keypad has. */
export function normalizeCharacters(text: string): string {
  return composeAccents(text)
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, characters => characters.normalize('NFKC'))
    .replace(KEYCAP, '')
    .replace(ARABIC_OR_THAI_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace(INDIC_DIGIT, digit =>
      String((digit.charCodeAt(0) % 16) - INDIC_ZERO_OFFSET),
    )
    .replace(DASH, '-');
}
