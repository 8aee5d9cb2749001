import {chooseMenuAction, openRecord} from './support/catalogFlows';
import {openDrawerItem} from './support/drawer';
import {expect, test} from './support/fixtures';
import {getButton} from './support/invoiceFlows';
import {
  fetchOrders,
  FIRST_ORDER_NUMBER,
  getOrderRow,
  getVisibleText,
  openFirstOrder,
  seedSupplier,
  startOrder,
  startUsualOrder,
  SUPPLIER_NAME,
} from './support/orderFlows';
import {confirmPurchase} from './support/purchases';

test('Fill as usual keeps a typed quantity and prices the order', async ({page, api, signIn}) => {
  await seedSupplier(api);
  await signIn();
  await startOrder(page);

  await getButton(page, 'Add Tomatoes').click();
  await page.getByLabel('Quantity of Tomatoes').fill('2,5');
  await getButton(page, 'Fill as usual').click();

  await expect(getVisibleText(page, '£18.25')).toBeVisible();
});

test('the estimate counts a line whose unit has no price', async ({page, api, signIn}) => {
  await seedSupplier(api);
  await signIn();
  await startUsualOrder(page);

  await getButton(page, /^Lemons.*Change unit$/).click();
  await page.getByRole('radio', {name: /^case/}).click();

  await expect(getVisibleText(page, '1 has no price yet')).toBeVisible();
  await expect(getVisibleText(page, '£25.20')).toBeVisible();
});

test('an order started from a product has its usual quantity', async ({page, api, signIn}) => {
  await seedSupplier(api);
  await signIn();
  await openRecord(page, 'Products', 'Lemons');

  await getButton(page, /^Order/).click();

  await expect(page.getByLabel('Quantity of Lemons')).toHaveValue('5');
});

test('a draft shows in Orders once the builder is left', async ({page, api, signIn}) => {
  await seedSupplier(api);
  await signIn();
  await openDrawerItem(page, 'Orders');
  await startUsualOrder(page);

  await getButton(page, 'Back').click();

  await expect(getOrderRow(page, FIRST_ORDER_NUMBER)).toContainText('£38.20Draft');
});

test('an offline draft keeps its estimate when a product was last bought elsewhere', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await seedSupplier(api);
  await confirmPurchase(api, {supplier: 'Moor Farm', product: 'Tomatoes', unitPrice: '3.00'});
  await signIn();
  await openDrawerItem(page, 'Orders');
  await startUsualOrder(page);
  await device.goOffline();

  await getButton(page, 'Back').click();

  await expect(getOrderRow(page, 'No number yet')).toContainText('£38.20');
});

test('a draft that was open when the app stopped shows in Orders', async ({page, api, signIn}) => {
  await seedSupplier(api);
  await signIn();
  await startUsualOrder(page);
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('"typeName":"order"')),
  );

  await page.reload();
  await openFirstOrder(page);

  await expect(page.getByLabel('Quantity of Tomatoes')).toHaveValue('12');
});

test('an order with nothing on it is not saved', async ({page, api, signIn}) => {
  await seedSupplier(api);
  await signIn();
  await openDrawerItem(page, 'Orders');
  await startOrder(page);
  await getButton(page, 'Add Lemons').click();
  await page.getByLabel('Quantity of Lemons').fill('1');
  await getButton(page, 'Decrease Lemons').click();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', {name: 'No orders yet'})).toBeVisible();
  expect(await fetchOrders(api)).toEqual([]);
});

test('a duplicate is a new draft at the current prices', async ({page, api, signIn}) => {
  const {createOrder, buildLaterInvoice} = await seedSupplier(api);
  await createOrder('sent');
  await api.createConfirmedInvoice(buildLaterInvoice());
  await signIn();
  await openFirstOrder(page);

  await chooseMenuAction(page, 'Duplicate order');
  await expect(getVisibleText(page, '£41.80')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect
    .poll(() => fetchOrders(api))
    .toMatchObject([
      {status: 'draft', estimatedTotal: '41.80'},
      {status: 'sent', estimatedTotal: '38.20'},
    ]);
});

test('deleting a draft asks first, by name', async ({page, api, signIn}) => {
  await (await seedSupplier(api)).createOrder();
  await signIn();
  await openFirstOrder(page);
  await getButton(page, 'Increase Lemons').click();

  await getButton(page, 'Delete draft').click();
  await expect(page.getByText(`Delete ${FIRST_ORDER_NUMBER} for ${SUPPLIER_NAME}?`)).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', {name: 'No orders yet'})).toBeVisible();
  expect(await fetchOrders(api)).toEqual([]);
});

test.describe('a colleague changes the draft during an edit', () => {
  async function editAndConflict({page, api, signIn}, changes: object) {
    const order = await (await seedSupplier(api)).createOrder();
    await signIn();
    await openFirstOrder(page);
    await page.getByLabel('Note').fill('Mine');
    await api.patch(`/orders/${order.id}`, {version: order.version, ...changes});
    await getButton(page, 'Send via WhatsApp').click();
    await page.getByText(/^Someone else has/).waitFor();
  }

  test('Keep mine overwrites their edit', async ({page, api, signIn}) => {
    await editAndConflict({page, api, signIn}, {note: 'Theirs'});

    await getButton(page, 'Keep mine').click();

    await expect.poll(() => fetchOrders(api)).toMatchObject([{note: 'Mine', status: 'draft'}]);
  });

  test('Save as new starts another order when they have sent it', async ({page, api, signIn}) => {
    await editAndConflict({page, api, signIn}, {status: 'sent'});

    await getButton(page, 'Save as new').click();

    await expect.poll(() => fetchOrders(api)).toMatchObject([{note: 'Mine'}, {note: null, status: 'sent'}]);
  });

  test('Keep theirs shows their order', async ({page, api, signIn}) => {
    await editAndConflict({page, api, signIn}, {note: 'Theirs'});

    await getButton(page, 'Keep theirs').click();

    await expect(getVisibleText(page, 'Theirs')).toBeVisible();
  });
});

test('a draft that was refused on sync can be corrected', async ({page, api, device, signIn}) => {
  await seedSupplier(api);
  const product = await api.post('/products', {name: 'Saffron', baseUnit: 'kg'});
  await signIn();
  await openDrawerItem(page, 'Orders');
  await startUsualOrder(page);
  await getButton(page, 'Add a product').click();
  await page.getByRole('radio', {name: 'Saffron'}).click();
  await device.goOffline();
  await getButton(page, 'Back').click();
  await api.delete(`/products/${product.id}`);
  await device.goOnline();

  await getOrderRow(page, 'Not saved').click();
  await expect(page.getByText(/has been deleted. Take it off the order/)).toBeVisible();
  await getButton(page, /^Decrease (Saffron|Deleted product)$/).click();
  await getButton(page, 'Back').click();

  await expect(getOrderRow(page, FIRST_ORDER_NUMBER)).toContainText('£38.20Draft');
});

test('sending an old draft without an edit records the prices that the builder shows', async ({
  page,
  api,
  signIn,
}) => {
  const {createOrder, buildLaterInvoice} = await seedSupplier(api);
  await createOrder();
  await api.createConfirmedInvoice(buildLaterInvoice());
  await signIn();
  await openFirstOrder(page);

  await getButton(page, 'Send via WhatsApp').click();

  await expect.poll(() => fetchOrders(api)).toMatchObject([{status: 'sent', estimatedTotal: '41.80'}]);
});

test('a first order can add its supplier and its product', async ({page, api, signIn}) => {
  await signIn();
  await openDrawerItem(page, 'Orders');
  await page.getByRole('heading', {name: 'No orders yet'}).waitFor();
  await getButton(page, 'New order').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Moor Farm');
  await getButton(page, 'Add “Moor Farm”').click();
  await getButton(page, 'Add a product').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Eggs');
  await getButton(page, 'Add “Eggs”').click();
  await page.getByRole('radio', {name: /^case/}).click();
  await getButton(page, 'Increase Eggs').click();

  await getButton(page, 'Preview message').click();

  await expect(page.getByRole('dialog').getByText(FIRST_ORDER_NUMBER)).toContainText('• 2 cases Eggs');
  expect(await fetchOrders(api)).toMatchObject([{supplierName: 'Moor Farm', unpricedLineCount: 1}]);
});
