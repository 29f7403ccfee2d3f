import { randomUUID } from 'node:crypto';
import { startWaiter } from '../support/waiter.js';

const MINUTE_MS = 60_000;

async function fillKitchen(stage) {
  const waiter = await startWaiter(stage);
  const { menu } = waiter.state();
  const named = (records, name) => records.find((record) => record.name === name);
  const modifiers = menu.modifierGroups.flatMap((group) => group.modifiers);
  const dish = (qty, name, ...choices) => ({
    qty,
    item: named(menu.items, name),
    modifierIds: choices.map((choice) => named(modifiers, choice).id),
  });
  const at = (label) => ({ table: menu.tables.find((table) => table.label === label) });
  const lineOf = (orderId, index) => waiter.order(orderId).lines[index].id;
  const bump = (orderId, status, ...indexes) =>
    waiter.dispatch('kitchen.bump', orderId, {
      status,
      lineIds: indexes.map((index) => lineOf(orderId, index)),
    });

  const late = await waiter.open([dish(2, 'Mixed grill', 'Well done'), dish(1, 'Shish tawook')], at('T2'));
  const slow = await waiter.open([dish(3, 'Beef shawarma', 'Extra garlic'), dish(2, 'Fries')], {
    type: 'delivery',
  });
  const tea = await waiter.open([dish(2, 'Karak tea')], { type: 'driveThru' });
  const burgers = await waiter.open([dish(2, 'Chicken burger', 'Large', 'No onion')], at('T3'));
  const salad = await waiter.open([dish(1, 'Tabbouleh')], at('T1'));
  const dessert = await waiter.open([dish(1, 'Kunafa'), dish(1, 'Arabic coffee')]);
  await waiter.dispatch('line.edit', slow, { lineId: lineOf(slow, 0), note: 'Sesame allergy' });
  await waiter.sync();

  await waiter.goOffline();
  const sendOrder = [late, slow, dessert, tea, burgers, salad];
  for (const [index, minutes] of [21.2, 12.1, 7.3, 4.5, 4, 1.7].entries()) {
    waiter.faults.clockErrorMs = -Math.round(minutes * MINUTE_MS);
    await waiter.send(sendOrder[index]);
  }
  waiter.faults.clockErrorMs = 0;
  await bump(late, 'preparing', 0);
  await bump(late, 'ready', 1);
  await bump(slow, 'preparing', 0, 1);
  await bump(burgers, 'preparing', 0);
  await bump(dessert, 'ready', 0, 1);
  await waiter.add(burgers, dish(1, 'Fries'));
  await waiter.send(burgers);
  await waiter.sync();
  await waiter.stop();
  await stage.demo.owner.post(`/orders/${salad}/void`, { id: randomUUID(), reason: 'Guest left' });
}

const filledStages = new WeakSet();

export default [
  {
    name: 'kitchen',
    docs: { 'en-1280x800': 'kitchen.png' },
    async show(till, stage) {
      if (!filledStages.has(stage.server)) await fillKitchen(stage);
      filledStages.add(stage.server);
      await till.tab('common.tab.Kitchen').click();
      await till.button('kitchen.action.cancelled').first().waitFor();
    },
  },
];
