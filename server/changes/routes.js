import { refuse } from '@cloud-pos/core/refusal';
import { isPostgres } from '../db/index.js';
import { PUBLIC } from '../http/rules.js';
import { hub } from './hub.js';
import { acceptSocket, closeRevokedSockets, dropSilentSockets } from './sockets.js';

const WATCH_EVERY_MS = 1000;

export const statuses = { upgrade_required: 426 };

async function startRelay(databaseUrl) {
  const { createRelay } = await import('./relay.js');
  const relay = createRelay({ databaseUrl, onHead: hub().hear });
  hub().relayThrough(relay.tell);
  await relay.keepOpen();
  return relay;
}

/** Once a second, for as long as the server listens. */
function watchSockets(app, relay) {
  let timer;
  let watching = null;

  async function watch() {
    relay?.keepOpen();
    try {
      await closeRevokedSockets();
      await hub().poll();
    } catch (error) {
      app.log.debug({ err: error }, 'Checking the event sockets failed');
    }
  }

  function tick() {
    dropSilentSockets();
    watching ??= watch().finally(() => (watching = null));
  }

  app.addHook('onListen', async () => {
    timer = setInterval(() => app.run(tick), WATCH_EVERY_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await watching;
    await relay?.close();
  });
}

export async function routes(app) {
  watchSockets(app, isPostgres() ? await startRelay(app.runtime.config.databaseUrl) : null);

  app.route({
    method: 'GET',
    url: '/events',
    rule: PUBLIC,
    schema: {
      summary: "Listen to a branch's changes",
      description:
        'A WebSocket. Send `{token}`. A token with no terminal hears every branch, unless `branchId` names one. ' +
        'The answer is `{type: "ready"}`, then `{type, cursor, ...}` for each event.',
    },
    handler: async () => refuse('upgrade_required', 'This route is a WebSocket.'),
    wsHandler: (socket) => app.run(() => acceptSocket(socket)),
  });
}
