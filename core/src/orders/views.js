import { minorPerUnit } from '../money.js';
import {
  POINTS_PER_UNIT,
  isClosed,
  isCooked,
  kitchenRank,
  KITCHEN_STATUSES,
  wantedLines,
  wantedQty,
} from './model.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
/** Long enough to recall a bump or print a receipt. */
const AFTERGLOW_MS = 15 * MINUTE_MS;
const MAX_IN_AFTERGLOW = 50;
export const FOREVER_MS = Number.MAX_SAFE_INTEGER;

/** What staff call the order: "#42", or the terminal's reference if that went to the kitchen or the guest. */
export const orderLabel = ({ number, reference, usesReference }) =>
  number === null || usesReference ? (reference ?? '#…') : `#${number}`;

function onBoardUntilMs(order) {
  if (order.pendingAmount > 0 || !isClosed(order)) return FOREVER_MS;
  if (order.voidedAt !== null || order.handedOverAt !== null || wantedLines(order).length === 0) return 0;
  return order.type === 'pickup' || order.type === 'delivery' ? FOREVER_MS : order.paidAt + HOUR_MS;
}

export const isOnBoard = (order, nowMs) => nowMs < onBoardUntilMs(order);

/** A ticket with its lines, or null once nothing on it is left to show. */
function ticketView(order, ticket) {
  const onTicket = order.lines.filter((line) => ticket.lineIds.includes(line.id) && line.output !== 'paper');
  if (ticket.kind === 'cancel') {
    const isOpen = ticket.acknowledgedAt === null && onTicket.length > 0;
    return isOpen ? { order, ticket, lines: onTicket, status: 'cancelled' } : null;
  }
  const lines = order.voidedAt === null ? onTicket.filter((line) => wantedQty(line) > 0) : [];
  if (lines.length === 0) return null;
  const status = KITCHEN_STATUSES[Math.min(...lines.map((line) => kitchenRank(line.kitchenStatus)))];
  return { order, ticket, lines, status };
}

/** `[{order, ticket, lines, status}]` for the kitchen display. A ticket is as far along as its slowest line. */
export const screenTickets = (order) => order.tickets.flatMap((ticket) => ticketView(order, ticket) ?? []);

export const needsKitchen = ({ status, lines }) => status === 'cancelled' || !lines.every(isCooked);

/** The server sets `ticketsClearAt` to the end of the business day. Until it has, a day is allowed. */
export const ticketsClearAtMs = (order) =>
  isClosed(order) ? (order.ticketsClearAt ?? (order.paidAt ?? order.voidedAt) + 24 * HOUR_MS) : FOREVER_MS;

const inKitchenUntilMs = (order) => (screenTickets(order).some(needsKitchen) ? ticketsClearAtMs(order) : 0);

/** Until when terminals need the order: for the board, the kitchen, or a last look. */
export const liveUntilMs = (order) =>
  Math.max(onBoardUntilMs(order), inKitchenUntilMs(order), order.updatedAt + AFTERGLOW_MS);

export const isLive = (order, nowMs) => nowMs < liveUntilMs(order);

/** Those of `orders` that a terminal can forget. However busy the branch, only the latest get their last look. */
export const forgettableOrders = (orders, nowMs) =>
  orders
    .filter((order) => !isOnBoard(order, nowMs) && nowMs >= inKitchenUntilMs(order))
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .filter((order, index) => index >= MAX_IN_AFTERGLOW || !isLive(order, nowMs));

/** Table id -> its unpaid orders, oldest first. */
export function ordersByTable(orders) {
  const seated = orders
    .filter((order) => order.table && !isClosed(order))
    .sort((a, b) => a.createdAt - b.createdAt);
  const byTable = new Map();
  for (const order of seated) byTable.set(order.table.id, [...(byTable.get(order.table.id) ?? []), order]);
  return byTable;
}

export function tableStatus(ordersAtTable = []) {
  if (ordersAtTable.length === 0) return 'free';
  return ordersAtTable.some((order) => order.billRequested) ? 'billRequested' : 'occupied';
}

/** The most points that the order can hold, those already redeemed on it included. */
export function redeemablePoints(order, balance) {
  const unitsOwned = (balance + order.pointsRedeemed) / POINTS_PER_UNIT;
  const unitsOwed =
    (order.subtotal - order.discountTotal + order.pointsDiscount) / minorPerUnit(order.currency);
  return Math.max(0, Math.floor(Math.min(unitsOwned, unitsOwed))) * POINTS_PER_UNIT;
}
