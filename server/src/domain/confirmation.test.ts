import {describe, expect, it} from 'vitest';
import {getConfirmationErrors} from './confirmation.ts';

const TODAY = '2025-03-01';
const LINE = {kind: 'product', quantity: '10', unitPrice: '2', lineTotal: '20'};
const INVOICE = {supplierId: null, newSupplier: {name: 'Dale Dairy'}, date: TODAY, lines: [LINE]};

describe('getConfirmationErrors', () => {
  it('accepts an invoice of today from a new supplier', () => {
    expect(getConfirmationErrors(INVOICE, TODAY)).toEqual([]);
  });

  it('reports every missing field at once', () => {
    const errors = getConfirmationErrors({supplierId: null, date: null, lines: []}, TODAY);

    expect(errors.map(error => error.path)).toEqual(['supplierId', 'date', 'lines']);
  });

  it.each([
    [{quantity: '0'}, 'lines.1.quantity'],
    [{unitPrice: '-1'}, 'lines.1.unitPrice'],
    [{discountPct: '101'}, 'lines.1.discountPct'],
    [{lineTotal: '-20'}, 'lines.1.lineTotal'],
    [{kind: 'credit'}, 'lines.1.lineTotal'],
  ])('reports %j at %s', (fields, path) => {
    expect(getConfirmationErrors({...INVOICE, lines: [LINE, {...LINE, ...fields}]}, TODAY)).toMatchObject([
      {path},
    ]);
  });
});
