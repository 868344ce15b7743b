import type { ImportEntry } from '../../../models/importEntry';
import { MAX_CODES_PER_LINE } from '../parseResult';
import {
  findEvidence,
  isCaptionCertain,
  isRemark,
  isSentence,
  isValueCertain,
} from './certainty';
import { findCodes, findTrailingCodes } from './findCodes';
import {
  removeContactDetails,
  type NumberMatch,
  type NumberMatches,
} from './findNumbers';
import { parseCaption, trimPunctuation } from './parseCaption';
import {
  containsWord,
  removeNumberWord,
  TITLE_WORD,
  UNCERTAINTY_WORD,
} from './vocabulary';

export interface ParsedLine {
  /** `placeName` is empty when the line itself names no place. */
  entries: ImportEntry[];
  isCertain: boolean;
}

const UNCERTAINTY_SYMBOL = /[?~$€£¥%]/;
const PARENTHETICAL = /\([^()]*\)/g;

function parseCode(value: string, captionText: string): ParsedLine {
  const caption = parseCaption(captionText);
  if (isSentence(`${caption.placeName} ${caption.label}`)) {
    const label = isSentence(caption.label) ? '' : caption.label;
    return { entries: [{ placeName: '', label, value }], isCertain: false };
  }
  const evidence = findEvidence(captionText, value);
  return {
    entries: [{ ...caption, value }],
    isCertain:
      isCaptionCertain(caption, evidence) && isValueCertain(value, evidence),
  };
}

/** Reads `4821 - Mum` and `4821 back door`. */
function parseLeadingCode(
  { value, index }: NumberMatch,
  content: string,
): ParsedLine {
  const captionText = content.slice(index + value.length);
  const { entries, isCertain } = parseCode(value, captionText);
  return {
    entries,
    isCertain: isCertain && findEvidence(captionText) !== 'none',
  };
}

/** Reads `Mum gate 4821` and `Mum 4821 (gate)`. */
function parseSingleCode(
  { value, prefix }: NumberMatch,
  suffix: string,
): ParsedLine {
  const { entries, isCertain } = parseCode(value, prefix);
  const { placeName, label } = parseCaption(suffix);
  if (entries[0].label === '' && placeName === '' && label !== '') {
    return { entries: [{ ...entries[0], label }], isCertain };
  }
  return { entries, isCertain: isCertain && isRemark(suffix) };
}

/** Reads `Mum gate 4821 door 9051`: each further code needs its own label. */
function parseSeveralCodes({ numbers, suffix }: NumberMatches): ParsedLine {
  const codes = numbers.map(({ value, prefix }, index) =>
    parseCode(value, index === 0 ? prefix : prefix.replace(PARENTHETICAL, '')),
  );
  const entries = codes.flatMap(code => code.entries);
  return {
    entries: entries.map(entry => ({
      ...entry,
      placeName: entry.placeName || entries[0].placeName,
    })),
    isCertain:
      codes.every(code => code.isCertain) &&
      entries
        .slice(1)
        .every(entry => entry.placeName === '' && entry.label !== '') &&
      isRemark(suffix),
  };
}

function parseContent(content: string): ParsedLine {
  const { numbers, suffix } = findCodes(content);
  if (numbers.length !== 1) {
    return parseSeveralCodes({ numbers, suffix });
  }
  return trimPunctuation(numbers[0].prefix) === ''
    ? parseLeadingCode(numbers[0], content)
    : parseSingleCode(numbers[0], suffix);
}

export function parseLine(text: string): ParsedLine {
  const content = removeNumberWord(removeContactDetails(text));
  const { entries, isCertain } = parseContent(content);
  const lastEntry = entries.at(-1);
  const trailingEntries = lastEntry ? findTrailingCodes(text, lastEntry) : [];
  return {
    entries: [...entries, ...trailingEntries].slice(0, MAX_CODES_PER_LINE),
    isCertain:
      isCertain &&
      entries.length <= MAX_CODES_PER_LINE &&
      trailingEntries.length === 0 &&
      !UNCERTAINTY_SYMBOL.test(content) &&
      !containsWord(content, UNCERTAINTY_WORD, TITLE_WORD),
  };
}
