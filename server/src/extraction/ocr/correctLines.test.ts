import {expect, it} from 'vitest';
import {findMissedWords, splitStack} from './correctLines.ts';

const LINE_HEIGHT = 20;

function createRectangle(x, y, width = 8, height = 12) {
  return {center: {x, y}, width, height, angle: 0};
}

const TABLE_LINES = [createRectangle(100, 100, 150, 20), createRectangle(300, 60, 40, 20)];

it('splits a rectangle that covers a column of digits into rows', () => {
  const glyphs = [84, 100, 116].map(y => createRectangle(50, y));

  const rows = splitStack(createRectangle(50, 100, 20, 56), glyphs, LINE_HEIGHT);

  expect(rows.map(row => row.center.y)).toEqual([84, 100, 116]);
});

it('does not split a tall rectangle with one row of glyphs', () => {
  const glyphs = [createRectangle(40, 100), createRectangle(52, 103)];

  expect(splitStack(createRectangle(50, 100, 60, 40), glyphs, LINE_HEIGHT)).toEqual([]);
});

it('finds the missed digits of a table cell as one word', () => {
  const glyphs = [createRectangle(295, 100), createRectangle(305, 100)];

  expect(findMissedWords(TABLE_LINES, glyphs, LINE_HEIGHT)).toMatchObject([{center: {x: 300, y: 100}}]);
});

it.each([
  ['inside a detected line', 100, 100],
  ['in no row', 300, 140],
  ['in no column', 400, 100],
])('ignores ink %s', (_description, x, y) => {
  expect(findMissedWords(TABLE_LINES, [createRectangle(x, y)], LINE_HEIGHT)).toEqual([]);
});
