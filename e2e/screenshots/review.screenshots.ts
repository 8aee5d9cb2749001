import {renderInvoicePdf} from '../../server/dev/documents/renderInvoice';
import {createWholesaleInvoice} from '../../server/dev/documents/samples/sampleDocuments';
import {
  buildInvoice,
  buildTomatoLine,
  closeLineEditor,
  getButton,
  getDate,
  getLineCard,
  openInvoice,
  openManualEntry,
  openScan,
  SAMPLE_PHOTOS,
  scanPdf,
  scanPhoto,
  waitForReviewForm,
} from '../support/invoiceFlows';
import {expect, test} from '../support/screenshots';

const LONG_NAME = 'Hand-dived Orkney king scallops in the half shell, extra large';

test('a rise, from scan to detail', async ({page, api, device, signIn, captureScreen}) => {
  await api.createConfirmedInvoice(buildInvoice());
  await signIn();
  await scanPhoto(page, device, SAMPLE_PHOTOS.laterProduce);
  await waitForReviewForm(page);
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await captureScreen('clean');

  await getLineCard(page, 'Tomatoes').click();
  await captureScreen('line-editor');
  await getButton(page, 'Product, Tomatoes').click();
  await captureScreen('product-picker');
  await page.getByRole('radio', {name: /^Tomatoes/}).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await closeLineEditor(page);

  await getLineCard(page, 'Red onions').click();
  await captureScreen('line-editor-new-product');
  await getButton(page, 'Rename product').click();
  await captureScreen('rename-product');
  await getButton(page, 'Use this name').click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await closeLineEditor(page);

  await getButton(page, 'Open page 1 of 1').click();
  await captureScreen('page-viewer');
  await getButton(page, 'Close').click();

  await getButton(page, 'Confirm').click();
  await expect(page.getByText('1 price rise')).toBeVisible();
  await captureScreen('detail-confirmed');
  await getButton(page, 'Delete invoice').click();
  await captureScreen('detail-delete');
});

test('flags', async ({page, api, device, signIn, captureScreen}) => {
  const invoice = {...createWholesaleInvoice(getDate(-1)), deliveryFee: '7.50'};
  invoice.lines[1].lineTotal = '128.40';
  const lines = [
    buildTomatoLine({rawDescription: 'Chopped tomatoes'}),
    buildTomatoLine({rawDescription: 'Strong flour'}),
  ];
  await api.createConfirmedInvoice(
    buildInvoice({newSupplier: {name: invoice.supplier.name}, number: invoice.number, lines}),
  );
  await signIn();
  await openScan(page);
  await device.pickFiles(() => getButton(page, 'Files').click(), {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: await renderInvoicePdf(invoice),
  });
  await waitForReviewForm(page);
  await captureScreen('flags');

  await getButton(page, /^To check/).click();
  await getLineCard(page, 'Chopped tomatoes').click();
  await captureScreen('line-editor-pack');
  await getButton(page, 'Next line').click();
  await getButton(page, 'Discount, fee or return').click();
  await captureScreen('line-editor-mismatch');
  await closeLineEditor(page);

  await getButton(page, 'More actions').click();
  await captureScreen('menu');
});

test('new pack sizes', async ({page, api, signIn, captureScreen}) => {
  const lines = ['Tomatoes', 'Onions'].map(rawDescription => buildTomatoLine({rawDescription}));
  await api.createConfirmedInvoice(buildInvoice({total: '40.00', lines}));
  const caseLines = lines.map(line => ({
    ...line,
    rawDescription: `${line.rawDescription} 4kg`,
    unit: 'case',
  }));
  await api.createDraftInvoice(
    buildInvoice({number: 'HF-2', date: getDate(), total: '40.00', lines: caseLines}),
  );
  await signIn();
  await openInvoice(page, /HF-2/);
  await expect(getButton(page, 'Accept all')).toBeVisible();
  await captureScreen('pack-offers');

  await getButton(page, 'Confirm').click();
  await expect(page.getByText('2 prices couldn’t be compared')).toBeVisible();
  await captureScreen('detail-uncompared');
});

test('a difference from the total, and a deleted invoice', async ({page, api, signIn, captureScreen}) => {
  const {id} = await api.createDraftInvoice(buildInvoice({tax: '4.00'}));
  await signIn();
  await openInvoice(page, /Hartley/);
  await expect(page.getByText('Do these prices include tax?')).toBeVisible();
  await captureScreen('tax-included');

  await getLineCard(page, 'Tomatoes').click();
  await page.getByLabel('Quantity').fill('12');
  await closeLineEditor(page);
  await api.delete(`/invoices/${id}`);
  await getButton(page, 'Confirm').click();
  await expect(getButton(page, 'Keep as new')).toBeVisible();
  await captureScreen('deleted-and-difference');
});

test('another currency and a future date', async ({page, api, device, signIn, captureScreen}) => {
  await api.post('/suppliers', {name: 'Dale Dairy'});
  await signIn();
  await scanPdf(
    page,
    device,
    await renderInvoicePdf({...createWholesaleInvoice(getDate(40)), currency: 'EUR'}),
  );
  await waitForReviewForm(page);
  await captureScreen('header-flags');
  await getButton(page, /^Supplier,/).click();
  await captureScreen('supplier-picker');
});

test('detail loading and failing', async ({page, api, signIn, captureScreen}) => {
  const {invoice} = await api.createConfirmedInvoice(buildInvoice());
  await signIn();
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(`**/invoices/${invoice.id}`, route => failure.then(() => route.abort()));
  await openInvoice(page, /Hartley/);
  await captureScreen('detail-loading');
  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('detail-error');
});

test('manual entry', async ({page, signIn, captureScreen}) => {
  await signIn();
  await openManualEntry(page);
  await captureScreen('manual-empty');
  await getButton(page, 'Confirm').click();
  await captureScreen('manual-invalid');
  await getButton(page, 'Add line').click();
  await getButton(page, 'Next line').click();
  await captureScreen('line-editor-invalid');
});

test('extremes, conflict and offline', async ({page, api, device, signIn, captureScreen}) => {
  const lines = [
    buildTomatoLine({
      rawDescription: LONG_NAME,
      quantity: '1250',
      unitPrice: '1899.9999',
      lineTotal: '2374999.88',
    }),
    buildTomatoLine({quantity: '0'}),
    buildTomatoLine({rawDescription: 'Empty crates', kind: 'credit', unit: 'unit', lineTotal: '-20.00'}),
  ];
  const draft = await api.createDraftInvoice(
    buildInvoice({newSupplier: {name: LONG_NAME}, tax: '474999.98', total: '2849999.86', lines}),
  );
  await signIn();
  await openInvoice(page, /Orkney/);
  await getButton(page, 'Confirm').click();
  await captureScreen('extremes-invalid');

  await getLineCard(page, 'Tomatoes').click();
  await page.getByLabel('Quantity').fill('10');
  await closeLineEditor(page);
  await api.patch(`/invoices/${draft.id}`, {version: draft.version, number: 'HF-2'});
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('Keep mine')).toBeVisible();
  await captureScreen('conflict');

  await getButton(page, 'Close').click();
  await device.goOffline();
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await captureScreen('detail-queued');
});
