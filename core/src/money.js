import Big from 'big.js';
import iso4217 from 'currency-codes/data.js';
import { asciiDigits } from './text.js';

/** The largest amount, in minor units. A thousand of them still add up to a safe integer. */
export const MAX_AMOUNT = 1e12;

const DIGITS_BY_CURRENCY = new Map(iso4217.map(({ code, digits }) => [code, digits]));

export const currencyCodes = () => [...DIGITS_BY_CURRENCY.keys()];
export const isCurrency = (code) => DIGITS_BY_CURRENCY.has(code);
export const minorDigits = (currency) => DIGITS_BY_CURRENCY.get(currency);
export const minorPerUnit = (currency) => 10 ** minorDigits(currency);

export const sum = (items, amountOf = (item) => item) =>
  items.reduce((total, item) => total + amountOf(item), 0);

const rounded = (big, mode = Big.roundHalfUp) => big.round(0, mode).toNumber() || 0;

/** amount × part / whole, with halves rounded away from zero. */
export const fractionOf = (amount, part, whole) => rounded(Big(amount).times(part).div(whole));
export const percentOf = (amount, percent) => fractionOf(amount, percent, 100);
export const percentInside = (amount, percent) => fractionOf(amount, percent, Big(percent).plus(100));
export const roundToStep = (amount, step) => fractionOf(amount, 1, step) * step;
export const sameDecimal = (first, second) => Big(first).eq(second);
export const timesDecimal = (decimal, factor) => Big(decimal).times(factor).toFixed();

/** Shares `amount` out by weight, by largest remainder, so that the shares add up exactly. */
export function spread(amount, weights) {
  if (amount === 0) return weights.map(() => 0);
  const used = weights.some((weight) => weight > 0) ? weights : weights.map(() => 1);
  const whole = BigInt(sum(used));
  const products = used.map((weight) => BigInt(amount) * BigInt(weight));
  const shares = products.map((product) => Number(product / whole));
  const byRemainder = products
    .map((product, index) => ({ index, remainder: Number(product % whole) }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const { index } of byRemainder.slice(0, amount - sum(shares))) shares[index] += 1;
  return shares;
}

const minorRate = ({ currency, rate }, baseCurrency) =>
  Big(rate).times(minorPerUnit(baseCurrency)).div(minorPerUnit(currency));

/** `exchange` is `{currency, rate}`, where the rate is base units per one unit of that currency. */
export const toBase = (amount, exchange, baseCurrency) =>
  rounded(minorRate(exchange, baseCurrency).times(amount));

/** Rounds up, so that paying the result always covers `baseAmount`. */
export const fromBase = (baseAmount, exchange, baseCurrency) =>
  rounded(Big(baseAmount).div(minorRate(exchange, baseCurrency)), Big.roundUp);

export const nearestFromBase = (baseAmount, exchange, baseCurrency) =>
  fractionOf(baseAmount, 1, minorRate(exchange, baseCurrency));

/** "12.500": ASCII and ungrouped, so that it reads the same in both languages and parses back. */
export function formatAmount(minor, currency) {
  const digits = minorDigits(currency);
  const padded = String(Math.abs(minor)).padStart(digits + 1, '0');
  const units = padded.slice(0, padded.length - digits);
  return `${minor < 0 ? '-' : ''}${units}${digits ? `.${padded.slice(-digits)}` : ''}`;
}

const SPELLINGS = [
  { pattern: /^(\d*)(?:[.٫](\d*))?$/ },
  { pattern: /^(\d*),(\d*)$/ },
  { pattern: /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/ },
  { pattern: /^([1-9]\d{0,2}(?:[\s'’٬]\d{3})+)(?:[.,٫](\d*))?$/ },
  // A lone point is a decimal point; points group only beside a decimal comma or another point.
  { pattern: /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, unless: /^\d+\.\d+$/ },
];

/** Reads a typed number of at most `maxDecimals` places. Null if it is none, or could be read two ways. */
export function parseDecimal(text, maxDecimals = 10) {
  const typed = asciiDigits(String(text ?? '').normalize('NFKC'))
    .replaceAll('،', ',')
    .trim();
  if (typed.length > 40 || !/\d/.test(typed)) return null;
  const readings = new Set();
  for (const { pattern, unless } of SPELLINGS) {
    const [matched, units, decimals = ''] = pattern.exec(typed) ?? [];
    if (!matched || unless?.test(typed)) continue;
    // "1.000" where three places are too many may just as well be a thousand.
    if (decimals.length === 3 && maxDecimals < 3 && /^[1-9]\d{0,2}$/.test(units)) continue;
    const value = Big(`${units.replace(/\D/g, '') || 0}.${decimals || 0}`);
    if (value.round(maxDecimals).eq(value)) readings.add(value.toFixed());
  }
  return readings.size === 1 ? [...readings][0] : null;
}

/** Minor units, or null where the text is no amount in this currency or is ambiguous ("1,234" in KWD). */
export function parseAmount(text, currency) {
  if (!isCurrency(currency)) return null;
  const bare = String(text ?? '').replace(new RegExp(`^\\s*${currency}|${currency}\\s*$`, 'i'), '');
  const decimal = parseDecimal(bare, minorDigits(currency));
  if (decimal === null) return null;
  const minor = Big(decimal).times(minorPerUnit(currency)).toNumber();
  return minor <= MAX_AMOUNT ? minor : null;
}
