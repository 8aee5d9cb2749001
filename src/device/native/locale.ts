import {getCountry, getCurrencies, getLocales, getTimeZone} from 'react-native-localize';
import type {LocaleSettings} from '../Device';

export function getLocaleSettings(): LocaleSettings {
  const regionCode = getCountry();
  const languageCode = getLocales()[0]?.languageCode ?? 'en';
  return {
    // iOS sets the region apart from the language, and the region decides number and date formats.
    languageTag: `${languageCode}-${regionCode}`,
    regionCode,
    currencyCode: getCurrencies()[0] ?? null,
    timeZone: getTimeZone(),
  };
}
