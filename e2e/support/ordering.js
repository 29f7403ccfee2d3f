const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
export const startingWith = (text) => new RegExp(`^${escaped(text)}`);

export const itemCard = (till, name) =>
  till.page
    .getByTestId('item-card')
    .filter({ has: till.page.getByText(name, { exact: true }), visible: true });
export const cartLine = (till, name) =>
  till.page.getByTestId('cart-line').filter({ hasText: name, visible: true });
export const orderCard = (till, text) =>
  till.page.getByTestId('order-card').filter({ hasText: text, visible: true });
export const modifierOption = (till, name) =>
  till.role('radio', startingWith(name)).or(till.role('checkbox', startingWith(name)));
export const sendButton = (till) => till.button(startingWith(till.t('editor.send')));

/** Matches whatever the table's status, unless one is given: free, occupied or billRequested. */
export function tableName(till, label, status) {
  const statusText = status ? till.t(`orders.tableStatus.${status}`) : '';
  return startingWith(`${till.t('orders.atTable', { table: label })}: ${statusText}`);
}

export const tableTile = (till, label, status) => till.button(tableName(till, label, status));

/** The totals block as `{label: figure}`. */
export async function shownTotals(till) {
  const block = till.page.getByTestId('order-totals').filter({ visible: true });
  const rows = await block.evaluate((totals) =>
    [...totals.children].map((row) => [...row.children].map((cell) => cell.textContent)),
  );
  return Object.fromEntries(rows);
}

/** From the board. Without a type, the order is a takeaway. */
export async function startOrder(till, type) {
  if (type) await till.tab(startingWith(till.t(`common.orderType.${type}`))).click();
  await till.button('board.newOrder').click();
  await till.field('editor.search').waitFor();
}

/** From any tab. */
export async function openTable(till, label) {
  await till.tab('common.tab.Tables').click();
  await tableTile(till, label).click();
  await till.field('editor.search').waitFor();
}

/** Taps an item, by its name in the till's language, and goes through the modifier sheet if it has one. */
export async function ringItem(till, name, modifierNames = []) {
  await itemCard(till, name).click();
  if (modifierNames.length === 0 && !(await till.heading(name).isVisible())) return;
  for (const modifier of modifierNames) await modifierOption(till, modifier).click();
  await till.button('common.add').click();
  await till.heading(name).waitFor({ state: 'hidden' });
}

export async function sendOrder(till) {
  await sendButton(till).click();
  await till
    .button('editor.send')
    .or(till.button(startingWith(till.t('editor.fire'))))
    .waitFor();
}

/** Ends on the receipt step. */
export async function payExactCash(till) {
  await till.button('editor.exactCash').click();
  await till.field('editor.search').waitFor({ state: 'hidden' });
}

export const openLine = (till, name) => cartLine(till, name).getByRole('button').first().click();
export const openCart = (till) => till.page.getByTestId('cart-summary').click();
export const openPayment = (till) => till.button('editor.pay').click();
export const leaveEditor = (till) => till.button('common.back').click();

export async function chooseAction(till, key) {
  await till.button('editor.more.title').click();
  await till.button(key).click();
}

/** Give a manager's `pin` unless a manager is signed in. */
export async function voidOrder(till, { pin, made = false } = {}) {
  await chooseAction(till, 'editor.void.order');
  await till.button('editor.void.reasons.left').click();
  if (made) await till.role('switch', 'editor.void.made').click();
  await till.button('editor.void.order').click();
  if (pin) await till.enterPin(pin);
  await till.field('editor.search').waitFor({ state: 'hidden' });
}

/** A till on a new takeaway order, in a new shop unless one is given. */
export async function tillInEditor(stage, { shop: given, ...options } = {}) {
  const shop = given ?? (await stage.createShop());
  const till = await stage.openTill(shop, options);
  await startOrder(till);
  return { shop, till };
}

/** The branch's orders as the server has them, newest first. */
export const storedOrders = async ({ owner, branch }) =>
  (await owner.get(`/orders?branchId=${branch.id}`)).data;
