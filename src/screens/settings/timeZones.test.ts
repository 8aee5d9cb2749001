import {createTimeZoneOptions} from './timeZones';

it('lists a preferred time zone first, and once', () => {
  const options = createTimeZoneOptions(['America/New_York', 'America/New_York']);

  expect(options[0].label).toBe('New York');
  expect(options.filter(({value}) => value === 'America/New_York')).toHaveLength(1);
});

it('describes an alias with the country of its canonical time zone', () => {
  const [option] = createTimeZoneOptions(['Asia/Calcutta']);

  expect(option).toMatchObject({value: 'Asia/Calcutta', description: expect.stringContaining('India')});
});

it('offers only time zones that Intl, and so the server, accepts', () => {
  for (const {value} of createTimeZoneOptions([])) {
    expect(() => new Intl.DateTimeFormat('en', {timeZone: value})).not.toThrow();
  }
});
