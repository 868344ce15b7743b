import { parseLine, type ParsedLine } from './parseLine';
import type { SourceLine } from './splitLines';
import {
  containsLabelWord,
  containsWord,
  REVISION_WORD,
  TITLE_WORD,
  UNCERTAINTY_WORD,
} from './vocabulary';

export type NoteLine = SourceLine & ParsedLine;

export function hasCodes(line: NoteLine): boolean {
  return line.entries.length > 0;
}

function isLoneCode(line: NoteLine | undefined): boolean {
  return line !== undefined && line.entries.at(0)?.value === line.text;
}

function parseSourceLine(sourceLine: SourceLine): NoteLine {
  const { text, isChatMessage } = sourceLine;
  const { entries, isCertain } = parseLine(text);
  // The colon after a sender's name does not mark a number as a code.
  const hasEvidence = !isChatMessage || containsLabelWord(text);
  return { ...sourceLine, entries, isCertain: isCertain && hasEvidence };
}

/**
 * A code alone on its line continues the text above it, unless that text
 * follows another lone code and could therefore belong to either.
 */
function joinLoneCodes(parsedLines: NoteLine[]): NoteLine[] {
  const lines: NoteLine[] = [];
  for (const line of parsedLines) {
    const previous = line.isParagraphStart ? undefined : lines.at(-1);
    if (
      previous !== undefined &&
      !hasCodes(previous) &&
      isLoneCode(line) &&
      (previous.isParagraphStart || !isLoneCode(lines.at(-2)))
    ) {
      const text = `${previous.text.replace(/ ?:$/, '')}: ${line.text}`;
      lines[lines.length - 1] = parseSourceLine({ ...previous, text });
    } else {
      lines.push(line);
    }
  }
  return lines;
}

/** True for `Old codes` and `Booking numbers`. */
function isUncertainTitle(line: NoteLine): boolean {
  return (
    !hasCodes(line) &&
    containsWord(line.text, TITLE_WORD) &&
    containsWord(line.text, REVISION_WORD, UNCERTAINTY_WORD)
  );
}

/** Makes the rest of a paragraph uncertain after an uncertain title. */
function applyUncertainTitles(lines: NoteLine[]): NoteLine[] {
  let isUnderTitle = false;
  return lines.map(line => {
    isUnderTitle =
      isUncertainTitle(line) || (isUnderTitle && !line.isParagraphStart);
    return isUnderTitle ? { ...line, isCertain: false } : line;
  });
}

export function parseLines(sourceLines: SourceLine[]): NoteLine[] {
  return applyUncertainTitles(joinLoneCodes(sourceLines.map(parseSourceLine)));
}
