import { setRedeemedPoints } from './closing.js';

const FIELDS = ['type', 'table', 'customer', 'address', 'vehicleNote', 'pickupAt', 'note', 'billRequested'];
const TYPE_OF_FIELD = { table: 'dineIn', address: 'delivery', vehicleNote: 'driveThru', pickupAt: 'pickup' };
const NEW_DELIVERY = { status: 'pending', driverId: null, driverName: null, eta: null };

/** Sets the given details, and clears those that belong to another type of order or another customer. */
export function setDetails(change, order, details) {
  if (details.customer !== undefined && details.customer?.id !== order.customer?.id) {
    setRedeemedPoints(change, order, 0);
    order.address = null;
  }
  for (const field of FIELDS) if (details[field] !== undefined) order[field] = details[field];
  for (const [field, type] of Object.entries(TYPE_OF_FIELD)) if (order.type !== type) order[field] = null;
  order.delivery = order.type === 'delivery' ? (order.delivery ?? NEW_DELIVERY) : null;
}

/** A new order for the same guest, for lines that leave `order` or can no longer join it. */
export function createSibling(change, order, id, details = {}) {
  const reference = change.command.data.reference ?? (order.reference && `${order.reference}+`);
  const sibling = change.create(id, { ...order, reference, externalRef: null, integrationId: null });
  setDetails(change, sibling, { ...order, billRequested: false, ...details });
  sibling.splitFrom = order.id;
  // Copying a fixed amount or a fee would give or charge it twice.
  sibling.promotion = order.promotion?.kind === 'fixed' ? null : order.promotion;
  sibling.rules = order.voidedAt === null ? { ...order.rules, deliveryFee: 0 } : order.rules;
  return sibling;
}
