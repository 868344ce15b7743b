import type { ImportEntry } from '../../../models/importEntry';
import { MAX_CODES_PER_LINE } from '../parseResult';
import { findNumbers, removeExplicitContacts } from './findNumbers';
import { parseCaption } from './parseCaption';
import { hasCodes, type NoteLine } from './parseLines';
import { containsCodeWord, containsLabelWord } from './vocabulary';

/** A last word that follows a separator, as in `Shed: heron`. */
const SEPARATED_WORD = /(?<=\D[:=] ?| [-|] )[^\s:=]{2,64}$/;
/** Final capitals and short numbers, as in `HERON` and `14 A 78`. */
const FINAL_KEYS = /(?<=\p{Ll} )[\dA-Z#*][\dA-Z#* ]{2,63}$/u;
const FINAL_SHORT_NUMBER = /(?<= )\d\d?$/;
const MIN_GROUP_LENGTH = 4;

/** Offers `5580` and `214 5580` for `Storage 214 5580`. */
function splitSpacedValue(entry: ImportEntry): ImportEntry[] {
  const groups = entry.value.split(/[ ,/]/);
  const alternatives = groups.filter(
    group => groups.length > 1 && group.length >= MIN_GROUP_LENGTH,
  );
  const isFirstGroupInName =
    /^\w{1,3}$/.test(groups[0]) && entry.placeName !== '';
  const field = entry.label === '' ? 'placeName' : 'label';
  const baseEntry = isFirstGroupInName
    ? { ...entry, [field]: `${entry[field]} ${groups[0]}` }
    : entry;
  return [...alternatives.map(value => ({ ...baseEntry, value })), entry];
}

/**
 * Lists the candidates of a line in which `parseLine` found no code: numbers
 * that it read as something else, or a code of letters.
 */
function listFallbackCandidates(line: NoteLine): ImportEntry[] | null {
  const hasLabel = containsLabelWord(line.text);
  const text = hasLabel ? line.text : removeExplicitContacts(line.text);
  const numbers = findNumbers(text).numbers.filter(
    ({ value }) => hasLabel || value.replace(/\D/g, '').length >= 3,
  );
  if (numbers.length > 0) {
    return numbers
      .slice(0, MAX_CODES_PER_LINE)
      .map(({ value, prefix }) => ({ ...parseCaption(prefix), value }));
  }
  if (line.isChatMessage && !hasLabel) {
    return null;
  }
  const match =
    SEPARATED_WORD.exec(text) ??
    FINAL_KEYS.exec(text) ??
    (hasLabel ? FINAL_SHORT_NUMBER.exec(text) : null);
  if (match !== null) {
    return [{ ...parseCaption(text.slice(0, match.index)), value: match[0] }];
  }
  const canHoldCode =
    /: \D/.test(text) ||
    containsCodeWord(text) ||
    (hasLabel && /\d/.test(text));
  return canHoldCode ? [] : null;
}

/** Returns null when `line` cannot hold a code. */
export function listCandidates(line: NoteLine): ImportEntry[] | null {
  return hasCodes(line)
    ? line.entries.flatMap(splitSpacedValue)
    : listFallbackCandidates(line);
}
