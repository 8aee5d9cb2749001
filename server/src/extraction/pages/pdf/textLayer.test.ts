import {expect, it} from 'vitest';
import {isUsableTextLayer} from './textLayer.ts';

it.each([
  [true, 'ordinary text', 'Tomatoes 21.00 '],
  [false, 'private-use code points', '\ue001\ue002\ue003 '],
  [false, 'glyph indices in place of characters', '7RWDO\u0003\u0015\u0014\u0011\u0013\u0013'],
])('isUsableTextLayer is %s for %s', (expected, _description, text) => {
  expect(isUsableTextLayer([...text.repeat(20)].map(character => ({text: character})))).toBe(expected);
});
