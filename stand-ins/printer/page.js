import { readFileSync } from 'node:fs';
import Fastify from 'fastify';
import { toPng } from './picture.js';
import { MODES } from './printer.js';

const SHOWN_PAGES = 12;

/** A page on loopback that shows what each stand-in printer has printed, with a switch for its faults. */
export async function startPrinterPage(printers, currentNote) {
  const app = Fastify({ forceCloseConnections: true });
  const html = readFileSync(new URL('page.html', import.meta.url));

  app.get('/', (request, reply) => reply.type('text/html; charset=utf-8').send(html));

  app.get('/printers', () => ({
    modes: MODES,
    note: currentNote(),
    data: printers.map(({ name, ip, port, mode, drawerKicks, buzzes, pages }) => ({
      name,
      address: `${ip}:${port}`,
      mode,
      drawerKicks,
      buzzes,
      pages: pages.slice(-SHOWN_PAGES).map((page) => page.number),
    })),
  }));

  app.get('/printers/:index/pages/:number', async ({ params }, reply) => {
    const page = printers[Number(params.index)]?.pages.find(({ number }) => number === Number(params.number));
    return page ? reply.type('image/png').send(await toPng(page)) : reply.callNotFound();
  });

  const body = { type: 'object', required: ['mode'], properties: { mode: { enum: MODES } } };
  app.put('/printers/:index', { schema: { body } }, (request, reply) => {
    const printer = printers[Number(request.params.index)];
    if (!printer) return reply.callNotFound();
    printer.mode = request.body.mode;
    return reply.code(204).send();
  });

  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
