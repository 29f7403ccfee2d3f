import { businessDayOf } from '@cloud-pos/core/businessDay';
import { id } from '@cloud-pos/core/fields';
import { cashMoveSchema, openSessionSchema } from '@cloud-pos/core/records/cash';
import { refuse } from '@cloud-pos/core/refusal';
import { db } from '../db/index.js';
import { loadMenu } from '../menu/load.js';
import { tenderFrom } from '../orders/inputs.js';
import { closeUncounted, inBaseCurrency } from './closing.js';
import { openSessionId, openSessionRow } from './sessions.js';

async function insertNew(table, row) {
  const { numInsertedOrUpdatedRows } = await db()
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  if (Number(numInsertedOrUpdatedRows) === 0) refuse('id_conflict', `The id ${row.id} is already in use.`);
}

export const commands = {
  'cashSession.open': {
    schema: openSessionSchema.extend({ id }),
    right: 'cash.operate',
    async apply({ data, at }, { branchId, terminalId, staffId }) {
      const { branch } = await loadMenu(branchId);
      // A restored backup may lack a closing. The cash from here on still belongs to the new float.
      const earlier = await openSessionRow(terminalId);
      if (earlier) await closeUncounted(earlier, branch, at);
      const opening = { branchId, terminalId, staffId, currency: branch.currency, openedAt: at };
      await insertNew('cashSessions', { ...data, ...opening });
    },
  },

  'cash.move': {
    schema: cashMoveSchema.extend({ id }),
    right: 'cash.operate',
    // The cash has moved, so it reaches the journal even if a manager has closed the session meanwhile.
    async apply({ data, at }, { branchId, terminalId, staffId }) {
      const menu = await loadMenu(branchId);
      const tender = tenderFrom(menu, data);
      await insertNew('cashMoves', {
        ...{ ...data, ...tender, branchId, terminalId, staffId },
        cashSessionId: openSessionId(terminalId),
        amountBase: inBaseCurrency(data.amount, tender, menu.branch, 'amount'),
        businessDay: businessDayOf(at, menu.branch),
        createdAt: at,
      });
    },
  },
};
