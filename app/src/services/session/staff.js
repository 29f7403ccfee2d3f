import { currentUser, saveSession, useSession } from '../../stores/sessionStore';
import { useTill } from '../../stores/tillStore';
import { api, bearer } from '../api';
import { checkPinOffline, notePinRefusal, rememberPin } from './offlinePins';

const PIN_TIMEOUT_MS = { online: 6000, offline: 1500 };
const UNANSWERED = ['offline', 'unavailable', 'server_error', 'unauthorized'];

// Held in memory only, from an offline sign-in until the server can check it.
let uncheckedPin = null;

async function signInOnline(terminalId, pin) {
  const timeout =
    useTill.getState().connection === 'offline' ? PIN_TIMEOUT_MS.offline : PIN_TIMEOUT_MS.online;
  try {
    const { data } = await api.post('/auth/pin', { terminalId, pin }, { asTerminal: true, timeout });
    await rememberPin(terminalId, pin, data.staff).catch(console.warn);
    return { ...data.staff, token: data.token };
  } catch (refusal) {
    await notePinRefusal(terminalId, pin, refusal).catch(console.warn);
    throw refusal;
  }
}

export async function signInWithPin(pin) {
  const terminalId = useSession.getState().terminal.id;
  const staff = await signInOnline(terminalId, pin).catch(async (refusal) => {
    if (!UNANSWERED.includes(refusal.code)) throw refusal;
    return { ...(await checkPinOffline(terminalId, pin)), token: null };
  });
  uncheckedPin = staff.token ? null : pin;
  await saveSession({ staff, lastTab: null });
}

/** Once the server is back, trades an offline sign-in for a real one, or ends it if the PIN is now wrong. */
export async function confirmOfflineSignIn() {
  const pin = uncheckedPin;
  if (!pin) return;
  uncheckedPin = null;
  const { terminal, staff: before } = useSession.getState();
  const isStillSignedIn = () => useSession.getState().staff === before;
  try {
    const staff = await signInOnline(terminal.id, pin);
    if (isStillSignedIn()) await saveSession({ staff: staff.id === before.id ? staff : null });
  } catch (refusal) {
    if (!isStillSignedIn()) return;
    if (refusal.code === 'pin_wrong') await saveSession({ staff: null });
    else uncheckedPin = pin;
  }
}

/** A token that cannot be revoked now expires by itself. */
export const revokeToken = (token) => api.post('/auth/logout', {}, bearer(token)).catch(() => {});

/** Locks a till, or leaves the back office. The terminal keeps syncing and printing. */
export function signOut() {
  const token = currentUser(useSession.getState())?.token;
  uncheckedPin = null;
  if (token) revokeToken(token);
  return saveSession({ staff: null, owner: null });
}
