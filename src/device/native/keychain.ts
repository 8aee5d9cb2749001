import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain, KeyValueStorage} from '../Device';

// A service holds one credential, so each key has its own.
function getService(key: string): string {
  return `com.pricelark.app.${key}`;
}

function getMarkerKey(key: string): string {
  return `device/secrets/${key}`;
}

/**
 * iOS keeps keychain items after an uninstall, which would sign the previous user in again. A secret
 * therefore counts only with its marker in `storage`, which an uninstall deletes.
 */
export function createKeychain(storage: KeyValueStorage): Keychain {
  return {
    async getSecret(key) {
      if ((await storage.getItem(getMarkerKey(key))) === null) return null;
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
      // Written once, so that a full disk does not fail a token refresh.
      if ((await storage.getItem(getMarkerKey(key))) === null)
        await storage.setItem(getMarkerKey(key), 'true');
    },

    async deleteSecret(key) {
      await resetGenericPassword({service: getService(key)});
    },
  };
}
