import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openSqlite } from '../src/database/sqlite.js';

test('values keep their names when a table gains a column under a prepared query', async () => {
  const { db } = openSqlite(':memory:');
  const read = async () => (await sql`select *, 'last' as mark from sums`.execute(db)).rows;
  await sql`create table sums as select 5 as paid`.execute(db);
  assert.deepEqual(await read(), [{ paid: 5, mark: 'last' }]);

  await sql`alter table sums add column owed default 7`.execute(db);
  assert.deepEqual(await read(), [{ paid: 5, owed: 7, mark: 'last' }]);
  await db.destroy();
});
