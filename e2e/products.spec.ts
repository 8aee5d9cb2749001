import {randomUUID} from 'node:crypto';
import {chooseMenuAction, getRow, openRecord} from './support/catalogFlows';
import {openDrawerItem} from './support/drawer';
import {expect, test} from './support/fixtures';
import {getButton, getDate} from './support/invoiceFlows';
import {confirmPurchase, createAlert} from './support/purchases';
import {seedWrites} from './support/seedWrites';

test('a new product is stored with its unit and a new category', async ({page, api, signIn}) => {
  await signIn();
  await openDrawerItem(page, 'Products');

  await getButton(page, 'Add product').click();
  await page.getByLabel('Product name').fill('Olive oil');
  await getButton(page, /^Base unit/).click();
  await page.getByRole('radio', {name: /Litres/}).click();
  await getButton(page, /^Category/).click();
  await page.getByRole('searchbox', {name: 'Search or add a category'}).fill('Oils');
  await getButton(page, 'Add “Oils”').click();
  await expect(getButton(page, 'Category, Oils')).toBeVisible();
  await getButton(page, 'Save product').click();

  await expect(getRow(page, 'Olive oil')).toBeVisible();
  expect((await api.get('/products')).items).toMatchObject([{baseUnit: 'l', categoryName: 'Oils'}]);
});

test('the detail names the cheapest supplier and the saving', async ({page, api, signIn}) => {
  await confirmPurchase(api, {supplier: 'Moor Farm', unitPrice: '7.45', date: getDate(-3)});
  await confirmPurchase(api, {supplier: 'Dale Dairy', quantity: '60', unitPrice: '8.10'});
  await signIn();

  await openRecord(page, 'Products', 'Butter');

  await expect(getRow(page, 'Moor Farm')).toContainText(/Cheapest.*saves about £39 a month.*£7\.45/);
  await expect(page.getByRole('img', {name: /Moor Farm: £7\.45.*Dale Dairy: £8\.10/})).toBeVisible();
});

test('a history row opens its invoice', async ({page, api, signIn}) => {
  await confirmPurchase(api, {unitPrice: '2.00', date: getDate(-7), number: '77001'});
  await confirmPurchase(api, {unitPrice: '2.10', number: '77002'});
  await signIn();
  await openRecord(page, 'Products', 'Butter');

  await getButton(page, /Dale Dairy £2\.00$/).click();

  await expect(page.getByText(/77001/).filter({visible: true})).toBeVisible();
});

test('a base unit that does not convert removes the prices, and changing back restores them', async ({
  page,
  api,
  signIn,
}) => {
  await createAlert(api);
  await signIn();
  await openRecord(page, 'Products', 'Butter');

  async function changeBaseUnit(name: RegExp) {
    await getButton(page, 'Edit product').click();
    await getButton(page, /^Base unit/).click();
    await page.getByRole('radio', {name}).click();
    await getButton(page, 'Save product').click();
  }

  await changeBaseUnit(/^case/);
  await expect(page.getByRole('heading', {name: 'No prices yet'})).toBeVisible();
  await changeBaseUnit(/^g Grams/);
  await expect(getRow(page, 'Dale Dairy')).toContainText('£2.10');
});

test('merging joins two price histories', async ({page, api, signIn}) => {
  await confirmPurchase(api, {product: 'Butter', unitPrice: '2.00', date: getDate(-7)});
  await confirmPurchase(api, {product: 'Dairy spread', unitPrice: '2.10'});
  await api.post('/products', {name: 'Eggs', baseUnit: 'unit'});
  await signIn();
  await openRecord(page, 'Products', 'Dairy spread');

  await chooseMenuAction(page, 'Merge');
  await getButton(page, /^Product to keep/).click();
  await expect(page.getByRole('radio', {name: /Per /})).toHaveText([/^Butter/]);
  await page.getByRole('radio', {name: /^Butter/}).click();
  await page
    .getByRole('dialog', {name: 'Merge products'})
    .getByRole('button', {name: 'Merge', exact: true})
    .click();

  await expect(page.getByRole('heading', {name: 'Butter'})).toBeVisible();
  await expect(page.getByRole('img', {name: /£2\.00 on .* to £2\.10/})).toBeVisible();
});

test('an alias is added and another removed, offline', async ({page, api, device, signIn}) => {
  await confirmPurchase(api);
  await signIn();
  await openRecord(page, 'Products', 'Butter');
  await chooseMenuAction(page, 'Names on invoices');
  await expect(getButton(page, 'Remove Butter')).toBeVisible();
  await device.goOffline();

  await page.getByLabel('Another name').fill('BTR UNSLTD');
  await getButton(page, 'Add name').click();
  await getButton(page, 'Remove Butter').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, /^Remove ./)).toHaveAccessibleName('Remove BTR UNSLTD');
  await device.goOnline();

  await expect.poll(async () => (await api.get('/products')).items[0].aliases).toEqual(['BTR UNSLTD']);
});

test('a supplier’s products are categorised at once, offline, with the usual set', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await confirmPurchase(api, {product: 'Butter'});
  await confirmPurchase(api, {product: 'Cheddar'});
  await confirmPurchase(api, {product: 'Lamb', supplier: 'Harlow Butchers'});
  await signIn();
  await openDrawerItem(page, 'Products');
  await getButton(page, /^Categorise 3 products/).click();
  await expect(getButton(page, 'Add the usual set')).toBeVisible();
  await device.goOffline();

  await getButton(page, 'Add the usual set').click();
  await getButton(page, 'Select all, Dale Dairy').click();
  await getButton(page, 'Dairy and eggs').click();
  await expect(page.getByRole('checkbox')).toHaveText([/^Lamb/]);
  await device.goOnline();

  await expect
    .poll(async () => (await api.get('/products')).items)
    .toMatchObject([
      {categoryName: 'Dairy and eggs'},
      {categoryName: 'Dairy and eggs'},
      {categoryName: null},
    ]);
});

test('a rejected edit is corrected from Waiting to sync', async ({page, api, business, signIn}) => {
  const {id} = await api.post('/products', {name: 'Butter', baseUnit: 'kg'});
  const args = {id, body: {name: 'Unsalted butter', categoryId: randomUUID()}};
  await seedWrites(page, (await api.get('/me')).user.id, [
    {businessId: business.id, operation: 'updateProduct', args},
  ]);
  await signIn();

  await getButton(page, /couldn’t be saved/).click();
  await getButton(page, /^Edit/).click();
  await expect(page.getByText('This no longer exists. Choose another.', {exact: true})).toBeVisible();
  await getButton(page, /^Category/).click();
  await page.getByRole('radio', {name: 'Uncategorised'}).click();
  await getButton(page, 'Save product').click();

  await expect(page.getByRole('heading', {name: 'Everything is synced'})).toBeVisible();
  expect(await api.get(`/products/${id}`)).toMatchObject({name: 'Unsalted butter', categoryId: null});
});

test('an alert’s product offers to query that rise', async ({page, api, signIn}) => {
  await createAlert(api, {supplier: 'Moor Farm', date: getDate(-1)});
  await createAlert(api, {supplier: 'Dale Dairy'});
  await signIn();
  await page.getByRole('tab', {name: /^Alerts/}).click();
  await getButton(page, /Butter.*Moor Farm ·/).click();

  await getButton(page, 'Query this rise').click();

  await expect(page.getByRole('dialog')).toContainText('Moor Farm');
});

test('a rise that was reversed cannot be queried', async ({page, api, signIn}) => {
  await createAlert(api, {date: getDate(-1)});
  await confirmPurchase(api, {unitPrice: '2.00'});
  await signIn();

  await openRecord(page, 'Products', 'Butter');

  await expect(page.getByRole('heading', {name: 'Price history'})).toBeVisible();
  await expect(getButton(page, 'Query this rise')).toBeHidden();
});

test('Order opens the builder for the chosen supplier, with the product', async ({page, api, signIn}) => {
  await confirmPurchase(api, {supplier: 'Moor Farm', date: getDate(-3)});
  await confirmPurchase(api, {supplier: 'Dale Dairy'});
  await signIn();
  await openRecord(page, 'Products', 'Butter');
  await expect(getRow(page, 'Moor Farm')).toBeVisible();

  await getButton(page, 'Order').click();
  await page.getByRole('radio', {name: /^Moor Farm/}).click();

  await expect(page.getByLabel('Quantity of Butter')).toBeVisible();
  await expect(getButton(page, /Moor Farm/)).toBeVisible();
});

test('a product that is archived offline leaves the list, and stays under Archived', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await confirmPurchase(api);
  await signIn();
  await openRecord(page, 'Products', 'Butter');
  await device.goOffline();

  await chooseMenuAction(page, 'Archive');
  await expect(page.getByText('This product is archived')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'All 0')).toBeVisible();
  await getButton(page, 'Archived 1').click();
  await expect(getRow(page, 'Butter')).toContainText('Not synced');
});
