import {describe, expect, it} from 'vitest';
import {createBusiness, getBody} from '../../../test/support/clients.ts';
import {buildLine, confirmPurchase, createDraft, getInvoice} from '../../../test/support/invoices.ts';

describe('the duplicate warning', () => {
  it('links to an invoice with the same supplier and normalised number', async () => {
    const business = await createBusiness();
    const {invoice} = await confirmPurchase(business, {number: 'INV-104'});

    const draft = await createDraft(business, {number: 'inv 104', date: '2025-04-01'});

    expect(draft.duplicate).toMatchObject({id: invoice.id, number: 'INV-104'});
  });

  it('compares date and total when there is no number', async () => {
    const business = await createBusiness();
    const {invoice} = await confirmPurchase(business, {total: '20.00'});

    const draft = await createDraft(business, {total: '20'});

    expect(draft.duplicate.id).toBe(invoice.id);
  });

  it('finds a second scan from a supplier that is not saved yet', async () => {
    const business = await createBusiness();
    const first = await createDraft(business, {number: '104'});

    const second = await createDraft(business, {number: '104'});

    expect(second.duplicate.id).toBe(first.id);
  });

  it.each([
    ['another supplier', {number: '104', newSupplier: {name: 'Dale Dairy'}}],
    ['another number with the same date and total', {number: '105'}],
  ])('is absent for %s', async (_case, fields) => {
    const business = await createBusiness();
    await confirmPurchase(business, {number: '104'});

    expect((await createDraft(business, fields)).duplicate).toBeNull();
  });

  it('does not block confirmation', async () => {
    const business = await createBusiness();
    await confirmPurchase(business, {number: '104'});

    const {invoice} = await confirmPurchase(business, {number: '104'});

    expect(invoice.status).toBe('confirmed');
  });
});

describe('previousPrice', () => {
  it("is the last price on or before the invoice's date", async () => {
    const business = await createBusiness();
    await confirmPurchase(business, {date: '2025-03-01', unitPrice: '1.00'});
    await confirmPurchase(business, {date: '2025-03-08', unitPrice: '2.00'});
    await confirmPurchase(business, {date: '2025-03-15', unitPrice: '3.00'});

    const {lines} = await createDraft(business, {date: '2025-03-08'});

    expect(lines[0].previousPrice).toMatchObject({normalizedPrice: '2', date: '2025-03-08'});
  });

  it('ignores a later confirmation of the same date', async () => {
    const business = await createBusiness();
    const {invoice} = await confirmPurchase(business);
    await confirmPurchase(business);

    expect((await getInvoice(business, invoice)).lines[0].previousPrice).toBeNull();
  });
});

describe('a preview', () => {
  it('returns the duplicate and previous prices for the changed fields', async () => {
    const business = await createBusiness();
    const {invoice} = await confirmPurchase(business, {number: '104'});
    const {id} = await createDraft(business, {supplierId: null});

    const preview = await getBody(
      business.post('/invoices/preview', {id, supplierId: invoice.supplierId, number: '104'}),
    );

    expect(preview).toMatchObject({
      duplicate: {id: invoice.id},
      lines: [{previousPrice: {normalizedPrice: '2'}}],
    });
  });

  it('saves nothing', async () => {
    const business = await createBusiness();
    const draft = await createDraft(business);

    await getBody(business.post('/invoices/preview', {id: draft.id, lines: [buildLine({quantity: '1'})]}));

    expect(await getInvoice(business, draft)).toEqual(draft);
  });
});
