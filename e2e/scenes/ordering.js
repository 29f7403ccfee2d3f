import { randomUUID } from 'node:crypto';
import {
  cartLine,
  chooseAction,
  itemCard,
  openCart,
  openLine,
  orderCard,
  startOrder,
  tableTile,
} from '../support/ordering.js';
import { startWaiter } from '../support/waiter.js';

const MINUTE_MS = 60_000;
const FLOOR = ['0 0', '1 0', '2 0', '3 0', '5 0', '6 0', '0 1', '0 2', '2 2', '3 2', '5 2', '6 2'];

async function createRegular({ owner }) {
  const customer = await owner.post('/customers', { name: 'Office on Block 4', phone: '+96550000104' });
  const address = await owner.post(`/customers/${customer.id}/addresses`, { line: 'Block 4, Street 12' });
  return { customer: { id: customer.id, name: customer.name, phone: customer.phone }, address };
}

async function fillRestaurant(stage) {
  const { owner, branch } = stage.demo;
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
  const bump = (orderId, status, ...indexes) =>
    waiter.dispatch('kitchen.bump', orderId, {
      status,
      lineIds: indexes.map((index) => waiter.order(orderId).lines[index].id),
    });
  const toSend = [];
  const sent = async (minutesAgo, dishes, details) => {
    waiter.faults.clockErrorMs = -minutesAgo * MINUTE_MS;
    const orderId = await waiter.open(dishes, details);
    toSend.push(orderId);
    return orderId;
  };
  const { customer, address } = await createRegular(stage.demo);

  const feast = await sent(
    48,
    [dish(2, 'Mixed grill'), dish(1, 'Hummus'), dish(2, 'Fries'), dish(3, 'Orange juice'), dish(1, 'Kunafa')],
    { ...at('T10'), customer },
  );
  const lamb = await sent(22, [dish(1, 'Lamb machboos'), dish(2, 'Water')], at('T1'));
  await sent(12, [dish(3, 'Beef shawarma'), dish(2, 'Fries')], {
    type: 'delivery',
    source: 'callCentre',
    customer,
    address,
  });
  const tea = await sent(4, [dish(2, 'Karak tea')], { type: 'driveThru', vehicleNote: 'White SUV' });
  const burgers = await sent(
    4,
    [dish(2, 'Chicken burger', 'Large', 'No onion'), dish(1, 'Fattoush')],
    at('T3'),
  );
  await waiter.open([dish(1, 'Chicken machboos')], { type: 'pickup', pickupAt: Date.now() + 30 * MINUTE_MS });
  const wrap = await sent(2, [dish(1, 'Falafel wrap'), dish(1, 'Lemon mint')], { type: 'takeaway' });
  await sent(1, [dish(4, 'Arabic coffee')], at('T5'));
  const dessert = await sent(0, [dish(1, 'Umm Ali')], at('T5'));

  // Sent only now, so that they go by their numbers.
  await waiter.sync();
  for (const orderId of toSend) await waiter.send(orderId);

  await waiter.dispatch('order.handOver', feast, {});
  await waiter.dispatch('order.update', feast, { billRequested: true });
  await bump(lamb, 'ready', 0);
  await bump(tea, 'preparing', 0);
  await bump(wrap, 'ready', 0, 1);
  await bump(burgers, 'preparing', 0);
  await bump(burgers, 'ready', 1);
  await waiter.add(burgers, dish(2, 'Lemon mint', 'Less sugar'));
  await waiter.dispatch('item.soldOut', undefined, {
    itemId: named(menu.items, 'Grilled hamour').id,
    soldOut: true,
  });
  await waiter.sync();

  const payInCash = (orderId) =>
    owner.post('/payments', { id: randomUUID(), orderId, method: 'cash', amount: waiter.order(orderId).due });
  for (const orderId of [tea, wrap]) await payInCash(orderId);
  await owner.post(`/orders/${burgers}/promotion`, { promotionId: menu.promotions[0].id });
  const banquet = { branchId: branch.id, type: 'takeaway', customerId: customer.id };
  const { id } = await owner.post('/orders', {
    ...banquet,
    lines: [{ itemId: named(menu.items, 'Luqaimat').id, qty: 200 }],
    payments: [{ amount: 300_000 }],
  });
  await owner.post(`/orders/${id}/bump`, { status: 'served' });
  for (const [index, table] of menu.tables.entries()) {
    const [x, y] = FLOOR[index].split(' ').map(Number);
    await owner.patch(`/tables/${table.id}`, { x, y });
  }

  // An edit made offline loses to the one that reached the server first.
  await waiter.add(dessert, dish(1, 'Ice cream'));
  await waiter.sync();
  await waiter.goOffline();
  const lineId = waiter.order(dessert).lines[1].id;
  await waiter.dispatch('line.edit', dessert, { lineId, qty: 3 });
  await owner.post(`/orders/${dessert}/send`, {});
  await waiter.sync();
  await waiter.stop();
  return menu;
}

const menus = new WeakMap();

/** A scene on a busy restaurant's board. `show` gets `name(englishName)`, which gives an item's shown name. */
const busy = (name, show, extras) => ({
  name,
  ...extras,
  async show(till, stage) {
    if (!menus.has(stage.server)) {
      menus.set(stage.server, await fillRestaurant(stage));
      // Clears the news of orders turning ready.
      await till.page.reload();
    }
    const itemName = (english) =>
      menus.get(stage.server).items.find((item) => item.name === english)[
        till.language === 'ar' ? 'nameAr' : 'name'
      ];
    await orderCard(till, itemName('Ice cream')).waitFor();
    await show(till, itemName);
  },
});

const onOrder = (name, firstDish, show, extras) =>
  busy(
    name,
    async (till, itemName) => {
      await orderCard(till, itemName(firstDish)).getByRole('button').first().click();
      await cartLine(till, itemName(firstDish)).waitFor();
      await show?.(till, itemName);
    },
    extras,
  );

const inSheet = (name, open, firstDish = 'Chicken burger') =>
  onOrder(name, firstDish, async (till, itemName) => {
    await open(till, itemName);
    await till.button('common.close').waitFor();
  });

const action = (name, key, then) =>
  inSheet(name, async (till, itemName) => {
    await chooseAction(till, key);
    await then?.(till, itemName);
  });

const onMap = (name, show) =>
  busy(name, async (till) => {
    await till.tab('common.tab.Tables').click();
    await tableTile(till, 'T10', 'billRequested').waitFor();
    await show?.(till);
  });

const onLine = (dish) => (till, itemName) => openLine(till, itemName(dish));

export default [
  { name: 'order-board-empty', show: (till) => till.text('board.empty.title').waitFor() },
  busy('order-board', () => {}, { docs: { 'en-1280x800': 'order-board.png' } }),
  busy('order-new', (till) => startOrder(till, 'delivery')),
  onOrder('order-editor', 'Chicken burger', undefined, { docs: { 'en-1280x800': 'order-editor.png' } }),
  inSheet('order-cart', async (till) => {
    await till.resize('600x960');
    await openCart(till);
  }),
  inSheet('order-modifiers', async (till, itemName) => {
    await itemCard(till, itemName('Beef burger')).click();
    await till.role('checkbox').first().click();
  }),
  inSheet('order-line', onLine('Lemon mint')),
  inSheet('order-sent-line', onLine('Chicken burger')),
  inSheet('order-scan', async (till) => {
    await till.button('editor.scan.title').click();
    await till.text('editor.scan.noCamera').waitFor();
  }),
  inSheet('order-promotions', (till) => till.button(/^(Lunch|خصم الغداء)/).click()),
  inSheet('order-actions', (till) => till.button('editor.more.title').click()),
  action('order-details', 'editor.details.title'),
  action('order-pickup', 'editor.details.title', (till) =>
    till.role('radio', 'common.orderType.pickup').click(),
  ),
  action('order-move', 'editor.move.title', (till) => till.role('radio', /T1:/).click()),
  action('order-merge', 'editor.merge.title'),
  action('order-split', 'orders.split.title', (till, itemName) =>
    till.button('orders.oneMore', { name: itemName('Chicken burger') }).click(),
  ),
  action('order-void', 'editor.void.order'),
  action('order-sold-out', 'editor.soldOut.title'),
  inSheet(
    'order-conflicts',
    (till) => till.button('editor.conflicts.count', { count: 1 }).click(),
    'Umm Ali',
  ),
  inSheet(
    'order-points',
    async (till) => {
      await till.button('Office on Block 4').click();
      await till.text('editor.customer.pointsRule', { points: 100, worth: '1.000 KWD' }).waitFor();
    },
    'Mixed grill',
  ),
  { ...onMap('table-map'), docs: { 'en-1280x800': 'table-map.png' } },
  onMap('table-shared', async (till) => {
    await tableTile(till, 'T5').click();
    await till.button('tables.shared.merge').waitFor();
  }),
  onMap('table-arrange', async (till) => {
    await till.button('tables.arrange').click();
    await till.page.getByTestId('floor-arranger').getByRole('button').first().waitFor();
  }),
  onMap('table-form', async (till) => {
    await till.button('tables.arrange').click();
    await till.button('tables.form.add').click();
    await till.field('tables.form.label').waitFor();
  }),
];
