import {describe, expect, it} from 'vitest';
import {compareInvoiceWithOrder} from './orderComparison.ts';

const ordered = {
  productId: 'tomato',
  productName: 'Tomatoes',
  quantity: '10',
  unit: 'kg',
  lastKnownPrice: '2',
};
const billed = {...ordered, kind: 'product', lineTotal: '20', packQuantity: null, packUnit: null};

describe('compareInvoiceWithOrder', () => {
  it.each([
    ['the same quantity and price', {}],
    ['a weight within 2%', {quantity: '9.85', lineTotal: '19.70'}],
    ['a convertible unit', {quantity: '10000', unit: 'g'}],
    ['cases with a pack size', {quantity: '2', unit: 'case', packQuantity: '5', packUnit: 'kg'}],
    ['a lower price', {lineTotal: '18'}],
  ])('finds no difference for %s', (_title, fields) => {
    expect(compareInvoiceWithOrder([ordered], [{...billed, ...fields}])).toEqual([]);
  });

  it('reports a shortage', () => {
    const differences = compareInvoiceWithOrder([ordered], [{...billed, quantity: '8', lineTotal: '16'}]);

    expect(differences).toMatchObject([{type: 'shortage', orderedQuantity: '10', billedQuantity: '8'}]);
  });

  it('reports a product that was not billed as a shortage', () => {
    expect(compareInvoiceWithOrder([ordered], [])).toMatchObject([{type: 'shortage', billedQuantity: '0'}]);
  });

  it('reports a product that was not ordered as an excess', () => {
    expect(compareInvoiceWithOrder([], [billed])).toMatchObject([{type: 'excess', orderedQuantity: '0'}]);
  });

  it('reports a price increase with its cost', () => {
    const differences = compareInvoiceWithOrder([ordered], [{...billed, lineTotal: '21'}]);

    expect(differences).toMatchObject([{type: 'priceIncrease', billedPrice: '2.1', extraCost: '1.00'}]);
  });

  it('does not compare units that do not convert', () => {
    expect(compareInvoiceWithOrder([ordered], [{...billed, unit: 'case'}])).toMatchObject([
      {type: 'unitMismatch'},
    ]);
  });

  it('adds up a product that is on several lines of either document', () => {
    expect(compareInvoiceWithOrder([ordered, ordered], [billed, billed])).toEqual([]);
  });

  it('ignores charges', () => {
    expect(compareInvoiceWithOrder([], [{...billed, kind: 'charge', productId: null}])).toEqual([]);
  });
});
