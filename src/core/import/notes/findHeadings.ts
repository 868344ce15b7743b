import { isTitle, parseHeading, type Heading } from './parseHeading';
import { hasCodes, type NoteLine } from './parseLines';
import { splitSections, type Section } from './splitSections';
import {
  containsLabelWord,
  containsWord,
  isStandaloneLabel,
  UNCERTAINTY_WORD,
  UNIT_WORD,
} from './vocabulary';

type LineHeading = [NoteLine, Heading];

const ROOM_NAME = /^\S+ room$/i;

/** True for `Gate: 2580` and `Server room: 2580`, false for `Mum: 2580`. */
function startsWithLabel({ entries: [{ placeName }] }: NoteLine): boolean {
  const [firstWord] = placeName.split(' ');
  return (
    placeName === '' ||
    containsLabelWord(firstWord) ||
    UNIT_WORD.test(firstWord) ||
    ROOM_NAME.test(placeName)
  );
}

function hasOwnPlace(line: NoteLine): boolean {
  return !startsWithLabel(line) && !containsWord(line.text, UNCERTAINTY_WORD);
}

function areMostlyLabels(codeLines: NoteLine[]): boolean {
  const certainLines = codeLines.filter(line => line.isCertain);
  const lines = certainLines.length > 0 ? certainLines : codeLines;
  return lines.filter(startsWithLabel).length * 2 >= lines.length;
}

/** Assigns the indented or listed codes, unless most name a place of their own. */
function assignNestedLines(lines: NoteLine[], index: number): LineHeading[] {
  let endIndex = index + 1;
  while (lines[endIndex]?.depth > lines[index].depth) {
    endIndex++;
  }
  const codeLines = lines.slice(index + 1, endIndex).filter(hasCodes);
  const heading = parseHeading(lines[index]);
  return heading.placeName !== '' && areMostlyLabels(codeLines)
    ? codeLines.map(line => [line, heading])
    : [];
}

/** True for `Alarm 2580`, false for `Bike lock 2580` and `Mum alarm 2580`. */
function requiresPlace({ entries: [{ placeName, label }] }: NoteLine): boolean {
  return placeName === '' && !isStandaloneLabel(label);
}

/**
 * Assigns `codeLines` to the heading above them, up to the first with a name
 * of its own. Among labels, a name such as `Showers` may be a label too.
 */
function assignSectionLines({ heading, codeLines }: Section): LineHeading[] {
  if (heading === undefined || isTitle(heading)) {
    return [];
  }
  const endIndex = codeLines.findIndex(hasOwnPlace);
  const canBeLabels = heading.placeName !== '' && areMostlyLabels(codeLines);
  return codeLines.flatMap((line, index): LineHeading[] => {
    if (endIndex < 0 || index < endIndex) {
      return [[line, heading]];
    }
    return canBeLabels && line.entries[0].label === ''
      ? [[line, { ...heading, isCertain: false }]]
      : [];
  });
}

/** Suggests the last place above each code that requires one. */
function suggestHeadings(sections: Section[]): LineHeading[] {
  const lineHeadings: LineHeading[] = [];
  let lastHeading: Heading | undefined;
  for (const { heading, codeLines } of sections) {
    lastHeading = heading ?? lastHeading;
    for (const line of codeLines) {
      if (hasOwnPlace(line)) {
        lastHeading = parseHeading(line);
      } else if (lastHeading && !isTitle(lastHeading) && requiresPlace(line)) {
        lineHeadings.push([line, { ...lastHeading, isCertain: false }]);
      }
    }
  }
  return lineHeadings;
}

/** Maps lines to their headings. A later rule overrides an earlier one. */
export function findHeadings(lines: NoteLine[]): Map<NoteLine, Heading> {
  const sections = splitSections(lines);
  return new Map([
    ...suggestHeadings(sections),
    ...sections.flatMap(assignSectionLines),
    ...lines.flatMap((_line, index) => assignNestedLines(lines, index)),
  ]);
}
