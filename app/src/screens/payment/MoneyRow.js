import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Badge, Icon, LtrText, Row, Text } from '../../components';
import { METHOD_ICONS, moneyText } from './moneyText';

const TONES = {
  captured: 'success',
  done: 'success',
  refunded: 'neutral',
  waiting: 'warning',
  timeout: 'warning',
  cancelled: 'neutral',
};

function stateOf({ status, failure }) {
  if (status === 'pending') return failure ?? 'waiting';
  return status === 'failed' ? (failure ?? 'failed') : status;
}

/** A payment, or one tender of a refund. `value` is its figure in the order's currency. */
export const MoneyRow = ({ money, value, currency, showsReference }) => {
  const { t } = useTranslation();
  const state = stateOf(money);
  const isSettled = money.status !== 'pending' && money.status !== 'failed';
  const details = [
    money.currency !== currency && `${moneyText(money.amount, money.currency)} × ${money.rate}`,
    showsReference && money.gatewayRef,
  ].filter(Boolean);
  return (
    <View>
      <Row>
        <Icon name={METHOD_ICONS[money.method]} size={22} />
        <Row wrap style={styles.name}>
          <Text>{t(`common.method.${money.method}`)}</Text>
          <Badge label={t(`payment.state.${state}`)} tone={TONES[state] ?? 'error'} />
        </Row>
        <Amount
          bold={isSettled}
          color={isSettled ? 'text' : 'secondary'}
          value={isSettled ? value : Math.abs(value)}
          currency={currency}
          style={money.status === 'failed' && styles.struck}
        />
      </Row>
      {details.length > 0 && (
        <Row style={styles.details}>
          <LtrText size="caption" color="secondary">
            {details.join(' · ')}
          </LtrText>
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  name: { flex: 1, rowGap: 0 },
  struck: { textDecorationLine: 'line-through' },
  details: { paddingStart: 30 },
});
