import { minorUnits, percent, qty } from '@cloud-pos/core/fields';
import { lineNote, modifierIds, reason } from '@cloud-pos/core/orders/schemas';
import * as z from 'zod';

export const itemSchema = z.object({ qty, modifierIds, note: lineNote });

export const lineSchema = z.discriminatedUnion(
  'discountKind',
  Object.entries({ percent, amount: minorUnits }).map(([kind, value]) =>
    itemSchema.extend({ held: z.boolean(), discountKind: z.literal(kind), discount: value.nullable() }),
  ),
);

export const voidSchema = z.object({ qty, reason, made: z.boolean() });
