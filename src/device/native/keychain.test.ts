import {setGenericPassword} from 'react-native-keychain';
import {createStubDevice} from '../../../dev/device/createStubDevice';
import {createKeychain} from './keychain';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({service}) => credentialsByService.get(service) ?? false,
    setGenericPassword: jest.fn(async (_username, password, {service}) =>
      credentialsByService.set(service, {password}),
    ),
    resetGenericPassword: async ({service}) => credentialsByService.delete(service),
  };
});

const keychain = createKeychain(createStubDevice().storage);

it('stores each key separately', async () => {
  await keychain.setSecret('first', 'one');
  await keychain.setSecret('second', 'two');

  expect(await keychain.getSecret('first')).toBe('one');
});

it('resolves with null for a deleted key', async () => {
  await keychain.setSecret('tokens', 'secret');

  await keychain.deleteSecret('tokens');

  expect(await keychain.getSecret('tokens')).toBeNull();
});

it('rejects when the keychain does not store the value', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(keychain.setSecret('tokens', 'secret')).rejects.toThrow('did not store');
});

it('ignores a secret of an earlier installation', async () => {
  await keychain.setSecret('tokens', 'secret');

  const reinstalledKeychain = createKeychain(createStubDevice().storage);

  expect(await reinstalledKeychain.getSecret('tokens')).toBeNull();
});
