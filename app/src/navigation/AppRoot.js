import { useEffect } from 'react';
import { serverUrl } from '../services/serverUrl';
import { setActingStaff, startTill } from '../services/till';
import { currentUser, useSession } from '../stores/sessionStore';
import { AppFrame } from './AppFrame';
import { preloadScreens } from './routes';
import { SignedInNavigator } from './SignedInNavigator';

export const AppRoot = () => {
  const terminal = useSession((session) => session.terminal);
  const userId = useSession((session) => currentUser(session)?.id);
  useEffect(() => {
    if (!terminal) return;
    startTill({ ...terminal, terminalId: terminal.id, serverUrl: serverUrl() });
    preloadScreens();
  }, [terminal]);
  useEffect(() => setActingStaff(userId ?? null), [userId]);
  return <AppFrame>{userId && <SignedInNavigator key={userId} />}</AppFrame>;
};
