import { Platform } from 'react-native';
import {
  AndroidGroupAlertBehavior,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';

import type { LocalNotification } from '../../services/Notifications';
import { CHANNEL_ID } from './channel';

/** Android never alerts for a group member whose summary is to alert. */
const SILENT_GROUP_OPTIONS = {
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

/** Notifee parses Android text as HTML, which also collapses spaces. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/ (?= )/g, '&nbsp;');
}

function buildAndroidContent(notification: LocalNotification): Notification {
  const body = escapeHtml(notification.body);
  return {
    title: escapeHtml(notification.title),
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      visibility: AndroidVisibility.PUBLIC,
      localOnly: true,
      showTimestamp: true,
      timeoutAfter: notification.timeoutMs,
      // The default is the launcher component, which is an icon's alias.
      pressAction: {
        id: 'default',
        launchActivity: 'app.doorpin.MainActivity',
      },
      ...(notification.isSilent && SILENT_GROUP_OPTIONS),
    },
  };
}

function buildIosContent(notification: LocalNotification): Notification {
  const { title, body, isSilent } = notification;
  return {
    title,
    body,
    // Siri can read a `timeSensitive` notification aloud.
    ios: isSilent
      ? {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: { banner: false, sound: false },
        }
      : { interruptionLevel: 'active', sound: 'default' },
  };
}

/** Builds the text and the presentation options for this platform. */
export function buildNotificationContent(
  notification: LocalNotification,
): Notification {
  return Platform.OS === 'android'
    ? buildAndroidContent(notification)
    : buildIosContent(notification);
}
