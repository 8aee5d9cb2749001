import {isSameName} from './isSameName';

it.each([
  ['harbour cafe ', 'Harbour Café'],
  ["Luigi's", 'Luigi’s'],
  ['Fish - Bar', 'Fish – Bar'],
  ['鮨 さいとう', '鮨 さいとう'],
])('accepts %p for %p', (typedText, name) => {
  expect(isSameName(typedText, name)).toBe(true);
});

it.each([
  ['Harbour', 'Harbour Café'],
  ['Harbour Café 1', 'Harbour Café 2'],
  [' ', '-'],
])('rejects %p for %p', (typedText, name) => {
  expect(isSameName(typedText, name)).toBe(false);
});
