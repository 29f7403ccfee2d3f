import * as z from 'zod';
import { currency, minorUnits, name, optionalText } from '../fields.js';

export const openSessionSchema = z.object({ openingFloat: minorUnits });

export const cashMoveSchema = z.object({
  kind: z.enum(['payIn', 'payOut']),
  amount: minorUnits.refine((amount) => amount > 0, 'amount_required'),
  currency,
  reason: name,
});

export const closeSessionSchema = z.object({
  counted: z
    .array(z.object({ currency, amount: minorUnits }))
    .max(200, 'too_many')
    .refine((counts) => new Set(counts.map((count) => count.currency)).size === counts.length, 'repeated'),
  note: optionalText(200),
});
