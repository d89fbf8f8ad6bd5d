import notifee, {AuthorizationStatus} from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import {Linking, Platform} from 'react-native';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {controlAppState} from '../../../dev/jest/appState';
import {createNativeNotifications} from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const alert = {title: 'R&D <2>', body: 'Black is low\nCyan is out', url: 'tonerly://printers/1'};
let appState;
let storage;
let notifications;

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function setAuthorization(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
  notifee.requestPermission.mockResolvedValue({authorizationStatus});
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.isChannelBlocked.mockResolvedValue(false);
  appState = controlAppState();
  storage = createFakeServices().storage;
  notifications = createNativeNotifications(storage);
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios', '18.0'));

  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps authorization status %d to %s', async (status, expected) => {
    setAuthorization(status);

    expect(await notifications.getPermission()).toBe(expected);
  });

  it('shows the text unchanged, with its deep link', async () => {
    await notifications.showNotification(alert);

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({title: alert.title, body: alert.body, data: {url: alert.url}}),
    );
  });

  it("opens the app's settings page", async () => {
    await notifications.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    setPlatform('android', 33);
    setAuthorization(AuthorizationStatus.DENIED);
  });

  it('is undetermined before the first prompt', async () => {
    expect(await notifications.getPermission()).toBe('undetermined');
  });

  it('remembers a refused prompt after a restart', async () => {
    await notifications.requestPermission();

    expect(await createNativeNotifications(storage).getPermission()).toBe('denied');
  });

  it('stays undetermined after a request in the background', async () => {
    appState.changeTo('background');

    expect(await notifications.requestPermission()).toBe('undetermined');
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  it('is denied on Android 12, which has no prompt', async () => {
    setPlatform('android', 32);

    expect(await notifications.getPermission()).toBe('denied');
  });

  it('is denied while the channel is blocked', async () => {
    setAuthorization(AuthorizationStatus.AUTHORIZED);
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await notifications.getPermission()).toBe('denied');
  });

  it('creates a named channel that the library accepts', async () => {
    await notifications.showNotification(alert);

    expect(validateAndroidChannel(notifee.createChannel.mock.calls[0][0])).toMatchObject({
      id: 'low-stock',
      name: 'Low-stock alerts',
    });
  });

  it('posts a notification that opens the app when pressed', async () => {
    await notifications.showNotification(alert);

    const [{android}] = notifee.displayNotification.mock.calls[0];
    expect(validateAndroidNotification(android)).toMatchObject({
      channelId: 'low-stock',
      smallIcon: 'ic_notification',
      pressAction: {launchActivity: 'default'},
    });
  });

  it('escapes text that would be parsed as HTML', async () => {
    await notifications.showNotification(alert);

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({title: 'R&amp;D &lt;2&gt;', body: 'Black is low<br>Cyan is out'}),
    );
  });

  it('opens the notification settings', async () => {
    await notifications.openSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});
