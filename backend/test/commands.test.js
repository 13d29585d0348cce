import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { tablesOf } from '../src/database/tables.js';
import { assertBooksBalance } from './support/books.js';
import { clientFor } from './support/client.js';
import { everyRoute } from './support/every-route.js';
import { demoCommand, runCommand, spawnServer } from './support/process.js';
import { makePhoto } from './support/sample-files.js';
import { emptyStore, everythingStored, startServer } from './support/server.js';

async function newStore(t, change) {
  const { env, remove } = await emptyStore();
  t.after(remove);
  return { ...env, ...change };
}

async function serverOn(t, env) {
  const server = await startServer({ env });
  t.after(server.close);
  return server;
}

async function assertFails(args, env, message) {
  const { code, output } = await runCommand(args, env);
  assert.equal(code, 1);
  assert.match(output, message);
}

const SQLITE = { DATABASE_URL: '' };

for (const [name, from, to] of [
  ['from SQLite', SQLITE, {}],
  ['to SQLite', {}, SQLITE],
]) {
  test(`backup and restore round-trip every record and file, ${name}`, async (t) => {
    const [source, target, { DATA_DIR: folder }] = [
      await newStore(t, from),
      await newStore(t, to),
      await newStore(t),
    ];
    const server = await serverOn(t, source);
    const { a, calls, waiting } = await everyRoute(server);
    const request = await a.openRequest({ photoPaths: [await a.tenant.upload(await makePhoto())] });
    await a.tenant.post(
      `/requests/${request.id}/comments`,
      { body: 'شكرًا' },
      { 'idempotency-key': 'k' },
    );
    await a.tenant.post(calls['POST /leases/:id/decline'].path);
    await server.runDailyJob();
    const tables = (await server.db.introspection.getTables()).map((table) => table.name);
    assert.deepEqual(
      tables.sort(),
      (await tablesOf(server.parts.database)).map(({ name }) => name).sort(),
    );
    const before = await everythingStored(server);

    assert.match(
      (await runCommand(['backup', folder], source)).output,
      /^Backed up \d+ records and \d+ files/,
    );
    assert.match(
      (await runCommand(['restore', folder], target)).output,
      /^Restored \d+ records and \d+ files/,
    );
    const restored = await serverOn(t, target);
    assert.equal(await everythingStored(restored), before);
    const path = `/files/${waiting.receiptPath}`;
    assert.deepEqual(
      await clientFor(restored, a.landlord.accessToken).get(path),
      await a.landlord.get(path),
    );

    await assertFails(['restore', folder], target, /already has accounts/);
    await assertFails(['backup', folder], source, /is not empty/);
    await writeFile(join(folder, 'files', waiting.receiptPath), 'rot');
    await assertFails(['restore', folder], await newStore(t), /is damaged/);
  });
}

test('a backup taken under load is consistent', async (t) => {
  const [source, target, { DATA_DIR: folder }] = [
    await newStore(t),
    await newStore(t),
    await newStore(t),
  ];
  const { a } = await everyRoute(await serverOn(t, source));
  let result;
  runCommand(['backup', folder], source).then((finished) => (result = finished));
  while (!result)
    await a.approve(await a.submit(3, '1', { receiptPath: await a.tenant.upload() }), {
      shortfall: 'keep',
    });
  assert.deepEqual([result.code, (await runCommand(['restore', folder], target)).code], [0, 0]);
  await assertBooksBalance({
    ...a,
    landlord: clientFor(await serverOn(t, target), a.landlord.accessToken),
  });
});

test('a store made by a newer version is refused, untouched', async (t) => {
  const env = await newStore(t);
  const server = await serverOn(t, env);
  await everyRoute(server);
  await server.db
    .insertInto('kysely_migration')
    .values({ name: '9999-later', timestamp: new Date().toISOString() })
    .execute();
  const before = await everythingStored(server);
  await assertFails(['serve'], env, /made by a newer version/);
  assert.equal(await everythingStored(server), before);
});

test('wrong settings and commands are explained', async (t) => {
  const env = await newStore(t, SQLITE);
  await assertFails(['serve'], { ...env, NODE_ENV: 'production' }, /^Set SMS_URL/);
  await assertFails(['serve'], { ...env, PORT: 'eighty' }, /^PORT: /);
  await assertFails(['backup', join(env.DATA_DIR, 'copy')], env, /There is no store/);
  await assertFails(['restore', env.DATA_DIR], env, /holds no finished backup/);
  await assertFails(['backup'], env, /^Usage/);
});

test('the demo has leases in each state and receipts waiting, takes 123456, and stores nothing', async (t) => {
  const env = await newStore(t);
  const demo = await spawnServer(env, demoCommand);
  t.after(() => demo.stop());
  const nobody = clientFor(demo);
  const [{ phone }] = (await nobody.get('/auth/options')).sampleAccounts;
  for (let sends = 0; sends < 2; sends++) await nobody.post('/auth/otp/send', { phone });
  const landlord = clientFor(
    demo,
    (await nobody.post('/auth/otp/verify', { phone, code: '123456' })).accessToken,
  );

  assert.deepEqual(
    new Set((await landlord.list('/leases')).map(({ status }) => status)),
    new Set(['pending', 'active', 'ended', 'terminated']),
  );
  const queue = await landlord.list('/confirmations?status=under_review');
  assert.equal(queue.length, 3);
  assert.equal(
    (await landlord.call('GET', `/files/${queue[0].receiptPath}`)).headers.get('content-type'),
    'image/png',
  );
  assert.deepEqual(await readdir(env.DATA_DIR), []);
});
