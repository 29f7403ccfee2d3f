import { isClosed } from '@cloud-pos/core/orders/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button, EmptyState, Notice, Sheet } from '../../../components';
import { OrderRow } from '../../../components/orders/OrderRow';
import { orderName, orderTitle } from '../../../components/orders/orderText';
import { SplitSheet } from '../../../components/orders/SplitSheet';
import { TableChooser } from '../../../components/orders/TableChooser';
import { useSingleFlight } from '../../../components/orders/useSingleFlight';
import { confirm } from '../../../services/confirm';
import { dispatch } from '../../../services/till';
import { showError, showToast } from '../../../services/toasts';
import { useTill } from '../../../stores/tillStore';
import { space } from '../../../styles/tokens';
import { changeDetails } from '../editorActions';
import { useEditor, useOrderDetails } from '../editorSession';

export const MoveSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const editor = useEditor();
  const tableId = useOrderDetails((details) => details.table?.id);
  const [taken, setTaken] = useState(null);
  const [run] = useSingleFlight((action) => action().then(onClose, showError));
  const seat = (table) => run(() => changeDetails(editor, { table }));
  const join = (other) =>
    run(async () => {
      if (editor.order()) await dispatch('order.merge', other.id, { fromOrderId: editor.orderId });
      else editor.navigation.setParams({ orderId: other.id, draft: undefined });
    });

  const other = taken && orderName(taken.order, t);
  const footer = taken && (
    <>
      <Button variant="outline" label={t('editor.move.keepApart')} onPress={() => seat(taken.table)} />
      <Button label={t('editor.move.join', { order: other })} onPress={() => join(taken.order)} />
    </>
  );
  return (
    <Sheet title={t(tableId ? 'editor.move.title' : 'editor.ask.dineIn')} footer={footer} onClose={onClose}>
      <TableChooser
        orderId={editor.orderId}
        tableId={taken?.table.id ?? tableId}
        onPick={(table, [order]) => (order ? setTaken({ table, order }) : seat(table))}
      />
      {taken && <Notice message={t('editor.move.taken', { table: taken.table.label, order: other })} />}
    </Sheet>
  );
};

export const MergeSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const editor = useEditor();
  const orders = useTill((till) => till.orders);
  const tableId = orders[editor.orderId]?.tableId;
  const rank = (order) => Number(!tableId || order.tableId !== tableId);
  const others = Object.values(orders)
    .filter((order) => order.id !== editor.orderId && !isClosed(order))
    .sort((a, b) => rank(a) - rank(b) || b.createdAt - a.createdAt);

  const [merge] = useSingleFlight(async (other) => {
    const names = { other: orderTitle(other, t), order: orderTitle(editor.order(), t) };
    const question = {
      title: t('editor.merge.question'),
      message: t('editor.merge.message', names),
      confirmLabel: t('editor.merge.confirm'),
    };
    if (await confirm(question))
      await dispatch('order.merge', editor.orderId, { fromOrderId: other.id }).then(onClose, showError);
  });
  return (
    <Sheet scroll={false} title={t('editor.merge.title')} style={styles.list} onClose={onClose}>
      <FlatList
        data={others}
        renderItem={({ item }) => <OrderRow order={item} onPress={() => merge(item)} />}
        ListEmptyComponent={<EmptyState icon="git-merge-outline" title={t('editor.merge.none')} />}
      />
    </Sheet>
  );
};

/** The editor goes on with the part that was split off, which is usually about to be paid. */
export const SplitOrderSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const editor = useEditor();
  const order = useTill((till) => till.orders[editor.orderId]);
  const follow = (orderId) => {
    onClose();
    showToast(t('editor.splitDone', { order: orderName(order, t) }));
    editor.navigation.setParams({ orderId, draft: undefined });
  };
  return order ? <SplitSheet order={order} onSplit={follow} onClose={onClose} /> : null;
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.sm, paddingVertical: space.sm },
});
