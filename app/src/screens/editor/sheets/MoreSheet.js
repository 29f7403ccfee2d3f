import { sum } from '@cloud-pos/core/money';
import { billedLines } from '@cloud-pos/core/orders/model';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow, Sheet } from '../../../components';
import { OptionSheet } from '../../../components/form/OptionSheet';
import { useLanguage } from '../../../hooks/useLanguage';
import { confirm } from '../../../services/confirm';
import { printBill } from '../../../services/printing';
import { dispatch } from '../../../services/till';
import { showError } from '../../../services/toasts';
import { useTill } from '../../../stores/tillStore';
import { space } from '../../../styles/tokens';
import { changeDetails, markSoldOut } from '../editorActions';
import { useEditor, useOrderDetails } from '../editorSession';

async function askForBill(editor) {
  if (!editor.order().billRequested) await changeDetails(editor, { billRequested: true });
  await printBill(editor.order());
}

async function discard(order, t) {
  const question = {
    title: t('editor.discard.title'),
    message: t('editor.discard.message'),
    confirmLabel: t('editor.discard.confirm'),
  };
  if (!(await confirm({ ...question, destructive: true }))) return;
  await dispatch('line.remove', order.id, { lineIds: billedLines(order).map(({ id }) => id) });
}

export const MoreSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const editor = useEditor();
  const order = useTill((till) => till.orders[editor.orderId]);
  const isDineIn = useOrderDetails((details) => details.type === 'dineIn');
  const lines = order ? billedLines(order) : [];
  const isEmpty = lines.length === 0;
  const needsVoid = lines.some((line) => line.sentAt !== null);
  const opens = (name) => () => editor.openSheet(name);
  const does = (action) => () => {
    onClose();
    Promise.resolve(action()).catch(showError);
  };
  const showPayments = does(() => editor.navigation.navigate('OrderDetail', { orderId: editor.orderId }));

  return (
    <Sheet size="small" title={t('editor.more.title')} style={styles.list} onClose={onClose}>
      <ListRow
        icon="receipt-outline"
        label={t(order?.billRequested ? 'editor.more.billAgain' : 'editor.more.bill')}
        disabled={isEmpty}
        onPress={does(() => askForBill(editor))}
      />
      <ListRow icon="create-outline" label={t('editor.details.title')} onPress={opens('details')} />
      {isDineIn && (
        <ListRow icon="swap-horizontal-outline" label={t('editor.move.title')} onPress={opens('move')} />
      )}
      <ListRow
        icon="git-merge-outline"
        label={t('editor.merge.title')}
        disabled={isEmpty}
        onPress={opens('merge')}
      />
      <ListRow
        icon="git-branch-outline"
        label={t('orders.split.title')}
        disabled={sum(lines, (line) => line.qty) < 2}
        onPress={opens('split')}
      />
      <ListRow icon="ban-outline" label={t('editor.soldOut.title')} onPress={opens('soldOut')} />
      {order?.paid > 0 && (
        <ListRow
          destructive
          icon="trash-outline"
          label={t('editor.void.order')}
          detail={t('editor.void.refundFirst')}
          onPress={showPayments}
        />
      )}
      {!(order?.paid > 0) && (
        <ListRow
          destructive
          icon="trash-outline"
          label={t(needsVoid ? 'editor.void.order' : 'editor.discard.action')}
          disabled={isEmpty}
          onPress={needsVoid ? opens('void') : does(() => discard(order, t))}
        />
      )}
    </Sheet>
  );
};

export const SoldOutSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const items = useTill((till) => till.menu.items);
  const soldOut = useTill((till) => till.soldOut);
  // Those sold out on opening come first, and no row moves under the finger.
  const options = useMemo(() => {
    const rank = (item) => Number(!useTill.getState().soldOut[item.id]);
    return [...items]
      .sort((a, b) => rank(a) - rank(b))
      .map((item) => ({ value: item.id, label: nameOf(item) }));
  }, [items, nameOf]);
  return (
    <OptionSheet
      multiple
      title={t('editor.soldOut.title')}
      options={options}
      chosen={Object.keys(soldOut).filter((itemId) => soldOut[itemId])}
      onPick={(itemId) => markSoldOut(itemId, !soldOut[itemId])}
      onClose={onClose}
    />
  );
};

const styles = StyleSheet.create({
  list: { gap: 0, paddingHorizontal: space.sm, paddingVertical: space.sm },
});
