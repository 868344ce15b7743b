import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { MAX_PLACE_NAME_LENGTH } from '../constants/limits';
import { useTheme } from '../reducers/ThemeProvider';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({
  label,
  query,
  onChangeQuery,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View className='flex-row items-center rounded-full bg-surface pl-3.5'>
      <Icon icon={Search} size={19} color='muted' />
      <TextInput
        role='searchbox'
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.foreground}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_PLACE_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='search'
        className='min-h-11.5 min-w-0 flex-1 px-2 font-medium text-input text-foreground'
      />
      {query !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={18}
          label={t('common.clearSearch')}
          variant='plain'
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}
