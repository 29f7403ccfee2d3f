import * as z from 'zod';
import { currency, id, minorUnits, name, percent, rate, stockQty, text } from '../fields.js';
import { asciiDigits } from '../text.js';
import { blame, blankableText, idList, imageUrl, listOf, nameAr, orNull, wholeNumber } from './shared.js';

export const STATION_OUTPUTS = ['screen', 'paper', 'both'];
export const PRINTER_ROLES = ['receipt', 'kitchen', 'label'];
export const PRINTER_WIDTHS_DOTS = [384, 512, 576];
export const PRINTER_PROTOCOLS = ['escpos', 'tspl'];
export const PRINTER_BUZZERS = ['off', 'generic', 'epson'];

function isTimezone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

// Digits and points alone must be a whole IPv4 address, so that a slip such as 192.168.1 is caught.
const isHost = (host) => (/^[\d.]+$/.test(host) ? z.regexes.ipv4 : z.regexes.hostname).test(host);

export const brandSchema = z.object({ name, nameAr, logoUrl: imageUrl });

const station = z.object({ name, nameAr, output: z.enum(STATION_OUTPUTS).default('both') });
const countryCode = text(2)
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'country_unknown');

export const branchSchema = z.object({
  brandId: id,
  name,
  currency,
  timezone: text(64).refine(isTimezone, 'timezone_unknown'),
  dayStartHour: wholeNumber(0, 23).default(4),
  address: blankableText(300),
  taxNumber: blankableText(60),
  phoneCountry: orNull(countryCode),
  taxRateIds: idList(20).default([]),
  serviceChargePercent: percent.default('0'),
  deliveryFee: minorUnits.default(0),
  cashStep: minorUnits.default(0),
  discountLimitPercent: percent.default('20'),
  stations: listOf(station, 50, (each) => each.name.toLowerCase()).default([]),
});

/** `x` and `y` are a column and a row of the table map. A table given none takes the first free place. */
export const tableSchema = z.object({
  branchId: id,
  label: text(20).min(1, 'required'),
  seats: wholeNumber(1, 999).default(4),
  x: orNull(wholeNumber(0, 10_000)),
  y: orNull(wholeNumber(0, 10_000)),
});

export const rateSchema = z.object({ branchId: id, currency, rate });

export const driverSchema = z.object({ branchId: id, name, phone: blankableText(40) });

export const printerSchema = z
  .object({
    branchId: id,
    name,
    ip: text(253).overwrite(asciiDigits).refine(isHost, 'host_invalid'),
    port: wholeNumber(1, 65_535).default(9100),
    role: z.enum(PRINTER_ROLES, 'required'),
    station: blankableText(120),
    widthDots: z.literal(PRINTER_WIDTHS_DOTS).default(576),
    language: orNull(z.enum(['en', 'ar'])),
    protocol: z.enum(PRINTER_PROTOCOLS).default('escpos'),
    labelWidthMm: wholeNumber(25, 104).default(50),
    labelHeightMm: wholeNumber(20, 150).default(30),
    drawer: z.boolean().default(false),
    buzzer: z.enum(PRINTER_BUZZERS).default('off'),
    backupPrinterId: orNull(id),
  })
  .refine(({ protocol, role }) => protocol !== 'tspl' || role === 'label', blame('protocol', 'labels_only'));

export const stockItemSchema = z.object({
  branchId: id,
  name,
  nameAr,
  unit: text(20).min(1, 'required'),
  reorderLevel: stockQty.default('0'),
  erpCode: blankableText(64),
});
