import { orderLabel } from '@cloud-pos/core/orders/views';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../services/dates';
import { checkConnection } from '../../services/till';
import { useTill } from '../../stores/tillStore';
import { colors, space } from '../../styles/tokens';
import { Amount, LtrText } from '../Amount';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { EmptyState } from '../States';
import { Text } from '../Text';

/** One entry for each order, and one for each command that has no order: the banner's count. */
function groupBySubject(commands) {
  const subjects = new Map();
  for (const { id, orderId, type, at } of commands) {
    const key = orderId ?? id;
    if (!subjects.has(key)) subjects.set(key, { key, orderId, at, types: new Set() });
    subjects.get(key).types.add(type);
  }
  return [...subjects.values()];
}

const WaitingRow = ({ subject: { orderId, types, at } }) => {
  const { t } = useTranslation();
  const order = useTill((till) => till.orders[orderId]);
  const changes = [...new Set([...types].map((type) => t(`sync.changes.${type}`)))].join(' · ');
  const whose = order?.table?.label ?? order?.customer?.name;
  return (
    <View style={styles.row}>
      <Text size="caption" color="secondary">
        {formatTime(at)}
      </Text>
      <View style={styles.words}>
        {order && (
          <View style={styles.title}>
            <LtrText bold>{orderLabel(order)}</LtrText>
            {whose ? (
              <Text numberOfLines={1} style={styles.whose}>
                {whose}
              </Text>
            ) : null}
          </View>
        )}
        <Text bold={!order} size={order ? 'caption' : 'body'} color={order ? 'textSoft' : 'text'}>
          {changes}
        </Text>
      </View>
      {order && <Amount bold value={order.total} currency={order.currency} />}
    </View>
  );
};

export const WaitingSheet = ({ situation, onClose }) => {
  const { t } = useTranslation();
  const pending = useTill((till) => till.pending);
  const subjects = useMemo(() => groupBySubject(pending), [pending]);
  const retry = situation === 'offline' && (
    <Button label={t('sync.tryNow')} icon="refresh" variant="outline" onPress={checkConnection} />
  );
  return (
    <Sheet fill scroll={false} title={t('sync.listTitle')} footer={retry || null} onClose={onClose}>
      {situation && <Notice message={t(`sync.advice.${situation}`)} />}
      {subjects.length === 0 ? (
        <EmptyState icon="cloud-done-outline" title={t('sync.nothingWaiting')} message={t('sync.allSent')} />
      ) : (
        <FlashList
          tabIndex={0}
          data={subjects}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => <WaitingRow subject={item} />}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1 },
  title: { flexDirection: 'row', gap: space.sm },
  whose: { flexShrink: 1 },
});
