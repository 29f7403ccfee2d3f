import path from 'node:path';
import cors from '@fastify/cors';
import { Refusal, refuse } from '@cloud-pos/core/refusal';
import { createNodeTransport } from '@cloud-pos/printing/node';
import { formatPairingCode } from '@cloud-pos/printing/transports/bridge';
import Fastify from 'fastify';
import * as z from 'zod';
import { openPairing } from './pairing.js';

const REFRESH_MS = 60_000;
// Fourteen metres of 80 mm paper.
const MAX_JOB_BYTES = 8 * 1024 * 1024;

const pairSchema = z.object({
  secret: z.string().max(32),
  serverUrl: z.url({ protocol: /^https?$/ }).max(300),
});
const printerSchema = z.object({
  ip: z.string().max(253),
  port: z.coerce.number().int(),
  protocol: z.enum(['escpos', 'tspl']),
});

const callerOf = ({ headers }) => ({
  origin: headers.origin ?? null,
  token: headers.authorization?.replace(/^Bearer /, '') ?? '',
});

function answerError(error, request, reply) {
  if (error instanceof Refusal) return reply.code(403).send({ code: error.code, message: error.message });
  const status = error instanceof z.ZodError ? 400 : (error.statusCode ?? 500);
  if (status === 500) console.error(error);
  return reply
    .code(status)
    .send({ code: status === 500 ? 'server_error' : 'invalid_input', message: error.message });
}

/** Lets one paired browser on this computer print to its branch's printers. */
export async function startBridge({ port, dataDir, onPaired = () => {} }) {
  const pairing = openPairing(path.join(dataDir, 'print-bridge.json'));
  const transport = createNodeTransport();
  const app = Fastify({ bodyLimit: 4096 });
  const pairingCode = () => formatPairingCode(app.server.address().port, pairing.secret());
  const onRequest = async (request) => pairing.requirePaired(callerOf(request));

  app.setErrorHandler(answerError);
  app.addHook('onRequest', async (request, reply) => {
    // A site that points its own name at this computer still sends that name.
    if (request.hostname !== '127.0.0.1') refuse('forbidden', 'Call the bridge as 127.0.0.1.');
    reply.header('access-control-allow-private-network', 'true');
  });
  // Any page may read a refusal. What keeps it out is the code, and after that the token and origin.
  await app.register(cors, { origin: true, maxAge: 7200 });
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  app.post('/pair', async (request) => {
    const { secret, serverUrl } = pairSchema.parse(request.body);
    await pairing.pair(secret, { ...callerOf(request), serverUrl });
    onPaired(pairing.origin(), pairingCode());
    return {};
  });

  app.get('/status', { onRequest }, async () => ({}));

  app.post('/print', { onRequest, bodyLimit: MAX_JOB_BYTES }, async (request) => {
    const printer = printerSchema.parse(request.query);
    const bytes = z.instanceof(Uint8Array).parse(request.body);
    await pairing.requirePrinter(printer);
    return transport.print({ printer, bytes });
  });

  await app.listen({ host: '127.0.0.1', port }).catch((error) => {
    refuse('port_taken', `Cannot listen on port ${port} (${error.code}). Is a bridge already running?`);
  });
  const refresh = () => pairing.refresh().catch((error) => console.error(error.message));
  const timer = setInterval(refresh, REFRESH_MS);
  const firstRefresh = refresh();

  return {
    port: app.server.address().port,
    pairingCode,
    pairedOrigin: pairing.origin,
    refresh,
    async close() {
      clearInterval(timer);
      await Promise.all([firstRefresh, app.close()]);
    },
  };
}
