import {describe, expect, it} from 'vitest';
import {createCatalogFixture} from '../../../test/support/catalog.ts';

async function createDetailFixture(otherSupplierFields = {}) {
  const fixture = await createCatalogFixture();
  const otherSupplier = await fixture.createSupplier('Moor Farm', otherSupplierFields);
  return {...fixture, otherSupplier, getDetail: () => fixture.read(`/products/${fixture.product.id}`)};
}

describe('price history', () => {
  it('lists prices newest first, with their invoices and changes', async () => {
    const {confirmPurchase, getDetail} = await createDetailFixture();
    await confirmPurchase('8.10', {number: 'B'});
    await confirmPurchase('7.20', {number: 'A', daysAgo: 7});

    expect((await getDetail()).priceHistory.items).toMatchObject([
      {invoiceNumber: 'B', changePct: '12.5000'},
      {invoiceNumber: 'A', changePct: null},
    ]);
  });

  it('pages through prices of one date', async () => {
    const {product, read, confirmPurchase} = await createDetailFixture();
    await confirmPurchase('1.00');
    await confirmPurchase('2.00');
    const {nextCursor} = await read(`/products/${product.id}/prices`, {limit: 1});

    const {items} = await read(`/products/${product.id}/prices`, {cursor: nextCursor});

    expect(items).toMatchObject([{normalizedPrice: '1'}]);
  });

  it("keeps a supplier's tax-inclusive prices in a series of their own", async () => {
    const {confirmPurchase, getDetail} = await createDetailFixture();
    await confirmPurchase('2.00', {daysAgo: 1});
    await confirmPurchase('2.40', {pricesIncludeTax: true});

    expect((await getDetail()).supplierPrices).toMatchObject([
      {includesTax: true, changePct: null},
      {includesTax: false},
    ]);
  });
});

describe('monthly quantity', () => {
  it.each([
    {title: 'spreads a shorter history over 30 days', firstDaysAgo: 9, expected: '90'},
    {title: 'averages a history of 60 days', firstDaysAgo: 59, expected: '45'},
    {title: 'counts the first of the last 90 days', firstDaysAgo: 89, expected: '30'},
    {title: 'ignores purchases before the last 90 days', firstDaysAgo: 90, expected: '10'},
  ])('$title', async ({firstDaysAgo, expected}) => {
    const {confirmPurchase, getDetail} = await createDetailFixture();
    await confirmPurchase('2.00', {daysAgo: firstDaysAgo, quantity: '60'});
    await confirmPurchase('2.00', {quantity: '30'});

    expect((await getDetail()).monthlyQuantity).toBe(expected);
  });
});

describe('cheapest supplier', () => {
  it('comes first, with the saving on what is bought elsewhere', async () => {
    const {otherSupplier, confirmPurchase, getDetail} = await createDetailFixture();
    await confirmPurchase('7.45', {supplierId: otherSupplier.id, daysAgo: 179, quantity: '5'});
    await confirmPurchase('8.10', {quantity: '60'});

    expect((await getDetail()).supplierPrices).toMatchObject([
      {supplierName: 'Moor Farm', isCheapest: true, monthlySaving: '39.00'},
      {supplierName: 'Dale Dairy', isCheapest: false},
    ]);
  });

  it.each([
    {title: 'older than 180 days', invoiceFields: {daysAgo: 180}},
    {title: 'in another currency', invoiceFields: {currency: 'EUR'}},
    {title: 'on another tax basis', invoiceFields: {pricesIncludeTax: true}},
    {title: 'from an archived supplier', supplierFields: {archived: true}},
  ])('ignores a lower price $title', async ({invoiceFields, supplierFields}) => {
    const {otherSupplier, confirmPurchase, getDetail} = await createDetailFixture(supplierFields);
    await confirmPurchase('1.00', {supplierId: otherSupplier.id, daysAgo: 2, ...invoiceFields});
    await confirmPurchase('7.20', {daysAgo: 1});
    await confirmPurchase('8.10');

    expect(await getDetail()).toMatchObject({
      supplierPrices: [{isCheapest: false}, {isCheapest: false}],
      latestAlert: {cheaperSupplier: null},
    });
  });
});
