// What only a database server can do to us.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { assertRefused, clientFor, newPhone, signUp, verifiedSession } from './support/client.js';
import { askCluster } from './support/postgres.js';
import { assertFails, newStore, ON_POSTGRES, serverOn } from './support/stores.js';
import { LEASE_A, newTenancy, OFFER, UNIT } from './support/tenancy.js';

const nameOf = ({ DATABASE_URL }) => new URL(DATABASE_URL).pathname.slice(1);
const withUrl = (env, parts) => ({
  ...env,
  DATABASE_URL: Object.assign(new URL(env.DATABASE_URL), parts).href,
});
const statuses = (replies) => replies.map(({ status }) => status).sort();

/** Stops every write to a table, so that rivals all get as far as they can before any finishes. */
async function holdWrites(env, table) {
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  await client.query(`begin; lock table "${table}" in share mode`);
  const waiting = "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'";
  return {
    async untilWaiting(count) {
      while ((await askCluster(waiting, [nameOf(env)])).rowCount < count) await sleep(10);
    },
    release: () => client.end(),
  };
}

/** Starts each call once the one before it is held up, then lets them all go. Gives their statuses. */
async function collide(env, table, calls) {
  const hold = await holdWrites(env, table);
  const replies = [];
  for (const call of calls) await hold.untilWaiting(replies.push(call()));
  await hold.release();
  return statuses(await Promise.all(replies));
}

/** A way to the test database that passes nothing on while it is `frozen`. */
async function relayTo(t, env) {
  const { hostname, port } = new URL(env.DATABASE_URL);
  const relay = { frozen: false };
  const listener = createServer((near) => {
    const far = connect(port, hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => relay.frozen || to.write(bytes));
      for (const end of ['error', 'close']) from.on(end, () => to.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => listener.close());
  return Object.assign(relay, { env: withUrl(env, { port: listener.address().port }) });
}

describe('on PostgreSQL', { skip: !ON_POSTGRES, timeout: 180_000 }, () => {
  for (const level of ['repeatable read', 'serializable']) {
    test(`of four overlapping leases one is saved, though the default is ${level}`, async (t) => {
      const env = await newStore(t);
      await askCluster(
        `alter database ${nameOf(env)} set default_transaction_isolation = '${level}'`,
      );
      const landlord = await signUp(await serverOn(t, env), 'landlord');
      const { id: unitId } = await landlord.post('/units', UNIT);
      const lease = () =>
        landlord.call('POST', '/leases', { ...LEASE_A, unitId, tenantPhone: newPhone() });
      assert.deepEqual(await collide(env, 'leases', Array(4).fill(lease)), [201, 409, 409, 409]);
    });
  }

  test('a lease that is being given a number is linked when its owner signs up meanwhile', async (t) => {
    const env = await newStore(t);
    const server = await serverOn(t, env);
    const { landlord, lease } = await newTenancy(server);
    const { id: unitId } = await landlord.post('/units', UNIT);
    for (const [method, path, body] of [
      ['POST', '/leases', { ...LEASE_A, unitId }],
      ['PATCH', `/leases/${lease.id}`],
    ]) {
      const tenantPhone = newPhone();
      const newcomer = clientFor(server, (await verifiedSession(server, tenantPhone)).accessToken);
      // A key is a transaction's last write.
      const key = { 'idempotency-key': method };
      await collide(env, 'idempotencyKeys', [
        () => landlord.call(method, path, { ...body, tenantPhone }, key),
        () => newcomer.call('POST', '/me', { fullName: 'مستأجر جديد', role: 'tenant' }, key),
      ]);
      assert.equal((await newcomer.list('/leases')).length, 1, method);
    }
  });

  test('a draft offer that is being sent is not deleted meanwhile', async (t) => {
    const env = await newStore(t);
    const { landlord, unit } = await newTenancy(await serverOn(t, env));
    const { id } = await landlord.post('/offers', { ...OFFER, unitId: unit.id });
    const outcome = await collide(env, 'offers', [
      () => landlord.call('PATCH', `/offers/${id}`, { status: 'sent' }),
      () => landlord.call('DELETE', `/offers/${id}`),
    ]);
    assert.deepEqual(outcome, [200, 409]);
  });

  test("others are served while 120 of one landlord's edits wait", async (t) => {
    const env = await newStore(t);
    const server = await serverOn(t, env);
    const [greedy, other] = [await newTenancy(server), await newTenancy(server)];
    const hold = await holdWrites(env, 'units');
    const edits = Array.from({ length: 120 }, (_, index) =>
      greedy.landlord.call('PATCH', `/units/${greedy.unit.id}`, { name: `شقة ${index}` }),
    );
    await hold.untilWaiting(4);
    await other.tenant.get('/health');
    assert.equal((await other.record(1, '15000')).status, 'approved');
    await hold.release();
    assert.deepEqual(statuses(await Promise.all(edits)), Array(120).fill(200));
  });

  test('a frozen database gives 503, and service resumes by itself', async (t) => {
    const relay = await relayTo(t, await newStore(t));
    const a = await newTenancy(await serverOn(t, { ...relay.env, LOG_LEVEL: 'silent' }));
    const record = () =>
      a.landlord.call('POST', '/confirmations', a.paymentOf(1, '1', { shortfall: 'keep' }));
    relay.frozen = true;
    const stalled = [a.tenant.call('GET', '/health'), ...Array.from({ length: 30 }, record)];
    for (const reply of await Promise.all(stalled))
      assertRefused(reply, 503, 'database_unavailable');
    relay.frozen = false;
    // Connections that were being opened meanwhile take their own time to fail.
    while ((await a.tenant.call('GET', '/health')).status !== 200) await sleep(100);
    assert.equal((await record()).status, 201);
    assert.equal((await a.totals()).paid, '1.00');
  });

  test('a refused connection prints its cause, and never the password', async (t) => {
    const env = await newStore(t);
    for (const [parts, cause] of [
      [{ password: 'mistyped' }, /password authentication failed/],
      [{ pathname: '/absent' }, /database "absent" does not exist/],
      [{ search: 'sslmode=verify-full' }, /does not support SSL/],
      [{ search: `sslrootcert=${env.DATA_DIR}/ca.pem` }, /no such file.*ca\.pem/],
    ]) {
      const settings = withUrl(env, parts);
      const output = await assertFails(['serve'], settings, cause);
      assert.ok(!output.includes(new URL(settings.DATABASE_URL).password));
    }
  });
});
