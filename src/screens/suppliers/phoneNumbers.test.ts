import {convertToE164} from './phoneNumbers';

it.each([
  ['07700 900123', 'GB', '+447700900123'],
  ['(202) 555-0123', 'US', '+12025550123'],
  ['+44 (0)20 7946 0123', 'ES', '+442079460123'],
  ['0034 612 34 56 78', 'GB', '+34612345678'],
  ['\u202a+44 7700 900123\u202c', 'GB', '+447700900123'],
  ['+44 7700 900123', '419', '+447700900123'],
])('reads %s in region %s as %s', (text, regionCode, expected) => {
  expect(convertToE164(text, regionCode)).toBe(expected);
});

it.each(['', '0770', 'ask Sam', '07700 900123 or 07700 900124'])('returns null for "%s"', text => {
  expect(convertToE164(text, 'GB')).toBeNull();
});
