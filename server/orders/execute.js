import { businessDayEndMs, businessDayOf } from '@cloud-pos/core/businessDay';
import { applyCommand } from '@cloud-pos/core/orders/apply';
import { isClosed, linkedOrderIds } from '@cloud-pos/core/orders/model';
import { refuse } from '@cloud-pos/core/refusal';
import { appendChanges } from '../changes/log.js';
import { db, lock, together, transaction } from '../db/index.js';
import { prepared } from '../db/prepared.js';
import { loadMenu } from '../menu/load.js';
import { perServer } from '../runtime.js';
import { importFromSubjects } from '../subjects.js';
import { checkQueued } from './queued.js';
import { highestNumber, loadOrderRows, orderOf, saveOrders } from './store.js';

/** An order paid a minute before the day ends still has to be cooked. */
const MIN_TICKET_LIFE_MS = 3_600_000;

const effectWriters = perServer(() => importFromSubjects('effects.js'));

const lockBranch = prepared(({ branchId }) =>
  lock(
    db()
      .selectFrom('branches')
      .select(['menuVersion', 'numberedDay', 'lastOrderNumber'])
      .where('id', '=', branchId),
  ),
);

function eventOf({ type, order, ticket, lineIds, status, orderReady }) {
  if (type === 'ticket.created') return { type, orderId: order.id, ticket };
  if (type === 'ticket.bumped') return { type, orderId: order.id, lineIds, status, orderReady };
  return [];
}

/** Changes to one branch's orders: made in memory under the branch's lock, and written together. */
class BranchWork {
  #orders = new Map();
  #foreignIds = new Set();
  #changed = new Map();
  #effects = [];
  #events = [];
  #lastNumbers = new Map();
  #numberedDay;
  /** By order id, the fingerprint of the request that created it. */
  requestHashes = new Map();

  constructor(menu, { numberedDay, lastOrderNumber }) {
    this.menu = menu;
    this.branch = menu.branch;
    this.#numberedDay = numberedDay;
    if (numberedDay) this.#lastNumbers.set(numberedDay, lastOrderNumber);
  }

  /** Fetches these orders, and every order that a command on them may reach. */
  async load(orderIds) {
    const missing = [...new Set(orderIds)].filter((id) => typeof id === 'string' && !this.#orders.has(id));
    if (missing.length === 0) return;
    await this.takeRows(missing, await loadOrderRows(missing));
  }

  /** `rows` is what the database holds of `orderIds`, read under the lock. */
  async takeRows(orderIds, rows) {
    for (const id of orderIds) this.#orders.set(id, undefined);
    const linked = [];
    for (const row of rows) {
      if (row.branchId !== this.branch.id) {
        this.#foreignIds.add(row.id);
        continue;
      }
      const order = orderOf(row);
      this.#orders.set(row.id, order);
      this.requestHashes.set(row.id, row.requestHash);
      linked.push(...linkedOrderIds(order));
    }
    await this.load(linked);
  }

  async order(orderId) {
    await this.load([orderId]);
    return this.#orders.get(orderId);
  }

  /** Returns the orders that the command changed. A Refusal leaves this work as it was. */
  async apply(command) {
    await this.load([command.orderId, command.data?.fromOrderId, command.data?.toOrderId]);
    const { orders, effects } = applyCommand((id) => this.#orders.get(id), command);
    if (orders.some(({ id }) => this.#foreignIds.has(id))) {
      refuse('id_conflict', 'Another branch has an order with this id.');
    }
    for (const order of orders) {
      if (order.number === null) await this.#giveNumber(order);
      order.ticketsClearAt = isClosed(order) ? (order.ticketsClearAt ?? this.#ticketsClearAt(order)) : null;
      this.replace(order);
    }
    this.#effects.push(...effects);
    return orders;
  }

  /** For a command from a terminal's queue, whose data is checked and whose prices may be out of date. */
  async applyQueued(queued) {
    const { command, doubts } = await checkQueued(queued, this);
    const orders = await this.apply(command);
    const order = orders.at(-1) ?? this.#orders.get(command.orderId);
    for (const doubt of doubts) this.emit({ type: 'review', order, orderId: order.id, command, ...doubt });
    return orders;
  }

  replace(order) {
    this.#orders.set(order.id, order);
    this.#changed.set(order.id, order);
  }

  emit(effect) {
    this.#effects.push(effect);
  }

  announce(event) {
    this.#events.push(event);
  }

  async #giveNumber(order) {
    const day = businessDayOf(order.createdAt, this.branch);
    const number = (this.#lastNumbers.get(day) ?? (await highestNumber(this.branch.id, day))) + 1;
    this.#lastNumbers.set(day, number);
    this.#numberedDay = day;
    Object.assign(order, { businessDay: day, number });
  }

  #ticketsClearAt({ paidAt, voidedAt, pickupAt }) {
    const dueAt = Math.max(paidAt ?? voidedAt, pickupAt ?? 0);
    return Math.max(businessDayEndMs(dueAt, this.branch), dueAt + MIN_TICKET_LIFE_MS);
  }

  async #writeEffects() {
    if (this.#effects.length === 0) return;
    for (const writer of await effectWriters()) await writer.default(this.#effects, this);
  }

  async write() {
    const orders = [...this.#changed.values()];
    await together(saveOrders(orders, this.requestHashes), this.#writeEffects());
    const events = [
      ...orders.map((order) => ({ type: 'order.updated', order })),
      ...this.#effects.flatMap(eventOf),
      ...this.#events,
    ];
    if (events.length === 0) return;
    // The branch row remembers the last number given, which spares most sales a query.
    const counter = {
      numberedDay: this.#numberedDay,
      lastOrderNumber: this.#lastNumbers.get(this.#numberedDay) ?? 0,
    };
    await appendChanges(this.branch.id, events, counter);
  }
}

/**
 * Runs `act(work)` with the branch locked, then stores the changed orders, their effects and their events
 * in the same transaction. Joins a transaction that is already open. Naming `orderIds` has those orders
 * fetched in the same trip as the lock.
 */
export function inBranch(branchId, act, orderIds = []) {
  return transaction(async () => {
    const [[row], orderRows] = await together(lockBranch({ branchId }), loadOrderRows(orderIds));
    if (!row) refuse('not_found', 'There is no such branch.');
    const work = new BranchWork(await loadMenu(branchId, row.menuVersion), row);
    await work.takeRows(orderIds, orderRows);
    const result = await act(work);
    await work.write();
    return result;
  });
}
