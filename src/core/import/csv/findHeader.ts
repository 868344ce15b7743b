import Papa from 'papaparse';

import { findColumns, type Columns } from './findColumns';

export interface CsvHeader extends Columns {
  delimiter: string;
  /** Counts the rows that are not empty. */
  rowIndex: number;
  titles: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_COUNT = 20;

function buildHeader(
  delimiter: string,
  rowIndex: number,
  cells: string[],
): CsvHeader {
  const titles = cells.map(cell => cell.trim());
  return { delimiter, rowIndex, titles, ...findColumns(titles) };
}

function countKnownColumns({ columnIndexes, codeIndexes }: CsvHeader): number {
  const indexes = [...Object.values(columnIndexes), codeIndexes.at(0) ?? -1];
  return new Set(indexes.filter(index => index >= 0)).size;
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

export function findMissingColumn(header: CsvHeader): 'name' | 'code' | null {
  if (header.columnIndexes.name < 0) {
    return 'name';
  }
  return header.codeIndexes.length === 0 ? 'code' : null;
}
