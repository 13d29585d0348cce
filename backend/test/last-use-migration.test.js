import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../src/database/ids.js';
import { createFirstTables } from '../src/database/migrations/0001-first-tables.js';
import { addAccountDetails } from '../src/database/migrations/0006-account-details.js';
import { openPostgres } from '../src/database/postgres.js';
import { openSqlite } from '../src/database/sqlite.js';
import { createTestDatabase } from './support/postgres.js';

const at = (day) => `${day}T09:00:00.000Z`;

test("upgrading takes an account's last use from the latest trace that it left", async (t) => {
  const { db, columnTypes } = process.env.TEST_POSTGRES_URL
    ? await openPostgres(await createTestDatabase())
    : openSqlite(':memory:');
  t.after(() => db.destroy());
  await createFirstTables(db, columnTypes);
  const insert = (table, row) => db.insertInto(table).values(row).execute();
  const [idle, uploader, signedIn, sessionId] = Array.from({ length: 4 }, () => newId());
  const usual = { activeRole: 'tenant', locale: 'ar', remindDaysBefore: 3 };
  for (const id of [idle, uploader, signedIn])
    await insert('users', { ...usual, id, createdAt: at('2025-01-01') });
  for (const uploaderId of [uploader, signedIn]) {
    const file = { source: 'upload', contentType: 'image/jpeg', hash: 'h' };
    await insert('files', { ...file, id: newId(), uploaderId, createdAt: at('2025-03-01') });
  }
  await insert('sessions', { id: sessionId, userId: signedIn, expiresAt: at('2026-01-01') });
  await insert('tokens', { id: 't', sessionId, kind: 'refresh', expiresAt: at('2025-10-01') });

  await addAccountDetails(db, columnTypes);
  const users = await db.selectFrom('users').select(['id', 'lastUsedAt']).execute();
  assert.deepEqual(Object.fromEntries(users.map(({ id, lastUsedAt }) => [id, lastUsedAt])), {
    [idle]: at('2025-01-01'),
    [uploader]: at('2025-03-01'),
    [signedIn]: at('2025-09-01'),
  });
});
