import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { newId } from '../services/ids';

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
}));

export const currentUser = (session) => session.staff ?? session.owner;

export function saveSession(changes) {
  useSession.setState(changes);
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(useSession.getState()));
}

export async function restoreSession() {
  const stored = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (stored) useSession.setState(stored);
  else await saveSession({ deviceId: newId() });
}
