import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Row, Text } from '../../components';
import { changeRecord, useRecord } from '../../components/records';
import { planHas } from '@cloud-pos/core/access';
import { usePlan } from '../../hooks/useAccess';
import { formatTime } from '../../services/dates';
import { showError } from '../../services/toasts';
import { space } from '../../styles/tokens';
import { Health } from './Health';

export function useErp() {
  const enabled = planHas(usePlan(), 'integrations');
  const isFocused = useIsFocused();
  const refetchInterval = ({ state }) => isFocused && (state.data?.isDue ? 1000 : 30_000);
  return useRecord('/erp', undefined, { enabled, refetchInterval });
}

export const ErpProgress = ({ erp }) => {
  const { t } = useTranslation();
  return (
    <Row wrap gap="md">
      <View style={styles.words}>
        <Text bold>{t('integrations.erp.waiting', erp.waiting)}</Text>
        {!erp.isDue && (
          <Text size="caption" color="textSoft">
            {t('integrations.erp.next', { time: formatTime(erp.nextPushAt) })}
          </Text>
        )}
        <Health status={erp} />
      </View>
      <Button
        variant="tint"
        icon="sync"
        label={t('integrations.erp.syncNow')}
        loading={erp.isDue}
        onPress={() => changeRecord('post', '/erp/sync').catch(showError)}
      />
    </Row>
  );
};

/** For Inventory. Draws nothing unless an ERP is connected. */
const ErpStatus = () => {
  const { data: erp } = useErp();
  return erp?.isSet ? (
    <Card style={styles.card}>
      <ErpProgress erp={erp} />
    </Card>
  ) : null;
};

export default ErpStatus;

const styles = StyleSheet.create({
  card: { marginTop: space.md, marginHorizontal: space.lg, padding: space.md },
  words: { flexGrow: 1, flexBasis: 240, flexShrink: 1 },
});
