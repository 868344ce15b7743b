import type { IconId } from '../models/settings';

export interface AppIcon {
  /** On Android this closes the app. */
  setIcon(iconId: IconId): Promise<void>;
}
