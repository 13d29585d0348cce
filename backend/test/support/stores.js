// Stores and servers that last as long as a test.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '../../../rules/dates.js';
import { clientFor, verifiedSession } from './client.js';
import { runCommand } from './process.js';
import { emptyStore, startServer } from './server.js';

export const ON_POSTGRES = Boolean(process.env.TEST_POSTGRES_URL);

export const SQLITE = { DATABASE_URL: '' };

/** Gives its settings. */
export async function newStore(t, change) {
  const { env, remove } = await emptyStore(change);
  t.after(remove);
  return env;
}

export const newFolder = async (t) => (await newStore(t, SQLITE)).DATA_DIR;

/** It may be closed before the test ends. */
export async function serverOn(t, env, options) {
  const server = await startServer({ env, ...options });
  let closing;
  const close = () => (closing ??= server.close());
  t.after(close);
  return { ...server, close };
}

/** A client for an existing account, a day later, when its number may be sent a code again. */
export async function signInLater(server, { phone }) {
  server.clock.advance(DAY);
  return clientFor(server, (await verifiedSession(server, phone)).accessToken);
}

/** Gives what the command printed. */
export async function assertRuns(args, env) {
  const { code, output } = await runCommand(args, env);
  assert.equal(code, 0, output);
  return output;
}

export async function assertFails(args, env, message) {
  const { code, output } = await runCommand(args, env);
  assert.match(output, message);
  assert.doesNotMatch(output, /^\s+at /m);
  assert.equal(code, 1);
  return output;
}

/** The bytes of a SQLite database and its log. */
export async function databaseBytes({ DATA_DIR }) {
  const names = (await readdir(DATA_DIR)).filter((name) => /\.db(-wal)?$/.test(name));
  return Buffer.concat(await Promise.all(names.map((name) => readFile(join(DATA_DIR, name)))));
}
