import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/platform/types';
import {createEmitter} from './createEmitter';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** What the user chooses in the system prompt, which appears only while undetermined. */
  promptAnswer: 'granted' | 'denied';
  initialUrl: string | null;
  /** As on a phone, nothing is shown unless the permission is granted. */
  shown: LocalNotification[];
  requestCount: number;
  openSettingsCount: number;
  pressNotification(url: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const presses = createEmitter<string>();
  const fake: FakeNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    initialUrl: null,
    shown: [],
    requestCount: 0,
    openSettingsCount: 0,
    pressNotification: presses.emit,
    subscribeToPresses: presses.subscribe,
    getPermission: async () => fake.permission,
    getInitialUrl: async () => fake.initialUrl,
    async requestPermission() {
      fake.requestCount += 1;
      if (fake.permission === 'undetermined') {
        fake.permission = fake.promptAnswer;
      }
      return fake.permission;
    },
    async showNotification(notification) {
      if (fake.permission === 'granted') {
        fake.shown.push(notification);
      }
    },
    async openSettings() {
      fake.openSettingsCount += 1;
    },
  };
  return fake;
}
