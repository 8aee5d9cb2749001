import {expect, it} from 'vitest';
import {cropRectangle} from './cropRectangle.ts';

const LEVELS = [0, 100, 200, 20, 120, 220, 40, 140, 240];
const IMAGE = {data: Uint8Array.from(LEVELS.flatMap(level => [level, level, level])), width: 3, height: 3};

function cropRow(rectangle) {
  const {data} = cropRectangle(
    IMAGE,
    {center: {x: 1.5, y: 1.5}, width: 3, height: 1, angle: 0, ...rectangle},
    3,
    1,
  );
  return [data[0], data[3], data[6]];
}

it('interpolates between pixels', () => {
  expect(cropRow({width: 1.5})).toEqual([70, 120, 170]);
});

it('follows the angle of the rectangle', () => {
  expect(cropRow({angle: Math.PI / 2})).toEqual([100, 120, 140]);
});

it('extends the edge pixels outwards', () => {
  expect(cropRow({center: {x: -10, y: 1.5}})).toEqual([20, 20, 20]);
});
