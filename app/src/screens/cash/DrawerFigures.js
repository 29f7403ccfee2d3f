import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Row, Text } from '../../components';
import { joinParts } from '../../components/orders/orderText';
import { formatTime } from '../../services/dates';
import { colors, space } from '../../styles/tokens';
import { Section } from '../history/Section';

const SIGNS = { openingFloat: 1, sales: 1, change: -1, refunds: -1, payIns: 1, payOuts: -1 };

export const varianceColor = (variance) =>
  (variance < 0 && 'errorStrong') || (variance > 0 && 'warningText') || 'successStrong';

const CurrencyFigures = ({ drawer }) => {
  const { t } = useTranslation();
  const figure = (name, value, { bold, ...amount } = {}) => (
    <Row key={name} spread role="group" aria-label={`${t(`cash.figure.${name}`)} ${drawer.currency}`}>
      <Text bold={bold} color={bold ? 'text' : 'textSoft'}>
        {t(`cash.figure.${name}`)}
      </Text>
      <Amount bold={bold} value={value} currency={drawer.currency} {...amount} />
    </Row>
  );
  return (
    <Section title={drawer.currency}>
      <View style={styles.figures}>
        {Object.entries(SIGNS).map(([name, sign]) => figure(name, sign * drawer[name]))}
      </View>
      <View style={[styles.figures, styles.ruled]}>
        {figure('expected', drawer.expected, { bold: true, size: 'title' })}
        {drawer.counted !== null && [
          figure('counted', drawer.counted, { bold: true }),
          figure('variance', drawer.variance, {
            bold: true,
            signed: true,
            color: varianceColor(drawer.variance),
          }),
        ]}
      </View>
    </Section>
  );
};

const Moves = ({ moves }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('cash.moves')}>
      {moves.length === 0 && <Text color="secondary">{t('cash.noMoves')}</Text>}
      {moves.map(({ id, kind, amount, currency, reason, staffName, createdAt }) => (
        <Row key={id}>
          <View style={styles.reason}>
            <Text>{reason}</Text>
            <Text size="caption" color="secondary">
              {joinParts([t(`cash.move.${kind}`), formatTime(createdAt), staffName])}
            </Text>
          </View>
          <Amount bold signed withCode value={kind === 'payIn' ? amount : -amount} currency={currency} />
        </Row>
      ))}
    </Section>
  );
};

/** A card for each currency in the drawer, and one for the pay-ins and pay-outs. */
export const DrawerFigures = ({ session }) => (
  <Row wrap gap="md" style={styles.cards}>
    {session.currencies.map((drawer) => (
      <View key={drawer.currency} style={styles.card}>
        <CurrencyFigures drawer={drawer} />
      </View>
    ))}
    <View style={styles.card}>
      <Moves moves={session.moves} />
    </View>
  </Row>
);

const styles = StyleSheet.create({
  cards: { alignItems: 'flex-start' },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  figures: { gap: space.xs },
  ruled: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
  reason: { flex: 1, alignItems: 'flex-start' },
});
