import notifee, {EventType} from '@notifee/react-native';
import {listenForNotificationPresses} from './notificationPresses';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const url = 'tonerly://printers/1';
const notification = {data: {url}};
const listener = jest.fn();
let presses;

function emitEvent(registration, type = EventType.PRESS) {
  return notifee[registration].mock.calls[0][0]({type, detail: {notification}});
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  presses = listenForNotificationPresses();
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async method => {
  presses.subscribeToPresses(listener);

  await emitEvent(method);

  expect(listener.mock.calls).toEqual([[url]]);
});

it('ignores a dismissal', () => {
  presses.subscribeToPresses(listener);

  emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('returns the URL of the notification that started the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification});

  expect(await presses.getInitialUrl()).toBe(url);
});

it('returns an earlier press as the initial URL, once', async () => {
  await emitEvent('onBackgroundEvent');

  expect([await presses.getInitialUrl(), await presses.getInitialUrl()]).toEqual([url, null]);
});

it('keeps a press for the next subscriber', () => {
  const formerListener = jest.fn();
  presses.subscribeToPresses(formerListener)();
  emitEvent('onForegroundEvent');

  presses.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[url]]);
  expect(formerListener).not.toHaveBeenCalled();
});
