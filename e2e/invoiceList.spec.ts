import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {buildInvoice, getButton, getDate, openTab} from './support/invoiceFlows';
import {confirmPurchase, formatMonth, getMonthStart} from './support/purchases';
import {swipeLeft} from './support/swipe';

function getInvoiceRows(page: Page) {
  return page.getByRole('button', {name: / · .*£/});
}

test.describe('with several invoices', () => {
  test.beforeEach(async ({page, api, signIn}) => {
    await confirmPurchase(api, {number: 'DD-104', product: 'Butter', unitPrice: '7.25'});
    await confirmPurchase(api, {number: 'DD-1045', product: 'Cream'});
    await confirmPurchase(api, {
      number: 'H-5521',
      supplier: 'Harlow Butchers',
      product: 'Pâté',
      date: getMonthStart(-1),
    });
    await api.createDraftInvoice(buildInvoice());
    await signIn();
    await openTab(page, 'Invoices');
    await expect(getInvoiceRows(page)).toHaveCount(4);
  });

  test('acceptance 12: searching an invoice number shows only that invoice', async ({page}) => {
    await page.getByRole('searchbox').fill('DD-104');

    await expect(getInvoiceRows(page)).toHaveText([/DD-104 ·/]);
  });

  for (const [field, search, expected] of [
    ['supplier', 'harlow', /H-5521/],
    ['product', 'pate', /H-5521/],
    ['amount', '72,50', /DD-104 ·/],
  ] as const) {
    test(`search finds an invoice by ${field}`, async ({page}) => {
      await page.getByRole('searchbox').fill(search);

      await expect(getInvoiceRows(page)).toHaveText([expected]);
    });
  }

  test("a month's heading shows the sum of its confirmed invoices", async ({page}) => {
    const heading = page.getByRole('heading', {name: formatMonth(getDate())});

    await expect(heading.locator('..')).toContainText('£92.50');
  });

  test('the supplier filter keeps that supplier', async ({page}) => {
    await getButton(page, 'Supplier').click();
    await page.getByRole('radio', {name: 'Harlow Butchers'}).click();

    await expect(getInvoiceRows(page)).toHaveText([/H-5521/]);
  });

  test('the status filter keeps that status', async ({page}) => {
    await getButton(page, 'Status').click();
    await page.getByRole('radio', {name: /^Review/}).click();

    await expect(getInvoiceRows(page)).toHaveText([/HF-10001/]);
  });

  test('a custom end date drops later invoices', async ({page, device}) => {
    await getButton(page, 'Dates').click();
    await page.getByRole('button', {name: /^To,/}).click();
    await device.pickDate(getMonthStart(-1));
    await getButton(page, 'Set date').click();
    await getButton(page, 'Apply dates').click();

    await expect(getInvoiceRows(page)).toHaveText([/H-5521/]);
  });

  test('"See all" on Home clears an earlier search', async ({page}) => {
    await page.getByRole('searchbox').fill('harlow');
    await openTab(page, 'Home');

    await getButton(page, 'See all invoices').click();

    await expect(page.getByRole('searchbox')).toHaveValue('');
  });

  test('a search survives a visit to another tab', async ({page}) => {
    await openTab(page, 'Home');
    await getButton(page, 'See all invoices').click();
    await page.getByRole('searchbox').fill('harlow');

    await openTab(page, 'Alerts');
    await openTab(page, 'Invoices');

    await expect(getInvoiceRows(page)).toHaveText([/H-5521/]);
  });
});

test('scrolling loads the invoices beyond the first page', async ({page, api, signIn}) => {
  await confirmPurchase(api, {number: 'OLDEST', date: getMonthStart(-3)});
  const {items} = await api.get('/suppliers');
  const invoice = buildInvoice({newSupplier: undefined, supplierId: items[0].id});
  await Promise.all(Array.from({length: 55}, () => api.post('/invoices', invoice)));
  await signIn();
  await openTab(page, 'Invoices');
  await getInvoiceRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', {name: /OLDEST/})).toBeVisible({timeout: 500});
  }).toPass();
});

test.describe('a swiped row', () => {
  test.beforeEach(async ({page, api, signIn}) => {
    await confirmPurchase(api, {number: '77310'});
    await signIn();
    await openTab(page, 'Invoices');
    await expect(page.getByRole('searchbox')).toBeVisible();
    await swipeLeft(getInvoiceRows(page));
  });

  test('is deleted after a confirmation that names it', async ({page, api}) => {
    await page.getByText('Delete', {exact: true}).click();
    await expect(page.getByText('Delete invoice 77310 from Dale Dairy?')).toBeVisible();
    await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();

    await expect(page.getByRole('heading', {name: 'No invoices yet'})).toBeVisible();
    await expect.poll(async () => (await api.get('/invoices')).items).toEqual([]);
  });

  test('opens for editing', async ({page}) => {
    await page.getByText('Edit', {exact: true}).click();

    await expect(page.getByRole('heading', {name: 'Edit invoice'})).toBeVisible();
  });
});
