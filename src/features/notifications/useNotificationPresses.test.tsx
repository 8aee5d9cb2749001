import {act, screen, waitFor} from '@testing-library/react-native';
import {createStubDevice} from '../../../dev/device/createStubDevice';
import {createAccount, createBusiness} from '../../../jest/fixtures';
import {renderApp} from '../../../jest/renderApp';
import {StubServer} from '../../../jest/StubServer';

const ACTIVE_BUSINESS = createBusiness();
const OTHER_BUSINESS = createBusiness({name: 'Zinc Bar'});

function createTestContext(businessId: string) {
  const data = {businessId, alertId: 'alert-1', productId: 'product-1', productName: 'Butter'};
  const device = createStubDevice({notifications: [{id: 'invoice-1', title: '', body: '', data}]});
  const server = new StubServer(createAccount({businesses: [ACTIVE_BUSINESS, OTHER_BUSINESS]}));

  async function expectAlertOpened() {
    await waitFor(() =>
      expect(server.getRequests('updateAlert')).toMatchObject([
        {businessId, id: 'alert-1', body: {read: true}},
      ]),
    );
    await waitFor(() =>
      expect(server.getRequests('getProduct')[0]).toMatchObject({businessId, id: 'product-1'}),
    );
  }

  return {
    server,
    device,
    expectAlertOpened,
    pressNotification: () => device.controls.pressNotification('invoice-1'),
  };
}

it('marks the alert read and opens its product', async () => {
  const {server, device, pressNotification, expectAlertOpened} = createTestContext(ACTIVE_BUSINESS.id);
  await renderApp({server, device});

  await act(async () => pressNotification());

  await expectAlertOpened();
});

it.each([
  ['the active business', ACTIVE_BUSINESS],
  ['another business', OTHER_BUSINESS],
])('opens an alert of %s from a cold start', async (_name, business) => {
  const {server, device, pressNotification, expectAlertOpened} = createTestContext(business.id);
  pressNotification();

  await renderApp({server, device});

  await expectAlertOpened();
});

it('stays on Home when the user has left the business', async () => {
  const {server, device, pressNotification} = createTestContext('former-business');
  pressNotification();

  await renderApp({server, device});

  expect(await screen.findByRole('heading', {name: 'Scan your first invoice'})).toBeOnTheScreen();
  expect(server.getRequests('updateAlert')).toEqual([]);
});
