import notifee, {
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';

import { i18n } from '../../i18n';

export const CHANNEL_ID = 'arrivals';

/** Idempotent, and keeps the user's changes. It does nothing on iOS. */
export async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('device.reminderChannel'),
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: 'default',
  });
}
