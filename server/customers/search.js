import { customerSearchWords, looksLikePhone } from '@cloud-pos/core/customers';
import { db } from '../db/index.js';
import { fetchPage } from '../http/paging.js';
import { holdsText } from '../records/search.js';
import { CUSTOMER_COLUMNS, findByTypedPhone } from './customers.js';

/** A page of customers in order of name. The search reads the index alone, and then only the page's rows. */
export async function searchCustomers({ q = '', ...page }, branchId) {
  // A caller's whole number is the usual search, and has an index of its own.
  const caller = looksLikePhone(q) && !page.cursor && (await findByTypedPhone(q, branchId));
  if (caller) return { data: [caller], next: null };

  const listed = db().selectFrom('customers').select(['search', 'id']).where('search', 'is not', null);
  const matching = customerSearchWords(q).reduce(
    (query, word) => query.where(holdsText('search', word)),
    listed,
  );
  const { data: matches, next } = await fetchPage(matching, page, { search: 'text', id: 'text' });
  if (matches.length === 0) return { data: [], next };

  const ids = matches.map(({ id }) => id);
  const rows = await db().selectFrom('customers').select(CUSTOMER_COLUMNS).where('id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return { data: ids.map((id) => byId.get(id)), next };
}
