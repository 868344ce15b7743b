import { array, object } from 'yup';

import type { CodeSummary } from './code';
import type { Coordinates } from './coordinates';
import {
  codeLabelSchema,
  codeValueSchema,
  notesSchema,
  placeNameSchema,
  tagSchema,
  tagsSchema,
} from './fieldSchemas';
import type { PhotoDraft } from './photo';
import type { Category } from './place';

export interface CodeFormValues extends CodeSummary {
  /** Null for a stored value that the user has not changed. */
  value: string | null;
}

export interface PlaceFormValues {
  name: string;
  category: Category;
  contactId: string | null;
  pin: Coordinates | null;
  radiusM: number;
  codes: CodeFormValues[];
  /** The switch's position. It takes effect only with a pin. */
  reminderOn: boolean;
  isCodeShownOnArrival: boolean;
  tags: string[];
  notes: string;
  photos: PhotoDraft[];
}

export interface PlaceFormSubmission {
  placeId: string;
  /** The values when the form opened; the user's edit is the difference. */
  initialValues: PlaceFormValues;
  values: PlaceFormValues;
}

export interface QuickAddValues {
  name: string;
  codeValue: string;
}

// Formik validates an empty string as undefined, hence the defaults.
export const placeFormSchema = object({
  name: placeNameSchema,
  codes: array(
    object({
      label: codeLabelSchema.default(''),
      value: codeValueSchema.nullable(),
    }),
  ),
  tags: tagsSchema,
  notes: notesSchema.default(''),
});

export const quickAddSchema = object({
  name: placeNameSchema,
  codeValue: codeValueSchema,
});

export const newTagSchema = object({ tag: tagSchema });
