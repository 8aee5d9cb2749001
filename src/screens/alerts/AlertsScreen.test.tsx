import {screen, waitFor} from '@testing-library/react-native';
import {createFixture, createPage} from '../../../jest/fixtures';
import {renderApp} from '../../../jest/renderApp';
import {StubServer} from '../../../jest/StubServer';
import type {PriceAlert} from '../../services/generatedApi';

const CREATED_AT = '2026-03-02T09:00:00.000Z';

function createAlert(fields: Partial<PriceAlert> = {}) {
  const date = new Date().toISOString().slice(0, 10);
  return createFixture<PriceAlert>('PriceAlert', {
    productName: 'Butter',
    date,
    createdAt: CREATED_AT,
    ...fields,
  });
}

async function openAlerts(alerts: PriceAlert[]) {
  const page = {...createPage(alerts), unreadAlertCount: alerts.length, latestUnreadCreatedAt: CREATED_AT};
  const app = await renderApp({server: new StubServer().on('listAlerts', page)});
  await app.openTab('Alerts');
  await screen.findByText('Butter');
  return app;
}

it('shows prices per gram as prices per kg', async () => {
  await openAlerts([createAlert({baseUnit: 'g', previousPrice: '0.0072', newPrice: '0.0081'})]);

  expect(screen.getByText('£7.20')).toBeOnTheScreen();
  expect(screen.getByText('£8.10/kg')).toBeOnTheScreen();
});

it('names a cheaper supplier with the date of its price', async () => {
  const cheaperSupplier = {
    supplierId: 'supplier-2',
    supplierName: 'Moor Farm',
    normalizedPrice: '7.45',
    date: '2020-01-04',
  };

  await openAlerts([createAlert({baseUnit: 'kg', cheaperSupplier})]);

  expect(screen.getByText('Moor Farm: £7.45 on 4 Jan 2020')).toBeOnTheScreen();
});

it('marks all as read offline, and sends that on reconnecting', async () => {
  const {server, user, goOffline, goOnline} = await openAlerts([createAlert()]);
  await goOffline();

  await user.press(screen.getByRole('button', {name: 'Mark all as read'}));
  expect(await screen.findByRole('button', {name: /^Unread$/})).toBeOnTheScreen();
  await goOnline();

  await waitFor(() =>
    expect(server.getRequests('markAllAlertsRead')).toMatchObject([{body: {createdUntil: CREATED_AT}}]),
  );
});

it('leaves cached alerts without a monthly cost out of Biggest cost when offline', async () => {
  const {user, goOffline} = await openAlerts([
    createAlert({monthlyCost: '9'}),
    createAlert({productName: 'Cream', monthlyCost: null}),
  ]);
  await goOffline();

  await user.press(screen.getByRole('button', {name: 'Biggest cost'}));

  expect(screen.getByText('Butter')).toBeOnTheScreen();
  expect(screen.queryByText('Cream')).toBeNull();
});
