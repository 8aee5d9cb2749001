import {act, renderHook} from '@testing-library/react-native';
import axios from 'axios';
import type {PropsWithChildren} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import {createStubDevice} from '../dev/device/createStubDevice';
import {DeviceContext} from '../src/device/DeviceContext';
import {Session} from '../src/features/auth/Session';
import {BusinessContext} from '../src/features/auth/useBusiness';
import {RuntimeContext} from '../src/runtime/RuntimeContext';
import {startRuntime, type Runtime} from '../src/runtime/startRuntime';
import {createTokens} from './fixtures';
import {StubServer} from './StubServer';

const runningRuntimes = new Set<Runtime>();

async function stopRuntime(runtime: Runtime) {
  runningRuntimes.delete(runtime);
  await runtime.stop();
}

// A runtime that is offline probes the server on an interval, which would keep the Jest worker alive.
afterEach(() => act(() => Promise.all([...runningRuntimes].map(stopRuntime))));

/** Renders a hook on the real store and write queue, with no screens. Pass `device` again to simulate a restart. */
export async function renderBusinessHook<Result, Props>(
  useHook: (props: Props) => Result,
  {server = new StubServer(), device = createStubDevice(), initialProps = undefined as Props} = {},
) {
  const session = new Session(device.keychain, axios.create({adapter: server.adapter}));
  await session.signIn(createTokens(server.account.user.id));
  const runtime = await startRuntime(device, session);
  runningRuntimes.add(runtime);

  function Providers({children}: PropsWithChildren) {
    return (
      <DeviceContext value={device}>
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <BusinessContext value={server.account.businesses[0]}>{children}</BusinessContext>
          </StoreProvider>
        </RuntimeContext>
      </DeviceContext>
    );
  }

  const rendered = renderHook(useHook, {wrapper: Providers, initialProps});
  return {
    ...rendered,
    server,
    device,
    runtime,
    async setConnected(isConnected: boolean) {
      server.isReachable = isConnected;
      await act(async () => device.controls.setConnected(isConnected));
    },
    async stop() {
      rendered.unmount();
      await stopRuntime(runtime);
    },
  };
}
