import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {Decimal} from './decimal.ts';
import {computeProductPrice, getPriceChangePct, isAlertRequired} from './prices.ts';

function buildLine(quantity, unitPrice, fields = {}) {
  const lineTotal = new Decimal(quantity).times(unitPrice).toFixed(2);
  return {
    kind: 'product',
    unit: 'kg',
    quantity: `${quantity}`,
    unitPrice: `${unitPrice}`,
    lineTotal,
    ...fields,
  };
}

describe('computeProductPrice', () => {
  it('converts pounds with the exact factor', () => {
    expect(computeProductPrice([buildLine(10, 1, {unit: 'lb'})], 'kg')).toEqual({
      unitPrice: '1',
      unit: 'lb',
      normalizedPrice: '2.2046226218',
      baseQuantity: '4.5359237',
    });
  });

  it('leaves free goods out of the weighted price', () => {
    expect(computeProductPrice([buildLine(10, 2), buildLine(5, 0)], 'kg').normalizedPrice).toBe('2');
  });

  it('returns null for goods that show a list price and a total of 0', () => {
    expect(computeProductPrice([buildLine(10, 2, {lineTotal: '0'})], 'kg')).toBeNull();
  });

  it('uses the base unit for lines that are billed in different units', () => {
    const lines = [buildLine(1, 10, {unit: 'case', packQuantity: '5', packUnit: 'kg'}), buildLine(5, 3)];

    expect(computeProductPrice(lines, 'kg')).toMatchObject({
      unit: 'kg',
      unitPrice: '2.5',
      baseQuantity: '10',
    });
  });

  it('lies between the lowest and the highest price of the lines', () => {
    const valueArbitrary = fc.integer({min: 1, max: 1000});
    const property = fc.property(
      fc.array(fc.tuple(valueArbitrary, valueArbitrary), {minLength: 1}),
      purchases => {
        const prices = purchases.map(([, price]) => price);
        const {normalizedPrice} = computeProductPrice(
          purchases.map(([quantity, price]) => buildLine(quantity, price)),
          'kg',
        );
        return (
          Number(normalizedPrice) >= Math.min(...prices) && Number(normalizedPrice) <= Math.max(...prices)
        );
      },
    );

    fc.assert(property, {seed: 1});
  });
});

describe('isAlertRequired', () => {
  it.each([
    ['0.0499', '0', false],
    ['0.05', '0', true],
    ['5', '5', false],
    ['5.01', '5', true],
  ])('for changePct %s and threshold %s is %s', (changePct, thresholdPct, expected) => {
    expect(isAlertRequired(new Decimal(changePct), thresholdPct)).toBe(expected);
  });

  it('is false at the threshold whatever the billed and base units', () => {
    const unitArbitrary = fc.constantFrom('kg', 'lb', 'oz');
    const property = fc.property(
      fc.integer({min: 1, max: 500}),
      unitArbitrary,
      fc.constantFrom('kg', 'g', 'lb'),
      (price, unit, baseUnit) => {
        const [previousPrice, newPrice] = [price, new Decimal(price).times('1.05')].map(
          unitPrice => computeProductPrice([buildLine(1, unitPrice, {unit})], baseUnit).normalizedPrice,
        );
        return !isAlertRequired(getPriceChangePct(previousPrice, newPrice), '5');
      },
    );

    fc.assert(property, {seed: 1});
  });
});
