import { branchTerms, buildLine, findByBarcode, modifierGroupsOf } from '@cloud-pos/core/menu';
import { cashCommand } from '@cloud-pos/core/orders/cash';
import { MAX_QTY, unsentLines } from '@cloud-pos/core/orders/model';
import i18next from 'i18next';
import { absorbDoubleTap } from '../../components/orders/TapShield';
import { haptics } from '../../services/haptics';
import { newId } from '../../services/ids';
import { openDrawer } from '../../services/printing';
import { dispatch, dispatchAll } from '../../services/till';
import { showError, showToast } from '../../services/toasts';
import { useSession } from '../../stores/sessionStore';
import { useTill } from '../../stores/tillStore';

const modifierKey = (line) => line.modifiers.map(({ modifierId }) => modifierId).join();

/** Only this terminal's own lines grow, so that two waiters never edit the same one. */
const canGrow = (line, added) =>
  line.itemId === added.itemId &&
  line.addedBy === useSession.getState().terminal.id &&
  line.unitPrice === added.unitPrice &&
  line.qty + added.qty <= MAX_QTY &&
  !(line.held || line.note || line.discount || added.note) &&
  modifierKey(line) === modifierKey(added);

/** Rings `{itemId, qty, modifierIds, note}`. The first item turns a draft into an order. */
export async function ring(editor, choice) {
  const { draft, isPaying } = editor.store.getState();
  if (isPaying) return;
  const { menu } = useTill.getState();
  const { orderId } = editor;
  const order = editor.order();
  const added = buildLine(menu, { id: newId(), ...choice });
  const twin = order && unsentLines(order).findLast((line) => canGrow(line, added));
  if (twin) return dispatch('line.edit', orderId, { lineId: twin.id, qty: twin.qty + added.qty });

  const actions = [{ type: 'line.add', orderId, data: { lines: [added] } }];
  if (!order) {
    const { promotion, ...details } = draft;
    actions.unshift({ type: 'order.open', orderId, data: { ...branchTerms(menu.branch), ...details } });
    if (promotion) actions.push({ type: 'order.promotion', orderId, data: { promotion } });
  }
  return dispatchAll(actions);
}

export function pickItem(editor, item) {
  const { menu, soldOut } = useTill.getState();
  if (!soldOut[item.id] && modifierGroupsOf(menu, item).length === 0)
    return ring(editor, { itemId: item.id }).catch(showError);
  absorbDoubleTap();
  editor.openSheet('item', { itemId: item.id });
}

export function ringBarcode(editor, barcode) {
  const item = findByBarcode(useTill.getState().menu, barcode);
  if (item) return pickItem(editor, item);
  haptics.failure();
  showToast(i18next.t('editor.scan.unknown', { barcode }), { tone: 'error' });
}

export function stepLine(editor, lineId, step) {
  const line = editor.order()?.lines.find(({ id }) => id === lineId);
  if (!line) return;
  const qty = line.qty + step;
  if (qty > 0) return dispatch('line.edit', editor.orderId, { lineId, qty }).catch(showError);
  absorbDoubleTap();
  dispatch('line.remove', editor.orderId, { lineIds: [lineId] }).catch(showError);
}

async function changeHeader(editor, type, data) {
  if (editor.order()) await dispatch(type, editor.orderId, data);
  else editor.store.setState(({ draft }) => ({ draft: { ...draft, ...data } }));
}

export const changeDetails = (editor, details) => changeHeader(editor, 'order.update', details);
export const changePromotion = (editor, promotion) => changeHeader(editor, 'order.promotion', { promotion });

export const markSoldOut = (itemId, soldOut) =>
  dispatch('item.soldOut', undefined, { itemId, soldOut }).catch(showError);

/** A delivery is not cooked or paid before it has somewhere to go. A platform's own couriers know that already. */
function asksForAddress(editor) {
  const { type, address, source } = editor.order();
  if (type !== 'delivery' || address || source === 'aggregator') return false;
  editor.openSheet('customer');
  showToast(i18next.t('editor.addressFirst'), { tone: 'info' });
  return true;
}

/** Sends the lines that are not held or, with `held`, fires those that are. */
export function sendToKitchen(editor, { held = false } = {}) {
  const lines = unsentLines(editor.order()).filter((line) => line.held === held);
  if (lines.length === 0 || asksForAddress(editor)) return;
  // The button may now offer to fire the held lines.
  if (lines.length < unsentLines(editor.order()).length) absorbDoubleTap();
  dispatch('order.send', editor.orderId, { lineIds: lines.map(({ id }) => id) }).then(
    haptics.success,
    showError,
  );
}

export async function takeExactCash(editor) {
  if (editor.store.getState().isPaying || asksForAddress(editor)) return;
  editor.store.setState({ isPaying: true });
  try {
    const command = cashCommand(editor.order(), newId());
    await dispatchAll([command]);
    haptics.success();
    if (command.type === 'payment.cash') openDrawer();
    absorbDoubleTap();
    editor.navigation.navigate('Receipt', { orderId: editor.orderId });
  } catch (error) {
    showError(error);
  } finally {
    editor.store.setState({ isPaying: false });
  }
}

export function openPayment(editor) {
  if (editor.store.getState().isPaying || asksForAddress(editor)) return;
  absorbDoubleTap();
  editor.navigation.navigate('Payment', { orderId: editor.orderId });
}
