import {describe, expect, it} from 'vitest';
import {createCatalogFixture} from '../../../test/support/catalog.ts';

const getDataRows = response => response.text.trimEnd().split('\r\n').slice(1);

describe('exporting a report', () => {
  it('writes a BOM, a header and the rows', async () => {
    const {business, confirmPurchase} = await createCatalogFixture();
    await confirmPurchase('50.00', {date: '2025-03-01', tax: '10.00'});

    const response = await business.get('/reports/export', {group: 'supplier', locale: 'de-DE'});

    expect(response.text).toBe(
      '\uFEFFSupplier;Goods;Tax and other;Total;Currency\r\nDale Dairy;50,00;10,00;60,00;GBP\r\n',
    );
  });

  it('refuses a malformed locale', async () => {
    const {business} = await createCatalogFixture();

    expect((await business.get('/reports/export', {locale: '!'})).status).toBe(422);
  });
});

describe('exporting invoice lines', () => {
  it('writes text as text and a credit as a negative number', async () => {
    const {business, confirmInvoice} = await createCatalogFixture();
    const line = {
      rawDescription: '=1+1',
      kind: 'credit',
      productId: null,
      unitPrice: '4.5',
      lineTotal: '-4.50',
    };
    await confirmInvoice([line], {date: '2025-03-01', number: 'CN-1'});

    expect(getDataRows(await business.get('/reports/invoice-lines'))).toEqual([
      "2025-03-01,Dale Dairy,CN-1,'=1+1,,Uncategorised,credit,1,kg,4.5,,-4.50,GBP,no",
    ]);
  });

  it('includes every currency', async () => {
    const {business, confirmPurchase} = await createCatalogFixture();
    await confirmPurchase('2.00');
    await confirmPurchase('2.00', {currency: 'EUR'});

    expect(getDataRows(await business.get('/reports/invoice-lines'))).toHaveLength(2);
  });

  it('writes each line once when one date spans two batches', async () => {
    const {business, confirmInvoice} = await createCatalogFixture();
    const numbers = Array.from({length: 101}, (_, index) => `N${index}`);
    for (const number of numbers) await confirmInvoice([{productId: null}], {number});

    const rows = getDataRows(await business.get('/reports/invoice-lines'));

    expect(rows.map(row => row.split(',')[2]).sort()).toEqual(numbers.sort());
  });
});
