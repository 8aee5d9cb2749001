import {chooseMenuAction, openRecord} from './support/catalogFlows';
import {openDrawerItem} from './support/drawer';
import {expect, test} from './support/fixtures';
import {waitForMessage} from './support/inbox';
import {getButton, openInvoice} from './support/invoiceFlows';
import {
  fetchOrders,
  FIRST_ORDER_NUMBER,
  getOrderRow,
  getVisibleText,
  openFirstOrder,
  seedSupplier,
  waitForWhatsAppMessage,
} from './support/orderFlows';

test('the status filter lists only that status', async ({page, api, signIn}) => {
  const {createOrder} = await seedSupplier(api);
  await createOrder('received');
  await createOrder('sent');
  await signIn();
  await openDrawerItem(page, 'Orders');

  await getButton(page, 'Received').click();

  await expect(getOrderRow(page, 'PO-')).toHaveText([/0001.*Received/]);
});

test('search finds an order by one of its products', async ({page, api, signIn}) => {
  const {lines, createOrder} = await seedSupplier(api);
  await createOrder('sent');
  await createOrder('sent', {lines: lines.slice(0, 1)});
  await signIn();
  await openDrawerItem(page, 'Orders');

  await page.getByRole('searchbox').fill('lemon');

  await expect(getOrderRow(page, 'PO-')).toHaveText([/0001/]);
});

test('an open order can be marked received offline, without having been opened', async ({
  page,
  api,
  device,
  signIn,
}) => {
  const order = await (await seedSupplier(api)).createOrder('sent');
  const orderResponse = page.waitForResponse(new RegExp(order.id));
  await signIn();
  await (await orderResponse).finished();
  await device.goOffline();
  await openFirstOrder(page);

  await getButton(page, 'Mark as received').click();
  await expect(getVisibleText(page, 'Received')).toBeVisible();
  await device.goOnline();

  await expect.poll(() => fetchOrders(api)).toMatchObject([{status: 'received'}]);
});

test('cancelling asks first', async ({page, api, signIn}) => {
  await (await seedSupplier(api)).createOrder('sent');
  await signIn();
  await openFirstOrder(page);

  await chooseMenuAction(page, 'Cancel order');
  await page
    .getByRole('dialog', {name: /^Cancel PO/})
    .getByRole('button', {name: 'Cancel order'})
    .click();

  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
});

test('an order that is set back to draft can be edited and sent', async ({page, api, device, signIn}) => {
  await (await seedSupplier(api)).createOrder('sent');
  await signIn();
  await openFirstOrder(page);

  await chooseMenuAction(page, 'Back to draft');
  await getButton(page, 'Edit and send').click();
  await getButton(page, 'Increase Lemons').click();
  await getButton(page, 'Send via WhatsApp').click();

  expect((await waitForWhatsAppMessage(device)).text).toContain('• 6 kg Lemons');
  await expect.poll(() => fetchOrders(api)).toMatchObject([{status: 'sent', estimatedTotal: '40.80'}]);
});

test.describe('an invoice against its order', () => {
  test('Review links the open order and shows what was short and dearer', async ({page, api, signIn}) => {
    const {createOrder, buildLaterInvoice} = await seedSupplier(api);
    const order = await createOrder('sent');
    const invoice = await api.post('/invoices', buildLaterInvoice());
    await signIn();
    await openInvoice(page, /Greenfield.*Review/);

    await getButton(page, 'Link order').click();
    await expect(page.getByText('Ordered 12 kg, billed 10 kg')).toBeVisible();
    await expect(page.getByText('Expected £2.10/kg, billed £2.40/kg')).toBeVisible();
    await getButton(page, 'Confirm').click();

    await expect
      .poll(() => api.get(`/invoices/${invoice.id}`))
      .toMatchObject({status: 'confirmed', orderId: order.id});
  });

  test('one tap on Invoice detail marks the linked order received', async ({page, api, signIn}) => {
    const {createOrder, buildLaterInvoice} = await seedSupplier(api);
    await createOrder('sent');
    await api.createConfirmedInvoice(buildLaterInvoice());
    await signIn();
    await openInvoice(page, /Greenfield.*GF-101/);
    await getButton(page, 'Link order').click();

    await getButton(page, 'Mark order received').click();

    await expect.poll(() => fetchOrders(api)).toMatchObject([{status: 'received'}]);
  });

  test('Order detail opens its linked invoice', async ({page, api, signIn}) => {
    const {createOrder, buildLaterInvoice} = await seedSupplier(api);
    const order = await createOrder('sent');
    await api.createConfirmedInvoice({...buildLaterInvoice(), orderId: order.id});
    await signIn();
    await openFirstOrder(page);

    await page.getByRole('button', {name: 'GF-101'}).click();

    await expect(page.getByRole('button', {name: '2 differences from your order'})).toContainText(
      FIRST_ORDER_NUMBER,
    );
  });
});

test.describe('Query this rise', () => {
  async function openInquiry({page, api, signIn}, supplierFields: object = {}) {
    const {supplier, buildLaterInvoice} = await seedSupplier(api, supplierFields);
    await api.createConfirmedInvoice(buildLaterInvoice());
    await signIn();
    await openRecord(page, 'Products', 'Tomatoes');
    await getButton(page, 'Query this rise').click();
    return supplier;
  }

  test('opens WhatsApp with both prices and invoice numbers', async ({page, api, device, signIn}) => {
    await openInquiry({page, api, signIn});

    await getButton(page, 'Send via WhatsApp').click();

    expect((await waitForWhatsAppMessage(device)).text).toMatch(
      /£2\.10\/kg on invoice GF-100.*\n.*£2\.40\/kg on invoice GF-101/,
    );
  });

  test('emails the edited text', async ({page, api, signIn}) => {
    const supplier = await openInquiry({page, api, signIn}, {phone: null});

    await page.getByLabel('Message').fill('Is £2.40 right?');
    await getButton(page, 'Send via email').click();

    expect((await waitForMessage(supplier.email)).text.trim()).toBe('Is £2.40 right?');
  });

  test('can be shared when the supplier has no phone or email', async ({page, api, device, signIn}) => {
    await openInquiry({page, api, signIn}, {phone: null, email: null});

    await getButton(page, 'Share').click();

    await expect
      .poll(async () => (await device.getState()).sharedItems)
      .toEqual([{text: expect.stringContaining('GF-101')}]);
  });
});
