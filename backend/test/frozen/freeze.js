// Freezes a used store of this version, for upgrade.test.js. It needs sqlite3 and pg_dump:
//
//   node scripts/with-postgres.js node backend/test/frozen/freeze.js
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readConfig } from '../../src/config.js';
import { copyRecords } from '../../src/database/copy.js';
import { migrate } from '../../src/database/migrate.js';
import { withDatabase } from '../../src/store.js';
import { emptyStore, startServer } from '../support/server.js';
import { readAnswers } from './answers.js';
import { clientsOf, frozenFile } from './stores.js';
import { tellStory } from './story.js';

const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));

const run = (program, args) => execFileSync(program, args, { encoding: 'utf8' });
const oneEntryALine = (entries) =>
  `{\n${entries.map((entry) => entry.map((part) => JSON.stringify(part)).join(':')).join(',\n')}\n}\n`;

async function withServer(options, work) {
  const server = await startServer(options);
  return work(server).finally(server.close);
}

const store = await emptyStore();
const postgres = store.env;
const sqlite = { ...postgres, DATABASE_URL: '' };
const story = await withServer({ env: sqlite }, tellStory);
const answersOn = (env) =>
  withServer({ env, now: story.now }, (server) => readAnswers(clientsOf(server, story)));
// Before the copy, since reading can redraw a draft offer.
const answers = await answersOn(sqlite);

// Not by a restore, which would end the story's sessions and renew the store's id.
await withDatabase(readConfig(sqlite), (source) =>
  withDatabase(readConfig(postgres), async (database) => {
    await migrate(database);
    await database.db.transaction().execute((trx) => copyRecords(source.db, trx, { database }));
  }),
);

// One set of answers stands for both engines.
assert.deepEqual(await answersOn(postgres), answers);

const filesFolder = join(sqlite.DATA_DIR, 'files');
const files = readdirSync(filesFolder).map((id) => [
  id,
  readFileSync(join(filesFolder, id), 'base64'),
]);
const frozen = {
  'sqlite.sql': run('sqlite3', [join(sqlite.DATA_DIR, 'rental-lease.db'), '.dump']),
  // Without comments, psql's own commands, and settings that other versions of PostgreSQL lack.
  'postgres.sql': run('pg_dump', [
    '--no-owner',
    '--rows-per-insert=1000',
    postgres.DATABASE_URL,
  ]).replace(/^(--.*|\\.*|SET .*|)\n/gm, ''),
  'files.json': oneEntryALine(files),
  'story.json': oneEntryALine(Object.entries(story)),
  'answers.json': oneEntryALine(Object.entries(answers)),
};
mkdirSync(frozenFile(version, ''), { recursive: true });
for (const [name, text] of Object.entries(frozen)) writeFileSync(frozenFile(version, name), text);
await store.remove();
