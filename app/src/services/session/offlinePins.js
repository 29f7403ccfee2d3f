import { afterWrongPin, PIN_LOCKOUT, roleHas } from '@cloud-pos/core/access';
import { Refusal } from '@cloud-pos/core/refusal';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { newId } from '../ids';
import { serverNow } from '../till';
import { KEEPS_MANAGERS, readVault, removeVault, writeVault } from './verifierVault';

const VERIFIER_LIFETIME_MS = 14 * 86_400_000;

const keyOf = (terminalId) => `pins.${terminalId}`;
const refusal = (code, details) => Object.assign(new Refusal(code, 'The PIN was refused.'), { details });

async function openPins(terminalId, pin) {
  const { salt, holders, tries } = (await readVault(keyOf(terminalId))) ?? {
    salt: newId(),
    holders: [],
    tries: {},
  };
  const current = holders.filter(({ signedInAt }) => serverNow() - signedInAt < VERIFIER_LIFETIME_MS);
  const verifier = bytesToHex(hmac(sha256, utf8ToBytes(salt), utf8ToBytes(pin)));
  return {
    verifier,
    tries,
    holder: current.find((holder) => holder.verifier === verifier),
    others: current.filter((holder) => holder.verifier !== verifier),
    save: (changes) => writeVault(keyOf(terminalId), { salt, holders: current, tries, ...changes }),
  };
}

/** After the server accepted a PIN: lets its holder sign in offline for the next 14 days. */
export async function rememberPin(terminalId, pin, staff) {
  const { verifier, others, tries, save } = await openPins(terminalId, pin);
  const holders = others.filter((holder) => holder.staff.id !== staff.id);
  if (KEEPS_MANAGERS || !roleHas(staff.role, 'orders.approve'))
    holders.push({ verifier, staff, signedInAt: serverNow() });
  await save({ holders, tries: { ...tries, pinLockedUntil: 0 } });
}

/** After the server refused a PIN: pulling the cable must neither revive that PIN nor lift a lock. */
export async function notePinRefusal(terminalId, pin, { code, details }) {
  const { others, tries, save } = await openPins(terminalId, pin);
  if (code === 'pin_wrong') await save({ holders: others, tries: afterWrongPin(tries, serverNow()) });
  if (code === 'pin_locked') await save({ tries: { pinLockedUntil: serverNow() + details.retryAfterMs } });
}

export async function checkPinOffline(terminalId, pin) {
  const { holder, tries, save } = await openPins(terminalId, pin);
  const refuseIfLocked = ({ pinLockedUntil = 0 }) => {
    const retryAfterMs = pinLockedUntil - serverNow();
    if (retryAfterMs > 0) throw refusal('pin_locked', { retryAfterMs });
  };
  refuseIfLocked(tries);
  if (holder) return holder.staff;

  const counted = afterWrongPin(tries, serverNow());
  await save({ tries: counted });
  refuseIfLocked(counted);
  throw refusal('pin_unknown_offline', { triesLeft: PIN_LOCKOUT.maxTries - counted.wrongPins });
}

export const forgetPins = (terminalId) => removeVault(keyOf(terminalId));
