import { MAX_AMOUNT } from '@cloud-pos/core/money';
import { MAX_LINES, MAX_QTY } from '@cloud-pos/core/orders/model';

const EXPLANATIONS = {
  amount_invalid: 'must be a whole number of minor units, such as 2250 for 2.250 KWD',
  amount_negative: 'must not be negative',
  amount_too_large: `must be at most ${MAX_AMOUNT} minor units`,
  currency_unknown: 'must be an ISO 4217 code, such as KWD',
  day_ambiguous: 'could be day first or month first; write it as YYYY-MM-DD',
  day_invalid: 'must be a date, such as 2027-01-31',
  id_invalid: 'must be 1 to 64 letters, digits, - or _',
  id_reserved: 'is a reserved word',
  password_short: 'must be at least 8 characters',
  percent_range: 'must be from 0 to 100',
  pin_format: 'must be a string of 4 to 6 digits',
  qty_range: `must be a whole number from 1 to ${MAX_QTY}`,
  time_invalid: 'must be whole milliseconds since 1970',
  timezone_unknown: 'must be an IANA time zone, such as Asia/Kuwait',
  too_many_lines: `must hold at most ${MAX_LINES} lines`,
};

/** Words for a zod issue whose message is an error code. The app translates the code instead. */
export function explain({ message: code, expected }) {
  if (code === 'number_invalid' && expected === 'string') return 'must be a decimal string, such as "2.5"';
  if (code === 'required' && expected) return `a ${expected} is required`;
  return EXPLANATIONS[code] ?? code.replaceAll('_', ' ');
}
