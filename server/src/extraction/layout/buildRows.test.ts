import {expect, it} from 'vitest';
import {createTextBox, createTextPage} from '../../../test/support/textPages.ts';
import type {Point} from '../pages/types.ts';
import {buildRows} from './buildRows.ts';
import {locateWords} from './geometry.ts';
import {invertRectifier} from './rectify.ts';

const ROW_TEXTS = Array.from(
  {length: 30},
  (_, index) =>
    `${1000 + index}   Product number ${index} of the long catalogue`.padEnd(70) +
    `${index + 10}     CASE     12.50     ${index + 100}.00`,
);
const EXPECTED_ROWS = ROW_TEXTS.map(text => text.replace(/ +/g, ' '));

const photographTable = (transform: (point: Point) => Point) =>
  buildRows(createTextPage(ROW_TEXTS.join('\n'), {source: 'ocr', transform}), 0);

it('keeps amounts on their row when the page is rotated', () => {
  const {rows} = photographTable(({x, y}) => ({x: x - 0.1 * y + 100, y: y + 0.1 * x}));

  expect(rows.map(row => row.text)).toEqual(EXPECTED_ROWS);
});

it('keeps amounts on their row when the page curls', () => {
  const {rows} = photographTable(({x, y}) => ({x, y: y + 60 * Math.sin(x / 400) * (0.4 + y / 1000)}));

  expect(rows.map(row => row.text)).toEqual(EXPECTED_ROWS);
});

it('makes columns vertical when the page is in perspective', () => {
  const {rows} = photographTable(({x, y}) => ({x: 600 + (x - 600) * (0.9 + y / 10_000), y}));

  const rightEdges = rows.map(row => row.right);
  expect(Math.max(...rightEdges) - Math.min(...rightEdges)).toBeLessThan(10);
});

it('leaves out a diagonal watermark', () => {
  const page = createTextPage('Whole milk     12.50\nDouble cream   14.00');
  const watermark = createTextBox('DUPLICATE', [
    {x: 0, y: 130},
    {x: 100, y: 30},
    {x: 110, y: 40},
    {x: 10, y: 140},
  ]);

  const {rows} = buildRows({...page, boxes: [...page.boxes, watermark]}, 0);

  expect(rows.map(row => row.text)).toEqual(['Whole milk 12.50', 'Double cream 14.00']);
});

it('separates a word from a barcode that touches it', () => {
  const {rows} = buildRows(createTextPage('PAPER STRAWS05012345678900'), 0);

  expect(rows[0].text).toBe('PAPER STRAWS 05012345678900');
});

it('locates words on the page image, not on the rectified page', () => {
  const page = photographTable(({x, y}) => ({x, y: y + 0.1 * x}));
  const amount = page.rows[0].words.slice(-1);

  const {boundingBox} = locateWords(page, amount);

  expect(boundingBox.y * page.height).toBeCloseTo(26 + 0.1 * boundingBox.x * page.width, 0);
});

it('maps a rectified point back to the page image', () => {
  const {rectify} = photographTable(({x, y}) => ({x: x - 0.1 * y + 100, y: y + 0.1 * x}));

  const point = invertRectifier(rectify, rectify({x: 900, y: 400}));

  expect(point).toEqual({x: expect.closeTo(900, 1), y: expect.closeTo(400, 1)});
});
