import { cashCommand } from '@cloud-pos/core/orders/cash';
import { newPayment } from '@cloud-pos/core/orders/commands/payments';
import { createRandom } from '../../simulation/random.js';
import { commands as cashCommands } from '../cash/commands.js';
import { db } from '../db/index.js';
import { inBranch } from '../orders/execute.js';
import { promotionFrom } from '../orders/inputs.js';
import { openOrder } from '../orders/place.js';
import { commandRunner } from '../orders/requests.js';
import { orderOf } from '../orders/store.js';
import { createRestaurant } from '../testing/index.js';

const HOUR_MS = 3_600_000;
const FIRST_SALE_MS = Date.parse('2025-01-20');
const ORDER_TYPES = ['dineIn', 'takeaway', 'delivery', 'pickup'];

/** One order from start to end, with up to a day between its steps. Orders arrive out of time order. */
async function trade(work, random, shop) {
  const { menu, branch } = work;
  let at = FIRST_SALE_MS + random.between(0, 80 * 24) * HOUR_MS;
  const staffId = random.pick([shop.cashier.id, shop.manager.id, shop.dispatcher.id]);
  const orderId = random.id();
  const runNow = commandRunner(work, orderId, { staffId, terminalId: shop.terminal.id });
  const run = (type, data) => {
    at += random.chance(0.3) ? random.between(1, 24) * HOUR_MS : 1000;
    return runNow(type, data, { at, approvedBy: shop.manager.id });
  };
  const base = { currency: branch.currency, rate: '1' };
  const cashData = (order, tender) => cashCommand(order, random.id(), tender).data;

  const dishes = menu.items.filter(({ id }) => id !== shop.items.shawarma.id);
  const lines = Array.from({ length: random.between(1, 4) }, () => ({
    itemId: random.pick(dishes).id,
    qty: random.between(1, 4),
  }));
  let order = await openOrder(work, run, { type: random.pick(ORDER_TYPES) }, lines);
  if (random.chance(0.3))
    order = await run('order.promotion', { promotion: promotionFrom(menu, shop.promotion.id) });
  if (random.chance(0.3)) {
    const discount = { kind: 'percent', value: '7' };
    order = await run('line.discount', { lineId: order.lines[0].id, discount });
  }
  const secondTillsCash = cashData(order);

  if (random.chance(0.1)) {
    const command = { id: random.id(), orderId: random.id(), at, staffId };
    work.emit({ type: 'payment', order: null, command, payment: newPayment(command, cashData(order)) });
  }
  if (random.chance(0.5)) {
    const card = { paymentId: random.id(), method: 'cardGateway', amount: Math.ceil(order.due / 3), ...base };
    await run('payment.start', card);
    const status = random.weighted({ captured: 4, failed: 1 });
    order = await run('payment.settle', { paymentId: card.paymentId, status });
  }
  if (random.chance(0.1)) return;
  const foreign = menu.rates.length > 0 && random.chance(0.3) && { amount: 100_000, ...menu.rates[0] };
  order = await run('payment.cash', cashData(order, foreign || undefined));
  if (random.chance(0.15)) {
    order = await run('payment.cash', secondTillsCash);
    if (random.chance(0.5)) order = await run('payment.return', { refundId: random.id() });
  }
  if (random.chance(0.6)) return;
  const parts = random.chance(0.5) ? [{ lineId: order.lines[0].id, qty: 1 }] : undefined;
  const refund = (await run('refund.create', { refundId: random.id(), lines: parts })).refunds.at(-1);
  const pending = refund.tenders.find(({ status }) => status === 'pending');
  if (!pending || random.chance(0.25)) return;
  const tender = { refundId: refund.id, tenderId: pending.id };
  const status = random.pick(['done', 'failed']);
  await run('refund.settle', { ...tender, status });
  if (status === 'failed' && random.chance(0.7))
    await run('refund.settle', { ...tender, status: 'done', inCash: true });
}

async function addEuroBranch({ owner, brand, items, taxRate }) {
  const details = { name: 'Harbour', currency: 'EUR', timezone: 'Europe/Athens', taxRateIds: [taxRate.id] };
  const branch = await owner.post('/branches', { brandId: brand.id, ...details });
  const branchSettings = [{ branchId: branch.id, price: 333 }];
  await owner.patch(`/items/${items.water.id}`, { branchSettings });
  return branch;
}

/** A restaurant with three branches in two currencies, and some 80 days of seeded trade with every kind of mishap. */
export async function createBusyRestaurant(server, seed) {
  const random = createRandom(seed);
  const terms = { cashStep: 50, serviceChargePercent: '12.5', deliveryFee: 750 };
  const shop = await createRestaurant(server, { branch: terms });
  const included = await shop.owner.post('/tax-rates', { name: 'VAT', percent: '15', inclusive: true });
  await shop.owner.patch(`/items/${shop.items.cola.id}`, { taxRateId: included.id });
  const euroBranch = await addEuroBranch(shop);

  const stored = await server.run(async () => {
    for (const { id } of [shop.branch, shop.branch, shop.branch, shop.otherBranch, euroBranch]) {
      await inBranch(id, async (work) => {
        for (let count = 0; count < 30; count += 1) await trade(work, random, shop);
      });
    }
    const till = { branchId: shop.branch.id, terminalId: shop.terminal.id, staffId: shop.cashier.id };
    for (const kind of ['payIn', 'payOut', 'payOut']) {
      const data = { id: random.id(), kind, amount: random.between(1, 9000), currency: 'KWD', reason: 'Ice' };
      await cashCommands['cash.move'].apply(
        { data, at: FIRST_SALE_MS + random.between(0, 99) * HOUR_MS },
        till,
      );
    }
    const all = (table) => db().selectFrom(table).selectAll().execute();
    return {
      orders: (await all('orders')).map(orderOf),
      payments: await all('payments'),
      refundTenders: await all('refundTenders'),
      cashMoves: await all('cashMoves'),
    };
  }, shop.accountId);
  return { shop, branches: [shop.branch, shop.otherBranch, euroBranch], random, ...stored };
}
