import Fastify from 'fastify';

/**
 * What the next new charge or refund meets. `timeout` is never answered and moves no money; `lostReply` moves
 * it and is never answered; `pending` waits for the guest; `delayed` is stuck on its way until `release()`.
 */
const OUTCOMES = ['captured', 'declined', 'timeout', 'lostReply', 'pending', 'delayed'];

const noAnswer = () => new Promise(() => {});

/** A card gateway on loopback that follows docs/gateway.md and moves no real money. */
export async function startStandInGateway({ secret = 'stand-in-secret', port = 0, captured = [] } = {}) {
  const charges = new Map(captured.map((charge) => [charge.id, { ...charge, status: 'captured' }]));
  const refunds = new Map();
  const outcomes = [];
  const delayed = [];
  const app = Fastify({ forceCloseConnections: true });

  const having = (status, records) => [...records.values()].filter((record) => record.status === status);

  /** An id is decided once; a repeat gets the stored answer. */
  async function decideOnce(records, request, statusFor) {
    if (records.has(request.id)) return records.get(request.id);
    const outcome = outcomes.shift() ?? 'captured';
    if (outcome === 'timeout') return noAnswer();
    const decide = () => {
      const record = { ...request, status: statusFor(outcome), reference: `SI-${records.size + 1}` };
      if (!records.has(request.id)) records.set(request.id, record);
      return records.get(request.id);
    };
    if (outcome === 'delayed') return new Promise((resolve) => delayed.push(() => resolve(decide())));
    const record = decide();
    return outcome === 'lostReply' ? noAnswer() : record;
  }

  function fitsCharge({ chargeId, amount, currency }) {
    const charge = charges.get(chargeId);
    const earlier = having('refunded', refunds).filter((refund) => refund.chargeId === chargeId);
    const total = earlier.reduce((sum, refund) => sum + refund.amount, amount);
    return charge?.status === 'captured' && charge.currency === currency && total <= charge.amount;
  }

  const gateway = {
    secret,
    next: (...coming) => outcomes.push(...coming),
    charges: () => having('captured', charges),
    refunds: () => having('refunded', refunds),
    delayedCount: () => delayed.length,
    /** Lets delayed requests arrive, and has waiting guests pay. */
    release() {
      for (const charge of having('pending', charges)) charge.status = 'captured';
      for (const arrive of delayed.splice(0)) arrive();
    },
    close: () => app.close(),
  };

  const signedIn = {
    async onRequest({ headers }, reply) {
      if (headers.authorization !== `Bearer ${secret}`)
        await reply.code(401).send({ message: 'Wrong secret.' });
    },
  };
  app.post('/charges', signedIn, ({ body }) =>
    decideOnce(charges, body, (outcome) =>
      ['declined', 'pending'].includes(outcome) ? outcome : 'captured',
    ),
  );
  app.get('/charges/:id', signedIn, ({ params: { id } }) => charges.get(id) ?? { id, status: 'unknown' });
  app.post('/charges/:id/cancel', signedIn, ({ params: { id } }) => {
    const known = charges.get(id);
    if (!known || known.status === 'pending') charges.set(id, { id, status: 'cancelled' });
    return charges.get(id);
  });
  app.post('/refunds', signedIn, ({ body }) =>
    decideOnce(refunds, body, (outcome) =>
      outcome !== 'declined' && fitsCharge(body) ? 'refunded' : 'declined',
    ),
  );

  const nextBody = { type: 'object', required: ['outcome'], properties: { outcome: { enum: OUTCOMES } } };
  app.post('/next', { schema: { body: nextBody } }, ({ body }) => ({ waiting: gateway.next(body.outcome) }));
  app.post('/release', () => gateway.release() ?? {});
  app.get('/charges', () => ({ data: gateway.charges() }));
  app.get('/refunds', () => ({ data: gateway.refunds() }));

  return Object.assign(gateway, { url: await app.listen({ host: '127.0.0.1', port }) });
}
