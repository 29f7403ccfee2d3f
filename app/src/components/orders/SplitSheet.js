import { billedLines } from '@cloud-pos/core/orders/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { newId } from '../../services/ids';
import { previewSplit } from '../../services/orders';
import { dispatch } from '../../services/till';
import { errorText, showError } from '../../services/toasts';
import { Amount } from '../Amount';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Column, Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { joinParts, modifiersText } from './orderText';
import { Stepper } from './Stepper';
import { useSingleFlight } from './useSingleFlight';

const Outcome = ({ label, value, currency }) => (
  <View style={styles.grow}>
    <Text size="caption" color="secondary">
      {label}
    </Text>
    <Row>
      <Amount bold size="large" value={value} currency={currency} />
    </Row>
  </View>
);

/** Moves the chosen units to a new order, then calls `onSplit(newOrderId)`. */
export const SplitSheet = ({ order, onSplit, onClose }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const [toOrderId] = useState(newId);
  const [chosen, setChosen] = useState({});
  const lines = billedLines(order);
  const qtyOf = (line) => Math.min(chosen[line.id] ?? 0, line.qty);
  const parts = lines.filter(qtyOf).map((line) => ({ lineId: line.id, qty: qtyOf(line) }));
  const takesAll = lines.every((line) => qtyOf(line) === line.qty);

  const [split, isSplitting] = useSingleFlight(async () => {
    try {
      await dispatch('order.split', order.id, { toOrderId, lines: parts });
      onSplit(toOrderId);
    } catch (error) {
      showError(error);
    }
  });
  const { staysDue, movesDue, refusal } = previewSplit(order, isSplitting ? [] : parts);

  const footer = (
    <>
      <Outcome label={t('orders.split.stays')} value={staysDue} currency={order.currency} />
      <Outcome label={t('orders.split.moves')} value={movesDue} currency={order.currency} />
      <Button
        size="medium"
        label={t('orders.split.confirm')}
        disabled={parts.length === 0 || takesAll || Boolean(refusal)}
        loading={isSplitting}
        onPress={split}
      />
    </>
  );
  return (
    <Sheet
      title={t('orders.split.title')}
      subtitle={t('orders.split.hint')}
      footer={footer}
      onClose={onClose}
    >
      <Column gap="md">
        {lines.map((line) => (
          <Row key={line.id}>
            <View style={styles.grow}>
              <Text bold>{nameOf(line)}</Text>
              <Text size="caption" color="secondary">
                {joinParts([t('orders.split.onOrder', { qty: line.qty }), modifiersText(line, nameOf)])}
              </Text>
            </View>
            <Stepper
              name={nameOf(line)}
              value={qtyOf(line)}
              max={line.qty}
              onStep={(step) => setChosen({ ...chosen, [line.id]: qtyOf(line) + step })}
            />
          </Row>
        ))}
      </Column>
      {takesAll && !isSplitting && <Notice message={t('orders.split.leaveOne')} />}
      {refusal && <Notice tone="warning" message={errorText(refusal)} />}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
