import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spellCode } from '../core/format/codeText';
import { MASK_DOT_INDEXES } from './CodeMask';
import { CodeText } from './CodeText';
import { Text } from './Text';

const MAX_CELL_COUNT = 8;
const CELL_CLASS_NAME =
  'h-15 flex-1 items-center justify-center rounded-tile bg-white/55';

/** The cells cannot grow, so their text does not follow the system's scale. */
const CELL_TEXT_STYLE = { fontSize: 32 };

/** The code on a tinted card. A null `value` shows the mask. */
export function CodeCells({ value }: { value: string | null }): ReactNode {
  const { t } = useTranslation();

  if (value === null) {
    return (
      <View
        accessible
        aria-label={t('codes.hidden')}
        className='flex-row gap-1.5'>
        {MASK_DOT_INDEXES.map(index => (
          <View key={index} className={CELL_CLASS_NAME}>
            <View className='h-3 w-3 rounded-full bg-black' />
          </View>
        ))}
      </View>
    );
  }

  const characters = Array.from(value);
  if (characters.length > MAX_CELL_COUNT) {
    return (
      <View
        key='text'
        className='min-h-15 justify-center rounded-tile bg-white/55 px-2 py-2'>
        <CodeText
          value={value}
          variant='codeLarge'
          color='black'
          className='text-center'
        />
      </View>
    );
  }

  return (
    <View accessible aria-label={spellCode(value)} className='flex-row gap-1.5'>
      {characters.map((character, index) =>
        character === ' ' ? (
          <View key={index} className='w-1.5' />
        ) : (
          <View key={index} className={CELL_CLASS_NAME}>
            <Text
              variant='code'
              color='black'
              allowFontScaling={false}
              style={CELL_TEXT_STYLE}>
              {character}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}
