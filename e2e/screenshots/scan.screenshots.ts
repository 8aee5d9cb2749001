import {EXTRACTION_TIMEOUT_MS} from '../../server/src/domain/limits';
import {
  getButton,
  openScan,
  SAMPLE_PHOTOS,
  scanPhoto,
  takePhotos,
  waitForReviewForm,
} from '../support/invoiceFlows';
import {expect, test} from '../support/screenshots';

test('camera', async ({page, signIn, captureScreen}) => {
  await signIn();
  await openScan(page);
  await takePhotos(page, 1);
  await captureScreen('camera');

  for (let count = 2; count <= 6; count++) await getButton(page, 'Take photo').click();
  await expect(page.getByText('An invoice can have up to 5 pages.')).toBeVisible();
  await captureScreen('page-limit');

  await getButton(page, 'Close').click();
  await captureScreen('discard');
});

test('restored scan', async ({page, signIn, captureScreen}) => {
  await signIn();
  await openScan(page);
  await takePhotos(page, 2);
  await page.reload();
  await expect(getButton(page, /^Finish your scan/)).toBeVisible();
  await captureScreen('unfinished-on-home');

  await getButton(page, /^Finish your scan/).click();
  await expect(page.getByText('Your unfinished scan was kept')).toBeVisible();
  await captureScreen('restored');
});

test('no camera', async ({page, device, signIn, captureScreen}) => {
  await device.setState({cameraPermission: 'denied'});
  await signIn();
  await openScan(page);
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen('permission-denied');

  await getButton(page, 'Close').click();
  await device.setState({cameraPermission: 'granted', isCameraAvailable: false});
  await openScan(page);
  const corruptFile = {
    name: 'delivery note.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  };
  await device.pickFiles(() => getButton(page, 'Choose a photo or PDF').click(), corruptFile);
  await expect(page.getByText(/That file is damaged/)).toBeVisible();
  await captureScreen('unavailable-and-corrupt-file');
});

test('processing', async ({page, device, signIn, captureScreen}) => {
  await signIn();
  await expect(getButton(page, 'Scan an invoice')).toBeVisible();
  await device.goOffline();
  await scanPhoto(page, device, SAMPLE_PHOTOS.menu);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await captureScreen('waiting');

  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route(/\/invoices\/[^/]+$/, route => release.then(() => route.fallback()));
  await device.goOnline();
  await expect(page.getByText('Reading', {exact: true})).toBeVisible();
  await captureScreen('reading');

  releaseRequests();
  await waitForReviewForm(page);
  await captureScreen('failed');
});

test('a late result', async ({page, device, signIn, captureScreen}) => {
  await signIn();
  await expect(getButton(page, 'Scan an invoice')).toBeVisible();
  await device.goOffline();
  await scanPhoto(page, device, SAMPLE_PHOTOS.produce);
  await getButton(page, 'Enter it myself').click();
  await device.goOnline();
  await expect(getButton(page, 'Use it')).toBeVisible({timeout: EXTRACTION_TIMEOUT_MS});
  await captureScreen('late-result');
});

test('rejected upload', async ({page, device, signIn, captureScreen}) => {
  await signIn();
  const corruptFile = {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4 truncated'),
  };
  await device.pickFiles(() => getButton(page, 'Choose a photo or PDF').click(), corruptFile);
  await expect(getButton(page, 'Change the pages')).toBeVisible();
  await captureScreen('rejected-upload');
});
