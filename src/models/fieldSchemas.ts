import { array, number, string, type StringSchema } from 'yup';

import {
  MAX_CODE_LABEL_LENGTH,
  MAX_CODE_VALUE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_RADIUS_M,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MIN_RADIUS_M,
} from '../constants/limits';
import { i18n } from '../i18n';
import { CATEGORIES } from './place';

/** Creates the schema of a trimmed string of at most `maxLength` characters. */
export function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .max(maxLength, () => i18n.t('validation.tooLong', { maxLength }));
}

export const placeNameSchema = createTextSchema(MAX_PLACE_NAME_LENGTH).required(
  () => i18n.t('validation.nameRequired'),
);

export const categorySchema = string().oneOf(CATEGORIES).required();

export const latitudeSchema = number().min(-90).max(90).required();

export const longitudeSchema = number().min(-180).max(180).required();

export const radiusSchema = number()
  .integer()
  .min(MIN_RADIUS_M)
  .max(MAX_RADIUS_M)
  .required();

export const tagSchema = createTextSchema(MAX_TAG_LENGTH).required(() =>
  i18n.t('validation.tagRequired'),
);

export const tagsSchema = array(tagSchema)
  .max(MAX_TAG_COUNT, () =>
    i18n.t('validation.tooManyTags', { maxCount: MAX_TAG_COUNT }),
  )
  .required();

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

export const codeLabelSchema = createTextSchema(MAX_CODE_LABEL_LENGTH);

export const codeValueSchema = createTextSchema(MAX_CODE_VALUE_LENGTH).required(
  () => i18n.t('validation.codeRequired'),
);
