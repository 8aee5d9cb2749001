import {act, waitFor} from '@testing-library/react-native';
import {createAccount, createBusiness, createFixture} from '../../../jest/fixtures';
import {renderBusinessHook} from '../../../jest/renderBusinessHook';
import {StubServer} from '../../../jest/StubServer';
import {createStubDevice} from '../../../dev/device/createStubDevice';
import {clearCachedData} from '../../runtime/clearUserData';
import type {PriceAlert} from '../../services/generatedApi';
import {cacheInvalidated} from '../../sync/syncSlice';
import {preferencesChanged} from '../preferences/preferencesSlice';
import {useAlertNotifications} from './useAlertNotifications';

/** Lets the stub server's replies, and the work that follows them, finish. */
const SETTLE_DELAY_MS = 50;

function createTestContext({businesses = [createBusiness()], device = createStubDevice()} = {}) {
  const alerts: PriceAlert[] = [];
  const server = new StubServer(createAccount({businesses})).on(
    'listAlerts',
    ({businessId, createdAfter = ''}) => {
      const businessAlerts = alerts.filter(alert => alert.businessId === businessId);
      return {
        items: businessAlerts.filter(alert => alert.createdAt > createdAfter),
        nextCursor: null,
        unreadAlertCount: businessAlerts.length,
        latestUnreadCreatedAt: businessAlerts.at(-1)?.createdAt ?? null,
      };
    },
  );
  const showNotification = jest.spyOn(device.notifications, 'showNotification');

  function addAlert(fields: Partial<PriceAlert> = {}) {
    const prices = {previousPrice: '2', newPrice: '2.1', changePct: '5', baseUnit: 'kg'} as const;
    const createdAt = new Date(Date.UTC(2026, 2, 2, 9, alerts.length)).toISOString();
    const names = {productName: 'Butter', supplierName: 'Dale Dairy'};
    alerts.push(
      createFixture<PriceAlert>('PriceAlert', {
        businessId: businesses[0].id,
        createdAt,
        ...names,
        ...prices,
        ...fields,
      }),
    );
  }

  async function waitForSync(previousRequestCount: number) {
    await waitFor(() =>
      expect(server.getRequests('listAlerts').length).toBeGreaterThan(previousRequestCount),
    );
    await act(() => new Promise(resolve => setTimeout(resolve, SETTLE_DELAY_MS)));
  }

  async function startApp() {
    const requestCount = server.getRequests('listAlerts').length;
    const app = await renderBusinessHook(useAlertNotifications, {server, device});
    await waitForSync(requestCount);
    async function runSync() {
      const count = server.getRequests('listAlerts').length;
      act(() => void app.runtime.store.dispatch(cacheInvalidated()));
      await waitForSync(count);
    }
    return {...app, runSync};
  }

  return {
    device,
    addAlert,
    startApp,
    getShown: () => showNotification.mock.calls.map(([notification]) => notification),
  };
}

it("shows one notification for an invoice's alerts, led by the costliest", async () => {
  const {addAlert, startApp, getShown} = createTestContext();
  const {runSync} = await startApp();
  addAlert({invoiceId: 'invoice-1', productName: 'Cream', monthlyCost: '3'});
  addAlert({invoiceId: 'invoice-1', productName: 'Butter', monthlyCost: '54'});

  await runSync();

  expect(getShown()).toMatchObject([
    {title: 'Butter up 5.0%', body: 'Dale Dairy · £2.00\u00a0→\u00a0£2.10/kg · 1 more rise on this invoice'},
  ]);
});

it('shows a notification for each of two invoices', async () => {
  const {addAlert, startApp, getShown} = createTestContext();
  const {runSync} = await startApp();
  addAlert({invoiceId: 'invoice-1'});
  addAlert({invoiceId: 'invoice-2'});

  await runSync();

  expect(getShown()).toMatchObject([{id: 'invoice-1'}, {id: 'invoice-2'}]);
});

it('shows nothing for the alerts that exist at sign-in', async () => {
  const {addAlert, startApp, getShown} = createTestContext();
  addAlert();

  await (await startApp()).runSync();

  expect(getShown()).toEqual([]);
});

it('requests permission at the first alert, not at launch', async () => {
  const {device, addAlert, startApp} = createTestContext();
  const {runSync} = await startApp();
  expect(device.controls.getState().notificationPermission).toBe('undetermined');

  addAlert();
  await runSync();

  expect(device.controls.getState().notificationPermission).toBe('granted');
});

it('shows nothing when permission is refused', async () => {
  const {addAlert, startApp, getShown} = createTestContext({
    device: createStubDevice({permissionResponse: 'denied'}),
  });
  const {runSync} = await startApp();
  addAlert();

  await runSync();

  expect(getShown()).toEqual([]);
});

it('does not repeat a notification after a restart', async () => {
  const {addAlert, startApp, getShown} = createTestContext();
  const {runSync, stop} = await startApp();
  addAlert();
  await runSync();

  await stop();
  await startApp();

  expect(getShown()).toHaveLength(1);
});

it('shows an alert that was raised while the app was closed', async () => {
  const {addAlert, startApp, getShown} = createTestContext();
  await (await startApp()).stop();
  addAlert();

  await startApp();

  expect(getShown()).toHaveLength(1);
});

it('shows nothing for the alerts that were raised while signed out', async () => {
  const {device, addAlert, startApp, getShown} = createTestContext();
  const {stop, runtime} = await startApp();
  await stop();
  await clearCachedData(device, runtime.userId);
  addAlert();

  await startApp();

  expect(getShown()).toEqual([]);
});

it('never shows an alert that was raised while notifications were off', async () => {
  const {addAlert, startApp, getShown} = createTestContext();
  const {runSync, runtime} = await startApp();
  act(() => void runtime.store.dispatch(preferencesChanged({areNotificationsEnabled: false})));
  addAlert();
  await runSync();

  act(() => void runtime.store.dispatch(preferencesChanged({areNotificationsEnabled: true})));
  await runSync();

  expect(getShown()).toEqual([]);
});

it('names the business when the user has several', async () => {
  const otherBusiness = createBusiness({name: 'Zinc Bar'});
  const {addAlert, startApp, getShown} = createTestContext({businesses: [createBusiness(), otherBusiness]});
  const {runSync} = await startApp();
  addAlert({businessId: otherBusiness.id});

  await runSync();

  expect(getShown()).toMatchObject([{body: expect.stringMatching(/^Zinc Bar · Dale Dairy/)}]);
});
