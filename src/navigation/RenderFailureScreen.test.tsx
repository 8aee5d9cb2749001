import {screen} from '@testing-library/react-native';
import {createFixture} from '../../jest/fixtures';
import {renderApp} from '../../jest/renderApp';
import {StubServer} from '../../jest/StubServer';

afterEach(() => jest.restoreAllMocks());

it('recovers from a cached reply that fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const home = createFixture('Home', {});
  const server = new StubServer().on('getHome', {...home, recentInvoices: null});
  const {user} = await renderApp({server});
  await screen.findByText('Something went wrong');
  server.on('getHome', home);

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('Scan your first invoice')).toBeOnTheScreen();
});
