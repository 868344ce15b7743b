import { findEvidence, isCaptionCertain, isSentence } from './certainty';
import {
  findNumbers,
  maskAddressNumbers,
  removeContactDetails,
} from './findNumbers';
import { parseCaption, trimPunctuation } from './parseCaption';
import type { ParsedLine } from './parseLine';
import type { SourceLine } from './splitLines';
import {
  containsLabelWord,
  containsWord,
  TITLE_WORD,
  UNCERTAINTY_WORD,
  UNIT_WORD,
} from './vocabulary';

export type NoteLine = SourceLine & ParsedLine;

/** A line that names the place of the codes under it. */
export interface Heading {
  line: NoteLine;
  placeName: string;
  isCertain: boolean;
}

function hasCodes(line: NoteLine): boolean {
  return line.entries.length > 0;
}

/** True for `Gate: 2580` and `Bike room: 2580`, false for `Mum: 2580`. */
function startsWithLabel({ entries: [{ placeName }] }: NoteLine): boolean {
  const [firstWord] = placeName.split(' ');
  return (
    placeName === '' ||
    containsLabelWord(firstWord) ||
    UNIT_WORD.test(firstWord)
  );
}

/** True for a line such as `Host: Maria` or `Wifi on the fridge`. */
function isDetail({ text }: NoteLine): boolean {
  return text.includes(': ') || containsWord(text, UNCERTAINTY_WORD);
}

/** `placeName` is empty for a title such as `Door codes`. */
function parseHeading(line: NoteLine): Heading {
  if (hasCodes(line)) {
    return {
      line,
      placeName: line.entries[0].placeName,
      isCertain: line.isCertain,
    };
  }
  const text = trimPunctuation(removeContactDetails(line.text));
  // `Dune Cottage codes` then parses as `Dune Cottage code` does.
  const captionText = text.replace(/\S+/g, word =>
    TITLE_WORD.test(word) ? 'code' : word,
  );
  const placeName =
    captionText === text ? text : parseCaption(captionText).placeName;
  const isCertain =
    !isSentence(placeName) &&
    isCaptionCertain({ placeName, label: '' }, findEvidence(line.text)) &&
    findNumbers(maskAddressNumbers(placeName)).numbers.length === 0;
  return { line, placeName, isCertain };
}

/** Lists the nested codes, unless most of them name a place of their own. */
function listNestedLines(lines: NoteLine[], headingIndex: number): NoteLine[] {
  let endIndex = headingIndex + 1;
  while (lines[endIndex]?.depth > lines[headingIndex].depth) {
    endIndex++;
  }
  const codeLines = lines.slice(headingIndex + 1, endIndex).filter(hasCodes);
  const certainLines = codeLines.filter(line => line.isCertain);
  return certainLines.filter(startsWithLabel).length * 2 >= certainLines.length
    ? codeLines
    : [];
}

/** Lists the codes up to the next paragraph, heading or named place. */
function listFollowingLines(
  lines: NoteLine[],
  headingIndex: number,
): NoteLine[] {
  const codeLines: NoteLine[] = [];
  for (let index = headingIndex + 1; index < lines.length; index++) {
    const line = lines[index];
    const isFirst = index === headingIndex + 1;
    const isAddress = isFirst && !line.isParagraphStart && /\d/.test(line.text);
    const isSamePlace = hasCodes(line)
      ? startsWithLabel(line) || containsWord(line.text, UNCERTAINTY_WORD)
      : isDetail(line) || isAddress;
    if (!isSamePlace || (line.isParagraphStart && !isFirst)) {
      break;
    }
    codeLines.push(line);
  }
  return codeLines.filter(hasCodes);
}

/** Maps each line that belongs to a heading to that heading. */
export function findHeadings(lines: NoteLine[]): Map<NoteLine, Heading> {
  const headings = new Map<NoteLine, Heading>();
  lines.forEach((line, index) => {
    const heading = parseHeading(line);
    if (heading.placeName === '' || (!hasCodes(line) && isDetail(line))) {
      return;
    }
    for (const child of listNestedLines(lines, index)) {
      headings.set(child, heading);
    }
    if (!hasCodes(line) && lines[index + 1]?.depth <= line.depth) {
      for (const child of listFollowingLines(lines, index)) {
        headings.set(child, headings.get(child) ?? heading);
      }
    }
  });
  return headings;
}
