import {expect, it} from 'vitest';
import {extractComponents} from './extractComponents.ts';

function extractFromRows(...rows) {
  const data = Float32Array.from(rows.join(''), pixel => Number(pixel === '#'));
  return extractComponents({data, width: rows[0].length, height: rows.length}, 0.5);
}

it('joins branches that meet in a lower row', () => {
  expect(extractFromRows('#.#', '###')).toMatchObject([
    {left: 0, right: 3, top: 0, bottom: 2, pixelCount: 5},
  ]);
});

it('separates pixels that touch only diagonally', () => {
  expect(extractFromRows('#.', '.#')).toHaveLength(2);
});

it('separates the end of a row from the start of the next', () => {
  expect(extractFromRows('..#', '#..')).toHaveLength(2);
});
