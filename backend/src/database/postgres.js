import { getSystemErrorMap } from 'node:util';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../config.js';
import { createTurns } from '../turns.js';
import { isDatabaseUnreachable } from './failures.js';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

// Rows come back as they do from SQLite: dates and times as ISO text, sums as numbers.
const PARSERS = {
  [builtins.DATE]: (text) => text,
  [builtins.TIMESTAMPTZ]: (text) => parseTimestamp(text).toISOString(),
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
};

const CONNECTIONS = 10;
// A transaction may sit waiting for a lock, so some connections are always left for reading.
const TRANSACTIONS = { slots: 8, perOwner: 4 };
const STALL_MS = 8_000;

// These are set on each connection, where neither the database's defaults nor the URL can undo them.
const settingsFor = (stallMs) => `
  set DateStyle = ISO;
  -- A query after a lock must see what the lock's last holder committed.
  set default_transaction_isolation = 'read committed';
  -- Queries name their joins in the right order. Weighing other orders took longer than the query.
  set join_collapse_limit = 1;
  set statement_timeout = ${stallMs};
  -- Frees the locks of a process that froze or was cut off.
  set idle_in_transaction_session_timeout = ${stallMs * 4}`;

/** A frozen database can't enforce its own timeout, so a silent connection is cut from this side. */
const clientThatWaits = (stallMs) =>
  class extends pg.Client {
    query(...input) {
      const cut = () => this.connection.stream.destroy(new Error('The database stalled.'));
      const timer = setTimeout(cut, stallMs + 500);
      return super.query(...input).finally(() => clearTimeout(timer));
    }
  };

function openPool(url, stallMs) {
  const pool = new pg.Pool({
    connectionString: url,
    max: CONNECTIONS,
    connectionTimeoutMillis: STALL_MS,
    Client: stallMs > 0 ? clientThatWaits(stallMs) : pg.Client,
    types: { getTypeParser: (type, format) => PARSERS[type] ?? getTypeParser(type, format) },
    onConnect(client) {
      // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
      client.on('error', () => {});
      return client.query(settingsFor(stallMs));
    },
  });
  pool.on('error', () => {});
  return pool;
}

/** Owners take turns. When the database fails one, those that were waiting fail with it at once. */
function takingTurns(db) {
  const turns = createTurns(TRANSACTIONS);
  let lastOutage;
  return (owner, work) => {
    const outageAtArrival = lastOutage;
    return turns.take(owner, async () => {
      if (lastOutage !== outageAtArrival) throw lastOutage;
      try {
        return await db.transaction().execute(work);
      } catch (error) {
        if (isDatabaseUnreachable(error)) lastOutage = error;
        throw error;
      }
    });
  };
}

const KEYS = sql`
  select t.relname as "table", c.attname as "column", p.relname as parent, k.conname as name
  from pg_constraint k
  join pg_class t on t.oid = k.conrelid
  join pg_attribute c on c.attrelid = t.oid and c.attnum = any (k.conkey)
  left join pg_class p on p.oid = k.confrelid
  where k.contype in ('p', 'f')
    and t.relnamespace = (select oid from pg_namespace where nspname = current_schema())`;

async function withDeferredKeys(transaction, work) {
  const foreignKeys = (await KEYS.execute(transaction)).rows.filter(({ parent }) => parent);
  async function makeAll(timing) {
    for (const { table, name } of foreignKeys) {
      const change = sql`alter table ${sql.id(table)} alter constraint ${sql.id(name)} ${timing}`;
      await change.execute(transaction);
    }
  }
  await makeAll(sql`deferrable initially deferred`);
  const result = await work();
  await sql`set constraints all immediate`.execute(transaction);
  await makeAll(sql`not deferrable`);
  return result;
}

/** The system's reason in words. A host with several addresses gives an error for each. */
function causeOf(error) {
  const { errno, message, address, port, hostname } = error.errors?.[0] ?? error;
  const [, reason] = getSystemErrorMap().get(errno) ?? [];
  const place = [hostname ?? address, port].filter(Boolean).join(':');
  return reason && place ? `${reason} (${place})` : message;
}

async function connectOnce(pool) {
  try {
    (await pool.connect()).release();
  } catch (error) {
    throw new OperatorError(`The database in DATABASE_URL can't be reached: ${causeOf(error)}`);
  }
}

/** A `patient` one puts no time limit on a query, as a migration or a restore needs. */
export async function openPostgres(url, { patient = false } = {}) {
  const pool = openPool(url, patient ? 0 : STALL_MS);
  await connectOnce(pool);
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    columnTypes: { id: 'uuid', date: 'date', moment: 'timestamptz', money: 'bigint' },
    keysQuery: KEYS,
    transact: takingTurns(db),
    /** Held until the transaction ends. The name is text, or a subquery that gives it. */
    lock: (transaction, name) =>
      sql`select pg_advisory_xact_lock(hashtextextended(cast(${name} as text), 0))`.execute(
        transaction,
      ),
    withDeferredKeys,
    // Old rows and the write-ahead log are the database server's to recycle.
    purgeDeleted: () => {},
    rewrite: () => {},
  };
}
