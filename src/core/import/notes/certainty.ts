import type { Caption } from './parseCaption';
import {
  containsLabelWord,
  containsWord,
  PLACE_WORD,
  REVISION_WORD,
  SENTENCE_WORD,
  UNIT_WORD,
} from './vocabulary';

/** What marks a number as a code: a label word, or a separator or keypad key. */
type Evidence = 'label' | 'symbol' | 'none';

const SEPARATOR = /^ ?[:=|>→-]|[:=|>→-] ?$/;
const KEYPAD_CODE = /^[#*]{0,2}[\dAB]{4,6}[#*]{0,2}$|^C\d{3,5}[XYZ]$/;
const YEAR = /^(?:19|20)\d\d$/;
/** One word, or digit groups of equal length. */
const SINGLE_CODE =
  /^(?:[\wА-Я#*-]+(?: [#*])?|[#*]?(?:\d(?: \d)+|\d\d(?: \d\d)+|\d{3} \d{3})[#*]?)$/;
/** Has the shape of a long reference number, or of bold text in a chat. */
const NEVER_CERTAIN = /^(?:\d[ -]?){9,}$|^\*.*\*$/;
/** Has the shape of a phone number, a date, a range, an amount or a word. */
const REQUIRES_LABEL =
  /^(?:\d[ -]?){7,}$|^[0-3]?\d-[01]?\d-\d+$|^\d+-\d+$|^[1-9]\d*00$|^\d+[a-z]+$|[a-z]{3}/;

/** Spelled-out keypad keys, which are part of the code that follows them. */
const KEY_NAMES = /\bkey[ ,]+key\b|\b(?:star|pound|hash) ?$/i;

const MAX_CAPTION_WORD_COUNT = 12;
/** The longest run of lowercase words that still counts as a name. */
const MAX_LOWERCASE_WORD_COUNTS = { symbol: 4, label: 3, none: 1 };

export function findEvidence(
  captionText: string,
  value: string = '',
): Evidence {
  if (containsLabelWord(captionText)) {
    return 'label';
  }
  return SEPARATOR.test(captionText) || /[#*]/.test(value) ? 'symbol' : 'none';
}

/** The less a value looks like a keypad code, the more evidence it needs. */
export function isValueCertain(value: string, evidence: Evidence): boolean {
  if (!SINGLE_CODE.test(value) || NEVER_CERTAIN.test(value)) {
    return false;
  }
  if (REQUIRES_LABEL.test(value)) {
    return evidence === 'label';
  }
  return evidence !== 'none' || (KEYPAD_CODE.test(value) && !YEAR.test(value));
}

export function isSentence(text: string): boolean {
  return (
    text.split(' ').length > MAX_CAPTION_WORD_COUNT ||
    text.includes('!') ||
    containsWord(text, SENTENCE_WORD)
  );
}

/** True when `placeName` is empty or has the form of a name. */
export function isCaptionCertain(
  { placeName, label }: Caption,
  evidence: Evidence,
): boolean {
  const words = placeName.split(' ');
  const lastWord = words[words.length - 1];
  if (
    /[:|]/.test(placeName) ||
    KEY_NAMES.test(`${placeName} ${label}`) ||
    containsWord(`${lastWord} ${label}`, REVISION_WORD) ||
    (evidence === 'none' && UNIT_WORD.test(lastWord))
  ) {
    return false;
  }
  return (
    words.length <= MAX_LOWERCASE_WORD_COUNTS[evidence] ||
    !/^\p{Ll}/u.test(lastWord) ||
    PLACE_WORD.test(lastWord)
  );
}

/** True when the text after a code cannot be part of the code or retract it. */
export function isRemark(text: string): boolean {
  return (
    !/[#*+]/.test(text) &&
    !containsWord(text, REVISION_WORD) &&
    /^(?:[^\p{L}\d]*$| *[(,;|]|[.!] | +- )/u.test(text)
  );
}
