import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {
  buildInvoice,
  buildTomatoLine,
  closeLineEditor,
  getButton,
  getDate,
  getLineCard,
  openInvoice,
} from './support/invoiceFlows';

const CASE_LINE = {
  rawDescription: 'TOM VN CL1',
  quantity: '2',
  unit: 'case',
  unitPrice: '10.00',
  lineTotal: '20.00',
};

async function addFromPicker(page: Page, fieldName: RegExp, name: string) {
  await getButton(page, fieldName).click();
  await page.getByPlaceholder(/^Search or add/).fill(name);
  await getButton(page, `Add “${name}”`).click();
}

async function confirmInvoice(page: Page) {
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('Invoice confirmed')).toBeVisible();
}

test('the next invoice takes the product and the pack size of a correction', async ({page, api, signIn}) => {
  const laterLine = {...CASE_LINE, unitPrice: '11.00', lineTotal: '22.00'};
  await api.post('/invoices', buildInvoice({lines: [CASE_LINE]}));
  // Saved with no product or pack size, so that each fetch matches its line again.
  await api.post(
    '/invoices',
    buildInvoice({number: 'HF-2', date: getDate(), total: '22.00', lines: [laterLine]}),
  );
  await signIn();
  await openInvoice(page, /HF-10001/);
  await getLineCard(page, 'TOM VN CL1').click();
  await addFromPicker(page, /^Product/, 'Vine tomatoes');
  await page.getByLabel('Each holds').fill('5 kg');
  await closeLineEditor(page);
  await confirmInvoice(page);
  await getButton(page, 'Done').click();

  await openInvoice(page, /HF-2/);

  await expect(getLineCard(page, 'Vine tomatoes')).toContainText(/2\scases of 5\skg.*10\.0%/);
});

test.describe('known products in new pack sizes', () => {
  test.beforeEach(async ({page, api, signIn}) => {
    const names = ['Tomatoes', 'Onions'];
    await api.createConfirmedInvoice(
      buildInvoice({total: '40.00', lines: names.map(rawDescription => buildTomatoLine({rawDescription}))}),
    );
    const invoice = buildInvoice({
      number: 'HF-2',
      date: getDate(),
      total: '40.00',
      lines: names.map(name => ({...CASE_LINE, rawDescription: `${name} 4kg`})),
    });
    await api.createDraftInvoice(invoice);
    await signIn();
    await openInvoice(page, /HF-2/);
  });

  test('are compared after one tap on Accept all', async ({page}) => {
    await getButton(page, 'Accept all').click();
    await confirmInvoice(page);

    await expect(page.getByText('2 price rises')).toBeVisible();
  });

  test('are not reported as free of rises while their sizes are missing', async ({page}) => {
    await confirmInvoice(page);

    await expect(page.getByText('No price rises to flag.')).toBeHidden();
  });

  test('can be accepted from Invoice detail after Confirm', async ({page}) => {
    await confirmInvoice(page);

    await page.getByRole('button', {name: /2 prices couldn’t be compared/}).click();
    await getButton(page, 'Accept all').click();
    await getButton(page, 'Save').click();

    await expect(page.getByText('2 price rises')).toBeVisible();
  });
});

test('Confirm creates a supplier that was named in the picker', async ({page, api, signIn}) => {
  await api.createDraftInvoice(buildInvoice());
  await signIn();
  await openInvoice(page, /Hartley/);
  await page
    .getByRole('button', {name: /HF-10001 ·.*£20\.00$/})
    .last()
    .click();

  await addFromPicker(page, /^Supplier, /, 'Dale Dairy');
  await confirmInvoice(page);

  expect((await api.get('/suppliers')).items).toMatchObject([{name: 'Dale Dairy'}]);
});

test('a product added offline for a return syncs before its invoice', async ({page, api, device, signIn}) => {
  const line = buildTomatoLine({kind: 'credit', lineTotal: '-20.00'});
  const {id} = await api.post('/invoices', buildInvoice({total: '-20.00', lines: [line]}));
  await signIn();
  await openInvoice(page, /Hartley/);
  await getLineCard(page, 'Tomatoes').click();
  await device.goOffline();
  await addFromPicker(page, /^Product/, 'Plum tomatoes');
  await page.getByRole('radio', {name: /^(kg|Kilo)/}).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await closeLineEditor(page);
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await device.goOnline();

  await expect
    .poll(() => api.get(`/invoices/${id}`))
    .toMatchObject({status: 'confirmed', lines: [{product: {name: 'Plum tomatoes', baseUnit: 'kg'}}]});
});
