import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH} from './limits.ts';
import {proposeNewProduct, proposeNewProducts} from './newProduct.ts';
import {proposePackSize} from './packSize.ts';

function buildLine(rawDescription, unit = 'unit') {
  return {rawDescription, unit, proposedPack: proposePackSize({rawDescription, unit})};
}

describe('proposeNewProduct', () => {
  it.each([
    ['BASIL BUNCH 100G', 'unit', 'Basil bunch', 'kg'],
    ['104233 OLIVE OIL (4x5l)', 'case', 'Olive oil', 'l'],
    ['Heinz Ketchup', 'ml', 'Heinz Ketchup', 'l'],
    ['NAPKINS', 'case', 'Napkins', 'case'],
    ['EGGS 12PK', 'unit', 'Eggs 12pk', 'unit'],
    ['5kg', 'case', '5kg', 'kg'],
  ])('turns %j billed by %s into %j in %s', (description, unit, name, baseUnit) => {
    expect(proposeNewProduct(buildLine(description, unit))).toEqual({name, baseUnit});
  });

  it('returns null for an empty description', () => {
    expect(proposeNewProduct(buildLine(' '))).toBeNull();
  });

  it('never proposes a name past the length limit', () => {
    const property = fc.property(
      fc.string({unit: 'grapheme', maxLength: MAX_DESCRIPTION_LENGTH, size: 'max'}),
      description => {
        expect(proposeNewProduct(buildLine(description))?.name.length ?? 0).toBeLessThanOrEqual(
          MAX_NAME_LENGTH,
        );
      },
    );

    fc.assert(property, {seed: 1});
  });
});

describe('proposeNewProducts', () => {
  it('keeps the size in names that would otherwise be equal', () => {
    const proposals = proposeNewProducts([buildLine('COLA 330ML'), buildLine('COLA 2L')]);

    expect(proposals.map(({name}) => name)).toEqual(['Cola 330ml', 'Cola 2l']);
  });

  it('appends a size that is printed outside the description', () => {
    const lines = ['1', '5'].map(quantity => ({
      ...buildLine('Mayonnaise'),
      proposedPack: {quantity, unit: 'l'},
    }));

    expect(proposeNewProducts(lines).map(({name}) => name)).toEqual(['Mayonnaise 1 l', 'Mayonnaise 5 l']);
  });
});
