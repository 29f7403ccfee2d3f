import * as field from '@cloud-pos/core/fields';
import { KITCHEN_STATUSES, MAX_LINES, ORDER_STATUSES } from '@cloud-pos/core/orders/model';
import * as part from '@cloud-pos/core/orders/schemas';
import * as z from 'zod';
import { dayParam } from '../http/days.js';
import { pageQuery } from '../http/paging.js';

/** `id` makes a repeat harmless. `canPrint`: the caller's terminal prints the tickets that this makes. */
export const requestBody = z.object({ id: field.id.optional(), canPrint: z.boolean().optional() });

export const orderLines = z
  .array(
    z.object({
      id: field.id.optional(),
      itemId: field.id,
      qty: field.qty,
      modifierIds: part.modifierIds.optional(),
      note: part.lineNote.optional(),
      held: z.boolean().optional(),
    }),
  )
  .max(MAX_LINES, 'too_many_lines');

/** A rate may come as a JSON number, which is how most clients write 1. */
export const tenderFields = {
  amount: field.minorUnits,
  currency: field.currency.optional(),
  rate: z
    .union([z.string(), z.number().transform(String)])
    .pipe(field.rate)
    .optional(),
};

const details = {
  ...part.freeDetails,
  tableId: field.id.nullish(),
  customerId: field.id.nullish(),
  addressId: field.id.nullish(),
};
const cashPayment = z.object({
  id: field.id.optional(),
  method: z.literal('cash').default('cash'),
  ...tenderFields,
});
const lineIds = z.array(part.partId).max(MAX_LINES).optional();
const voiding = requestBody.extend({ reason: part.reason, made: z.boolean().optional() });

export const bodies = {
  place: z.object({
    id: field.id.optional(),
    branchId: field.id,
    type: part.orderType,
    source: z.enum(['pos', 'callCentre']).optional(),
    ...details,
    lines: orderLines,
    promotionId: field.id.nullish(),
    payments: z.array(cashPayment).max(20).optional(),
  }),
  update: z.object({ type: part.orderType.optional(), ...details }),
  addLines: requestBody.extend({ lines: orderLines.min(1) }),
  send: requestBody.extend({ lineIds }).nullish(),
  bump: z.object({ lineIds, status: z.enum(KITCHEN_STATUSES), recall: z.boolean().optional() }),
  promotion: z.object({ promotionId: field.id.nullable() }),
  points: requestBody.extend({ points: z.int().min(0).max(1e9) }),
  discount: requestBody.extend({ discount: part.lineDiscount.nullable() }),
  voidOrder: voiding,
  voidLine: voiding.extend({ qty: field.qty.optional() }),
};

export const orderFilters = pageQuery.extend({
  branchId: field.id.optional(),
  customerId: field.id.optional(),
  status: z.enum(ORDER_STATUSES).optional(),
  type: part.orderType.optional(),
  from: dayParam,
  to: dayParam,
  q: field.text(100).optional(),
});
