/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const BASE_LETTER_PATTERN = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

const APOSTROPHE_PATTERN = /['`´‘’ʻʼ′＇]/g;
const ACCENT_PATTERN = /(?=\p{Diacritic})\p{Mark}|[\u0653-\u0655]/gu;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
const KATAKANA_PATTERN = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Removes the differences of case, accent, width and apostrophe style. */
export function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(BASE_LETTER_PATTERN, letter => BASE_LETTERS[letter])
    .replace(KATAKANA_PATTERN, kana =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    );
}
