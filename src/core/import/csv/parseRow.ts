import type { Schema } from 'yup';

import {
  codeLabelSchema,
  codeValueSchema,
  latitudeSchema,
  longitudeSchema,
  notesSchema,
  placeNameSchema,
  tagsSchema,
} from '../../../models/fieldSchemas';
import type {
  CsvColumn,
  ImportEntry,
  ValidatedColumn,
} from '../../../models/importEntry';
import { CATEGORIES } from '../../../models/place';
import { normalizeCharacters } from '../normalizeCharacters';
import type { CsvHeader } from './findHeader';

/** `="0070"` and `'0070` make a spreadsheet keep the leading zeros. */
const TEXT_CELL = /^="(.*)"$|^'(\d+)$/;
/** A spreadsheet's rewrite of a code: `4.8E+11`, `4821.0`, `4,821`, `#NAME?`. */
const REWRITTEN_CODE =
  /^[\d.,]+E\+\d+$|^\d+[.,]0+$|^\d{1,3}(?:[.,]\d{3})+$|^#(?:N\/A|[A-Z]+[?!])$/i;

const csvCodeSchema = codeValueSchema.test(
  value => !value.includes('\n') && !REWRITTEN_CODE.test(value),
);

const COLUMN_RULES: [ValidatedColumn, keyof ImportEntry, Schema][] = [
  ['name', 'placeName', placeNameSchema],
  ['code', 'value', csvCodeSchema],
  ['label', 'label', codeLabelSchema],
  ['tags', 'tags', tagsSchema],
  ['notes', 'notes', notesSchema],
  ['latitude', 'lat', latitudeSchema],
  ['longitude', 'lng', longitudeSchema],
];

function parseCoordinate(cell: string): number {
  return cell === ''
    ? NaN
    : Number(normalizeCharacters(cell).replace(',', '.'));
}

function splitTags(text: string): string[] {
  const tags = text.split(/[,;|]/).map(tag => tag.trim());
  return Array.from(new Set(tags.filter(Boolean)));
}

/** Omits the empty optional fields. An unknown category becomes a tag. */
export function parseRow(cells: string[], header: CsvHeader): ImportEntry {
  const getCell = (column: CsvColumn): string =>
    cells[header.columnIndexes[column]] ?? '';
  const categoryName = getCell('category').toLowerCase().replace(/s$/, '');
  const category = CATEGORIES.find(name => name === categoryName);
  const tags = splitTags(
    `${getCell('tags')},${category ? '' : getCell('category')}`,
  );

  return {
    placeName: getCell('name').replace(/\s+/g, ' '),
    label: getCell('label').replace(/\s+/g, ' '),
    value: normalizeCharacters(getCell('code')).replace(TEXT_CELL, '$1$2'),
    ...(category && { category }),
    ...(tags.length > 0 && { tags }),
    ...(getCell('notes') !== '' && { notes: getCell('notes') }),
    ...(getCell('latitude') + getCell('longitude') !== '' && {
      lat: parseCoordinate(getCell('latitude')),
      lng: parseCoordinate(getCell('longitude')),
    }),
  };
}

export function listInvalidColumns(entry: ImportEntry): ValidatedColumn[] {
  return COLUMN_RULES.filter(
    ([, field, schema]) =>
      field in entry && !schema.isValidSync(entry[field], { strict: true }),
  ).map(([column]) => column);
}

/** Removes the invalid fields that the preview has no editor for. */
export function removeInvalidFields(
  entry: ImportEntry,
  invalidColumns: ValidatedColumn[],
): ImportEntry {
  const result = { ...entry };
  for (const column of invalidColumns) {
    if (column === 'tags' || column === 'notes') {
      delete result[column];
    } else if (column === 'latitude' || column === 'longitude') {
      delete result.lat;
      delete result.lng;
    }
  }
  return result;
}
