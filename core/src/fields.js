import * as z from 'zod';
import { isCurrency, MAX_AMOUNT } from './money.js';
import { MAX_QTY } from './orders/model.js';
import { asciiDigits } from './text.js';

// A custom message is an error code: the app translates it, and the server explains it.

const YEAR_2200_MS = 7_258_118_400_000;
// PostgreSQL refuses NUL, and half a surrogate pair has no UTF-8 form.
const storable = (text) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

// Tills keep orders, lines and items in plain objects, by id.
const isFreeKey = (key) => !(key in Object.prototype);

export const id = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'id_invalid')
  .refine(isFreeKey, 'id_reserved');
export const text = (maxLength) =>
  z.string('required').trim().max(maxLength, 'too_long').refine(storable, 'text_invalid');
export const name = text(120).min(1, 'required');
export const optionalText = (maxLength) => text(maxLength).nullish();

export const signedMinorUnits = z
  .int('amount_invalid')
  .min(-MAX_AMOUNT, 'amount_too_large')
  .max(MAX_AMOUNT, 'amount_too_large');
export const minorUnits = z
  .int('amount_invalid')
  .min(0, 'amount_negative')
  .max(MAX_AMOUNT, 'amount_too_large');
const digits = z.string('number_invalid').overwrite((typed) => asciiDigits(typed).replace('٫', '.').trim());
export const decimal = digits.regex(/^\d{1,9}(\.\d{1,10})?$/, 'number_invalid');
export const stockQty = digits.regex(/^\d{1,9}(\.\d{1,3})?$/, 'number_invalid');
export const percent = decimal.refine((value) => Number(value) <= 100, 'percent_range');
export const rate = decimal.refine((value) => Number(value) > 0, 'rate_invalid');
export const currency = z.string('required').toUpperCase().refine(isCurrency, 'currency_unknown');
export const time = z.int('time_invalid').min(0, 'time_invalid').max(YEAR_2200_MS, 'time_invalid');
export const qty = z.int('qty_range').min(1, 'qty_range').max(MAX_QTY, 'qty_range');
