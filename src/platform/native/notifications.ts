import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import {AppState, Linking, Platform} from 'react-native';
import {i18n} from '../../i18n/i18n';
import type {
  KeyValueStorage,
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../types';
import {listenForNotificationPresses} from './notificationPresses';

const CHANNEL_ID = 'low-stock';
const PROMPTED_KEY = 'hasPromptedForNotifications';
/** Android 13, the first version with a runtime permission for notifications. */
const RUNTIME_PERMISSION_API_LEVEL = 33;

/** Android parses a notification's title and body as HTML. */
function toNotificationText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

async function showNotification({title, body, url}: LocalNotification): Promise<void> {
  // Creating an existing channel updates its texts and keeps the user's settings.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('platform:alertChannel.name'),
    description: i18n.t('platform:alertChannel.description'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    title: toNotificationText(title),
    body: toNotificationText(body),
    data: {url},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: '#4F46E5',
      showTimestamp: true,
      style: {type: AndroidStyle.BIGTEXT, text: toNotificationText(body)},
      // Without this action a press does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  });
}

/** `deviceStorage` must outlive a sign-out, as the system's permission state does. */
export function createNativeNotifications(deviceStorage: KeyValueStorage): Notifications {
  /** Android reports a permission that was never requested as denied. */
  async function isAndroidPromptPending(): Promise<boolean> {
    if (Platform.OS !== 'android' || Platform.Version < RUNTIME_PERMISSION_API_LEVEL) {
      return false;
    }
    const values = await deviceStorage.getMany([PROMPTED_KEY]);
    return !values[PROMPTED_KEY];
  }

  async function toPermission(settings: NotificationSettings): Promise<NotificationPermission> {
    switch (settings.authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
      default:
        return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
    }
  }

  async function getPermission(): Promise<NotificationPermission> {
    return toPermission(await notifee.getNotificationSettings());
  }

  async function requestPermission(): Promise<NotificationPermission> {
    // The system cannot show its prompt during a background read.
    if (AppState.currentState === 'background') {
      return getPermission();
    }
    const settings = await notifee.requestPermission({alert: true, sound: true, badge: false});
    await deviceStorage.setMany({[PROMPTED_KEY]: 'true'});
    return toPermission(settings);
  }

  return {
    ...listenForNotificationPresses(),
    getPermission,
    requestPermission,
    showNotification,
    // `openNotificationSettings` does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}
