import {describe, expect, it} from 'vitest';
import {getAddressSubject} from './rateLimit.ts';

describe('getAddressSubject', () => {
  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff:1:2:3', true],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
    ['::ffff:192.0.2.1', '192.0.2.1', true],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ])('for %s and %s is equal: %s', (first, second, isEqual) => {
    expect(getAddressSubject(first) === getAddressSubject(second)).toBe(isEqual);
  });
});
