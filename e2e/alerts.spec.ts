import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {getButton, getDate, openTab} from './support/invoiceFlows';
import {confirmPurchase, createAlert} from './support/purchases';
import type {StubDevice} from './support/StubDevice';

function getAlertCards(page: Page) {
  return page.getByRole('button', {name: /more a month/});
}

/** Reconnecting starts a sync, as returning to the foreground does on a phone. */
async function reconnect(page: Page, device: StubDevice) {
  await device.goOffline();
  await expect(page.getByText(/^Offline/).first()).toBeVisible();
  await device.goOnline();
}

test('a tap on an alert marks it read and opens the product', async ({page, api, signIn}) => {
  const alert = await createAlert(api);
  await signIn();
  await openTab(page, 'Alerts');

  await getAlertCards(page).click();

  await expect(page.getByRole('heading', {name: 'Butter'})).toBeVisible();
  await expect.poll(async () => (await api.get(`/alerts/${alert.id}`)).read).toBe(true);
});

test('Unread leaves out read alerts', async ({page, api, signIn}) => {
  await createAlert(api, {product: 'Cream'});
  const alert = await createAlert(api, {product: 'Butter'});
  await api.patch(`/alerts/${alert.id}`, {read: true});
  await signIn();
  await openTab(page, 'Alerts');

  await getButton(page, 'Unread 1').click();

  await expect(getAlertCards(page)).toHaveText([/Cream/]);
});

test('Biggest cost puts an older, costlier rise first', async ({page, api, signIn}) => {
  await createAlert(api, {product: 'Cream', quantity: '500', date: getDate(-2)});
  await createAlert(api, {product: 'Butter'});
  await signIn();
  await openTab(page, 'Alerts');
  await expect(getAlertCards(page)).toHaveText([/Butter/, /Cream/]);

  await getButton(page, 'Biggest cost').click();

  // FlashList recycles rows, so their order on screen can differ from their order in the document.
  const getTop = async (name: string) =>
    (await getAlertCards(page).filter({hasText: name}).boundingBox())?.y ?? NaN;
  await expect.poll(async () => (await getTop('Cream')) < (await getTop('Butter'))).toBe(true);
});

test('marking all as read clears the badge', async ({page, api, signIn}) => {
  await createAlert(api, {product: 'Cream'});
  await createAlert(api, {product: 'Butter'});
  await signIn();
  await page.getByRole('tab', {name: 'Alerts, 2 unread'}).click();

  await getButton(page, 'Mark all as read').click();

  await expect(page.getByRole('tab', {name: 'Alerts', exact: true})).toBeVisible();
  await expect.poll(async () => (await api.get('/alerts')).unreadAlertCount).toBe(0);
});

test('an alert raised elsewhere is notified at the next sync, and an older one is not', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await createAlert(api, {product: 'Cream'});
  const firstSync = page.waitForResponse(/alerts\?.*unread/);
  await signIn();
  await (await firstSync).finished();
  await createAlert(api, {product: 'Butter', date: getDate(-2)});

  await reconnect(page, device);

  await expect
    .poll(async () => (await device.getState()).notifications)
    .toMatchObject([{title: 'Butter up 5.0%'}]);
});

test('a notification of another business switches to it and opens the product', async ({
  page,
  user,
  device,
  signIn,
}) => {
  const otherBusiness = await user.api.post('/businesses', {name: 'Zinc Bar', currency: 'GBP'});
  const otherApi = user.api.withBusiness(otherBusiness.id);
  await confirmPurchase(otherApi, {product: 'Limes', date: getDate(-7)});
  const firstSync = page.waitForResponse(
    response =>
      /alerts\?.*unread/.test(response.url()) &&
      response.request().headers()['x-business-id'] === otherBusiness.id,
  );
  await signIn();
  await (await firstSync).finished();
  await expect(page.getByText('Scan your first invoice')).toBeVisible();
  const {invoice} = await confirmPurchase(otherApi, {product: 'Limes', unitPrice: '2.10', date: getDate(-1)});
  await reconnect(page, device);
  await expect.poll(async () => (await device.getState()).notifications).toHaveLength(1);

  await device.pressNotification(invoice.id);

  await expect(page.getByRole('heading', {name: 'Limes'})).toBeVisible();
  await expect.poll(async () => (await otherApi.get('/alerts')).unreadAlertCount).toBe(0);
});
