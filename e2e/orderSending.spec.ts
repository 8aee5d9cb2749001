import {chooseMenuAction} from './support/catalogFlows';
import {openDrawerItem} from './support/drawer';
import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import {fetchMessages, waitForMessage} from './support/inbox';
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
  waitForWhatsAppMessage,
} from './support/orderFlows';

const REFUSED_ADDRESS = 'orders@refused.example';

test('acceptance 9: a 2-line order opens WhatsApp with its lines, and shows as sent', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await seedSupplier(api);
  await signIn();
  await startOrder(page);
  await getButton(page, 'Add Tomatoes').click();
  await getButton(page, 'Add Lemons').click();

  await getButton(page, 'Send via WhatsApp').click();

  expect(await waitForWhatsAppMessage(device)).toEqual({
    address: 'https://wa.me/447700900123',
    text: `Hello Sam,\n\nHere is order ${FIRST_ORDER_NUMBER} from The Copper Pot:\n\n• 12 kg Tomatoes\n• 5 kg Lemons\n\nThank you.`,
  });
  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await expect.poll(() => fetchOrders(api)).toMatchObject([{status: 'sent', channel: 'whatsapp'}]);
});

test('acceptance 10: email is disabled for a supplier without an email', async ({page, api, signIn}) => {
  await seedSupplier(api, {email: null});
  await signIn();

  await startUsualOrder(page);

  await expect(getButton(page, 'Send via WhatsApp')).toBeEnabled();
  await expect(getButton(page, 'Send via email')).toBeDisabled();
  await expect(page.getByText('This supplier has no email.')).toBeVisible();
});

test('adding the missing phone number keeps the order and enables WhatsApp', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await seedSupplier(api, {phone: null});
  await signIn();
  await startUsualOrder(page);
  await expect(getButton(page, 'Send via WhatsApp')).toBeDisabled();

  await getButton(page, 'Add one').click();
  await page.getByLabel('Phone').fill('+44 7700 900456');
  await getButton(page, 'Save supplier').click();
  await getButton(page, 'Send via WhatsApp').click();

  expect(await waitForWhatsAppMessage(device)).toEqual({
    address: 'https://wa.me/447700900456',
    text: expect.stringContaining('• 12 kg Tomatoes'),
  });
  await expect.poll(() => fetchOrders(api)).toMatchObject([{status: 'sent'}]);
});

test('accents, &, #, emoji and line breaks reach WhatsApp intact', async ({page, api, device, signIn}) => {
  const note = 'Crème & café, door #2 🍅\n100% ripe + firm?';
  await seedSupplier(api);
  await signIn();
  await startUsualOrder(page);
  await page.getByLabel('Note').fill(note);

  await getButton(page, 'Send via WhatsApp').click();

  expect((await waitForWhatsAppMessage(device)).text).toContain(note);
});

test('without WhatsApp, the text can be copied and the order marked as sent', async ({
  page,
  api,
  device,
  signIn,
}) => {
  await seedSupplier(api);
  await device.setState({isWhatsAppInstalled: false});
  await signIn();
  await startUsualOrder(page);

  await getButton(page, 'Send via WhatsApp').click();
  await getButton(page, 'Copy text').click();
  await getButton(page, 'Mark as sent').click();

  expect((await device.getState()).clipboardText).toContain(FIRST_ORDER_NUMBER);
  await expect.poll(() => fetchOrders(api)).toMatchObject([{status: 'sent', channel: null}]);
});

test('the email that arrives is the previewed message', async ({page, api, signIn}) => {
  const {supplier} = await seedSupplier(api);
  await signIn();
  await startUsualOrder(page);
  await page.getByLabel('Note').fill(' <b>Back door</b> ');
  await getButton(page, 'Preview message').click();
  const previewText = await page.getByRole('dialog').getByText(FIRST_ORDER_NUMBER).textContent();
  await getButton(page, 'Close').click();

  await getButton(page, 'Send via email').click();

  expect((await waitForMessage(supplier.email)).text.trim()).toBe(previewText);
  await expect(page.getByText(/^Sent by email/)).toBeVisible();
});

test('a refused email keeps the draft and says why', async ({page, api, signIn}) => {
  await seedSupplier(api, {email: REFUSED_ADDRESS});
  await signIn();
  await startUsualOrder(page);

  await getButton(page, 'Send via email').click();

  await expect(page.getByRole('alert')).toContainText('Check the supplier’s address');
  await expect(page.getByLabel('Quantity of Tomatoes')).toHaveValue('12');
  expect(await fetchOrders(api)).toMatchObject([{status: 'draft', lineCount: 2}]);
});

test('an email whose reply is lost is explained, and delivered once', async ({page, api, signIn}) => {
  const {supplier} = await seedSupplier(api);
  const sendUrl = `${API_URL}/orders/*/send-email`;
  await page.route(sendUrl, route => route.fetch().then(() => route.abort()));
  await signIn();
  await startUsualOrder(page);

  await getButton(page, 'Send via email').click();
  await expect(page.getByText('Sending was interrupted')).toBeVisible();
  await page.unrouteAll({behavior: 'wait'});

  await expect(page.getByText('Sending was interrupted')).toBeHidden({timeout: 30_000});
  await expect(page.getByText(/^Sent by email/)).toBeVisible();
  expect(await fetchMessages(supplier.email)).toHaveLength(1);
});

test('a sent order can be sent again by the other channel', async ({page, api, signIn}) => {
  const {supplier, createOrder} = await seedSupplier(api);
  await createOrder('sent');
  await signIn();
  await openFirstOrder(page);

  await chooseMenuAction(page, 'Send again');
  await getButton(page, 'Send via email').click();

  expect((await waitForMessage(supplier.email)).subject).toContain(FIRST_ORDER_NUMBER);
});

test.describe('offline', () => {
  /** The order guide is prefetched, so the builder has never been opened online. */
  async function buildOfflineOrder({page, api, device, signIn}, supplierFields: object = {}) {
    const {supplier} = await seedSupplier(api, supplierFields);
    const guideResponse = page.waitForResponse(/order-guide/);
    await signIn();
    await (await guideResponse).finished();
    await device.goOffline();
    await openDrawerItem(page, 'Orders');
    await startUsualOrder(page);
    return supplier;
  }

  test('a WhatsApp order has no number in its text, and gets one on sync', async ({
    page,
    api,
    device,
    signIn,
  }) => {
    await buildOfflineOrder({page, api, device, signIn});

    await getButton(page, 'Send via WhatsApp').click();
    expect((await waitForWhatsAppMessage(device)).text).toContain('Here is an order from');
    await expect(getVisibleText(page, 'Sent')).toBeVisible();
    await device.goOnline();

    await expect(getVisibleText(page, FIRST_ORDER_NUMBER)).toBeVisible();
    await expect.poll(() => fetchOrders(api)).toMatchObject([{status: 'sent', channel: 'whatsapp'}]);
  });

  test('a draft survives a restart, and its later edit syncs', async ({page, api, device, signIn}) => {
    await buildOfflineOrder({page, api, device, signIn});
    await getButton(page, 'Back').click();
    await expect(getOrderRow(page, 'No number yet')).toContainText('Not synced');

    await page.reload();
    await openDrawerItem(page, 'Orders');
    await getOrderRow(page, 'No number yet').click();
    await getButton(page, 'Increase Tomatoes').click();
    await getButton(page, 'Back').click();
    await expect(getOrderRow(page, 'No number yet')).toContainText('£40.30');
    // A document that was loaded offline may not call a loopback server, so the app is opened again.
    await page.goto('/samples.json');
    await device.goOnline();
    await page.goto('/');

    await expect.poll(() => fetchOrders(api)).toMatchObject([{estimatedTotal: '40.30'}]);
  });

  test('an email shows "Not sent yet", and goes out on reconnecting', async ({page, api, device, signIn}) => {
    const supplier = await buildOfflineOrder({page, api, device, signIn});

    await getButton(page, 'Send via email').click();
    await expect(page.getByRole('alert').filter({hasText: 'Not sent yet'})).toBeVisible();
    await device.goOnline();

    expect((await waitForMessage(supplier.email)).text).toContain(FIRST_ORDER_NUMBER);
    await expect(getVisibleText(page, 'Sent')).toBeVisible();
  });

  test('a cancelled email is never sent, and leaves the draft', async ({page, api, device, signIn}) => {
    const supplier = await buildOfflineOrder({page, api, device, signIn});
    await getButton(page, 'Send via email').click();

    await getButton(page, 'Cancel email').click();
    await device.goOnline();

    await expect(getVisibleText(page, FIRST_ORDER_NUMBER)).toBeVisible();
    await expect(getVisibleText(page, 'Draft')).toBeVisible();
    expect(await fetchMessages(supplier.email)).toEqual([]);
  });

  test('a queued email that is refused shows on its order', async ({page, api, device, signIn}) => {
    await buildOfflineOrder({page, api, device, signIn}, {email: REFUSED_ADDRESS});
    await getButton(page, 'Send via email').click();
    await getButton(page, 'Cancel email').waitFor();

    await device.goOnline();

    await expect(getVisibleText(page, 'Email failed')).toBeVisible();
    await expect(getButton(page, 'Edit address')).toBeVisible();
  });
});
