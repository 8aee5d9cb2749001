import {screen, waitFor} from '@testing-library/react-native';
import {createFixture} from '../../../jest/fixtures';
import {renderApp} from '../../../jest/renderApp';
import {StubServer} from '../../../jest/StubServer';
import type {Report} from '../../services/generatedApi';

const REPORT = createFixture<Report>('Report', {
  group: 'month',
  currencies: ['GBP'],
  rows: [
    {key: '2026-02', label: '2026-02', lineTotalSum: '100.00', invoiceTotalSum: '120.00'},
    {key: '2026-03', label: '2026-03', lineTotalSum: '40.00', invoiceTotalSum: '48.00'},
  ],
  totals: {lineTotalSum: '140.00', invoiceTotalSum: '168.00'},
});

async function openReports() {
  const app = await renderApp({server: new StubServer().on('getReport', REPORT)});
  await app.openTab('Reports');
  await screen.findByText('£168.00');

  async function exportLines() {
    await app.user.press(screen.getByRole('button', {name: 'Export'}));
    await app.user.press(await screen.findByText('Invoice lines'));
  }

  return {...app, exportLines};
}

it("shows a pressed bar's goods and tax", async () => {
  const {user} = await openReports();

  await user.press(screen.getByRole('button', {name: 'February 2026, £120.00'}));

  expect(screen.getByText('Goods £100.00 · tax £20.00')).toBeOnTheScreen();
});

it('has no currency filter when there is one currency', async () => {
  await openReports();

  expect(screen.queryByRole('button', {name: /^Currency/})).toBeNull();
});

it('requests whole years until a period is chosen', async () => {
  const {server, user} = await openReports();

  await user.press(screen.getByRole('radio', {name: 'Year'}));

  await waitFor(() => expect(server.getRequests('getReport').at(-1)).toMatchObject({group: 'year'}));
  expect(server.getRequests('getReport').at(-1)?.from).toBeUndefined();
});

it("shares the downloaded file, requested in the phone's locale", async () => {
  const {device, exportLines} = await openReports();
  const downloadFile = jest.spyOn(device.fileStore, 'downloadFile');

  await exportLines();

  await waitFor(() =>
    expect(device.controls.getState().sharedItems).toMatchObject([
      {name: expect.stringMatching(/^The Copper Pot invoice lines .+\.csv$/), mimeType: 'text/csv'},
    ]),
  );
  expect(downloadFile.mock.calls[0][0].url).toContain('locale=en-GB');
});

it('says that an export needs a connection', async () => {
  const {goOffline, exportLines} = await openReports();
  await goOffline();

  await exportLines();

  expect(await screen.findByText('Connect to the internet to export.')).toBeOnTheScreen();
});
