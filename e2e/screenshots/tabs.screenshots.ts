import type {Page} from '@playwright/test';
import {API_URL} from '../support/environment';
import {buildInvoice, getButton, openTab, SAMPLE_PHOTOS, scanPhoto} from '../support/invoiceFlows';
import {confirmPurchase, createAlert, getMonthStart} from '../support/purchases';
import {expect, test} from '../support/screenshots';
import {swipeLeft} from '../support/swipe';
import {authenticateUser, DEMO_EMAIL} from '../support/users';

const TABS = ['Home', 'Invoices', 'Alerts', 'Reports'] as const;
const TAB_DATA_URL = new RegExp(`^${API_URL}/(home|invoices|alerts|reports)`);

async function waitForContent(page: Page) {
  await expect(page.getByRole('tab', {selected: true})).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function closeSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the demo restaurant', async ({page, openApp, captureScreen}) => {
  await openApp(await authenticateUser(DEMO_EMAIL));
  for (const tab of TABS) {
    await openTab(page, tab);
    await waitForContent(page);
    await captureScreen(`demo-${tab.toLowerCase()}`);
  }
});

test('invoice filters', async ({page, openApp, captureScreen}) => {
  await openApp(await authenticateUser(DEMO_EMAIL));
  await openTab(page, 'Invoices');
  for (const filter of ['Supplier', 'Dates', 'Status']) {
    await getButton(page, filter).click();
    await captureScreen(`filter-${filter.toLowerCase()}`);
    await closeSheet(page);
  }
  await swipeLeft(page.getByRole('button', {name: /Review$/}).first());
  await captureScreen('invoice-swipe-actions');
  await page.getByRole('searchbox').fill('saffron threads');
  await expect(page.getByText('No invoices match')).toBeVisible();
  await captureScreen('filter-no-results');
});

test('report groupings', async ({page, openApp, captureScreen}) => {
  await openApp(await authenticateUser(DEMO_EMAIL));
  await openTab(page, 'Reports');
  for (const group of ['Year', 'Supplier', 'Category']) {
    await page.getByRole('radio', {name: group}).click();
    await waitForContent(page);
    await captureScreen(`report-${group.toLowerCase()}`);
  }
  await page.getByText(/^Price changes compare/).scrollIntoViewIfNeeded();
  await captureScreen('report-price-increases');

  await page
    .getByRole('button', {name: /% of spend/})
    .first()
    .click();
  await page
    .getByRole('button', {name: /^\w+ \d{4}, £/})
    .nth(2)
    .click();
  await captureScreen('report-drill-down');
  await getButton(page, 'Export').click();
  await captureScreen('report-export');
});

test('empty', async ({page, signIn, captureScreen}) => {
  await signIn();
  for (const tab of TABS) {
    await openTab(page, tab);
    await waitForContent(page);
    await captureScreen(`empty-${tab.toLowerCase()}`);
  }
});

test('loading', async ({page, signIn, captureScreen}) => {
  await page.route(TAB_DATA_URL, () => {});
  await signIn();
  for (const tab of TABS) {
    await openTab(page, tab);
    await captureScreen(`loading-${tab.toLowerCase()}`);
  }
});

test('error', async ({page, signIn, captureScreen}) => {
  await page.route(TAB_DATA_URL, route =>
    route.fulfill({status: 500, json: {status: 500, code: 'internal_error'}}),
  );
  await signIn();
  for (const tab of TABS) {
    await openTab(page, tab);
    await waitForContent(page);
    await captureScreen(`error-${tab.toLowerCase()}`);
  }
});

test('offline', async ({page, api, device, signIn, captureScreen}) => {
  await createAlert(api);
  await api.createDraftInvoice(buildInvoice());
  await signIn();
  await openTab(page, 'Invoices');
  await scanPhoto(page, device, SAMPLE_PHOTOS.menu);
  await expect(page.getByText('No invoice found').last()).toBeVisible({timeout: 60_000});
  await page.reload();
  await waitForContent(page);
  await device.goOffline();
  await scanPhoto(page, device, SAMPLE_PHOTOS.produce);
  await getButton(page, 'Back').click();
  await captureScreen('offline-home');
  await openTab(page, 'Invoices');
  await captureScreen('offline-invoices');
  await page.getByRole('searchbox').fill('dale');
  await expect(page.getByText('Only invoices saved on this phone')).toBeVisible();
  await captureScreen('offline-search');
});

test.describe(() => {
  test.use({businessFields: {name: 'The Old Harbour Master’s House Restaurant, Bar and Tea Rooms'}});

  test('extremes', async ({page, api, signIn, captureScreen}) => {
    const supplier = 'North Yorkshire Moors Farmers’ Co-operative Wholesale Limited';
    const product = 'Cave-aged unpasteurised clothbound farmhouse Cheddar truckle';
    await confirmPurchase(api, {
      supplier,
      product,
      quantity: '900',
      unitPrice: '1234.5678',
      tax: '98765.43',
      date: getMonthStart(-4),
    });
    await confirmPurchase(api, {supplier: 'Moor Farm', product, unitPrice: '1100', date: getMonthStart(-1)});
    await confirmPurchase(api, {
      supplier,
      product,
      quantity: '900',
      unitPrice: '2999.99',
      tax: '234567.89',
      number: 'INV-2027-000000012345-A',
    });
    await createAlert(api, {supplier: 'Casa Oliva', product: 'Olives', currency: 'EUR'});
    await signIn();
    for (const tab of TABS) {
      await openTab(page, tab);
      await waitForContent(page);
      await captureScreen(`extremes-${tab.toLowerCase()}`);
    }
  });
});
