import {API_URL} from '../support/environment';
import {expect, test} from '../support/screenshots';
import {authenticateUser, createEmailAddress} from '../support/users';

test('sign in', async ({page, openApp, captureScreen}) => {
  await openApp();
  await expect(page.getByLabel('Email')).toBeVisible();
  await captureScreen('sign-in-email');

  await page.getByLabel('Email').fill(createEmailAddress());
  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByRole('textbox', {name: 'Code'}).fill('481');
  await captureScreen('sign-in-code');

  await page.getByRole('textbox', {name: 'Code'}).fill('000000');
  await expect(page.getByText('Code invalid')).toBeVisible();
  await captureScreen('sign-in-code-invalid');
});

test('create business', async ({page, user, openApp, captureScreen}) => {
  await openApp(user);
  await expect(page.getByLabel('Business name')).toBeVisible();
  await captureScreen('create-business');

  await page.getByRole('button', {name: /^Currency/}).click();
  await captureScreen('create-business-currency');
});

test('invitations', async ({page, api, openApp, captureScreen}) => {
  const email = createEmailAddress();
  await api.post('/members', {email});
  await openApp(await authenticateUser(email));
  await expect(page.getByRole('button', {name: /^Join/})).toBeVisible();
  await captureScreen('invitations');
});

test('account unavailable', async ({page, user, openApp, captureScreen}) => {
  await page.route(`${API_URL}/me`, route => route.abort());
  await openApp(user);
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen('account-unavailable');
});

test('expired sign-in', async ({page, user, openApp, captureScreen}) => {
  await openApp({...user, tokens: {accessToken: `${user.tokens.accessToken}x`, refreshToken: 'revoked'}});
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await captureScreen('sign-in-expired');
});
