import * as z from 'zod';
import * as field from '../fields.js';
import { DELIVERY_STATUSES, KITCHEN_STATUSES, MAX_LINES, ORDER_SOURCES, ORDER_TYPES } from './model.js';

const MAX_MODIFIERS = 50;
const nullable = (schema) => schema.nullable().default(null);
const nameAr = nullable(field.text(120));
/** Lines and tickets made by a command extend that command's id. */
export const partId = z.string().regex(/^[\w-]{1,80}$/, 'id_invalid');
const lineIds = z.array(partId).max(MAX_LINES, 'too_many_lines');
const stockLink = { stockItemId: field.id.optional(), stockQtyPerUnit: field.stockQty.optional() };

export const orderType = z.enum(ORDER_TYPES);
export const lineNote = field.text(200).nullable();
export const reason = field.text(200).min(1, 'required');
export const modifierIds = z.array(field.id).max(MAX_MODIFIERS);
export const lineParts = z
  .array(z.object({ lineId: partId, qty: field.qty.optional() }))
  .min(1)
  .max(MAX_LINES);
export const lineDiscount = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('amount'), value: field.minorUnits }),
  z.object({ kind: z.literal('percent'), value: field.percent }),
]);

const modifiers = z
  .array(
    z.object({
      modifierId: field.id,
      name: field.name,
      nameAr,
      priceDelta: field.signedMinorUnits,
      ...stockLink,
    }),
  )
  .max(MAX_MODIFIERS);

const line = z.object({
  id: field.id,
  itemId: field.id,
  name: field.name,
  nameAr,
  qty: field.qty,
  unitPrice: field.minorUnits,
  modifiers,
  note: lineNote.default(null),
  held: z.boolean().default(false),
  tax: nullable(z.object({ name: field.text(120), percent: field.percent, inclusive: z.boolean() })),
  station: nullable(field.name),
  output: z.enum(['screen', 'paper', 'both']),
  ...stockLink,
});

const promotionFields = {
  id: field.id,
  name: field.name,
  nameAr,
  buyQty: nullable(field.qty),
  getQty: nullable(field.qty),
  itemIds: nullable(z.array(field.id).max(20_000)),
};
const promotion = z.discriminatedUnion('kind', [
  z.object({ ...promotionFields, kind: z.literal('percent'), value: field.percent }),
  z.object({ ...promotionFields, kind: z.literal('fixed'), value: field.minorUnits }),
  z.object({
    ...promotionFields,
    kind: z.literal('buyXgetY'),
    value: nullable(z.union([field.decimal, field.minorUnits])),
    buyQty: field.qty,
    getQty: field.qty,
  }),
]);

export const freeDetails = {
  vehicleNote: field.optionalText(120),
  pickupAt: field.time.nullish(),
  note: field.optionalText(500),
  billRequested: z.boolean().optional(),
};

const details = z.object({
  ...freeDetails,
  type: orderType.optional(),
  table: z.object({ id: field.id, label: field.name }).nullish(),
  customer: z.object({ id: field.id, name: field.text(120), phone: nullable(field.text(32)) }).nullish(),
  address: z
    .object({
      id: field.id,
      label: nullable(field.text(120)),
      line: field.text(500),
      area: nullable(field.text(120)),
      notes: nullable(field.text(500)),
    })
    .nullish(),
});

/** The `data` of each order command that a terminal may queue. The rest are made by the server alone. */
export const QUEUED_ORDER_COMMANDS = {
  'order.open': details.extend({
    type: orderType,
    source: z.enum(ORDER_SOURCES).optional(),
    reference: field.optionalText(24),
    branchId: field.id,
    currency: field.currency,
    rules: z.object({
      serviceChargePercent: field.percent,
      deliveryFee: field.minorUnits,
      cashStep: field.minorUnits,
      discountLimitPercent: field.percent,
    }),
  }),
  'order.update': details,
  'order.promotion': z.object({ promotion: promotion.nullable() }),
  'order.send': z.object({ lineIds }),
  'order.close': z.object({ sendLineIds: lineIds.optional() }),
  'order.handOver': z.object({ lineIds: lineIds.optional() }),
  'order.merge': z.object({ fromOrderId: field.id }),
  'order.split': z.object({
    toOrderId: field.id,
    intoExisting: z.boolean().optional(),
    reference: field.optionalText(24),
    lines: lineParts,
    details: details.optional(),
  }),
  'line.add': z.object({ lines: z.array(line).min(1).max(MAX_LINES, 'too_many_lines') }),
  'line.edit': z.object({
    lineId: partId,
    qty: field.qty.optional(),
    modifiers: modifiers.optional(),
    note: lineNote.optional(),
    held: z.boolean().optional(),
  }),
  'line.discount': z.object({ lineId: partId, discount: lineDiscount.nullable() }),
  'line.remove': z.object({ lineIds }),
  'kitchen.bump': z.object({ lineIds, status: z.enum(KITCHEN_STATUSES), recall: z.boolean().optional() }),
  'ticket.acknowledge': z.object({ ticketId: partId }),
  'ticket.printed': z.object({ ticketId: partId }),
  'payment.cash': z.object({
    paymentId: field.id,
    amount: field.minorUnits,
    currency: field.currency,
    rate: field.rate,
    applied: field.minorUnits,
    change: field.minorUnits,
    rounding: field.signedMinorUnits.optional(),
    sendLineIds: lineIds.optional(),
  }),
  'delivery.update': z.object({
    status: z.enum(DELIVERY_STATUSES).optional(),
    driver: z.object({ id: field.id, name: field.name }).nullish(),
    eta: field.time.nullish(),
  }),
};
