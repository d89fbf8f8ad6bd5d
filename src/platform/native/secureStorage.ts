import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorage} from '../types';

/** The library holds one item per service, so each key is a service. */
function getService(key: string): string {
  return `com.tonerly.app.${key}`;
}

export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: getService(key)});
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      // Both settings let a background read use the item while the phone is locked, and bind the
      // item to this device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}"`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({service: getService(key)});
  },
};
