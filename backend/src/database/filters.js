import { sql } from 'kysely';
import { searchPatterns } from '../../../rules/search.js';

export { searchTextOf } from '../../../rules/search.js';

/** Adds each `[column, operator, value]` condition whose value was given. */
export const filtered = (query, ...conditions) =>
  conditions.reduce(
    (narrowed, [column, operator, value]) =>
      value == null ? narrowed : narrowed.where(column, operator, value),
    query,
  );

/** A condition that is checked on each row, so that the planner uses another condition's index. */
export const unindexed = (condition) => sql`(${condition}) is true`;

/**
 * Keeps the rows for which `holds(has, eb)` is true of every typed word. `has(column)` is the
 * condition that a `searchText` column has the word, so it can be used in a subquery.
 */
export const searchedBy = (query, typed, holds) =>
  searchPatterns(typed).reduce(
    (narrowed, patterns) =>
      narrowed.where((eb) => {
        const has = (column) => eb.or(patterns.map((pattern) => eb(column, 'like', pattern)));
        return holds(has, eb);
      }),
    query,
  );

/** Keeps the rows in which every typed word is in one of the `searchText` columns. */
export const searched = (query, typed, columns) =>
  searchedBy(query, typed, (has, { or }) => or(columns.map(has)));

export const countOf = (query) => query.select(({ fn }) => fn.countAll().as('count'));

export const hasRow = async (query) =>
  Boolean(
    await query
      .select(sql`1`.as('one'))
      .limit(1)
      .executeTakeFirst(),
  );
