import { recordCard } from '../support/office.js';
import { startWaiter } from '../support/waiter.js';

const MINUTE_MS = 60_000;
const filledStages = new WeakSet();

async function addDeliveries(stage) {
  const { demo } = stage;
  const till = await startWaiter(stage);
  const { items, drivers } = till.state().menu;
  const fries = items.find(({ name }) => name === 'Fries');
  const steps = [
    { driver: drivers[0], status: 'delivered' },
    { driver: drivers.at(-1), status: 'pickedUp', eta: Date.now() + 12 * MINUTE_MS },
    { driver: drivers[0], eta: Date.now() + 35 * MINUTE_MS },
    {},
  ];
  for (const [index, step] of steps.entries()) {
    const [customer] = (await demo.owner.get(`/customers?q=5000000${index + 1}`)).data;
    const [address] = (await demo.owner.get(`/customers/${customer.id}/addresses`)).data;
    const details = { type: 'delivery', source: index % 2 ? 'pos' : 'callCentre', customer, address };
    const orderId = await till.open([{ item: fries, qty: 4 + index * 3 }], details);
    await (index === 1 ? till.payCash(orderId) : till.send(orderId));
    await till.dispatch('delivery.update', orderId, step);
  }
  await till.sync();
  await till.stop();
}

async function showDeliveries(till, stage) {
  if (!filledStages.has(stage.server)) await addDeliveries(stage);
  filledStages.add(stage.server);
  await till.tab('common.tab.Deliveries').click();
  await till.button('deliveries.assign').first().waitFor();
}

async function answerPhone(till) {
  await till.tab('common.tab.Deliveries').click();
  await till.button('deliveries.phoneOrder').click();
  await recordCard(till, 'Office on Block 4').waitFor();
}

const scene = (name, show) => ({ name, role: 'dispatcher', show });

export default [
  { ...scene('deliveries', showDeliveries), docs: { 'en-1280x800': 'deliveries.png' } },
  scene('delivery-dispatch', async (till, stage) => {
    await showDeliveries(till, stage);
    await till.button('deliveries.assign').first().click();
    await till.button('common.done').waitFor();
  }),
  scene('drivers', async (till) => {
    await till.tab('common.tab.Deliveries').click();
    await till.tab('deliveries.drivers.title').click();
    await till.button('deliveries.drivers.add').click();
    await till.button('common.save').waitFor();
  }),
  scene('customer-picker', answerPhone),
  scene('customer-picker-address', async (till) => {
    await answerPhone(till);
    await recordCard(till, 'Office on Block 4').click();
    await recordCard(till, 'Street 12').waitFor();
  }),
  scene('customer-picker-form', async (till) => {
    await answerPhone(till);
    await till.field('customers.picker.callerNumber').fill('5555 0101');
    await till.button('customers.add').click();
    await till.field('customers.address.line').waitFor();
  }),
];
