import { randomUUID } from 'node:crypto';
import { refuse, refuseField } from '@cloud-pos/core/refusal';
import { encryptSecret } from '../auth/secrets.js';
import { db } from '../db/index.js';
import { announceMenuChange } from '../menu/version.js';
import { inBranch } from '../orders/execute.js';
import { requireAllowedUrl } from '../outbound/addresses.js';
import { askChargeStatus } from './gatewayClient.js';

export const findGateway = (branchId) =>
  db().selectFrom('gateways').selectAll().where('branchId', '=', branchId).executeTakeFirst();

export async function describeGateway(branchId) {
  const gateway = await findGateway(branchId);
  return {
    isSet: Boolean(gateway),
    url: gateway?.url ?? null,
    timeoutSeconds: gateway?.timeoutSeconds ?? null,
  };
}

/** Another gateway would say of an unconfirmed charge that it never happened, and the guest would pay again. */
async function requireNothingInFlight(branchId) {
  for (const table of ['payments', 'refundTenders']) {
    const pending = db()
      .selectFrom(table)
      .select('id')
      .where((eb) => eb.and({ branchId, status: 'pending' }));
    if (await pending.limit(1).executeTakeFirst()) {
      refuse('gateway_busy', 'Settle the unconfirmed card payments and refunds of this branch first.');
    }
  }
}

/** Replaces the branch's gateway, or with null removes it. */
export const storeGateway = (branchId, gateway) =>
  inBranch(branchId, async () => {
    await db().deleteFrom('gateways').where('branchId', '=', branchId).execute();
    if (gateway) {
      await db()
        .insertInto('gateways')
        .values({ ...gateway, branchId })
        .execute();
    }
    await db()
      .updateTable('branches')
      .set({ hasGateway: Boolean(gateway) })
      .where('id', '=', branchId)
      .execute();
    await announceMenuChange({ id: branchId });
    return describeGateway(branchId);
  });

export const setGateway = (branchId, { url, secret, timeoutSeconds }) =>
  inBranch(branchId, async () => {
    requireAllowedUrl(url);
    const stored = await findGateway(branchId);
    if (stored?.url !== url) {
      // The stored secret is never sent to an address it was not given for.
      if (!secret) refuseField('secret', 'required', 'A new address needs its secret.');
      await requireNothingInFlight(branchId);
    }
    return storeGateway(branchId, {
      url,
      timeoutSeconds,
      secret: secret ? encryptSecret(secret) : stored.secret,
    });
  });

export const removeGateway = (branchId) =>
  inBranch(branchId, async () => {
    await requireNothingInFlight(branchId);
    return storeGateway(branchId, null);
  });

/** Asks about a charge that cannot exist, which proves the address and the secret and moves no money. */
export async function testGateway(branchId) {
  const { status, problem } = await askChargeStatus(await findGateway(branchId), { id: randomUUID() });
  return status === 'unknown' ? { works: true } : { works: false, problem: problem ?? 'answer_invalid' };
}
