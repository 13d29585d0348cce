import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { readConfig } from '../src/config.js';
import { digest } from '../src/secrets.js';
import { openStore } from '../src/store.js';
import { assertBooksBalance, listAll } from './support/books.js';
import { assertRefused, signUp } from './support/client.js';
import { askCluster } from './support/postgres.js';
import { spawnServer } from './support/process.js';
import { makePdf } from './support/sample-files.js';
import { emptyStore, startServer } from './support/server.js';
import { newTenancy, UNIT } from './support/tenancy.js';

const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);

test('twenty kills under load lose no acknowledged write and leave no record without its file', async (t) => {
  const store = await emptyStore();
  const server = await spawnServer(store.env);
  t.after(() => server.stop().then(store.remove));
  const landlord = await signUp(server, 'landlord');
  const tenancies = [];
  while (tenancies.length < 3) tenancies.push(await newTenancy(server, { landlord }));
  const acknowledged = { uploads: [], submits: [], approvals: [] };

  async function payUntilKilled(a, onApproval) {
    for (const waiting of await a.tenant.list('/confirmations?status=under_review'))
      await a.approve(waiting, { shortfall: 'keep' });
    for (;;) {
      const receiptPath = await a.tenant.upload();
      acknowledged.uploads.push(receiptPath);
      const payment = await a.submit(1, '1', { receiptPath });
      acknowledged.submits.push(payment.id);
      acknowledged.approvals.push((await a.approve(payment, { shortfall: 'keep' })).id);
      onApproval();
    }
  }

  for (let kill = 0; kill < 20; kill++) {
    let load;
    await new Promise((underLoad, failed) => {
      load = Promise.allSettled(tenancies.map((a) => payUntilKilled(a, underLoad))).then(
        (ends) => (failed(ends[0].reason), ends),
      );
    });
    await sleep(kill * 3);
    await server.stop('SIGKILL');
    // A lost connection is a TypeError. A refusal would be an AssertionError.
    for (const { reason } of await load) assert.ok(reason instanceof TypeError, reason);
    Object.assign(server, await spawnServer(store.env));
  }

  const statusById = new Map(
    (await listAll(landlord, '/confirmations')).map(({ id, status }) => [id, status]),
  );
  assert.ok(acknowledged.approvals.length >= 20);
  assert.ok(acknowledged.submits.every((id) => statusById.has(id)));
  assert.ok(acknowledged.approvals.every((id) => statusById.get(id) === 'approved'));
  for (const a of tenancies) await assertBooksBalance(a);

  const { database, files } = await openStore(readConfig(store.env));
  const records = await database.db.selectFrom('files').selectAll().execute();
  await database.db.destroy();
  assert.ok(acknowledged.uploads.every((path) => records.some(({ id }) => id === path)));
  for (const { id, hash } of records) assert.equal(digest(await files.read(id)), hash);
});

test('SIGTERM finishes a request in flight, then exits cleanly', async (t) => {
  const store = await emptyStore();
  t.after(store.remove);
  const server = await spawnServer(store.env);
  const { accessToken } = await signUp(server, 'landlord');
  const request = httpRequest(`${server.url}/units`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  const stopped = server.stop('SIGTERM');
  await sleep(200);
  const [response] = await once(request.end(JSON.stringify(UNIT)), 'response');
  response.resume();
  assert.deepEqual([response.statusCode, await stopped], [201, 0]);
});

test('a full files disk gives a clear error, and uploads resume when there is room', async (t) => {
  const server = await startServer({ env: { LOG_LEVEL: 'silent' } });
  t.after(server.close);
  const person = await signUp(server, 'tenant');
  t.mock.method(
    server.parts.files,
    'save',
    () => Promise.reject(Object.assign(new Error(), { code: 'ENOSPC' })),
    { times: 1 },
  );
  assertRefused(await person.sendFile(makePdf()), 507, 'storage_full');
  assert.deepEqual(await server.db.selectFrom('files').selectAll().execute(), []);
  assert.equal((await person.sendFile(makePdf())).status, 201);
});

test(
  'a full database gives a clear error, saves nothing by halves, and resumes',
  { skip: onPostgres },
  async (t) => {
    const server = await startServer({ env: { LOG_LEVEL: 'silent' } });
    t.after(server.close);
    const a = await newTenancy(server);
    const record = () =>
      a.landlord.call(
        'POST',
        '/confirmations',
        a.paymentOf(1, '1', { shortfall: 'keep', note: 'ن'.repeat(500) }),
      );
    await sql`pragma max_page_count = 1`.execute(server.db);
    let reply;
    do reply = await record();
    while (reply.status === 201);
    assertRefused(reply, 507, 'storage_full');
    await assertBooksBalance(a);
    await sql`pragma max_page_count = 1000000`.execute(server.db);
    assert.equal((await record()).status, 201);
  },
);

test(
  'a lost database connection gives a clear error, and service resumes',
  { skip: !onPostgres },
  async (t) => {
    const server = await startServer({ env: { LOG_LEVEL: 'silent' } });
    t.after(server.close);
    const a = await newTenancy(server);
    const name = new URL(server.parts.config.databaseUrl).pathname.slice(1);
    const record = () =>
      a.landlord.call('POST', '/confirmations', a.paymentOf(1, '1', { shortfall: 'keep' }));

    const inFlight = Promise.all(Array.from({ length: 30 }, record));
    await askCluster(`alter database ${name} allow_connections false`);
    await askCluster(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [name],
    );
    for (const { status } of await inFlight) assert.ok([201, 503].includes(status), String(status));
    assertRefused(await record(), 503, 'database_unavailable');

    await askCluster(`alter database ${name} allow_connections true`);
    assert.equal((await record()).status, 201);
    await assertBooksBalance(a);
  },
);
