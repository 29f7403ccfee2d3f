import { db } from '../db/index.js';
import { fetchPage } from '../http/paging.js';
import { loadOrderRows, orderOf } from '../orders/store.js';
import { canBeApplied } from './resolve.js';

async function summariesOf(branchId, orderIds) {
  const rows = orderIds.length > 0 ? await loadOrderRows(orderIds) : [];
  const orders = rows.filter((row) => row.branchId === branchId).map(orderOf);
  return new Map(
    orders.map((order) => {
      const { id, number, reference, usesReference, status, total, refundDue, currency } = order;
      return [id, { id, number, reference, usesReference, status, total, refundDue, currency }];
    }),
  );
}

/** Open entries oldest first, as they must be applied; settled ones newest first. */
export async function listReviews({ branchId, state, ...page }) {
  const isOpen = state === 'open';
  const query = db()
    .selectFrom('reviews')
    .leftJoin('staff', 'staff.id', 'reviews.staffId')
    .leftJoin('staff as resolver', 'resolver.id', 'reviews.resolvedBy')
    .leftJoin('terminals', 'terminals.id', 'reviews.terminalId')
    .selectAll('reviews')
    .select(['staff.name as staffName', 'resolver.name as resolverName', 'terminals.name as terminalName'])
    .where('reviews.branchId', '=', branchId)
    .where('resolvedAt', isOpen ? 'is' : 'is not', null);
  const { data, next } = await fetchPage(query, page, { position: 'integer' }, isOpen ? 'asc' : 'desc');
  const orders = await summariesOf(branchId, [...new Set(data.flatMap(({ orderId }) => orderId ?? []))]);
  const entries = data.map(({ accountId: _, ...row }) => {
    const detail = JSON.parse(row.detail);
    return {
      ...row,
      detail,
      canApply: isOpen && canBeApplied(detail),
      order: orders.get(row.orderId) ?? null,
    };
  });
  return { data: entries, next };
}
