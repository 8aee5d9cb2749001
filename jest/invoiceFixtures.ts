import {screen} from '@testing-library/react-native';
import type {Confirmation, Invoice, InvoiceLine, InvoiceSummary} from '../src/services/generatedApi';
import {createFixture} from './fixtures';
import {renderApp} from './renderApp';
import {StubServer} from './StubServer';

export const TOMATOES = {id: 'product-tomatoes', name: 'Tomatoes', baseUnit: 'kg'} as const;
export const CERTAIN_LINE = {rawDescription: 1, quantity: 1, unit: 1, unitPrice: 1, lineTotal: 1};
export const CERTAIN_HEADER = {supplier: 1, number: 1, date: 1, currency: 1, total: 1};

/** 10 kg of tomatoes at 2.00. */
export function createLine(fields: Partial<InvoiceLine> = {}): InvoiceLine {
  return createFixture<InvoiceLine>('InvoiceLine', {
    rawDescription: 'TOMATO VINE',
    kind: 'product',
    quantity: '10',
    unit: 'kg',
    unitPrice: '2.00',
    lineTotal: '20.00',
    productId: TOMATOES.id,
    product: TOMATOES,
    fieldConfidence: CERTAIN_LINE,
    ...fields,
  });
}

/** A clean invoice in review, from Dale Dairy. */
export function createInvoice(fields: Partial<Invoice> = {}): Invoice {
  return createFixture<Invoice>('Invoice', {
    status: 'review',
    supplierId: 'supplier-dale',
    supplier: {id: 'supplier-dale', name: 'Dale Dairy'},
    number: '77310',
    date: '2026-03-02',
    total: '20.00',
    fieldConfidence: CERTAIN_HEADER,
    lines: [createLine()],
    ...fields,
  });
}

/** Serves one invoice. Its preview never answers, so the form shows only what the user did. */
export function createInvoiceServer(invoice: Invoice): StubServer {
  const summary = createFixture<InvoiceSummary>('InvoiceSummary', {
    id: invoice.id,
    status: invoice.status,
    supplierName: 'Dale Dairy',
  });
  const confirmation: Confirmation = {
    invoice: {...invoice, status: 'confirmed'},
    pricePoints: [],
    alerts: [],
  };
  const server: StubServer = new StubServer()
    .on('listInvoices', {items: [summary], nextCursor: null})
    .on('getInvoice', () =>
      server.getRequests('confirmInvoice').length > 0 ? confirmation.invoice : invoice,
    )
    .on('previewInvoice', () => new Promise(() => {}))
    .on('confirmInvoice', confirmation);
  return server;
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', {name});
}

/** Opens the invoice from the Invoices tab. */
export async function openInvoice(invoice: Invoice, server = createInvoiceServer(invoice)) {
  const app = await renderApp({server});
  await app.openTab('Invoices');
  await app.user.press(await findButton(/Dale Dairy|Retry, or enter/));
  return app;
}
