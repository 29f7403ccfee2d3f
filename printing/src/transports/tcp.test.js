import { EventEmitter } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startStandInPrinter } from '../../../stand-ins/printer/printer.js';
import { ticketDocument } from '../documents/index.js';
import { createBitmap } from '../dots/bitmap.js';
import { createNodeRenderer, createNodeTransport } from '../node.js';
import { escpos } from '../protocols/escpos.js';
import { advanceSample, SAMPLE_SHOP, sampleOrder } from '../samples.js';
import { AT, dotsApart, everyDocument, lastTicket, printerRecord } from '../testing/documents.js';
import { createTcpTransport } from './tcp.js';

const renderer = createNodeRenderer();
const documents = everyDocument('ar');
const PATIENT = { connectMs: 30_000, statusMs: 30_000 };

async function setUp({ mode = 'ready', deadlines = PATIENT, slowMs, ...fields } = {}) {
  const device = Object.assign(await startStandInPrinter({ protocol: fields.protocol, slowMs }), { mode });
  onTestFinished(device.close);
  const printer = printerRecord({ ip: device.ip, port: device.port, ...fields });
  const send = (bytes, beforeSending) =>
    createNodeTransport(deadlines).print({ printer, bytes, beforeSending });
  return { device, printer, send, print: (document, hook) => send(renderer.encode(document, printer), hook) };
}

describe('what reaches the paper', () => {
  test.each([384, 512, 576])(
    'a receipt arrives whole at %i dots, with the drawer shut',
    async (widthDots) => {
      const { device, printer, print } = await setUp({ widthDots, drawer: true });
      expect(await print(documents.receipt)).toEqual({ outcome: 'confirmed' });
      expect(device).toMatchObject({
        pages: [{ width: widthDots }],
        drawerKicks: 0,
        buzzes: 0,
        strayCommands: 0,
      });
      expect(dotsApart(device.pages[0], renderer.render(documents.receipt, printer)[0])).toBeLessThan(10);
    },
  );

  test('TSPL labels arrive black on white, one for each unit', async () => {
    const { device, printer, print } = await setUp({ role: 'label', protocol: 'tspl' });
    expect(await print(documents.label)).toEqual({ outcome: 'sent' });
    const drawn = renderer.render(documents.label, printer);
    await expect.poll(() => device.pages.length).toBe(4);
    device.pages.forEach((page, index) => expect(dotsApart(page, drawn[index])).toBeLessThan(10));
    expect(device.strayCommands).toBe(0);
  });

  test('an order note that holds ESC or GS bytes leaves the drawer shut', async () => {
    const { device, print } = await setUp();
    const note = 'No ice\x1b\x70\x00\x32\xfa\x1d\x56\x42\x00\x10\x14\x01\x00\x01';
    const order = advanceSample(sampleOrder(AT, { note }), {
      type: 'order.send',
      data: { lineIds: ['cola'] },
    });
    await print(ticketDocument(SAMPLE_SHOP, 'en', lastTicket(order)));
    expect(device).toMatchObject({ pages: [{ number: 1 }], drawerKicks: 0, strayCommands: 0 });
  });

  test('dots that spell a real-time command change by one dot each', async () => {
    const { device, send } = await setUp();
    const page = createBitmap(64, 100);
    page.data.set([0x10, 0x04, 0x10, 0x10, 0x05, 0, 0, 0x10, 0x14, 1, 0, 1]);
    await send(escpos.encode([page], {}));
    expect(device.strayCommands).toBe(0);
    expect(dotsApart(device.pages[0], page)).toBe(3);
  });

  test.each(['generic', 'epson'])('the %s buzzer sounds once', async (buzzer) => {
    const { device, print } = await setUp({ buzzer });
    await print(documents.ticket);
    expect(device).toMatchObject({ buzzes: 1, strayCommands: 0 });
  });

  test('the drawer opens without using paper', async () => {
    const { device, send } = await setUp();
    await send(escpos.drawerKick);
    expect(device).toMatchObject({ drawerKicks: 1, pages: [] });
  });
});

describe('outcomes', () => {
  test.each([
    ['escpos', 'offline', 'unreachable'],
    ['escpos', 'paperOut', 'paper_out'],
    ['escpos', 'coverOpen', 'cover_open'],
    ['tspl', 'paperOut', 'paper_out'],
    ['tspl', 'coverOpen', 'cover_open'],
  ])('%s, %s: nothing is sent, and the cause is %s', async (protocol, mode, cause) => {
    const { print } = await setUp({ protocol, mode, role: 'label' });
    const result = await print(documents.label, () => expect.unreachable('about to send'));
    expect(result).toEqual({ outcome: 'notSent', cause });
  });

  test('a silent printer gets the job anyway', async () => {
    const { device, print } = await setUp({ mode: 'silent', deadlines: { ...PATIENT, statusMs: 50 } });
    expect(await print(documents.ticket)).toEqual({ outcome: 'sent' });
    await expect.poll(() => device.pages.length).toBe(1);
  });

  test('a slow printer is waited for', async () => {
    const { device, print } = await setUp({ mode: 'slow', slowMs: 300 });
    expect(await print(documents.ticket)).toEqual({ outcome: 'confirmed' });
    expect(device.pages).toHaveLength(1);
  });

  test('a connection lost during the job is uncertain', async () => {
    const { print } = await setUp({ mode: 'dropping' });
    expect(await print(documents.ticket)).toEqual({ outcome: 'uncertain', cause: 'interrupted' });
  });

  test('paper that runs out during the job is uncertain, and named', async () => {
    const { print } = await setUp({ mode: 'runningOut', deadlines: { ...PATIENT, jobMs: 0 } });
    const result = await print(documents.test);
    expect(result).toEqual({ outcome: 'uncertain', cause: 'paper_out' });
  });

  test('a printer that reports its status but never that it is done is not left uncertain', async () => {
    const server = createServer((socket) =>
      socket.once('data', () => socket.write(Buffer.of(0x12))).resume(),
    );
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    onTestFinished(() => server.close());
    const printer = printerRecord({ ip: '127.0.0.1', port: server.address().port });
    const transport = createNodeTransport({ ...PATIENT, statusMs: 200 });
    expect(await transport.print({ printer, bytes: escpos.drawerKick })).toEqual({ outcome: 'sent' });
  });
});

test('a socket is never destroyed before it connects, which crashes React Native', async () => {
  const socket = Object.assign(new EventEmitter(), { destroy: vi.fn() });
  const transport = createTcpTransport(() => socket, { connectMs: 1 });
  expect(await transport.print({ printer: printerRecord() })).toEqual({
    outcome: 'notSent',
    cause: 'unreachable',
  });
  expect(socket.destroy).not.toHaveBeenCalled();
  socket.emit('connect');
  expect(socket.destroy).toHaveBeenCalledOnce();
});
