import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createPlaceValues,
  isReminderActive,
} from '../../core/places/placeFormValues';
import { createId } from '../../core/vault/createId';
import type { ScreenProps } from '../../models/routes';
import { PlaceFormLayout } from './components/PlaceFormLayout';
import { WizardFooter } from './components/WizardFooter';
import { FORM_SECTIONS } from './formSections';
import { usePlaceForm } from './hooks/usePlaceForm';

export default function AddPlaceScreen({
  navigation,
  route,
}: ScreenProps<'AddPlace'>): ReactNode {
  const { t } = useTranslation();
  const [placeId] = useState(createId);
  const [initialValues] = useState(() => createPlaceValues(route.params?.name));
  const form = usePlaceForm({
    placeId,
    initialValues,
    initialSection: 'name',
    onSaved: values =>
      navigation.replace('PlaceDetail', {
        placeId,
        isReminderNew: isReminderActive(values),
      }),
  });
  const stepIndex = FORM_SECTIONS.indexOf(form.section);
  const isFirstStep = stepIndex === 0;

  function showPreviousStep(): void {
    form.showSection(FORM_SECTIONS[stepIndex - 1]);
  }

  async function showNextStep(): Promise<void> {
    if (await form.validateSections([form.section])) {
      form.showSection(FORM_SECTIONS[stepIndex + 1]);
    }
  }

  return (
    <PlaceFormLayout
      form={form}
      title={t('placeForm.title')}
      backIcon={isFirstStep ? 'close' : 'back'}
      onBack={isFirstStep ? navigation.goBack : showPreviousStep}
      mode='add'
      isAutoLocateEnabled
      footer={
        <WizardFooter form={form} stepIndex={stepIndex} onNext={showNextStep} />
      }
    />
  );
}
