import { id } from '@cloud-pos/core/fields';
import * as z from 'zod';
import { sendCsv } from './csv.js';
import { salesRows } from './salesCsv.js';
import { reportQuery, scopeOf } from './scope.js';
import { runReport, stopReportThread } from './thread.js';

const salesQuery = reportQuery.extend({
  branchId: id.optional(),
  brandId: id.optional(),
  top: z.coerce.number().int().min(1).max(1000).default(10),
});

export function routes(app) {
  app.addHook('onClose', async () => app.run(stopReportThread));

  app.get(
    '/reports/sales',
    {
      rule: { right: 'reports.view' },
      schema: {
        summary: 'Sales net of refunds, for a branch, a brand or every branch in reach',
        querystring: salesQuery,
      },
    },
    async ({ caller, query }, reply) => {
      const scope = await scopeOf(caller, query);
      if (query.format === 'json') return runReport('sales', { ...scope, top: query.top });
      const rows = salesRows(await runReport('sales', scope), query.lang);
      return sendCsv(reply, `sales-${scope.from}-${scope.to}`, rows);
    },
  );
}
