import {getFormatters} from '../../utils/formatters';
import {formatPeriod, getDateRange} from './period';

it.each([
  ['thisMonth', '2027-01-10', {from: '2027-01-01'}],
  ['lastMonth', '2027-01-10', {from: '2026-12-01', to: '2026-12-31'}],
  ['lastMonth', '2028-03-31', {from: '2028-02-01', to: '2028-02-29'}],
  ['last6Months', '2027-01-31', {from: '2026-08-01'}],
  ['thisYear', '2027-06-10', {from: '2027-01-01'}],
  ['lastYear', '2027-01-10', {from: '2026-01-01', to: '2026-12-31'}],
  ['allTime', '2027-01-10', {}],
] as const)('resolves %s on %s', (preset, today, expected) => {
  expect(getDateRange(preset, today)).toEqual(expected);
});

it.each([
  [{from: '2020-03-01', to: '2020-04-15'}, '1 Mar 2020 – 15 Apr 2020'],
  [{from: '2020-03-01', to: '2020-03-01'}, '1 Mar 2020'],
  [{from: '2020-03-01'}, 'From 1 Mar 2020'],
  [{to: '2020-03-01'}, 'Until 1 Mar 2020'],
])('formats the range %j', (range, expected) => {
  expect(formatPeriod(range, getFormatters('en-GB', 'GBP'))).toBe(expected);
});
