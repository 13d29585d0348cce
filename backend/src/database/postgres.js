import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

// Rows come back as they do from SQLite: dates and times as ISO text, sums as numbers.
const PARSERS = {
  [builtins.DATE]: (text) => text,
  [builtins.TIMESTAMPTZ]: (text) => parseTimestamp(text).toISOString(),
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
};

export function openPostgres(url) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    // Queries name their joins in the right order. Weighing other orders took longer than the query.
    options: '-c DateStyle=ISO -c join_collapse_limit=1',
    types: { getTypeParser: (type, format) => PARSERS[type] ?? getTypeParser(type, format) },
  });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return {
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    columnTypes: { id: 'uuid', date: 'date', moment: 'timestamptz', money: 'bigint' },
    /** Held until the transaction ends. The name is text, or a subquery that gives it. */
    lock: (transaction, name) =>
      sql`select pg_advisory_xact_lock(hashtextextended(cast(${name} as text), 0))`.execute(
        transaction,
      ),
  };
}
