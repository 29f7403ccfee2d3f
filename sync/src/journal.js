const PATCH_SLOTS = 100;

/**
 * The server's state as this terminal last knew it: one full copy, then patches holding only the orders that
 * changed. Each patch names the record before it, so whatever is read back is a state that really existed.
 */
export function createJournal({ store, terminalId, newId }) {
  const baseKey = `till-${terminalId}-base`;
  const patchKey = (slot) => `till-${terminalId}-patch-${slot}`;
  let lastId = null;
  let nextSlot = 0;

  return {
    async read() {
      const base = await store.read(baseKey);
      if (!base) return null;
      const orders = new Map(base.orders.map((order) => [order.id, order]));
      let last = base;
      for (nextSlot = 0; nextSlot < PATCH_SLOTS; nextSlot += 1) {
        const patch = await store.read(patchKey(nextSlot));
        if (patch?.after !== last.id) break;
        for (const order of patch.orders) orders.set(order.id, order);
        last = patch;
      }
      lastId = last.id;
      return { facts: last.facts, orders: [...orders.values()] };
    },

    /** One call at a time. `changedOrders` is null when a patch cannot express the change. */
    async write({ facts, changedOrders, allOrders }) {
      const id = newId();
      const after = lastId;
      // Until this write is known to have worked, only a full copy may follow it.
      lastId = null;
      if (after && changedOrders && nextSlot < PATCH_SLOTS) {
        await store.write(patchKey(nextSlot), { id, after, facts, orders: changedOrders });
        nextSlot += 1;
      } else {
        await store.write(baseKey, { id, facts, orders: allOrders() });
        nextSlot = 0;
      }
      lastId = id;
    },

    async erase() {
      await store.remove(baseKey);
      for (let slot = 0; slot < PATCH_SLOTS; slot += 1) await store.remove(patchKey(slot));
    },
  };
}
