import { wantedLines, wantedQty } from '@cloud-pos/core/orders/model';
import { planRefund, planTenders, saleRefundOrder } from '@cloud-pos/core/orders/refundPlan';
import { reason } from '@cloud-pos/core/orders/schemas';
import { isGatewayMethod } from '@cloud-pos/core/tender';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Amount, Button, Column, Pill, Row, Sheet, Text } from '../../components';
import { submitWith, SwitchField, TextField, useZodForm } from '../../components/form';
import { joinParts, modifiersText } from '../../components/orders/orderText';
import { Stepper } from '../../components/orders/Stepper';
import { useLanguage } from '../../hooks/useLanguage';
import { newId } from '../../services/ids';
import { moneyText } from '../payment/moneyText';
import { requestMoneyBack } from '../payment/paymentRequests';
import { announceRefund } from './announceRefund';

const schema = z.object({ reason, wasted: z.boolean() });
const USUAL_REASONS = ['wrongItem', 'quality', 'changedMind'];

function tenderText({ method, amount, currency }, order, t) {
  const words = { method: t(`common.method.${method}`), amount: moneyText(amount, currency, order.currency) };
  const isHandledHere = method === 'cash' || isGatewayMethod(method);
  return isHandledHere ? t('history.refund.tender', words) : t('history.refund.tenderElsewhere', words);
}

export const RefundSheet = ({ order: current, onClose }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  // One id and one view of the order for as long as the sheet is open: pressing again after a lost answer
  // repeats the same request, and so cannot refund twice.
  const [{ id, order }] = useState(() => ({ id: newId(), order: current }));
  const lines = wantedLines(order);
  const everything = Object.fromEntries(lines.map((line) => [line.id, wantedQty(line)]));
  const [chosen, setChosen] = useState(everything);
  const form = useZodForm(schema, { reason: '', wasted: false });
  const { control, formState } = form;

  const parts = lines
    .filter((line) => chosen[line.id])
    .map((line) => ({ lineId: line.id, qty: chosen[line.id] }));
  const amount = parts.length > 0 ? planRefund(order, parts).amount : 0;
  const tenders = planTenders(order, id, amount, saleRefundOrder(order));
  const isEverything = lines.every((line) => chosen[line.id] === wantedQty(line));

  const submit = submitWith(form, async (values) => {
    announceRefund(await requestMoneyBack(order.id, 'refunds', { ...values, id, lines: parts }));
    onClose();
  });

  const footer = (
    <>
      <View style={styles.grow}>
        <Row>
          <Amount
            testID="refund-amount"
            bold
            size="title"
            withCode
            value={amount}
            currency={order.currency}
          />
        </Row>
        <Text size="caption" color="secondary">
          {joinParts(tenders.map((tender) => tenderText(tender, order, t)))}
        </Text>
      </View>
      <Button
        size="medium"
        variant="danger"
        label={t('history.refund.confirm')}
        disabled={parts.length === 0}
        loading={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <Sheet
      title={t('history.refund.title')}
      footer={footer}
      onClose={() => formState.isSubmitting || onClose()}
    >
      <Row>
        <Pill
          label={t('history.refund.everything')}
          selected={isEverything}
          onPress={() => setChosen(everything)}
        />
        <Pill label={t('history.refund.someItems')} selected={!isEverything} onPress={() => setChosen({})} />
      </Row>
      <Column gap="sm">
        {lines.map((line) => (
          <Row key={line.id}>
            <View style={styles.grow}>
              <Text bold>{nameOf(line)}</Text>
              <Text size="caption" color="secondary">
                {joinParts([t('history.refund.upTo', { qty: wantedQty(line) }), modifiersText(line, nameOf)])}
              </Text>
            </View>
            <Stepper
              name={nameOf(line)}
              value={chosen[line.id] ?? 0}
              max={wantedQty(line)}
              onStep={(step) => setChosen({ ...chosen, [line.id]: (chosen[line.id] ?? 0) + step })}
            />
          </Row>
        ))}
      </Column>
      <TextField control={control} name="reason" label={t('history.refund.reason')} />
      <Row wrap>
        {USUAL_REASONS.map((key) => t(`history.refund.reasons.${key}`)).map((label) => (
          <Pill
            key={label}
            label={label}
            onPress={() => form.setValue('reason', label, { shouldValidate: true })}
          />
        ))}
      </Row>
      <SwitchField
        control={control}
        name="wasted"
        label={t('history.refund.wasted')}
        hint={t('history.refund.wastedHint')}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
