export interface Locale {
  /** A BCP 47 tag such as `en-GB`. */
  getLanguageTag(): string;
  usesMetricSystem(): boolean;
  uses24HourClock(): boolean;
}
