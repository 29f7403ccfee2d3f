import { id } from '@cloud-pos/core/fields';
import { db } from '../db/index.js';
import { fetchPage, pageQuery } from '../http/paging.js';

const NEWEST_FIRST = [{ 'auditEntries.createdAt': 'integer', 'auditEntries.id': 'text' }, 'desc'];

export function routes(app) {
  const schema = {
    summary: 'Who voided, refunded, discounted or approved what, newest first',
    querystring: pageQuery.extend({ branchId: id }),
  };
  app.get('/audit', { rule: { right: 'audit.view' }, schema }, async ({ query }) => {
    const entries = db()
      .selectFrom('auditEntries')
      .leftJoin('staff as actor', 'actor.id', 'auditEntries.staffId')
      .leftJoin('staff as approver', 'approver.id', 'auditEntries.approvedBy')
      .select([
        'auditEntries.id',
        'auditEntries.createdAt',
        'orderId',
        'action',
        'detail',
        'staffId',
        'approvedBy',
      ])
      .select(['actor.name as staffName', 'approver.name as approverName'])
      .where('branchId', '=', query.branchId);
    const { data, next } = await fetchPage(entries, query, ...NEWEST_FIRST);
    return { data: data.map((entry) => ({ ...entry, detail: JSON.parse(entry.detail) })), next };
  });
}
