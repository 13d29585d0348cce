// A database and its files folder share an id. Any other database would take the folder's receipts
// for unused and sweep them away.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from './config.js';
import { hasTable } from './database/tables.js';

const FILES_SAMPLED = 100;

export const filesFolder = ({ dataDir }) => join(dataDir, 'files');

const idFile = (config) => join(filesFolder(config), '.store-id');

export const folderIdOf = async (config) =>
  existsSync(idFile(config)) ? (await readFile(idFile(config), 'utf8')).trim() : null;

/** Null for an empty database, and for one of a format from before ids. */
export async function databaseIdOf(database) {
  if (!(await hasTable(database, 'storeIdentity'))) return null;
  return (await database.db.selectFrom('storeIdentity').select('id').executeTakeFirst()).id;
}

export async function markFolder(config, id) {
  // Another process may be starting too, and must not read half an id.
  const draft = `${idFile(config)}-${randomUUID()}`;
  await writeFile(draft, `${id}\n`, { flush: true, mode: 0o600 });
  await rename(draft, idFile(config));
}

export function anotherDatabase(config) {
  const [opened, advice] = config.databaseUrl
    ? ['the one in DATABASE_URL', 'Check DATABASE_URL and DATA_DIR.']
    : ['the SQLite one beside it', 'If the store moved to PostgreSQL, set DATABASE_URL.'];
  return new OperatorError(
    `${filesFolder(config)} belongs to another database than ${opened}. ${advice} Nothing was changed.\n` +
      `Only if this is the right database, delete ${idFile(config)}.`,
  );
}

/** A folder with no id may be a copy of the right one. One with none of the files is not. */
export async function refuseFolderWithoutFiles({ db }, config, id) {
  const sample = await db.selectFrom('files').select('id').limit(FILES_SAMPLED).execute();
  const isThere = (file) => existsSync(join(filesFolder(config), file.id));
  if (sample.length === 0 || sample.some(isThere)) return;
  throw new OperatorError(
    `This database's files are not in ${filesFolder(config)}. Check DATA_DIR, and that its disk is mounted.\n` +
      `Only if they are lost for good, write ${id} into ${idFile(config)}.`,
  );
}
