// On PostgreSQL the two servers are separate processes on one database and one files folder.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { addDays, riyadhMoment, todayInRiyadh } from '../../rules/dates.js';
import { termEnd } from '../../rules/schedule.js';
import { assertBooksBalance, listAll } from './support/books.js';
import { assertRefused, clientFor, newPhone, signUp } from './support/client.js';
import { spawnServer } from './support/process.js';
import { emptyStore, startServer } from './support/server.js';
import { LEASE_A, newTenancy, UNIT } from './support/tenancy.js';

let store, servers;
before(async () => {
  store = await emptyStore();
  const count = store.env.DATABASE_URL ? 2 : 1;
  servers = await Promise.all(Array.from({ length: count }, () => spawnServer(store.env)));
});
after(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await store.remove();
});

/** Sends `[person, method, path, body, headers]` calls at one moment, spread over the servers. */
const race = (calls) =>
  Promise.all(
    calls.map(([person, ...call], index) =>
      clientFor(servers[index % servers.length], person?.accessToken).call(...call),
    ),
  );
const statuses = (replies) => replies.map(({ status }) => status).sort();
const repeated = (count, call) => Array(count).fill(call);

test('50 rounds of simultaneous submits and decisions lose and double nothing', async () => {
  const a = await newTenancy(servers[0]);
  const b = await newTenancy(servers[0], { landlord: a.landlord });
  const receiptPath = await a.receipt();
  const decisions = [
    [a.landlord, 'approved'],
    [a.landlord, 'rejected'],
    [a.tenant, 'withdrawn'],
    [a.landlord, 'approved'],
  ];
  let approvals = 0;

  for (let round = 0; round < 50; round++) {
    const submits = await race(
      repeated(4, [a.tenant, 'POST', '/confirmations', a.paymentOf(1, '16000', { receiptPath })]),
    );
    assert.deepEqual(statuses(submits), [201, 409, 409, 409]);
    const { id } = submits.find(({ status }) => status === 201).body;
    const decide = ([person, status]) => [
      person,
      'PATCH',
      `/confirmations/${id}`,
      { status, rejectReason: 'x', reverseReason: 'x' },
    ];

    decisions.push(decisions.shift());
    // The other lease's payment competes for the next voucher number.
    const replies = await race([
      ...decisions.map(decide),
      [a.landlord, 'POST', '/confirmations', b.paymentOf(1, '1', { shortfall: 'keep' })],
    ]);
    assert.deepEqual(statuses(replies), [200, 201, 409, 409, 409]);
    const winner = replies.find(({ status }) => status === 200).body.status;
    for (const loser of replies.filter(({ status }) => status === 409))
      assert.equal(loser.body.code, `confirmation_${winner}`);

    if (winner === 'approved') {
      approvals += 1;
      assert.deepEqual(
        statuses(await race(repeated(2, decide([a.landlord, 'reversed'])))),
        [200, 409],
      );
    }
    await assertBooksBalance(a);
  }
  await assertBooksBalance(b);
  assert.ok(approvals > 0);
  assert.equal((await listAll(a.landlord, '/documents')).length, 50 + approvals);
  const notices = await listAll(a.tenant, '/notifications');
  assert.equal(notices.filter(({ event }) => event === 'payment_approved').length, approvals);
});

test('of overlapping leases sent at one moment, one is made', async () => {
  const landlord = await signUp(servers[0], 'landlord');
  for (let round = 0; round < 10; round++) {
    const { id: unitId } = await landlord.post('/units', UNIT);
    const replies = await race(
      Array.from({ length: 3 }, () => [
        landlord,
        'POST',
        '/leases',
        { ...LEASE_A, unitId, tenantPhone: newPhone() },
      ]),
    );
    assert.deepEqual(statuses(replies), [201, 409, 409]);
  }
});

test('an idempotency key makes one record, and repeats get the first reply', async () => {
  const a = await newTenancy(servers[0]);
  const send = (person, amount, key) => [
    person,
    'POST',
    '/confirmations',
    a.paymentOf(1, amount, { shortfall: 'keep' }),
    { 'idempotency-key': key },
  ];
  const key = randomUUID();
  assertRefused((await race([send(a.landlord, '0', key)]))[0], 422, 'amount_zero');

  const [first, ...repeats] = await race(repeated(6, send(a.landlord, '100', key)));
  await a.reverse(first.body);
  for (const repeat of [...repeats, ...(await race([send(a.landlord, '100', key)]))])
    assert.deepEqual([repeat.status, repeat.body], [201, first.body]);
  assert.equal((await a.landlord.list('/confirmations')).length, 1);

  const [changed, otherAccount] = await race([
    send(a.landlord, '200', key),
    send(a.tenant, '100', key),
  ]);
  assertRefused(changed, 409, 'idempotency_conflict');
  assert.equal(changed.body.recordId, first.body.id);
  assertRefused(otherAccount, 422, 'receipt_needed');
});

test('limits on codes hold under simultaneous requests, and a code signs in once', async () => {
  const [guessed, answered] = [newPhone(), newPhone()];
  assert.deepEqual(
    statuses(await race(repeated(4, [null, 'POST', '/auth/otp/send', { phone: guessed }]))),
    [200, 429, 429, 429],
  );
  const guesses = await race(
    repeated(9, [null, 'POST', '/auth/otp/verify', { phone: guessed, code: '000000' }]),
  );
  assert.deepEqual(guesses.map(({ body }) => body.code).sort(), [
    ...repeated(4, 'code_expired'),
    ...repeated(4, 'code_wrong'),
    'too_many_tries',
  ]);

  await clientFor(servers[0]).post('/auth/otp/send', { phone: answered });
  const code = await servers[0].lastCode(answered);
  assert.deepEqual(
    statuses(
      await race(repeated(3, [null, 'POST', '/auth/otp/verify', { phone: answered, code }])),
    ),
    [200, 422, 422],
  );
});

test('a file uploaded through one server is read through the other', async () => {
  const person = await signUp(servers[0], 'tenant');
  assert.deepEqual(
    statuses(await race(repeated(2, [person, 'GET', `/files/${await person.upload()}`]))),
    [200, 200],
  );
});

test('two processes that start with the daily job due send each reminder once', async (t) => {
  const own = await emptyStore();
  const startDate = addDays(todayInRiyadh(), -30);
  const earlier = await startServer({ env: own.env, now: riyadhMoment(startDate, 12) });
  t.after(() => earlier.close().then(own.remove));
  for (let count = 0; count < 5; count++)
    await newTenancy(earlier, { startDate, endDate: termEnd(startDate, 12) });

  // Stopping waits for the run that starting began.
  const processes = await Promise.all([spawnServer(own.env), spawnServer(own.env)]);
  assert.deepEqual(await Promise.all(processes.map((server) => server.stop())), [0, 0]);
  const reminders = await earlier.db
    .selectFrom('notifications')
    .select('userId')
    .where('event', '=', 'overdue')
    .execute();
  assert.deepEqual([reminders.length, new Set(reminders.map(({ userId }) => userId)).size], [5, 5]);
});
