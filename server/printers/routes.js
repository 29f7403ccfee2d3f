import { partId } from '@cloud-pos/core/orders/schemas';
import { refuse } from '@cloud-pos/core/refusal';
import * as z from 'zod';
import { issueToken } from '../auth/tokens.js';
import { loadMenu } from '../menu/load.js';
import { runRequest } from '../orders/requests.js';

export function routes(app) {
  app.post(
    '/orders/:id/tickets/claim',
    {
      rule: { callers: ['terminal'] },
      schema: {
        summary: 'Become the one terminal that prints a ticket which has none',
        body: z.object({ ticketId: partId }),
      },
    },
    async (request) => {
      const { params, body } = request;
      const order = await runRequest(request, params.id, (run) => run('ticket.claim', body));
      return order.tickets.find(({ id }) => id === body.ticketId);
    },
  );

  app.post(
    '/print-bridge/tokens',
    {
      rule: { right: 'printers.edit', callers: ['owner', 'staff'] },
      schema: { summary: "Issue the token that this terminal's print bridge reads the printers with" },
    },
    async ({ caller: { terminalId } }) => {
      if (!terminalId)
        refuse('terminal_needed', 'Sign in on the paired terminal that the bridge will serve.');
      return { token: (await issueToken({ kind: 'bridge', terminalId })).token };
    },
  );

  app.get(
    '/print-bridge/printers',
    {
      rule: { callers: ['bridge'] },
      schema: { summary: 'List the addresses that a print bridge may print to' },
    },
    async ({ caller }) => {
      const { printers } = await loadMenu(caller.branchId);
      return { data: printers.map(({ ip, port }) => ({ ip, port })), next: null };
    },
  );
}
