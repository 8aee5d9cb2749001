import {describe, expect, it} from 'vitest';
import {estimateOrder, getPriceInUnit} from './orderEstimate.ts';

describe('getPriceInUnit', () => {
  const caseOf15Kg = {unit: 'case', unitPrice: '27', baseUnit: 'kg', normalizedPrice: '1.8'};

  it.each([
    ['case', '27'],
    ['kg', '1.8'],
    ['g', '0.0018'],
    ['l', null],
    ['unit', null],
  ])('prices a 15 kg case at 27.00 per %s as %s', (unit, expectedPrice) => {
    expect(getPriceInUnit(caseOf15Kg, unit)).toBe(expectedPrice);
  });

  it('prices a unit as it was billed when it is a pack of 500 pieces', () => {
    const packOf500 = {unit: 'unit', unitPrice: '20', baseUnit: 'unit', normalizedPrice: '0.04'};

    expect(getPriceInUnit(packOf500, 'unit')).toBe('20');
  });
});

describe('estimateOrder', () => {
  it('sums the priced lines and counts the others', () => {
    const lines = [
      {quantity: '12', lastKnownPrice: '2.10'},
      {quantity: '2', lastKnownPrice: '8.40'},
      {quantity: '1', lastKnownPrice: null},
    ];

    expect(estimateOrder(lines)).toEqual({estimatedTotal: '42.00', unpricedLineCount: 1});
  });
});
