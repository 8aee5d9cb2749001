import {expect, it} from 'vitest';
import {parseNumber} from './parseNumber.ts';

const getValues = (text: string) => parseNumber(text)?.readings.map(reading => reading.value);

it.each(['1234.56', '1234,56', '1,234.56', '1.234,56', '1 234,56', "1'234.56", '1’234.56', '1.234.56'])(
  'reads %s as 1234.56',
  text => {
    expect(getValues(text)).toEqual([1234.56]);
  },
);

it.each(['3.456', '3,456'])('reads %s both as a decimal and as a grouped integer', text => {
  expect(getValues(text)).toEqual([3.456, 3456]);
});

it('reads 0.456 only as a decimal', () => {
  expect(getValues('0.456')).toEqual([0.456]);
});

it.each(['£12.50', '€12,50', '12,50€', '$12.50', 'CHF12.50', 'f12.50', 'E12,50'])(
  'ignores the currency mark of %s',
  text => {
    expect(getValues(text)).toEqual([12.5]);
  },
);

it.each(['-5.00', '−5.00', '5.00-', '(5.00)', '5.00CR', '-£5.00', '£-5.00'])('reads %s as negative', text => {
  expect(parseNumber(text)?.isNegative).toBe(true);
});

it('does not read the dash of a round price as a minus sign', () => {
  expect(parseNumber('12.-')).toMatchObject({isNegative: false, readings: [{value: 12}]});
});

it('keeps an attached unit as the suffix', () => {
  expect(parseNumber('2,5kg')).toMatchObject({suffix: 'kg', readings: [{value: 2.5}]});
});

it.each(['12.06.2026', '6x2.5kg', '4/10', 'A123', '5012345678900'])('does not read %s as a number', text => {
  expect(parseNumber(text)).toBeNull();
});
