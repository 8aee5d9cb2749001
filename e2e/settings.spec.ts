import type {ApiClient} from './support/ApiClient';
import {getRow} from './support/catalogFlows';
import {expect, test} from './support/fixtures';
import {getButton, getDate} from './support/invoiceFlows';
import {confirmPurchase, createAlert} from './support/purchases';
import {openSettings} from './support/settingsFlows';

async function fetchCategoryNames(api: ApiClient) {
  return (await api.get('/categories')).items.map(({name}: {name: string}) => name);
}

test('a new threshold applies to later invoices and keeps earlier alerts', async ({page, api, signIn}) => {
  await createAlert(api, {product: 'Butter'});
  await confirmPurchase(api, {product: 'Lemons', unitPrice: '2.00', date: getDate(-7)});
  await signIn();
  await openSettings(page, 'Alert threshold');

  await page.getByLabel('Alert on rises of more than').fill('7.5');
  await getButton(page, 'Save threshold').click();
  await expect(page.getByText('Threshold saved', {exact: true})).toBeVisible();
  await confirmPurchase(api, {product: 'Lemons', unitPrice: '2.10'});

  await expect(getRow(page, 'Alert threshold')).toContainText('Rises of more than 7.5%');
  expect((await api.get('/alerts')).items).toMatchObject([{productName: 'Butter'}]);
});

test('the owner edits the business details', async ({page, api, business, signIn}) => {
  await signIn();
  await openSettings(page, 'Business details');

  await page.getByLabel('Business name').fill('Harbour Café');
  await page.getByLabel('Delivery address').fill('1 Quay Street\nBack door');
  await getButton(page, /^Time zone/).click();
  await page.getByRole('searchbox').fill('ireland');
  await page.getByRole('radio', {name: /Dublin/}).click();
  await getButton(page, 'Save details').click();

  await expect(page.getByRole('heading', {name: 'Harbour Café'})).toBeVisible();
  await expect
    .poll(() => api.get(`/businesses/${business.id}`))
    .toMatchObject({deliveryAddress: '1 Quay Street\nBack door', timeZone: 'Europe/Dublin'});
});

test('a currency that locks during an edit is refused, and the form is kept', async ({page, api, signIn}) => {
  await signIn();
  await openSettings(page, 'Business details');
  await page.getByLabel('Business name').fill('Harbour Café');
  await getButton(page, /^Currency/).click();
  await page.getByRole('radio', {name: /^EUR/}).click();
  await confirmPurchase(api);

  await getButton(page, 'Save details').click();

  await expect(page.getByText('The currency can’t be changed once an invoice is confirmed.')).toBeVisible();
  await expect(page.getByLabel('Business name')).toHaveValue('Harbour Café');
  await expect(getButton(page, /^Currency, EUR/)).toBeEnabled();
});

test.describe('categories', () => {
  test.beforeEach(async ({page, api, signIn}) => {
    await api.post('/categories', {name: 'Bakery'});
    await signIn();
    await openSettings(page, 'Categories');
  });

  test('a category is added', async ({page, api}) => {
    await getButton(page, 'New category').click();
    await page.getByLabel('Category name').fill('Coffee');
    await getButton(page, 'Add category').click();

    await expect.poll(() => fetchCategoryNames(api)).toEqual(['Bakery', 'Coffee']);
  });

  test('a category is renamed', async ({page, api}) => {
    await getRow(page, 'Bakery').click();
    await page.getByLabel('Category name').fill('Bread');
    await getButton(page, 'Save category').click();

    await expect.poll(() => fetchCategoryNames(api)).toEqual(['Bread']);
  });

  test('a category is deleted', async ({page, api}) => {
    await getRow(page, 'Bakery').click();
    await getButton(page, 'Delete category').click();
    await getButton(page, 'Delete').click();

    await expect.poll(() => fetchCategoryNames(api)).toEqual([]);
  });
});

test('the theme is kept after a restart', async ({page, signIn}) => {
  await signIn();
  await openSettings(page);

  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('dark');
  await page.reload();
  await openSettings(page);

  await expect(page.getByRole('radio', {name: 'Dark'})).toBeChecked();
});

test('the owner adds a second business and switches back', async ({page, business, signIn}) => {
  await signIn();
  await openSettings(page);

  await getButton(page, 'Add another business').click();
  await page.getByLabel('Business name').fill('Harbour Café');
  await getButton(page, 'Create business').click();
  await openSettings(page);
  await expect(page.getByRole('heading', {name: 'Harbour Café'})).toBeVisible();
  await getButton(page, 'Switch or add a business').click();
  await page.getByRole('radio', {name: business.name}).click();
  await openSettings(page);

  await expect(page.getByRole('heading', {name: business.name})).toBeVisible();
});
