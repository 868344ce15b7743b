import { Appearance } from 'react-native';

import type { Display } from '../services/Display';
import NativeDisplay from './specs/NativeDisplay';

export const display: Display = {
  setKeepAwake: isEnabled => NativeDisplay.setKeepAwake(isEnabled),
  setTheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
