import {randomUUID} from 'node:crypto';
import {chooseMenuAction, getRow, openRecord} from './support/catalogFlows';
import {openDrawerItem} from './support/drawer';
import {expect, test} from './support/fixtures';
import {getButton} from './support/invoiceFlows';
import {confirmPurchase, getMonthStart} from './support/purchases';
import {seedWrites} from './support/seedWrites';
import {swipeLeft} from './support/swipe';

test('a new supplier is stored with an E.164 phone number and a new category', async ({
  page,
  api,
  signIn,
}) => {
  await signIn();
  await openDrawerItem(page, 'Suppliers');

  await getButton(page, 'Add supplier').click();
  await page.getByLabel('Supplier name').fill('Dale Dairy');
  await page.getByLabel('Phone').fill('07700 900123');
  await page.getByRole('textbox', {name: 'Email'}).fill(' Orders@DaleDairy.example ');
  await getButton(page, 'New category').click();
  await page.getByLabel('Category name').fill('Dairy');
  await getButton(page, 'Add category').click();
  await getButton(page, 'Save supplier').click();

  await expect(getRow(page, 'Dale Dairy')).toBeVisible();
  const [category] = (await api.get('/categories')).items;
  expect((await api.get('/suppliers')).items).toMatchObject([
    {phone: '+447700900123', email: 'orders@daledairy.example', categoryIds: [category.id]},
  ]);
});

test('the detail shows spend, last prices and invoices', async ({page, api, signIn}) => {
  await confirmPurchase(api, {unitPrice: '2.00', date: getMonthStart(-2), number: '77001'});
  await confirmPurchase(api, {unitPrice: '2.10', number: '77002'});
  await signIn();

  await openRecord(page, 'Suppliers', 'Dale Dairy');

  await expect(page.getByText('£41.00')).toBeVisible();
  await expect(getRow(page, 'Butter')).toContainText('£2.10/kg');
  await getButton(page, /77001/).click();
  await expect(page.getByRole('heading', {name: 'Invoice', exact: true})).toBeVisible();
});

test('an edit keeps a field that someone else changed meanwhile', async ({page, api, signIn}) => {
  const {id} = await api.post('/suppliers', {name: 'Dale Dairy'});
  await signIn();
  await openRecord(page, 'Suppliers', 'Dale Dairy');
  await getButton(page, 'Edit supplier').click();
  await page.getByLabel('Contact name').fill('Priya');

  await api.patch(`/suppliers/${id}`, {phone: '+447700900123'});
  await getButton(page, 'Save supplier').click();

  await expect(page.getByText('+44 7700 900123')).toBeVisible();
  expect(await api.get(`/suppliers/${id}`)).toMatchObject({contactName: 'Priya', phone: '+447700900123'});
});

test('a supplier in use can be archived, but not deleted', async ({page, api, signIn}) => {
  await confirmPurchase(api);
  await signIn();
  await openRecord(page, 'Suppliers', 'Dale Dairy');
  await expect(getRow(page, 'Butter')).toBeVisible();

  await getButton(page, 'More actions').click();
  await expect(getRow(page, 'Archive')).toBeVisible();
  await expect(getRow(page, 'Delete')).toBeHidden();
  await getRow(page, 'Archive').click();
  await expect.poll(async () => (await api.get('/suppliers')).items).toHaveLength(0);
});

test('an archived supplier can be restored', async ({page, api, signIn}) => {
  const {id} = await api.post('/suppliers', {name: 'Moor Farm'});
  await api.patch(`/suppliers/${id}`, {archived: true});
  await signIn();
  await openDrawerItem(page, 'Suppliers');
  await getButton(page, 'Archived 1').click();
  await getRow(page, 'Moor Farm').click();

  await getButton(page, 'Restore').click();

  await expect.poll(async () => (await api.get('/suppliers')).items).toHaveLength(1);
});

test('an unused supplier can be deleted', async ({page, api, signIn}) => {
  await api.post('/suppliers', {name: 'Moor Farm'});
  await signIn();
  await openRecord(page, 'Suppliers', 'Moor Farm');

  await chooseMenuAction(page, 'Delete');
  await page.getByRole('dialog', {name: 'Delete Moor Farm?'}).getByRole('button', {name: 'Delete'}).click();

  await expect(page.getByText('Moor Farm deleted')).toBeVisible();
  expect((await api.get('/suppliers')).items).toEqual([]);
});

test('a supplier that is added and edited offline syncs after a restart', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await signIn();
  await openDrawerItem(page, 'Suppliers');
  await getButton(page, 'Add supplier').click();
  await device.goOffline();
  await page.getByLabel('Supplier name').fill('Moor Farm');
  await getButton(page, 'Save supplier').click();
  await getRow(page, 'Moor Farm').click();
  await getRow(page, 'Add a phone number').click();
  await page.getByLabel('Phone').fill('07700 900123');
  await getButton(page, 'Save supplier').click();
  await expect(getButton(page, 'Call')).toBeVisible();

  await page.goto('/samples.json');
  await device.goOnline();
  await page.goto('/');

  await expect
    .poll(async () => (await api.get('/suppliers')).items)
    .toMatchObject([{name: 'Moor Farm', phone: '+447700900123'}]);
});

test('a rejected supplier is corrected from Waiting to sync', async ({page, api, business, signIn}) => {
  const body = {id: randomUUID(), name: 'Moor Farm', phone: '12'};
  await seedWrites(page, (await api.get('/me')).user.id, [
    {businessId: business.id, operation: 'createSupplier', args: {body}},
  ]);
  await signIn();

  await getButton(page, /couldn’t be saved/).click();
  await getButton(page, /^Edit/).click();
  await expect(page.getByLabel('Phone')).toHaveValue('12');
  await expect(page.getByText('This doesn’t look right.', {exact: true})).toBeVisible();
  await page.getByLabel('Phone').fill('07700 900123');
  await getButton(page, 'Save supplier').click();

  await expect(page.getByRole('heading', {name: 'Everything is synced'})).toBeVisible();
  expect((await api.get('/suppliers')).items).toMatchObject([{id: body.id, phone: '+447700900123'}]);
});

test('a swipe archives a supplier, and Undo restores it', async ({page, api, signIn}) => {
  await api.post('/suppliers', {name: 'Moor Farm'});
  await signIn();
  await openDrawerItem(page, 'Suppliers');

  await swipeLeft(getRow(page, 'Moor Farm'));
  await page.getByText('Archive', {exact: true}).click();
  await expect(getButton(page, 'Archived 1')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getRow(page, 'Moor Farm')).toBeVisible();
});
