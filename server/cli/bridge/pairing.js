import { randomInt, timingSafeEqual } from 'node:crypto';
import fs from 'node:fs';
import { refuse } from '@cloud-pos/core/refusal';
import { SECRET_DIGITS } from '@cloud-pos/printing/transports/bridge';
import { fingerprint } from '../../auth/secrets.js';

const WRONG_TRIES = 5;
const LOCK_MS = 60_000;
const SERVER_ANSWER_MS = 5000;

const newSecret = () => String(randomInt(10 ** SECRET_DIGITS)).padStart(SECRET_DIGITS, '0');
const same = (given, wanted) =>
  timingSafeEqual(Buffer.from(fingerprint(given)), Buffer.from(fingerprint(wanted)));

function readPairing(file) {
  try {
    return JSON.parse(fs.readFileSync(file, 'utf8'));
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    refuse(
      'bridge_file_unreadable',
      `Cannot read ${file} (${error.code ?? 'damaged'}). Delete it and pair again.`,
    );
  }
}

/** The branch's printers, or null if the server has withdrawn the token. Rejects if it does not answer. */
async function fetchPrinters({ serverUrl, token }) {
  const response = await fetch(`${serverUrl}/print-bridge/printers`, {
    headers: { authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(SERVER_ANSWER_MS),
  });
  // A sign-in page of the shop's network may answer too, and must not undo the pairing.
  const { data, code } = await response.json();
  if (response.status === 401 && code) return null;
  if (!Array.isArray(data)) throw new Error(`The server answered ${response.status}.`);
  return data;
}

/** Which app the bridge serves and which printers it may reach. Kept in `file`, for starts without internet. */
export function openPairing(file) {
  let pairing = readPairing(file);
  let secret = newSecret();
  let wrongTries = 0;
  let lockedUntil = 0;

  function keep(changed) {
    if (JSON.stringify(changed) === JSON.stringify(pairing)) return;
    fs.writeFileSync(`${file}.new`, JSON.stringify(changed), { mode: 0o600, flush: true });
    fs.renameSync(`${file}.new`, file);
    pairing = changed;
  }

  function checkSecret(given) {
    if (Date.now() < lockedUntil) refuse('bridge_locked', 'Too many wrong codes. Try again in a minute.');
    if (same(given, secret)) return;
    wrongTries += 1;
    if (wrongTries % WRONG_TRIES === 0) lockedUntil = Date.now() + LOCK_MS;
    refuse('bridge_code_wrong', 'That is not the code that the bridge shows.');
  }

  async function refresh() {
    const asked = pairing;
    // Without internet the last list stands.
    const printers = asked && (await fetchPrinters(asked).catch(() => asked.printers));
    if (pairing === asked) keep(printers && { ...asked, printers });
  }

  return {
    refresh,
    secret: () => secret,
    origin: () => pairing?.origin,

    async pair(given, { origin, serverUrl, token }) {
      checkSecret(given);
      const printers = await fetchPrinters({ serverUrl, token }).catch(() =>
        refuse('bridge_server_unreachable', `The bridge cannot reach ${serverUrl}.`),
      );
      if (!printers) refuse('bridge_unpaired', 'The server does not accept this token.');
      keep({ origin, serverUrl, token, printers });
      secret = newSecret();
    },

    requirePaired({ origin, token }) {
      if (!pairing || origin !== pairing.origin || !same(token, pairing.token)) {
        refuse('bridge_unpaired', 'The bridge is not paired with this app.');
      }
    },

    async requirePrinter({ ip, port }) {
      const isListed = () => pairing?.printers.some((printer) => printer.ip === ip && printer.port === port);
      if (!isListed()) await refresh();
      if (!isListed()) refuse('printer_unknown', `${ip}:${port} is not a printer of the paired branch.`);
    },
  };
}
