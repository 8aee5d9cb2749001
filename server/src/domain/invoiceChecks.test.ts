import {describe, expect, it} from 'vitest';
import {checkInvoiceTotal, getLineWarnings} from './invoiceChecks.ts';

const LINE = {kind: 'product', quantity: '10', unit: 'kg', unitPrice: '2', lineTotal: '20'};

describe('getLineWarnings', () => {
  it('gives the expected total of an inconsistent line', () => {
    expect(getLineWarnings({...LINE, lineTotal: '21'}, 'kg')).toMatchObject([
      {code: 'total_mismatch', expectedLineTotal: '20.00'},
    ]);
  });

  it('flags only confidences below 0.7', () => {
    const line = {...LINE, fieldConfidence: {quantity: 0.7, unitPrice: 0.69}};

    expect(getLineWarnings(line, 'kg')).toEqual([{code: 'low_confidence', field: 'unitPrice'}]);
  });

  it('offers the printed size for a case that does not convert', () => {
    const proposedPack = {quantity: '15', unit: 'kg'};

    expect(getLineWarnings({...LINE, unit: 'case', proposedPack}, 'kg')).toMatchObject([
      {code: 'pack_size_required', proposedPack},
    ]);
  });

  it('flags a mass for a product in litres', () => {
    expect(getLineWarnings(LINE, 'l')).toMatchObject([{code: 'unit_not_convertible'}]);
  });

  it('does not flag the unit of an untracked line', () => {
    expect(getLineWarnings({...LINE, unit: 'case'}, null)).toEqual([]);
  });
});

describe('checkInvoiceTotal', () => {
  it.each([
    ['a difference of 1%', {tax: '79', total: '100'}, '1', false],
    ['a difference past 1%', {tax: '78.99', total: '100'}, '1.01', true],
    ['tax that the prices include', {tax: '3.33', total: '20', pricesIncludeTax: true}, '0', false],
    ['an empty total', {}, '0', false],
    ['a credit note', {lines: [{lineTotal: '-20'}], total: '-20.10'}, '-0.1', false],
  ])('checks %s', (_case, fields, expectedDifference, expectedWarning) => {
    const {difference, isWarning} = checkInvoiceTotal({
      lines: [LINE],
      tax: null,
      total: null,
      pricesIncludeTax: false,
      ...fields,
    });

    expect([difference.toFixed(), isWarning]).toEqual([expectedDifference, expectedWarning]);
  });
});
