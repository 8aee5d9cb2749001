import {createRequire} from 'node:module';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {EXTRACTION_TIMEOUT_MS} from '../server/src/domain/limits';
import {expect, test} from './support/fixtures';
import {
  getButton,
  getLineCard,
  openScan,
  openTab,
  SAMPLE_PHOTOS,
  scanPdf,
  scanPhoto,
  takePhotos,
  waitForReviewForm,
} from './support/invoiceFlows';

const PdfDocument = createRequire(path.resolve('server/package.json'))('pdfkit');

function createBlankPdf(pageCount: number, options = {}) {
  const document = new PdfDocument(options);
  for (let pageNumber = 2; pageNumber <= pageCount; pageNumber++) document.addPage();
  document.end();
  return buffer(document);
}

async function scanOffline(page, device) {
  await expect(getButton(page, 'Scan an invoice')).toBeVisible();
  await device.goOffline();
  await scanPhoto(page, device, SAMPLE_PHOTOS.produce);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await getButton(page, 'Done').click();
}

async function expectInvoiceRow(page, name: RegExp) {
  await openTab(page, 'Invoices');
  await expect(page.getByRole('button', {name}).last()).toBeVisible({timeout: EXTRACTION_TIMEOUT_MS});
}

test('acceptance 2: a clear invoice shows its 3 lines with quantities and prices', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await api.post('/suppliers', {name: 'Hartley Fresh Produce Ltd'});
  await signIn();

  await scanPhoto(page, device, SAMPLE_PHOTOS.produce);
  await waitForReviewForm(page);

  await expect(page.getByRole('heading', {name: '3 lines'})).toBeVisible();
  await expect(getLineCard(page, 'Tomatoes')).toContainText('10 kg × £2.00');
  await expect(getLineCard(page, 'Red onions')).toContainText('5 kg × £1.20');
  await expect(getLineCard(page, 'Iceberg lettuce')).toContainText('12 × £0.85');
});

test('acceptance 11: an offline scan is listed as processing, and reaches review on reconnecting', async ({
  page,
  device,
  signIn,
}) => {
  await signIn();

  await scanOffline(page, device);
  await expectInvoiceRow(page, /New scan.*Processing/);

  await device.goOnline();

  await expectInvoiceRow(page, /Hartley Fresh Produce.*Review/);
});

test('acceptance 11: an offline scan survives a restart while offline', async ({page, device, signIn}) => {
  await signIn();
  await scanOffline(page, device);

  await page.reload();
  await expectInvoiceRow(page, /New scan.*Processing/);

  // A document that was loaded offline may not call a loopback server, so the app is closed and opened again.
  await page.goto('/samples.json');
  await device.goOnline();
  await page.goto('/');

  await expectInvoiceRow(page, /Hartley Fresh Produce.*Review/);
});

test('a photo that is no invoice fails, and offers Retry and an empty form', async ({
  page,
  device,
  signIn,
}) => {
  await signIn();

  await scanPhoto(page, device, SAMPLE_PHOTOS.menu);
  await waitForReviewForm(page);

  await expect(page.getByRole('alert').filter({hasText: 'No invoice found'})).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getButton(page, 'Add line')).toBeVisible();
});

test('a corrupt image is refused by name, and the photo taken before it stays', async ({
  page,
  device,
  signIn,
}) => {
  await signIn();
  await openScan(page);
  await takePhotos(page, 1);

  await device.pickFiles(() => getButton(page, 'Files').click(), {
    name: 'page-2.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });

  await expect(page.getByRole('alert')).toContainText(/“page-2.jpg” wasn’t added.*damaged/);
  await expect(getButton(page, 'Done (1)')).toBeVisible();
});

test('a sixth page is refused with the limit', async ({page, signIn}) => {
  await signIn();
  await openScan(page);
  await takePhotos(page, 5);

  await getButton(page, 'Take photo').click();

  await expect(page.getByRole('alert')).toContainText('An invoice can have up to 5 pages.');
  await expect(getButton(page, 'Done (5)')).toBeVisible();
});

test('a PDF of six pages is refused with the limit', async ({page, device, signIn}) => {
  await signIn();

  await scanPdf(page, device, await createBlankPdf(6));

  await expect(page.getByText('An invoice can have up to 5 pages.').last()).toBeVisible();
});

test('an encrypted PDF is refused with the cause', async ({page, device, signIn}) => {
  await signIn();

  await scanPdf(page, device, await createBlankPdf(1, {userPassword: 'secret'}));

  await expect(page.getByText(/That PDF is protected by a password/).last()).toBeVisible();
});

test('a refused upload is read once its pages are replaced', async ({page, device, signIn}) => {
  await signIn();
  await scanPdf(page, device, await createBlankPdf(6));
  await getButton(page, 'Change the pages').click();
  await getButton(page, 'Remove page 1').click();
  await takePhotos(page, 1);

  await getButton(page, 'Done (1)').click();
  await waitForReviewForm(page);

  await expect(page.getByRole('heading', {name: '3 lines'})).toBeVisible();
});
