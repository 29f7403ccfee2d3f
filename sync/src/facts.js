/** All that a terminal knows from the server, apart from the orders and the menu. Never mutated. */
export const NO_FACTS = {
  epoch: null,
  cursor: 0,
  appliedSeq: 0,
  // Commands up to here were acknowledged by a server that has since been restored from a backup.
  resendThroughSeq: 0,
  heardAt: 0,
  clockOffsetMs: 0,
  utcOffsetMinutes: 0,
  menuVersion: null,
  soldOut: {},
  lowStock: {},
  reviewCount: 0,
};

export function withSoldOut(current, { itemId, soldOut }) {
  const next = { ...current, [itemId]: true };
  if (!soldOut) delete next[itemId];
  return next;
}

function withLevels(current, levels) {
  if (!levels.some(({ stockItemId, low }) => low || stockItemId in current)) return current;
  const next = { ...current };
  for (const { stockItemId, onHand, low } of levels) {
    if (low) next[stockItemId] = onHand;
    else delete next[stockItemId];
  }
  return next;
}

/** What one event changes in the facts. */
export function factsChangedBy(event, facts, terminalId) {
  switch (event.type) {
    case 'queue.applied':
      return event.terminalId === terminalId ? { appliedSeq: event.seq } : null;
    case 'item.soldOut':
      return { soldOut: withSoldOut(facts.soldOut, event) };
    case 'stock.updated':
      return { lowStock: withLevels(facts.lowStock, event.levels) };
    case 'review.updated':
      return { reviewCount: event.openCount };
    default:
      return null;
  }
}
