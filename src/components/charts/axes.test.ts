import {getTickValues, getTimeAxis, getValueAxis, sampleEvenly} from './axes';

const getTicks = (values: string[]) => getTickValues(getValueAxis(values)).map(String);

it('fits the value axis to the data', () => {
  expect(getTicks(['6.90', '8.10'])).toEqual(['6.5', '7', '7.5', '8', '8.5']);
});

it('extends the value axis below zero for a negative value', () => {
  expect(getTicks(['-300', '1400'])).toEqual(['-500', '0', '500', '1000', '1500']);
});

it('centres a constant series', () => {
  expect(getTicks(['2', '2'])).toEqual(['1.9', '1.95', '2', '2.05', '2.1']);
});

it('has one section when every value is zero', () => {
  expect(getTicks(['0'])).toEqual(['0', '0.01']);
});

it('positions a date in proportion to time', () => {
  expect(getTimeAxis('2027-01-01', '2027-01-11').getFraction('2027-01-03')).toBe(0.2);
});

it('puts the ticks of a long period on the first day of each month', () => {
  expect(getTimeAxis('2026-10-15', '2027-01-08').tickDates).toEqual([
    '2026-11-01',
    '2026-12-01',
    '2027-01-01',
  ]);
});

it('keeps the last item when sampling', () => {
  expect(sampleEvenly([1, 2, 3, 4, 5, 6], 3)).toEqual([2, 4, 6]);
});
