import { sql } from 'kysely';
import { invalid } from '../refusal.js';

export const inOrder = (query, { by, direction }) =>
  by.reduce((sorted, column) => sorted.orderBy(column, direction), query);

/**
 * One page of a query, as `{items, nextCursor}`. The cursor holds the last row's sort values, so
 * a page costs the same however deep it is, and rows added meanwhile shift nothing.
 * `by` is the id column, after a date column if there is one.
 */
export async function page(query, { by, direction }, { limit, cursor }) {
  let ordered = inOrder(query, { by, direction });
  if (cursor) {
    if (cursor.length !== by.length) throw invalid('cursor', 'invalid');
    const columns = sql`(${sql.join(by.map((column) => sql.ref(column)))})`;
    ordered = ordered.where(columns, direction === 'asc' ? '>' : '<', sql`(${sql.join(cursor)})`);
  }
  const rows = await ordered.limit(limit + 1).execute();
  const items = rows.slice(0, limit);
  const sortValue = (column) => items.at(-1)[column.split('.').at(-1)];
  return { items, nextCursor: rows.length > limit ? by.map(sortValue).join('_') : null };
}

export const mapPage = ({ items, nextCursor }, present) => ({
  items: items.map(present),
  nextCursor,
});
