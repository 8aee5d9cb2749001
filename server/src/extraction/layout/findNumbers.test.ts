import {expect, it} from 'vitest';
import {createTextPage} from '../../../test/support/textPages.ts';
import {buildRows} from './buildRows.ts';
import {findNumbers, getAmount} from './findNumbers.ts';

const findAmounts = (text: string) =>
  findNumbers(buildRows(createTextPage(text), 0).rows[0].words).map(getAmount);

it.each([
  ['1 234,56', 1234.56],
  ['12. 50', 12.5],
  ['12 ,50', 12.5],
  ['12 . 50', 12.5],
  ['€ 12,50', 12.5],
  ['12.50 CR', -12.5],
])('joins the words of %s', (text, expected) => {
  expect(findAmounts(text)).toEqual([expected]);
});

it('does not join numbers across a gutter', () => {
  expect(findAmounts('1   234,56')).toEqual([null, 234.56]);
});
