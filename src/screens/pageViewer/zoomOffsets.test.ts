import {clampOffset, getZoomedOffset} from './zoomOffsets';

it('keeps the content under the fingers in position while zooming', () => {
  // The point 100 right of the centre moves to 200 at scale 2.
  expect(getZoomedOffset(0, 300, 400, 1, 2)).toBe(-100);
});

it('stops a pan at the edge of the content', () => {
  expect(clampOffset(500, 400, 2)).toBe(200);
});
