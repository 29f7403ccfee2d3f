import { fillIn, saveForm } from './office.js';

export async function openCashSession(till, float) {
  await till.button('cash.open').click();
  await fillIn(till, { 'cash.figure.openingFloat': float });
  await saveForm(till);
}

/** `kind` is payIn or payOut. */
export async function moveDrawerCash(till, kind, amount, reason) {
  await till.button(`cash.move.${kind}`).click();
  await fillIn(till, { 'cash.amount': amount, 'cash.reason': reason });
  await saveForm(till);
}

/** A line of the drawer's figures, such as 'expected', once it shows `amount`. */
export const drawerFigure = (till, name, amount, currency = 'KWD') =>
  till.role('group', `${till.t(`cash.figure.${name}`)} ${currency}`).getByText(amount, { exact: true });
