import {screen} from '@testing-library/react-native';
import {createFixture, createPage} from '../../../jest/fixtures';
import {createOrder, createOrderServer} from '../../../jest/orderFixtures';
import {renderApp} from '../../../jest/renderApp';
import type {Invoice, InvoiceLine, InvoiceSummary} from '../../services/generatedApi';

/** Opens an invoice for 12 kg of tomatoes at 2.40, linked to an order for 12 kg at 2.10 GBP. */
async function openLinkedInvoice(currency: string) {
  const fields = {id: 'invoice', number: 'GF-101', status: 'confirmed', currency} as const;
  const line = createFixture<InvoiceLine>('InvoiceLine', {
    productId: 'tomatoes',
    kind: 'product',
    quantity: '12',
    unit: 'kg',
    lineTotal: '28.80',
  });
  const server = createOrderServer({order: createOrder({status: 'sent'})})
    .on('listInvoices', createPage([createFixture<InvoiceSummary>('InvoiceSummary', fields)]))
    .on('getInvoice', createFixture<Invoice>('Invoice', {...fields, orderId: 'order', lines: [line]}));
  const {user, openTab} = await renderApp({server});
  await openTab('Invoices');
  await user.press(await screen.findByRole('button', {name: /GF-101/}));
}

it('shows a price above the order’s', async () => {
  await openLinkedInvoice('GBP');

  expect(await screen.findByText('Expected £2.10/kg, billed £2.40/kg')).toBeOnTheScreen();
});

it('compares no prices across currencies', async () => {
  await openLinkedInvoice('EUR');

  expect(await screen.findByText('Quantities match your order')).toBeOnTheScreen();
});
