// What the cached lists already say about a record, or about a narrower list.
import { sumOf, toDecimal, toHalalas } from 'rental-lease-management/rules/money';
import { matchesSearch } from 'rental-lease-management/rules/search';
import { rowsOfPages } from './pages';

const SEARCHED_FIELD = /^(.*name|city|number|description|note|reference|amount)$/i;

/** `[list, id]` for the path of a record. */
export const recordAt = (path) => path.match(/^(\/\w+)\/([\da-f-]{36})$/)?.slice(1) ?? [];

const listsAt = (cache, path) =>
  cache
    .getQueryCache()
    .findAll({ queryKey: [path] })
    .filter(({ state }) => state.data);

/** A schedule comes whole, and so is its own one page. */
const pagesOf = ({ data, dataUpdatedAt }) =>
  data.pages ?? [{ items: data.items ?? [], fetchedAt: dataUpdatedAt }];

const newestOf = (copies) => copies.sort((a, b) => b.fetchedAt - a.fetchedAt)[0];

/** The latest `{row, fetchedAt}` of the record `id` in the lists at `path`. */
export function newestRow(cache, path, id, role) {
  const copies = listsAt(cache, path)
    .filter(({ queryKey: [, params] }) => params.as === role)
    .flatMap(({ state }) => pagesOf(state))
    .map(({ items, fetchedAt }) => ({ row: items.find((row) => row.id === id), fetchedAt }));
  return newestOf(copies.filter(({ row }) => row));
}

function searchedTexts(record) {
  return Object.entries(record).flatMap(([name, value]) => {
    if (typeof value !== 'string') return value?.id ? searchedTexts(value) : [];
    if (/phone$/i.test(name)) return value.replace('+966', '0');
    return SEARCHED_FIELD.test(name) ? value : [];
  });
}

/** A filter that is named after a field holds one of its values, or several between commas. */
const fieldFits = (row, [name, wanted]) => String(wanted).split(',').includes(String(row[name]));

const OTHER_FILTERS = {
  q: (row, text) => matchesSearch(text, ...searchedTexts(row)),
  vacant: (unit) => !unit.activeLease && !unit.upcomingLease,
};

const passes = (row, [name, wanted]) =>
  name in OTHER_FILTERS ? OTHER_FILTERS[name](row, wanted) : fieldFits(row, [name, wanted]);

const totalOf = (rows) => toDecimal(sumOf(rows, (row) => toHalalas(row.amount)));

/** The rows of a wider list that pass `params`, if its rows can tell. */
function narrowed({ queryKey: [, held], state: { data } }, params) {
  const isWider = Object.entries(held).every(([name, value]) => params[name] === value);
  if (!isWider || !data.pages) return null;
  const filters = Object.entries(params).filter(([name]) => !(name in held));
  const rows = rowsOfPages(data.pages);
  const canTell = (row) => filters.every(([name]) => name in OTHER_FILTERS || name in row);
  if (!rows.every(canTell)) return null;
  const items = rows.filter((row) => filters.every((filter) => passes(row, filter)));
  const { nextCursor } = data.pages.at(-1);
  const { total, fetchedAt } = data.pages[0];
  // What was looked for, or a part of the total, may be among the rows never fetched.
  if (nextCursor && (items.length === 0 || total)) return null;
  return { items, nextCursor, fetchedAt, total: total && totalOf(items) };
}

/** One page that stands in for a filtered list while the server can't be asked. */
export function pageFromHeldRows(cache, [path, params]) {
  const pages = listsAt(cache, path).map((list) => narrowed(list, params));
  return newestOf(pages.filter(Boolean));
}

/** The page with `record` written into its row, which goes if the list is of another status. */
function patchedPage(page, record, { status }) {
  if (!page.items.some((row) => row.id === record.id)) return page;
  const items = page.items.flatMap((row) => {
    if (row.id !== record.id) return row;
    const known = Object.entries(record).filter(([name]) => name in row);
    const next = { ...row, ...Object.fromEntries(known) };
    const leaves = status && next.status !== row.status && !fieldFits(next, ['status', status]);
    return leaves ? [] : next;
  });
  return { ...page, items };
}

/** Shows a written record wherever it is held, without waiting for a fetch. */
export function patchCopies(cache, record) {
  for (const { queryKey, state } of cache.getQueryCache().getAll()) {
    const { data, dataUpdatedAt: updatedAt } = state;
    if (data?.id === record.id) cache.setQueryData(queryKey, { ...data, ...record });
    const pages = data?.pages?.map((page) => patchedPage(page, record, queryKey[1]));
    if (pages?.some((page, index) => page !== data.pages[index])) {
      cache.setQueryData(queryKey, { pages }, { updatedAt });
    }
  }
}

/**
 * Drops what is held about a record that is gone, or is no longer the user's to read. Screens in
 * view are left to fetch for themselves.
 */
export function forgetRecord(cache, id) {
  const mentions = (value) => JSON.stringify(value).includes(id);
  const without = (page) => ({ ...page, items: page.items.filter((row) => !mentions(row)) });
  for (const query of cache.getQueryCache().getAll()) {
    const { data, error } = query.state;
    const isItsOwn = mentions(query.queryKey);
    if (!data || (query.isActive() && !error) || !(isItsOwn || mentions(data))) continue;
    const rest =
      data.pages && !isItsOwn
        ? { data: { pages: data.pages.map(without) } }
        : { data: undefined, dataUpdatedAt: 0 };
    query.setState({ ...rest, isInvalidated: true });
  }
}
