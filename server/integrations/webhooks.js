import { randomBytes, randomUUID } from 'node:crypto';
import { refuse } from '@cloud-pos/core/refusal';
import { encryptSecret } from '../auth/secrets.js';
import { db } from '../db/index.js';
import { now } from '../runtime.js';
import { createOnce } from './createOnce.js';
import { healthOf } from './health.js';

/** Time for the sender to switch over without losing an order. */
const OLD_SECRET_LASTS_MS = 24 * 3_600_000;

const newSecret = () => `whsec_${randomBytes(32).toString('base64')}`;
const orRefuse = (row) => row ?? refuse('not_found', 'There is no such webhook.');

const present = ({ id, name, source, address, previousSecretUntil, createdAt, ...row }) => ({
  ...{ id, name, source, createdAt, ...healthOf(row) },
  path: `/hooks/${address}`,
  previousSecretUntil: previousSecretUntil > now() ? previousSecretUntil : null,
});

export const listWebhooks = async () =>
  (await db().selectFrom('webhooks').selectAll().orderBy('createdAt').execute()).map(present);

export async function createWebhook(fields) {
  const { id, secret } = await createOnce('webhooks', fields, () => {
    const issued = newSecret();
    return {
      secret: issued,
      columns: { source: fields.source, address: randomUUID(), secret: encryptSecret(issued) },
    };
  });
  return { ...(await listWebhooks()).find((webhook) => webhook.id === id), secret };
}

/** With `endOldSecret`, for a secret that has leaked, the old one stops at once. */
export async function rotateSecret(id, { endOldSecret }) {
  const secret = newSecret();
  const row = await db()
    .updateTable('webhooks')
    .set((eb) => ({
      secret: encryptSecret(secret),
      previousSecret: endOldSecret ? null : eb.ref('secret'),
      previousSecretUntil: endOldSecret ? null : now() + OLD_SECRET_LASTS_MS,
    }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return { ...present(orRefuse(row)), secret };
}

export const removeWebhook = async (id) =>
  orRefuse(await db().deleteFrom('webhooks').where('id', '=', id).returning('id').executeTakeFirst());
