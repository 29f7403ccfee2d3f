import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { asciiDigits } from './text.js';

export const isPhoneCountry = (country) => isSupportedCountry(country);

/** A national currency's code starts with its country's: KWD is Kuwait's. The euro has none. */
export function phoneCountryOf(currency) {
  const country = currency.slice(0, 2);
  return isSupportedCountry(country) ? country : null;
}

/**
 * E.164 for a number as people type it, or null where it cannot be one.
 * One without a country code is read as a number in `country` ('KW').
 */
export function parsePhone(text, country) {
  const typed = asciiDigits(String(text ?? '').normalize('NFKC'))
    .trim()
    .replace(/^\(?(00|\+)/, '+');
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: country ?? undefined, extract: false });
  return phone?.isPossible() && !phone.ext ? phone.number : null;
}

/** Groups the digits as the number's own country does. */
export const formatPhone = (e164) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
