import {chooseMenuAction, openRecord} from '../support/catalogFlows';
import {openDrawerItem} from '../support/drawer';
import {API_URL} from '../support/environment';
import {getButton, getDate, openInvoice} from '../support/invoiceFlows';
import {getOrderRow, openFirstOrder, seedSupplier, startOrder, startUsualOrder} from '../support/orderFlows';
import {expect, test} from '../support/screenshots';
import {authenticateUser, DEMO_EMAIL} from '../support/users';

const ORDERS_URL = new RegExp(`^${API_URL}/orders`);

test('the demo restaurant', async ({page, openApp, captureScreen}) => {
  await openApp(await authenticateUser(DEMO_EMAIL));
  await openDrawerItem(page, 'Orders');
  await getOrderRow(page, 'PO-').first().waitFor();
  await captureScreen('demo-list');
  await startOrder(page, 'Hartley');
  await getButton(page, 'Fill as usual').waitFor();
  await captureScreen('demo-builder');
});

test('building and sending', async ({page, api, device, signIn, captureScreen}) => {
  await seedSupplier(api, {email: null});
  await api.post('/products', {name: 'Basil', baseUnit: 'unit'});
  await device.setState({isWhatsAppInstalled: false});
  await signIn();
  await startUsualOrder(page);
  await getButton(page, 'Add a product').click();
  await page.getByRole('radio', {name: 'Basil'}).click();
  await captureScreen('builder');

  await getButton(page, /^Lemons.*Change unit$/).click();
  await captureScreen('builder-unit');
  await getButton(page, 'Close').click();
  await page.getByLabel('Note').fill('Before 10 am please, back door');
  await getButton(page, /^Delivery date/).scrollIntoViewIfNeeded();
  await captureScreen('builder-note');
  await getButton(page, 'Preview message').click();
  await captureScreen('builder-preview');
  await getButton(page, 'Close').click();

  await getButton(page, 'Send via WhatsApp').click();
  await getButton(page, 'Share').click();
  await captureScreen('builder-without-whatsapp');
});

test('an order’s detail', async ({page, api, signIn, captureScreen}) => {
  const {createOrder, buildLaterInvoice} = await seedSupplier(api);
  const order = await createOrder('sent', {note: 'Before 10 am please, back door', deliveryDate: getDate(1)});
  await api.createConfirmedInvoice({...buildLaterInvoice(), orderId: order.id});
  await signIn();
  await openFirstOrder(page);
  await page.getByRole('heading', {name: 'Invoice', exact: true}).waitFor();
  await captureScreen('detail');
  await getButton(page, 'More actions').click();
  await captureScreen('detail-menu');
  await page.getByRole('button', {name: 'Send again'}).click();
  await captureScreen('detail-send-again');
  await getButton(page, 'Close').click();
  await chooseMenuAction(page, 'Cancel order');
  await captureScreen('detail-cancel');
});

test('failures and offline', async ({page, api, device, signIn, captureScreen}) => {
  const {createOrder} = await seedSupplier(api, {phone: null, email: 'orders@refused.example'});
  const order = await createOrder();
  await signIn();
  await openFirstOrder(page);
  await getButton(page, 'Send via email').click();
  await getButton(page, 'Edit address').waitFor();
  await captureScreen('failure-refused');

  await getButton(page, 'Increase Lemons').click();
  const {version} = await api.get(`/orders/${order.id}`);
  await api.patch(`/orders/${order.id}`, {version, note: 'Back door'});
  await getButton(page, 'Send via email').click();
  await getButton(page, 'Keep mine').waitFor();
  await captureScreen('failure-conflict');
  await getButton(page, 'Keep theirs').click();
  await getButton(page, 'Edit and send').click();

  await device.goOffline();
  await getButton(page, 'Send via email').click();
  await captureScreen('offline-email');
  await getButton(page, 'Back').click();
  await startUsualOrder(page);
  await getButton(page, 'Back').click();
  await captureScreen('offline-list');
});

test('empty, loading and error', async ({page, api, signIn, captureScreen}) => {
  await api.post('/suppliers', {name: 'Moor Farm'});
  await page.route(ORDERS_URL, () => {});
  await signIn();
  await openDrawerItem(page, 'Orders');
  await captureScreen('state-loading');
  await page.route(ORDERS_URL, route => route.abort());
  await page.reload();
  await openDrawerItem(page, 'Orders');
  await getButton(page, 'Retry').waitFor();
  await captureScreen('state-error');

  await page.unroute(ORDERS_URL);
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('heading', {name: 'No orders yet'})).toBeVisible();
  await captureScreen('state-empty');
  await getButton(page, 'New order').click();
  await getButton(page, 'Close').click();
  await captureScreen('state-no-supplier');
  await getButton(page, 'Choose a supplier').click();
  await page.getByRole('radio', {name: 'Moor Farm'}).click();
  await page.getByText('What do you need?').waitFor();
  await captureScreen('state-new-supplier');
});

test('an empty account’s first order', async ({page, signIn, captureScreen}) => {
  await signIn();
  await openDrawerItem(page, 'Orders');
  await getButton(page, 'New order').click();
  await captureScreen('empty-supplier-picker');
  await page.getByRole('dialog').getByRole('searchbox').fill('Moor Farm');
  await getButton(page, /^Add .Moor Farm/).click();
  await getButton(page, 'Add a product').click();
  await captureScreen('empty-product-picker');
});

test('extremes', async ({page, api, signIn, captureScreen}) => {
  const supplier = await api.post('/suppliers', {
    name: 'Worcestershire and Herefordshire Wholesale Provisions Limited',
    phone: '+447700900123',
  });
  const lines = Array.from({length: 100}, (_, index) => ({
    rawDescription: `Hand-dived Orkney king scallops in the half shell, grade ${1000 + index * 37}`,
    quantity: '1250.5',
    unit: 'kg',
    unitPrice: '48.00',
    lineTotal: '60024.00',
  }));
  await api.createConfirmedInvoice({supplierId: supplier.id, date: getDate(), lines});
  await signIn();
  await startUsualOrder(page, supplier.name);
  await captureScreen('extreme-builder');
  await getButton(page, 'Send via WhatsApp').click();
  await getButton(page, 'Mark as received').waitFor();
  await captureScreen('extreme-detail');
});

test('invoice against order, and the price query', async ({page, api, signIn, captureScreen}) => {
  const {createOrder, buildLaterInvoice} = await seedSupplier(api);
  await createOrder('sent');
  await api.post('/invoices', buildLaterInvoice());
  await signIn();
  await openInvoice(page, /Greenfield.*Review/);
  await getButton(page, 'Link order').waitFor();
  await captureScreen('invoice-offer');
  await getButton(page, 'Link order').click();
  await captureScreen('invoice-linked');
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Confirm').waitFor({state: 'hidden'});

  await page.reload();
  await openRecord(page, 'Products', 'Tomatoes');
  await getButton(page, 'Query this rise').click();
  await captureScreen('price-inquiry');
});
