import { id, name } from '@cloud-pos/core/fields';
import { pairingSchema } from '@cloud-pos/core/records/auth';
import * as z from 'zod';
import { fetchPage, pageQuery } from '../http/paging.js';
import { OWNER_ONLY, SIGNED_IN } from '../http/rules.js';
import { activeTerminals, pairTerminal, releaseTerminal, renameTerminal } from './terminals.js';

export const statuses = { plan_limit: 409, terminal_released: 401 };

export function routes(app) {
  const rule = { right: 'terminals.manage', callers: SIGNED_IN };

  app.post(
    '/terminals/pair',
    {
      rule: { callers: OWNER_ONLY },
      schema: { summary: 'Pair a device with a branch', body: pairingSchema },
    },
    ({ body }) => pairTerminal(body),
  );

  app.get(
    '/terminals',
    {
      rule,
      schema: {
        summary: 'List paired terminals',
        querystring: pageQuery.extend({ branchId: id.optional() }),
      },
    },
    ({ query }) => {
      const terminals = activeTerminals().$if(query.branchId, (all) =>
        all.where('branchId', '=', query.branchId),
      );
      return fetchPage(terminals, query, { 'terminals.createdAt': 'integer', 'terminals.id': 'text' });
    },
  );

  app.patch(
    '/terminals/:id',
    { rule, schema: { summary: 'Rename a terminal', body: z.object({ name }) } },
    ({ params, body }) => renameTerminal(params.id, body.name),
  );

  app.delete('/terminals/:id', { rule, schema: { summary: "Release a terminal's seat" } }, ({ params }) =>
    releaseTerminal(params.id),
  );
}
