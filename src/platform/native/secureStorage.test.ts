import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {nativeSecureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'com.tonerly.app.token';

it('stores an item for this device only, readable after the first unlock', async () => {
  setGenericPassword.mockResolvedValue({service});

  await nativeSecureStorage.setItem('token', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(nativeSecureStorage.setItem('token', 'secret')).rejects.toThrow('"token"');
});

it("reads the item of the key's service", async () => {
  getGenericPassword.mockResolvedValue({username: 'token', password: 'secret'});

  expect(await nativeSecureStorage.getItem('token')).toBe('secret');
  expect(getGenericPassword).toHaveBeenCalledWith({service});
});

it('returns null for a missing item', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await nativeSecureStorage.getItem('token')).toBeNull();
});

it('does not report a failed read as a missing item', async () => {
  getGenericPassword.mockRejectedValue(new Error('device locked'));

  await expect(nativeSecureStorage.getItem('token')).rejects.toThrow('device locked');
});

it("removes the item of the key's service", async () => {
  await nativeSecureStorage.removeItem('token');

  expect(resetGenericPassword).toHaveBeenCalledWith({service});
});
