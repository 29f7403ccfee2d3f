import { foldForSearch } from '@cloud-pos/core/text';
import { sql } from 'kysely';
import { withinReach } from '../branches/reach.js';
import { idsOfCustomer } from '../customers/customers.js';
import { db } from '../db/index.js';
import { fetchPage } from '../http/paging.js';
import { orderOf } from './store.js';

const holds = (part) => sql`search like ${`%${part.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

function matching(eb, query) {
  const folded = foldForSearch(query);
  // A short number is an order's or a table's. Inside a phone number it would match nearly everything.
  const [, number] = /^(?:#(?=\d+$)|(?=\d{1,3}$))(\d+)$/.exec(folded) ?? [];
  if (number) return eb.or([holds(` #${number} `), holds(` ${number} `)]);
  const withoutTrunkPrefix = (word) => word.replace(/^0+(?=\d{2,}$)/, '');
  return eb.and(folded.split(' ').map(withoutTrunkPrefix).map(holds));
}

/** Orders, newest first. Emptied and merged ones are left out. */
export async function listOrders(caller, { branchId, customerId, status, type, from, to, q, ...page }) {
  // A branch's own list follows its daily numbers, which is the order of its index.
  const orderBy =
    branchId && !customerId
      ? { businessDay: 'text', number: 'integer' }
      : { createdAt: 'integer', id: 'text' };
  const filters = Object.entries({ branchId, status, type }).filter(([, value]) => value);
  const query = withinReach(db().selectFrom('orders'), caller)
    .select([...Object.keys(orderBy), 'document'])
    .where((eb) => eb.and({ ...Object.fromEntries(filters), discarded: 0 }))
    .$if(Boolean(customerId), (orders) => orders.where('customerId', 'in', idsOfCustomer(customerId)))
    .$if(Boolean(from), (orders) => orders.where('businessDay', '>=', from))
    .$if(Boolean(to), (orders) => orders.where('businessDay', '<=', to))
    .$if(Boolean(q), (orders) => orders.where((eb) => matching(eb, q)));
  const { data, next } = await fetchPage(query, page, orderBy, 'desc');
  return { data: data.map(orderOf), next };
}
