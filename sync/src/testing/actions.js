import { branchTerms, buildLine } from '@cloud-pos/core/menu';
import { cashCommand } from '@cloud-pos/core/orders/cash';
import { unsentLines } from '@cloud-pos/core/orders/model';

/** What staff do at a till, as the screens dispatch it. Each resolves once its change is stored. */
export function staffActions({ state, dispatchAll, newId }) {
  const order = (orderId) => state().orders[orderId];
  const dispatch = (type, orderId, data) => dispatchAll([{ type, orderId, data }]);

  /** Each of `items` is a menu item, or `{item, qty, modifierIds}`. */
  const addAction = (orderId, items) => ({
    type: 'line.add',
    orderId,
    data: {
      lines: items.map((choice) => {
        const { item, qty, modifierIds } = choice.item ? choice : { item: choice };
        return buildLine(state().menu, { id: newId(), itemId: item.id, qty, modifierIds });
      }),
    },
  });

  const actions = {
    order,
    dispatch,
    add: (orderId, ...items) => dispatchAll([addAction(orderId, items)]),
    send: (orderId) =>
      dispatch('order.send', orderId, { lineIds: unsentLines(order(orderId)).map(({ id }) => id) }),
    payCash: (orderId, tender) => dispatchAll([cashCommand(order(orderId), newId(), tender)]),

    /** Resolves with the order's id. */
    async open(items, details = {}) {
      const orderId = newId();
      const data = {
        ...branchTerms(state().menu.branch),
        type: details.table ? 'dineIn' : 'takeaway',
        ...details,
      };
      await dispatchAll([{ type: 'order.open', orderId, data }, addAction(orderId, items)]);
      return orderId;
    },

    async sell(items, details) {
      const orderId = await actions.open(items, details);
      await actions.payCash(orderId);
      return orderId;
    },
  };
  return actions;
}
