export interface AppConfig {
  platform: 'ios' | 'android';
  version: string;
  /** Origin of the record store and of guest links, without a trailing slash. */
  storeUrl: string;
}
