import { can } from '@cloud-pos/core/access';
import { currentUser, useSession } from '../stores/sessionStore';

const MANAGING_ROLES = ['admin', 'manager'];

/** An offline sign-in has no token, and never carries a manager's rights. */
export function sessionCan(session, right) {
  const user = currentUser(session);
  if (!user) return false;
  const role = !user.token && MANAGING_ROLES.includes(user.role) ? 'cashier' : user.role;
  return can({ role, plan: session.account.plan }, right);
}

export const useCan = (right) => useSession((session) => sessionCan(session, right));
export const usePlan = () => useSession((session) => session.account?.plan);
