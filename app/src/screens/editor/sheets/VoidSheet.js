import { formatAmount } from '@cloud-pos/core/money';
import { billedLines } from '@cloud-pos/core/orders/model';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Pill, Row, Sheet } from '../../../components';
import { submitWith, SwitchField, TextField, useZodForm } from '../../../components/form';
import { orderName } from '../../../components/orders/orderText';
import { useSingleFlight } from '../../../components/orders/useSingleFlight';
import { useLanguage } from '../../../hooks/useLanguage';
import { closeOrKeepTyping } from '../../../services/confirm';
import { newId } from '../../../services/ids';
import { requestVoid } from '../../../services/orders';
import { showToast } from '../../../services/toasts';
import { useEditor } from '../editorSession';
import { QuantityField } from './LineFields';
import { voidSchema } from './lineSchemas';

const USUAL_REASONS = ['mistake', 'changedMind', 'left', 'quality'];

/** Voids the order or, given `lineId`, some or all units of one line. */
export const VoidSheet = ({ lineId, onClose }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const editor = useEditor();
  // One id for every try, so that a lost reply cannot void twice.
  const [{ order, id }] = useState({ order: editor.order(), id: newId() });
  const line = order.lines.find((candidate) => candidate.id === lineId);
  const name = line ? nameOf(line) : orderName(order, t);
  const lineQty = line?.qty ?? 1;
  const form = useZodForm(voidSchema(lineQty), { qty: lineQty, reason: '', made: false });
  const { control } = form;
  const typedReason = useWatch({ control, name: 'reason' });
  const usualReasons = USUAL_REASONS.map((key) => t(`editor.void.reasons.${key}`));
  const leave = () => closeOrKeepTyping(typedReason && !usualReasons.includes(typedReason), onClose);

  const [submit, isVoiding] = useSingleFlight(
    submitWith(form, async ({ qty, ...body }) => {
      await requestVoid(order.id, lineId, { id, ...body, ...(line && { qty }) });
      showToast(t('editor.void.done', { name }));
      onClose();
    }),
  );

  const footer = (
    <>
      <Button variant="outline" label={t('common.back')} onPress={leave} />
      <Button
        variant="danger"
        label={t(line ? 'editor.void.line' : 'editor.void.order')}
        loading={isVoiding}
        onPress={submit}
      />
    </>
  );
  const subtitle = `${formatAmount((line ?? order).total, order.currency)} ${order.currency}`;
  return (
    <Sheet title={t('editor.void.title', { name })} subtitle={subtitle} footer={footer} onClose={leave}>
      {line?.qty > 1 && <QuantityField control={control} name={name} max={line.qty} />}
      <TextField control={control} name="reason" label={t('editor.void.reason')} />
      <Row wrap>
        {usualReasons.map((reason) => (
          <Pill
            key={reason}
            label={reason}
            selected={reason === typedReason}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      {billedLines(order).some(({ sentAt }) => sentAt !== null) && (
        <SwitchField
          control={control}
          name="made"
          label={t('editor.void.made')}
          hint={t('editor.void.madeHint')}
        />
      )}
    </Sheet>
  );
};
