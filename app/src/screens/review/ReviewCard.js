import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Column, Row, Text } from '../../components';
import { joinParts, orderName } from '../../components/orders/orderText';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateTime } from '../../services/dates';
import { colors, radius, space } from '../../styles/tokens';
import { ActionRow } from '../history/ActionRow';
import { describeEntries, NOTE_REASONS, MONEY_REASONS } from './reviewText';

function toneOf(reason) {
  if (NOTE_REASONS.includes(reason)) return 'info';
  return MONEY_REASONS.includes(reason) ? 'error' : 'warning';
}

/** One order's entries of one kind. `onResolve(action)` and `onDismiss()` settle all of them together. */
export const ReviewCard = ({ entries, currency, onOpenOrder, onResolve, onDismiss }) => {
  const { t, i18n } = useTranslation();
  const { nameOf } = useLanguage();
  const [first] = entries;
  const { reason, order, resolution } = first;
  const { sentences, changes } = describeEntries(entries, { t, i18n, nameOf, currency });
  const isNote = NOTE_REASONS.includes(reason);
  const needsOrder = MONEY_REASONS.includes(reason) && !resolution;

  const open = order && {
    label: needsOrder ? t('review.settleOnOrder') : t('review.viewOrder'),
    variant: needsOrder ? 'primary' : 'outline',
    run: async () => onOpenOrder(order.id),
  };
  const apply = entries.every((entry) => entry.canApply) && {
    label: t('review.apply.button'),
    variant: 'primary',
    question: { title: t('review.apply.title'), message: t('review.apply.message') },
    run: () => onResolve('apply'),
  };
  // The job would list an unconfirmed payment again, since its hold on the order stands.
  const close = isNote
    ? { label: t('review.seen'), variant: 'primary', run: () => onResolve('dismiss') }
    : !reason.endsWith('_unconfirmed') && { label: t('review.dismiss.button'), run: async () => onDismiss() };

  return (
    <Card style={styles.card}>
      <Row spread wrap>
        <Text role="heading" bold size="large" style={styles.title}>
          {t(`review.reason.${reason}`)}
        </Text>
        {order && <Badge tone={resolution ? 'neutral' : toneOf(reason)} label={orderName(order, t)} />}
      </Row>
      <Column gap="sm" style={styles.body}>
        <Text size="caption" color="secondary">
          {joinParts([formatDateTime(first.happenedAt), first.terminalName, first.staffName])}
        </Text>
        {sentences.map((sentence) => (
          <Text key={sentence}>{sentence}</Text>
        ))}
        {changes.length > 0 && (
          <View style={styles.changes}>
            {changes.map(({ id, text }) => (
              <Text key={id} size="label" color="textSoft">
                {text}
              </Text>
            ))}
          </View>
        )}
        {resolution && (
          <Text bold size="label" color="successStrong">
            {joinParts([
              t(`review.resolution.${resolution}`),
              first.resolverName,
              formatDateTime(first.resolvedAt),
              first.note,
            ])}
          </Text>
        )}
      </Column>
      <ActionRow actions={resolution ? [open] : [apply, ...(isNote ? [close, open] : [open, close])]} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm },
  title: { flexShrink: 1 },
  body: { flexGrow: 1, marginBottom: space.xs },
  changes: { gap: space.xs, padding: space.md, borderRadius: radius.sm, backgroundColor: colors.fill },
});
