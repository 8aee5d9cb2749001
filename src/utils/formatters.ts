import {createDateFormatters, type DateFormatters} from './dateFormatters';
import {createNumberFormatters, type NumberFormatters} from './numberFormatters';

export type Formatters = NumberFormatters & DateFormatters;

// Constructing an Intl format is slow on Hermes, so all components share one set per locale and currency.
const formattersCache = new Map<string, Formatters>();

export function getFormatters(languageTag: string, currency: string): Formatters {
  const key = `${languageTag}:${currency}`;
  const formatters = formattersCache.get(key) ?? {
    ...createNumberFormatters(languageTag, currency),
    ...createDateFormatters(languageTag),
  };
  formattersCache.set(key, formatters);
  return formatters;
}
