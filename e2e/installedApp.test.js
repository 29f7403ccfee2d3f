import { expect, onTestFinished, test } from 'vitest';
import { createDevice } from './support/device.js';
import { cartLine, leaveEditor, orderCard, payExactCash, ringItem, startOrder } from './support/ordering.js';
import { startReleaseProxy } from './support/releaseProxy.js';
import { pairedSession } from './support/shop.js';
import { useStage } from './support/useStage.js';

const stage = useStage();
const isInstalled = ({ page }) => page.waitForFunction(() => navigator.serviceWorker.controller);
const ordersOf = async (shop) => (await shop.owner.get(`/orders?branchId=${shop.branch.id}`)).data;

test('the browser finds the app installable, and gets it compressed', async () => {
  const device = await stage.openDevice();
  await isInstalled(device);
  const browser = await device.context.newCDPSession(device.page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.map(({ errorId }) => errorId).filter((id) => id !== 'in-incognito')).toEqual(
    [],
  );

  const bundle = await device.page.evaluate(
    () => [...document.scripts].find(({ src }) => src.includes('/index-')).src,
  );
  const { headers } = await fetch(bundle, { headers: { 'accept-encoding': 'br' } });
  expect(headers.get('content-encoding')).toBe('br');
});

test('it starts with the server down and the browser cache empty, and sells', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  await till.button('board.newOrder').waitFor();
  await isInstalled(till);
  await stage.server.kill();
  try {
    await (await till.context.newCDPSession(till.page)).send('Network.clearBrowserCache');
    await till.page.reload();
    await startOrder(till);
    await ringItem(till, 'Cola');
    await payExactCash(till);
    await till.text('Offline — 1 change waiting').waitFor();
  } finally {
    await stage.server.start();
  }
  await expect
    .poll(() => ordersOf(shop), { timeout: 60_000 })
    .toMatchObject([{ status: 'paid', total: 750 }]);
});

test('a new release waits for the order in hand, then loads with the queue intact', async () => {
  const shop = await stage.createShop();
  const proxy = await startReleaseProxy(stage.server.url);
  const till = await createDevice(stage.browser, proxy.url, { session: await pairedSession(shop) });
  onTestFinished(() => till.context.close().then(proxy.close));
  await till.page.clock.install();
  await till.page.goto(proxy.url);
  await till.enterPin(shop.pins.cashier);
  await isInstalled(till);

  await till.context.route('**/sync/commands', (upload) => upload.abort());
  await startOrder(till);
  await ringItem(till, 'Cola');
  proxy.publish();
  await till.page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  const isWaiting = () =>
    till.page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
  await expect.poll(isWaiting).toBe(true);
  await till.page.clock.runFor(15_000);
  await ringItem(till, 'Water');
  await cartLine(till, 'Water').waitFor();
  expect([await till.page.title(), await isWaiting()]).toEqual(['Cloud POS', true]);

  await leaveEditor(till);
  await till.page.waitForFunction(() => document.title === 'Next release');
  await orderCard(till, 'Cola').waitFor();
  expect(await ordersOf(shop)).toEqual([]);
  await till.context.unroute('**/sync/commands');
  await expect.poll(() => ordersOf(shop), { timeout: 60_000 }).toMatchObject([{ total: 1000 }]);
  expect(till.takeProblems()).toEqual([]);
});
