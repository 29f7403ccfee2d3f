import { timesDecimal } from '../money.js';

/** Emits what `parts`, `[{line, qty}]`, take from stock (`sign` -1) or put back (+1), modifiers included. */
export function moveStock(change, order, kind, sign, parts) {
  const movements = parts.flatMap(({ line, qty }) =>
    [line, ...line.modifiers]
      .filter((source) => source.stockItemId && Number(source.stockQtyPerUnit) > 0)
      .map(({ stockItemId, stockQtyPerUnit }) => ({
        stockItemId,
        lineId: line.id,
        qty: timesDecimal(stockQtyPerUnit, sign * qty),
      })),
  );
  if (movements.length) change.emit('stock', order, { kind, movements });
}

export const wholeLines = (lines) => lines.map((line) => ({ line, qty: line.qty }));
