import { saveSession, useSession } from '../../stores/sessionStore';
import { api } from '../api';

const accountOf = ({ account: { id, name, plan } }) => ({ id, name, plan });

/** Asks the server who this device is now, so that a changed plan, role or name shows. */
export async function refreshSession() {
  const before = useSession.getState();
  const { data } = await api.get('/session');
  const { account, terminal, staff } = useSession.getState();
  if (terminal?.id !== before.terminal?.id || staff !== before.staff) return data;

  const latest = {
    account: accountOf(data),
    terminal: terminal && { ...terminal, name: data.terminal.name, branchName: data.branch.name },
    staff: staff && { ...staff, ...data.staff },
  };
  if (JSON.stringify(latest) !== JSON.stringify({ account, terminal, staff })) await saveSession(latest);
  return data;
}

export const ownerSessionOf = (described, token) => ({
  account: accountOf(described),
  owner: { ...described.staff, token },
});
