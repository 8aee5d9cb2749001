import {formatDecimalInput, parseDecimalInput} from './decimalInput';

it.each([
  ['2.10', '.', '2.10'],
  ['2,10', '.', '2.10'],
  ['2.10', ',', '2.10'],
  ['1,250', '.', '1250'],
  ['1,250', ',', '1.250'],
  ['0,250', '.', '0.250'],
  ['1.234,5', ',', '1234.5'],
  ['1 234,5', ',', '1234.5'],
  ['.5', '.', '0.5'],
  ['007.', '.', '7'],
  ['-3', '.', '-3'],
])('parses "%s" with decimalSeparator "%s" as %s', (text, decimalSeparator, expected) => {
  expect(parseDecimalInput(text, decimalSeparator)).toBe(expected);
});

it.each(['', '-', '.', '1.2.3', '1e5', 'two'])('returns null for "%s"', text => {
  expect(parseDecimalInput(text, '.')).toBeNull();
});

it('removes trailing zeros down to minScale', () => {
  expect(formatDecimalInput('2.1000', ',', 2)).toBe('2,10');
});
