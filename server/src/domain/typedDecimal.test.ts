import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {Decimal} from './decimal.ts';
import {parseTypedDecimal} from './typedDecimal.ts';

describe('parseTypedDecimal', () => {
  it.each([
    [' 12,50 ', '12.5'],
    ['.5', '0.5'],
    ['3.', '3'],
    ['1,250', '1.25'],
    ['1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1 234,56', '1234.56'],
    ['-4,20', '-4.2'],
    ['-0', '0'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseTypedDecimal(text)).toBe(expected);
  });

  it.each(['', '-', '.', 'abc', '1e3', '1.2.3', '1 2', '1000000000'])('rejects %j', text => {
    expect(parseTypedDecimal(text)).toBeNull();
  });

  it('reads any decimal with either separator', () => {
    const property = fc.property(fc.integer(), fc.constantFrom('.', ','), (scaledValue, separator) => {
      const text = new Decimal(scaledValue).dividedBy(1000).toFixed();
      expect(parseTypedDecimal(text.replace('.', separator))).toBe(text);
    });

    fc.assert(property, {seed: 1});
  });
});
