import { refuse } from '@cloud-pos/core/refusal';
import { ApprovalSheet } from '../components/ApprovalSheet';
import { ask } from '../stores/overlayStore';
import { currentUser, useSession } from '../stores/sessionStore';
import { api } from './api';

const APPROVING_ROLES = ['admin', 'manager'];

/** Calls `request(headers)`, first asking for a manager's PIN unless a manager is signed in. */
export async function withApproval(action, orderId, request) {
  const user = currentUser(useSession.getState());
  if (user.token && APPROVING_ROLES.includes(user.role)) return request({});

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
