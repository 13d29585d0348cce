import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { clientFor, newPhone } from './support/client.js';
import { demoCommand, spawnServer } from './support/process.js';
import { everythingStored } from './support/server.js';
import {
  assertFails,
  assertRuns,
  newFolder,
  newStore,
  serverOn,
  signInLater,
  SQLITE,
} from './support/stores.js';
import { newTenancy } from './support/tenancy.js';

test('a store made by a newer version is refused, untouched', async (t) => {
  const env = await newStore(t);
  const server = await serverOn(t, env);
  await newTenancy(server);
  await server.db
    .insertInto('kysely_migration')
    .values({ name: '9999-later', timestamp: new Date().toISOString() })
    .execute();
  const before = await everythingStored(server);
  for (const command of [['serve'], ['backup', await newFolder(t)]])
    await assertFails(command, env, /made by a newer version/);
  assert.equal(await everythingStored(server), before);
});

test('wrong settings and commands are explained', async (t) => {
  const env = await newStore(t, SQLITE);
  await assertFails(['serve'], { ...env, NODE_ENV: 'production' }, /^Set SMS_URL/);
  await assertFails(['serve'], { ...env, PORT: 'eighty' }, /^PORT: /);
  await assertFails(['backup', join(env.DATA_DIR, 'copy')], env, /There is no store/);
  await assertFails(['restore', env.DATA_DIR], env, /holds no finished backup/);
  await assertFails(['backup'], env, /^Usage/);
  const file = join(env.DATA_DIR, 'rental-lease.db');
  await writeFile(file, 'Something else was saved under this name.');
  await assertFails(['serve'], env, /not a database/);
  await assertFails(['serve'], { ...env, DATA_DIR: join(file, 'data') }, /not a directory/);
});

test('a database that is not listening is named', async (t) => {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const address = `127.0.0.1:${listener.address().port}`;
  await once(listener.close(), 'close');
  const env = await newStore(t, { DATABASE_URL: `postgres://rent@${address}/rent` });
  await assertFails(['serve'], env, new RegExp(`connection refused \\(${address}\\)`));
});

test('move-account moves an account while the server runs, and explains a refusal', async (t) => {
  const env = await newStore(t);
  const server = await serverOn(t, env);
  const { tenant, landlord, lease } = await newTenancy(server);
  const phone = newPhone();
  await assertFails(['move-account', tenant.phone, landlord.phone], env, /another account/);
  await assertFails(['move-account', phone, newPhone(), '--current'], env, /^No account has/);
  await assertFails(['move-account', tenant.phone, '12345'], env, /Saudi mobile number/);
  await assertFails(['move-account', tenant.phone, phone, '--curent'], env, /^Usage/);

  assert.equal(
    await assertRuns(['move-account', tenant.phone.replace('+966', '0'), phone], env),
    `Moved the account of ${tenant.fullName} to ${phone}.\n`,
  );
  assert.equal((await tenant.call('GET', '/me')).status, 401);
  const moved = await signInLater(server, { phone });
  assert.equal((await moved.get(`/leases/${lease.id}`)).tenantPhone, phone);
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
