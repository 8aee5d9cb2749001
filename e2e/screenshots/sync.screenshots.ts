import {randomUUID} from 'node:crypto';
import {expect, test} from '../support/screenshots';
import {seedWrites} from '../support/seedWrites';

test('drawer', async ({page, signIn, captureScreen}) => {
  await signIn();
  await page.getByRole('button', {name: 'Open menu'}).click();
  await captureScreen('drawer');

  await page.getByRole('button', {name: /switch business/}).click();
  await captureScreen('business-switcher');
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();

  await page.getByRole('button', {name: 'Waiting to sync'}).click();
  await captureScreen('write-queue-empty');
});

test('waiting to sync', async ({page, api, business, device, signIn, captureScreen}) => {
  const businessId = business.id;
  const userId = (await api.get('/me')).user.id;
  const invoice = await api.post('/invoices', {});
  await api.patch(`/invoices/${invoice.id}`, {version: invoice.version, number: '77352'});
  const supplierId = randomUUID();
  await seedWrites(page, userId, [
    {
      businessId,
      operation: 'updateInvoice',
      label: 'Dale Dairy · 77352',
      args: {id: invoice.id, body: {version: invoice.version}},
    },
    {businessId, operation: 'createSupplier', args: {body: {id: supplierId, name: 'Moor Farm', phone: '12'}}},
    {
      businessId,
      operation: 'createOrder',
      label: 'Moor Farm',
      args: {body: {id: randomUUID(), supplierId, lines: []}},
    },
  ]);
  await signIn();
  const banner = page.getByRole('button', {name: /2 changes couldn’t be saved/});
  await expect(banner).toBeVisible();
  await captureScreen('rejected-banner');
  await banner.click();
  await captureScreen('write-queue-rejected');

  await device.goOffline();
  await page.getByRole('button', {name: 'Keep theirs'}).click();
  await captureScreen('write-queue-discard');
  await page.getByRole('dialog').getByRole('button', {name: 'Discard'}).click();
  await captureScreen('write-queue-offline');
});
