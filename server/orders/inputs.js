import { randomUUID } from 'node:crypto';
import { buildLine, findExchange, runningPromotions } from '@cloud-pos/core/menu';
import { sameDecimal } from '@cloud-pos/core/money';
import { refuseField } from '@cloud-pos/core/refusal';
import { customerForOrder } from '../customers/customers.js';
import { now } from '../runtime.js';

// REST callers name things by id. These turn the ids into the copies that commands carry, at today's prices.

export const linesFrom = (menu, lines) =>
  lines.map((line, index) => buildLine(menu, { ...line, id: line.id ?? randomUUID() }, `lines.${index}.`));

export function promotionFrom(menu, promotionId) {
  if (promotionId === null) return null;
  const promotion = runningPromotions(menu, now()).find(({ id }) => id === promotionId);
  return (
    promotion ?? refuseField('promotionId', 'promotion_not_running', 'That promotion is not running here.')
  );
}

/** `{amount, currency, rate}` at the branch's own rate. `path` prefixes the field named in a refusal. */
export function tenderFrom(menu, { amount, currency = menu.branch.currency, rate }, path = '') {
  const exchange = findExchange(menu, currency);
  if (!exchange)
    refuseField(`${path}currency`, 'currency_not_taken', `This branch has no rate for ${currency}.`);
  if (rate !== undefined && !sameDecimal(rate, exchange.rate)) {
    refuseField(`${path}rate`, 'rate_changed', `The rate for ${currency} is ${exchange.rate}.`);
  }
  return { amount, currency, rate: exchange.rate };
}

function tableFrom(menu, tableId) {
  const table = menu.tables.find(({ id }) => id === tableId);
  if (!table) refuseField('tableId', 'table_unknown', 'This branch has no such table.');
  return { id: table.id, label: table.label };
}

/** An absent id leaves its detail alone, and a null one clears it. */
export async function detailsFrom(menu, input, order) {
  const { type, tableId, customerId, addressId, vehicleNote, pickupAt, note, billRequested } = input;
  const guestId = customerId === undefined ? order?.customerId : customerId;
  if (addressId && !guestId) refuseField('addressId', 'customer_required', 'An address needs its customer.');
  const guest = (customerId || addressId) && (await customerForOrder(guestId, addressId));
  return {
    type,
    vehicleNote,
    pickupAt,
    note,
    billRequested,
    table: tableId && tableFrom(menu, tableId),
    customer: customerId && guest.customer,
    address: addressId && guest.address,
  };
}
