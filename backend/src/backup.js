// A backup is itself a SQLite store, whichever engine it came from, so the same migrations open it.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from './config.js';
import { batchesOf, copyRecords } from './database/copy.js';
import { hasRow } from './database/filters.js';
import { formatOf, migrate } from './database/migrate.js';
import { digest } from './secrets.js';
import { filesFolder, markFolder } from './store-identity.js';
import { databaseFile, openFiles, withDatabase, withOwnDatabase } from './store.js';

// Whoever signed out after the backup would be signed in again.
const SIGN_IN_TABLES = ['sessions', 'tokens', 'signInCodes'];

/** A store's file as `{bytes}`, or its `{fault}`. */
async function readChecked(config, { id, hash }) {
  try {
    const bytes = await readFile(join(filesFolder(config), id));
    return digest(bytes) === hash ? { bytes } : { fault: 'is damaged' };
  } catch ({ code }) {
    return { fault: code === 'ENOENT' ? 'is missing' : `can't be read (${code})` };
  }
}

/** Copies the files that `db` names and `to` lacks. Gives the count of `files` there, and the `bad`. */
async function copyFiles(db, from, to) {
  const target = await openFiles(to);
  const outcome = { files: 0, bad: [] };
  async function copy(file) {
    if ((await readChecked(to, file)).bytes) return undefined;
    const { bytes, fault } = await readChecked(from, file);
    if (bytes) await target.save(file.id, bytes);
    return fault;
  }
  for await (const batch of batchesOf(db, 'files')) {
    for (const file of batch) {
      const fault = await copy(file);
      if (fault) outcome.bad.push({ id: file.id, fault });
      else outcome.files += 1;
    }
  }
  return outcome;
}

/** The copy keeps the source's format, so the version that is running can restore it too. */
const copySnapshot = (source, database) =>
  source.db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      await migrate(database, await formatOf(source, snapshot));
      return database.db
        .transaction()
        .execute((trx) => copyRecords(snapshot, trx, { database, except: SIGN_IN_TABLES }));
    });

async function unknownTo({ db }, fileIds) {
  const unknown = [];
  for (const id of fileIds) {
    if (!(await hasRow(db.selectFrom('files').where('id', '=', id)))) unknown.push(id);
  }
  return unknown;
}

/** A file that was deleted since the snapshot calls for a later snapshot, which doesn't name it. */
async function copyLiveStore(source, from, copy, to) {
  const records = await copySnapshot(source, copy);
  const { files, bad } = await copyFiles(copy.db, from, to);
  const badIds = bad.map(({ id }) => id);
  if ((await unknownTo(source, badIds)).length === 0) return { records, files, bad };

  const outcome = await copyLiveStore(source, from, copy, to);
  for (const id of await unknownTo(copy, await readdir(filesFolder(to))))
    await rm(join(filesFolder(to), id), { recursive: true });
  return outcome;
}

export const backup = (config, folder) =>
  withOwnDatabase(
    config,
    async (source) => {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      if ((await readdir(folder)).length > 0) throw new OperatorError(`${folder} is not empty.`);

      // The database takes its place last, so a backup that was cut short can't pass for a whole one.
      const unfinished = { dataDir: join(folder, 'unfinished') };
      const outcome = await withDatabase(unfinished, (copy) =>
        copyLiveStore(source, config, copy, unfinished),
      );
      for (const partOf of [filesFolder, databaseFile])
        await rename(partOf(unfinished), partOf({ dataDir: folder }));
      await rm(unfinished.dataDir, { recursive: true });
      return outcome;
    },
    { readOnly: true },
  );

async function refuseAccounts(db) {
  if (await hasRow(db.selectFrom('users')))
    throw new OperatorError('This store already has accounts. Restore into an empty one.');
}

async function load(saved, from, database, to) {
  if (await formatOf(database)) await refuseAccounts(database.db);
  await migrate(database);
  const { files, bad } = await copyFiles(saved.db, from, to);
  return database.db.transaction().execute(async (trx) => {
    // A server left running may have signed someone up while the files were copied.
    await refuseAccounts(trx);
    const records = await copyRecords(saved.db, trx, { database, except: SIGN_IN_TABLES });
    // The new id shuts out the database that had this folder. It is written before the commit,
    // since a restore can be run again only while the store has no accounts.
    const id = randomUUID();
    await trx.updateTable('storeIdentity').set({ id }).execute();
    await markFolder(to, id);
    return { records, files, bad };
  });
}

export async function restore(config, folder) {
  const from = { dataDir: folder };
  if (!existsSync(databaseFile(from)))
    throw new OperatorError(`${folder} holds no finished backup.`);
  // A copy is upgraded, so that the backup stays as it was made.
  const scratch = { dataDir: await mkdtemp(join(tmpdir(), 'rental-lease-restore-')) };
  try {
    await copyFile(databaseFile(from), databaseFile(scratch));
    return await withDatabase(scratch, async (saved) => {
      await migrate(saved);
      return withDatabase(config, (database) => load(saved, from, database, config));
    });
  } finally {
    await rm(scratch.dataDir, { recursive: true });
  }
}
