import type {Page} from '@playwright/test';
import {getRow} from './support/catalogFlows';
import {openDrawerItem} from './support/drawer';
import {expect, test} from './support/fixtures';
import {waitForMessage} from './support/inbox';
import {getButton} from './support/invoiceFlows';
import {confirmPurchase} from './support/purchases';
import {createStaffMember, openSettings, submitSignInForm} from './support/settingsFlows';
import {createEmailAddress} from './support/users';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('an invited person signs in and joins as staff', async ({page, business, signIn}) => {
  const email = createEmailAddress();
  await signIn();
  await openSettings(page, 'Members');
  await getButton(page, 'Invite someone').click();
  await page.getByLabel('Their email').fill(email);
  await getButton(page, 'Send invitation').click();
  await expect(getButton(page, `Withdraw ${email}`)).toBeVisible();
  expect((await waitForMessage(email)).subject).toContain(business.name);
  await getButton(page, 'Back').click();
  await getRow(page, 'Sign out').click();

  await submitSignInForm(page, email, 2);
  await getButton(page, `Join ${business.name}`).click();
  await openSettings(page);

  await expect(page.getByText('Staff · GBP')).toBeVisible();
});

test('staff see no owner controls', async ({page, api, openApp}) => {
  await openApp(await createStaffMember(api));

  await openSettings(page);

  for (const title of ['Members', 'Alert threshold', 'Delete business']) {
    await expect(getRow(page, title)).toHaveCount(0);
  }
  await getRow(page, 'Business details').click();
  await expect(page.getByText('Only the owner can change these details.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('a removed member loses the business', async ({page, api, signIn}) => {
  const staffMember = await createStaffMember(api);
  await signIn();
  await openSettings(page, 'Members');

  await getButton(page, `Remove ${staffMember.email}`).click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText('It’s just you so far')).toBeVisible();
  expect((await staffMember.api.get('/me')).businesses).toEqual([]);
});

test('the next user to sign in sees none of the previous user’s data', async ({
  page,
  api,
  business,
  signIn,
}) => {
  await confirmPurchase(api, {supplier: 'Dale Dairy'});
  await signIn();
  await expect.poll(() => readStorage(page)).toContain('Dale Dairy');
  await openSettings(page, 'Sign out');

  await submitSignInForm(page, createEmailAddress());
  await page.getByLabel('Business name').fill('Harbour Café');
  await getButton(page, 'Create business').click();
  await openDrawerItem(page, 'Suppliers');

  await expect(page.getByRole('heading', {name: 'No suppliers yet'})).toBeVisible();
  const previousData = new RegExp(`Dale Dairy|${business.name}`);
  await expect(page.getByText(previousData)).toHaveCount(0);
  expect(await readStorage(page)).not.toMatch(previousData);
});

test('deleting a business opens the remaining one', async ({page, user, business, signIn}) => {
  await user.api.post('/businesses', {name: 'Harbour Café', currency: 'EUR'});
  await signIn();
  await openSettings(page, 'Delete business');

  await page.getByLabel(`Type ${business.name} to confirm`).fill(business.name);
  await getButton(page, 'Delete this business').click();
  await openSettings(page);

  await expect(page.getByRole('heading', {name: 'Harbour Café'})).toBeVisible();
  expect((await user.api.get('/me')).businesses).toMatchObject([{name: 'Harbour Café'}]);
});

test('the deletion screen exports a business that is not the active one', async ({
  page,
  user,
  device,
  signIn,
}) => {
  const {id} = await user.api.post('/businesses', {name: 'Harbour Café', currency: 'GBP'});
  await confirmPurchase(user.api.withBusiness(id), {product: 'Samphire'});
  await signIn();
  await openSettings(page, 'Delete account');

  await getButton(page, 'Export as CSV, Harbour Café').click();

  await expect.poll(async () => (await device.getState()).sharedItems).toHaveLength(1);
  const [file] = (await device.getState()).sharedItems as {uri: string}[];
  expect(await page.evaluate(async uri => (await fetch(uri)).text(), file.uri)).toContain('Samphire');
});

test('deleting an account removes it, its businesses and its data on the phone', async ({
  page,
  api,
  user,
  business,
  signIn,
}) => {
  await user.api.post('/businesses', {name: 'Harbour Café', currency: 'EUR'});
  const staffMember = await createStaffMember(api);
  const userId = (await user.api.get('/me')).user.id;
  await signIn();
  await openSettings(page, 'Delete account');

  await page.getByLabel(`Type ${business.name} to confirm`).fill(business.name);
  await page.getByLabel('Type Harbour Café to confirm').fill('harbour cafe');
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('status 401');
  expect((await staffMember.api.get('/me')).businesses).toEqual([]);
  await expect.poll(() => readStorage(page)).not.toContain(userId);
});

test('a user with no business deletes their account', async ({page, user, openApp}) => {
  await openApp(user);

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('status 401');
});
