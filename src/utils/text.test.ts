import {getInitials, matchesSearch} from './text';

it.each([
  ['Greenfield Produce Ltd', 'GP'],
  ['Smith & Sons', 'SS'],
  ['The Copper Pot', 'CP'],
  ['The', 'T'],
  [' épicerie', 'É'],
  ['🍅 Farm', '🍅F'],
])('returns the initials of "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('matches words in any order, ignoring case and accents', () => {
  expect(matchesSearch('Crème fraîche', 'FRAICHE creme')).toBe(true);
});

it('does not match when one word is missing', () => {
  expect(matchesSearch('Crème fraîche', 'creme double')).toBe(false);
});
