import { refuseField } from '@cloud-pos/core/refusal';
import { asciiDigits } from '@cloud-pos/core/text';
import { notSent, uncertain } from './outcomes.js';

export const SECRET_DIGITS = 8;
const ANSWER_MS = 15_000;
// Longer than the bridge itself waits for a printer.
const JOB_MS = 180_000;

/** A pairing code starts with the bridge's port, so that there is one thing to type. */
export const formatPairingCode = (port, secret) => `${port}-${secret.slice(0, 4)}-${secret.slice(4)}`;

export function parsePairingCode(text) {
  const digits = asciiDigits(text).replace(/[\s\p{Pd}]/gu, '');
  const port = Number(digits.slice(0, -SECRET_DIGITS));
  if (!/^\d+$/.test(digits) || port < 1024 || port > 65_535) {
    refuseField('code', 'bridge_code_invalid', 'A pairing code looks like 9123-0000-0000.');
  }
  return { port, secret: digits.slice(-SECRET_DIGITS) };
}

/** Resolves with the bridge's JSON answer and whether it said yes, or with null if it did not answer. */
async function callBridge({ port, token }, path, { type, body, timeoutMs = ANSWER_MS } = {}) {
  try {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, ...(type && { 'content-type': type }) },
      body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { ok: response.ok, ...(await response.json()) };
  } catch {
    return null;
  }
}

/** `token` is the server's bridge token, which the bridge reads the printers with and knows the app by. */
export async function pairWithBridge({ port, secret }, { token, serverUrl }) {
  const body = JSON.stringify({ secret, serverUrl });
  const answer = await callBridge({ port, token }, '/pair', { type: 'application/json', body });
  if (!answer) refuseField('code', 'bridge_unreachable', 'The print bridge is not running on this computer.');
  if (!answer.ok) refuseField('code', answer.code, answer.message);
  return { port, token };
}

/** Null if the bridge is ready, or else what is wrong with it. */
export async function bridgeFault(pairing) {
  const answer = pairing ? await callBridge(pairing, '/status') : { ok: false };
  if (answer?.ok) return null;
  return answer ? 'bridge_unpaired' : 'bridge_unreachable';
}

/** For browsers, which cannot open a socket: `cloud-pos bridge` on the same computer does it for them. */
export const createBridgeTransport = (currentPairing) => ({
  async print({ printer, bytes, beforeSending }) {
    const pairing = currentPairing();
    // A browser does not say how far a failed request got, so a bridge that is down is found out first.
    const fault = await bridgeFault(pairing);
    if (fault) return notSent(fault);
    await beforeSending?.();
    const query = new URLSearchParams({ ip: printer.ip, port: printer.port, protocol: printer.protocol });
    const job = { type: 'application/octet-stream', body: bytes, timeoutMs: JOB_MS };
    const answer = await callBridge(pairing, `/print?${query}`, job);
    if (!answer) return uncertain('interrupted');
    return answer.ok ? { outcome: answer.outcome, cause: answer.cause } : notSent('bridge_refused');
  },
});
