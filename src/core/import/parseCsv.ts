import Papa from 'papaparse';

import type { ParseResult } from '../../models/importEntry';
import {
  findHeader,
  findMissingColumn,
  type CsvHeader,
} from './csv/findHeader';
import { resolveRow } from './csv/resolveRow';
import { composeAccents, hasLetterOrDigit } from './normalizeCharacters';
import {
  buildErrorResult,
  isTextTooLarge,
  MAX_IMPORT_ROW_COUNT,
  mergeResults,
} from './parseResult';

/** Tells a data row that was sorted above the header from a title or a year. */
const KEYPAD_CELL = /^(?!20\d\d$)[A-Z#*]?\d[\dA-Z#*]{2,6}$/;

/** Drops empty rows, rules, titles above the header and repeated headers. */
function selectDataRows(rows: string[][], header: CsvHeader): string[][] {
  const nameIndex = header.columnIndexes.name;
  const [codeIndex] = header.codeIndexes;
  return rows
    .map(cells => cells.map(cell => cell.trim()))
    .filter(cells => cells.some(Boolean))
    .filter(
      (cells, index) =>
        index > header.rowIndex || KEYPAD_CELL.test(cells[codeIndex]),
    )
    .filter(cells => cells.some(hasLetterOrDigit))
    .filter(
      cells =>
        cells[nameIndex] !== header.titles[nameIndex] ||
        cells[codeIndex] !== header.titles[codeIndex],
    );
}

/** Reads a table with the columns listed in docs/import.md. */
export function parseCsv(text: string): ParseResult {
  if (isTextTooLarge(text)) {
    return buildErrorResult({ reason: 'tooLarge' });
  }
  const content = composeAccents(text).replace(/\r\n?/g, '\n');
  const header = findHeader(content);
  const column = findMissingColumn(header);
  if (column !== null) {
    return buildErrorResult({ reason: 'missingColumn', column });
  }

  const { data, errors } = Papa.parse<string[]>(content, {
    delimiter: header.delimiter,
    newline: '\n',
  });
  if (errors.length > 0) {
    // A stray quote joins the following rows into one cell.
    return buildErrorResult({
      reason: 'invalidQuotes',
      rowNumber: (errors[0].row ?? 0) + 1,
    });
  }
  const rows = selectDataRows(data, header);
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    return buildErrorResult({ reason: 'tooManyRows' });
  }
  return mergeResults(rows.map(cells => resolveRow(cells, header)));
}
