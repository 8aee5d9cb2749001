import {expect, it} from 'vitest';
import {insertSpaces} from './insertSpaces.ts';

const HEIGHT = 48;

/** Draws each character as a bar 16 pixels wide. Each _ in `layout` widens a gap by 8 pixels. */
function restoreText(layout, spaceProbability) {
  const columns = [];
  const centers = [];
  for (const character of layout) {
    if (character !== '_') centers.push({character, x: columns.length + 10});
    columns.push(...(character === '_' ? Array(8).fill(255) : [255, 255, ...Array(16).fill(0), 255, 255]));
  }
  const width = columns.length;
  const rows = Array.from({length: HEIGHT}, (_, y) => columns.map(value => (y > 10 && y < 38 ? value : 255)));
  const crop = {
    data: Uint8Array.from(rows.flat().flatMap(value => [value, value, value])),
    width,
    height: HEIGHT,
  };
  const characters = centers.map(({character, x}) => ({
    character,
    position: x / width,
    score: 1,
    spaceProbability,
  }));
  return insertSpaces(characters, crop)
    .map(({character}) => character)
    .join('');
}

it('restores a word space that the recogniser barely suspects', () => {
  expect(restoreText('RED_PEPPER', 0.002)).toBe('RED PEPPER');
});

it('splits two columns of numbers whatever the recogniser says', () => {
  expect(restoreText('7.90___2', 0)).toBe('7.90 2');
});

it('keeps a monospaced amount whole around its decimal point', () => {
  expect(restoreText('138.__9900', 0.05)).toBe('138.9900');
});
