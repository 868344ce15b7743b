import {
  useContext,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { cssInterop } from 'nativewind';

import { useTheme } from '../reducers/ThemeProvider';
import { FieldError } from './FieldError';
import { IsInsideSheetContext } from './SheetOverlay';
import { MAX_FONT_SCALE, Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

const SheetTextInput = cssInterop(BottomSheetTextInput, {
  className: 'style',
}) as ComponentType<InputProps>;

export interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  /** `surface` is for a field placed directly on the gray background. */
  fill?: 'field' | 'surface';
  isMonospace?: boolean;
  /** Applies to the container of the label, the input and the error. */
  className?: string;
}

export function TextField({
  label,
  error,
  fill = 'field',
  isMonospace = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInsideSheetContext) ? SheetTextInput : TextInput;
  const validBorderClassName = isFocused
    ? 'border-foreground'
    : 'border-transparent';

  return (
    <View className={clsx('gap-1.5', className)}>
      <Text aria-hidden variant='label' color='muted'>
        {label}
      </Text>
      <Input
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        cursorColor={colors.foreground}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'rounded-tile border-2 px-3 py-2.5 text-foreground',
          inputProps.multiline ? 'min-h-24' : 'min-h-13',
          isMonospace ? 'font-mono-bold text-code' : 'font-medium text-input',
          isFocused || fill === 'surface' ? 'bg-surface' : 'bg-field',
          error ? 'border-danger' : validBorderClassName,
        )}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}
