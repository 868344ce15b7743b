import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../../components/SwitchRow';
import { isReminderActive } from '../../../../core/places/placeFormValues';
import type { PlaceFormValues } from '../../../../models/placeForm';
import { ReminderPreview } from './ReminderPreview';

export function ReminderCard(): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<PlaceFormValues>();
  const { name, pin, isCodeShownOnArrival } = values;
  const isActive = isReminderActive(values);
  const content = isCodeShownOnArrival ? 'withCode' : 'withoutCode';

  return (
    <View
      className={clsx('rounded-card', isActive ? 'bg-tint-soft' : 'bg-field')}>
      <SwitchRow
        title={t('placeDetail.reminder')}
        subtitle={t(`placeForm.reminder.${pin ? content : 'needsPin'}`)}
        isOn={isActive}
        isDisabled={pin === null}
        onChange={isOn => setFieldValue('reminderOn', isOn)}
      />
      {isActive && (
        <>
          <ReminderPreview
            placeName={name.trim()}
            isCodeShown={isCodeShownOnArrival}
          />
          <SwitchRow
            title={t('placeDetail.showCodeOnArrival')}
            isOn={isCodeShownOnArrival}
            onChange={isOn => setFieldValue('isCodeShownOnArrival', isOn)}
          />
        </>
      )}
    </View>
  );
}
