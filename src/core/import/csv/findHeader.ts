import Papa from 'papaparse';

import type { CsvColumn } from '../../../models/importEntry';
import { CODE_WORD, containsWord, UNCERTAINTY_WORD } from '../notes/vocabulary';

export interface CsvHeader {
  delimiter: string;
  /** Counts the rows that are not empty. */
  rowIndex: number;
  titles: string[];
  /** -1 for a column that the file does not have. */
  columnIndexes: Record<CsvColumn, number>;
  /** Further columns with a title such as `Code 2` or `Alarm code`. */
  extraCodeIndexes: Set<number>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_COUNT = 20;

function normalizeTitle(title: string): string {
  return title
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

function buildHeader(
  delimiter: string,
  rowIndex: number,
  cells: string[],
): CsvHeader {
  const keys = cells.map(normalizeTitle);
  const findColumn = (...aliases: string[]): number =>
    aliases.map(alias => keys.indexOf(alias)).find(index => index >= 0) ?? -1;
  const columnIndexes = {
    name: findColumn('name', 'place name', 'place', 'title'),
    code: findColumn('code', 'door code', 'access code', 'pin'),
    label: findColumn('label'),
    category: findColumn('category'),
    tags: findColumn('tags', 'tag'),
    notes: findColumn('notes', 'note'),
    latitude: findColumn('latitude', 'lat'),
    longitude: findColumn('longitude', 'lng', 'lon', 'long'),
  };
  const extraCodeIndexes = Array.from(keys.keys()).filter(
    index =>
      index !== columnIndexes.code &&
      containsWord(keys[index], CODE_WORD) &&
      !containsWord(keys[index], UNCERTAINTY_WORD),
  );
  return {
    delimiter,
    rowIndex,
    titles: cells.map(cell => cell.trim()),
    columnIndexes,
    extraCodeIndexes: new Set(extraCodeIndexes),
  };
}

function countKnownColumns({ columnIndexes }: CsvHeader): number {
  return Object.values(columnIndexes).filter(index => index >= 0).length;
}

/**
 * Finds the delimiter and the row that give the most known columns. Papa
 * Parse's own detection compares row lengths, which a title row defeats.
 */
export function findHeader(text: string): CsvHeader {
  return DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_ROW_COUNT,
      skipEmptyLines: 'greedy',
    }).data.map((cells, rowIndex) => buildHeader(delimiter, rowIndex, cells)),
  ).reduce(
    (best, header) =>
      countKnownColumns(header) > countKnownColumns(best) ? header : best,
    buildHeader(DELIMITERS[0], 0, []),
  );
}
