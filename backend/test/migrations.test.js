import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Migrator } from 'kysely';
import { copyRecords } from '../src/database/copy.js';
import { createFirstTables } from '../src/database/migrations/0001-first-tables.js';
import { openDatabase } from '../src/store.js';
import { clientFor } from './support/client.js';
import { everyRoute } from './support/every-route.js';
import { emptyStore, everythingStored, startServer } from './support/server.js';

async function writeFirstFormat({ DATA_DIR, DATABASE_URL }, source) {
  const { db, columnTypes } = await openDatabase({ dataDir: DATA_DIR, databaseUrl: DATABASE_URL });
  const migrations = { '0001-first-tables': { up: (trx) => createFirstTables(trx, columnTypes) } };
  await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  await copyRecords(source, db);
  await db.destroy();
}

test('a store of version 0.1.0 opens with every record, and takes new ones', async (t) => {
  const now = '2025-05-15T09:00:00Z';
  const [source, { env, remove }] = [await startServer({ now }), await emptyStore()];
  t.after(source.close);
  const { a, waiting } = await everyRoute(source);
  await writeFirstFormat(env, source.db);

  const upgraded = await startServer({ now, env });
  t.after(() => upgraded.close().then(remove));
  assert.equal(await everythingStored(upgraded), await everythingStored(source));
  const landlord = clientFor(upgraded, a.landlord.accessToken);
  assert.deepEqual(await landlord.get('/installments'), await a.landlord.get('/installments'));
  const approved = await landlord.patch(`/confirmations/${waiting.id}`, { status: 'approved' });
  assert.equal(approved.documentNumber, 'RV-000002');
});
