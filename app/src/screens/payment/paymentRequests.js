import { refuse } from '@cloud-pos/core/refusal';
import { refreshRecords } from '../../components/records/useRecords';
import { api } from '../../services/api';
import { withApproval } from '../../services/approval';
import { canPrint, openDrawer } from '../../services/printing';
import { whenSynced } from '../../services/till';
import { useSession } from '../../stores/sessionStore';
import { useTill } from '../../stores/tillStore';

// A retry may wait for the gateway twice, for up to 20 seconds each.
const TIMEOUT_MS = 50_000;

/** A till uploads its queue first. The owner's unpaired back office has none. */
async function post(path, body, { headers, onSend } = {}) {
  const send = () => {
    onSend?.();
    return api.post(path, { ...body, canPrint: canPrint() }, { headers, timeout: TIMEOUT_MS });
  };
  return (await (useSession.getState().terminal ? whenSynced(send) : send())).data;
}

/** `onSend` tells a request that left from one that was refused for being offline. */
export const requestPayment = (body, onSend) => post('/payments', body, { onSend });

/** `step` is retry, cancel or settle. */
export const requestPaymentStep = (orderId, paymentId, step, body) =>
  post(`/orders/${orderId}/payments/${paymentId}/${step}`, body).finally(refreshRecords);

async function postApproved(orderId, path, body) {
  // Said before a manager is fetched to type a PIN.
  if (useTill.getState().connection === 'offline') refuse('offline', 'This needs a connection.');
  const request = (headers) => post(`/orders/${orderId}${path}`, body, { headers });
  return withApproval('refund', orderId, request).finally(refreshRecords);
}

/** `kind` is refunds or returns. Resolves to `{order, refund}`, with the drawer open if cash goes back. */
export async function requestMoneyBack(orderId, kind, body) {
  const order = await postApproved(orderId, `/${kind}`, body);
  const refund = order.refunds.find(({ id }) => id === body.id);
  if (refund.tenders.some(({ method }) => method === 'cash')) openDrawer();
  return { order, refund };
}

export async function requestTenderSettlement(orderId, body) {
  const order = await postApproved(orderId, '/refunds/settle', body);
  if (body.action === 'cash') openDrawer();
  return order;
}
