import { recordMovements } from './movements.js';

export default function moveStock(effects, work) {
  const movements = [];
  const counts = new Map();
  for (const { type, kind, order, command, movements: moved } of effects) {
    if (type !== 'stock') continue;
    for (const { stockItemId, qty } of moved) {
      const count = (counts.get(command.id) ?? 0) + 1;
      counts.set(command.id, count);
      // An id that follows from the command stays the same when a terminal resends after a restore.
      const id = `${command.id}-${String(count).padStart(3, '0')}`;
      movements.push({
        id,
        stockItemId,
        kind,
        qty,
        orderId: order.id,
        staffId: command.staffId ?? null,
        createdAt: command.at,
      });
    }
  }
  return recordMovements(work, movements);
}
