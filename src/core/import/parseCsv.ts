import Papa from 'papaparse';

import type { ParseResult } from '../../models/importEntry';
import { findHeader, type CsvHeader } from './csv/findHeader';
import {
  listInvalidColumns,
  parseRow,
  removeInvalidFields,
} from './csv/parseRow';
import { composeAccents } from './normalizeCharacters';
import {
  buildErrorResult,
  isTextTooLarge,
  MAX_IMPORT_ROW_COUNT,
  mergeResults,
} from './parseResult';

/** Tells a data row that was sorted above the header from a title or a year. */
const KEYPAD_CELL = /^(?!20\d\d$)[A-Z#*]?\d[\dA-Z#*]{2,6}$/;

function resolveRow(cells: string[], header: CsvHeader): ParseResult {
  const text = cells.filter(Boolean).join(', ');
  const entry = parseRow(cells, header);
  const invalidColumns = listInvalidColumns(entry);
  const candidate = removeInvalidFields(entry, invalidColumns);
  // An unquoted delimiter in a cell shifts the later cells past the header.
  const isShifted = cells.slice(header.titles.length).some(Boolean);
  const extraCandidates = cells.flatMap((value, index) =>
    value !== '' &&
    (header.extraCodeIndexes.has(index) ||
      (isShifted && index > header.columnIndexes.code))
      ? [{ ...candidate, label: isShifted ? '' : header.titles[index], value }]
      : [],
  );

  if (invalidColumns.length > 0 || isShifted) {
    const candidates = [candidate, ...extraCandidates];
    return {
      entries: [],
      ambiguousLines: [{ text, candidates, invalidColumn: invalidColumns[0] }],
    };
  }
  return {
    entries: [entry],
    ambiguousLines:
      extraCandidates.length > 0 ? [{ text, candidates: extraCandidates }] : [],
  };
}

/** Drops empty rows, titles above the header, and repeats of the header. */
function selectDataRows(rows: string[][], header: CsvHeader): string[][] {
  const { name, code } = header.columnIndexes;
  return rows
    .map(cells => cells.map(cell => cell.trim()))
    .filter(cells => cells.some(Boolean))
    .filter(
      (cells, index) =>
        index > header.rowIndex || KEYPAD_CELL.test(cells[code]),
    )
    .filter(
      cells =>
        cells[name] !== header.titles[name] ||
        cells[code] !== header.titles[code],
    );
}

/** Reads a table with the columns listed in docs/import.md. */
export function parseCsv(text: string): ParseResult {
  if (isTextTooLarge(text)) {
    return buildErrorResult({ reason: 'tooLarge' });
  }
  const content = composeAccents(text).replace(/\r\n?/g, '\n');
  const header = findHeader(content);
  for (const column of ['name', 'code'] as const) {
    if (header.columnIndexes[column] < 0) {
      return buildErrorResult({ reason: 'missingColumn', column });
    }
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
