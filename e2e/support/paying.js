import { randomUUID } from 'node:crypto';
import { openPayment, orderCard } from './ordering.js';

/** An order made through the API. `lines` are `[item, qty]`. */
export const placeOrder = (shop, lines, details) =>
  shop.owner.post('/orders', {
    ...{ id: randomUUID(), branchId: shop.branch.id, type: 'takeaway', ...details },
    lines: lines.map(([item, qty = 1]) => ({ itemId: item.id, qty })),
  });

export const payByApi = (api, order, method, amount = order.due) =>
  api.post('/payments', { id: randomUUID(), orderId: order.id, method, amount });

export const figure = (till, testId) => till.page.getByTestId(testId).filter({ visible: true });

export const openCard = (till, { number }) =>
  orderCard(till, till.t('orders.numbered', { number })).getByRole('button').first().click();

/** From the board to the payment screen. */
export async function startPaying(till, order) {
  await openCard(till, order);
  await openPayment(till);
  await figure(till, 'amount-due').waitFor();
}

export const chooseMethod = (till, method) => till.role('radio', `common.method.${method}`).click();

export async function typeAmount(till, text) {
  for (const key of text) await till.button(key === '.' ? 'common.decimalPoint' : key).click();
}

/** Presses the main button, which must name this amount. */
export const take = (till, method, amount) => till.button(`payment.take.${method}`, { amount }).click();

export async function openReviews(till, total) {
  await till.button('board.needsReview', { total }).click();
  await till.heading('review.title').waitFor();
}
