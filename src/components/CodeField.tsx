import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View, type TextInput } from 'react-native';
import { clsx } from 'clsx';

import { useCursorInsertion } from '../hooks/useCursorInsertion';
import { useFocusWithin } from '../hooks/useFocusWithin';
import { useServices } from '../hooks/useServices';
import { CodeKeyRow, requiresFullKeyboard } from './CodeKeyRow';
import { FULL_KEYBOARD_TYPES, PRIVATE_INPUT_PROPS } from './privateInput';
import { TextField, type TextFieldProps } from './TextField';

/** A longer value takes a row of its own, so that all of it is visible. */
const MAX_SHARED_ROW_LENGTH = 9;

interface CodeFieldProps extends Omit<TextFieldProps, 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (value: string) => void;
  /** A field that shares the row with this one; the keys span both. */
  leading?: ReactNode;
}

/** A secret's input: a number pad, with door keypad keys while it has focus. */
export function CodeField({
  ref,
  value,
  onChangeText,
  leading,
  className,
  ...fieldProps
}: CodeFieldProps): ReactNode {
  const { platform } = useServices().config;
  const inputRef = useRef<TextInput>(null);
  const { hasFocus, focusHandlers } = useFocusWithin();
  const { insertText, inputProps } = useCursorInsertion(value, onChangeText);
  const [isFullKeyboard, setIsFullKeyboard] = useState(
    requiresFullKeyboard(value),
  );
  const [hasSwitchedKeyboard, setHasSwitchedKeyboard] = useState(false);

  useImperativeHandle(ref, () => inputRef.current as TextInput);

  // iOS applies a changed `keyboardType` when the input next gains focus.
  useEffect(() => {
    if (hasSwitchedKeyboard && platform === 'ios') {
      inputRef.current?.blur();
      inputRef.current?.focus();
    }
  }, [hasSwitchedKeyboard, isFullKeyboard, platform]);

  return (
    <View className={clsx('gap-2', className)}>
      <View className='flex-row flex-wrap gap-2'>
        {leading}
        <TextField
          {...fieldProps}
          {...PRIVATE_INPUT_PROPS}
          {...inputProps}
          {...focusHandlers}
          ref={inputRef}
          isMonospace
          keyboardType={
            isFullKeyboard ? FULL_KEYBOARD_TYPES[platform] : 'number-pad'
          }
          className={
            value.length > MAX_SHARED_ROW_LENGTH ? 'w-full' : 'grow basis-32'
          }
        />
      </View>
      {hasFocus && (
        <View {...focusHandlers}>
          <CodeKeyRow
            isFullKeyboard={isFullKeyboard}
            onInsert={character => {
              insertText(character);
              inputRef.current?.focus();
            }}
            onSwitchKeyboard={() => {
              setIsFullKeyboard(!isFullKeyboard);
              setHasSwitchedKeyboard(true);
            }}
          />
        </View>
      )}
    </View>
  );
}
