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

export const voidSchema = (lineQty) =>
  z.object({ qty: qty.max(lineQty, 'qty_exceeds_line'), reason, made: z.boolean() });
