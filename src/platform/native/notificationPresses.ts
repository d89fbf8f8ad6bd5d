import notifee, {EventType, type Event, type Notification} from '@notifee/react-native';
import type {Notifications} from '../types';

type NotificationPresses = Pick<Notifications, 'getInitialUrl' | 'subscribeToPresses'>;

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/**
 * Must run while the bundle loads, because notifee drops an event that has no handler. A press
 * that precedes the first subscriber is kept for it. That is how a cold start arrives on iOS,
 * where the scene life cycle leaves `getInitialNotification` empty.
 */
export function listenForNotificationPresses(): NotificationPresses {
  const listeners = new Set<(url: string) => void>();
  let pendingUrl: string | null = null;

  function takePendingUrl(): string | null {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  }

  function handleEvent({type, detail}: Event): void {
    const url = getUrl(detail.notification);
    if (type !== EventType.PRESS || url === null) {
      return;
    }
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    async getInitialUrl() {
      return takePendingUrl() ?? getUrl((await notifee.getInitialNotification())?.notification);
    },

    subscribeToPresses(listener) {
      listeners.add(listener);
      const url = takePendingUrl();
      if (url !== null) {
        listener(url);
      }
      return () => listeners.delete(listener);
    },
  };
}
