import {computePageFrame} from './pageLayout';

const STRIP = {width: 400, height: 150};
const PAGE = {width: 1000, height: 1500};

it('centres a row in the strip', () => {
  const {top, height} = computePageFrame(STRIP, PAGE, {x: 0.1, y: 0.49, width: 0.8, height: 0.02});

  expect(top + height * 0.5).toBeCloseTo(STRIP.height / 2);
});

it('zooms in on a small field no further than twice the strip width', () => {
  expect(computePageFrame(STRIP, PAGE, {x: 0.5, y: 0.5, width: 0.05, height: 0.02}).width).toBe(800);
});

it('does not pull the corner of the page into the strip', () => {
  const {left, top, width, height} = computePageFrame(STRIP, PAGE, {
    x: 0.9,
    y: 0.98,
    width: 0.1,
    height: 0.02,
  });

  expect([left + width, top + height]).toEqual([STRIP.width, STRIP.height]);
});
