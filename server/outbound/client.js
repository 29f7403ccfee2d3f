import dns from 'node:dns';
import { perServer, runtime } from '../runtime.js';
import { isPrivateLiteral, isPublicAddress } from './addresses.js';

const MAX_ANSWER_BYTES = 256 * 1024;
const CONNECT_TIMEOUT_MS = 5000;

/**
 * `code` is address_private, unreachable, timeout, connection_lost or answer_too_large.
 * `wasSent` is false only when the other side cannot have seen the request.
 */
export class OutboundError extends Error {
  constructor(code, message, wasSent) {
    super(message);
    Object.assign(this, { name: 'OutboundError', code, wasSent });
  }
}

const privateAddress = (hostname) =>
  new OutboundError('address_private', `${hostname} is a private or loopback address.`, false);

/** The socket connects to the very addresses judged here, so a name cannot change its answer in between. */
function lookUpPublic(hostname, options, callback) {
  dns.lookup(hostname, { ...options, all: true }, (error, found) => {
    if (error) callback(error);
    else if (!found.every(({ address }) => isPublicAddress(address))) callback(privateAddress(hostname));
    else if (options.all) callback(null, found);
    else callback(null, found[0].address, found[0].family);
  });
}

const guardedAgent = perServer(async () => {
  const isGuarded = !runtime().config.allowPrivateHosts;
  const { Agent, buildConnector } = await import('undici');
  const openSocket = buildConnector({
    timeout: CONNECT_TIMEOUT_MS,
    ...(isGuarded && { lookup: lookUpPublic }),
  });
  function connect(target, callback) {
    // A socket does not look up a host that is already an address.
    if (isGuarded && isPrivateLiteral(target.hostname)) return callback(privateAddress(target.hostname));
    openSocket(target, (error, socket) => {
      if (!error || error instanceof OutboundError) return callback(error, socket);
      const message = `Cannot connect to ${target.hostname} (${error.code ?? error.message}).`;
      callback(new OutboundError('unreachable', message, false));
    });
  }
  // No keep-alive: a request written to a socket that had just gone stale would have an unknown outcome.
  return new Agent({ connect, pipelining: 0, maxResponseSize: MAX_ANSWER_BYTES });
});

function parseAnswer(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * The one way to call an address that an account typed in. Sends `body` as JSON and follows no redirect.
 * Answers `{status, body}` for any HTTP status, with a null body if it is not JSON, or throws an OutboundError.
 */
export async function callOutside(url, { method = 'POST', headers, body, timeoutMs = 10_000 } = {}) {
  const agent = await guardedAgent();
  const { origin, pathname, search } = new URL(url);
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const answer = await agent.request({
      origin,
      path: pathname + search,
      method,
      signal,
      headers: {
        accept: 'application/json',
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
    return { status: answer.statusCode, body: parseAnswer(await answer.body.text()) };
  } catch (error) {
    if (error instanceof OutboundError) throw error;
    if (signal.aborted) throw new OutboundError('timeout', `No answer within ${timeoutMs} ms.`, true);
    if (error.code === 'UND_ERR_RES_EXCEEDED_MAX_SIZE') {
      throw new OutboundError('answer_too_large', `The answer is over ${MAX_ANSWER_BYTES} bytes.`, true);
    }
    throw new OutboundError(
      'connection_lost',
      `The connection broke (${error.code ?? error.message}).`,
      true,
    );
  }
}
