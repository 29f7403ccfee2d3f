import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice } from '../../components';
import { confirm } from '../../services/confirm';
import { leaveTerminal } from '../../services/session/owner';
import { showError } from '../../services/toasts';
import { useTill } from '../../stores/tillStore';

/** A released terminal can still upload, so it waits for its queue. One that the server forgot cannot. */
export const LostPairing = ({ canUpload }) => {
  const { t } = useTranslation();
  const waiting = useTill((till) => till.waitingCount > 0);
  const pairAgain = async () => {
    const question = { title: t('auth.lost.pairAgain'), message: t('auth.lost.stranded'), destructive: true };
    if (!waiting || (await confirm(question))) await leaveTerminal({ keepQueue: waiting }).catch(showError);
  };
  const mustWait = canUpload && waiting;
  return (
    <Notice
      tone="warning"
      message={t(mustWait ? 'errors.changes_waiting' : 'auth.lost.message')}
      style={styles.notice}
    >
      <Button label={t('auth.lost.pairAgain')} disabled={mustWait} onPress={pairAgain} />
    </Notice>
  );
};

const styles = StyleSheet.create({
  notice: { width: '100%', maxWidth: 560 },
});
