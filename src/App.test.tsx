import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createStubDevice, type StubDevice} from '../dev/device/createStubDevice';
import {createAccount, createBusiness, createFixture} from '../jest/fixtures';
import {renderApp} from '../jest/renderApp';
import {seedWrites} from '../jest/seedWrites';
import {StubProblem, StubServer} from '../jest/StubServer';
import type {Home, Supplier} from './services/generatedApi';

const CREATE_SUPPLIER = {operation: 'createSupplier', args: {body: {id: 'supplier-1', name: 'Dale Dairy'}}};

async function listCacheKeys({storage}: StubDevice, text = '') {
  return (await storage.getAllKeys()).filter(key => key.includes('/cache/') && key.includes(text));
}

async function renderWithUnreadAlerts(server = new StubServer()) {
  server.on('getHome', createFixture<Home>('Home', {unreadAlertCount: 3}));
  const app = await renderApp({server});
  // The active and the archived products. The latter is the last prefetched query.
  await waitFor(async () => expect(await listCacheKeys(app.device, 'listProducts')).toHaveLength(2));
  return app;
}

/** A user with no business has the Sign out button on the first screen. */
async function renderWithUnsentWork() {
  const server = new StubServer().on('createSupplier', new StubProblem(500, 'internal_error'));
  const device = await seedWrites(server, [CREATE_SUPPLIER]);
  server.account.businesses = [];
  return renderApp({server, device});
}

async function signIn(user: Awaited<ReturnType<typeof renderApp>>['user']) {
  await user.paste(await screen.findByLabelText('Email'), 'chef@copperpot.example');
  await user.press(screen.getByRole('button', {name: 'Send code'}));
  fireEvent.changeText(await screen.findByLabelText('Code'), '481516');
  await screen.findByRole('tab', {name: 'Home'});
}

afterEach(() => jest.restoreAllMocks());

describe('offline', () => {
  it('starts from the cache', async () => {
    const {goOffline, restart} = await renderWithUnreadAlerts();
    await goOffline();

    await restart();

    expect(screen.getByRole('tab', {name: 'Alerts, 3 unread'})).toBeOnTheScreen();
    expect(screen.getAllByText('Offline · showing saved data')).not.toHaveLength(0);
  });

  it('refetches on reconnect', async () => {
    const {server, goOffline, goOnline} = await renderWithUnreadAlerts();
    await goOffline();
    server.on('getHome', createFixture<Home>('Home', {unreadAlertCount: 4}));

    await goOnline();

    expect(await screen.findByRole('tab', {name: 'Alerts, 4 unread'})).toBeOnTheScreen();
  });

  it('sends the queue although every cache entry is corrupt', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const {server, device, restart} = await renderWithUnreadAlerts();
    await seedWrites(server, [CREATE_SUPPLIER], device);
    for (const key of await listCacheKeys(device))
      await device.storage.setItem(key, '{"version":1,"value":7}');

    await restart();

    await waitFor(() => expect(server.getRequests('createSupplier')).toHaveLength(1));
  });
});

describe('signing out', () => {
  it('asks first when there is unsent work', async () => {
    const {user} = await renderWithUnsentWork();

    await user.press(screen.getByRole('button', {name: 'Sign out'}));

    expect(await screen.findByText(/^You have 1 unsent change\./)).toBeOnTheScreen();
  });

  it('clears the cache and revokes the refresh token', async () => {
    const {server, device, user} = await renderApp({server: new StubServer(createAccount({businesses: []}))});
    await waitFor(async () => expect(await listCacheKeys(device)).toHaveLength(1));

    await user.press(screen.getByRole('button', {name: 'Sign out'}));
    await screen.findByLabelText('Email');

    expect(await listCacheKeys(device)).toEqual([]);
    expect(server.getRequests('signOut')).toHaveLength(1);
  });
});

describe('an expired sign-in', () => {
  async function expireSignIn() {
    const server = new StubServer()
      .on('createSupplier', new StubProblem(401, 'unauthenticated'))
      .on('refreshTokens', new StubProblem(401, 'invalid_refresh_token'));
    const app = await renderApp({server, device: await seedWrites(server, [CREATE_SUPPLIER])});
    await screen.findByText('Your sign-in has ended');
    const handleCreate = jest.fn(() => createFixture<Supplier>('Supplier'));
    server.on('createSupplier', handleCreate);
    return {...app, handleCreate};
  }

  it('keeps the queue for the same user', async () => {
    const {user, handleCreate} = await expireSignIn();

    await signIn(user);

    await waitFor(() => expect(handleCreate).toHaveBeenCalledTimes(1));
  });

  it('hides the queue from the next user', async () => {
    const {server, user, handleCreate, openDrawerItem} = await expireSignIn();
    server.account = createAccount();

    await signIn(user);
    await openDrawerItem('Waiting to sync');

    expect(await screen.findByRole('heading', {name: 'Everything is synced'})).toBeOnTheScreen();
    expect(handleCreate).not.toHaveBeenCalled();
  });
});

describe('businesses', () => {
  it("clears a removed member's cache", async () => {
    const {server, device, goOffline, goOnline} = await renderWithUnreadAlerts();
    const businessId = server.account.businesses[0].id;
    await goOffline();
    server.on('getAccount', new StubProblem(503, 'database_unavailable'));
    server.on('getHome', new StubProblem(404, 'business_not_found'));

    await goOnline();

    expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
    await waitFor(async () => expect(await listCacheKeys(device, businessId)).toEqual([]));
  });

  it("clears a removed member's cache at start, when the app was killed before deleting it", async () => {
    const {server, device, goOffline, restart} = await renderWithUnreadAlerts();
    const businessId = server.account.businesses[0].id;
    await goOffline();
    const [accountKey] = await listCacheKeys(device, 'getAccount');
    const accountRecord = JSON.parse(await device.storage.getItem(accountKey));
    accountRecord.value.data.businesses = [];
    await device.storage.setItem(accountKey, JSON.stringify(accountRecord));

    await restart();

    await waitFor(async () => expect(await listCacheKeys(device, businessId)).toEqual([]));
  });

  it('stays on the chosen business after a restart', async () => {
    const businesses = [createBusiness(), createBusiness({name: 'Harbour Café'})];
    const {user, restart, openDrawerItem} = await renderApp({
      server: new StubServer(createAccount({businesses})),
    });
    await openDrawerItem('The Copper Pot');
    await user.press(await screen.findByText('Harbour Café', {includeHiddenElements: true}));

    await restart();

    expect(
      screen.getByLabelText('Harbour Café, switch business', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });
});

it('offers Retry when the stored queue cannot be read at launch', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const device = createStubDevice();
  const getAllKeys = jest
    .spyOn(device.storage, 'getAllKeys')
    .mockRejectedValue(new Error('storage is locked'));
  const {user} = await renderApp({device});
  getAllKeys.mockRestore();

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
});
