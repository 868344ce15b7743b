import {
  isDetail,
  parseHeading,
  selectHeading,
  type Heading,
} from './parseHeading';
import { hasCodes, type NoteLine } from './parseLines';

/** Consecutive lines with codes, and the heading above them. */
export interface Section {
  heading: Heading | undefined;
  codeLines: NoteLine[];
}

interface SectionLines {
  introLines: NoteLine[];
  codeLines: NoteLine[];
}

function startsSection(line: NoteLine, { codeLines }: SectionLines): boolean {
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

export function splitSections(lines: NoteLine[]): Section[] {
  const sections: SectionLines[] = [];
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
  return sections.map(({ introLines, codeLines }) => ({
    heading: selectHeading(introLines),
    codeLines,
  }));
}
