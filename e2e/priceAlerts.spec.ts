import {expect, test} from './support/fixtures';
import {
  buildInvoice,
  closeLineEditor,
  getButton,
  getLineCard,
  openManualEntry,
  openTab,
  SAMPLE_PHOTOS,
  scanPhoto,
  waitForReviewForm,
} from './support/invoiceFlows';

async function confirmPhoto(page, device, photoUrl: string) {
  await scanPhoto(page, device, photoUrl);
  await waitForReviewForm(page);
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('Invoice confirmed')).toBeVisible();
}

async function openAlerts(page) {
  await getButton(page, 'Done').click();
  await openTab(page, 'Alerts');
}

test('acceptance 3: the first prices create price points and no alert', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await signIn();

  await confirmPhoto(page, device, SAMPLE_PHOTOS.produce);
  await openAlerts(page);

  await expect(page.getByRole('heading', {name: 'No price rises yet'})).toBeVisible();
  const {items} = await api.get('/products');
  expect(items.map(({name, lastPrice}) => [name, Number(lastPrice.normalizedPrice)])).toEqual([
    ['Iceberg lettuce', 0.85],
    ['Red onions', 1.2],
    ['Tomatoes', 2],
  ]);
});

test('acceptance 4: 2.10/kg after 2.00/kg shows a 5.0% alert', async ({page, api, device, signIn}) => {
  await api.createConfirmedInvoice(buildInvoice());
  await signIn();

  await confirmPhoto(page, device, SAMPLE_PHOTOS.laterProduce);
  await openAlerts(page);

  await expect(page.getByRole('button', {name: /Tomatoes.*5\.0%/}).last()).toBeVisible();
  expect((await api.get('/alerts')).items).toHaveLength(1);
});

test.describe('with a threshold of 10%', () => {
  test.use({businessFields: {alertThresholdPct: '10'}});

  test('acceptance 5: 2.10/kg after 2.00/kg creates no alert', async ({page, api, device, signIn}) => {
    await api.createConfirmedInvoice(buildInvoice());
    await signIn();

    await confirmPhoto(page, device, SAMPLE_PHOTOS.laterProduce);
    await openAlerts(page);

    await expect(page.getByRole('heading', {name: 'No price rises yet'})).toBeVisible();
    const [tomatoes] = (await api.get('/products?search=Tomatoes')).items;
    expect(Number(tomatoes.lastPrice.normalizedPrice)).toBe(2.1);
  });
});

test('acceptance 6: 500 g at 1.05 is 2.10/kg and raises a 5% alert', async ({page, api, signIn}) => {
  await api.createConfirmedInvoice(buildInvoice());
  await signIn();
  await openManualEntry(page);
  await getButton(page, /^Supplier,/).click();
  await page.getByRole('radio', {name: /Hartley/}).click();
  await getButton(page, 'Today').click();
  await getButton(page, 'Add line').click();
  await page.getByLabel('On the invoice').fill('Tomatoes');
  await page.getByLabel('Quantity').fill('500');
  await getButton(page, /^Unit,/).click();
  await page.getByRole('radio', {name: /^g\s*Grams/}).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.getByLabel('Line total').fill('1.05');
  await closeLineEditor(page);

  await getButton(page, 'Confirm').click();

  await expect(
    page.getByRole('button', {name: /Tomatoes.*£2\.00\s→\s£2\.10\/kg.*5\.0%/}).last(),
  ).toBeVisible();
  const [alert] = (await api.get('/alerts')).items;
  expect([alert.newPrice, alert.changePct].map(Number)).toEqual([2.1, 5]);
});

test('a rise shows on its line before Confirm', async ({page, api, device, signIn}) => {
  await api.createConfirmedInvoice(buildInvoice());
  await signIn();

  await scanPhoto(page, device, SAMPLE_PHOTOS.laterProduce);
  await waitForReviewForm(page);

  await expect(getLineCard(page, 'Tomatoes')).toContainText('5.0%');
});

test('correcting a confirmed price withdraws its alert', async ({page, api, device, signIn}) => {
  await api.createConfirmedInvoice(buildInvoice());
  await signIn();
  await confirmPhoto(page, device, SAMPLE_PHOTOS.laterProduce);
  await getButton(page, 'Edit invoice').click();
  await getLineCard(page, 'Tomatoes').click();
  await page.getByLabel('Unit price').fill('2,00');
  await closeLineEditor(page);

  await getButton(page, 'Save').click();

  await expect(page.getByText('No price rises to flag.')).toBeVisible();
  expect((await api.get('/alerts')).items).toEqual([]);
});

test('deleting a confirmed invoice removes its alert', async ({page, api, device, signIn}) => {
  await api.createConfirmedInvoice(buildInvoice());
  await signIn();
  await confirmPhoto(page, device, SAMPLE_PHOTOS.laterProduce);

  await getButton(page, 'Delete invoice').click();
  await getButton(page, 'Delete').click();

  await expect.poll(async () => (await api.get('/alerts')).items).toEqual([]);
});
