import { DatabaseSync } from '@photostructure/sqlite';
import { CompiledQuery, Kysely, sql, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

const BUSY_MS = 5_000;
const CACHE_KIB = 16_000;
const PURGE_RETRY_MS = 1_000;

// Taking the write lock at the start keeps a transaction from failing halfway when another
// process, such as a backup, has the file open.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(
      CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

// SQLite can roll a half-done migration back, which Kysely doesn't assume.
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

// The driver's own rows are hash tables with no prototype. Naming the values here takes half the
// time, and gives objects of one shape, which are quicker to read afterwards.
function rowMaker(statement) {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return {
    width: names.length,
    toRow(values) {
      const row = { ...blank };
      for (let index = 0; index < names.length; index++) row[names[index]] = values[index];
      return row;
    },
  };
}

// pg takes undefined for null, and this driver refuses it.
const bindable = (parameters) => parameters.map((value) => value ?? null);

/** A statement in the shape that Kysely's dialect expects. */
function prepare(connection, text) {
  const statement = connection.prepare(text);
  statement.setReturnArrays(true);
  let maker = rowMaker(statement);
  return {
    reader: maker.width > 0,
    run: (parameters) => statement.run(...bindable(parameters)),
    all(parameters) {
      const rows = statement.all(...bindable(parameters));
      // A migration changes what `select *` gives, also for a statement that is already prepared.
      if (rows.length > 0 && rows[0].length !== maker.width) maker = rowMaker(statement);
      return rows.map(maker.toRow);
    },
  };
}

function connect(file, { readOnly }) {
  const connection = new DatabaseSync(file, { timeout: BUSY_MS });
  // secure_delete overwrites what a deleted account leaves behind in the file.
  const pragmas = readOnly
    ? ['query_only = ON']
    : ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON'];
  for (const pragma of [...pragmas, `cache_size = -${CACHE_KIB}`])
    connection.exec(`pragma ${pragma}`);
  return connection;
}

/** Moves the log into the database file and empties it. False if a reader, such as a backup, is in the way. */
function emptyLog(connection) {
  try {
    // Waiting for the reader would stop the whole server.
    connection.exec('pragma busy_timeout = 0');
    return !connection.prepare('pragma wal_checkpoint(truncate)').get().busy;
  } catch {
    // A transaction is open, or the disk is full. The log is still whole.
    return false;
  } finally {
    connection.exec(`pragma busy_timeout = ${BUSY_MS}`);
  }
}

/** The log keeps old copies of pages, with whatever was deleted from them. */
function purgeDeleted(connection) {
  if (connection.isOpen && !emptyLog(connection))
    setTimeout(purgeDeleted, PURGE_RETRY_MS, connection).unref();
}

const KEYS = sql`
  select t.name as "table", c.name as "column", null as parent
  from sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table' and c.pk > 0
  union all
  select t.name, k."from", k."table"
  from sqlite_schema t, pragma_foreign_key_list(t.name) k where t.type = 'table'`;

export function openSqlite(file, { readOnly = false } = {}) {
  const connection = connect(file, { readOnly });
  const statements = new LRUCache({ max: 400, memoMethod: (text) => prepare(connection, text) });
  const config = {
    database: {
      prepare: (text) => statements.memo(text),
      close() {
        // The driver really closes, and so empties the log, only once its statements are collected.
        if (!readOnly) emptyLog(connection);
        connection.close();
      },
      get inTransaction() {
        return connection.isTransaction;
      },
    },
  };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
  const db = new Kysely({ dialect });
  return {
    db,
    columnTypes: { id: 'text', date: 'text', moment: 'text', money: 'integer' },
    keysQuery: KEYS,
    transact: (owner, work) => db.transaction().execute(work),
    // An immediate transaction already shuts out every other writer.
    lock: () => {},
    async withDeferredKeys(transaction, work) {
      await sql`pragma defer_foreign_keys = on`.execute(transaction);
      return work();
    },
    purgeDeleted: () => db.connection().execute(async () => purgeDeleted(connection)),
    // A row that moved between pages can leave a copy in their unused space, which only this clears.
    rewrite: () =>
      db.connection().execute(async () => {
        connection.exec('vacuum');
        purgeDeleted(connection);
      }),
  };
}
