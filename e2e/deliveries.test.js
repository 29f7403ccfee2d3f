import { expect, test } from 'vitest';
import { fillIn, recordCard, saveForm } from './support/office.js';
import { leaveEditor, ringItem, sendOrder } from './support/ordering.js';
import { useStage } from './support/useStage.js';

const stage = useStage();
const onlyOrder = async (shop) => (await shop.owner.get(`/orders?branchId=${shop.branch.id}`)).data[0];

async function answerPhone(till, number) {
  await till.tab('common.tab.Deliveries').click();
  await till.button('deliveries.phoneOrder').click();
  await till.field('customers.picker.callerNumber').fill(number);
}

async function sendCola(till) {
  await ringItem(till, 'Cola');
  await sendOrder(till);
  await leaveEditor(till);
  await till.tab('common.tab.Deliveries').click();
}

test('a dispatcher takes a phone order, sends it out twice, and takes the cash on delivery', async () => {
  const shop = await stage.createShop();
  const { id } = await shop.owner.post('/customers', { name: 'Seafront Clinic', phone: '50001234' });
  await shop.owner.post(`/customers/${id}/addresses`, { line: 'Tower 5' });
  const till = await stage.openTill(shop, { role: 'dispatcher' });

  await till.tab('common.tab.Deliveries').click();
  await till.tab('deliveries.drivers.title').click();
  await till.text('deliveries.drivers.empty').waitFor();
  await till.button('deliveries.drivers.add').click();
  await fillIn(till, { 'common.name': 'Bike 1' });
  await saveForm(till);
  await till.tab('deliveries.stage.active').click();

  await answerPhone(till, '5000 1234');
  await recordCard(till, 'Seafront Clinic').click();
  await recordCard(till, 'Tower 5').click();
  await sendCola(till);

  await till.button('deliveries.assign').click();
  await till.button('Bike 1').click();
  await till.button('common.minutesShort', { minutes: 30 }).click();
  await till.button('deliveries.status.failed').click();
  await till.button('deliveries.mark.failed').click();
  await expect.poll(async () => (await onlyOrder(shop))?.delivery.status).toBe('failed');
  await till.button('Bike 1').click();
  await till.button('common.done').click();
  await till.button('deliveries.mark.pickedUp').click();
  await till.button('deliveries.mark.delivered').click();
  await till.button('deliveries.collect').click();
  await till.button(/^Take .*0\.750.* cash$/).click();

  await expect
    .poll(() => onlyOrder(shop))
    .toMatchObject({
      status: 'paid',
      source: 'callCentre',
      customer: { id },
      address: { line: 'Tower 5' },
      delivery: { status: 'delivered', driverName: 'Bike 1', eta: expect.any(Number) },
    });
});

test('a regular who is added again offline keeps one profile, with the order and the new address', async () => {
  const shop = await stage.createShop();
  const { id } = await shop.owner.post('/customers', { name: 'Seafront Clinic', phone: '50001234' });
  const till = await stage.openTill(shop, { role: 'dispatcher' });
  await till.page.waitForLoadState('networkidle');
  await till.page.evaluate(() => navigator.serviceWorker.ready);
  await till.setOffline(true);

  await answerPhone(till, '٥٠٠٠١٢٣٤');
  await till.text('customers.picker.offline').waitFor();
  await till.button('customers.add').click();
  await fillIn(till, { 'common.name': 'Clinic', 'customers.address.line': 'Tower 5' });
  await saveForm(till);
  await sendCola(till);
  await till.text('Tower 5').waitFor();

  await till.setOffline(false);
  await expect.poll(async () => (await shop.owner.get(`/orders?customerId=${id}`)).data.length).toBe(1);
  expect((await shop.owner.get('/customers')).data).toHaveLength(1);
  expect((await shop.owner.get(`/customers/${id}`)).addresses).toMatchObject([{ line: 'Tower 5' }]);
});
