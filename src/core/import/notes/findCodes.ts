import type { ImportEntry } from '../../../models/importEntry';
import { findEvidence } from './certainty';
import {
  findNumbers,
  maskAddressNumbers,
  type NumberMatch,
  type NumberMatches,
} from './findNumbers';
import { containsLabelWord } from './vocabulary';

const HOUSE_NUMBER = /^[A-Z]?\d{2,3}[A-Za-z]?$|^\d{1,3}[-/]\d{1,3}$/;
const STREET_NAME = /^(?: [A-Z][^ :,]*){2,4}(?= -|:| \|)/;
const DIGIT_OR_CAPITALS = /\d|^[A-Z]{3,}$/;

/** True for `Storage 214: 5580`, `Storgatan 112` and `1234 Elm Park - 5580`. */
function isPartOfName(first: NumberMatch, second?: NumberMatch): boolean {
  const textBetween = second?.prefix ?? '';
  const streetName = STREET_NAME.exec(textBetween)?.[0];
  return (
    /^ ?:/.test(textBetween) ||
    (HOUSE_NUMBER.test(first.value) && findEvidence(first.prefix) === 'none') ||
    (first.index === 0 &&
      /^\d+$/.test(first.value) &&
      streetName !== undefined &&
      findEvidence(streetName) === 'none')
  );
}

/** Finds the possible codes. The first one's prefix keeps its address. */
export function findCodes(content: string): NumberMatches {
  const { numbers, suffix } = findNumbers(maskAddressNumbers(content));
  if (numbers.length > 0 && isPartOfName(numbers[0], numbers[1])) {
    numbers.shift();
  }
  if (numbers.length > 0) {
    numbers[0].prefix = content.slice(0, numbers[0].index);
  }
  return { numbers, suffix };
}

/**
 * Finds the labelled values after `lastEntry` that `findCodes` does not take
 * for codes, such as `buzzer 12`, `locker 567` and `padlock HERON`.
 */
export function findTrailingCodes(
  text: string,
  lastEntry: ImportEntry,
): ImportEntry[] {
  const endIndex = text.lastIndexOf(lastEntry.value) + lastEntry.value.length;
  const words = text.slice(endIndex).split(/[ ,;:=()]+/);
  return words
    .slice(1)
    .map((value, index) => ({ ...lastEntry, label: words[index], value }))
    .filter(
      ({ label, value }) =>
        DIGIT_OR_CAPITALS.test(value) &&
        containsLabelWord(label) &&
        !containsLabelWord(value),
    );
}
