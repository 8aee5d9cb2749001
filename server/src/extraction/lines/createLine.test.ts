import {expect, it} from 'vitest';
import {readLines} from '../../../test/support/textPages.ts';

it.each([
  ['Delivery charge', '5.00', 'charge'],
  ['Frais de port', '5.00', 'charge'],
  ['Kistenpfand', '5.00', 'charge'],
  ['Keg returned', '-5.00', 'credit'],
  ['Tawny port', '5.00', 'product'],
  ['Lager in crates of 24 plus deposit', '5.00', 'product'],
])('classifies %s at %s as a %s', async (description, amount, kind) => {
  const [line] = await readLines(`
    ${'Description'.padEnd(40)}Qty   Price   Amount
    ${description.padEnd(40)}  1    5.00   ${amount.padStart(6)}`);

  expect(line.kind).toBe(kind);
});

it('gives the page and box of the line', async () => {
  const [line] = await readLines(['Terms', 'Leeks   3   2.10   6.30']);

  expect(line).toMatchObject({
    pageNumber: 2,
    boundingBox: {x: 0, width: expect.closeTo(230 / 1200), y: 26 / 1600},
  });
});
