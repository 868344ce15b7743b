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
import type { ImportEntry, ValidatedColumn } from '../../../models/importEntry';

/** Cells that a spreadsheet rewrote, or that stand for a missing code. */
const INVALID_CODE_PATTERNS = Object.values({
  exponent: /^[\d.,]+E\+\d+$/i,
  decimal: /^\d+[.,]0+$/,
  thousands: /^\d{1,3}(?:[.,]\d{3})+$/,
  date: /^\d\d?[/.]\d\d?[/.](?:19|20)\d\d$|^(?:19|20)\d\d-\d\d-\d\d$|^\d\d?-[A-Z][a-z]{2}\b/,
  formulaError: /^#(?:N\/A|[A-Z]+[?!])$/i,
  placeholder: /^(?:n\/?a|none|null|no code|unknown|tb[acd]|[?-]+)$/i,
  lineBreak: /\n/,
});

const csvCodeSchema = codeValueSchema.test(
  value => !INVALID_CODE_PATTERNS.some(pattern => pattern.test(value)),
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

export function listInvalidColumns(entry: ImportEntry): ValidatedColumn[] {
  return COLUMN_RULES.filter(
    ([, field, schema]) =>
      field in entry && !schema.isValidSync(entry[field], { strict: true }),
  ).map(([column]) => column);
}

/** Removes the invalid fields that the preview has no editor for. */
export function removeInvalidFields(entry: ImportEntry): ImportEntry {
  const result = { ...entry };
  for (const column of listInvalidColumns(entry)) {
    if (column === 'tags' || column === 'notes') {
      delete result[column];
    } else if (column === 'latitude' || column === 'longitude') {
      delete result.lat;
      delete result.lng;
    }
  }
  return result;
}
