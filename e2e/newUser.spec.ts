import {expect, test} from './support/fixtures';
import {waitForSignInCode} from './support/inbox';
import {getButton, openTab} from './support/invoiceFlows';
import {createEmailAddress} from './support/users';

const EMPTY_TABS = [
  ['Invoices', 'No invoices yet'],
  ['Alerts', 'No price rises yet'],
  ['Reports', 'No confirmed invoices in this period'],
] as const;
const EMPTY_DRAWER_SCREENS = [
  ['Suppliers', 'No suppliers yet'],
  ['Products', 'No products yet'],
  ['Orders', 'No orders yet'],
  ['Waiting to sync', 'Everything is synced'],
];

test('acceptance 1: a new user creates a business, and finds the scan prompt and empty lists', async ({
  page,
  openApp,
}) => {
  const email = createEmailAddress();
  await openApp();

  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Send code').click();
  await page.getByRole('textbox', {name: 'Code'}).fill(await waitForSignInCode(email));
  await page.getByLabel('Business name').fill('Harbour Café');
  await getButton(page, 'Create business').click();

  await expect(page.getByRole('heading', {name: 'Scan your first invoice'})).toBeVisible();
  for (const [tab, title] of EMPTY_TABS) {
    await openTab(page, tab);
    await expect(page.getByRole('heading', {name: title})).toBeVisible();
  }
  for (const [item, title] of EMPTY_DRAWER_SCREENS) {
    await getButton(page, 'Open menu').click();
    await getButton(page, item).click();
    await expect(page.getByRole('heading', {name: title})).toBeVisible();
    await getButton(page, 'Back').click();
  }
});
