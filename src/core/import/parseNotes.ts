import {
  isEntryValid,
  type ImportEntry,
  type ParseResult,
} from '../../models/importEntry';
import {
  findHeadings,
  type Heading,
  type NoteLine,
} from './notes/findHeadings';
import {
  listFallbackCandidates,
  splitSpacedValue,
} from './notes/listCandidates';
import { parseLine } from './notes/parseLine';
import { splitLines, type SourceLine } from './notes/splitLines';
import { containsWord, COPULA } from './notes/vocabulary';
import {
  buildErrorResult,
  isTextTooLarge,
  MAX_IMPORT_ROW_COUNT,
  mergeResults,
} from './parseResult';

const MAX_CODES_PER_LINE = 12;

/** A code alone on its line continues the text on the line above it. */
function parseLines(sourceLines: SourceLine[]): NoteLine[] {
  const lines: NoteLine[] = [];
  for (const sourceLine of sourceLines) {
    const line = { ...sourceLine, ...parseLine(sourceLine.text) };
    const previous = line.isParagraphStart ? undefined : lines.at(-1);
    if (
      previous?.entries.length === 0 &&
      line.entries[0]?.value === line.text
    ) {
      const text = `${previous.text.replace(/ ?:$/, '')}: ${line.text}`;
      lines[lines.length - 1] = { ...previous, text, ...parseLine(text) };
    } else {
      lines.push(line);
    }
  }
  return lines;
}

/** Under a heading the line's own name is a label; a lone label is the name. */
function resolvePlaceName(
  entry: ImportEntry,
  heading: Heading | undefined,
): ImportEntry {
  const { placeName, label, value } = entry;
  if (heading !== undefined) {
    return {
      placeName: heading.placeName,
      label: `${placeName} ${label}`.trim(),
      value,
    };
  }
  return placeName === '' ? { placeName: label, label: '', value } : entry;
}

function isPlaceCertain(line: NoteLine, heading: Heading | undefined): boolean {
  if (heading !== undefined) {
    return heading.isCertain;
  }
  // `Garage: 4821` is a place, but `The door code is 4821` does not say whose.
  return (
    line.entries[0].placeName !== '' ||
    (line.entries.length === 1 && !containsWord(line.text, COPULA))
  );
}

function resolveLine(
  line: NoteLine,
  heading: Heading | undefined,
): ParseResult {
  const hasCodes = line.entries.length > 0;
  const ownEntries = hasCodes
    ? line.entries
    : listFallbackCandidates(line.text);
  if (ownEntries === null) {
    return { entries: [], ambiguousLines: [] };
  }
  const entries = ownEntries
    .slice(0, MAX_CODES_PER_LINE)
    .map(entry => resolvePlaceName(entry, heading));
  if (
    hasCodes &&
    line.isCertain &&
    entries.length === ownEntries.length &&
    isPlaceCertain(line, heading) &&
    entries.every(isEntryValid)
  ) {
    return { entries, ambiguousLines: [] };
  }
  const candidates = hasCodes ? entries.flatMap(splitSpacedValue) : entries;
  return { entries: [], ambiguousLines: [{ text: line.text, candidates }] };
}

/** Extracts codes from free text by the rules in docs/import.md. */
export function parseNotes(text: string): ParseResult {
  if (isTextTooLarge(text)) {
    return buildErrorResult({ reason: 'tooLarge' });
  }
  const sourceLines = splitLines(text);
  if (sourceLines.length > MAX_IMPORT_ROW_COUNT) {
    return buildErrorResult({ reason: 'tooManyRows' });
  }
  const lines = parseLines(sourceLines);
  const headings = findHeadings(lines);
  const headingLines = new Set(
    Array.from(headings.values())
      .filter(heading => heading.isCertain)
      .map(heading => heading.line),
  );

  return mergeResults(
    lines
      .filter(line => line.entries.length > 0 || !headingLines.has(line))
      .map(line => resolveLine(line, headings.get(line))),
  );
}
