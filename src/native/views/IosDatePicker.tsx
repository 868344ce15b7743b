import type { ReactNode } from 'react';
import { View } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';

import type { DatePickerProps } from '../../services/NativeViews';

export function IosDatePicker({
  tintColor,
  isDark,
  onChange,
  ...pickerProps
}: DatePickerProps): ReactNode {
  return (
    <View className='items-center'>
      <DateTimePicker
        {...pickerProps}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={tintColor}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}
