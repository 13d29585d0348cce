// A store is a database and the files that its records name.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { migrate } from './database/migrate.js';
import { openSqlite } from './database/sqlite.js';
import { folderStore, memoryStore } from './files/store.js';

export const DATABASE_FILE = 'rental-lease.db';

async function migrated(database) {
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
}

/** The database as it is, before any migration. */
export const openDatabase = async ({ dataDir, databaseUrl }) =>
  databaseUrl
    ? (await import('./database/postgres.js')).openPostgres(databaseUrl)
    : openSqlite(join(dataDir, DATABASE_FILE));

export async function openStore({ dataDir, databaseUrl }) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const database = await openDatabase({ dataDir, databaseUrl });
  return { database: await migrated(database), files: await folderStore(join(dataDir, 'files')) };
}

export async function openMemoryStore() {
  return { database: await migrated(openSqlite(':memory:')), files: memoryStore() };
}
