import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {Decimal} from './decimal.ts';
import {computeLineAmount, getNetUnitPrice, isLineTotalConsistent} from './lineAmounts.ts';

const LINE = {kind: 'product', quantity: '10', unit: 'kg', unitPrice: '2', lineTotal: '20'};

describe('isLineTotalConsistent', () => {
  it.each([
    ['a difference of 0.02', {lineTotal: '20.02'}, true],
    ['a difference of 0.03', {lineTotal: '20.03'}, false],
    ['a discount', {discountPct: '10', lineTotal: '18'}, true],
    ['a negative credit', {kind: 'credit', lineTotal: '-20'}, true],
    ['a rounded quotient', {quantity: '5000', unitPrice: '0.0022', lineTotal: '10.75'}, true],
    ['a total for quantity 0', {quantity: '0'}, false],
  ])('checks %s', (_case, fields, expected) => {
    expect(isLineTotalConsistent({...LINE, ...fields})).toBe(expected);
  });
});

describe('getNetUnitPrice', () => {
  it('uses unitPrice when the total contradicts it', () => {
    expect(getNetUnitPrice({...LINE, lineTotal: '25'}).toFixed()).toBe('2');
  });

  it.each(['1.05', '2.10'])('uses the total of 500 g whose unitPrice is %s', unitPrice => {
    const line = {...LINE, quantity: '500', unit: 'g', unitPrice, lineTotal: '1.05'};

    expect(getNetUnitPrice(line).toFixed()).toBe('0.0021');
  });
});

describe('computeLineAmount', () => {
  it.each([
    ['quantity', '10'],
    ['unitPrice', '2'],
    ['lineTotal', '-18'],
  ])('computes %s of a discounted credit', (field, expected) => {
    const line = {...LINE, kind: 'credit', discountPct: '10', lineTotal: '-18', [field]: null};

    expect(computeLineAmount(line, field)).toBe(expected);
  });

  it.each([null, '0'])('returns null for a unitPrice when quantity is %j', quantity => {
    expect(computeLineAmount({...LINE, quantity}, 'unitPrice')).toBeNull();
  });

  it('always completes a line so that it passes the line check', () => {
    const decimalArbitrary = fc
      .integer({min: 1, max: 1_000_000})
      .map(cents => new Decimal(cents).dividedBy(100).toFixed());
    const lineArbitrary = fc.record({
      kind: fc.constant('product'),
      quantity: decimalArbitrary,
      unitPrice: decimalArbitrary,
      lineTotal: decimalArbitrary,
      discountPct: fc.integer({min: 0, max: 90}).map(String),
    });
    const property = fc.property(lineArbitrary, fc.constantFrom('unitPrice', 'lineTotal'), (line, field) =>
      isLineTotalConsistent({...line, [field]: computeLineAmount(line, field)}),
    );

    fc.assert(property, {seed: 1});
  });
});
