import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tablesOf } from '../src/database/tables.js';
import { makePhoto } from './support/sample-files.js';
import { serverOn } from './support/stores.js';
import { newTenancy, OFFER } from './support/tenancy.js';

test('whatever record names a file keeps it from the sweep, and lets its landlord read it', async (t) => {
  const server = await serverOn(t);
  const { db } = server;
  const a = await newTenancy(server);
  const { landlord, tenant } = a;
  await a.submit(1, '15000');
  await a.openRequest({ photoPaths: [await tenant.upload(await makePhoto())] });
  await landlord.post('/offers', { ...OFFER, unitId: a.unit.id });
  const invoice = { type: 'invoice', amount: '1', issueDate: '2025-01-01' };
  await landlord.post('/documents', { ...invoice, pdfPath: await landlord.upload() });

  // As when another record has let go of the same file.
  await db.updateTable('files').set({ looseSince: '2020-01-01T00:00:00.000Z' }).execute();
  await server.runDailyJob();
  await db.updateTable('files').set({ looseSince: null }).execute();

  const keys = (await tablesOf(server.parts.database)).flatMap(({ references }) => references);
  for (const { table, column } of keys.filter(({ parent }) => parent === 'files')) {
    const row = await db
      .selectFrom(table)
      .select(column)
      .where(column, 'is not', null)
      .executeTakeFirst();
    assert.ok(row, `This test needs a record with ${table}.${column}.`);
    await landlord.get(`/files/${row[column]}`);
  }
});
