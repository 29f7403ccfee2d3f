import { useEffect, useLayoutEffect } from 'react';
import { startPrinting } from '../services/printing';
import { serverUrl } from '../services/serverUrl';
import { refreshSession } from '../services/session/refresh';
import { confirmOfflineSignIn } from '../services/session/staff';
import { setActingStaff, startTill } from '../services/till';
import { useSession } from '../stores/sessionStore';
import { useTill } from '../stores/tillStore';

const REFRESH_EVERY_MS = 30_000;
const CONFIRM_EVERY_MS = 5000;

// The till's banner already says when the server is away, and a refused token signs its holder out.
const checkSession = () =>
  confirmOfflineSignIn()
    .then(refreshSession)
    .catch(() => {});

/** Keeps a paired device syncing, whether or not anyone is signed in. */
export function useRunningTill() {
  const staffId = useSession((session) => session.staff?.id ?? null);
  const isUnconfirmed = useSession((session) => session.staff?.token === null);
  const online = useTill((till) => till.online);
  const released = useTill((till) => till.released);

  useEffect(() => {
    const { id, token, letter, branchId } = useSession.getState().terminal;
    startTill({ terminalId: id, token, letter, branchId, serverUrl: serverUrl() });
    return startPrinting();
  }, []);

  useLayoutEffect(() => setActingStaff(staffId), [staffId]);

  useEffect(() => {
    if (!online && !released) return undefined;
    checkSession();
    if (released) return undefined;
    const timer = setInterval(checkSession, REFRESH_EVERY_MS);
    return () => clearInterval(timer);
  }, [online, released, staffId]);

  // A short outage can fail a sign-in without the till ever counting as offline.
  useEffect(() => {
    if (!online || !isUnconfirmed) return undefined;
    const timer = setInterval(confirmOfflineSignIn, CONFIRM_EVERY_MS);
    return () => clearInterval(timer);
  }, [online, isUnconfirmed]);
}
