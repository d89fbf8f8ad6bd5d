import {Platform} from 'react-native';
import {createNativeServices} from './createNativeServices';
import {AndroidDatePicker, IosDatePicker} from './DatePicker';
import {createNativeNotifications} from './notifications';
import {unavailableBilling} from './unavailableBilling';

jest.mock('./backgroundTasks', () => ({}));
jest.mock('./clipboard', () => ({}));
jest.mock('./crypto', () => ({}));
jest.mock('./files', () => ({}));
jest.mock('./locale', () => ({getDeviceLocale: jest.fn()}));
jest.mock('./network', () => ({createNativeNetwork: jest.fn()}));
jest.mock('./notifications', () => ({createNativeNotifications: jest.fn()}));
jest.mock('./printerDiscovery', () => ({}));
jest.mock('./secureStorage', () => ({}));
jest.mock('./sockets', () => ({nativeSockets: {}}));
jest.mock('./storage', () => ({createNativeStorage: databaseName => ({databaseName})}));

const serverUrl = 'https://example.com';

it('binds no store', () => {
  expect(createNativeServices(serverUrl).billing).toBe(unavailableBilling);
});

it('keeps the notification state outside the database that a sign-out erases', () => {
  const {storage} = createNativeServices(serverUrl);

  expect(storage).toEqual({databaseName: 'tonerly'});
  expect(createNativeNotifications).toHaveBeenLastCalledWith({databaseName: 'device'});
});

it.each([
  ['android', AndroidDatePicker],
  ['ios', IosDatePicker],
])('uses the date picker of %s', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(createNativeServices(serverUrl).DatePicker).toBe(expected);
});
