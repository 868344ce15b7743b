export interface ShareSheet {
  /** Resolves when the sheet closes, also on cancel. */
  shareText(message: string): Promise<void>;
}
