import { findItem, modifierGroupsOf, unmetGroup } from '@cloud-pos/core/menu';
import { formatAmount } from '@cloud-pos/core/money';
import { grossOf } from '@cloud-pos/core/pricing';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Button, Notice, Sheet } from '../../../components';
import { submitWith, useZodForm } from '../../../components/form';
import { TapShield } from '../../../components/orders/TapShield';
import { useSingleFlight } from '../../../components/orders/useSingleFlight';
import { useLanguage } from '../../../hooks/useLanguage';
import { closeOrKeepTyping } from '../../../services/confirm';
import { useTill } from '../../../stores/tillStore';
import { space } from '../../../styles/tokens';
import { markSoldOut, ring } from '../editorActions';
import { useEditor } from '../editorSession';
import { ModifierFields, QuantityAndNote } from './LineFields';
import { itemSchema } from './lineSchemas';

/** Chooses an item's modifiers, quantity and note before it joins the cart. */
export const ItemSheet = ({ itemId, onClose }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const editor = useEditor();
  // The choices hold still if the menu changes meanwhile. They are checked against the new one on Add.
  const [menu] = useState(useTill.getState().menu);
  const isSoldOut = useTill((till) => Boolean(till.soldOut[itemId]));
  const form = useZodForm(itemSchema, { qty: 1, modifierIds: [], note: null });
  const { qty, modifierIds, note } = useWatch({ control: form.control });
  const [add] = useSingleFlight(
    submitWith(form, async (values) => {
      await ring(editor, { itemId, ...values });
      onClose();
    }),
  );

  const item = findItem(menu, itemId);
  const { currency } = menu.branch;
  const groups = modifierGroupsOf(menu, item);
  const modifiers = groups.flatMap((group) => group.modifiers).filter(({ id }) => modifierIds.includes(id));
  const total = grossOf({
    unitPrice: item.price,
    modifiers,
    qty: itemSchema.shape.qty.safeParse(qty).data ?? 0,
  });
  const toggleSoldOut = () => {
    markSoldOut(itemId, !isSoldOut);
    if (!isSoldOut) onClose();
  };

  const footer = (
    <>
      <View style={styles.soldOut}>
        <Button
          variant="text"
          label={t(isSoldOut ? 'editor.soldOut.undo' : 'editor.soldOut.mark')}
          onPress={toggleSoldOut}
          style={styles.flush}
        />
        <TapShield />
      </View>
      <Amount bold size="title" value={total} currency={currency} />
      <Button
        size="medium"
        label={t('common.add')}
        disabled={isSoldOut || Boolean(unmetGroup(groups, modifierIds))}
        onPress={add}
        style={styles.add}
      />
    </>
  );
  return (
    <Sheet
      title={nameOf(item)}
      subtitle={`${formatAmount(item.price, currency)} ${currency}`}
      footer={footer}
      onClose={() => closeOrKeepTyping(note, onClose)}
    >
      {isSoldOut && <Notice tone="warning" message={t('editor.soldOut.notice')} />}
      <ModifierFields control={form.control} groups={groups} currency={currency} />
      <QuantityAndNote control={form.control} name={nameOf(item)} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  soldOut: { marginEnd: 'auto' },
  flush: { paddingHorizontal: 0 },
  add: { flexGrow: 1, maxWidth: 200, marginStart: space.sm },
});
