import timeZones from '@vvo/tzdb/raw-time-zones.json';
import type {Option} from '../../components/overlay/OptionSheet';

/** "America/New_York" becomes "New York". */
export function formatTimeZone(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

function createOption(name: string): Option<string> {
  const label = formatTimeZone(name);
  const zone =
    timeZones.find(entry => entry.name === name) ?? timeZones.find(({group}) => group.includes(name));
  if (zone === undefined) return {value: name, label};
  const otherCities = zone.mainCities.filter(city => city !== label).join(', ');
  return {value: name, label, description: [zone.countryName, otherCities].filter(Boolean).join(' · ')};
}

/**
 * `preferredNames` come first. They are listed even when the table lacks them, because a phone can
 * report an alias such as Asia/Calcutta.
 */
export function createTimeZoneOptions(preferredNames: string[]): Option<string>[] {
  const preferredOptions = [...new Set(preferredNames)].map(createOption);
  const otherOptions = timeZones
    .filter(({name}) => !preferredNames.includes(name))
    .map(({name}) => createOption(name))
    .sort((a, b) => Number(a.label > b.label) - Number(a.label < b.label));
  return [...preferredOptions, ...otherOptions];
}
