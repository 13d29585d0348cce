// A backup is itself a SQLite store, whichever engine it came from, so the same migrations open it.
import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from './config.js';
import { batchesOf, copyRecords } from './database/copy.js';
import { hasRow } from './database/filters.js';
import { folderStore } from './files/store.js';
import { digest } from './secrets.js';
import { DATABASE_FILE, openStore } from './store.js';

async function withStore(config, work) {
  const store = await openStore(config);
  try {
    return await work(store);
  } finally {
    await store.database.db.destroy();
  }
}

async function copyFiles(db, source, target) {
  let count = 0;
  for await (const batch of batchesOf(db, 'files')) {
    for (const { id, hash } of batch) {
      const bytes = await source.read(id).catch((error) => {
        throw new OperatorError(`The file ${id} can't be read (${error.code}).`);
      });
      if (digest(bytes) !== hash) throw new OperatorError(`The file ${id} is damaged.`);
      await target.save(id, bytes);
      count += 1;
    }
  }
  return count;
}

const copySnapshot = (source, trx, database) =>
  source
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => copyRecords(snapshot, trx, { database }));

export async function backup(config, folder) {
  if (!config.databaseUrl && !existsSync(join(config.dataDir, DATABASE_FILE))) {
    throw new OperatorError(
      `There is no store in ${config.dataDir}. Set DATA_DIR or DATABASE_URL.`,
    );
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new OperatorError(`${folder} is not empty.`);

  // The database takes its place last, so a backup that was cut short can't pass for a whole one.
  const unfinished = join(folder, 'unfinished');
  const counts = await withStore(config, (source) =>
    withStore({ dataDir: unfinished }, async ({ database, files }) => ({
      records: await database.db
        .transaction()
        .execute((trx) => copySnapshot(source.database.db, trx, database)),
      files: await copyFiles(database.db, source.files, files),
    })),
  );
  for (const name of ['files', DATABASE_FILE])
    await rename(join(unfinished, name), join(folder, name));
  await rm(unfinished, { recursive: true });
  return counts;
}

async function load(saved, savedFiles, { database, files }) {
  const { db } = database;
  if (await hasRow(db.selectFrom('users')))
    throw new OperatorError('This store already has accounts. Restore into an empty one.');
  const fileCount = await copyFiles(saved, savedFiles, files);
  const records = await db.transaction().execute(async (trx) => {
    // A server that ran with no accounts leaves only these behind.
    for (const table of ['jobRuns', 'signInCodes', 'codeSends', 'sessions'])
      await trx.deleteFrom(table).execute();
    return copyRecords(saved, trx, { database });
  });
  return { records, files: fileCount };
}

export async function restore(config, folder) {
  if (!existsSync(join(folder, DATABASE_FILE)))
    throw new OperatorError(`${folder} holds no finished backup.`);
  // Opening migrates, so a copy is opened and the backup stays as it was made.
  const scratch = await mkdtemp(join(tmpdir(), 'rental-lease-restore-'));
  try {
    await copyFile(join(folder, DATABASE_FILE), join(scratch, DATABASE_FILE));
    const savedFiles = await folderStore(join(folder, 'files'));
    return await withStore({ dataDir: scratch }, (saved) =>
      withStore(config, (target) => load(saved.database.db, savedFiles, target)),
    );
  } finally {
    await rm(scratch, { recursive: true });
  }
}
