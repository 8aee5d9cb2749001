import {screen, waitFor} from '@testing-library/react-native';
import {createFixture, createPage} from '../../../jest/fixtures';
import {renderApp} from '../../../jest/renderApp';
import {StubProblem, StubServer} from '../../../jest/StubServer';
import type {Supplier, SupplierDetail} from '../../services/generatedApi';

const DAIRY = createFixture<Supplier>('Supplier', {id: 'dairy', name: 'Dale Dairy', phone: '+447700900123'});
const BUTCHER = createFixture<Supplier>('Supplier', {
  id: 'butcher',
  name: 'Harlow Butchers',
  contactName: 'Zoë',
});
const BAKERY = createFixture<Supplier>('Supplier', {id: 'bakery', name: 'Old Mill', archived: true});

async function openSuppliers() {
  const server = new StubServer()
    .on('listSuppliers', ({archived}) => createPage(archived ? [BAKERY] : [DAIRY, BUTCHER]))
    .on('getSupplier', createFixture<SupplierDetail>('SupplierDetail', DAIRY));
  const app = await renderApp({server});
  await app.openDrawerItem('Suppliers');
  await screen.findByText('Dale Dairy');
  return app;
}

async function openNewSupplierForm() {
  const app = await openSuppliers();
  await app.user.press(screen.getByRole('button', {name: 'Add supplier'}));
  await app.user.paste(await screen.findByLabelText('Supplier name'), 'Moor Farm');
  return app;
}

it('searches contact names, ignoring accents', async () => {
  const {user} = await openSuppliers();

  await user.paste(screen.getByRole('searchbox'), 'zoe');

  expect(screen.getByText('Harlow Butchers')).toBeOnTheScreen();
  expect(screen.queryByText('Dale Dairy')).toBeNull();
});

it('moves a supplier that is restored offline to the active list', async () => {
  const {user, goOffline} = await openSuppliers();
  await user.press(await screen.findByRole('button', {name: 'Archived 1'}));
  await goOffline();

  await user.press(screen.getByText('Old Mill'));
  await user.press(await screen.findByRole('button', {name: 'Restore'}));
  await user.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Dale Dairy')).toBeOnTheScreen();
  expect(screen.getByText('Old Mill')).toBeOnTheScreen();
});

it('dials the supplier’s number', async () => {
  const {user, device} = await openSuppliers();
  await user.press(screen.getByText('Dale Dairy'));

  await user.press(await screen.findByRole('button', {name: 'Call'}));

  expect(device.controls.getState().openedUrls).toEqual(['tel:+447700900123']);
});

it('does not submit an incomplete phone number', async () => {
  const {user, server} = await openNewSupplierForm();

  await user.paste(screen.getByLabelText('Phone'), '0770');
  await user.press(screen.getByRole('button', {name: 'Save supplier'}));

  expect(await screen.findByText(/^Enter the whole number/)).toBeOnTheScreen();
  expect(server.getRequests('createSupplier')).toEqual([]);
});

it('keeps the form’s contents and names the field after a rejection', async () => {
  const {user, server} = await openNewSupplierForm();
  server.on(
    'createSupplier',
    new StubProblem(422, 'validation_failed', {errors: [{path: 'taxId', code: 'invalid'}]}),
  );

  await user.press(screen.getByRole('button', {name: 'Save supplier'}));

  await waitFor(() =>
    expect(screen.getByLabelText('Tax ID')).toHaveProp('accessibilityHint', 'This doesn’t look right.'),
  );
  expect(screen.getByLabelText('Supplier name')).toHaveDisplayValue('Moor Farm');
});

it('asks before discarding unsaved edits', async () => {
  const {user} = await openNewSupplierForm();

  await user.press(screen.getByRole('button', {name: 'Back'}));
  await user.press(await screen.findByRole('button', {name: 'Keep editing'}));

  expect(await screen.findByLabelText('Supplier name')).toHaveDisplayValue('Moor Farm');
});
