import {expect, it} from 'vitest';
import {createTermMatcher} from './createTermMatcher.ts';

it.each([
  ['iva', 'I.V.A. 21%'],
  ['unit price', 'UnitPrice'],
  ['qte', 'Qté'],
  ['total', 'T0TAL'],
  ['qty', 'OTY'],
  ['*summe', 'Zwischensumme'],
])('matches the term %s in %s', (terms, text) => {
  expect(createTermMatcher(terms)(text)).toBe(true);
});

it.each([
  ['card', 'Cardamom'],
  ['^base', 'Pizza base'],
  ['^net$', 'Net of limes'],
])('does not match the term %s in %s', (terms, text) => {
  expect(createTermMatcher(terms)(text)).toBe(false);
});
