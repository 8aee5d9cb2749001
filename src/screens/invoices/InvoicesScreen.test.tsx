import {screen} from '@testing-library/react-native';
import {createFixture, createPage} from '../../../jest/fixtures';
import {renderApp} from '../../../jest/renderApp';
import {StubServer} from '../../../jest/StubServer';
import type {InvoiceListItem} from '../../services/generatedApi';

const POLL_TIMEOUT_MS = 15_000;

function createItem(fields: Partial<InvoiceListItem> = {}) {
  return createFixture<InvoiceListItem>('InvoiceListItem', {
    status: 'confirmed',
    supplierName: 'Dale Dairy',
    date: '2026-03-02',
    ...fields,
  });
}

async function openInvoices(items: InvoiceListItem[]) {
  const app = await renderApp({server: new StubServer().on('listInvoices', createPage(items))});
  await app.openTab('Invoices');
  await screen.findByRole('searchbox');
  return app;
}

it('updates a processing row by itself', async () => {
  const invoice = createItem({status: 'processing', supplierName: null});
  const {server} = await openInvoices([invoice]);
  await screen.findByText('New scan');

  server.on('listInvoices', createPage([{...invoice, status: 'review', supplierName: 'Dale Dairy'}]));

  expect(await screen.findByText('Dale Dairy', {}, {timeout: POLL_TIMEOUT_MS})).toBeOnTheScreen();
});

it('searches the cached invoices when offline, and says so', async () => {
  const {user, goOffline} = await openInvoices([createItem(), createItem({supplierName: 'Harlow Butchers'})]);
  await screen.findByText('Dale Dairy');
  await goOffline();

  await user.paste(screen.getByRole('searchbox'), 'harlow');

  expect(await screen.findByText('Only invoices saved on this phone')).toBeOnTheScreen();
  expect(screen.getByText('Harlow Butchers')).toBeOnTheScreen();
  expect(screen.queryByText('Dale Dairy')).toBeNull();
});
