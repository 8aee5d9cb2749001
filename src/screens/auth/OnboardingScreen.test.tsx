import {screen} from '@testing-library/react-native';
import {createAccount, createBusiness, createFixture} from '../../../jest/fixtures';
import {renderApp} from '../../../jest/renderApp';
import {StubProblem, StubServer} from '../../../jest/StubServer';
import type {Invitation, Membership} from '../../services/generatedApi';

const INVITATION = createFixture<Invitation>('Invitation', {businessName: 'Harbour Café'});

function renderNewUser(invitations: Invitation[] = []) {
  const server = new StubServer(createAccount({businesses: [], invitations}));
  server.on('createBusiness', ({body}) => {
    server.account.businesses = [createBusiness(body)];
    return server.account.businesses[0];
  });
  return renderApp({server});
}

async function submitBusiness(user: Awaited<ReturnType<typeof renderApp>>['user'], name: string) {
  await user.paste(screen.getByLabelText('Business name'), name);
  await user.press(screen.getByRole('button', {name: 'Create business'}));
}

it("creates a business with the device's currency and time zone, and opens Home", async () => {
  const {server, user} = await renderNewUser();

  await submitBusiness(user, ' The Copper Pot ');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  expect(server.getRequests('createBusiness')).toMatchObject([
    {body: {name: 'The Copper Pot', currency: 'GBP', timeZone: 'Europe/London', alertThresholdPct: '0'}},
  ]);
});

it('asks for a name', async () => {
  const {user} = await renderNewUser();

  await submitBusiness(user, ' ');

  expect(await screen.findByText('Enter the name of your business.')).toBeOnTheScreen();
});

it('shows a field error from the server and keeps the input', async () => {
  const {server, user} = await renderNewUser();
  server.on(
    'createBusiness',
    new StubProblem(422, 'validation_failed', {errors: [{path: 'name', code: 'invalid'}]}),
  );

  await submitBusiness(user, 'The Copper Pot');

  expect(await screen.findByText('This doesn’t look right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('The Copper Pot');
});

it('opens the business after its invitation is accepted', async () => {
  const {server, user} = await renderNewUser([INVITATION]);
  server.on('acceptInvitation', () => {
    const business = createBusiness({role: 'staff'});
    server.account = {...server.account, businesses: [business], invitations: []};
    return createFixture<Membership>('Membership', {businessId: business.id});
  });

  await user.press(screen.getByRole('button', {name: 'Join Harbour Café'}));

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
});

it('offers to create a business after the last invitation is declined', async () => {
  const {server, user} = await renderNewUser([INVITATION]);
  server.on('declineInvitation', () => (server.account.invitations = []));

  await user.press(screen.getByRole('button', {name: 'Decline Harbour Café'}));
  await user.press(await screen.findByRole('button', {name: 'Decline invitation'}));

  expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
});
