import { object } from 'yup';

import {
  codeLabelSchema,
  codeValueSchema,
  placeNameSchema,
} from './fieldSchemas';
import type { Category } from './place';

/** One code to import. Only a CSV row can supply the optional fields. */
export interface ImportEntry {
  placeName: string;
  label: string;
  value: string;
  category?: Category;
  tags?: string[];
  notes?: string;
  lat?: number;
  lng?: number;
}

export type CsvColumn =
  | 'name'
  | 'code'
  | 'label'
  | 'category'
  | 'tags'
  | 'notes'
  | 'latitude'
  | 'longitude';

export type ValidatedColumn = Exclude<CsvColumn, 'category'>;

/** A line that can hold a code, and is saved only if the user chooses one. */
export interface AmbiguousLine {
  text: string;
  /** A candidate can be incomplete, for example with an empty `placeName`. */
  candidates: ImportEntry[];
  invalidColumn?: ValidatedColumn;
}

export type ImportError =
  | { reason: 'tooLarge' | 'tooManyRows' | 'notUtf8' }
  | { reason: 'missingColumn'; column: 'name' | 'code' }
  | { reason: 'invalidQuotes'; rowNumber: number };

export interface ParseResult {
  entries: ImportEntry[];
  ambiguousLines: AmbiguousLine[];
  /** Set when the whole input is refused; both lists are then empty. */
  error?: ImportError;
}

export const importEntrySchema = object({
  placeName: placeNameSchema,
  // Formik validates an empty string as undefined.
  label: codeLabelSchema.default(''),
  value: codeValueSchema,
});

export function isEntryValid(entry: ImportEntry): boolean {
  return importEntrySchema.isValidSync(entry, {
    strict: true,
    disableStackTrace: true,
  });
}
