export interface Clipboard {
  /**
   * Copies `text` as local-only and sensitive. Native code clears it after
   * `timeoutMs` unless the clipboard is known to hold another value.
   */
  copySecret(text: string, timeoutMs: number): Promise<void>;
  /** Resolves an empty string when the clipboard is empty or unreadable. */
  readText(): Promise<string>;
}
