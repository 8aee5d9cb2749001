import {expect, it} from 'vitest';
import {resolveHomoglyphs} from './resolveHomoglyphs.ts';

function resolveText(text, score) {
  const homoglyphScores = {0: score, O: score, o: score, I: score, l: score};
  return resolveHomoglyphs([...text].map(character => ({character, score: 0.6, homoglyphScores})))
    .map(({character}) => character)
    .join('');
}

it.each([
  ['ROCKET 5O0G', 'ROCKET 500G'],
  ['POTAT0, VEG 0IL', 'POTATO, VEG OIL'],
  ['Vani1la', 'Vanilla'],
  ['lceberg', 'Iceberg'],
  ['vinyI 75cI', 'vinyl 75cl'],
])('corrects %s to %s', (text, expected) => {
  expect(resolveText(text, 0.3)).toBe(expected);
});

it.each(['12OZ', '10KG', 'INV001', '5 lbs', 'lemons', 'Rice1kg'])('keeps %s', text => {
  expect(resolveText(text, 0.3)).toBe(text);
});

it('keeps a character of which the recogniser is certain', () => {
  expect(resolveText('5O4', 0)).toBe('5O4');
});
