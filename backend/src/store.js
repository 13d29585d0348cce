// A store is a database and the files that its records name.
import { existsSync } from 'node:fs';
import { chmod, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from './config.js';
import { CURRENT_FORMAT, formatOf, migrate } from './database/migrate.js';
import { openSqlite } from './database/sqlite.js';
import { folderStore, memoryStore } from './files/store.js';
import {
  anotherDatabase,
  databaseIdOf,
  filesFolder,
  folderIdOf,
  markFolder,
  refuseFolderWithoutFiles,
} from './store-identity.js';

export const databaseFile = ({ dataDir }) => join(dataDir, 'rental-lease.db');

const ignoring =
  (...codes) =>
  (error) => {
    if (!codes.includes(error.code)) throw error;
  };

// A mounted volume may have another owner, or no modes at all.
const restrict = (path, mode) => chmod(path, mode).catch(ignoring('ENOENT', 'EPERM', 'ENOTSUP'));

/** The data folder may be the operator's, with other things in it, so each part of ours is closed. */
async function makeDatabasePrivate(config) {
  const file = databaseFile(config);
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  await writeFile(file, '', { flag: 'wx', mode: 0o600 }).catch(ignoring('EEXIST'));
  for (const suffix of ['', '-wal', '-shm']) await restrict(file + suffix, 0o600);
}

export async function openFiles(config) {
  const files = await folderStore(filesFolder(config));
  await restrict(filesFolder(config), 0o700);
  return files;
}

async function openDatabase(config, options = {}) {
  if (config.databaseUrl)
    return (await import('./database/postgres.js')).openPostgres(config.databaseUrl, options);
  if (!options.readOnly) await makeDatabasePrivate(config);
  return openSqlite(databaseFile(config), options);
}

/** Gives `work` the database as it is, unchecked, with no time limit on a query. */
export async function withDatabase(config, work, { readOnly } = {}) {
  const database = await openDatabase(config, { patient: true, readOnly });
  try {
    return await work(database);
  } finally {
    await database.db.destroy();
  }
}

const noStore = ({ dataDir, databaseUrl }) =>
  new OperatorError(
    `There is no store in ${databaseUrl ? 'that database' : dataDir}. Check DATA_DIR and DATABASE_URL.`,
  );

/** `withDatabase`, once it is known to belong with the files folder. */
export async function withOwnDatabase(config, work, { mayBeNew, readOnly } = {}) {
  // The folder gets its id after the database does, so this order holds while another process starts.
  const folderId = await folderIdOf(config);
  if (!config.databaseUrl && !existsSync(databaseFile(config))) {
    if (folderId) throw anotherDatabase(config);
    if (!mayBeNew) throw noStore(config);
  }
  async function checked(database) {
    const databaseId = await databaseIdOf(database);
    if (folderId && folderId !== databaseId) throw anotherDatabase(config);
    if (!folderId && databaseId) await refuseFolderWithoutFiles(database, config, databaseId);
    if (!mayBeNew && !(await formatOf(database))) throw noStore(config);
    return work(database);
  }
  return withDatabase(config, checked, { readOnly });
}

/** For a command that runs beside the server, which an upgrade would pull the store from under. */
export const withCurrentDatabase = (config, work) =>
  withOwnDatabase(config, async (database) => {
    if ((await formatOf(database)) !== CURRENT_FORMAT)
      throw new OperatorError(
        'This store is of an older version. Run `serve` first to upgrade it.',
      );
    return work(database);
  });

/** Creates or upgrades the store, and opens it for serving. */
export async function openStore(config) {
  async function prepare(database) {
    await migrate(database);
    const files = await openFiles(config);
    if (!(await folderIdOf(config))) await markFolder(config, await databaseIdOf(database));
    return files;
  }
  const files = await withOwnDatabase(config, prepare, { mayBeNew: true });
  return { database: await openDatabase(config), files };
}

export async function openMemoryStore() {
  const database = openSqlite(':memory:');
  await migrate(database);
  return { database, files: memoryStore() };
}
