// A list's data is `{pages}`. A refresh fetches only the pages in view and marks the others stale,
// and a stale page is fetched when it scrolls into view. So a long list costs what a short one does.
import { limits } from 'rental-lease-management/rules/limits';
import { sumOf } from 'rental-lease-management/rules/money';
import { client } from './client';

export const read = async (path, params, signal) =>
  (await client.get(path, { params, signal })).data;

/** A row of arrears has no id of its own. */
export const rowKey = (row) => row.id ?? row.leaseId;

/** A row that moved may be on a stale page as well as on a fresh one. */
export function rowsOfPages(pages) {
  const homes = new Map();
  for (const page of [...pages].sort((a, b) => a.fetchedAt - b.fetchedAt)) {
    for (const row of page.items) homes.set(rowKey(row) ?? row, page);
  }
  return pages.flatMap((page) =>
    page.items.filter((row) => homes.get(rowKey(row) ?? row) === page),
  );
}

/** `[first, last]`: the pages that hold these rows, or else the first. Without `rows`, all. */
export function pagesHolding(pages, rows) {
  if (!rows) return [0, Math.max(pages.length - 1, 0)];
  const keys = new Set(rows.map(rowKey));
  const holds = pages.map((page) => page.items.some((row) => keys.has(rowKey(row))));
  const first = holds.indexOf(true);
  return first < 0 ? [0, 0] : [first, holds.lastIndexOf(true)];
}

/** Fetches the pages from `first` to `last` that are stale or missing. */
export async function fillPages({ queryKey: [path, params], signal }, held, [first, last]) {
  let pages = held;
  for (let index = first; index <= last; index += 1) {
    const cursor = pages[index - 1]?.nextCursor;
    if (index > 0 && !cursor) break;
    if (pages[index] && !pages[index].stale) continue;
    const fetchedAt = Date.now();
    const limit = pages[index]?.limit;
    const page = { ...(await read(path, { ...params, cursor, limit }, signal)), fetchedAt, limit };
    // The later pages join on only if this one still ends where it did.
    const later = page.nextCursor === pages[index]?.nextCursor ? pages.slice(index + 1) : [];
    pages = [...pages.slice(0, index), page, ...later];
  }
  return { pages };
}

/**
 * Fetches the pages that hold `rows` again. Several are joined into one, with a `limit` of its own,
 * so that they take one request. A list that has just opened starts from the usual size.
 */
export function refreshPages(context, held, rows) {
  const pages = held.map((page) => ({ ...page, stale: true }));
  const [first, last] = pagesHolding(pages, rows);
  const inView = pages.slice(first, last + 1);
  const limit = sumOf(inView, (page) => page.limit ?? limits.usualPageSize);
  if (rows?.length === 0) delete pages[0]?.limit;
  if (first === last || limit > limits.pageSize) return fillPages(context, pages, [first, last]);
  pages.splice(first, inView.length, { ...pages[last], limit });
  return fillPages(context, pages, [first, first]);
}
