import type { ImportEntry, ParseResult } from '../../../models/importEntry';
import { parseLine } from '../notes/parseLine';
import { containsCodeWord } from '../notes/vocabulary';
import { MAX_CODES_PER_LINE } from '../parseResult';
import type { CsvHeader } from './findHeader';
import { parseRow } from './parseRow';
import { listInvalidColumns, removeInvalidFields } from './validateEntry';

const KEYPAD_CODE = /^[A-Z#*]{0,3}\d[\dA-Z#* -]{2,15}$/;
/** A number beside a word or a second number: `gate 1111`, `1111 / 2222`. */
const CODE_IN_TEXT =
  /\p{L}{2}:?\s[#*]?\d{3}|\d{3}[#*]?(?:[,;]\s|\s[(/]|\s\p{L}{2})/u;

/** A remark without a digit: `ask Tom`, `n/a`, `?`. */
const REMARK = /^(?=\D*$).*[\s/?]/;

/** Lists the codes within a cell such as `gate 1111, door 2222`, then the cell. */
function listCellCandidates(entry: ImportEntry): ImportEntry[] {
  const candidate = removeInvalidFields(entry);
  const codes = CODE_IN_TEXT.test(entry.value)
    ? parseLine(entry.value.replace(/\s+/g, ' ')).entries
    : [];
  return [
    ...codes.map(({ label, value }) => ({
      ...candidate,
      label: label || entry.label,
      value,
    })),
    candidate,
  ];
}

function isCodeCertain(value: string, header: CsvHeader): boolean {
  return header.hasExplicitCodeTitle
    ? !CODE_IN_TEXT.test(value) && !REMARK.test(value)
    : KEYPAD_CODE.test(value);
}

/** Lists the code columns with a value, or the first one when all are empty. */
function listCodeIndexes(cells: string[], header: CsvHeader): number[] {
  const indexes = header.codeIndexes.filter(index => cells[index]);
  return indexes.length > 0 ? indexes : header.codeIndexes.slice(0, 1);
}

function listExtraIndexes(cells: string[], header: CsvHeader): number[] {
  return header.extraCodeIndexes.filter(
    index =>
      cells[index] &&
      (/\d\d/.test(cells[index]) || containsCodeWord(header.titles[index])),
  );
}

/** An unquoted delimiter in a cell shifts the later cells past the header. */
function listShiftedEntries(cells: string[], header: CsvHeader): ImportEntry[] {
  const [codeIndex] = header.codeIndexes;
  const entry = removeInvalidFields(parseRow(cells, header, codeIndex));
  return cells
    .slice(codeIndex)
    .filter(Boolean)
    .slice(0, MAX_CODES_PER_LINE)
    .map(value => ({ ...entry, value }));
}

/** Sorts the codes of one row into entries and candidates for review. */
export function resolveRow(cells: string[], header: CsvHeader): ParseResult {
  const text = cells.filter(Boolean).join(', ');
  if (cells.slice(header.titles.length).some(Boolean)) {
    const candidates = listShiftedEntries(cells, header);
    return { entries: [], ambiguousLines: [{ text, candidates }] };
  }

  const parseCell = (index: number): ImportEntry =>
    parseRow(cells, header, index);
  const codes = listCodeIndexes(cells, header).map(parseCell);
  const entries = codes.filter(
    entry =>
      isCodeCertain(entry.value, header) &&
      listInvalidColumns(entry).length === 0,
  );
  const uncertainEntries = [
    ...codes.filter(entry => !entries.includes(entry)),
    ...listExtraIndexes(cells, header).map(parseCell),
  ];
  if (uncertainEntries.length === 0) {
    return { entries, ambiguousLines: [] };
  }
  const candidates = uncertainEntries.flatMap(listCellCandidates);
  const [invalidColumn] = codes.flatMap(listInvalidColumns);
  return { entries, ambiguousLines: [{ text, candidates, invalidColumn }] };
}
