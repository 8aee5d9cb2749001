import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js';

/** The directional marks that an address book copies along with a number. */
const DIRECTIONAL_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Reads a number without a country code as one of `regionCode`. Returns null when `text` is no phone number. */
export function convertToE164(text: string, regionCode: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.replace(DIRECTIONAL_MARKS, '').trim(), {
    defaultCountry: isSupportedCountry(regionCode) ? regionCode : undefined,
    extract: false,
  });
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** +44 20 7946 0123 for +442079460123. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
