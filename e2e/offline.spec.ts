import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {addDays, getLocalDate} from '../server/src/domain/calendar';
import type {ApiClient} from './support/ApiClient';
import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {seedWrites} from './support/seedWrites';

const LINE = {rawDescription: 'BUTTER', quantity: '1', unit: 'kg'};

/** Two invoices with a price increase between them, and an order. */
async function seedPurchases(api: ApiClient) {
  const today = getLocalDate(new Date(), 'Europe/London');
  const {id: supplierId} = await api.post('/suppliers', {name: 'Dale Dairy'});
  const {id: productId} = await api.post('/products', {name: 'Unsalted butter', baseUnit: 'kg'});
  for (const [number, date, price] of [
    ['DD-100', addDays(today, -1), '7.20'],
    ['DD-200', today, '8.10'],
  ]) {
    const lines = [{...LINE, productId, unitPrice: price, lineTotal: price}];
    await api.createConfirmedInvoice({supplierId, number, date, lines});
  }
  return api.post('/orders', {supplierId, lines: [{productId, quantity: '2', unit: 'kg'}]});
}

async function waitForCacheEntry(page: Page, operation: string) {
  await page.waitForFunction(name => Object.keys(localStorage).some(key => key.includes(name)), operation);
}

test('every list, Home and Reports show after a cold start with no connection', async ({
  page,
  api,
  device,
  signIn,
}) => {
  const order = await seedPurchases(api);
  await signIn();
  await waitForCacheEntry(page, 'listProducts');
  await device.goOffline();
  await page.reload();

  await expect(page.getByRole('button', {name: /DD-200/})).toBeVisible();
  await page.getByRole('tab', {name: 'Invoices'}).click();
  await expect(page.getByRole('button', {name: /DD-100/})).toBeVisible();
  await page.getByRole('tab', {name: 'Alerts'}).click();
  await expect(page.getByRole('button', {name: /Unsalted butter/})).toBeVisible();
  await page.getByRole('tab', {name: 'Reports'}).click();
  await expect(page.getByRole('button', {name: /£/}).first()).toBeVisible();
  for (const [item, name] of [
    ['Suppliers', 'Dale Dairy'],
    ['Products', 'Unsalted butter'],
    ['Orders', order.number],
  ]) {
    await page.getByRole('button', {name: 'Open menu'}).click();
    await page.getByTestId('drawer').getByRole('button', {name: item}).click();
    await expect(page.getByRole('heading', {name: item, exact: true})).toBeVisible();
    await expect(page.getByRole('button', {name})).toBeVisible();
    await page.getByRole('button', {name: 'Back'}).click();
  }
});

test('search finds a cached invoice with no connection', async ({page, api, device, signIn}) => {
  await seedPurchases(api);
  await signIn();
  await waitForCacheEntry(page, 'listInvoices');
  await device.goOffline();
  await page.reload();

  await page.getByRole('tab', {name: 'Invoices'}).click();
  await page.getByRole('searchbox').fill('DD-100');

  await expect(page.getByRole('button', {name: /DD-200/})).toBeHidden();
  await expect(page.getByRole('button', {name: /DD-100/})).toBeVisible();
});

test('dependent writes take effect once each although every first reply is lost', async ({
  page,
  api,
  business,
  signIn,
}) => {
  const [supplierId, invoiceId] = [randomUUID(), randomUUID()];
  const {user} = await api.get('/me');
  const businessId = business.id;
  await seedWrites(page, user.id, [
    {businessId, operation: 'createSupplier', args: {body: {id: supplierId, name: 'Moor Farm'}}},
    {businessId, operation: 'createInvoice', args: {body: {id: invoiceId, supplierId}}},
    {businessId, operation: 'updateInvoice', args: {id: invoiceId, body: {version: 1, number: 'first'}}},
    {businessId, operation: 'updateInvoice', args: {id: invoiceId, body: {version: 1, number: 'second'}}},
  ]);
  const seenKeys = new Set<string>();
  await page.route(`${API_URL}/**`, async route => {
    const key = route.request().headers()['idempotency-key'];
    if (key === undefined || seenKeys.has(key)) return route.fallback();
    seenKeys.add(key);
    await route.fetch();
    return route.abort();
  });

  await signIn();
  await page.getByRole('button', {name: 'Open menu'}).click();

  await expect(page.getByText('Everything is synced')).toBeVisible({timeout: 30_000});
  expect(await api.get(`/invoices/${invoiceId}`)).toMatchObject({supplierId, number: 'second', version: 3});
});
