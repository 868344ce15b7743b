import type { ThemePreference } from '../models/settings';

export interface Display {
  setKeepAwake(isEnabled: boolean): void;
  /** Applies the theme to system views such as the keyboard and pickers. */
  setTheme(theme: ThemePreference): void;
}
