import {describe, expect, it} from 'vitest';
import {getBaseUnitFactor, parsePackSize, proposePackSize} from './packSize.ts';

describe('parsePackSize', () => {
  it.each([
    ['Tomato 6x2.5kg', '15', 'kg'],
    ['Tomate 6 × 2,5 Kg', '15', 'kg'],
    ['BASIL BUNCH 100G', '100', 'g'],
    ['Cola 330ml x 24', '7920', 'ml'],
    ['Lager 4x6x33cl', '7920', 'ml'],
    ['Leche 1.000 ml', '1000', 'ml'],
    ['Eggs x180', '180', 'unit'],
    ['Buns 48pk', '48', 'unit'],
  ])('reads %j as %s %s', (description, quantity, unit) => {
    expect(parsePackSize(description)).toEqual({quantity, unit});
  });

  it.each([
    'Tomato class 1',
    '2 large eggs',
    'Salmon 4-5kg',
    'Tray 30x40cm',
    'Olives 5kg drained 3kg',
    'Rolls 12pk 330g',
    'Salt 0kg',
  ])('returns null for %j', description => {
    expect(parsePackSize(description)).toBeNull();
  });
});

describe('proposePackSize', () => {
  it.each([
    ['a line billed by weight', {rawDescription: 'Flour 16kg', unit: 'kg'}],
    ['a multipack billed by the unit', {rawDescription: 'Eggs 12pk', unit: 'unit'}],
  ])('returns null for %s', (_case, line) => {
    expect(proposePackSize(line)).toBeNull();
  });
});

describe('getBaseUnitFactor', () => {
  it('converts a case through its pack size', () => {
    expect(getBaseUnitFactor({unit: 'case', packQuantity: '500', packUnit: 'g'}, 'kg').toFixed()).toBe('0.5');
  });

  it('ignores the pack size of a line billed by weight', () => {
    expect(getBaseUnitFactor({unit: 'kg', packQuantity: '16', packUnit: 'kg'}, 'kg').toFixed()).toBe('1');
  });

  it('does not convert volume to mass', () => {
    expect(getBaseUnitFactor({unit: 'case', packQuantity: '5', packUnit: 'l'}, 'kg')).toBeNull();
  });
});
