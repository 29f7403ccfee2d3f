import { id } from '@cloud-pos/core/fields';
import { closeSessionSchema } from '@cloud-pos/core/records/cash';
import { requireBranch } from '../branches/reach.js';
import { transaction } from '../db/index.js';
import { fetchPage, pageQuery } from '../http/paging.js';
import { PEOPLE_AND_TERMINALS, requireRight, SIGNED_IN } from '../http/rules.js';
import { closeSession } from './closing.js';
import { detailOf, openSessionRow, sessionRow, sessionRows, summaryOf } from './sessions.js';

export const statuses = { session_closed: 409 };

/** A cashier reaches the sessions of the terminal that they are signed in on. */
async function reachSession(caller, sessionId) {
  const row = await sessionRow(sessionId);
  await requireBranch(caller, row.branchId);
  if (row.terminalId !== caller.terminalId) requireRight(caller, 'cash.oversee');
  return row;
}

const atOneMoment = (read) => (request) => transaction(() => read(request), { snapshot: true });

export function routes(app) {
  app.get(
    '/cash-sessions',
    {
      rule: { right: 'cash.oversee' },
      schema: {
        summary: "List a branch's cash sessions, newest first",
        querystring: pageQuery.extend({ branchId: id }),
      },
    },
    async ({ query }) => {
      const rows = sessionRows().where('session.branchId', '=', query.branchId);
      const { data, next } = await fetchPage(
        rows,
        query,
        { openedAt: 'integer', 'session.id': 'text' },
        'desc',
      );
      return { data: await Promise.all(data.map(summaryOf)), next };
    },
  );

  app.get(
    '/cash-sessions/current',
    {
      rule: { right: 'cash.operate', callers: PEOPLE_AND_TERMINALS },
      schema: { summary: "The open cash session of the caller's terminal, as {session}, or null" },
    },
    atOneMoment(async ({ caller }) => {
      const row = caller.terminalId && (await openSessionRow(caller.terminalId));
      return { session: row ? await detailOf(row) : null };
    }),
  );

  app.get(
    '/cash-sessions/:id',
    { rule: { right: 'cash.operate' }, schema: { summary: 'A cash session with its pay-ins and pay-outs' } },
    atOneMoment(async ({ caller, params }) => detailOf(await reachSession(caller, params.id))),
  );

  app.post(
    '/cash-sessions/:id/close',
    {
      rule: { right: 'cash.operate', callers: SIGNED_IN },
      schema: { summary: 'Close a cash session with the count of each currency', body: closeSessionSchema },
    },
    async ({ caller, params, body }) =>
      closeSession(await reachSession(caller, params.id), body, caller.staffId),
  );
}
