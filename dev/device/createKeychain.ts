import type {Keychain, KeyValueStorage} from '../../src/device/Device';

/** A stub keychain that stores secrets unencrypted in `storage`. */
export function createKeychain(storage: KeyValueStorage): Keychain {
  return {getSecret: storage.getItem, setSecret: storage.setItem, deleteSecret: storage.removeItem};
}
