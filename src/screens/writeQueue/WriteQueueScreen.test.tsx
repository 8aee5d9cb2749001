import {screen, waitFor} from '@testing-library/react-native';
import {createFixture} from '../../../jest/fixtures';
import {renderApp} from '../../../jest/renderApp';
import {seedWrites} from '../../../jest/seedWrites';
import {StubProblem, StubServer} from '../../../jest/StubServer';
import type {Invoice, Supplier} from '../../services/generatedApi';

const CREATE_SUPPLIER = {operation: 'createSupplier', args: {body: {id: 'supplier-1', name: 'Dale Dairy'}}};
const EDIT_INVOICE = {operation: 'updateInvoice', args: {id: 'invoice-1', body: {version: 1, number: '77'}}};

async function openWriteQueue(writes: Parameters<typeof seedWrites>[1], server: StubServer) {
  const device = await seedWrites(server, writes);
  const app = await renderApp({server, device});
  await app.openDrawerItem('Waiting to sync');
  return app;
}

async function openWriteQueueOffline(writes: Parameters<typeof seedWrites>[1]) {
  const app = await renderApp();
  await app.goOffline();
  await seedWrites(app.server, writes, app.device);
  await app.restart();
  await app.openDrawerItem('Waiting to sync');
  return app;
}

it('lists a write that was queued before an offline restart', async () => {
  await openWriteQueueOffline([CREATE_SUPPLIER]);

  expect(await screen.findByText(/^Dale Dairy · /)).toBeOnTheScreen();
});

it('sends the queue on reconnect', async () => {
  const {server, goOnline} = await openWriteQueueOffline([CREATE_SUPPLIER]);

  await goOnline();

  expect(await screen.findByRole('heading', {name: 'Everything is synced'})).toBeOnTheScreen();
  expect(server.getRequests('createSupplier')).toHaveLength(1);
});

it('never sends a discarded write', async () => {
  const {server, user, goOnline} = await openWriteQueueOffline([CREATE_SUPPLIER]);

  await user.press(await screen.findByRole('button', {name: 'Discard New supplier'}));
  await user.press(await screen.findByRole('button', {name: 'Discard'}));
  await screen.findByRole('heading', {name: 'Everything is synced'});
  await goOnline();

  expect(server.getRequests('createSupplier')).toEqual([]);
});

it('names the field that the server refused', async () => {
  const errors = [{path: 'lines.2.unitPrice', code: 'too_large' as const}];
  const server = new StubServer().on('updateInvoice', new StubProblem(422, 'validation_failed', {errors}));

  await openWriteQueue([EDIT_INVOICE], server);

  expect(await screen.findByText('Line 3, unit price: This is too large or too long.')).toBeOnTheScreen();
});

it('sends a rejected write again on Retry', async () => {
  const server = new StubServer().on('updateInvoice', new StubProblem(409, 'invalid_status'));
  const {user} = await openWriteQueue([EDIT_INVOICE], server);
  server.on('updateInvoice', createFixture<Invoice>('Invoice'));

  await user.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByRole('heading', {name: 'Everything is synced'})).toBeOnTheScreen();
});

it('sends a conflicting edit over the current version on "Keep mine"', async () => {
  const server = new StubServer()
    .on('updateInvoice', new StubProblem(409, 'version_conflict'))
    .on('getInvoice', createFixture<Invoice>('Invoice', {version: 4}));
  const {user} = await openWriteQueue([EDIT_INVOICE], server);

  await user.press(await screen.findByRole('button', {name: 'Keep mine'}));

  await waitFor(() =>
    expect(server.getRequests('updateInvoice')[1]?.body).toEqual({version: 4, number: '77'}),
  );
});

it('drops the deletion of a record that is already gone', async () => {
  const server = new StubServer().on('deleteInvoice', new StubProblem(404, 'not_found'));

  await openWriteQueue([{operation: 'deleteInvoice', args: {id: 'invoice-1'}}], server);

  expect(await screen.findByRole('heading', {name: 'Everything is synced'})).toBeOnTheScreen();
});

it('replaces a rejected write with its edit, under a new key', async () => {
  const server = new StubServer().on('createSupplier', new StubProblem(422, 'validation_failed'));
  const {user} = await openWriteQueue([CREATE_SUPPLIER], server);
  server.on('createSupplier', createFixture<Supplier>('Supplier', {id: 'supplier-1'}));

  await user.press(await screen.findByRole('button', {name: 'Edit'}));
  await user.paste(await screen.findByDisplayValue('Dale Dairy'), 'Dale Dairy North');
  await user.press(screen.getByRole('button', {name: 'Save supplier'}));

  await waitFor(() => expect(server.getRequests('createSupplier')).toHaveLength(2));
  const [rejected, edited] = server.getRequests('createSupplier');
  expect(edited.body).toMatchObject({id: 'supplier-1', name: 'Dale Dairy North'});
  expect(edited.idempotencyKey).not.toBe(rejected.idempotencyKey);
});
