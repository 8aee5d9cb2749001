import {renderInvoicePdf} from '../server/dev/documents/renderInvoice';
import {createProduceInvoice} from '../server/dev/documents/samples/sampleDocuments';
import {expect, test} from './support/fixtures';
import {
  buildInvoice,
  buildTomatoLine,
  closeLineEditor,
  getButton,
  getDate,
  getLineCard,
  openInvoice,
  openManualEntry,
  scanPdf,
  waitForReviewForm,
} from './support/invoiceFlows';

const PRODUCE_INVOICE = createProduceInvoice('HF-10001', getDate(-1), '2.00');

async function setTomatoField(page, label: string, value: string) {
  await getLineCard(page, 'Tomatoes').click();
  await page.getByLabel(label).fill(value);
  await closeLineEditor(page);
}

test('acceptance 7: quantity 0 blocks Confirm and highlights the line', async ({page, api, signIn}) => {
  const {id} = await api.createDraftInvoice(buildInvoice());
  await signIn();
  await openInvoice(page, /Hartley/);
  await setTomatoField(page, 'Quantity', '0');

  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Correct line 1')).toBeVisible();
  await expect(getLineCard(page, 'Tomatoes')).toContainText('Quantity must be more than 0.');
  expect((await api.get(`/invoices/${id}`)).status).toBe('review');
});

test('Confirm scrolls to an invalid line far down a long invoice', async ({page, api, signIn}) => {
  const lines = Array.from({length: 100}, (_, index) =>
    buildTomatoLine({rawDescription: `Item ${index + 1}`, quantity: index === 79 ? '0' : '10'}),
  );
  await api.createDraftInvoice(buildInvoice({lines, total: '2000.00'}));
  await signIn();
  await openInvoice(page, /Hartley/);

  await getButton(page, 'Confirm').click();

  await expect(getLineCard(page, 'Item 80')).toBeInViewport();
});

test('a future date blocks Confirm with a message beside the field', async ({page, api, signIn}) => {
  const {id} = await api.createDraftInvoice(buildInvoice({date: getDate(3)}));
  await signIn();
  await openInvoice(page, /Hartley/);

  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Check the date')).toBeVisible();
  await expect(page.getByText('The date can’t be in the future.')).toBeInViewport();
  expect((await api.get(`/invoices/${id}`)).status).toBe('review');
});

test('Confirm scrolls to an invalid total that is below the fold', async ({page, api, signIn}) => {
  const lines = Array.from({length: 10}, () => buildTomatoLine());
  await api.createDraftInvoice(buildInvoice({lines, total: null}));
  await page.setViewportSize({width: 320, height: 420});
  await signIn();
  await openInvoice(page, /Hartley/);
  await page.getByLabel('Total', {exact: true}).fill('1.2.3');
  await getButton(page, 'Hide invoice details').click();

  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Enter a number, such as 12.50.')).toBeInViewport();
});

test('edits survive a restart', async ({page, api, signIn}) => {
  await api.createDraftInvoice(buildInvoice());
  await signIn();
  await openInvoice(page, /Hartley/);
  await setTomatoField(page, 'Quantity', '12');

  await page.reload();
  await openInvoice(page, /Hartley/);

  await expect(getLineCard(page, 'Tomatoes')).toContainText('12 kg × £2.00');
});

test('a repeated invoice number links to the earlier invoice', async ({page, api, signIn}) => {
  await api.createConfirmedInvoice(buildInvoice());
  await api.createDraftInvoice(buildInvoice({number: 'HF-2'}));
  await signIn();
  await openInvoice(page, /HF-2/);
  await page.getByRole('button', {name: /HF-2 ·/}).click();

  await page.getByLabel('Invoice number').fill('hf 10001');
  await page.getByRole('button', {name: /You may already have this invoice/}).click();

  await expect(getButton(page, 'Edit invoice')).toBeVisible();
});

test('an accepted pack size gives a price per kg', async ({page, api, signIn}) => {
  const {invoice} = await api.createConfirmedInvoice(buildInvoice());
  const line = {
    rawDescription: 'Tomatoes 6x2.5kg',
    productId: invoice.lines[0].productId,
    quantity: '1',
    unit: 'case',
    unitPrice: '33.00',
    lineTotal: '33.00',
  };
  await api.post('/invoices', buildInvoice({number: 'HF-2', date: getDate(), total: '33.00', lines: [line]}));
  await signIn();
  await openInvoice(page, /HF-2/);

  await getButton(page, 'Each case holds 15 kg').click();
  await getButton(page, 'Confirm').click();

  await expect(page.getByText(/£2\.00\s→\s£2\.20\/kg/).last()).toBeVisible();
});

test('a delivery fee in the totals block explains the difference', async ({page, device, signIn}) => {
  await signIn();
  await scanPdf(page, device, await renderInvoicePdf({...PRODUCE_INVOICE, deliveryFee: '7.50'}));
  await waitForReviewForm(page);

  await getButton(page, 'Add as a line').click();

  await expect(page.getByText('Lines match the total')).toBeVisible();
});

test('an invoice printed in another currency is confirmed in the chosen one', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await signIn();
  await scanPdf(page, device, await renderInvoicePdf({...PRODUCE_INVOICE, currency: 'EUR'}));
  await waitForReviewForm(page);

  await getButton(page, 'Use EUR').click();
  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Invoice confirmed')).toBeVisible();
  expect((await api.get('/invoices')).items).toMatchObject([{currency: 'EUR'}]);
});

test('a page that was seen once opens offline after a restart', async ({page, device, signIn}) => {
  await signIn();
  await scanPdf(page, device, await renderInvoicePdf(PRODUCE_INVOICE));
  await expect(getButton(page, 'Open page 1 of 1').locator('img')).toBeAttached({timeout: 60_000});
  await getButton(page, 'Back').click();
  await openInvoice(page, /Hartley/);
  await device.goOffline();

  await page.reload();
  await openInvoice(page, /Hartley/);
  await getButton(page, 'Open page 1 of 1').click();

  await expect(page.getByRole('img', {name: 'Invoice page'}).first()).toBeVisible();
});

test('an invoice typed offline creates its supplier and product on reconnecting', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await signIn();
  await openManualEntry(page);
  await device.goOffline();
  await getButton(page, /^Supplier,/).click();
  await page.getByRole('searchbox', {name: 'Search or add a supplier'}).fill('Moor Farm');
  await getButton(page, 'Add “Moor Farm”').click();
  await getButton(page, 'Today').click();
  await getButton(page, 'Add line').click();
  await page.getByLabel('On the invoice').fill('BUTTER 250G');
  await page.getByLabel('Quantity').fill('4');
  await page.getByLabel('Unit price').fill('2');
  await closeLineEditor(page);
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await device.goOnline();

  await expect(page.getByText('Invoice confirmed')).toBeVisible();
  expect((await api.get('/products')).items).toMatchObject([
    {name: 'Butter', baseUnit: 'kg', lastPrice: {supplierName: 'Moor Farm'}},
  ]);
});

test('Save for later stores an unfinished review on the server', async ({page, api, signIn}) => {
  const {id} = await api.createDraftInvoice(buildInvoice());
  await signIn();
  await openInvoice(page, /Hartley/);
  await setTomatoField(page, 'Quantity', '0');

  await getButton(page, 'More actions').click();
  await page.getByText('Save for later').click();

  await expect(page.getByText('Invoice saved')).toBeVisible();
  const {status, lines} = await api.get(`/invoices/${id}`);
  expect([status, Number(lines[0].quantity)]).toEqual(['review', 0]);
});

test('edits to an invoice that a colleague deleted can be confirmed as a new one', async ({
  page,
  api,
  signIn,
}) => {
  const {id} = await api.createDraftInvoice(buildInvoice());
  await signIn();
  await openInvoice(page, /Hartley/);
  await setTomatoField(page, 'Quantity', '12');
  await api.delete(`/invoices/${id}`);
  await getButton(page, 'Confirm').click();

  await getButton(page, 'Keep as new').click();
  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Invoice confirmed')).toBeVisible();
  await expect(getLineCard(page, 'Tomatoes')).toContainText('12 kg');
});

test.describe('after a colleague changed the invoice', () => {
  test.beforeEach(async ({page, api, signIn}) => {
    const {id, version} = await api.createDraftInvoice(buildInvoice());
    await signIn();
    await openInvoice(page, /Hartley/);
    await setTomatoField(page, 'Quantity', '12');
    await api.patch(`/invoices/${id}`, {
      version,
      lines: [buildTomatoLine({quantity: '5', lineTotal: '10.00'})],
    });
  });

  test('the user can keep their own version', async ({page}) => {
    await getButton(page, 'Confirm').click();

    await page.getByText('Keep mine').click();

    await expect(page.getByText('Invoice confirmed')).toBeVisible();
    await expect(getLineCard(page, 'Tomatoes')).toContainText('12 kg');
  });

  test('the user can take the other version', async ({page}) => {
    await getButton(page, 'Confirm').click();

    await page.getByText('Keep theirs').click();

    await expect(getLineCard(page, 'Tomatoes')).toContainText('5 kg');
  });

  test('a confirmation that is refused later reopens from Waiting to sync with its edits', async ({
    page,
    device,
  }) => {
    await device.goOffline();
    await getButton(page, 'Confirm').click();
    await getButton(page, 'Done').click();
    await device.goOnline();

    await page
      .getByRole('button', {name: /1 change couldn’t be saved/})
      .last()
      .click();
    await page.getByRole('button', {name: /^Edit/}).click();

    await expect(getLineCard(page, 'Tomatoes')).toContainText('12 kg');
  });
});
