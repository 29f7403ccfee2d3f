import { modifierGroupsOf, runningPromotions } from '@cloud-pos/core/menu';
import { billedLines, isClosed, unsentLines } from '@cloud-pos/core/orders/model';
import { needsKitchen, screenTickets } from '@cloud-pos/core/orders/views';
import { Refusal } from '@cloud-pos/core/refusal';

// Few customers, tables and open orders, so that terminals keep running into each other.
const PHONES = ['+96550000001', '+96550000002', '+96550000003'];
const MAX_OPEN_ORDERS = 5;

const CASHIER = {
  ...{ open: 6, quickSale: 3, add: 6, edit: 4, remove: 2, discount: 1, promotion: 1, send: 4, move: 2 },
  ...{ merge: 1, split: 2, pay: 7, payPart: 2, payInDollars: 1, handOver: 1, customer: 3, soldOut: 1 },
  ...{ openDrawer: 1, payOut: 1 },
};
const WORK_BY_ROLE = {
  kitchen: { bump: 1 },
  cashier: CASHIER,
  manager: { ...CASHIER, voidOrder: 2, voidLine: 2, cardSlip: 3, refund: 3, markPrinted: 2 },
};

function chooseItem(random, menu) {
  const item = random.pick(menu.items);
  const groups = modifierGroupsOf(menu, item).filter(({ min }) => min > 0 || random.chance(0.5));
  return {
    item,
    qty: random.between(1, 3),
    modifierIds: groups.map((group) => random.pick(group.modifiers).id),
  };
}

/** Each entry does one thing with what this terminal shows, or nothing if there is nothing to do it to. */
function workAt({ random, managerToken }, device) {
  const { menu, orders } = device.state();
  const shown = Object.values(orders).sort((a, b) => (a.id < b.id ? -1 : 1));
  const open = shown.filter((order) => !isClosed(order));
  const order = random.pick(open);
  const line = order && random.pick(billedLines(order));
  const unsent = order && random.pick(unsentLines(order));
  const items = () => Array.from({ length: random.between(1, 3) }, () => chooseItem(random, menu));
  const table = random.pick(menu.tables.map(({ id, label }) => ({ id, label })));
  const change = (type, data) => order && device.dispatch(type, order.id, data);
  const pay = (amount, exchange = { currency: 'KWD', rate: '1' }) =>
    line && device.payCash(order.id, { amount, ...exchange });
  const call = (url, data) => device.callServer(managerToken, url, { id: random.id(), ...data });

  return {
    open: () => open.length < MAX_OPEN_ORDERS && device.open(items(), random.chance(0.6) ? { table } : {}),
    quickSale: () => device.sell(items()),
    add: () => order && device.add(order.id, ...items()),
    edit: () => unsent && change('line.edit', { lineId: unsent.id, qty: random.between(1, 5) }),
    remove: () => unsent && change('line.remove', { lineIds: [unsent.id] }),
    discount: () =>
      line && change('line.discount', { lineId: line.id, discount: { kind: 'percent', value: '15' } }),
    promotion: () => change('order.promotion', { promotion: runningPromotions(menu, 0)[0] }),
    send: () => unsent && device.send(order.id),
    move: () => change('order.update', { type: 'dineIn', table }),
    merge: () => order && change('order.merge', { fromOrderId: random.pick(open).id }),
    split: () =>
      line &&
      change('order.split', {
        toOrderId: random.chance(0.6) ? random.id() : random.pick(open).id,
        lines: [{ lineId: line.id, qty: random.between(1, line.qty) }],
      }),
    pay: () => line && (random.chance(0.5) ? device.payCash(order.id) : pay(order.due + 5000)),
    payPart: () => pay(1000),
    payInDollars: () => pay(10_000, menu.rates[0]),
    handOver: () => shown.length > 0 && device.dispatch('order.handOver', random.pick(shown).id, {}),
    openDrawer: () =>
      device.dispatch('cashSession.open', undefined, { id: random.id(), openingFloat: 20_000 }),
    payOut: () =>
      device.dispatch('cash.move', undefined, {
        id: random.id(),
        kind: 'payOut',
        amount: 1500,
        currency: 'KWD',
        reason: 'Ice',
      }),
    soldOut: () =>
      device.dispatch('item.soldOut', undefined, {
        itemId: random.pick(menu.items).id,
        soldOut: random.chance(0.5),
      }),

    async customer() {
      const customer = { id: random.id(), name: 'Regular', phone: random.pick(PHONES) };
      await device.dispatch('customer.create', undefined, customer);
      await change('order.update', { customer });
    },

    bump() {
      const ticket = random.pick(shown.flatMap(screenTickets).filter(needsKitchen));
      if (!ticket) return undefined;
      const { order: owner, lines, status } = ticket;
      if (status === 'cancelled')
        return device.dispatch('ticket.acknowledge', owner.id, { ticketId: ticket.ticket.id });
      const data = {
        lineIds: lines.map(({ id }) => id),
        status: status === 'pending' ? 'preparing' : 'ready',
      };
      return device.dispatch('kitchen.bump', owner.id, data);
    },

    markPrinted: () =>
      order?.tickets[0] && change('ticket.printed', { ticketId: random.pick(order.tickets).id }),
    voidOrder: () => order && call(`/orders/${order.id}/void`, { reason: 'Left' }),
    voidLine: () =>
      line && call(`/orders/${order.id}/lines/${line.id}/void`, { reason: 'Wrong dish', qty: 1 }),
    cardSlip: () =>
      line &&
      call('/payments', { orderId: order.id, method: 'cardTerminal', amount: order.due, gatewayRef: '1' }),

    refund() {
      const paid = random.pick(shown.filter(({ paidAt }) => paidAt !== null));
      return paid && call(`/orders/${paid.id}/refunds`, { reason: 'Complaint' });
    },
  };
}

/** One random thing that the person at this terminal does. Being told no is part of a normal day. */
export async function doSomething(world, device) {
  if (!device.isOn() || !device.state().ready) return;
  try {
    await workAt(world, device)[world.random.weighted(WORK_BY_ROLE[device.terminal.role])]();
  } catch (error) {
    if (!(error instanceof Refusal)) world.fail(`Terminal ${device.terminal.letter} threw: ${error.stack}`);
  }
}
