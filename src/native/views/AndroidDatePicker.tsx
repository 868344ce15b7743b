import { useEffect, type ReactNode } from 'react';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { DatePickerProps } from '../../services/NativeViews';

/** `dismiss` rejects while the Activity is stopped; its return retries. */
function dismissDialog(mode: DatePickerProps['mode']): void {
  DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
}

/** The library has only dialogs on Android, so a button shows the value. */
export function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  onChange,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { appLifecycle, locale } = useServices();
  const formatter = useFormatter();
  const label =
    mode === 'date'
      ? formatter.formatDate(value.getTime())
      : formatter.formatTime(value.getTime());

  // A dialog left open in the background would cover the lock screen.
  useEffect(() => {
    const unsubscribe = appLifecycle.onStateChange(() => dismissDialog(mode));
    return () => {
      unsubscribe();
      dismissDialog(mode);
    };
  }, [appLifecycle, mode]);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: locale.uses24HourClock(),
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <Button
      variant='secondary'
      icon={mode === 'date' ? Calendar : Clock}
      label={label}
      accessibilityLabel={t(`device.change.${mode}`, { value: label })}
      onPress={openDialog}
    />
  );
}
