import {describe, expect, it} from 'vitest';
import {readHeader} from '../../../test/support/headers.ts';

describe('totals', () => {
  it('reads a total that is padded with stars', () => {
    expect(readHeader('Base   454,07\nIVA     95,35\nTotal  ****549,42').total).toBe('549.42');
  });

  it('does not take the cash tendered for the total when the change is called Balance', () => {
    const header = readHeader('Amount Due   43.75\nTendered     50.00\nBalance       6.25', {
      lineSum: '43.75',
    });

    expect(header.total).toBe('43.75');
  });

  it('reads a grid of totals directly under the last item', () => {
    const header = readHeader(`
      Leeks         4       colli    1,68    6,72
      Subtotaal     BTW     Factuurtotaal
      207,04        14,49   221,53`);

    expect(header.total).toBe('221.53');
  });

  it('reads TTC alone as the total', () => {
    expect(readHeader('H.T.      T.V.A.     T.T.C.\n357,43     19,66     377,09').total).toBe('377.09');
  });

  it('restores the separator that OCR lost from a total with a currency symbol', () => {
    expect(readHeader('Total  $265872', {source: 'ocr', lineSum: '2658.72'}).total).toBe('2658.72');
  });

  it('sums the tax of several rates', () => {
    const header = readHeader(`
      Base imponible    1.300,00
      IVA 10%             100,00
      IVA 21%              63,00
      Total             1.463,00`);

    expect(header).toMatchObject({
      subtotal: '1300.00',
      tax: '163.00',
      total: '1463.00',
      pricesIncludeTax: false,
    });
    expect(header.fieldConfidence.total).toBeGreaterThanOrEqual(0.7);
  });

  it('reads amounts below their headings', () => {
    const header = readHeader(`
      Total HT      TVA       Net à payer
        200,00      11,00          211,00`);

    expect(header).toMatchObject({subtotal: '200.00', tax: '11.00', total: '211.00'});
  });

  it("takes this invoice's total, not the amount due on the account", () => {
    const header = readHeader(`
      Total               120.00
      Previous balance    500.00
      Amount due          620.00`);

    expect(header.total).toBe('120.00');
  });

  it('takes the total before a payment', () => {
    const header = readHeader(`
      Total          120.00
      Paid            50.00
      Balance due     70.00`);

    expect(header.total).toBe('120.00');
  });

  it('takes the gross sum when the net sum is also called total', () => {
    expect(readHeader('Total   100.00\nVAT      20.00\nTotal   120.00', {lineSum: '100'}).total).toBe(
      '120.00',
    );
  });

  it('finds an unlabelled total by its sum', () => {
    expect(readHeader('100.00     20.00     120.00', {lineSum: '100'})).toMatchObject({
      tax: '20.00',
      total: '120.00',
    });
  });

  it('recognises prices that include tax', () => {
    const header = readHeader(
      `
      TOTAL                 24.00
      CASH                  50.00
      CHANGE                26.00
      VAT included 20%       4.00`,
      {lineSum: '24'},
    );

    expect(header).toMatchObject({total: '24.00', tax: '4.00', pricesIncludeTax: true});
  });

  it('lists the fees and rebates that explain the total', () => {
    const header = readHeader(
      `
      Subtotal     100.00
      Discount      10.00
      Carriage:      6.50
      VAT           19.30
      Total        115.80`,
      {lineSum: '100'},
    );

    expect(header.adjustments).toEqual([
      {description: 'Discount', amount: '-10.00'},
      {description: 'Carriage', amount: '6.50'},
    ]);
  });

  it('is negative on a credit note that prints positive amounts', () => {
    const header = readHeader('Gutschrift\nNetto   40,00\nMwSt     2,80\nGesamt  42,80', {lineSum: '-40'});

    expect(header).toMatchObject({subtotal: '-40.00', tax: '-2.80', total: '-42.80'});
  });

  it('is positive when the payment term is "credito"', () => {
    expect(readHeader('Factura 12\nCredito\nTotal   42,80', {source: 'ocr'}).total).toBe('42.80');
  });

  it('is not the total of one tax rate', () => {
    const header = readHeader(
      `
      TOTAL A PAGAR     14,35
      Taxa     Base     IVA     Total
      6%       8,49     0,51     9,00
      23%      4,35     1,00     5,35`,
      {lineSum: '14.35'},
    );

    expect(header).toMatchObject({total: '14.35', tax: '1.51', pricesIncludeTax: true});
  });

  it('reads a whole amount after a currency symbol', () => {
    expect(readHeader('Total   $ 440').total).toBe('440.00');
  });

  it('is null on a page that only carries a sum forward', () => {
    expect(readHeader('Carried forward   310.00', {lineSum: '310'}).total).toBeNull();
  });

  it('repairs and flags a total that lacks one digit of its sum', () => {
    const header = readHeader('Subtotal   100.40\nVAT   20.08\nTotal   120.8', {
      source: 'ocr',
      lineSum: '100.40',
    });

    expect(header.total).toBe('120.48');
    expect(header.fieldConfidence.total).toBeLessThan(0.7);
  });

  it('flags a photographed total that no sum confirms', () => {
    expect(readHeader('Total   180.00', {source: 'ocr', lineSum: '100'}).fieldConfidence.total).toBeLessThan(
      0.7,
    );
  });
});

describe('currency', () => {
  it.each([
    ['Total  £12.00', 'GBP'],
    ['Total CHF  12.00', 'CHF'],
    ['Dayton, OH 45402\nTotal  $12.00', 'USD'],
    ['ABN 00 187 550 921\nTotal  $12.00', 'AUD'],
    ['Total  $12.00', null],
    ['Frozen CHF crab cakes  12.00', null],
    ['Factura\nTotal  12,00', null],
    ['Total  £12.00  €14.00', null],
  ])('of "%s" is %s', (text, expected) => {
    expect(readHeader(text).currency).toBe(expected);
  });

  it('is flagged when a page without a symbol is from another currency area', () => {
    const header = readHeader('SIRET 000 418 227 00031\nTotal  12,00', {businessCurrency: 'GBP'});

    expect(header.currency).toBe('EUR');
    expect(header.fieldConfidence.currency).toBeLessThan(0.7);
  });

  it.each([
    ['a foreign language', 'Factura 12\nImporte  12,00'],
    ['a foreign address beside its own', 'Portland, OR 97214\nLondon SW8 5EE\nTotal  12.00'],
  ])('is flagged for a British business when a page without a symbol has %s', (_, text) => {
    expect(readHeader(text, {businessCurrency: 'GBP'}).fieldConfidence.currency).toBeLessThan(0.7);
  });

  it("is not flagged when a page without a symbol is from the business's currency area", () => {
    const header = readHeader('SIRET 000 418 227 00031\nTotal  12,00', {businessCurrency: 'EUR'});

    expect(header.fieldConfidence.currency).toBeGreaterThanOrEqual(0.7);
  });

  it("reads $ as the business's own dollar", () => {
    expect(readHeader('Total  $12.00', {businessCurrency: 'NZD'}).currency).toBe('NZD');
  });
});
