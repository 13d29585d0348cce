// Freezes a used store of a release, for upgrade.test.js. Give it an installed checkout of the
// release, which may be this one. It needs sqlite3 and pg_dump:
//
//   node scripts/with-postgres.js node backend/test/frozen/freeze.js FOLDER
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { readAnswers } from './answers.js';
import { clientsOf, frozenFile } from './stores.js';
import { tellStory } from './story.js';

const NOT_BACKED_UP = /^INSERT INTO "?(kysely_|sessions|tokens|signInCodes)/;

const release = (path) => resolve(process.argv[2], path);
const { version } = JSON.parse(readFileSync(release('package.json')));
const { emptyStore, startServer } = await import(release('backend/test/support/server.js'));

const run = (program, args, env) =>
  execFileSync(program, args, { encoding: 'utf8', env: { PATH: process.env.PATH, ...env } });
const dumpSqlite = ({ DATA_DIR }) => run('sqlite3', [join(DATA_DIR, 'rental-lease.db'), '.dump']);
const oneEntryALine = (entries) =>
  `{\n${entries.map((entry) => entry.map((part) => JSON.stringify(part)).join(':')).join(',\n')}\n}\n`;

async function withServer(options, work) {
  const server = await startServer(options);
  return work(server).finally(server.close);
}

const stores = [await emptyStore(), await emptyStore(), await emptyStore()];
const [sqlite, saved, postgres] = stores.map(({ env }) => env);
sqlite.DATABASE_URL = '';
const story = await withServer({ env: sqlite }, tellStory);
run(process.execPath, [release('backend/cli.js'), 'backup', saved.DATA_DIR], sqlite);
run(process.execPath, [release('backend/cli.js'), 'restore', saved.DATA_DIR], postgres);

// One set of answers stands for both engines, and one dump for the SQLite store and its backup.
const answersOn = (env) =>
  withServer({ env, now: story.now }, (server) => readAnswers(clientsOf(server, story)));
const answers = await answersOn(sqlite);
assert.deepEqual(await answersOn(postgres), answers);
const linesOf = (env) =>
  dumpSqlite(env)
    .split('\n')
    .filter((line) => !NOT_BACKED_UP.test(line))
    .sort();
assert.deepEqual(linesOf(saved), linesOf(sqlite));

const filesFolder = join(saved.DATA_DIR, 'files');
const files = readdirSync(filesFolder).map((id) => [
  id,
  readFileSync(join(filesFolder, id), 'base64'),
]);
const frozen = {
  'sqlite.sql': dumpSqlite(sqlite),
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
for (const { remove } of stores) await remove();
