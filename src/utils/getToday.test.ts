import {getToday} from './getToday';

afterEach(() => jest.useRealTimers());

it('returns the date in the time zone', () => {
  jest.useFakeTimers({now: new Date('2027-01-08T20:00:00Z')});

  expect(getToday('Asia/Tokyo')).toBe('2027-01-09');
});

it("returns the phone's date for a time zone that the phone lacks", () => {
  jest.useFakeTimers({now: new Date(2027, 0, 8, 23)});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(getToday('Europe/Unknown')).toBe('2027-01-08');
});
