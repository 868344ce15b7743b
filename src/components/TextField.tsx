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
  /** `overline` matches the title of a `Section`. */
  labelVariant?: 'label' | 'overline';
  error?: string;
  /** An `IconButton`, drawn inside the input's right edge. */
  trailing?: ReactNode;
  /** `surface` is for a field placed directly on the gray background. */
  fill?: 'field' | 'surface';
  isMonospace?: boolean;
  /** Applies to the container of the label, the input and the error. */
  className?: string;
}

export function TextField({
  label,
  labelVariant = 'label',
  error,
  trailing,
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
      <Text
        aria-hidden
        variant={labelVariant}
        color='muted'
        className={clsx(labelVariant === 'overline' && 'px-1 pb-0.5 pt-2')}>
        {label}
      </Text>
      <View>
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
            'rounded-tile border-2 py-2.5 pl-3 text-foreground',
            trailing ? 'pr-12' : 'pr-3',
            inputProps.multiline ? 'min-h-24' : 'min-h-13',
            isMonospace ? 'font-mono-bold text-code' : 'font-medium text-input',
            isFocused || fill === 'surface' ? 'bg-surface' : 'bg-field',
            error ? 'border-danger' : validBorderClassName,
          )}
          {...inputProps}
        />
        {trailing ? (
          <View className='absolute inset-y-0 right-1 justify-center'>
            {trailing}
          </View>
        ) : null}
      </View>
      <FieldError message={error} />
    </View>
  );
}
