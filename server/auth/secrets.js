import { createCipheriv, createDecipheriv, createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { refuse } from '@cloud-pos/core/refusal';
import { currentAccountId } from '../db/index.js';
import { perServer, runtime } from '../runtime.js';

const CIPHER = 'aes-256-gcm';
const keyFor = (purpose) =>
  perServer(() => Buffer.from(hkdfSync('sha256', runtime().config.secretKey, '', purpose, 32)));
const fingerprintKey = keyFor('fingerprints');
const storageKey = keyFor('stored secrets');

export const randomSecret = () => randomBytes(32).toString('base64url');
export const fingerprint = (text) => createHash('sha256').update(text).digest('base64url');

/** For text too short to survive a plain hash, such as a PIN. Its key is kept outside the database. */
export const keyedFingerprint = (text) =>
  createHmac('sha256', fingerprintKey()).update(`${currentAccountId()}:${text}`).digest('base64url');

const keyMark = keyFor('key mark');

/** Starts every stored PIN, so that one saved under another SECRET_KEY can be told from a wrong one. */
export const pinPrefix = () => `${keyMark().toString('hex', 0, 4)}.`;
export const hashPin = (pin) => pinPrefix() + keyedFingerprint(pin);

// One password can be typed as different code points on different keyboards.
export const hashPassword = async (password) =>
  (await import('@node-rs/argon2')).hash(password.normalize('NFKC'));
export const passwordMatches = async (passwordHash, password) =>
  (await import('@node-rs/argon2')).verify(passwordHash, password.normalize('NFKC'));

export function encryptSecret(secret) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, storageKey(), nonce);
  const sealed = Buffer.concat([cipher.update(secret, 'utf8'), cipher.final()]);
  return [nonce, cipher.getAuthTag(), sealed].map((part) => part.toString('base64url')).join('.');
}

export function decryptSecret(stored) {
  const [nonce, tag, sealed] = stored.split('.').map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(CIPHER, storageKey(), nonce).setAuthTag(tag);
  try {
    return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
  } catch {
    refuse('secret_unreadable', 'This secret was saved under another SECRET_KEY. Enter it again.');
  }
}
