import { currencyCodes } from '@cloud-pos/core/money';
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { getCalendars } from 'expo-localization';

const LISTED_FIRST = ['KWD', 'SAR', 'AED', 'QAR', 'BHD', 'OMR', 'JOD', 'EGP', 'USD', 'EUR', 'GBP'];

/** Options for a SelectField. Hermes has no names for currencies, so native apps list the codes alone. */
export function currencyOptions(language) {
  const names = Intl.DisplayNames && new Intl.DisplayNames(language, { type: 'currency', fallback: 'none' });
  return [...new Set([...LISTED_FIRST, ...currencyCodes()])].map((code) => ({
    value: code,
    label: code,
    detail: names?.of(code),
  }));
}

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

export const timeZoneOptions = (current = deviceTimeZone()) =>
  [...new Set([current, ...timeZoneNames])].map((zone) => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  }));
