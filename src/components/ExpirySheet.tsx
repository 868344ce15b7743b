import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';

import { isExpired } from '../core/places/expiry';
import {
  buildExpirySelection,
  combineDayAndTime,
  computeExpiresAt,
  type ExpirySelection,
} from '../core/places/expirySelection';
import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../reducers/ThemeProvider';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { ScreenIntro } from './ScreenIntro';
import { Sheet, type SheetProps } from './Sheet';
import { SwitchRow } from './SwitchRow';

interface ExpirySheetProps extends SheetProps {
  title: string;
  expiresAt: string | null;
  /** Receives a future ISO 8601 time; `onClose` follows. */
  onChange: (expiresAt: string) => void;
  /** Adds a button that removes the expiry; `onClose` follows. */
  onClear?: () => void;
}

function ExpiryForm({
  title,
  expiresAt: initialExpiresAt,
  onChange,
  onClear,
  onClose,
}: ExpirySheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock, views } = useServices();
  const { colors, isDark } = useTheme();
  const formatter = useFormatter();
  const [selection, setSelection] = useState(() =>
    buildExpirySelection(initialExpiresAt, clock.getTime()),
  );
  const [error, setError] = useState<string>();
  const { date, hasTime } = selection;
  const expiresAt = computeExpiresAt(selection);
  const pickerProps = { value: date, tintColor: colors['tint-text'], isDark };

  function updateSelection(changes: Partial<ExpirySelection>): void {
    setSelection({ ...selection, ...changes });
    setError(undefined);
  }

  function confirmExpiry(): void {
    if (isExpired({ expiresAt }, clock.getTime())) {
      setError(t('placeForm.expiry.inPast'));
      return;
    }
    onChange(expiresAt);
    onClose();
  }

  return (
    <>
      <ScreenIntro
        title={title}
        message={t(
          hasTime ? 'placeForm.expiry.untilTime' : 'placeForm.expiry.untilDay',
          { expiry: formatter.formatExpiry(Date.parse(expiresAt)) },
        )}
      />
      <views.DatePicker
        {...pickerProps}
        mode='date'
        minimumDate={startOfDay(clock.getTime())}
        onChange={day =>
          updateSelection({ date: combineDayAndTime(day, date) })
        }
      />
      <View className='rounded-card bg-field'>
        <SwitchRow
          title={t('placeForm.expiry.setTime')}
          isOn={hasTime}
          onChange={isOn => updateSelection({ hasTime: isOn })}
        />
      </View>
      {hasTime && (
        <views.DatePicker
          {...pickerProps}
          mode='time'
          onChange={time =>
            updateSelection({ date: combineDayAndTime(date, time) })
          }
        />
      )}
      <FieldError message={error} />
      <Button label={t('common.done')} onPress={confirmExpiry} />
      {onClear && (
        <Button
          label={t('placeForm.expiry.clear')}
          variant='secondary'
          onPress={() => {
            onClear();
            onClose();
          }}
        />
      )}
    </>
  );
}

/** Picks a future date, which ends at local midnight unless a time is set. */
export function ExpirySheet(props: ExpirySheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose}>
      <ExpiryForm {...props} />
    </Sheet>
  );
}
