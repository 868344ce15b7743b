import type { Locale } from '../../src/services/Locale';

export class FakeLocale implements Locale {
  languageTag: 'en-GB' | 'en-US' = 'en-GB';

  getLanguageTag(): string {
    return this.languageTag;
  }

  usesMetricSystem(): boolean {
    return this.languageTag !== 'en-US';
  }

  uses24HourClock(): boolean {
    return this.languageTag !== 'en-US';
  }
}
