import {
  isEntryValid,
  type ImportEntry,
  type ParseResult,
} from '../../models/importEntry';
import { findHeader, findMissingColumn } from './csv/findHeader';
import { findHeadings } from './notes/findHeadings';
import { listCandidates } from './notes/listCandidates';
import type { Heading } from './notes/parseHeading';
import { hasCodes, parseLines, type NoteLine } from './notes/parseLines';
import { splitLines } from './notes/splitLines';
import { containsWord, COPULA, isStandaloneLabel } from './notes/vocabulary';
import { parseCsv } from './parseCsv';
import {
  buildErrorResult,
  isTextTooLarge,
  MAX_IMPORT_ROW_COUNT,
  mergeResults,
} from './parseResult';

/** Under a heading the line's own name is a label. */
function applyHeading(entry: ImportEntry, heading: Heading): ImportEntry {
  const label = `${entry.placeName} ${entry.label}`.trim();
  return { ...entry, placeName: heading.placeName, label };
}

function moveLabelToEmptyName(entry: ImportEntry): ImportEntry {
  return entry.placeName === ''
    ? { ...entry, placeName: entry.label, label: '' }
    : entry;
}

function resolveEntry(entry: ImportEntry, heading?: Heading): ImportEntry {
  return heading ? applyHeading(entry, heading) : moveLabelToEmptyName(entry);
}

/** `door` stays a label here, so that the user is asked for the name. */
function resolveCandidate(entry: ImportEntry, heading?: Heading): ImportEntry {
  return heading || isStandaloneLabel(entry.label)
    ? resolveEntry(entry, heading)
    : entry;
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
  const entries = line.entries.map(entry => resolveEntry(entry, heading));
  if (
    hasCodes(line) &&
    line.isCertain &&
    isPlaceCertain(line, heading) &&
    entries.every(isEntryValid)
  ) {
    return { entries, ambiguousLines: [] };
  }
  const candidates = listCandidates(line)?.map(entry =>
    resolveCandidate(entry, heading),
  );
  return {
    entries: [],
    ambiguousLines: candidates ? [{ text: line.text, candidates }] : [],
  };
}

function startsWithTableHeader(text: string): boolean {
  const [firstLine] = text.trimStart().split(/[\r\n]/, 1);
  return findMissingColumn(findHeader(firstLine)) === null;
}

/** Extracts codes from free text by the rules in docs/import.md. */
export function parseNotes(text: string): ParseResult {
  if (isTextTooLarge(text)) {
    return buildErrorResult({ reason: 'tooLarge' });
  }
  if (startsWithTableHeader(text)) {
    return parseCsv(text);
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
      .filter(line => hasCodes(line) || !headingLines.has(line))
      .map(line => resolveLine(line, headings.get(line))),
  );
}
