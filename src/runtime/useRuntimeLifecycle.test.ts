import {act, renderHook, waitFor} from '@testing-library/react-native';
import {createStubDevice} from '../../dev/device/createStubDevice';
import {createTokens} from '../../jest/fixtures';
import {useRuntimeLifecycle} from './useRuntimeLifecycle';

async function restartAfterKeychainFailure(getSecret: () => Promise<string>) {
  const device = createStubDevice();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest
    .spyOn(device.keychain, 'getSecret')
    .mockRejectedValueOnce(new Error('The keychain is locked'))
    .mockImplementation(getSecret);
  const {result} = renderHook(() => useRuntimeLifecycle(device, {apiUrl: 'http://127.0.0.1'}));
  await waitFor(() => expect(result.current.status).toBe('failed'));

  act(() => result.current.restart());
  await waitFor(() => expect(result.current.status).toBe('running'));
  return result.current.runtime;
}

afterEach(() => jest.restoreAllMocks());

it('keeps the sign-in when the keychain is readable on a retry', async () => {
  const runtime = await restartAfterKeychainFailure(async () => JSON.stringify(createTokens('user-1')));

  expect(runtime.userId).toBe('user-1');
});

it('starts signed out when the keychain stays unreadable', async () => {
  const runtime = await restartAfterKeychainFailure(() => Promise.reject(new Error('Decryption failed')));

  expect(runtime.isSignedIn).toBe(false);
});
