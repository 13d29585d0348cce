import { sql } from 'kysely';
import { foldForSearch } from '../../../rules/typing.js';

/** Adds each `[column, operator, value]` condition whose value was given. */
export const filtered = (query, ...conditions) =>
  conditions.reduce(
    (narrowed, [column, operator, value]) =>
      value == null ? narrowed : narrowed.where(column, operator, value),
    query,
  );

/** A condition that is checked on each row, so that the planner uses another condition's index. */
export const unindexed = (condition) => sql`(${condition}) is true`;

export const searchTextOf = (...parts) => foldForSearch(parts.filter(Boolean).join(' '));

/** Keeps the rows in which every typed word is in one of the `searchText` columns. */
export function searched(query, typed, columns) {
  const words = typed ? foldForSearch(typed).split(' ') : [];
  return words.reduce((narrowed, word) => {
    const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
    return narrowed.where(({ or }) =>
      or(columns.map((column) => sql`${sql.ref(column)} like ${pattern} escape '!'`)),
    );
  }, query);
}

export const countOf = (query) => query.select(({ fn }) => fn.countAll().as('count'));

export const hasRow = async (query) =>
  Boolean(
    await query
      .select(sql`1`.as('one'))
      .limit(1)
      .executeTakeFirst(),
  );
