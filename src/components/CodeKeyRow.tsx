import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Grip from 'lucide-react-native/icons/grip';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Text } from './Text';

/** The characters of a door keypad that a phone's number pad lacks. */
const EXTRA_CHARACTERS = ['#', '*', '-', 'A', 'B'];

export function requiresFullKeyboard(value: string): boolean {
  return Array.from(value).some(
    character => !/\d/.test(character) && !EXTRA_CHARACTERS.includes(character),
  );
}

function KeyButton({
  label,
  onPress,
  children,
}: PropsWithChildren<{ label: string; onPress: () => void }>): ReactNode {
  return (
    <Pressable
      role='button'
      aria-label={label}
      onPress={() => onPress()}
      className='min-h-11 flex-1 px-0.5 active:opacity-60'>
      <View className='grow items-center justify-center rounded-tile bg-fill'>
        {children}
      </View>
    </Pressable>
  );
}

interface CodeKeyRowProps {
  isFullKeyboard: boolean;
  onInsert: (character: string) => void;
  onSwitchKeyboard: () => void;
}

export function CodeKeyRow({
  isFullKeyboard,
  onInsert,
  onSwitchKeyboard,
}: CodeKeyRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className='-mx-0.5 flex-row'>
      {EXTRA_CHARACTERS.map(character => (
        <KeyButton
          key={character}
          label={t('placeForm.keys.insert', { character })}
          onPress={() => onInsert(character)}>
          <Text variant='code'>{character}</Text>
        </KeyButton>
      ))}
      <KeyButton
        label={t(
          isFullKeyboard
            ? 'placeForm.keys.numberPad'
            : 'placeForm.keys.fullKeyboard',
        )}
        onPress={onSwitchKeyboard}>
        <Icon icon={isFullKeyboard ? Grip : Keyboard} size={22} />
      </KeyButton>
    </View>
  );
}
