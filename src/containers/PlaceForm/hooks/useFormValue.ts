import { useField } from 'formik';

import type { PlaceFormValues } from '../../../models/placeForm';

/** Returns one value of the place form and its setter, like `useState`. */
export function useFormValue<Name extends keyof PlaceFormValues>(
  name: Name,
): [PlaceFormValues[Name], (value: PlaceFormValues[Name]) => void] {
  const [field, , helpers] = useField<PlaceFormValues[Name]>(name);
  return [field.value, value => helpers.setValue(value)];
}
