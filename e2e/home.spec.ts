import {expect, test} from './support/fixtures';
import {buildInvoice, getButton, SAMPLE_PHOTOS, scanPhoto} from './support/invoiceFlows';
import {confirmPurchase, createAlert, getMonthStart} from './support/purchases';

test("Home compares this month's spend with the same days of last month", async ({page, api, signIn}) => {
  await confirmPurchase(api, {quantity: '50', date: getMonthStart(-1)});
  await confirmPurchase(api, {quantity: '40'});

  await signIn();

  await expect(page.getByRole('button', {name: /spend £80\.00 20% less than by/})).toBeVisible();
});

test('Home shows the monthly cost of a rise, and its unread alert', async ({page, api, signIn}) => {
  await createAlert(api);

  await signIn();

  await expect(page.getByRole('button', {name: /Price rises \+£2\.00 a month/})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Butter .*Dale Dairy £2\.00.→.£2\.10\/kg/})).toBeVisible();
});

test('the banner opens the only invoice that waits for review', async ({page, api, signIn}) => {
  await api.createDraftInvoice(buildInvoice());
  await signIn();

  await page.getByRole('button', {name: '1 invoice ready to review'}).click();

  await expect(getButton(page, 'Confirm')).toBeVisible();
});

test('a scan that was left while processing becomes ready to review on Home', async ({
  page,
  device,
  signIn,
}) => {
  await signIn();
  await expect(page.getByText('Scan your first invoice')).toBeVisible();
  await device.goOffline();
  await scanPhoto(page, device, SAMPLE_PHOTOS.produce);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', {name: /New scan.*Not synced.*Processing/})).toBeVisible();

  await device.goOnline();

  await expect(page.getByRole('button', {name: '1 invoice ready to review'})).toBeVisible({timeout: 60_000});
});
