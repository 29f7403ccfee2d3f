import { applyCommand } from '@cloud-pos/core/orders/apply';
import { COMMAND_VERSION } from '@cloud-pos/core/orders/model';
import { Refusal, refuse } from '@cloud-pos/core/refusal';
import { useTill } from '../stores/tillStore';
import { api } from './api';
import { withApproval } from './approval';
import { canPrint } from './printing';
import { whenSynced } from './till';

const PREVIEW_ID = 'preview';

/** What each order would have due after a split, or the refusal that the split would meet. */
export function previewSplit(order, lines) {
  const unsplit = { staysDue: order.due, movesDue: 0 };
  if (lines.length === 0) return unsplit;
  const envelope = { id: PREVIEW_ID, v: COMMAND_VERSION, at: order.updatedAt, orderId: order.id };
  const command = { ...envelope, type: 'order.split', data: { toOrderId: PREVIEW_ID, lines } };
  try {
    const { orders } = applyCommand((id) => (id === order.id ? order : undefined), command);
    const dueOf = (orderId) => orders.find(({ id }) => id === orderId).due;
    return { staysDue: dueOf(order.id), movesDue: dueOf(PREVIEW_ID) };
  } catch (error) {
    if (error instanceof Refusal) return { ...unsplit, refusal: error };
    throw error;
  }
}

async function postApproved(action, orderId, path, body, prepare) {
  // Said before a manager is fetched to type a PIN.
  if (!useTill.getState().online) refuse('offline', 'This needs a connection.');
  return withApproval(action, orderId, async (headers) => {
    await prepare?.();
    return whenSynced(() => api.post(`/orders/${orderId}${path}`, body, { headers }));
  });
}

/** Voids the order, or `body.qty` units of one of its lines. */
export const requestVoid = (orderId, lineId, body) =>
  postApproved('void', orderId, lineId ? `/lines/${lineId}/void` : '/void', {
    ...body,
    canPrint: canPrint(),
  });

/** `prepare` runs once a manager has agreed, before the discount is given. */
export const requestDiscount = (orderId, lineId, body, prepare) =>
  postApproved('discount', orderId, `/lines/${lineId}/discount`, body, prepare);

export const requestPoints = (orderId, body) => whenSynced(() => api.post(`/orders/${orderId}/points`, body));

export const requestTableMove = (tableId, cell) => whenSynced(() => api.patch(`/tables/${tableId}`, cell));
