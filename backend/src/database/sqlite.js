import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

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

// The driver names each value of each row through V8's C++ API. Naming them here takes a third
// less time, and gives objects of one shape, which are quicker to read afterwards.
function prepare(connection, text) {
  const statement = connection.prepare(text);
  if (!statement.reader) return statement;
  let maker = rowMaker(statement.raw());
  function all(parameters) {
    const rows = statement.all(parameters);
    // A migration changes what `select *` gives, also for a statement that is already prepared.
    if (rows.length > 0 && rows[0].length !== maker.width) maker = rowMaker(statement);
    return rows.map(maker.toRow);
  }
  return { reader: true, all };
}

function connect(file) {
  const connection = new Database(file);
  // secure_delete overwrites what a deleted account leaves behind in the file.
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = ON',
  ]) {
    connection.pragma(pragma);
  }
  const statements = new LRUCache({ max: 400, memoMethod: (text) => prepare(connection, text) });
  return {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

export function openSqlite(file) {
  const config = { database: connect(file) };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
  return {
    db: new Kysely({ dialect }),
    columnTypes: { id: 'text', date: 'text', moment: 'text', money: 'integer' },
    // An immediate transaction already shuts out every other writer.
    lock: () => {},
  };
}
