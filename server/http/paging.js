import { text } from '@cloud-pos/core/fields';
import { refuseField } from '@cloud-pos/core/refusal';
import { sql } from 'kysely';
import * as z from 'zod';

const MAX_PAGE_SIZE = 500;

/** The query string of a list. Extend it with the list's own filters. */
export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
  cursor: z.string().max(4000).optional(),
});

const CURSOR_PARTS = { text: text(3000), integer: z.int() };
const keyOf = (column) => column.split('.').at(-1);

function readCursor(cursor, types) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    z.tuple(types.map((type) => CURSOR_PARTS[type])).parse(values);
    return values;
  } catch {
    refuseField('cursor', 'invalid_input', "The cursor must be the `next` of this list's previous page.");
  }
}

/**
 * One page of a select as `{data, next}`, at the same cost however deep it is.
 * `orderBy` maps selected columns, unique together, to their type: `{createdAt: 'integer', id: 'text'}`.
 */
export async function fetchPage(query, { limit, cursor }, orderBy, direction = 'asc') {
  const columns = Object.keys(orderBy);
  let page = columns.reduce((ordered, column) => ordered.orderBy(column, direction), query).limit(limit + 1);
  if (cursor) {
    const last = sql`(${sql.join(readCursor(cursor, Object.values(orderBy)))})`;
    page = page.where(sql`(${sql.join(columns.map(sql.ref))})`, direction === 'asc' ? '>' : '<', last);
  }
  const rows = await page.execute();
  if (rows.length <= limit) return { data: rows, next: null };
  const lastValues = columns.map((column) => rows[limit - 1][keyOf(column)]);
  return { data: rows.slice(0, limit), next: Buffer.from(JSON.stringify(lastValues)).toString('base64url') };
}
