// A document is plain data: what a job stores until a printer takes it. This file loads no font or renderer.
// `shop` is the branch's menu, or anything with its `brand` and `branch`.
import { sum } from '@cloud-pos/core/money';
import { orderLabel } from '@cloud-pos/core/orders/views';

// Keeps a job for 999 cups within what a label printer's buffer holds.
const LABELS_PER_DOCUMENT = 25;

const describe = (kind, { brand, branch }, language, content) => ({
  kind,
  language,
  seller: {
    name: brand.name,
    nameAr: brand.nameAr,
    branchName: branch.name,
    address: branch.address,
    taxNumber: branch.taxNumber,
    currency: branch.currency,
    timezone: branch.timezone,
  },
  ...content,
});

const withOrder = (order) => ({ order, label: orderLabel(order) });

function forKitchen(order) {
  const { id, type, table, customer, externalRef, pickupAt, vehicleNote, note } = order;
  const header = { id, type, table, externalRef, pickupAt, vehicleNote, note };
  return { order: { ...header, customer: customer && { name: customer.name } }, label: orderLabel(order) };
}

const dish = ({ name, nameAr, qty, note, modifiers }) => ({
  name,
  nameAr,
  qty,
  note,
  modifiers: modifiers.map((modifier) => ({ name: modifier.name, nameAr: modifier.nameAr })),
});

export const receiptDocument = (shop, language, order, { reprint = false } = {}) =>
  describe('receipt', shop, language, { ...withOrder(order), reprint });

export const billDocument = (shop, language, order, at) =>
  describe('bill', shop, language, { ...withOrder(order), at });

export const refundDocument = (shop, language, order, refund, { reprint = false } = {}) =>
  describe('refund', shop, language, { ...withOrder(order), refund, reprint });

export const cashSummaryDocument = (shop, language, summary) =>
  describe('cashSummary', shop, language, { summary });

export const testPageDocument = (shop, language, printer, at) =>
  describe('testPage', shop, language, { printer, at });

export const ticketDocument = (shop, language, { order, ticket, lines }) =>
  describe('ticket', shop, language, {
    ...forKitchen(order),
    ticket: { id: ticket.id, kind: ticket.kind, sentAt: ticket.sentAt },
    station: shop.branch.stations.find(({ name }) => name === ticket.station) ?? { name: ticket.station },
    lines: lines.map(dish),
  });

/** One label for each unit on the ticket, in as many documents as that takes. */
export function labelDocuments(shop, language, { order, lines }) {
  const unitCount = sum(lines, (line) => line.qty);
  return Array.from({ length: Math.ceil(unitCount / LABELS_PER_DOCUMENT) }, (_, index) => {
    const skipped = index * LABELS_PER_DOCUMENT;
    let before = 0;
    const runs = lines.flatMap((line) => {
      const first = Math.max(before, skipped) + 1;
      before += line.qty;
      const last = Math.min(before, skipped + LABELS_PER_DOCUMENT);
      return first <= last ? { line: dish(line), first, last } : [];
    });
    return describe('labels', shop, language, { ...forKitchen(order), unitCount, runs });
  });
}
