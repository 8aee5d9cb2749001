import {chooseMenuAction, getRow, openRecord} from '../support/catalogFlows';
import {openDrawerItem} from '../support/drawer';
import {API_URL} from '../support/environment';
import {getButton} from '../support/invoiceFlows';
import {confirmPurchase, getMonthStart} from '../support/purchases';
import {expect, test} from '../support/screenshots';
import {swipeLeft} from '../support/swipe';
import {authenticateUser, DEMO_EMAIL} from '../support/users';

const SUPPLIERS_URL = new RegExp(`^${API_URL}/suppliers`);

test('the demo restaurant', async ({page, openApp, captureScreen}) => {
  await openApp(await authenticateUser(DEMO_EMAIL));
  await openDrawerItem(page, 'Suppliers');
  await expect(getRow(page, 'Dale Dairy')).toBeVisible();
  await captureScreen('demo-list');

  await getRow(page, 'Hartley Fresh Produce Ltd').click();
  await expect(page.getByRole('img', {name: /^Spend chart/})).toBeVisible();
  await captureScreen('demo-detail');
  await page
    .getByRole('heading', {name: 'Recent invoices'})
    .evaluate(heading => heading.scrollIntoView({block: 'center'}));
  await captureScreen('demo-detail-invoices');

  await getButton(page, 'Edit supplier').click();
  await captureScreen('form');
  await getButton(page, 'New category').evaluate(chip => chip.scrollIntoView());
  await captureScreen('form-categories');
  await getButton(page, 'Back').click();

  await getButton(page, 'See all products').click();
  await captureScreen('products');
});

test('a first supplier', async ({page, signIn, device, captureScreen}) => {
  await signIn();
  await openDrawerItem(page, 'Suppliers');
  await expect(page.getByRole('heading', {name: 'No suppliers yet'})).toBeVisible();
  await captureScreen('empty');

  await getButton(page, 'Add supplier').click();
  await page.getByLabel('Phone').fill('0770');
  await page.getByRole('textbox', {name: 'Email'}).fill('orders@moor');
  await getButton(page, 'Save supplier').click();
  await captureScreen('form-invalid');

  await device.goOffline();
  await page.getByLabel('Supplier name').fill('Moor Farm');
  await page.getByLabel('Phone').fill('');
  await page.getByRole('textbox', {name: 'Email'}).fill('');
  await getButton(page, 'Save supplier').click();
  await captureScreen('offline-list');
  await getRow(page, 'Moor Farm').click();
  await captureScreen('offline-detail');
});

test('archiving and deleting', async ({page, api, signIn, captureScreen}) => {
  await api.post('/suppliers', {name: 'Moor Farm', phone: '+447700900123'});
  await api.post('/suppliers', {name: 'Old Mill Bakery', archived: true});
  await signIn();
  await openDrawerItem(page, 'Suppliers');
  await swipeLeft(getRow(page, 'Moor Farm'));
  await captureScreen('swipe-actions');
  await getButton(page, 'Archived 1').click();
  await captureScreen('archived-list');
  await getRow(page, 'Old Mill Bakery').click();
  await expect(page.getByRole('heading', {name: 'No invoices yet'})).toBeVisible();
  await captureScreen('archived-detail');
  await chooseMenuAction(page, 'Delete');
  await captureScreen('delete');
});

test('loading and error', async ({page, signIn, captureScreen}) => {
  await page.route(SUPPLIERS_URL, () => {});
  await signIn();
  await openDrawerItem(page, 'Suppliers');
  await captureScreen('loading');

  await page.route(SUPPLIERS_URL, route =>
    route.fulfill({status: 500, json: {status: 500, code: 'internal_error'}}),
  );
  await page.reload();
  await openDrawerItem(page, 'Suppliers');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('error');
});

test('extremes', async ({page, api, signIn, captureScreen}) => {
  const supplier = 'North Yorkshire Moors Farmers’ Co-operative Wholesale Limited';
  await api.post('/suppliers', {
    name: supplier,
    contactName: 'Bartholomew Featherstonehaugh-Cholmondeley',
    phone: '+4915123456789',
    email: 'wholesale.orders.department@northyorkshiremoorsfarmers.example',
    taxId: 'GB 123 4567 89',
  });
  await confirmPurchase(api, {supplier, quantity: '900', unitPrice: '2999.99', date: getMonthStart(-4)});
  await confirmPurchase(api, {supplier, product: 'Olives', currency: 'EUR'});
  await signIn();
  await openRecord(page, 'Suppliers', supplier);
  await expect(page.getByRole('img', {name: /^Spend chart/})).toHaveCount(2);
  await captureScreen('extremes-detail');
});
