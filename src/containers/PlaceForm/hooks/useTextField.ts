import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useField, useFormikContext } from 'formik';

/** As a form's Formik status, it moves focus to the field at `path`. */
export interface FocusRequest {
  path: string;
}

interface TextFieldBinding {
  ref: RefObject<TextInput | null>;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/**
 * Binds a text field to the Formik value at `path`. A limit error shows while
 * typing; a missing value shows only after an attempt to continue.
 */
export function useTextField(path: string): TextFieldBinding {
  const ref = useRef<TextInput>(null);
  const { status, setStatus } = useFormikContext();
  const [field, { error, touched }, { setValue }] = useField<string | null>(
    path,
  );
  const value = field.value ?? '';
  const isFocusRequested = (status as FocusRequest | undefined)?.path === path;

  useEffect(() => {
    if (isFocusRequested) {
      ref.current?.focus();
      setStatus(undefined);
    }
  }, [isFocusRequested, setStatus]);

  return {
    ref,
    value,
    error: touched || value.trim() !== '' ? error : undefined,
    onChangeText: text => setValue(text),
  };
}
