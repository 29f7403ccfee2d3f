import { isCooked, KITCHEN_STATUSES, kitchenRank, wantedQty } from './model.js';
import { isOnBoard, needsKitchen, screenTickets, ticketsClearAtMs } from './views.js';

const MINUTE_MS = 60_000;
const cardsByOrder = new WeakMap();

/** Built once per version of an order, so that an unchanged card keeps its identity. */
function cardsOf(order) {
  if (!cardsByOrder.has(order)) {
    const tickets = screenTickets(order).map((view) => ({ ...view, key: `${order.id} ${view.ticket.id}` }));
    const cooking = tickets.filter(needsKitchen);
    const ready = tickets.filter(({ status }) => status === 'ready');
    const isWhole = order.kitchenStatus === 'ready' && ready.length > 0;
    const waiting = isWhole ? [{ ...ready[0], lines: ready.flatMap(({ lines }) => lines), isWhole }] : ready;
    cardsByOrder.set(order, { cooking, waiting });
  }
  return cardsByOrder.get(order);
}

const oldestFirst = (a, b) => a.ticket.sentAt - b.ticket.sentAt || (a.key < b.key ? -1 : 1);

/**
 * What the kitchen display shows, as `{key, order, ticket, lines, status}`. `cooking` is for the stations.
 * `waiting` is for the pass, where an order that is ready all through is one card marked `isWhole`.
 */
export function kitchenCards(orders, nowMs) {
  const current = orders.filter((order) => nowMs < ticketsClearAtMs(order));
  return {
    cooking: current.flatMap((order) => cardsOf(order).cooking).sort(oldestFirst),
    waiting: current
      .flatMap((order) => (isOnBoard(order, nowMs) ? cardsOf(order).waiting : []))
      .sort(oldestFirst),
  };
}

/** `cards` with each of `held` back in the place that it had: those cooking first, then those at the pass. */
export function withHeldCards(cards, held) {
  if (held.length === 0) return cards;
  const others = cards.filter(({ key }) => !held.some((card) => card.key === key));
  return [...others, ...held].sort(
    (a, b) => (a.status === 'ready') - (b.status === 'ready') || oldestFirst(a, b),
  );
}

export const nextKitchenStatus = (status) => KITCHEN_STATUSES[kitchenRank(status) + 1];

/** `[{itemId, name, nameAr, qty}]` over the given cards, the largest count first. */
export function stillToMake(cards) {
  const counts = new Map();
  for (const line of cards.flatMap(({ status, lines }) => (status === 'cancelled' ? [] : lines))) {
    if (isCooked(line)) continue;
    const { itemId, name, nameAr } = line;
    counts.set(itemId, { itemId, name, nameAr, qty: (counts.get(itemId)?.qty ?? 0) + wantedQty(line) });
  }
  return [...counts.values()].sort((a, b) => b.qty - a.qty || (a.name < b.name ? -1 : 1));
}

export function ticketUrgency({ sentAt }, nowMs) {
  if (nowMs - sentAt >= 20 * MINUTE_MS) return 'overdue';
  return nowMs - sentAt >= 10 * MINUTE_MS ? 'slow' : 'fresh';
}
