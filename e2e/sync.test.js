import { expect, test } from 'vitest';
import { controlsOf } from './support/device.js';
import { cartLine, orderCard, payExactCash, ringItem, startOrder } from './support/ordering.js';
import { lock } from './support/signUp.js';
import { cutConnection, offlineBanner, waitForInstall } from './support/sync.js';
import { useStage } from './support/useStage.js';

const stage = useStage();

const storedOrders = async ({ owner, branch }) => (await owner.get(`/orders?branchId=${branch.id}`)).data;

async function sellBurgerAndCola(till) {
  await startOrder(till);
  await ringItem(till, 'Burger');
  await ringItem(till, 'Cola');
  await payExactCash(till);
}

test.each([
  ['acceptance 8: an offline cash sale shows 1 change waiting, then appears on the second terminal', false],
  ['acceptance 8: the same, with the offline terminal reloaded before it reconnects', true],
])('%s', async (_, isReloaded) => {
  const shop = await stage.createShop();
  const [till, second] = [await stage.openTill(shop), await stage.openTill(shop)];
  const reference = `${till.terminal.letter}-1`;
  await cutConnection(till);
  await offlineBanner(till, 0).waitFor();

  await sellBurgerAndCola(till);
  if (isReloaded) await till.page.reload();
  await till.button('Offline — 1 change waiting').click();
  await till.role('dialog', 'sync.listTitle').getByText(reference).waitFor();
  await till.button('common.close').click();
  expect(await storedOrders(shop)).toEqual([]);

  await till.setOffline(false);
  await orderCard(second, reference).getByText('2.750').waitFor();
  await offlineBanner(till, 1).waitFor({ state: 'hidden' });
  expect(await storedOrders(shop)).toMatchObject([
    { status: 'paid', number: 1, reference, payments: [{ applied: 2750 }] },
  ]);
});

test('a morning that starts offline: the app opens, a cashier signs in and sells, and it uploads later', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  await waitForInstall(till);
  await till.page.close();
  await stage.server.stop();

  const morning = controlsOf(await till.context.newPage(), 'en');
  try {
    await morning.page.goto(stage.server.url);
    await lock(morning, 'Cashier');
    await morning.enterPin(shop.pins.cashier);
    await sellBurgerAndCola(morning);
    await offlineBanner(morning, 1).waitFor();
  } finally {
    await stage.server.start();
  }
  await expect.poll(() => storedOrders(shop)).toMatchObject([{ status: 'paid', total: 2750 }]);
});

test('a server that hangs counts as offline, and the till returns without a tap', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  process.kill(stage.server.pid, 'SIGSTOP');
  try {
    await sellBurgerAndCola(till);
    await offlineBanner(till, 1).waitFor();
  } finally {
    process.kill(stage.server.pid, 'SIGCONT');
  }
  await offlineBanner(till, 1).waitFor({ state: 'hidden' });
  expect(await storedOrders(shop)).toMatchObject([{ status: 'paid', payments: [{ applied: 2750 }] }]);
});

test('when storage fails, the till says so and does not say "Paid"', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  await startOrder(till);
  await ringItem(till, 'Burger');
  await expect.poll(() => storedOrders(shop)).toHaveLength(1);
  await till.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => void (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });

  await till.button('editor.exactCash').click();
  await till.text('errors.storage_failed').waitFor();
  await cartLine(till, 'Burger').waitFor();
  expect(await storedOrders(shop)).toMatchObject([{ status: 'open' }]);

  await till.page.evaluate(() => window.freeSpace());
  await expect
    .poll(async () => {
      if (await till.button('editor.exactCash').isVisible()) await till.button('editor.exactCash').click();
      return storedOrders(shop);
    })
    .toMatchObject([{ status: 'paid', payments: [{ applied: 2000 }] }]);
});

test('a second tab says that the till is open elsewhere, and takes over with its queue', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  await cutConnection(till);
  const second = controlsOf(await till.context.newPage(), 'en');
  await second.page.goto(stage.server.url);
  await second.text('sync.elsewhere').waitFor();

  await sellBurgerAndCola(till);
  await till.page.close();
  await offlineBanner(second, 1).waitFor();
  await till.setOffline(false);
  await expect.poll(() => storedOrders(shop)).toMatchObject([{ status: 'paid' }]);
});
