import type { ImportEntry } from '../../../models/importEntry';
import { findNumbers } from './findNumbers';
import { parseCaption } from './parseCaption';
import {
  CODE_WORD,
  COMPOUND_CODE_WORD,
  containsLabelWord,
  containsWord,
} from './vocabulary';

/** A last word that follows a separator, or that is in capitals. */
const WORD_CODE = /(?<=[:=] ?| [-|] )[^\s:=]{2,64}$|(?<=[a-z] )[A-Z#*]{3,64}$/;
const MIN_GROUP_LENGTH = 4;

/** Offers `5580` and `214 5580` for `Storage 214 5580`. */
export function splitSpacedValue(entry: ImportEntry): ImportEntry[] {
  const groups = entry.value.split(/[ ,/]/);
  const alternatives = groups.filter(
    group => groups.length > 1 && group.length >= MIN_GROUP_LENGTH,
  );
  const isFirstGroupInName =
    groups[0].length < MIN_GROUP_LENGTH && entry.placeName !== '';
  const field = entry.label === '' ? 'placeName' : 'label';
  const baseEntry = isFirstGroupInName
    ? { ...entry, [field]: `${entry[field]} ${groups[0]}` }
    : entry;
  return [...alternatives.map(value => ({ ...baseEntry, value })), entry];
}

/**
 * Lists the candidates of a line in which `parseLine` found no code: numbers
 * that it read as something else, or a code of letters. Returns null when the
 * line cannot hold a code.
 */
export function listFallbackCandidates(text: string): ImportEntry[] | null {
  const hasLabel = containsLabelWord(text);
  const numbers = findNumbers(text).numbers.filter(
    ({ value }) => hasLabel || value.replace(/\D/g, '').length >= 3,
  );
  if (numbers.length > 0) {
    return numbers.map(({ value, prefix }) => ({
      ...parseCaption(prefix),
      value,
    }));
  }
  const match = WORD_CODE.exec(text);
  if (match !== null && !/\d:\d\d\D*$/.test(text)) {
    return [{ ...parseCaption(text.slice(0, match.index)), value: match[0] }];
  }
  const canHoldCode =
    /: \D/.test(text) ||
    containsWord(text, CODE_WORD, COMPOUND_CODE_WORD) ||
    (hasLabel && /\d/.test(text));
  return canHoldCode ? [] : null;
}
