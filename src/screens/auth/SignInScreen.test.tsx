import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../jest/renderApp';
import {StubProblem, StubServer} from '../../../jest/StubServer';

async function submitEmail(email = 'chef@copperpot.example', server = new StubServer()) {
  const app = await renderApp({server, isSignedIn: false});
  await app.user.paste(screen.getByLabelText('Email'), email);
  await app.user.press(screen.getByRole('button', {name: 'Send code'}));
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('opens Home once the sixth digit is typed', async () => {
  await submitEmail();

  fireEvent.changeText(await screen.findByLabelText('Code'), '481516');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
});

it('sends the email address trimmed and in lower case', async () => {
  const {server} = await submitEmail(' Chef@CopperPot.example ');

  await screen.findByText('Sent to chef@copperpot.example');

  expect(server.getRequests('requestCode')).toMatchObject([{body: {email: 'chef@copperpot.example'}}]);
});

it('refuses a malformed email address without a request', async () => {
  const {server} = await submitEmail('chef@');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(server.getRequests('requestCode')).toEqual([]);
});

it('shows "Code invalid" for a wrong code', async () => {
  const {user, server} = await submitEmail();
  server.on('verifyCode', new StubProblem(401, 'invalid_code'));

  await user.paste(await screen.findByLabelText('Code'), '000000');

  expect(await screen.findByText('Code invalid')).toBeOnTheScreen();
});

it('says how long to wait after a 429', async () => {
  const server = new StubServer().on(
    'requestCode',
    new StubProblem(429, 'rate_limited', {retryAfterSeconds: 540}),
  );

  await submitEmail(undefined, server);

  expect(await screen.findByText('Too many attempts. Wait 9 minutes and try again.')).toBeOnTheScreen();
});

it('allows a resend after 30 seconds', async () => {
  const {user, server} = await submitEmail();
  await screen.findByText(/^Resend in 0:/);

  await act(async () => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000));
  await user.press(await screen.findByRole('button', {name: 'Resend code'}));

  expect(server.getRequests('requestCode')).toHaveLength(2);
});

it('keeps the address when the user goes back to change it', async () => {
  const {user} = await submitEmail();

  await user.press(await screen.findByRole('button', {name: 'Change email'}));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('chef@copperpot.example');
});
