import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import pg from 'pg';
import { clientFor } from '../support/client.js';

export const RELEASES = readdirSync(new URL('.', import.meta.url)).filter((name) =>
  /^\d/.test(name),
);

export const frozenFile = (version, name) => new URL(`${version}/${name}`, import.meta.url);

const readText = (version, name) => readFileSync(frozenFile(version, name), 'utf8');

export const readFrozen = (version, name) => JSON.parse(readText(version, `${name}.json`));

export const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** The story's people, in the sessions that they had when it was frozen. */
export const clientsOf = (server, { people }) =>
  mapValues(people, ({ accessToken }) => clientFor(server, accessToken));

/** Fills an empty store as the release left it, with none of today's code. */
export async function thaw(version, { DATA_DIR, DATABASE_URL }) {
  await mkdir(join(DATA_DIR, 'files'));
  for (const [id, text] of Object.entries(readFrozen(version, 'files')))
    await writeFile(join(DATA_DIR, 'files', id), text, 'base64');
  if (DATABASE_URL) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    await client.query(readText(version, 'postgres.sql')).finally(() => client.end());
  } else {
    const connection = new DatabaseSync(join(DATA_DIR, 'rental-lease.db'));
    connection.exec(`pragma journal_mode = WAL; ${readText(version, 'sqlite.sql')}`);
    connection.close();
  }
}
