import type { ImportEntry } from '../../../models/importEntry';
import { CATEGORIES } from '../../../models/place';
import { normalizeCharacters } from '../normalizeCharacters';
import { CODE_WORD } from '../notes/vocabulary';
import type { SingleColumn } from './findColumns';
import type { CsvHeader } from './findHeader';

/** `="0070"` and `'0070` make a spreadsheet keep the leading zeros. */
const TEXT_CELL = /^="(.*)"$|^'(\d+)$/;

function parseCoordinate(cell: string): number {
  return cell === ''
    ? NaN
    : Number(normalizeCharacters(cell).replace(',', '.'));
}

function splitTags(text: string): string[] {
  const tags = text.split(/[,;|]/).map(tag => tag.trim());
  return Array.from(new Set(tags.filter(Boolean)));
}

/** Among several code columns, a title such as `Alarm code` is the label. */
function getLabel(
  cells: string[],
  { titles, columnIndexes, codeIndexes }: CsvHeader,
  codeIndex: number,
): string {
  const isOnlyCodeColumn = codeIndexes.every(index => index === codeIndex);
  return isOnlyCodeColumn || CODE_WORD.test(titles[codeIndex])
    ? (cells[columnIndexes.label] ?? '')
    : titles[codeIndex];
}

/**
 * Reads the code in column `codeIndex` with the other fields of its row. Omits
 * the empty optional fields. An unknown category becomes a tag.
 */
export function parseRow(
  cells: string[],
  header: CsvHeader,
  codeIndex: number,
): ImportEntry {
  const getCell = (column: SingleColumn): string =>
    cells[header.columnIndexes[column]] ?? '';
  const categoryName = getCell('category').toLowerCase().replace(/s$/, '');
  const category = CATEGORIES.find(name => name === categoryName);
  const tags = splitTags(
    `${getCell('tags')},${category ? '' : getCell('category')}`,
  );

  return {
    placeName: getCell('name').replace(/\s+/g, ' '),
    label: getLabel(cells, header, codeIndex).replace(/\s+/g, ' '),
    value: normalizeCharacters(cells[codeIndex] ?? '').replace(
      TEXT_CELL,
      '$1$2',
    ),
    ...(category && { category }),
    ...(tags.length > 0 && { tags }),
    ...(getCell('notes') !== '' && { notes: getCell('notes') }),
    ...(getCell('latitude') + getCell('longitude') !== '' && {
      lat: parseCoordinate(getCell('latitude')),
      lng: parseCoordinate(getCell('longitude')),
    }),
  };
}
