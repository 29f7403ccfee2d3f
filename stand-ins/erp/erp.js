import Fastify from 'fastify';

/** What the next push meets. `hang` stores nothing and `lostReply` everything; neither is answered. */
const OUTCOMES = ['accepted', 'failed', 'hang', 'lostReply'];

/** An ERP on loopback that follows docs/integrations.md. It books each id once. */
export async function startStandInErp({ secret = 'stand-in-secret' } = {}) {
  const books = { movements: new Map(), sales: new Map() };
  const outcomes = [];
  const app = Fastify({ forceCloseConnections: true, bodyLimit: 64 * 1024 * 1024 });

  const erp = {
    secret,
    pushCount: 0,
    /** Records for which this returns false are not acknowledged. */
    takes: () => true,
    next: (...coming) => outcomes.push(...coming),
    movements: () => [...books.movements.values()],
    sales: () => [...books.sales.values()],
    close: () => app.close(),
  };

  function book(batch) {
    return Object.entries(books).flatMap(([kind, booked]) =>
      batch[kind].filter(erp.takes).map((record) => {
        if (!booked.has(record.id)) booked.set(record.id, record);
        return record.id;
      }),
    );
  }

  app.post('/', async ({ headers, body }, reply) => {
    if (headers.authorization !== `Bearer ${secret}`)
      return reply.code(401).send({ message: 'Wrong secret.' });
    erp.pushCount += 1;
    const outcome = outcomes.shift() ?? 'accepted';
    if (outcome === 'failed') return reply.code(500).send({ message: 'The stand-in was told to fail.' });
    if (outcome === 'hang') return new Promise(() => {});
    const accepted = book(body);
    if (outcome === 'lostReply') return reply.hijack().raw.destroy();
    return { accepted };
  });

  const nextBody = { type: 'object', required: ['outcome'], properties: { outcome: { enum: OUTCOMES } } };
  app.post('/next', { schema: { body: nextBody } }, ({ body }) => ({ waiting: erp.next(body.outcome) }));
  app.get('/movements', () => ({ data: erp.movements() }));
  app.get('/sales', () => ({ data: erp.sales() }));

  return Object.assign(erp, { url: await app.listen({ host: '127.0.0.1', port: 0 }) });
}
