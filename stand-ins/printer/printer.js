import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { decodeEscpos, decodeTspl } from './decode.js';

/**
 * `silent` prints but never answers. `dropping` prints a page and then loses the connection.
 * `runningOut` is ready until the next page starts, and then out of paper.
 */
export const MODES = [
  'ready',
  'offline',
  'paperOut',
  'coverOpen',
  'silent',
  'slow',
  'dropping',
  'runningOut',
];

const PROTOCOLS = {
  escpos: { decode: decodeEscpos, status: { ready: 0x12, paperOut: 0x32, coverOpen: 0x16 } },
  tspl: { decode: decodeTspl, status: { ready: 0x00, paperOut: 0x04, coverOpen: 0x01 } },
};
const MAX_PAGES = 1000;

/** A network printer on loopback. Set `mode` to play a fault from the next connection on; read `pages` for what came out. */
export async function startStandInPrinter({ name = 'Printer', protocol = 'escpos', slowMs = 2000 } = {}) {
  const { decode, status } = PROTOCOLS[protocol];
  const printer = {
    name,
    mode: 'ready',
    pages: [],
    connections: 0,
    drawerKicks: 0,
    buzzes: 0,
    strayCommands: 0,
  };
  let pageCount = 0;
  let current = null;

  async function perform(action, socket, job) {
    const { bands } = job;
    if (action.type === 'image' && job.mode === 'runningOut') printer.mode = job.mode = 'paperOut';
    const answer = (byte) => job.mode !== 'silent' && socket.writable && socket.write(Buffer.of(byte));
    if (action.type === 'statusQuery') answer(status[job.mode] ?? status.ready);
    else if (job.mode === 'paperOut' || job.mode === 'coverOpen') return;
    else if (action.type === 'doneQuery') answer(0);
    else if (action.type === 'image') bands.push(action);
    else if (action.type === 'drawer') printer.drawerKicks += 1;
    else if (action.type === 'buzzer') printer.buzzes += 1;
    else if (action.type === 'stray') printer.strayCommands += 1;
    else if (action.type === 'cut' && bands.length > 0) {
      if (job.mode === 'slow') await pause(slowMs);
      const { rowBytes } = bands[0];
      const data = Buffer.concat(bands.splice(0).map((band) => band.dots));
      pageCount += 1;
      printer.pages.push({
        number: pageCount,
        width: rowBytes * 8,
        height: data.length / rowBytes,
        rowBytes,
        data,
      });
      if (printer.pages.length > MAX_PAGES) printer.pages.shift();
      server.emit('page');
      if (job.mode === 'dropping') socket.resetAndDestroy();
    }
  }

  async function serve(socket) {
    const job = { mode: printer.mode, bands: [] };
    let unread = Buffer.alloc(0);
    for await (const chunk of socket) {
      unread = Buffer.concat([unread, chunk]);
      for (let action; unread.length > 0 && !socket.destroyed && (action = decode(unread));) {
        unread = unread.subarray(action.length);
        await perform(action, socket, job);
      }
    }
  }

  const server = createServer({ allowHalfOpen: true }, (socket) => {
    socket.on('error', () => {});
    printer.connections += 1;
    // Like the real thing, it takes one connection at a time.
    if (printer.mode === 'offline' || current) return socket.resetAndDestroy();
    current = socket;
    const release = () => (current = null);
    serve(socket).then(release, release);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(printer, {
    ip: '127.0.0.1',
    port: server.address().port,
    nextPage: () => once(server, 'page'),
    close() {
      current?.destroy();
      return new Promise((resolve) => server.close(resolve));
    },
  });
}
