import { id } from '@cloud-pos/core/fields';
import { refuse, Refusal } from '@cloud-pos/core/refusal';
import * as z from 'zod';
import { resolveCaller } from '../auth/tokens.js';
import { requireBranch, withinReach } from '../branches/reach.js';
import { acrossAccounts, db, inAccount } from '../db/index.js';
import { parseInput } from '../http/errors.js';
import { PEOPLE_AND_TERMINALS, requireFeature } from '../http/rules.js';
import { liveRows } from '../records/references.js';
import { now, perServer, runtime, withRuntime } from '../runtime.js';
import { hub } from './hub.js';

const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;
const GREET_WITHIN_MS = 10_000;
const PING_AFTER_MS = 30_000;
const DROP_AFTER_MS = 60_000;
const TOKENS_PER_QUERY = 5000;
const CLOSE = { refused: 4401, tryAgain: 1013 };

const greeting = z.object({ token: z.string().max(200), branchId: id.optional() });
const clients = perServer(() => new Set());

function parseJson(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

async function authorise(message) {
  const { token, branchId: named } = parseInput(greeting, message);
  const caller = await resolveCaller(token);
  if (caller.kind === 'releasedTerminal') refuse('terminal_released', 'This terminal was released.');
  if (!PEOPLE_AND_TERMINALS.includes(caller.kind)) refuse('forbidden', 'This token may not listen.');
  if (caller.kind === 'apiKey') requireFeature(caller, 'api');
  const branchId = named ?? caller.branchId;
  if (!branchId) return { caller };
  if (caller.branchId && caller.branchId !== branchId)
    refuse('forbidden', 'This terminal is in another branch.');
  await inAccount(caller.accountId, () => requireBranch(caller, branchId));
  return { caller, branchId };
}

const everyBranchId = async (caller) =>
  (await withinReach(liveRows('branches'), caller, 'id').select('id').execute()).map((branch) => branch.id);

/** Each branch counts its own cursor, so a socket that hears several is told whose event it is. */
const withBranchId = (branchId) => (text) => `{"branchId":"${branchId}",${text.slice(1)}`;

/** Serves one `/events` connection: `{token, branchId?}` in, then `ready` and the events out. */
export function acceptSocket(socket) {
  const server = runtime();
  const client = {
    socket,
    openedAt: performance.now(),
    heardAt: performance.now(),
    greeted: false,
    closed: false,
  };
  const leavings = [];
  const leave = () => leavings.splice(0).forEach((leaveBranch) => leaveBranch());

  // One that cannot keep up is dropped. It catches up from its cursor when it returns.
  function sendAll(texts) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
    for (const text of texts) socket.send(text);
  }
  const send = (message) => sendAll([JSON.stringify(message)]);

  client.close = (code, reason) => {
    leave();
    socket.close(code, reason);
  };

  async function join({ accountId }, branchId, onEvents, onReady = () => {}) {
    const listener = { send: onEvents, drop: () => client.close(CLOSE.tryAgain, 'resync') };
    leavings.push(await hub().join({ accountId, branchId }, listener, onReady));
  }

  async function joinEveryBranch(caller) {
    let isReady = false;
    for (const branchId of await everyBranchId(caller)) {
      await join(caller, branchId, (texts) => isReady && sendAll(texts.map(withBranchId(branchId))));
    }
    isReady = true;
    send({ type: 'ready' });
  }

  async function greet(message) {
    const { caller, branchId } = await authorise(message);
    await inAccount(caller.accountId, () =>
      branchId
        ? join(caller, branchId, sendAll, (position) => send({ type: 'ready', ...position }))
        : joinEveryBranch(caller),
    );
    if (client.closed) leave();
    Object.assign(client, { caller, branchId });
  }

  function refuseGreeting(error) {
    if (error instanceof Refusal) return client.close(CLOSE.refused, error.code);
    server.log.warn({ err: error }, 'Opening an event socket failed');
    return client.close(CLOSE.tryAgain, 'unavailable');
  }

  const everyClient = clients().add(client);
  socket.on('pong', () => (client.heardAt = performance.now()));
  socket.on('close', () => {
    client.closed = true;
    everyClient.delete(client);
    leave();
  });
  socket.on('message', (data) => {
    client.heardAt = performance.now();
    const message = parseJson(data);
    if (client.greeted) return client.caller && message?.type === 'ping' && send({ type: 'pong' });
    client.greeted = true;
    return withRuntime(server, () => greet(message)).catch(refuseGreeting);
  });
}

const sameAccount = (table, column) => (join) =>
  join.onRef(`${table}.accountId`, '=', 'tokens.accountId').onRef(`${table}.id`, '=', `tokens.${column}`);

const readTokens = (ids) =>
  db()
    .selectFrom('tokens')
    .leftJoin('staff', sameAccount('staff', 'staffId'))
    .leftJoin('terminals', sameAccount('terminals', 'terminalId'))
    .select(['tokens.id', 'kind', 'expiresAt', 'releasedAt', 'staff.role', 'branchIds'])
    .where('tokens.id', 'in', ids)
    .execute();

function mayStillListen(token, branchId) {
  if (!token || token.releasedAt !== null || (token.expiresAt ?? Infinity) <= now()) return false;
  return token.kind !== 'staff' || token.role === 'admin' || JSON.parse(token.branchIds).includes(branchId);
}

/** Closes the sockets whose token, staff member or terminal has been revoked, by any process. */
export async function closeRevokedSockets() {
  const listening = [...clients()].filter(({ caller }) => caller);
  while (listening.length > 0) {
    const some = listening.splice(0, TOKENS_PER_QUERY);
    const rows = await acrossAccounts(() => readTokens(some.map(({ caller }) => caller.tokenId)));
    const tokens = new Map(rows.map((row) => [row.id, row]));
    for (const { caller, branchId, close } of some) {
      if (!mayStillListen(tokens.get(caller.tokenId), branchId)) close(CLOSE.refused, 'unauthorized');
    }
  }
}

export function dropSilentSockets(nowMs = performance.now()) {
  for (const { socket, caller, openedAt, heardAt } of clients()) {
    if (nowMs - heardAt > DROP_AFTER_MS || (!caller && nowMs - openedAt > GREET_WITHIN_MS))
      socket.terminate();
    else if (nowMs - heardAt > PING_AFTER_MS) socket.ping();
  }
}
