import { expect, test } from 'vitest';
import {
  cartLine,
  leaveEditor,
  openPayment,
  openTable,
  orderCard,
  ringItem,
  sendOrder,
  tableTile,
} from './support/ordering.js';
import { useStage } from './support/useStage.js';

const stage = useStage({ demo: true });

test('acceptance 5: an order at T3 reaches the kitchen, turns ready, is paid, and outlasts a crash', async () => {
  const till = await stage.openTill(stage.demo, { role: 'cashier' });
  const kitchen = await stage.openTill(stage.demo, { role: 'kitchen' });

  await openTable(till, 'T3');
  await ringItem(till, 'Chicken burger', ['Large']);
  await ringItem(till, 'Karak tea');
  await sendOrder(till);
  await leaveEditor(till);
  await tableTile(till, 'T3', 'occupied').waitFor();

  const ticketAt = (station) => kitchen.role('group').filter({ hasText: `Table T3 · ${station}` });
  await ticketAt('Grill').getByText('Large').waitFor();
  for (const station of ['Grill', 'Drinks']) {
    await ticketAt(station).getByRole('button', { name: 'Start', exact: true }).click();
    await ticketAt(station).getByRole('button', { name: 'Ready', exact: true }).click();
  }
  await kitchen.text('kitchen.mark.whole').waitFor();

  await till.tab('common.tab.Orders').click();
  await orderCard(till, 'Table T3').getByText('Ready', { exact: true }).click();
  await cartLine(till, 'Karak tea').waitFor();
  await openPayment(till);
  await till.button('5.000').click();
  await till.button('payment.take.cash', { amount: '5.000' }).click();
  await till.text('2.270').first().waitFor();

  const storedOrder = async () =>
    (await stage.demo.owner.get(`/orders?branchId=${stage.demo.branch.id}&q=T3`)).data[0];
  await expect.poll(storedOrder).toMatchObject({ status: 'paid', kitchenStatus: 'ready', total: 2730 });
  const paid = await storedOrder();

  await stage.closeDevices();
  await stage.server.kill();
  await stage.server.start();
  expect(await storedOrder()).toEqual(paid);
  const newTill = await stage.openTill(stage.demo, { role: 'cashier' });
  await orderCard(newTill, 'Table T3').getByText('Paid', { exact: true }).waitFor();
});
