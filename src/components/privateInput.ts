import type { TextInputProps } from 'react-native';

/** Keeps the value out of the keyboard's dictionary and out of autofill. */
export const PRIVATE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
  textContentType: 'none',
};

/** Only a password input type stops an Android keyboard from learning text. */
export const FULL_KEYBOARD_TYPES = {
  android: 'visible-password',
  ios: 'default',
} as const;
