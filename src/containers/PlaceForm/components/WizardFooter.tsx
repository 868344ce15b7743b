import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { FORM_SECTIONS } from '../formSections';
import type { PlaceForm } from '../hooks/usePlaceForm';

interface WizardFooterProps {
  form: PlaceForm;
  stepIndex: number;
  onNext: () => void;
}

function ProgressBar({ stepIndex }: { stepIndex: number }): ReactNode {
  return (
    <View className='flex-row gap-1'>
      {FORM_SECTIONS.map((section, index) => (
        <View
          key={section}
          className={clsx(
            'h-1 flex-1',
            index <= stepIndex ? 'bg-foreground' : 'bg-border',
          )}
        />
      ))}
    </View>
  );
}

export function WizardFooter({
  form,
  stepIndex,
  onNext,
}: WizardFooterProps): ReactNode {
  const { t } = useTranslation();
  const stepCount = FORM_SECTIONS.length;
  const isLastStep = stepIndex === stepCount - 1;
  const isSkippingPin =
    form.section === 'pin' && form.formik.values.pin === null;
  const nextLabel = t(isSkippingPin ? 'placeForm.pin.skip' : 'placeForm.next');
  const progress = t('placeForm.progress', {
    position: stepIndex + 1,
    stepCount,
  });

  useAnnouncement(progress);

  return (
    <ScreenFooter divider={<ProgressBar stepIndex={stepIndex} />}>
      {isLastStep && <FieldError message={form.saveError} />}
      <View className='flex-row items-center justify-between gap-3'>
        <Text color='muted' className='shrink'>
          {progress}
        </Text>
        <Button
          label={isLastStep ? t('common.save') : nextLabel}
          variant={isSkippingPin ? 'secondary' : 'primary'}
          isLoading={isLastStep && form.isImportingPhotos}
          onPress={isLastStep ? form.submitForm : onNext}
          className='min-w-42'
        />
      </View>
    </ScreenFooter>
  );
}
