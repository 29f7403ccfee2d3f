import { findItem, modifierGroupsOf } from '@cloud-pos/core/menu';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice, Pill, Row } from '../../../components';
import { AmountField, DecimalField, SwitchField } from '../../../components/form';
import { modifiersText } from '../../../components/orders/orderText';
import { FormSheet } from '../../../components/records/FormSheet';
import { useLanguage } from '../../../hooks/useLanguage';
import { dispatch } from '../../../services/till';
import { showError } from '../../../services/toasts';
import { useTill } from '../../../stores/tillStore';
import { useEditedOrder, useEditor } from '../editorSession';
import { ModifierFields, QuantityAndNote } from './LineFields';
import { lineSchema } from './lineSchemas';
import { saveLine, valuesOfLine } from './saveLine';

const DiscountField = ({ form: { control, setValue, clearErrors }, order }) => {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'discountKind' });
  const choose = (chosen) => {
    if (chosen === kind) return;
    setValue('discount', null, { shouldDirty: true });
    setValue('discountKind', chosen);
    clearErrors('discount');
  };
  const hint = t('editor.line.discountLimit', { percent: Number(order.rules.discountLimitPercent) });
  const field = { control, name: 'discount', label: t('editor.line.discount'), hint, style: styles.discount };
  return (
    <Row wrap style={styles.top}>
      {kind === 'percent' ? (
        <DecimalField {...field} unit="%" />
      ) : (
        <AmountField {...field} currency={order.currency} />
      )}
      <Row role="radiogroup" aria-label={t('editor.line.discountKind')} style={styles.kinds}>
        {['percent', 'amount'].map((option) => (
          <Pill
            key={option}
            role="radio"
            label={t(`editor.line.by.${option}`)}
            selected={option === kind}
            onPress={() => choose(option)}
          />
        ))}
      </Row>
    </Row>
  );
};

const lineOf = (order, lineId) => order?.lines.find(({ id, voidedAt }) => id === lineId && voidedAt === null);

export const LineSheet = ({ lineId, onClose }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const editor = useEditor();
  const [{ order, menu }] = useState({ order: editor.order(), menu: useTill.getState().menu });
  const isGone = useEditedOrder((latest) => !lineOf(latest, lineId));
  useEffect(() => {
    if (isGone) onClose();
  }, [isGone, onClose]);

  const line = lineOf(order, lineId);
  if (!line) return null;
  const item = findItem(menu, line.itemId);
  const isSent = line.sentAt !== null;
  const act = (type) => {
    onClose();
    dispatch(type, order.id, { lineIds: [lineId] }).catch(showError);
  };
  const removal = isSent
    ? { label: t('editor.void.line'), onPress: () => editor.openSheet('void', { lineId }) }
    : { label: t('common.remove'), onPress: () => act('line.remove') };

  return (
    <FormSheet
      title={nameOf(line)}
      subtitle={isSent ? modifiersText(line, nameOf) : null}
      schema={lineSchema}
      cancelLabel={t('common.back')}
      values={valuesOfLine(line)}
      action={<Button variant="dangerText" style={styles.removal} {...removal} />}
      onSave={(values) => saveLine(order.id, line, values)}
      onClose={onClose}
    >
      {(form) => (
        <>
          {isSent ? (
            <Notice message={t('editor.line.sentNotice')} />
          ) : (
            <>
              <ModifierFields
                control={form.control}
                groups={item ? modifierGroupsOf(menu, item) : []}
                currency={order.currency}
              />
              <QuantityAndNote control={form.control} name={nameOf(line)} />
            </>
          )}
          <DiscountField form={form} order={order} />
          {!isSent && (
            <SwitchField
              control={form.control}
              name="held"
              label={t('editor.line.hold')}
              hint={t('editor.line.holdHint')}
            />
          )}
          {line.held && !form.formState.isDirty && (
            <Button
              variant="dark"
              icon="flame-outline"
              label={t('editor.line.fire')}
              onPress={() => act('order.send')}
            />
          )}
        </>
      )}
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  discount: { flexGrow: 1, flexBasis: 130 },
  kinds: { marginTop: 26 },
  removal: { paddingHorizontal: 0 },
});
