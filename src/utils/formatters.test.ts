import {getFormatters} from './formatters';

const formatters = getFormatters('en-GB', 'GBP');

describe('money', () => {
  it.each([
    ['1234567.5', '£1,234,567.50'],
    ['1.005', '£1.01'],
    ['-12', '-£12.00'],
    ['-0.001', '£0.00'],
  ])('formats %s as %s', (amount, expected) => {
    expect(formatters.formatMoney(amount)).toBe(expected);
  });

  it('follows the locale', () => {
    expect(getFormatters('de-DE', 'EUR').formatMoney('1234.5')).toBe('1.234,50\u00a0€');
  });

  it.each([
    ['86.4', '+£86.40'],
    ['-5', '-£5.00'],
    ['0.001', '£0.00'],
  ])('formats the signed amount %s as %s', (amount, expected) => {
    expect(formatters.formatSignedMoney(amount)).toBe(expected);
  });

  it.each([
    ['2.1000', '£2.10'],
    ['0.0425', '£0.0425'],
    ['1.125', '£1.125'],
  ])('formats the unit price %s as %s', (price, expected) => {
    expect(formatters.formatUnitPrice(price)).toBe(expected);
  });

  it('shows a price per g as a price per kg', () => {
    expect(formatters.formatPricePerUnit('0.0021', 'g')).toBe('£2.10/kg');
  });

  it.each([
    ['0', '£0'],
    ['2.5', '£2.50'],
    ['12500', '£12.5k'],
    ['-4000', '-£4k'],
    ['1250000', '£1.25M'],
  ])('formats the axis amount %s as %s', (amount, expected) => {
    expect(formatters.formatCompactMoney(amount)).toBe(expected);
  });

  it('puts the compact suffix before a trailing currency symbol', () => {
    expect(getFormatters('de-DE', 'EUR').formatCompactMoney('12500')).toBe('12,5k\u00a0€');
  });

  it('extracts the currency symbol', () => {
    expect(getFormatters('de-DE', 'EUR').currencySymbol).toBe('€');
  });
});

describe('numbers', () => {
  it.each([
    ['5', '5.0%'],
    ['6.25', '6.3%'],
    ['0.02', '0.02%'],
  ])('formats the percentage %s as %s', (percent, expected) => {
    expect(formatters.formatPercent(percent)).toBe(expected);
  });

  it.each([
    ['2.0000', 'case', '2 cases'],
    ['1', 'case', '1 case'],
    ['0.25', 'kg', '0.25 kg'],
  ] as const)('formats %s %s as %s', (quantity, unit, expected) => {
    expect(formatters.formatQuantity(quantity, unit)).toBe(expected);
  });

  it.each([
    [0, '0 categories'],
    [1, '1 category'],
    [1200, '1,200 categories'],
  ])('formats the count %i as %s', (count, expected) => {
    expect(formatters.formatCount(count, 'category', 'categories')).toBe(expected);
  });
});

describe('dates', () => {
  beforeAll(() => jest.useFakeTimers({now: new Date(2027, 5, 1)}));
  afterAll(() => jest.useRealTimers());

  it('follows the locale', () => {
    expect(getFormatters('en-US', 'USD').formatDate('2027-01-08')).toBe('Jan 8, 2027');
  });

  it('omits the current year from a short date', () => {
    expect(formatters.formatShortDate('2027-01-08')).toBe('8 Jan');
  });

  it('keeps another year in a short date', () => {
    expect(formatters.formatShortDate('2026-12-18')).toBe('18 Dec 2026');
  });

  it('formats a YYYY-MM string as a month', () => {
    expect(formatters.formatMonth('2027-01')).toBe('January 2027');
  });
});
