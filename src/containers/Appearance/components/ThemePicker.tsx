import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import {
  THEME_PREFERENCES,
  type ThemePreference,
} from '../../../models/settings';

interface ThemePickerProps {
  selectedTheme: ThemePreference;
  onSelect: (theme: ThemePreference) => void;
}

export function ThemePicker({
  selectedTheme,
  onSelect,
}: ThemePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role='radiogroup'
      className='flex-row flex-wrap rounded-sheet bg-surface p-1'>
      {THEME_PREFERENCES.map(theme => {
        const isSelected = theme === selectedTheme;
        return (
          <Pressable
            key={theme}
            role='radio'
            aria-checked={isSelected}
            onPress={() => onSelect(theme)}
            className={clsx(
              'min-h-11 grow items-center justify-center rounded-full px-3 active:opacity-60',
              isSelected ? 'bg-tint' : 'bg-surface',
            )}>
            <Text variant='control' color={isSelected ? 'black' : 'foreground'}>
              {t(`appearance.themes.${theme}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
