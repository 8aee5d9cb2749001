import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createBusiness, getBody} from '../../../test/support/clients.ts';
import {
  buildLine,
  confirmInvoice,
  confirmPurchase,
  createDraft,
  createProduct,
  createSupplier,
  getInvoice,
  updateInvoice,
} from '../../../test/support/invoices.ts';
import {createOrderFixture} from '../../../test/support/orders.ts';
import {getLocalDate} from '../../domain/calendar.ts';

describe('manual entry', () => {
  it("starts in review, with the business's currency and no date", async () => {
    const business = await createBusiness();

    const invoice = await getBody(business.post('/invoices', {}));

    expect(invoice).toMatchObject({status: 'review', version: 1, currency: 'GBP', date: null, lines: []});
  });

  it("follows a change of the business's currency", async () => {
    const business = await createBusiness();
    const draft = await createDraft(business);

    await getBody(business.patch(`/businesses/${business.id}`, {currency: 'EUR'}));

    expect(await getInvoice(business, draft)).toMatchObject({currency: 'EUR'});
  });

  it("rejects another business's supplier and product", async () => {
    const other = await createBusiness();
    const supplier = await createSupplier(other);
    const product = await createProduct(other);
    const business = await createBusiness();

    const response = await business.post('/invoices', {
      supplierId: supplier.id,
      lines: [buildLine({productId: product.id})],
    });

    expect(response.body.errors).toMatchObject([{path: 'supplierId'}, {path: 'lines.0.productId'}]);
  });

  it('rejects an unknown order', async () => {
    const business = await createBusiness();

    const response = await business.post('/invoices', {orderId: randomUUID()});

    expect(response.body.errors).toMatchObject([{path: 'orderId', code: 'not_found'}]);
  });

  it('rejects 501 lines', async () => {
    const business = await createBusiness();

    const response = await business.post('/invoices', {lines: Array(501).fill(buildLine())});

    expect(response.body.errors).toMatchObject([{path: 'lines', code: 'too_large'}]);
  });
});

describe('saving', () => {
  it('keeps omitted fields and the proposals', async () => {
    const business = await createBusiness();
    const draft = await createDraft(business);

    const invoice = await updateInvoice(business, draft, {number: 'A-1'});

    expect(invoice).toEqual({...draft, number: 'A-1', version: 2});
  });

  it('accepts a fetched invoice as the body', async () => {
    const business = await createBusiness();
    const draft = await createDraft(business, {
      lines: [buildLine({rawDescription: 'Flour 16kg', unit: 'case'})],
    });

    const invoice = await updateInvoice(business, draft, draft);

    expect(invoice).toEqual({...draft, version: 2});
  });

  it('rejects a stale version', async () => {
    const business = await createBusiness();
    const draft = await createDraft(business);
    await updateInvoice(business, draft, {number: 'A-1'});

    const response = await business.patch(`/invoices/${draft.id}`, {version: draft.version, number: 'A-2'});

    expect(response.body).toMatchObject({status: 409, code: 'version_conflict'});
  });

  it('validates a confirmed invoice', async () => {
    const business = await createBusiness();
    const {invoice} = await confirmPurchase(business);

    const response = await business.patch(`/invoices/${invoice.id}`, {version: invoice.version, date: null});

    expect(response.body.errors).toMatchObject([{path: 'date', code: 'required'}]);
  });

  it('recomputes a total that confirmation derived', async () => {
    const business = await createBusiness();
    const {invoice} = await confirmPurchase(business);

    const {total} = await updateInvoice(business, invoice, {lines: [buildLine({unitPrice: '3.00'})]});

    expect(total).toBe('30.00');
  });

  it('removes the link to an order when the supplier changes', async () => {
    const business = await createBusiness();
    const {id: supplierId} = await createSupplier(business);
    const {id: productId} = await createProduct(business);
    const order = await getBody(
      business.post('/orders', {supplierId, lines: [{productId, quantity: '1', unit: 'kg'}]}),
    );
    const draft = await createDraft(business, {supplierId, orderId: order.id});
    const otherSupplier = await createSupplier(business, {name: 'Dale Dairy'});

    const invoice = await updateInvoice(business, draft, {supplierId: otherSupplier.id});

    expect([draft.orderId, invoice.orderId]).toEqual([order.id, null]);
  });
});

describe('confirming', () => {
  it('removes the link to an order of a supplier other than newSupplier', async () => {
    const {business, createOrder} = await createOrderFixture();
    const order = await createOrder();

    const {invoice} = await confirmPurchase(business, {newSupplier: {name: 'Dale Dairy'}, orderId: order.id});

    expect(invoice.orderId).toBeNull();
  });

  it.each([
    ['lines.0.quantity', 'too_small', {lines: [buildLine({quantity: '0'})]}],
    ['lines', 'required', {lines: []}],
    ['supplierId', 'required', {supplierId: null}],
    ['date', 'required', {date: null}],
    ['date', 'future_date', {date: '2999-01-01'}],
  ])('is blocked by %s %s', async (path, code, fields) => {
    const business = await createBusiness();
    const draft = await createDraft(business, fields);

    const response = await business.post(`/invoices/${draft.id}/confirm`);

    expect(response.body).toMatchObject({status: 422, errors: [{path, code}]});
  });

  it('saves nothing of a rejected body', async () => {
    const business = await createBusiness();
    const draft = await createDraft(business);

    await business
      .post(`/invoices/${draft.id}/confirm`, {version: 1, number: 'A-1', date: '2999-01-01'})
      .expect(422);

    expect(await getInvoice(business, draft)).toEqual(draft);
  });

  it("takes today from the business's time zone", async () => {
    const date = getLocalDate(new Date(), 'Pacific/Kiritimati');
    const eastern = await createBusiness({timeZone: 'Pacific/Kiritimati'});
    const western = await createBusiness({timeZone: 'Pacific/Pago_Pago'});

    await expect(confirmPurchase(eastern, {date})).resolves.toMatchObject({invoice: {date}});
    await expect(confirmPurchase(western, {date})).rejects.toThrow('future_date');
  });

  it('rejects a stale version', async () => {
    const business = await createBusiness();
    const draft = await createDraft(business);
    await updateInvoice(business, draft, {number: 'A-1'});

    const response = await business.post(`/invoices/${draft.id}/confirm`, {version: draft.version});

    expect(response.body.code).toBe('version_conflict');
  });

  it.each([
    ['lines plus tax for an empty total', {tax: '4.00'}, '24.00'],
    ['the lines alone when prices include tax', {tax: '4.00', pricesIncludeTax: true}, '20.00'],
    ['a total that differs from the lines', {total: '99.00'}, '99.00'],
    ['a negative total for a credit note', {lines: [buildLine({kind: 'credit'})]}, '-20.00'],
  ])('stores %s', async (_case, fields, expectedTotal) => {
    const {invoice} = await confirmInvoice(await createBusiness(), fields);

    expect(invoice.total).toBe(expectedTotal);
  });

  it('takes effect once for overlapping requests with one Idempotency-Key', async () => {
    const business = await createBusiness();
    const draft = await createDraft(business);
    const sendRequest = () =>
      getBody(business.post(`/invoices/${draft.id}/confirm`, {version: 1}).set('Idempotency-Key', 'key'));

    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

    expect(second).toEqual(first);
    expect(await getInvoice(business, draft)).toMatchObject({version: 2});
  });
});
