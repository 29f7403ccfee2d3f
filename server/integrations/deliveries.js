import { Refusal, refuse, refuseField } from '@cloud-pos/core/refusal';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { decryptSecret } from '../auth/secrets.js';
import { acrossAccounts, db, inAccount } from '../db/index.js';
import { requireFeature } from '../http/rules.js';
import { liveRows } from '../records/references.js';
import { now } from '../runtime.js';
import { failedWith, succeeded } from './health.js';
import { cancelOutsideOrder, placeOutsideOrder } from './outsideOrders.js';

/** Anyone who knows the address can send a bad signature, and must not get a database write for each. */
const NOTE_BAD_SIGNATURE_EVERY_MS = 10_000;

const findWebhook = (address) =>
  acrossAccounts(() =>
    db()
      .selectFrom('webhooks')
      .innerJoin('accounts', 'accounts.accountId', 'webhooks.accountId')
      .selectAll('webhooks')
      .select('plan')
      .where('address', '=', address)
      .executeTakeFirst(),
  );

function verifySignature({ secret, previousSecret, previousSecretUntil }, { rawBody = '', headers }) {
  let failure;
  for (const sealed of previousSecretUntil > now() ? [previousSecret, secret] : [secret]) {
    try {
      return new Webhook(decryptSecret(sealed)).verify(rawBody, headers, { jsonParse: false });
    } catch (error) {
      if (!(error instanceof WebhookVerificationError)) throw error;
      failure = error;
    }
  }
  refuse('signature_invalid', `${failure.message}.`);
}

async function act(webhook, request) {
  requireFeature(webhook, 'integrations');
  verifySignature(webhook, request);
  const { body, validationError } = request;
  if (validationError) throw validationError;
  if (body.event === 'order.cancelled') return cancelOutsideOrder(webhook, body);
  if (!(await liveRows('branches').select('id').where('id', '=', body.branchId).executeTakeFirst())) {
    refuseField('branchId', 'reference_unknown', 'There is no such branch.');
  }
  return placeOutsideOrder(webhook, body);
}

/** Checks one delivery of a webhook, acts on it, and keeps the outcome for the integration's status. */
export async function receiveDelivery(request) {
  if (request.validationError?.validationContext === 'params') throw request.validationError;
  const webhook =
    (await findWebhook(request.params.address)) ?? refuse('not_found', 'There is no such webhook.');
  return inAccount(webhook.accountId, async () => {
    const note = (health) => db().updateTable('webhooks').set(health).where('id', '=', webhook.id).execute();
    try {
      const order = await act(webhook, request);
      await note(succeeded());
      return order;
    } catch (error) {
      const isUnsigned = error.code === 'signature_invalid' || error.code === 'plan_required';
      const isNoted = isUnsigned && now() - webhook.lastErrorAt < NOTE_BAD_SIGNATURE_EVERY_MS;
      if (error instanceof Refusal && !isNoted) await note(failedWith(explained(error)));
      throw error;
    }
  });
}

/** An invalid body's message names its fields already. */
const explained = ({ code, message, fields }) => ({
  code,
  message: fields && code !== 'invalid_input' ? `${fields[0].path}: ${message}` : message,
});
