import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useFormik, type FormikErrors } from 'formik';
import { useTranslation } from 'react-i18next';

import { DAY_MS } from '../../../constants/durations';
import { PassRequestError } from '../../../core/passes/buildPass';
import { isExpired } from '../../../core/places/expiry';
import { useAuthentication } from '../../../hooks/useAuthentication';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import { passFormSchema } from '../../../models/guestPass';
import { RemoteStoreError } from '../../../services/RemoteStore';
import { computeExpiryTime, type PassValidity } from '../passValidity';
import { usePassSharing } from './usePassSharing';

interface PassFormValues {
  codeIds: string[];
  validity: PassValidity;
  label: string;
}

export interface PassForm {
  values: PassFormValues;
  errors: FormikErrors<PassFormValues>;
  /** Why the last submission created no pass. */
  failureMessage: string | undefined;
  isSubmitting: boolean;
  updateValues: (changes: Partial<PassFormValues>) => void;
  submitForm: () => Promise<void>;
}

/** The state of "Share guest pass". The first unexpired code starts selected. */
export function usePassForm(placeId: string): PassForm {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { passes, vault } = useRuntime();
  const { ensureRecentAuthentication } = useAuthentication();
  const { sharePass } = usePassSharing();
  const [failureMessage, setFailureMessage] = useState<string>();

  const formik = useFormik<PassFormValues>({
    initialValues: {
      codeIds: vault
        .listCodes(placeId)
        .filter(code => !isExpired(code, clock.getTime()))
        .slice(0, 1)
        .map(code => code.id),
      validity: { durationMs: DAY_MS, expiresAt: null },
      label: '',
    },
    validationSchema: passFormSchema,
    onSubmit: createAndSharePass,
  });

  function updateValues(changes: Partial<PassFormValues>): void {
    setFailureMessage(undefined);
    formik.setValues(values => ({ ...values, ...changes }));
  }

  async function createAndSharePass(values: PassFormValues): Promise<void> {
    Keyboard.dismiss();
    setFailureMessage(undefined);
    if (!(await ensureRecentAuthentication(t('passes.sharePromptTitle')))) {
      return;
    }
    try {
      const passId = await passes.createPass({
        placeId,
        codeIds: values.codeIds,
        label: values.label.trim() || t('passes.defaultLabel'),
        expiryTime: computeExpiryTime(values.validity, clock.getTime()),
      });
      updateValues({ label: '' });
      sharePass(passId);
    } catch (error) {
      const hasReason =
        error instanceof PassRequestError || error instanceof RemoteStoreError;
      setFailureMessage(
        t(`passes.share.failures.${hasReason ? error.reason : 'storage'}`),
      );
    }
  }

  const { values, errors, isSubmitting, submitForm } = formik;
  return {
    values,
    errors,
    failureMessage,
    isSubmitting,
    updateValues,
    submitForm,
  };
}
