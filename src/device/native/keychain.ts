import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from '../Device';

// A service holds one credential, so each key has its own.
function getService(key: string): string {
  return `com.pricelark.app.${key}`;
}

export const keychain: Keychain = {
  async getSecret(key) {
    const credentials = await getGenericPassword({service: getService(key)});
    return credentials ? credentials.password : null;
  },

  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      // A token refresh can finish after the screen locks. The item is never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store key "${key}"`);
  },

  async deleteSecret(key) {
    await resetGenericPassword({service: getService(key)});
  },
};
