export const TINT_IDS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export const ICON_IDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type TintId = (typeof TINT_IDS)[number];
export type IconId = (typeof ICON_IDS)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type SortOrder = 'distance' | 'name';

/** Stored in plaintext, so no field may hold a secret or a place's data. */
export interface Settings {
  isPlus: boolean;
  syncOn: boolean;
  /** Identifies the `syncSecret` that the user accepted on this phone. */
  syncSecretHash: string | null;
  lastSyncAt: string | null;
  iconId: IconId;
  tintId: TintId;
  theme: ThemePreference;
  sortOrder: SortOrder;
  isWatchEnabled: boolean;
  areShortcutsEnabled: boolean;
  lastBackupAt: string | null;
  backupSuggestionDismissedAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  isPlus: false,
  syncOn: false,
  syncSecretHash: null,
  lastSyncAt: null,
  iconId: 1,
  tintId: 1,
  theme: 'system',
  sortOrder: 'distance',
  isWatchEnabled: false,
  areShortcutsEnabled: false,
  lastBackupAt: null,
  backupSuggestionDismissedAt: null,
};
