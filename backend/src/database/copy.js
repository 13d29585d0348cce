import { sql } from 'kysely';
import { tablesOf } from './tables.js';

const BATCH = 500;

/** Every row of a table, a batch at a time. */
export async function* batchesOf(db, table, key = ['id']) {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const first = db.selectFrom(table).selectAll().orderBy(columns).limit(BATCH);
  let rows = await first.execute();
  while (rows.length > 0) {
    yield rows;
    const last = sql.join(key.map((column) => rows.at(-1)[column]));
    rows = await first.where(sql`(${columns}) > (${last})`).execute();
  }
}

/**
 * Replaces the target's records with the source's, on either engine, and leaves the tables in
 * `except` empty. `target` is a transaction of `database`, whose format is the source's. A row may
 * name a later one, so keys are checked at the end.
 */
export async function copyRecords(source, target, { database, except = [] }) {
  const tables = await tablesOf(database, target);
  return database.withDeferredKeys(target, async () => {
    for (const { name } of tables.toReversed()) await target.deleteFrom(name).execute();
    let count = 0;
    for (const { name, key } of tables.filter(({ name }) => !except.includes(name))) {
      for await (const rows of batchesOf(source, name, key)) {
        await target.insertInto(name).values(rows).execute();
        count += rows.length;
      }
    }
    return count;
  });
}
