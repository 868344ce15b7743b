import type { ThemePreference } from '../../src/models/settings';
import type { Display } from '../../src/services/Display';

export class FakeDisplay implements Display {
  isKeptAwake = false;
  theme: ThemePreference = 'system';

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }

  setTheme(theme: ThemePreference): void {
    this.theme = theme;
  }
}
