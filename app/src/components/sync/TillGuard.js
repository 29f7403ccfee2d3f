import { useTranslation } from 'react-i18next';
import { restartTill } from '../../services/till';
import { useTill } from '../../stores/tillStore';
import { Screen } from '../Screen';
import { EmptyState } from '../States';

/** Stands in for the app while this window may not, or cannot, use the terminal's queue. */
const TillGuard = ({ children }) => {
  const { t } = useTranslation();
  const openElsewhere = useTill((till) => till.openElsewhere);
  const storageUnreadable = useTill((till) => till.storageUnreadable);
  if (!openElsewhere && !storageUnreadable) return children;
  return (
    <Screen>
      {storageUnreadable ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('sync.unreadable')}
          message={t('sync.unreadableAdvice')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: restartTill }}
        />
      ) : (
        <EmptyState icon="browsers-outline" title={t('sync.elsewhere')} message={t('sync.elsewhereAdvice')} />
      )}
    </Screen>
  );
};

export default TillGuard;
