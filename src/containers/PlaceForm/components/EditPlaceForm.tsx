import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  buildEditValues,
  createCodeValues,
  isReminderActive,
} from '../../../core/places/placeFormValues';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { PlaceFormValues } from '../../../models/placeForm';
import type { PlaceSummary } from '../../../models/placeSummary';
import type { PlaceFormSection } from '../../../models/routes';
import { FORM_SECTIONS } from '../formSections';
import { usePlaceForm } from '../hooks/usePlaceForm';
import { PlaceFormLayout } from './PlaceFormLayout';

interface EditPlaceFormProps {
  place: PlaceSummary;
  initialSection: PlaceFormSection;
}

/** A place without codes that opens on its codes starts with an empty one. */
function buildInitialValues({
  place,
  initialSection,
}: EditPlaceFormProps): PlaceFormValues {
  const values = buildEditValues(place);
  return initialSection === 'codes' && values.codes.length === 0
    ? { ...values, codes: [createCodeValues()] }
    : values;
}

export function EditPlaceForm(props: EditPlaceFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [initialValues] = useState(() => buildInitialValues(props));
  const { initialSection } = props;
  const placeId = props.place.id;
  const form = usePlaceForm({
    placeId,
    initialValues,
    initialSection,
    onSaved: values =>
      navigation.popTo('PlaceDetail', {
        placeId,
        isReminderNew:
          isReminderActive(values) && !isReminderActive(initialValues),
      }),
  });

  return (
    <PlaceFormLayout
      form={form}
      title={t('placeForm.editTitle')}
      backIcon='close'
      onBack={navigation.goBack}
      mode='edit'
      isAutoLocateEnabled={initialSection === 'pin'}
      tabs={
        <View className='px-4 pb-3'>
          <SegmentedControl
            role='tab'
            values={FORM_SECTIONS}
            selectedValue={form.section}
            getLabel={section => t(`placeForm.${section}.tab`)}
            onSelect={form.showSection}
          />
        </View>
      }
      footer={
        <ScreenFooter>
          <FieldError message={form.saveError} />
          <Button
            label={t('common.save')}
            isLoading={form.isImportingPhotos}
            onPress={form.submitForm}
          />
        </ScreenFooter>
      }
    />
  );
}
