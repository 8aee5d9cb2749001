import {expect, it} from 'vitest';
import {roundCatchWeight} from './catchWeight.ts';

it.each([
  ['4.372', '4.5'],
  ['12.08', '12'],
  ['1.372', '1.4'],
])('rounds %s kg to %s', (quantity, expected) => {
  expect(roundCatchWeight(quantity, 'kg')).toBe(expected);
});

it.each([
  ['4.4', 'kg'],
  ['1.25', 'kg'],
  ['0.02', 'kg'],
  ['2.27', 'l'],
] as const)('keeps %s %s', (quantity, unit) => {
  expect(roundCatchWeight(quantity, unit)).toBe(quantity);
});
