import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../components/States';
import SyncBanner from '../components/sync/SyncBanner';
import TillGuard from '../components/sync/TillGuard';
import { useRunningTill } from '../hooks/useRunningTill';
import PinEntry from '../screens/auth/PinEntry';
import { signOut } from '../services/session/staff';
import { useSession } from '../stores/sessionStore';
import { useTill } from '../stores/tillStore';
import { preloadScreens, preloadTab } from './routes';
import { SignedInNavigator } from './SignedInNavigator';

const BranchNotLoaded = () => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      message={t('errors.offline')}
      action={{ label: t('auth.lock'), variant: 'outline', onPress: signOut }}
    />
  );
};

export const PairedRoot = () => {
  useRunningTill();
  const staffId = useSession((session) => session.staff?.id);
  const ready = useTill((till) => till.ready);
  const offline = useTill((till) => till.connection === 'offline');
  const isAwaited = Boolean(staffId) && !ready;
  useEffect(() => {
    // While someone waits for the first screen, the others would only hold it up.
    if (isAwaited) preloadTab(useSession.getState().lastTab);
    else preloadScreens();
  }, [isAwaited]);

  return (
    <TillGuard>
      <SyncBanner />
      {!staffId && <PinEntry />}
      {staffId && ready && <SignedInNavigator key={staffId} />}
      {isAwaited && (offline ? <BranchNotLoaded /> : <LoadingState />)}
    </TillGuard>
  );
};
