import {expect, test} from './support/fixtures';
import {waitForSignInCode} from './support/inbox';
import {authenticateUser, createEmailAddress} from './support/users';

test('a new user signs in with the emailed code, creates a business and stays signed in', async ({
  page,
  openApp,
}) => {
  const email = createEmailAddress();
  await openApp();

  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByRole('textbox', {name: 'Code'}).fill(await waitForSignInCode(email));
  await page.getByLabel('Business name').fill('Harbour Café');
  await page.getByRole('button', {name: 'Create business'}).click();
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('an invited user joins, and loses the business and its cache when removed', async ({
  page,
  api,
  business,
  openApp,
}) => {
  const email = createEmailAddress();
  const membership = await api.post('/members', {email});
  const countCacheKeys = () =>
    page.evaluate(id => Object.keys(localStorage).filter(key => key.includes(id)).length, business.id);
  await openApp(await authenticateUser(email));
  await page.getByRole('button', {name: `Join ${business.name}`}).click();
  await expect.poll(countCacheKeys).toBeGreaterThan(0);

  await api.delete(`/members/${membership.id}`);
  await page.reload();

  await expect(page.getByLabel('Business name')).toBeVisible();
  await expect.poll(countCacheKeys).toBe(0);
});
