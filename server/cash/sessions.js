import { refuse } from '@cloud-pos/core/refusal';
import { db } from '../db/index.js';
import { readDrawer, readMoves } from './drawer.js';

/** A subquery, so that a sale finds its drawer inside the statement that stores its payment. */
export const openSessionId = (terminalId) =>
  db()
    .selectFrom('cashSessions')
    .select('id')
    .where('terminalId', '=', terminalId)
    .where('closedAt', 'is', null);

export const sessionRows = () =>
  db()
    .selectFrom('cashSessions as session')
    .leftJoin('terminals', 'terminals.id', 'session.terminalId')
    .leftJoin('staff as opener', 'opener.id', 'session.staffId')
    .leftJoin('staff as closer', 'closer.id', 'session.closedBy')
    .select(['session.id', 'session.branchId', 'session.terminalId', 'session.staffId', 'session.currency'])
    .select(['openingFloat', 'openedAt', 'closedAt', 'currencies', 'varianceBase', 'note'])
    .select(['terminals.name as terminalName', 'opener.name as staffName', 'closer.name as closerName']);

export const openSessionRow = (terminalId) =>
  sessionRows().where('session.id', '=', openSessionId(terminalId)).executeTakeFirst();

export async function sessionRow(id) {
  const row = await sessionRows().where('session.id', '=', id).executeTakeFirst();
  return row ?? refuse('not_found', 'There is no such cash session.');
}

/** A closed session keeps the figures that it was counted against. An open one is added up now. */
export async function summaryOf(row) {
  const isOpen = row.closedAt === null;
  const currencies = isOpen ? (await readDrawer(row)).currencies : JSON.parse(row.currencies);
  const [{ expected, counted }] = currencies;
  return {
    ...row,
    status: isOpen ? 'open' : 'closed',
    currencies,
    expectedCash: expected,
    countedCash: counted,
  };
}

export const detailOf = async (row) => ({ ...(await summaryOf(row)), moves: await readMoves(row.id) });
