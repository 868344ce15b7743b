import {
  isDetail,
  isTitle,
  parseHeading,
  selectHeading,
  type Heading,
} from './parseHeading';
import { hasCodes, type NoteLine } from './parseLines';
import {
  containsLabelWord,
  containsWord,
  isStandaloneLabel,
  UNCERTAINTY_WORD,
  UNIT_WORD,
} from './vocabulary';

type LineHeading = [NoteLine, Heading];

/** Lines without codes, then the lines from their first code on. */
interface Section {
  introLines: NoteLine[];
  codeLines: NoteLine[];
}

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

/** Assigns the indented or listed codes, unless most name a place of their own. */
function assignNestedLines(lines: NoteLine[], index: number): LineHeading[] {
  let endIndex = index + 1;
  while (lines[endIndex]?.depth > lines[index].depth) {
    endIndex++;
  }
  const codeLines = lines.slice(index + 1, endIndex).filter(hasCodes);
  const certainLines = codeLines.filter(line => line.isCertain);
  const labelCount = certainLines.filter(startsWithLabel).length;
  const heading = parseHeading(lines[index]);
  return heading.placeName !== '' && labelCount * 2 >= certainLines.length
    ? codeLines.map(line => [line, heading])
    : [];
}

function startsSection(line: NoteLine, { codeLines }: Section): boolean {
  const lastCodeLine = codeLines.at(-1);
  if (lastCodeLine === undefined) {
    const { placeName, isCertain } = parseHeading(line);
    return line.isParagraphStart && isCertain && placeName !== '';
  }
  return (
    line.isParagraphStart ||
    line.depth < lastCodeLine.depth ||
    !(hasCodes(line) || isDetail(line))
  );
}

function splitSections(lines: NoteLine[]): Section[] {
  const sections: Section[] = [];
  for (const line of lines) {
    let section = sections.at(-1);
    if (section === undefined || startsSection(line, section)) {
      section = { introLines: [], codeLines: [] };
      sections.push(section);
    }
    if (hasCodes(line)) {
      section.codeLines.push(line);
    } else if (section.codeLines.length === 0) {
      section.introLines.push(line);
    }
  }
  return sections;
}

/** True for `Alarm 2580`, false for `Bike lock 2580` and `Mum alarm 2580`. */
function requiresPlace({ entries: [{ placeName, label }] }: NoteLine): boolean {
  return placeName === '' && !isStandaloneLabel(label);
}

/**
 * Assigns a section's codes to its heading, up to the first that names its own
 * place. Any other code that requires a place gets the last one, as uncertain.
 */
function assignSectionLines(sections: Section[]): LineHeading[] {
  const lineHeadings: LineHeading[] = [];
  let lastHeading: Heading | undefined;
  for (const { introLines, codeLines } of sections) {
    const sectionHeading = selectHeading(introLines);
    lastHeading = sectionHeading ?? lastHeading;
    for (const line of codeLines) {
      if (hasOwnPlace(line)) {
        lastHeading = parseHeading(line);
      } else if (lastHeading === undefined || isTitle(lastHeading)) {
        continue;
      } else if (lastHeading === sectionHeading) {
        lineHeadings.push([line, lastHeading]);
      } else if (requiresPlace(line)) {
        lineHeadings.push([line, { ...lastHeading, isCertain: false }]);
      }
    }
  }
  return lineHeadings;
}

/** Maps each line that belongs to a heading to that heading. Nesting wins. */
export function findHeadings(lines: NoteLine[]): Map<NoteLine, Heading> {
  return new Map([
    ...assignSectionLines(splitSections(lines)),
    ...lines.flatMap((_line, index) => assignNestedLines(lines, index)),
  ]);
}
