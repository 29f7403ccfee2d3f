import { expect, test } from 'vitest';
import {
  cartLine,
  chooseAction,
  openLine,
  ringItem,
  sendOrder,
  shownTotals,
  storedOrders,
  tillInEditor,
  voidOrder,
} from './support/ordering.js';
import { useStage } from './support/useStage.js';

const stage = useStage();

test("acceptance 9: a cashier's void of a sent order takes a manager's PIN, and reverses its stock", async () => {
  const { shop, till } = await tillInEditor(stage);
  await ringItem(till, 'Burger');
  await sendOrder(till);
  await chooseAction(till, 'editor.void.order');
  await till.button('editor.void.order').click();
  await till.text('errors.required').waitFor();
  await till.field('editor.void.reason').fill('Guest left');
  await till.button('editor.void.order').click();

  await till.enterPin(shop.pins.cashier);
  await till.text('errors.pin_not_manager').waitFor();
  expect(await storedOrders(shop)).toMatchObject([{ status: 'sent' }]);
  await till.enterPin(shop.pins.manager);
  await till.text('board.empty.title').waitFor();

  expect(await storedOrders(shop)).toMatchObject([{ status: 'voided', voidReason: 'Guest left' }]);
  expect(await pattyMovements(shop)).toEqual(['sale -1', 'void 1']);
});

async function pattyMovements({ owner, stock }) {
  const { data } = await owner.get(`/stock-items/${stock.patty.id}/movements`);
  return data.map(({ kind, qty }) => `${kind} ${Number(qty)}`).sort();
}

test('a manager voids without a PIN, and food that was made counts as waste', async () => {
  const { shop, till } = await tillInEditor(stage, { role: 'manager' });
  await ringItem(till, 'Burger');
  await sendOrder(till);
  await voidOrder(till, { made: true });
  expect(await pattyMovements(shop)).toEqual(['sale -1', 'void 1', 'waste -1']);
});

test('one unit of a sent line is voided, and the rest stays on the bill', async () => {
  const { shop, till } = await tillInEditor(stage);
  for (let count = 0; count < 3; count += 1) await ringItem(till, 'Cola');
  await sendOrder(till);
  await openLine(till, 'Cola');
  await till.button('editor.void.line').click();
  await till.field('editor.line.qty').fill('4');
  await till.button('editor.void.reasons.mistake').click();
  await till.button('editor.void.line').click();
  await till.text('errors.qty_exceeds_line').waitFor();

  await till.field('editor.line.qty').fill('1');
  await till.button('editor.void.line').click();
  await till.enterPin(shop.pins.manager);
  await cartLine(till, 'Voided').getByText('×1').waitFor();
  expect(await shownTotals(till)).toMatchObject({ Total: '1.500 KWD' });
});

test('a void needs a connection, and says so before asking for a PIN', async () => {
  const { till } = await tillInEditor(stage);
  await till.setOffline(true);
  await ringItem(till, 'Cola');
  await sendOrder(till);
  await till
    .text(/^Offline/)
    .first()
    .waitFor();
  await chooseAction(till, 'editor.void.order');
  await till.button('editor.void.reasons.left').click();
  await till.button('editor.void.order').click();
  await till.text('errors.offline').waitFor();
});
