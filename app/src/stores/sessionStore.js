import { can, roleHas } from '@cloud-pos/core/access';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { newId } from '../services/ids';
import { onOtherTabSaved } from '../services/session/otherTabs';

const STORAGE_KEY = 'session';

export const useSession = create(() => ({
  deviceId: null,
  language: null,
  serverUrl: null,
  /** `{id, name, plan}` */
  account: null,
  /** `{id, name, role, token}`: signed in with a password, on a device that is not paired. */
  owner: null,
  /** `{id, token, name, letter, branchId, branchName}` */
  terminal: null,
  /** `{id, name, role, token}`: signed in with a PIN. The token is null after an offline sign-in. */
  staff: null,
  /** Where to come back to after a reload, such as an update or a change of language. */
  lastTab: null,
}));

export const currentUser = (session) => session.staff ?? session.owner;

/** An offline sign-in has no token, and never carries a manager's rights. */
export function sessionCan(session, right) {
  const user = currentUser(session);
  if (!user) return false;
  const role = !user.token && roleHas(user.role, 'orders.approve') ? 'cashier' : user.role;
  return can({ role, plan: session.account.plan }, right);
}

export function saveSession(changes) {
  useSession.setState(changes);
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(useSession.getState()));
}

export async function restoreSession() {
  onOtherTabSaved(STORAGE_KEY, (saved) => useSession.setState(JSON.parse(saved)));
  const stored = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (stored) useSession.setState(stored);
  else await saveSession({ deviceId: newId() });
}
