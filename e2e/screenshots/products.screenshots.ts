import {chooseMenuAction, getRow} from '../support/catalogFlows';
import {openDrawerItem} from '../support/drawer';
import {API_URL} from '../support/environment';
import {buildInvoice, buildTomatoLine, getButton, getDate} from '../support/invoiceFlows';
import {confirmPurchase, createAlert} from '../support/purchases';
import {expect, test} from '../support/screenshots';
import {authenticateUser, DEMO_EMAIL} from '../support/users';

const PRODUCTS_URL = new RegExp(`^${API_URL}/products`);

test('the demo restaurant', async ({page, openApp, captureScreen}) => {
  await openApp(await authenticateUser(DEMO_EMAIL));
  await openDrawerItem(page, 'Products');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen('demo-list');

  await page.getByRole('searchbox').fill('butter');
  await getRow(page, 'Unsalted butter').click();
  await expect(page.getByRole('img', {name: /^Price chart/})).toBeVisible();
  await captureScreen('demo-detail');
  await page.getByRole('radio', {name: 'All'}).click();
  await page
    .getByRole('heading', {name: 'Last price by supplier'})
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen('demo-detail-history');

  await getButton(page, 'Order').click();
  await captureScreen('order-from');
  await getButton(page, 'Close').click();
  await getButton(page, 'More actions').click();
  await captureScreen('menu');
  await getRow(page, 'Names on invoices').click();
  await expect(getButton(page, 'Add name')).toBeVisible();
  await captureScreen('aliases');
  await getButton(page, 'Close').click();

  await chooseMenuAction(page, 'Merge');
  await getButton(page, /^Product to keep/).click();
  await page.getByRole('radio', {name: /^Beef mince/}).click();
  await captureScreen('merge');
  await getButton(page, 'Close').click();

  await getButton(page, 'Edit product').click();
  await getButton(page, /^Base unit/).click();
  await page.getByRole('radio', {name: /^case/}).click();
  await captureScreen('form-unit-change');
  await getButton(page, 'Back').click();
  await captureScreen('form-discard');
});

test('categorising', async ({page, api, signIn, captureScreen}) => {
  const lines = ['Tomatoes', 'Red onions', 'Iceberg lettuce'].map(rawDescription =>
    buildTomatoLine({rawDescription}),
  );
  await api.createConfirmedInvoice(buildInvoice({lines, total: '60.00'}));
  await createAlert(api);
  await signIn();
  await openDrawerItem(page, 'Products');
  await expect(getRow(page, 'Butter')).toBeVisible();
  await captureScreen('uncategorized-list');

  await getButton(page, /^Categorise 4 products/).click();
  await captureScreen('categorize-offer');
  await getButton(page, 'Add the usual set').click();
  await getButton(page, /^Select all, Hartley/).click();
  await captureScreen('categorize-selection');
  await getButton(page, 'Fruit and vegetables').click();
  await page.getByRole('checkbox', {name: 'Butter'}).click();
  await getButton(page, 'New category').click();
  await captureScreen('categorize-new-category');
  await page.getByLabel('Category name').fill('Pastry');
  await getButton(page, 'Add category').click();
  await captureScreen('categorize-done');
});

test('a first product', async ({page, signIn, captureScreen}) => {
  await signIn();
  await openDrawerItem(page, 'Products');
  await expect(page.getByRole('heading', {name: 'No products yet'})).toBeVisible();
  await captureScreen('empty');
  await getButton(page, 'Add product').click();
  await getButton(page, 'Save product').click();
  await captureScreen('form-invalid');
  await page.getByLabel('Product name').fill('Saffron');
  await getButton(page, 'Save product').click();
  await getRow(page, 'Saffron').click();
  await expect(page.getByRole('heading', {name: 'No prices yet'})).toBeVisible();
  await captureScreen('detail-no-prices');
});

test('offline', async ({page, api, device, signIn, captureScreen}) => {
  await createAlert(api);
  await signIn();
  await openDrawerItem(page, 'Products');
  await expect(getRow(page, 'Butter')).toBeVisible();
  await device.goOffline();
  await page.getByRole('searchbox').fill('saffron');
  await captureScreen('offline-no-results');
  await getButton(page, 'Show all products').click();
  await getRow(page, 'Butter').click();
  await captureScreen('offline-detail');
  await chooseMenuAction(page, 'Merge');
  await captureScreen('offline-merge');
});

test('loading and error', async ({page, api, signIn, captureScreen}) => {
  await createAlert(api);
  await page.route(PRODUCTS_URL, route =>
    route.fulfill({status: 500, json: {status: 500, code: 'internal_error'}}),
  );
  await signIn();
  await openDrawerItem(page, 'Products');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('error');

  await page.unroute(PRODUCTS_URL);
  await page.route(new RegExp(`^${API_URL}/products/`), () => {});
  await getButton(page, 'Retry').click();
  await getRow(page, 'Butter').click();
  await captureScreen('loading-detail');
});

test('extremes', async ({page, api, signIn, captureScreen}) => {
  const supplier = 'North Yorkshire Moors Farmers’ Co-operative Wholesale Limited';
  const product = 'Cave-aged unpasteurised clothbound farmhouse Cheddar truckle';
  const lines = [
    buildTomatoLine({rawDescription: product, quantity: '1', unitPrice: '1500', lineTotal: '1500'}),
  ];
  await confirmPurchase(api, {supplier, product, unitPrice: '1234.5678', date: getDate(-100)});
  await confirmPurchase(api, {
    supplier: 'Casa Oliva',
    product,
    unitPrice: '1100',
    currency: 'EUR',
    date: getDate(-30),
  });
  await api.createConfirmedInvoice(
    buildInvoice({newSupplier: {name: 'Cash and Carry'}, pricesIncludeTax: true, lines, total: '1500'}),
  );
  await confirmPurchase(api, {supplier, product, unitPrice: '2999.99', number: 'INV-2027-000000012345-A'});
  await signIn();
  await openDrawerItem(page, 'Products');
  await expect(getRow(page, product)).toBeVisible();
  await captureScreen('extremes-list');
  await getRow(page, product).click();
  await expect(page.getByRole('img', {name: /^Price chart/})).toBeVisible();
  await captureScreen('extremes-detail');
  await page.getByRole('radio', {name: 'EUR'}).evaluate(option => option.scrollIntoView());
  await captureScreen('extremes-detail-history');
});
