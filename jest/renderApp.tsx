import {act, render, screen, userEvent, waitFor, within} from '@testing-library/react-native';
import axios from 'axios';
import {createStubDevice, type StubDevice} from '../dev/device/createStubDevice';
import {App} from '../src/App';
import {TOKENS_KEY} from '../src/features/auth/Session';
import {createTokens} from './fixtures';
import {StubServer} from './StubServer';

const CONFIG = {apiUrl: 'http://127.0.0.1'};
/** redux-persist saves one key of a slice per timer tick. */
const PERSIST_DELAY_MS = 50;

interface RenderAppOptions {
  server?: StubServer;
  device?: StubDevice;
  isSignedIn?: boolean;
}

async function mountApp(device: StubDevice) {
  render(<App device={device} config={CONFIG} />);
  await waitFor(() => expect(screen.getAllByRole('heading')).not.toHaveLength(0));
}

/** Renders the whole app, signed in as `server.account`, and resolves when its first screen shows. */
export async function renderApp({
  server = new StubServer(),
  device = createStubDevice(),
  isSignedIn = true,
}: RenderAppOptions = {}) {
  axios.defaults.adapter = server.adapter;
  if (isSignedIn)
    await device.keychain.setSecret(TOKENS_KEY, JSON.stringify(createTokens(server.account.user.id)));
  await mountApp(device);
  const user = userEvent.setup();

  async function setConnected(isConnected: boolean) {
    server.isReachable = isConnected;
    await act(async () => device.controls.setConnected(isConnected));
  }

  return {
    server,
    device,
    user,
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),

    /** Unmounts the app and mounts it again on the same storage, keychain and files. */
    async restart() {
      screen.unmount();
      await new Promise(resolve => setTimeout(resolve, PERSIST_DELAY_MS));
      await mountApp(device);
    },

    async openTab(name: 'Home' | 'Invoices' | 'Alerts' | 'Reports') {
      await user.press(await screen.findByRole('tab', {name: new RegExp(`^${name}`)}));
    },

    async openDrawerItem(label: string) {
      await user.press(await screen.findByRole('button', {name: 'Open menu'}));
      // Reanimated does not apply animated props under Jest, so the open drawer still counts as hidden.
      const drawer = within(screen.getByTestId('drawer', {includeHiddenElements: true}));
      await user.press(drawer.getByLabelText(new RegExp(`^${label}(,|$)`), {includeHiddenElements: true}));
    },
  };
}
