import {getLocaleSettings} from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageCode: 'en', languageTag: 'en-US'}],
  getCountry: () => 'IE',
  getCurrencies: () => [],
  getTimeZone: () => 'Europe/Dublin',
}));

it('combines the language with the region setting', () => {
  expect(getLocaleSettings().languageTag).toBe('en-IE');
});

it('reports null when the device has no currency', () => {
  expect(getLocaleSettings().currencyCode).toBeNull();
});
