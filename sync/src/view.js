import { applyCommand } from '@cloud-pos/core/orders/apply';
import { reuseEqualParts } from './reuse.js';

const NO_CHANGE = { orders: [], effects: [] };

/** Applies a command to `draft`, noting in `touched` every order that it read or wrote. */
function applyTo(draft, fallback, command, touched) {
  if (!command.orderId) return NO_CHANGE;
  touched.add(command.orderId);
  const result = applyCommand((id) => {
    if (!id) return undefined;
    touched.add(id);
    return draft.get(id) ?? fallback(id);
  }, command);
  for (const order of result.orders) {
    touched.add(order.id);
    draft.set(order.id, order);
  }
  return result;
}

/**
 * The orders that the screens show: the server's copies with the waiting commands replayed on top.
 * A step is one waiting command: `{command, position, touched}`.
 */
export function createView() {
  const confirmed = new Map();
  const stepsByOrder = new Map();
  let shown = Object.create(null);
  let nextPosition = 0;

  function link(step) {
    for (const id of step.touched) stepsByOrder.set(id, (stepsByOrder.get(id) ?? new Set()).add(step));
  }

  function unlink(step) {
    for (const id of step.touched) {
      const steps = stepsByOrder.get(id);
      steps.delete(step);
      if (steps.size === 0) stepsByOrder.delete(id);
    }
  }

  function show(ids, orderOf) {
    let next = shown;
    for (const id of ids) {
      const order = reuseEqualParts(shown[id], orderOf(id));
      if (order === shown[id]) continue;
      if (next === shown) next = Object.assign(Object.create(null), shown);
      if (order) next[id] = order;
      else delete next[id];
    }
    shown = next;
  }

  /** Grows `ids` by the orders that waiting commands tie to them, and returns those commands in order. */
  function stepsReaching(ids) {
    const steps = new Set();
    for (const id of ids) {
      for (const step of stepsByOrder.get(id) ?? []) {
        steps.add(step);
        for (const other of step.touched) ids.add(other);
      }
    }
    return [...steps].sort((a, b) => a.position - b.position);
  }

  function replay(ids) {
    let draft;
    let steps = stepsReaching(ids);
    // On the new state a command may reach an order with waiting commands of its own, which then join in.
    for (let replayed = -1; replayed !== steps.length; steps = stepsReaching(ids)) {
      draft = new Map();
      replayed = steps.length;
      for (const step of steps) {
        try {
          applyTo(draft, (id) => confirmed.get(id), step.command, step.touched);
        } catch {
          // It no longer applies here. It is still uploaded, and the server sends it to review.
        }
        link(step);
      }
    }
    show(ids, (id) => draft.get(id) ?? confirmed.get(id));
    // With nothing replayed on an order its two copies are equal, and a day's orders should be held once.
    for (const id of ids) if (confirmed.has(id) && !draft.has(id)) confirmed.set(id, shown[id]);
  }

  const newStep = (command) => ({
    command,
    position: nextPosition++,
    touched: new Set(command.orderId ? [command.orderId] : []),
  });

  return {
    orders: () => shown,
    confirmedOrder: (id) => confirmed.get(id),
    confirmedCount: () => confirmed.size,
    confirmedOrders: () => [...confirmed.values()],

    /** Shows all the commands, or throws and shows none. */
    add(commands) {
      const draft = new Map();
      const steps = commands.map(newStep);
      const results = steps.map((step) => applyTo(draft, (id) => shown[id], step.command, step.touched));
      steps.forEach(link);
      show(draft.keys(), (id) => draft.get(id));
      return { steps, results };
    },

    /** Takes in the server's `orders` and drops the `finished` steps, as one change. */
    rebase(orders, finished) {
      for (const order of orders) confirmed.set(order.id, order);
      finished.forEach(unlink);
      replay(new Set([...orders.map(({ id }) => id), ...finished.flatMap(({ touched }) => [...touched])]));
    },

    /** Starts again from the server's `orders`, with `earlier` commands placed before the `kept` steps. */
    reset(orders, earlier, kept) {
      confirmed.clear();
      stepsByOrder.clear();
      for (const order of orders) confirmed.set(order.id, order);
      const steps = earlier.map(newStep);
      for (const step of kept) step.position = nextPosition++;
      [...steps, ...kept].forEach(link);
      replay(new Set([...Object.keys(shown), ...confirmed.keys(), ...stepsByOrder.keys()]));
      return steps;
    },

    /** Forgets those of `orders` that have nothing waiting. */
    forget(orders) {
      const ids = orders.map(({ id }) => id).filter((id) => !stepsByOrder.has(id));
      for (const id of ids) confirmed.delete(id);
      show(ids, () => undefined);
    },
  };
}
