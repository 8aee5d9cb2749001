import {beforeAll, describe, expect, it} from 'vitest';
import {createBusiness, getBody} from '../../../test/support/clients.ts';
import {confirmPurchase, createDraft, createProduct} from '../../../test/support/invoices.ts';

async function listNumbers(business, query = {}) {
  const {items} = await getBody(business.get('/invoices', query));
  return items.map(item => item.number);
}

describe('the list', () => {
  let business;
  let dairyId;

  beforeAll(async () => {
    business = await createBusiness();
    await createDraft(business, {number: 'D', date: '2024-01-01'});
    await confirmPurchase(business, {number: 'B', date: '2025-03-20', unitPrice: '3.00'});
    await confirmPurchase(business, {number: 'A', date: '2025-03-01'});
    const {invoice} = await confirmPurchase(business, {
      number: 'C',
      date: '2025-04-02',
      newSupplier: {name: 'Dale Dairy'},
    });
    dairyId = invoice.supplierId;
  });

  it('has unconfirmed invoices first, then the others by descending date', async () => {
    expect(await listNumbers(business)).toEqual(['D', 'C', 'B', 'A']);
  });

  it('continues from a cursor', async () => {
    const {nextCursor} = await getBody(business.get('/invoices', {limit: 1}));

    expect(await listNumbers(business, {limit: 2, cursor: nextCursor})).toEqual(['C', 'B']);
  });

  it("gives each item its supplier's name and alert count", async () => {
    const {items} = await getBody(business.get('/invoices'));

    expect(items[2]).toMatchObject({supplierName: 'Greenfield Produce', alertCount: 1, total: '30.00'});
  });

  it('totals a whole month that continues on the next page', async () => {
    const {items} = await getBody(business.get('/invoices', {limit: 3}));

    expect(items.map(item => item.monthTotals)).toEqual([
      [],
      [{currency: 'GBP', total: '20.00'}],
      [{currency: 'GBP', total: '50.00'}],
    ]);
  });

  it('filters by supplier', async () => {
    expect(await listNumbers(business, {supplierId: dairyId})).toEqual(['C']);
  });

  it('filters by an inclusive date range', async () => {
    expect(await listNumbers(business, {from: '2025-03-01', to: '2025-03-20'})).toEqual(['B', 'A']);
  });

  it('filters by status', async () => {
    expect(await listNumbers(business, {status: 'review'})).toEqual(['D']);
  });
});

describe('search', () => {
  let business;

  beforeAll(async () => {
    business = await createBusiness();
    await confirmPurchase(business, {number: 'GF-10', rawDescription: 'Jamón ibérico', total: '12.50'});
    await confirmPurchase(business, {number: 'GF-104', total: '112.50'});
    await confirmPurchase(business, {number: '1250', newSupplier: {name: 'Café Olé'}, total: '1234.56'});
  });

  it.each([
    ['GF-10', ['GF-10']],
    ['gf 10', ['GF-10']],
    ['GF-1', ['GF-104', 'GF-10']],
    ['IBERI', ['GF-10']],
    ['cafe', ['1250']],
    ['ja', ['GF-10']],
    ['tomat green', ['GF-104']],
    ['12,50', ['GF-10']],
    ['£12.50', ['GF-10']],
    ['1,234.56', ['1250']],
    ['1.234,56', ['1250']],
    ['%', []],
    ['\\', []],
  ])('for %s finds %j', async (search, expectedNumbers) => {
    expect(await listNumbers(business, {search})).toEqual(expectedNumbers);
  });

  it.each([
    ['suppliers', 'supplierId'],
    ['products', 'productId'],
  ])('follows a rename in %s', async (resource, idField) => {
    const business = await createBusiness();
    const {pricePoints} = await confirmPurchase(business, {number: 'A'});

    await getBody(business.patch(`/${resource}/${pricePoints[0][idField]}`, {name: 'Harlow'}));

    expect(await listNumbers(business, {search: 'harl'})).toEqual(['A']);
  });

  it('follows a merge', async () => {
    const business = await createBusiness();
    const {pricePoints} = await confirmPurchase(business, {number: 'A'});
    const target = await createProduct(business, {name: 'Pomodori'});

    await getBody(business.post(`/products/${pricePoints[0].productId}/merge`, {targetId: target.id}));

    expect(await listNumbers(business, {search: 'pomo'})).toEqual(['A']);
  });
});
