import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {createCatalogFixture, getDateDaysAgo, getFieldErrors} from '../../../test/support/catalog.ts';
import {createBusiness} from '../../../test/support/clients.ts';
import {sumDecimals} from '../../domain/decimal.ts';

/** Milk is in Dairy; the fixture's own product has no category. */
async function createReportFixture() {
  const fixture = await createCatalogFixture();
  const category = await fixture.createCategory('Dairy');
  const milk = await fixture.createProduct('Milk', {categoryId: category.id});
  const otherSupplier = await fixture.createSupplier('Moor Farm');
  return {
    ...fixture,
    category,
    milk,
    otherSupplier,
    getReport: (query = {}) => fixture.read('/reports', query),
  };
}

describe('spend', () => {
  it('has one row for each of two months, matching the invoice totals', async () => {
    const {confirmInvoice, getReport} = await createReportFixture();
    await confirmInvoice([{unitPrice: '50.00'}], {date: '2025-03-01', tax: '10.00', total: '60.00'});
    await confirmInvoice([{unitPrice: '20.00'}], {date: '2025-01-31', total: '20.00'});

    expect((await getReport({group: 'month', from: '2025-01-01', to: '2025-12-31'})).rows).toEqual([
      {key: '2025-01', label: 'Jan 2025', lineTotalSum: '20.00', invoiceTotalSum: '20.00'},
      {key: '2025-03', label: 'Mar 2025', lineTotalSum: '50.00', invoiceTotalSum: '60.00'},
    ]);
  });

  it('includes both ends of the period', async () => {
    const {confirmPurchase, getReport} = await createReportFixture();
    for (const day of [1, 2, 4, 8]) await confirmPurchase(String(day), {date: `2025-03-0${day}`});

    expect((await getReport({from: '2025-03-02', to: '2025-03-04'})).totals.invoiceTotalSum).toBe('6.00');
  });

  it('ignores unconfirmed invoices', async () => {
    const {createInvoice, getReport} = await createReportFixture();
    await createInvoice([{}], {total: '2.00'});

    expect(await getReport({group: 'category'})).toMatchObject({rows: [], currency: 'GBP', currencies: []});
  });

  it('has rows for uncategorised lines and for tax when grouped by category', async () => {
    const {milk, confirmInvoice, getReport} = await createReportFixture();
    await confirmInvoice(
      [
        {productId: milk.id, unitPrice: '30'},
        {unitPrice: '5'},
        {kind: 'charge', productId: null, unitPrice: '3'},
      ],
      {tax: '7.60'},
    );

    expect((await getReport({group: 'category'})).rows).toMatchObject([
      {label: 'Dairy', lineTotalSum: '30.00', invoiceTotalSum: '30.00'},
      {label: 'Uncategorised', lineTotalSum: '8.00', invoiceTotalSum: '8.00'},
      {label: 'Tax and other', lineTotalSum: '0.00', invoiceTotalSum: '7.60'},
    ]);
  });

  it.each(['month', 'supplier', 'category'])(
    "sums only a category's lines when filtered to it, by %s",
    async group => {
      const {category, milk, confirmInvoice, getReport} = await createReportFixture();
      await confirmInvoice([{productId: milk.id, unitPrice: '30'}, {unitPrice: '5'}], {tax: '7'});

      expect((await getReport({group, categoryId: category.id})).totals).toEqual({
        lineTotalSum: '30.00',
        invoiceTotalSum: '30.00',
      });
      expect((await getReport({group, categoryId: 'uncategorized'})).totals).toEqual({
        lineTotalSum: '5.00',
        invoiceTotalSum: '5.00',
      });
    },
  );

  it('filters by supplier', async () => {
    const {otherSupplier, confirmPurchase, getReport} = await createReportFixture();
    await confirmPurchase('2.00');
    await confirmPurchase('5.00', {supplierId: otherSupplier.id});

    expect((await getReport({supplierId: otherSupplier.id})).totals.invoiceTotalSum).toBe('5.00');
  });

  it('reports one currency at a time', async () => {
    const {confirmPurchase, getReport} = await createReportFixture();
    await confirmPurchase('2.00');
    await confirmPurchase('5.00', {currency: 'EUR'});

    expect(await getReport()).toMatchObject({
      currency: 'GBP',
      currencies: ['EUR', 'GBP'],
      totals: {invoiceTotalSum: '2.00'},
    });
    expect(await getReport({currency: 'EUR'})).toMatchObject({totals: {invoiceTotalSum: '5.00'}});
  });

  it("uses another currency when the period has none in the business's", async () => {
    const {confirmPurchase, getReport} = await createReportFixture();
    await confirmPurchase('5.00', {currency: 'EUR'});

    expect(await getReport()).toMatchObject({currency: 'EUR', totals: {invoiceTotalSum: '5.00'}});
  });

  it('refuses a period that ends before it starts', async () => {
    const business = await createBusiness();

    const response = await business.get('/reports', {from: '2025-02-01', to: '2025-01-01'});

    expect(getFieldErrors(response)).toEqual([{path: 'to', code: 'invalid'}]);
  });

  it('has the same sums in every grouping', async () => {
    const amount = fc.integer({min: 1, max: 99_999}).map(cents => (cents / 100).toFixed(2));
    const line = fc.record({
      amount,
      kind: fc.constantFrom('product', 'charge', 'credit'),
      productIndex: fc.nat(2),
    });
    const invoice = fc.record({
      lines: fc.array(line, {minLength: 1, maxLength: 4}),
      tax: amount,
      pricesIncludeTax: fc.boolean(),
      daysAgo: fc.nat(800),
      supplierIndex: fc.nat(1),
    });

    const property = fc.asyncProperty(fc.array(invoice, {minLength: 1, maxLength: 6}), async drafts => {
      const {supplier, otherSupplier, product, milk, confirmInvoice, getReport} = await createReportFixture();
      const invoices = [];
      for (const {lines, daysAgo, supplierIndex, ...fields} of drafts) {
        const result = await confirmInvoice(
          lines.map(({amount, kind, productIndex}) => ({
            kind,
            productId: [product.id, milk.id, null][productIndex],
            unitPrice: amount,
            lineTotal: kind === 'credit' ? `-${amount}` : amount,
          })),
          {
            ...fields,
            date: getDateDaysAgo(daysAgo),
            supplierId: [supplier.id, otherSupplier.id][supplierIndex],
          },
        );
        invoices.push(result.invoice);
      }
      const expected = {
        lineTotalSum: sumDecimals(
          invoices.flatMap(({lines}) => lines.map(({lineTotal}) => lineTotal)),
        ).toFixed(2),
        invoiceTotalSum: sumDecimals(invoices.map(({total}) => total)).toFixed(2),
      };

      for (const group of ['supplier', 'category', 'month', 'year']) {
        expect((await getReport({group})).totals).toEqual(expected);
      }
    });
    await fc.assert(property, {seed: 20_260_301, numRuns: 15});
  });
});

describe('price change', () => {
  it('weights each change by spend', async () => {
    const {milk, confirmInvoice, getReport} = await createReportFixture();
    await confirmInvoice(
      [
        {unitPrice: '9.00', quantity: '10'},
        {productId: milk.id, unitPrice: '1.00', quantity: '10'},
      ],
      {date: '2025-01-05'},
    );
    await confirmInvoice(
      [
        {unitPrice: '9.90', quantity: '10'},
        {productId: milk.id, unitPrice: '0.50', quantity: '10'},
      ],
      {date: '2025-06-05'},
    );

    expect(await getReport()).toMatchObject({
      priceChange: {changePct: '4.0000', productCount: 2, firstDate: '2025-01-05'},
      topPriceIncreases: [{productName: 'Butter', firstPrice: '9', lastPrice: '9.9', changePct: '10.0000'}],
    });
  });

  it('does not move with volume', async () => {
    const {confirmPurchase, getReport} = await createReportFixture();
    await confirmPurchase('2.00', {daysAgo: 60, quantity: '1'});
    await confirmPurchase('2.00', {quantity: '100'});

    expect(await getReport()).toMatchObject({priceChange: {changePct: '0.0000'}, topPriceIncreases: []});
  });

  it('omits a product that was not bought at the start of the period', async () => {
    const {milk, confirmPurchase, getReport} = await createReportFixture();
    await confirmPurchase('2.00', {daysAgo: 90});
    await confirmPurchase('1.00', {daysAgo: 45, productId: milk.id});
    await confirmPurchase('3.00', {productId: milk.id});

    expect(await getReport()).toMatchObject({priceChange: null, topPriceIncreases: []});
  });

  it('does not compare tax bases', async () => {
    const {confirmPurchase, getReport} = await createReportFixture();
    await confirmPurchase('2.00', {daysAgo: 60});
    await confirmPurchase('2.40', {pricesIncludeTax: true});

    expect(await getReport()).toMatchObject({priceChange: null});
  });

  it('follows the category filter', async () => {
    const {category, milk, confirmInvoice, getReport} = await createReportFixture();
    await confirmInvoice([{unitPrice: '2'}, {productId: milk.id, unitPrice: '1.00'}], {date: '2025-01-05'});
    await confirmInvoice([{unitPrice: '4'}, {productId: milk.id, unitPrice: '1.05'}], {date: '2025-06-05'});

    expect((await getReport({categoryId: category.id})).priceChange).toMatchObject({
      changePct: '5.0000',
      productCount: 1,
    });
  });
});
