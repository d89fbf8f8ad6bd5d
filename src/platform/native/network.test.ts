import {NativeModules} from 'react-native';

const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  getCurrentState,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const {createNativeNetwork} = require('./network');

let network;

beforeEach(() => {
  getCurrentState.mockResolvedValue({type: 'wifi', isConnected: true});
  global.fetch = jest.fn(() => new Promise(() => {}));
  network = createNativeNetwork();
});

it('sends no reachability request', async () => {
  await network.getStatus();

  expect(fetch).not.toHaveBeenCalled();
});

it.each([
  ['wifi', true, {isConnected: true, isWifi: true}],
  ['ethernet', true, {isConnected: true, isWifi: true}],
  ['cellular', true, {isConnected: true, isWifi: false}],
  ['none', false, {isConnected: false, isWifi: false}],
  ['unknown', null, {isConnected: true, isWifi: false}],
])('maps the current connection type %s', async (type, isConnected, expected) => {
  await network.getStatus();
  getCurrentState.mockResolvedValue({type, isConnected});

  expect(await network.getStatus()).toEqual(expected);
});

it('notifies a subscriber only of changes', async () => {
  const listener = jest.fn();
  network.subscribe(listener);

  await network.getStatus();
  await network.getStatus();
  getCurrentState.mockResolvedValue({type: 'none', isConnected: false});
  await network.getStatus();

  expect(listener.mock.calls).toEqual([
    [{isConnected: true, isWifi: true}],
    [{isConnected: false, isWifi: false}],
  ]);
});
