import { refuse, refuseField } from '@cloud-pos/core/refusal';
import { encryptSecret } from '../auth/secrets.js';
import { db } from '../db/index.js';
import { requireAllowedUrl } from '../outbound/addresses.js';
import { now } from '../runtime.js';
import { ERP_STREAMS } from './erpBatches.js';
import { healthOf } from './health.js';

export const findErpLink = () => db().selectFrom('erpLinks').selectAll().executeTakeFirst();

export async function describeErp() {
  const link = await findErpLink();
  if (!link) return { isSet: false };
  const waiting = {};
  for (const [key, stream] of Object.entries(ERP_STREAMS)) {
    waiting[key] = (
      await stream
        .count()
        .select((eb) => eb.fn.countAll().as('count'))
        .executeTakeFirst()
    ).count;
  }
  const { url, failures, nextPushAt } = link;
  return { isSet: true, url, waiting, failures, nextPushAt, isDue: nextPushAt <= now(), ...healthOf(link) };
}

export function storeErpLink(url, sealedSecret) {
  const link = { url, secret: sealedSecret, failures: 0, nextPushAt: now() };
  return db()
    .insertInto('erpLinks')
    .values(link)
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet(link))
    .execute();
}

export async function setErp({ url, secret }) {
  requireAllowedUrl(url);
  const stored = await findErpLink();
  // The stored secret is never sent to an address it was not given for.
  if (!secret && stored?.url !== url) refuseField('secret', 'required', 'A new address needs its secret.');
  await storeErpLink(url, secret ? encryptSecret(secret) : stored.secret);
  return describeErp();
}

export async function removeErp() {
  await db().deleteFrom('erpLinks').execute();
  return describeErp();
}

export async function pushSoon() {
  if (!(await findErpLink())) refuse('erp_not_set', 'No ERP is connected.');
  await db().updateTable('erpLinks').set({ nextPushAt: now() }).execute();
  return describeErp();
}
