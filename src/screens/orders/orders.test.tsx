import {screen, waitFor} from '@testing-library/react-native';
import {createOrder, createOrderServer} from '../../../jest/orderFixtures';
import {renderApp} from '../../../jest/renderApp';
import {StubProblem, type StubServer} from '../../../jest/StubServer';

async function openOrders(server: StubServer) {
  const app = await renderApp({server});
  await app.openDrawerItem('Orders');
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', {name}));
  return {...app, pressButton};
}

async function buildOrder(server = createOrderServer()) {
  const app = await openOrders(server);
  await screen.findByText('No orders yet');
  await app.pressButton('New order');
  await app.user.press(await screen.findByRole('radio', {name: /Greenfield Produce/}));
  await app.pressButton('Add Tomatoes');
  await app.pressButton('Add Lemons');
  return app;
}

describe('the order builder', () => {
  it('acceptance 9: opens WhatsApp with the lines of a 2-line order, and shows it as sent', async () => {
    const {device, server, pressButton} = await buildOrder();

    await pressButton('Send via WhatsApp');

    await screen.findByRole('button', {name: 'Mark as received'});
    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(device.controls.getState().openedUrls.map(decodeURIComponent)).toEqual([
      'https://wa.me/447700900123?text=Hello,\n\nHere is order PO-2026-0001 from The Copper Pot:\n\n• 12 kg Tomatoes\n• 5 kg Lemons\n\nThank you.',
    ]);
    expect(server.getRequests('updateOrder')).toMatchObject([{body: {status: 'sent', channel: 'whatsapp'}}]);
  });

  it('acceptance 10: disables email for a supplier without an email', async () => {
    await buildOrder(createOrderServer({supplierFields: {email: null}}));

    expect(screen.getByRole('button', {name: 'Send via email'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Send via WhatsApp'})).toBeEnabled();
    expect(screen.getByText('This supplier has no email.')).toBeOnTheScreen();
  });

  it('keeps the order a draft and offers its text when WhatsApp is not installed', async () => {
    const {device, server, pressButton} = await buildOrder();
    device.controls.setState({isWhatsAppInstalled: false});

    await pressButton('Send via WhatsApp');
    await pressButton('Copy text');

    expect(device.controls.getState()).toMatchObject({
      openedUrls: [],
      clipboardText: expect.stringContaining('• 5 kg Lemons'),
    });
    expect(server.getRequests('updateOrder')).toEqual([]);
  });

  it('explains an email whose outcome is unknown', async () => {
    const server = createOrderServer().on('sendOrderEmail', new StubProblem(422, 'email_outcome_unknown'));
    const {pressButton} = await buildOrder(server);

    await pressButton('Send via email');

    expect(await screen.findByText(/may or may not have been sent/)).toBeOnTheScreen();
  });

  it('creates the order once when a refused email is sent again', async () => {
    const server = createOrderServer().on('sendOrderEmail', new StubProblem(422, 'email_refused'));
    const {pressButton} = await buildOrder(server);
    await pressButton('Send via email');
    await screen.findByText('Not sent');

    await pressButton('Send via email');

    await waitFor(() => expect(server.getRequests('sendOrderEmail')).toHaveLength(2));
    expect(server.getRequests('createOrder')).toHaveLength(1);
  });

  it('queues a draft that was open when the app stopped', async () => {
    const {server, restart} = await buildOrder();

    await restart();

    const lines = [{productId: 'tomatoes'}, {productId: 'lemons'}];
    await waitFor(() => expect(server.getRequests('createOrder')).toMatchObject([{body: {lines}}]));
  });

  it('never sends an offline email that was cancelled', async () => {
    const {server, goOffline, goOnline, pressButton} = await buildOrder();
    await goOffline();
    await pressButton('Send via email');

    await pressButton('Cancel email');
    await goOnline();

    await screen.findByText('PO-2026-0001');
    expect(server.getRequests('sendOrderEmail')).toEqual([]);
  });
});

describe('Orders', () => {
  it('filters the cached orders by status while offline', async () => {
    const {goOffline, pressButton} = await openOrders(
      createOrderServer({order: createOrder({status: 'sent'})}),
    );
    await screen.findByText(/PO-2026-0001/);
    await goOffline();

    await pressButton('Received');

    expect(await screen.findByText('No orders match')).toBeOnTheScreen();
  });

  it('marks a sent order as received', async () => {
    const {server, pressButton} = await openOrders(createOrderServer({order: createOrder({status: 'sent'})}));
    await pressButton(/PO-2026-0001/);

    await pressButton('Mark as received');

    await screen.findByText('Order marked as received');
    expect(server.getRequests('updateOrder')).toMatchObject([{body: {version: 1, status: 'received'}}]);
  });
});
