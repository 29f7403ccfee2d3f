import { id, optionalText } from '@cloud-pos/core/fields';
import * as z from 'zod';
import { pageQuery } from '../http/paging.js';
import { listReviews } from './list.js';
import { resolveReviews } from './resolve.js';

export function routes(app) {
  const rule = { right: 'review.resolve' };

  const list = {
    summary: 'List the refused and flagged changes of a branch',
    querystring: pageQuery.extend({ branchId: id, state: z.enum(['open', 'resolved']).default('open') }),
  };
  app.get('/reviews', { rule, schema: list }, ({ query }) => listReviews(query));

  const resolve = {
    summary: 'Dismiss review entries, or apply the changes that they hold',
    body: z.object({
      branchId: id,
      ids: z.array(id).min(1).max(500),
      action: z.enum(['dismiss', 'apply']),
      note: optionalText(200),
    }),
  };
  app.post('/reviews/resolve', { rule, schema: resolve }, ({ caller, body }) => resolveReviews(caller, body));
}
