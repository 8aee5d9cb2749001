import {screen, waitFor} from '@testing-library/react-native';
import {createStubDevice} from '../../../dev/device/createStubDevice';
import {APP_SETTINGS_URL, type StubState} from '../../../dev/device/stubState';
import {createFixture} from '../../../jest/fixtures';
import {createInvoice, findButton} from '../../../jest/invoiceFixtures';
import {renderApp} from '../../../jest/renderApp';
import {StubServer} from '../../../jest/StubServer';
import {MAX_FILE_BYTES} from '../../domain';
import type {InvoiceSummary} from '../../services/generatedApi';

const PDF_FILE = {
  uri: 'file:///tmp/invoice.pdf',
  name: 'invoice.pdf',
  mimeType: 'application/pdf',
  byteCount: 1000,
};

/** Accepts an upload, and has read it by the next request. */
function createExtractingServer() {
  const server: StubServer = new StubServer()
    .on('createInvoice', ({body}) =>
      createInvoice({id: body.id, status: 'processing', supplier: null, lines: []}),
    )
    .on('getInvoice', ({id}) => createInvoice({id}))
    .on('listInvoices', () => ({
      nextCursor: null,
      items: server.getRequests('createInvoice').map(({body}) =>
        createFixture<InvoiceSummary>('InvoiceSummary', {
          id: body.id,
          status: 'review',
          supplierName: 'Dale Dairy',
        }),
      ),
    }));
  return server;
}

function renderHome(state: Partial<StubState> = {}) {
  return renderApp({server: createExtractingServer(), device: createStubDevice(state)});
}

async function openScan(state?: Partial<StubState>) {
  const app = await renderHome(state);
  await app.user.press(await findButton('Scan an invoice'));
  return app;
}

async function openScanWithPhoto() {
  const app = await openScan();
  await app.user.press(await findButton('Take photo'));
  await findButton('Remove page 1');
  return app;
}

async function scanOffline() {
  const app = await openScan();
  await app.goOffline();
  await app.user.press(await findButton('Take photo'));
  await app.user.press(await findButton('Done (1)'));
  await screen.findByText('Waiting for a connection');
  return app;
}

it('opens Review with the lines once the photo is read', async () => {
  const {user} = await openScan();

  await user.press(await findButton('Take photo'));
  await user.press(await findButton('Done (1)'));

  expect(await findButton(/Tomatoes/)).toBeOnTheScreen();
});

it('acceptance 11: lists an offline scan as processing, and as review after reconnecting', async () => {
  const {user, openTab, goOnline} = await scanOffline();
  await user.press(await findButton('Done'));
  await openTab('Invoices');
  expect(await findButton(/New scan/)).toHaveTextContent(/Processing/);

  await goOnline();

  expect(await findButton(/Dale Dairy/)).toHaveTextContent(/Review/);
});

it('acceptance 11: uploads an offline scan after a restart while offline', async () => {
  const {restart, openTab, goOnline} = await scanOffline();
  await restart();
  await openTab('Invoices');
  expect(await findButton(/New scan/)).toHaveTextContent(/Processing/);

  await goOnline();

  expect(await findButton(/Dale Dairy/)).toHaveTextContent(/Review/);
});

it('deletes the photo of a scan that is deleted before its upload', async () => {
  const {user, device} = await scanOffline();

  await user.press(await findButton('Delete scan'));
  await user.press(await findButton('Delete'));

  await waitFor(() => expect(device.controls.getStoredPaths()).toEqual([]));
});

it('uploads only the pages that were not removed', async () => {
  const {user, server} = await openScan();
  await user.press(await findButton('Take photo'));
  await user.press(await findButton('Take photo'));

  await user.press(await findButton('Remove page 2'));
  await user.press(await findButton('Done (1)'));

  await waitFor(() =>
    expect(server.getRequests('createInvoice')).toMatchObject([{body: {pages: ['pages/1']}}]),
  );
});

it('asks before leaving with a photo', async () => {
  const {user} = await openScanWithPhoto();

  await user.press(await findButton('Close'));

  expect(await screen.findByText('Discard 1 page?')).toBeOnTheScreen();
});

it('deletes the photo of a discarded scan', async () => {
  const {user, device} = await openScanWithPhoto();

  await user.press(await findButton('Close'));
  await user.press(await findButton('Discard'));

  await waitFor(() => expect(device.controls.getStoredPaths()).toEqual([]));
});

it('uploads a photo that was taken before a restart', async () => {
  const {user, server, restart} = await openScanWithPhoto();
  await restart();

  await user.press(await findButton('Scan an invoice'));
  await user.press(await findButton('Done (1)'));

  await waitFor(() =>
    expect(server.getRequests('createInvoice')).toMatchObject([{body: {pages: ['pages/1']}}]),
  );
});

it('leads from Home to a scan that a restart interrupted', async () => {
  const {user, restart} = await openScanWithPhoto();
  await restart();

  await user.press(await findButton(/Finish your scan/));

  expect(await findButton('Done (1)')).toBeOnTheScreen();
});

it('starts the next scan without the pages of an uploaded one', async () => {
  const {user, restart} = await openScanWithPhoto();
  await user.press(await findButton('Done (1)'));
  await findButton('Confirm');
  await restart();

  await user.press(await findButton(/^Scan( an invoice)?$/));

  expect(await screen.findByText('Fit the whole page inside the frame')).toBeOnTheScreen();
});

it('links to the settings when the permission request is refused', async () => {
  const {user, device} = await openScan({permissionResponse: 'denied'});

  await user.press(await findButton('Open settings'));

  expect(device.controls.getState().openedUrls).toEqual([APP_SETTINGS_URL]);
});

it('takes a file from Home to Review without asking for the camera', async () => {
  const {user, device} = await renderHome({pickedFiles: [PDF_FILE]});

  await user.press(await findButton('Choose a photo or PDF'));

  await findButton('Confirm');
  expect(device.controls.getState().cameraPermission).toBe('undetermined');
});

it('opens Review for a PDF from Files without Done', async () => {
  const {user} = await openScan({pickedFiles: [PDF_FILE]});

  await user.press(await findButton('Files'));

  expect(await findButton('Confirm')).toBeOnTheScreen();
});

it.each([
  ['an oversized file', [{...PDF_FILE, byteCount: MAX_FILE_BYTES + 1}], 'A file can be up to 20 MB.'],
  ['a spreadsheet', [{...PDF_FILE, mimeType: 'text/csv'}], /Choose a photo \(JPEG/],
  ['six files', Array(6).fill(PDF_FILE), 'An invoice can have up to 5 pages.'],
])('refuses %s with the cause', async (_name, pickedFiles, message) => {
  const {user} = await openScan({pickedFiles});

  await user.press(await findButton('Files'));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
