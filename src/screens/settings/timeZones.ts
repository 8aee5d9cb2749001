import timeZones from '@vvo/tzdb/raw-time-zones.json';
import type {Option} from '../../components/overlay/OptionSheet';

/** "America/New_York" becomes "New York". */
export function formatTimeZone(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/**
 * `preferredNames` come first. They are listed even when the table lacks them, because a phone can
 * report an alias such as Asia/Calcutta.
 */
export function createTimeZoneOptions(preferredNames: string[]): Option<string>[] {
  function createOption(name: string): Option<string> {
    const zone =
      timeZones.find(zoneEntry => zoneEntry.name === name) ??
      timeZones.find(({group}) => group.includes(name));
    return {
      value: name,
      label: formatTimeZone(name),
      description: zone && [zone.countryName, zone.mainCities.join(', ')].filter(Boolean).join(' · '),
    };
  }

  const otherNames = timeZones.map(({name}) => name).filter(name => !preferredNames.includes(name));
  const otherOptions = otherNames
    .map(createOption)
    .sort((a, b) => Number(a.label > b.label) - Number(a.label < b.label));
  return [...[...new Set(preferredNames)].map(createOption), ...otherOptions];
}
