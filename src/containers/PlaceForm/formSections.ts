import { getIn, type FormikErrors } from 'formik';

import type { PlaceFormValues } from '../../models/placeForm';
import type { PlaceFormSection } from '../../models/routes';

/** In the order of the wizard's steps. */
export const FORM_SECTIONS: PlaceFormSection[] = [
  'name',
  'pin',
  'codes',
  'details',
];

/** Lists the Formik paths of a section's invalid fields, top to bottom. */
export function listInvalidPaths(
  section: PlaceFormSection,
  values: PlaceFormValues,
  errors: FormikErrors<PlaceFormValues>,
): string[] {
  const pathsBySection: Record<PlaceFormSection, string[]> = {
    name: ['name'],
    pin: [],
    codes: values.codes.flatMap((_, index) => [
      `codes.${index}.label`,
      `codes.${index}.value`,
    ]),
    details: ['tags', 'notes'],
  };
  return pathsBySection[section].filter(path => getIn(errors, path));
}
