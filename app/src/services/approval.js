import { refuse } from '@cloud-pos/core/refusal';
import { ApprovalSheet } from '../components/ApprovalSheet';
import { ask } from '../stores/overlayStore';
import { sessionCan, useSession } from '../stores/sessionStore';
import { useTill } from '../stores/tillStore';
import { api } from './api';

/** Calls `request(headers)`, first asking for a manager's PIN unless a manager is signed in. */
export async function withApproval(action, orderId, request) {
  if (sessionCan(useSession.getState(), 'orders.approve')) return request({});
  if (!useTill.getState().online) refuse('offline', 'An approval needs a connection.');

  const requestApproval = async (pin) =>
    (await api.post('/auth/approvals', { pin, action, orderId })).data.approval;
  const approval = await ask((answer) => (
    <ApprovalSheet
      action={action}
      onPin={(pin) => requestApproval(pin).then(answer)}
      onClose={() => answer()}
    />
  ));
  if (!approval) refuse('cancelled', 'No manager approved it.');
  return request({ 'x-approval': approval });
}
