import assert from 'node:assert/strict';
import { sum } from '@cloud-pos/core/money';
import { isReceived } from '@cloud-pos/core/orders/model';

const same = assert.deepStrictEqual;
const asJson = (value) => JSON.parse(JSON.stringify(value));
const repeatsIn = (keys) => keys.filter((key, index) => keys.indexOf(key) !== index);
const thousandths = (decimal) => Math.round(Number(decimal) * 1000);

/** Adds up `[key, amount]` pairs, and leaves out the keys that come to zero. */
function totals(pairs) {
  const byKey = {};
  for (const [key, amount] of pairs) byKey[key] = (byKey[key] ?? 0) + amount;
  return Object.fromEntries(Object.entries(byKey).filter(([, amount]) => amount !== 0));
}

export function checkTerminal(device, { orders, snapshot, menu }) {
  const state = device.state();
  const name = `Terminal ${device.terminal.letter}`;
  same(state.pending, [], `${name} still has commands waiting`);
  for (const { id } of snapshot.orders) assert(state.orders[id], `${name} lacks the live order ${id}`);
  for (const shown of Object.values(state.orders)) {
    same(
      asJson(shown),
      orders.find(({ id }) => id === shown.id),
      `${name} differs on order ${shown.id}`,
    );
  }
  same(state.menu, menu, `${name} has another menu`);
  for (const fact of ['soldOut', 'lowStock', 'reviewCount'])
    same(state[fact], snapshot[fact], `${name} differs on ${fact}`);
}

function checkCash({ saved, orders, payments }) {
  const drawers = (cash) =>
    totals(
      cash.flatMap(({ terminalId, currency, amount, change }) => [
        [`${terminalId} ${currency}`, amount],
        [`${terminalId} KWD`, -change],
      ]),
    );
  const taken = saved
    .filter(({ type }) => type === 'payment.cash')
    .map((each) => ({ ...each, ...each.data }));
  const recorded = payments.filter(({ method }) => method === 'cash');
  same(drawers(recorded), drawers(taken), 'The cash recorded differs from the cash taken');
  same(
    totals(payments.filter(({ hasOrder }) => hasOrder).map(({ orderId, applied }) => [orderId, applied])),
    totals(
      orders.map((order) => [order.id, sum(order.payments.filter(isReceived), ({ applied }) => applied)]),
    ),
    'The payment ledger differs from the orders',
  );
}

function checkLines({ saved, orders, reviews }) {
  const lineIds = orders.flatMap((order) => order.lines.map(({ id }) => id));
  same(repeatsIn(lineIds), [], 'A line is on two orders');
  const accountedFor = new Set([...lineIds, ...orders.flatMap((order) => Object.keys(order.removedLines))]);
  const inReview = new Set(reviews.map(({ detail }) => detail.command?.id));
  const added = saved.filter(({ id, type }) => type === 'line.add' && !inReview.has(id));
  const lost = added.flatMap(({ data }) => data.lines).filter(({ id }) => !accountedFor.has(id));
  same(lost, [], 'A saved line is nowhere');
}

function checkTickets({ orders, events }) {
  for (const order of orders) {
    const cooked = order.lines.filter((line) => line.sentAt !== null && line.station !== null);
    const onTickets = order.tickets.filter(({ kind }) => kind !== 'cancel').flatMap(({ lineIds }) => lineIds);
    same(
      onTickets.sort(),
      cooked.map(({ id }) => id).sort(),
      `Order ${order.id} does not ticket each line once`,
    );
  }
  const created = events.filter(({ type }) => type === 'ticket.created').map(({ ticket }) => ticket);
  const announced = created.filter(({ kind }) => kind !== 'cancel').flatMap(({ lineIds }) => lineIds);
  same(repeatsIn(announced), [], 'A line was sent to the kitchen twice');
}

function checkStock({ orders, stockMovements, stockItems }) {
  const sold = orders.filter(({ paidAt }) => paidAt !== null).flatMap(({ lines }) => lines);
  const used = sold
    .filter(({ voidedAt }) => voidedAt === null)
    .flatMap((line) =>
      [line, ...line.modifiers]
        .filter(({ stockItemId }) => stockItemId)
        .map((part) => [
          part.stockItemId,
          -thousandths(part.stockQtyPerUnit) * (line.qty - line.refundedQty),
        ]),
    );
  const moved = stockMovements.map(({ stockItemId, qty }) => [stockItemId, thousandths(qty)]);
  same(totals(moved), totals(used), 'Stock moved by another amount than was sold');
  const levels = stockItems.map(({ id, onHandThousandths }) => [id, onHandThousandths]);
  same(totals(levels), totals(moved), 'Stock levels differ from their movements');
}

function checkReports({ orders, salesTotals }) {
  const reported = salesTotals.filter(({ dimension }) => dimension === 'type');
  const paid = orders.filter(({ paidAt }) => paidAt !== null);
  same(
    [sum(reported, ({ count }) => count), sum(reported, ({ amount }) => amount)],
    [paid.length, sum(paid, ({ total, refunded }) => total - refunded)],
    'The sales report differs from the paid orders',
  );
}

function checkPayOuts({ saved, cashMoves }) {
  const made = saved.filter(({ type }) => type === 'cash.move').map(({ data }) => data.id);
  same(cashMoves.map(({ id }) => id).sort(), made.sort(), 'The pay-outs recorded differ from those made');
}

function checkPoints({ orders, loyaltyEntries, pointBalances }) {
  const earned = loyaltyEntries.filter(({ reason }) => reason === 'earned');
  const due = orders.filter(({ paidAt, customer }) => paidAt !== null && customer);
  same(
    totals(earned.map(({ orderId, points }) => [orderId, points])),
    totals(due.map(({ id, total }) => [id, Math.floor(total / 1000)])),
    'Points were not earned once per paid order',
  );
  const pointsOf = (rows) => sum(rows, ({ points }) => points);
  same(pointsOf(pointBalances), pointsOf(loyaltyEntries), 'Point balances differ from their entries');
}

function checkNumbers({ orders }) {
  const numbers = orders.map(({ businessDay, number }) => `${businessDay} #${number}`);
  same(repeatsIn(numbers), [], 'An order number is used twice');
  same(
    repeatsIn(orders.filter(({ splitFrom }) => !splitFrom).map(({ reference }) => reference)),
    [],
    'A reference is used twice',
  );
}

/** Terminals may collide, and a manager then decides. But no review may come from the sync itself. */
function checkReviews({ reviews }) {
  const faults = reviews.filter(
    ({ reason, detail }) =>
      ['command_failed', 'changes_missing'].includes(reason) ||
      ['id_conflict', 'invalid_input'].includes(detail.code),
  );
  same(faults, [], 'A command was repeated, lost or broken on its way');
}

/** `books` holds the server's rows, and in `saved` every command that staff were told is stored. */
export function checkBooks(books) {
  for (const check of [
    checkCash,
    checkLines,
    checkTickets,
    checkStock,
    checkPoints,
    checkReports,
    checkPayOuts,
    checkNumbers,
    checkReviews,
  ]) {
    check(books);
  }
}
