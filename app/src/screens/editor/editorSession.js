import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import { absorbDoubleTap } from '../../components/orders/TapShield';
import { useSteadySelector } from '../../hooks/useSteadySelector';
import { newId } from '../../services/ids';
import { useTill } from '../../stores/tillStore';

/**
 * One order's time in the editor. Until its first item, a new order is only a `draft` of its details.
 * A draft's `barcode` was scanned before the editor came up.
 * `isPaying` is set from the tap on Exact cash until the receipt is shown.
 */
export function createEditorSession({ orderId, draft: { barcode, ...draft } = {} }, navigation) {
  const id = orderId ?? newId();
  const store = createStore(() => ({
    draft: { type: 'takeaway', ...draft },
    firstScan: barcode,
    query: '',
    sheet: null,
    isCartOpen: false,
    isPaying: false,
  }));
  return {
    orderId: id,
    isNew: !orderId,
    navigation,
    store,
    order: () => useTill.getState().orders[id],
    openSheet: (name, props) => store.setState({ sheet: { name, props } }),
    closeSheet: (sheet) => {
      absorbDoubleTap();
      // It may have opened the next one already.
      if (store.getState().sheet === sheet) store.setState({ sheet: null });
    },
  };
}

export const EditorContext = createContext(null);
export const useEditor = () => useContext(EditorContext);
export const useEditorState = (select) => useStore(useEditor().store, select);

/** Redraws only when `select(order, till)` changes, field by field. The order is undefined for a draft. */
export function useEditedOrder(select) {
  const { orderId } = useEditor();
  return useTill(useSteadySelector((till) => select(till.orders[orderId], till)));
}

/** The same, with the draft standing in for an order that has no items yet. */
export function useOrderDetails(select) {
  const draft = useEditorState((state) => state.draft);
  return useEditedOrder((order, till) => select(order ?? draft, till));
}
