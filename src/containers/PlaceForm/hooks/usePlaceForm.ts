import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useFormik, type FormikProps } from 'formik';

import {
  placeFormSchema,
  type PlaceFormValues,
} from '../../../models/placeForm';
import type { PlaceFormSection } from '../../../models/routes';
import { useIsImportingPhotos } from '../../Photos/hooks/usePhotoImport';
import { FORM_SECTIONS, listInvalidPaths } from '../formSections';
import { usePlaceSave } from './usePlaceSave';
import type { FocusRequest } from './useTextField';

interface PlaceFormOptions {
  placeId: string;
  initialValues: PlaceFormValues;
  initialSection: PlaceFormSection;
  /** Called once the screen can be left without a confirmation. */
  onSaved: (values: PlaceFormValues) => void;
}

export interface PlaceForm {
  formik: FormikProps<PlaceFormValues>;
  section: PlaceFormSection;
  hasUnsavedChanges: boolean;
  /** A save must wait for this to end, or it would omit those photos. */
  isImportingPhotos: boolean;
  saveError: string | undefined;
  showSection: (section: PlaceFormSection) => void;
  /** Resolves whether all are valid; otherwise shows the first error. */
  validateSections: (sections: PlaceFormSection[]) => Promise<boolean>;
  submitForm: () => Promise<void>;
}

/** The state that the Add wizard and the Edit screen share. */
export function usePlaceForm({
  placeId,
  initialValues,
  initialSection,
  onSaved,
}: PlaceFormOptions): PlaceForm {
  const { saveError, savePlace } = usePlaceSave();
  const isImportingPhotos = useIsImportingPhotos();
  const [section, setSection] = useState(initialSection);
  const [isSaved, setIsSaved] = useState(false);
  const formik = useFormik({
    initialValues,
    validationSchema: placeFormSchema,
    onSubmit: async values => {
      Keyboard.dismiss();
      if (await savePlace({ placeId, initialValues, values })) {
        setIsSaved(true);
      }
    },
  });

  const reportSave = useEffectEvent(() => onSaved(formik.values));
  useEffect(() => {
    if (isSaved) {
      reportSave();
    }
  }, [isSaved]);

  async function validateSections(
    sections: PlaceFormSection[],
  ): Promise<boolean> {
    const errors = await formik.validateForm();
    for (const candidate of sections) {
      const paths = listInvalidPaths(candidate, formik.values, errors);
      if (paths.length > 0) {
        paths.forEach(path => formik.setFieldTouched(path, true, false));
        formik.setStatus({ path: paths[0] } satisfies FocusRequest);
        setSection(candidate);
        return false;
      }
    }
    return true;
  }

  async function submitForm(): Promise<void> {
    if (!(await validateSections(FORM_SECTIONS))) {
      return;
    }
    // Saving an unchanged form would restore a place that a sync deleted.
    if (formik.dirty) {
      await formik.submitForm();
    } else {
      setIsSaved(true);
    }
  }

  return {
    formik,
    section,
    hasUnsavedChanges: formik.dirty && !isSaved,
    isImportingPhotos,
    saveError,
    showSection: setSection,
    validateSections,
    submitForm,
  };
}
