import {screen, waitFor} from '@testing-library/react-native';
import {createStubDevice} from '../../../dev/device/createStubDevice';
import {APP_SETTINGS_URL} from '../../../dev/device/stubState';
import {createAccount, createBusiness, createFixture, createPage} from '../../../jest/fixtures';
import {renderApp} from '../../../jest/renderApp';
import {seedWrites} from '../../../jest/seedWrites';
import {StubProblem, StubServer} from '../../../jest/StubServer';
import type {Business, Category, Membership} from '../../services/generatedApi';

const THRESHOLD_LABEL = 'Alert on rises of more than';

function createServer(businessFields: Partial<Business> = {}) {
  return new StubServer(createAccount({businesses: [createBusiness(businessFields)]}))
    .on(
      'listCategories',
      createPage(['Fish', 'Meat'].map(name => createFixture<Category>('Category', {name}))),
    )
    .on('listMembers', createPage([createFixture<Membership>('Membership', {userId: 'owner'})]));
}

async function pressSettingsRow(rowTitle: string, server = createServer(), device = createStubDevice()) {
  const app = await renderApp({server, device});
  await app.openDrawerItem('Settings');
  await app.user.press(await screen.findByText(rowTitle));
  return app;
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

describe('alert threshold', () => {
  it('gives an example for the typed value', async () => {
    const {user} = await pressSettingsRow('Alert threshold');

    await user.paste(await screen.findByLabelText(THRESHOLD_LABEL), '2.5');

    expect(screen.getByText('If you last paid £100.00, you’re alerted above £102.50.')).toBeOnTheScreen();
  });

  it('keeps the typed value when the server refuses it', async () => {
    const server = createServer().on('updateBusiness', new StubProblem(403, 'owner_required'));
    const {user} = await pressSettingsRow('Alert threshold', server);

    await user.paste(await screen.findByLabelText(THRESHOLD_LABEL), '7');
    await user.press(getButton('Save threshold'));

    expect(await screen.findByText('Only the owner of this business can do that.')).toBeOnTheScreen();
    expect(screen.getByLabelText(THRESHOLD_LABEL)).toHaveDisplayValue('7');
  });

  it('asks before closing with a typed value', async () => {
    const {user} = await pressSettingsRow('Alert threshold');
    await user.paste(await screen.findByLabelText(THRESHOLD_LABEL), '7');

    await user.press(getButton('Close'));
    await user.press(await screen.findByRole('button', {name: 'Keep editing'}));

    expect(await screen.findByLabelText(THRESHOLD_LABEL)).toHaveDisplayValue('7');
  });

  it('shows a change that is made offline', async () => {
    const {user, goOffline} = await pressSettingsRow('Alert threshold');
    await goOffline();

    await user.press(getButton('5%'));
    await user.press(getButton('Save threshold'));

    expect(await screen.findByText('Rises of more than 5%')).toBeOnTheScreen();
  });
});

describe('business details', () => {
  it('sends only the changed fields', async () => {
    const {user, server} = await pressSettingsRow('Business details');

    await user.paste(await screen.findByLabelText('Delivery address'), '1 Quay Street');
    await user.press(getButton('Save details'));

    await waitFor(() => expect(server.getRequests('updateBusiness')).toHaveLength(1));
    expect(server.getRequests('updateBusiness')[0].body).toEqual({deliveryAddress: '1 Quay Street'});
  });

  it('loads a queued change that the server refused', async () => {
    const server = createServer({isCurrencyLocked: true}).on(
      'updateBusiness',
      new StubProblem(409, 'currency_locked'),
    );
    const device = await seedWrites(server, [
      {operation: 'updateBusiness', args: {body: {name: 'Harbour Café', currency: 'EUR'}}},
    ]);
    const {user, openDrawerItem} = await renderApp({server, device});
    await openDrawerItem('Waiting to sync');

    await user.press(await screen.findByText('Edit'));

    expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Harbour Café');
    expect(getButton(/^Currency, EUR/)).toBeEnabled();
  });

  it('disables a locked currency, and says why', async () => {
    await pressSettingsRow('Business details', createServer({isCurrencyLocked: true}));

    expect(await screen.findByText(/^Locked, because/)).toBeOnTheScreen();
    expect(getButton(/^Currency/)).toBeDisabled();
  });
});

it('refuses to rename a category to the name of another', async () => {
  const {user, server} = await pressSettingsRow('Categories');

  await user.press(await screen.findByText('Fish'));
  await user.paste(await screen.findByLabelText('Category name'), 'meat');
  await user.press(getButton('Save category'));

  expect(await screen.findByText('Another category has this name.')).toBeOnTheScreen();
  expect(server.getRequests('updateCategory')).toEqual([]);
});

it('asks before closing a category with a typed name', async () => {
  const {user} = await pressSettingsRow('Categories');
  await user.press(await screen.findByText('Fish'));
  await user.paste(await screen.findByLabelText('Category name'), 'Seafood');

  await user.press(getButton('Close'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('members', () => {
  it('keeps the address when its invitation email is refused', async () => {
    const server = createServer().on('inviteMember', new StubProblem(422, 'email_refused'));
    const {user} = await pressSettingsRow('Members', server);

    await user.press(await screen.findByText('Invite someone'));
    await user.paste(await screen.findByLabelText('Their email'), 'sam@kitchen.example');
    await user.press(getButton('Send invitation'));

    expect(await screen.findByText(/^The invitation couldn’t be sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Their email')).toHaveDisplayValue('sam@kitchen.example');
  });

  it('disables inviting while offline', async () => {
    const {goOffline} = await pressSettingsRow('Members');
    await screen.findByText('Invite someone');

    await goOffline();

    expect(getButton('Invite someone')).toBeDisabled();
  });
});

describe('notifications', () => {
  it('opens the phone’s settings when the permission is denied', async () => {
    const device = createStubDevice();
    device.controls.setState({notificationPermission: 'denied'});

    await pressSettingsRow('Blocked by your phone', createServer(), device);

    expect(device.controls.getState().openedUrls).toEqual([APP_SETTINGS_URL]);
  });

  it('requests the permission when they are switched on', async () => {
    const {user, device} = await pressSettingsRow('Notifications');

    await user.press(screen.getByRole('switch', {name: 'Notifications', checked: false}));

    expect(device.controls.getState().notificationPermission).toBe('granted');
  });
});

describe('deletion', () => {
  it('keeps the business until its name is typed', async () => {
    const {user, server} = await pressSettingsRow('Delete business');

    await user.press(await screen.findByText('Delete this business'));

    expect(await screen.findByText('Type “The Copper Pot” to confirm.')).toBeOnTheScreen();
    expect(server.getRequests('deleteBusiness')).toEqual([]);
  });

  it('asks for the name of a business that was created on another phone', async () => {
    const {user, server} = await pressSettingsRow('Delete account');
    await user.paste(await screen.findByLabelText('Type The Copper Pot to confirm'), 'The Copper Pot');
    server.account.businesses.push(createBusiness({name: 'Harbour Café'}));

    await user.press(getButton('Delete my account'));

    expect(await screen.findByLabelText('Type Harbour Café to confirm')).toBeOnTheScreen();
    expect(server.getRequests('deleteAccount')).toEqual([]);
  });

  it('discards the unsent writes of a deleted business', async () => {
    const server = createServer()
      .on('updateBusiness', new StubProblem(422, 'validation_failed'))
      .on('deleteBusiness', () => void server.account.businesses.pop());
    const device = await seedWrites(server, [{operation: 'updateBusiness', args: {body: {timeZone: 'UTC'}}}]);
    const {user} = await pressSettingsRow('Delete business', server, device);

    await user.paste(await screen.findByLabelText('Type The Copper Pot to confirm'), 'The Copper Pot');
    await user.press(getButton('Delete this business'));
    await screen.findByText('The Copper Pot deleted');
    await user.press(getButton('Sign out'));

    expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
  });

  it('deletes a staff account after a confirmation', async () => {
    const {user, server} = await pressSettingsRow('Delete account', createServer({role: 'staff'}));

    await user.press(await screen.findByText('Delete my account'));
    await user.press(await screen.findByRole('button', {name: 'Delete'}));

    expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
    expect(server.getRequests('deleteAccount')).toHaveLength(1);
  });
});
