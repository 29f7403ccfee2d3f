import { randomUUID } from 'node:crypto';
import { receiptDocument, ticketDocument } from '@cloud-pos/printing/documents/index';
import { imageUri } from '@cloud-pos/printing/dots/imageUri';
import { createNodeRenderer } from '@cloud-pos/printing/node';
import { dotsApart, lastTicket } from '@cloud-pos/printing/testing/documents';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startStandInPrinter } from '../stand-ins/printer/printer.js';
import { leaveEditor, payExactCash, ringItem, sendOrder, startOrder, voidOrder } from './support/ordering.js';
import { chooseMethod, placeOrder, startPaying, take, typeAmount } from './support/paying.js';
import {
  addPrinter,
  openPrinterSettings,
  openPrintingTill,
  pairBridge,
  startBridgeCommand,
} from './support/printers.js';
import { useStage } from './support/useStage.js';

const stage = useStage();
const renderer = createNodeRenderer();
// The encoder changes a dot wherever two bytes of the picture would spell a command.
const SPARE_DOTS = 10;
const PRINTERS = {
  counter: { name: 'Counter', role: 'receipt', drawer: true },
  grill: { name: 'Grill', role: 'kitchen', station: 'Grill' },
  bar: { name: 'Bar', role: 'kitchen', station: 'Bar', widthDots: 384 },
};

async function closing(starting) {
  const started = await starting;
  onTestFinished(started.close);
  return started;
}

async function openShop(...printerNames) {
  const shop = await stage.createShop();
  const printers = {};
  for (const name of printerNames) printers[name] = await closing(addPrinter(shop, PRINTERS[name]));
  const bridge = await closing(startBridgeCommand());
  return {
    shop,
    bridge,
    ...printers,
    till: await openPrintingTill(stage, shop, bridge.code()),
    menu: await shop.owner.get(`/branches/${shop.branch.id}/menu`),
    lastOrder: async () => (await shop.owner.get(`/orders?branchId=${shop.branch.id}`)).data[0],
  };
}

async function sendDishes(till, ...names) {
  await startOrder(till);
  for (const name of names) await ringItem(till, name);
  await sendOrder(till);
}

const printed = (printer, count) => expect.poll(() => printer.pages.length).toBe(count);
const mark = (till) => till.button('printing.mark', { number: 1 });
const inSheet = (till, key, values) =>
  till.role('dialog', 'printing.title').getByRole('button', { name: till.t(key, values), exact: true });

function columnsThatDiffer(first, second) {
  return [...first.data.keys()]
    .filter((at) => first.data[at] !== second.data[at])
    .map((at) => (at % first.rowBytes) * 8);
}

test('acceptance 12: in Arabic the layout is right to left, and the receipt shows the Arabic name', async () => {
  const { shop, till, counter, menu, lastOrder } = await openShop('counter');
  const { water } = shop.items;
  const sides = async () => {
    const [first, last] = await Promise.all(
      ['Orders', 'Manage'].map((tab) => till.tab(`common.tab.${tab}`).boundingBox()),
    );
    return first.x < last.x ? 'left to right' : 'right to left';
  };
  expect(await sides()).toBe('left to right');
  await till.button('Manager').click();
  await till.button('common.otherLanguage').click();
  till.language = 'ar';
  await expect.poll(sides).toBe('right to left');

  await startOrder(till);
  await ringItem(till, water.nameAr);
  await payExactCash(till);
  await expect.poll(async () => (await lastOrder())?.status).toBe('paid');
  const order = await lastOrder();
  const draw = (nameAr) => {
    const named = { ...order, lines: [{ ...order.lines[0], nameAr }] };
    return renderer.render(receiptDocument(menu, 'ar', named), counter.record)[0];
  };
  const expected = draw(water.nameAr);
  await expect
    .poll(() => till.role('img', 'printing.preview.receipt').getAttribute('src'))
    .toBe(imageUri(expected));
  await till.button('payment.receipt.print').click();

  await printed(counter, 1);
  expect(dotsApart(counter.pages[0], expected)).toBeLessThan(SPARE_DOTS);
  expect(dotsApart(counter.pages[0], draw(null))).toBeGreaterThan(100);
  const nameColumns = columnsThatDiffer(expected, draw('شاي'));
  expect(nameColumns.length).toBeGreaterThan(0);
  expect(Math.min(...nameColumns)).toBeGreaterThan(expected.width / 2);
  expect(counter).toMatchObject({ drawerKicks: 1, strayCommands: 0 });
});

test('cash on the payment screen opens the drawer, and a card does not', async () => {
  const { shop, till, counter } = await openShop('counter');
  await startPaying(till, await placeOrder(shop, [[shop.items.burger]]));
  await chooseMethod(till, 'cardTerminal');
  await typeAmount(till, '1');
  await till.field('payment.reference').fill('SLIP 7');
  await take(till, 'cardTerminal', '1.000');
  await chooseMethod(till, 'cash');
  await take(till, 'cash', '1.000');
  await till.button('payment.receipt.print').click();
  await printed(counter, 1);
  expect(counter.drawerKicks).toBe(1);
});

test('with no printer, a receipt goes to the print dialog', async () => {
  const till = await stage.openTill(await stage.createShop());
  await startOrder(till);
  await ringItem(till, 'Water');
  await payExactCash(till);
  await till.button('payment.receipt.print').click();
  const picture = till.page.frameLocator('iframe[title=print]').locator('img');
  await expect
    .poll(() => picture.evaluate((image) => [image.naturalWidth, image.width]))
    .toEqual([576, expect.any(Number)]);
});

test('the grill is out of paper: the bar prints, a reload loses nothing, and the grill prints once', async () => {
  const { till, grill, bar, menu, lastOrder } = await openShop('grill', 'bar');
  grill.mode = 'paperOut';
  await sendDishes(till, 'Burger', 'Cola');
  await till.text('printing.causes.paper_out', { printer: 'Grill' }).waitFor();
  await till.button('common.retry').waitFor();
  await expect
    .poll(async () => (await lastOrder()).tickets.map((ticket) => ticket.printedAt !== null))
    .toEqual([false, true]);
  const order = await lastOrder();
  expect(
    dotsApart(bar.pages[0], renderer.render(ticketDocument(menu, 'en', lastTicket(order)), bar.record)[0]),
  ).toBeLessThan(SPARE_DOTS);

  // Through the bridge, a reload in the middle of a try would leave the job uncertain.
  await till.page.waitForResponse(/\/print\?/);
  await till.page.route(/\/status$/, (route) => route.abort());
  await till.text('printing.causes.bridge_unreachable').waitFor();
  await till.page.reload();
  await mark(till).waitFor();
  grill.mode = 'ready';
  await till.page.unrouteAll();
  await printed(grill, 1);
  await mark(till).waitFor({ state: 'hidden' });
  expect(bar.pages).toHaveLength(1);
});

test('a job that may have printed waits for a person, and can go to another printer as a reprint', async () => {
  const { till, grill, counter, menu, lastOrder } = await openShop('grill', 'counter');
  grill.mode = 'dropping';
  await sendDishes(till, 'Burger');
  await till.button('printing.review').click();
  await inSheet(till, 'printing.otherPrinter').click();
  await inSheet(till, 'printing.sendTo', { printer: 'Counter' }).click();
  await till.text('printing.allSettled').waitFor();
  const reprint = { ...ticketDocument(menu, 'en', lastTicket(await lastOrder())), reprint: true };
  expect(dotsApart(counter.pages[0], renderer.render(reprint, counter.record)[0])).toBeLessThan(SPARE_DOTS);
  expect(grill.pages).toHaveLength(1);
});

test('with the server down the till prints its tickets, and offers the receipt printer for the rest', async () => {
  const { till, bridge, grill, counter, lastOrder } = await openShop('grill', 'counter');
  await till.page.evaluate(() => navigator.serviceWorker.ready);
  await stage.server.stop();
  try {
    await bridge.stop();
    await bridge.start();
    await sendDishes(till, 'Burger', 'Cola');
    await printed(grill, 1);
    await leaveEditor(till);
    await mark(till).click();
    await inSheet(till, 'printing.stranded.onReceiptPrinter').click();
    await printed(counter, 1);
  } finally {
    await stage.server.start();
  }
  await expect
    .poll(async () => (await lastOrder())?.tickets.map((ticket) => ticket.printedAt !== null), {
      timeout: 60_000,
    })
    .toEqual([true, true]);
  expect([grill.pages.length, counter.pages.length]).toEqual([1, 1]);
});

test('offline with no printer, staff are told that the kitchen has not got the order', async () => {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop);
  await startOrder(till);
  await till.page.waitForFunction(() => navigator.serviceWorker.controller);
  await till.setOffline(true);
  await ringItem(till, 'Burger');
  await sendOrder(till);
  await mark(till).click();
  await till.text('printing.stranded.offline').waitFor();
  await till.button('printing.stranded.withDialog').click();
  await till.text('printing.allSettled').waitFor();
  await till.setOffline(false);
  const printedAt = async () =>
    (await shop.owner.get(`/orders?branchId=${shop.branch.id}`)).data[0]?.tickets[0]?.printedAt;
  await expect.poll(printedAt).toBeTypeOf('number');
});

test('a locked till prints for a browser with no bridge, and for the API', async () => {
  const { shop, till, grill } = await openShop('grill');
  await till.button('Manager').click();
  await till.button('auth.lock').click();
  const other = await stage.openTill(shop, { role: 'manager' });
  await sendDishes(other, 'Burger');
  await printed(grill, 1);
  await voidOrder(other);
  await printed(grill, 2);
  const lines = [{ itemId: shop.items.burger.id, qty: 1 }];
  const { id } = await shop.owner.post('/orders', {
    id: randomUUID(),
    branchId: shop.branch.id,
    type: 'pickup',
    lines,
  });
  await shop.owner.post(`/orders/${id}/send`);
  await expect.poll(async () => (await shop.owner.get(`/orders/${id}`)).tickets[0].printedAt).not.toBe(null);
  expect(grill.pages).toHaveLength(3);
});

test('a manager adds a label printer, pairs the bridge and prints a test page', async () => {
  const [labels, bridge] = await Promise.all(
    [startStandInPrinter({ protocol: 'tspl' }), startBridgeCommand()].map(closing),
  );
  const till = await stage.openTill(await stage.createShop(), { role: 'manager' });
  await openPrinterSettings(till);
  await till.button('printers.add').click();
  await till.field('printers.fields.name').fill('Cups');
  await till.field('printers.fields.ip').fill(labels.ip);
  await till.field('printers.fields.port').fill(String(labels.port));
  await till.role('radio', 'printers.roles.label').click();
  await till.role('radio', 'TSPL').click();
  await till.field('printers.fields.labelWidthMm').fill('40');
  await till.button('common.save').click();
  await till.button('printers.testPage').click();
  await till.text('errors.bridge_needed').waitFor();

  await pairBridge(till, bridge.code());
  await till.button('printers.testPage').click();
  await till.text('printers.test.sent', { printer: 'Cups' }).waitFor();
  expect(labels.pages).toMatchObject([{ width: 320, height: 240 }]);
  await bridge.stop();
  await till.text('printers.bridge.states.bridge_unreachable').waitFor();
});

describe('cloud-pos test-print', () => {
  test('prints a sample receipt, and names what is wrong when it cannot', async () => {
    const printer = await closing(startStandInPrinter());
    const address = `${printer.ip}:${printer.port}`;
    await stage.server.cli('test-print', address, '--lang', 'ar', '--width', '384');
    expect(printer).toMatchObject({ pages: [{ width: 384 }], strayCommands: 0, drawerKicks: 0 });
    printer.mode = 'paperOut';
    await expect(stage.server.cli('test-print', address)).rejects.toThrow('is out of paper');
    await expect(stage.server.cli('test-print', `${printer.ip}:99999`)).rejects.toThrow(
      "not a printer's address",
    );
  });
});
