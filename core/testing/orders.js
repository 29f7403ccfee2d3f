import { branchTerms, buildLine } from '../src/menu.js';
import { applyCommand } from '../src/orders/apply.js';
import { cashCommand } from '../src/orders/cash.js';
import { unsentLines } from '../src/orders/model.js';

const item = (id, price, station, extra) => ({
  id,
  name: id,
  price,
  station,
  modifierGroupIds: [],
  ...extra,
});

export const testMenu = (branch, items = []) => ({
  branch: {
    id: 'branch',
    currency: 'KWD',
    serviceChargePercent: '0',
    deliveryFee: 0,
    cashStep: 0,
    discountLimitPercent: '20',
    stations: [{ name: 'Bakery', output: 'paper' }],
    ...branch,
  },
  items: [
    item('burger', 2000, 'Grill', {
      stockItemId: 'patty',
      stockQtyPerUnit: '0.15',
      modifierGroupIds: ['extras'],
    }),
    item('cola', 500, 'Bar'),
    item('juice', 1250, 'Bar'),
    item('bread', 100, 'Bakery'),
    item('water', 250, null),
    ...items.map(({ id, price, station = null, ...extra }) => item(id, price, station, extra)),
  ],
  modifierGroups: [
    {
      id: 'extras',
      name: 'Extras',
      min: 0,
      max: 1,
      modifiers: [
        { id: 'cheese', name: 'Cheese', priceDelta: 250, stockItemId: 'cheese' },
        { id: 'egg', name: 'Egg', priceDelta: 200 },
      ],
    },
  ],
  promotions: [],
  rates: [],
});

/** The orders of one branch, with commands applied in the order that they arrive. */
export class TestBranch {
  orders = new Map();
  effects = [];
  count = 0;

  constructor(menu = testMenu()) {
    this.menu = menu;
  }

  get(orderId = 'order') {
    return this.orders.get(orderId);
  }

  apply(command) {
    const { orders, effects } = applyCommand((id) => this.orders.get(id), command);
    for (const order of orders) this.orders.set(order.id, order);
    this.effects.push(...effects);
    return this.get(command.orderId);
  }

  run(type, data, { orderId = 'order', terminalId = 'A', ...envelope } = {}) {
    const id = `${terminalId}${++this.count}`;
    const baseVersion = this.get(orderId)?.version ?? 0;
    return this.apply({
      id,
      type,
      v: 1,
      at: this.count,
      orderId,
      terminalId,
      baseVersion,
      data,
      ...envelope,
    });
  }

  asManager(type, data, options) {
    return this.run(type, data, { approvedBy: 'manager', ...options });
  }

  /** `lines` maps an item's id, which is also the line's, to a quantity. */
  open(lines, details, options) {
    this.run('order.open', { ...branchTerms(this.menu.branch), type: 'dineIn', ...details }, options);
    return this.add(lines, options);
  }

  add(lines, options) {
    const built = Object.entries(lines).map(([itemId, qty]) =>
      buildLine(this.menu, { id: itemId, itemId, qty }),
    );
    return this.run('line.add', { lines: built }, options);
  }

  send(options) {
    return this.run(
      'order.send',
      { lineIds: unsentLines(this.get(options?.orderId)).map(({ id }) => id) },
      options,
    );
  }

  payCash(amount, { currency = this.menu.branch.currency, rate = '1', ...options } = {}) {
    const tender = amount === undefined ? undefined : { amount, currency, rate };
    const { type, data } = cashCommand(
      this.get(options.orderId),
      `cash-${options.terminalId}${this.count}`,
      tender,
    );
    return this.run(type, data, options);
  }

  effectsOf(type) {
    return this.effects.filter((effect) => effect.type === type);
  }

  /** Runs `act` on a terminal that has lost its connection, and returns the upload that reconnects it. */
  offline(terminalId, act) {
    const local = Object.assign(new TestBranch(this.menu), {
      orders: new Map(this.orders),
      count: this.count,
    });
    const known = new Map(this.orders);
    const queue = [];
    local.run = (type, data, options) => {
      const baseVersion = known.get(options?.orderId ?? 'order')?.version ?? 0;
      return TestBranch.prototype.run.call(local, type, data, { ...options, terminalId, baseVersion });
    };
    local.apply = (command) => {
      const order = TestBranch.prototype.apply.call(local, command);
      queue.push(command);
      return order;
    };
    local.count += 1000;
    act(local);
    return () => queue.forEach((command) => this.apply(command));
  }
}

export function refusalOf(act) {
  try {
    act();
  } catch (error) {
    if (error.code) return error.code;
    throw error;
  }
  return null;
}
