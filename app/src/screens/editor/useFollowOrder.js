import { isClosed } from '@cloud-pos/core/orders/model';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { orderName } from '../../components/orders/orderText';
import { showToast } from '../../services/toasts';
import { useSession } from '../../stores/sessionStore';
import { useTill } from '../../stores/tillStore';
import { useEditedOrder, useEditor, useEditorState } from './editorSession';

const draftOf = ({ type, source, table, customer, address, vehicleNote, pickupAt, note, promotion }) => ({
  type,
  source,
  table,
  customer,
  address,
  vehicleNote,
  pickupAt,
  note,
  promotion,
});

function leaveClosedOrder(order, navigation, t) {
  const { orders } = useTill.getState();
  const terminalId = useSession.getState().terminal.id;
  const tell = (key, next) => {
    if (order.closed?.by === terminalId) return;
    const names = { order: orderName(order, t), next: next && orderName(next, t) };
    showToast(t(key, names), { tone: 'info', durationMs: 7000 });
  };
  const next = orders[order.mergedInto ?? order.followUps[terminalId]];
  if (next && !isClosed(next)) {
    tell(order.mergedInto ? 'editor.follow.merged' : 'editor.follow.continued', next);
    navigation.setParams({ orderId: next.id, draft: undefined });
  } else if (order.discarded && !order.mergedInto) {
    tell('editor.follow.emptied');
    navigation.setParams({ orderId: undefined, draft: draftOf(order) });
  } else {
    tell(order.paidAt === null && !order.mergedInto ? 'editor.follow.voided' : 'editor.follow.paid');
    navigation.popTo('Tabs');
  }
}

/** Keeps the editor on an open order, whichever terminal merges, pays, voids or empties this one. */
export function useFollowOrder() {
  const { t } = useTranslation();
  const editor = useEditor();
  const isFocused = useIsFocused();
  const isPaying = useEditorState((state) => state.isPaying);
  const state = useEditedOrder((order, till) => {
    if (!order) return 'absent';
    if (!isClosed(order)) return till.unstored.some(({ type }) => type === 'order.open') ? 'opening' : 'open';
    // A change that fails to be stored is taken back.
    return till.unstored.length > 0 && !order.discarded ? 'closing' : 'closed';
  });
  const storedIn = useRef(null);

  useEffect(() => {
    const { navigation } = editor;
    const order = editor.order();
    if (state === 'open') storedIn.current = editor;
    if (!isFocused || !navigation.isFocused() || isPaying) return;
    if (state === 'closed' && order) leaveClosedOrder(order, navigation, t);
    if (state === 'absent' && (!editor.isNew || storedIn.current === editor)) {
      showToast(t('editor.follow.gone'), { tone: 'info' });
      navigation.popTo('Tabs');
    }
  }, [editor, isFocused, isPaying, state, t]);
}
