import type { IconId } from '../../models/settings';
import type { AppIcon } from '../../services/AppIcon';
import type { SettingsStore } from './SettingsStore';

/** Stores the choice first, because Android can end the process on a switch. */
export async function changeAppIcon(
  appIcon: AppIcon,
  settings: SettingsStore,
  iconId: IconId,
): Promise<void> {
  const previousIconId = settings.getValue().iconId;
  await settings.updateSettings({ iconId });
  try {
    await appIcon.setIcon(iconId);
  } catch (error) {
    await settings.updateSettings({ iconId: previousIconId });
    throw error;
  }
}
