import {createFixture} from '../../../jest/fixtures';
import type {
  Invoice,
  InvoiceSummary,
  OrderSummary,
  PriceAlert,
  Product,
  Supplier,
} from '../../services/generatedApi';
import type {Write, WriteArgs, WriteOperation} from '../writeTypes';
import {alertOverlay, overlayUnreadCount} from './alerts';
import {createProductOverlay, supplierOverlay} from './catalog';
import {createInvoiceOverlay, createInvoiceSummaryOverlay, unconfirmedInvoiceOverlay} from './invoices';
import {createOrderOverlay, createOrderSummaryOverlay} from './orders';
import {overlayRecord, overlayRecords} from './overlay';

const SUPPLIER = createFixture<Supplier>('Supplier', {name: 'Dale Dairy'});
const PRODUCT = createFixture<Product>('Product', {name: 'Butter', baseUnit: 'kg'});
const CONTEXT = {currency: 'GBP', suppliers: [SUPPLIER], products: [PRODUCT]};
const LINE = {
  rawDescription: 'BUTTER',
  quantity: '2',
  unit: 'kg',
  unitPrice: '7.20',
  lineTotal: '14.40',
} as const;

function createWrite<Name extends WriteOperation>(
  operation: Name,
  args: WriteArgs<Name>,
  fields: object = {},
) {
  return {id: 'write', businessId: 'b', queuedAt: 0, operation, args, ...fields} as Write;
}

describe('invoices', () => {
  it('lists a queued scan as processing', () => {
    const page = {relativePath: '1', name: '1.jpg', mimeType: 'image/jpeg'};
    const writes = [createWrite('uploadInvoice', {body: {id: 'scan'}, pages: [page, page]})];

    const rows = overlayRecords(createInvoiceSummaryOverlay(CONTEXT), [], writes);

    expect(rows).toMatchObject([{id: 'scan', status: 'processing', pageCount: 2, syncState: 'pending'}]);
  });

  it('counts a manual entry that is saved for later as in review', () => {
    const writes = [createWrite('createInvoice', {body: {id: 'new'}})];

    expect(overlayRecords(unconfirmedInvoiceOverlay, [], writes)).toMatchObject([{status: 'review'}]);
  });

  it('counts a failed scan whose retry is queued as processing', () => {
    const writes = [createWrite('retryExtraction', {id: 'scan'})];

    const invoices = overlayRecords(unconfirmedInvoiceOverlay, [{id: 'scan', status: 'failed'}], writes);

    expect(invoices).toMatchObject([{status: 'processing'}]);
  });

  it('matches a queued line that omits its product to a cached alias', () => {
    const context = {...CONTEXT, products: [{...PRODUCT, aliases: ['Butter']}]};
    const writes = [createWrite('createInvoice', {body: {id: 'new', lines: [LINE]}})];

    expect(overlayRecord(createInvoiceOverlay(context), 'new', undefined, writes)).toMatchObject({
      lines: [{productId: PRODUCT.id, product: {name: 'Butter'}}],
    });
  });

  it('builds a confirmed invoice from a queued create and confirm', () => {
    const body = {supplierId: SUPPLIER.id, tax: '1.00', lines: [{...LINE, productId: PRODUCT.id}]};
    const writes = [
      createWrite('createInvoice', {body: {id: 'new'}}),
      createWrite('confirmInvoice', {id: 'new', body}),
    ];

    expect(overlayRecord(createInvoiceOverlay(CONTEXT), 'new', undefined, writes)).toMatchObject({
      status: 'confirmed',
      total: '15.40',
      supplier: {name: 'Dale Dairy'},
      lines: [{product: {name: 'Butter'}}],
    });
  });

  it("keeps a row's other fields under a queued edit", () => {
    const row = createFixture<InvoiceSummary>('InvoiceSummary', {
      status: 'confirmed',
      supplierName: 'Moor Farm',
      alertCount: 2,
    });
    const writes = [createWrite('updateInvoice', {id: row.id, body: {version: 1, number: '7'}})];

    expect(overlayRecords(createInvoiceSummaryOverlay(CONTEXT), [row], writes)).toEqual([
      {...row, number: '7', syncState: 'pending'},
    ]);
  });

  it('hides an invoice whose deletion is queued', () => {
    const invoice = createFixture<Invoice>('Invoice');
    const writes = [createWrite('deleteInvoice', {id: invoice.id})];

    expect(overlayRecord(createInvoiceOverlay(CONTEXT), invoice.id, invoice, writes)).toBeUndefined();
  });
});

describe('catalog', () => {
  it('does not repeat a record that the server already lists', () => {
    const writes = [createWrite('createSupplier', {body: {id: SUPPLIER.id, name: SUPPLIER.name}})];

    expect(overlayRecords(supplierOverlay, [SUPPLIER], writes)).toEqual([SUPPLIER]);
  });

  it("leaves a deleted category's products uncategorised", () => {
    const product = {...PRODUCT, categoryId: 'dairy', categoryName: 'Dairy'};

    const rows = overlayRecords(
      createProductOverlay([]),
      [product],
      [createWrite('deleteCategory', {id: 'dairy'})],
    );

    expect(rows).toMatchObject([{categoryId: null, categoryName: null}]);
  });
});

describe('orders', () => {
  it('shows a queued WhatsApp order as sent, with no number', () => {
    const lines = [{productId: PRODUCT.id, quantity: '2', unit: 'kg' as const}];
    const writes = [
      createWrite('createOrder', {body: {id: 'new', supplierId: SUPPLIER.id, lines}}),
      createWrite('updateOrder', {id: 'new', body: {version: 1, status: 'sent'}}),
    ];

    expect(overlayRecord(createOrderOverlay(CONTEXT), 'new', undefined, writes)).toMatchObject({
      number: '',
      status: 'sent',
      channel: 'whatsapp',
      lines: [{productName: 'Butter'}],
    });
  });

  it('keeps an order a draft while its email is queued', () => {
    const order = createFixture<OrderSummary>('OrderSummary', {status: 'draft'});
    const writes = [createWrite('sendOrderEmail', {id: order.id, body: {version: 1}})];

    expect(overlayRecords(createOrderSummaryOverlay(CONTEXT), [order], writes)).toMatchObject([
      {status: 'draft', syncState: 'pending'},
    ]);
  });
});

describe('alerts', () => {
  it('leaves an alert newer than "mark all read" unread', () => {
    const alerts = ['2026-03-01T09:00:00Z', '2026-03-02T09:00:00Z'].map(createdAt =>
      createFixture<PriceAlert>('PriceAlert', {createdAt}),
    );
    const writes = [createWrite('markAllAlertsRead', {body: {createdUntil: alerts[0].createdAt}})];

    expect(overlayRecords(alertOverlay, alerts, writes).map(alert => alert.read)).toEqual([true, false]);
  });

  it('subtracts a queued read mark from the unread count', () => {
    const writes = [createWrite('updateAlert', {id: 'alert', body: {read: true}})];

    expect(overlayUnreadCount({unreadAlertCount: 3, latestUnreadCreatedAt: null}, writes)).toBe(2);
  });
});
