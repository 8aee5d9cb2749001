import {Decimal} from '../../src/domain/decimal.ts';
import {getBody} from './clients.ts';
import {pool} from './testContext.ts';

export function createSupplier(business, fields = {}) {
  return getBody(business.post('/suppliers', {name: 'Greenfield Produce', ...fields}));
}

export function createProduct(business, fields = {}) {
  return getBody(business.post('/products', {name: 'Tomatoes', baseUnit: 'kg', ...fields}));
}

/** 10 kg of tomatoes at 2.00. lineTotal follows the quantity, price and discount unless it is given. */
export function buildLine(fields = {}) {
  const line = {rawDescription: 'Tomatoes', quantity: '10', unit: 'kg', unitPrice: '2.00', ...fields};
  const discountFactor = new Decimal(100)
    .minus(line.discountPct ?? 0)
    .dividedBy(line.kind === 'credit' ? -100 : 100);
  return {lineTotal: discountFactor.times(line.quantity).times(line.unitPrice).toFixed(2), ...line};
}

/** An invoice in status review whose lines count as extracted; by default one buildLine() from Greenfield Produce. */
export async function createDraft(business, fields = {}) {
  const supplier = 'supplierId' in fields ? {} : {newSupplier: {name: 'Greenfield Produce'}};
  const invoice = await getBody(
    business.post('/invoices', {...supplier, date: '2025-03-01', lines: [buildLine()], ...fields}),
  );
  await pool.query('UPDATE invoice_lines SET page_number = 1 WHERE business_id = $1 AND invoice_id = $2', [
    business.id,
    invoice.id,
  ]);
  return getInvoice(business, invoice);
}

/** Resolves with {invoice, pricePoints, alerts}. */
export async function confirmInvoice(business, fields = {}) {
  const draft = await createDraft(business, fields);
  return getBody(business.post(`/invoices/${draft.id}/confirm`));
}

/** Confirms a one-line invoice. `fields` holds invoice fields and line fields side by side. */
export function confirmPurchase(business, fields = {}) {
  const invoiceKeys = [
    'supplierId',
    'newSupplier',
    'orderId',
    'number',
    'date',
    'currency',
    'tax',
    'total',
    'pricesIncludeTax',
  ];
  const entries = Object.entries(fields);
  return confirmInvoice(business, {
    ...Object.fromEntries(entries.filter(([key]) => invoiceKeys.includes(key))),
    lines: [buildLine(Object.fromEntries(entries.filter(([key]) => !invoiceKeys.includes(key))))],
  });
}

export function getInvoice(business, {id}) {
  return getBody(business.get(`/invoices/${id}`));
}

export function updateInvoice(business, {id, version}, changes) {
  return getBody(business.patch(`/invoices/${id}`, {version, ...changes}));
}

/** Returns the supertest request that uploads `files` (Buffers) as pages. */
export function uploadPages(business, files) {
  return files.reduce((request, file) => request.attach('pages', file, 'page'), business.post('/invoices'));
}
