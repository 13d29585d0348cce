// The two servers are separate processes on one database and one files folder.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { addDays, riyadhMoment, todayInRiyadh } from '../../rules/dates.js';
import { termEnd } from '../../rules/schedule.js';
import { assertBooksBalance, listAll } from './support/books.js';
import { assertRefused, clientFor, newPhone, signUp, verifiedSession } from './support/client.js';
import { spawnServer } from './support/process.js';
import { emptyStore, startServer } from './support/server.js';
import {
  LEASE_A,
  naming,
  newTenancy,
  OFFER,
  REFUND,
  REVERSAL,
  twoTenancies,
  UNIT,
} from './support/tenancy.js';

let store, servers;
before(async () => {
  store = await emptyStore();
  servers = await Promise.all([spawnServer(store.env), spawnServer(store.env)]);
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

test('of two overlapping splits sent at one moment, one wins, 50 times', async () => {
  const { a, flat } = await twoTenancies(servers[0]);
  const receiptPath = await a.receipt();
  // They share only the later installment, so no index on a payment's first one parts them.
  const split = (person, first, more) => [
    person,
    'POST',
    '/confirmations',
    a.paymentOf(1, '24000', { ...naming(first, [flat, 3]), ...more }),
  ];
  for (let round = 0; round < 50; round++) {
    const rival = round % 2 ? split(a.landlord, [a, 2]) : split(a.tenant, [a, 2], { receiptPath });
    const replies = await race([split(a.tenant, [a, 1], { receiptPath }), rival]);
    assert.deepEqual(statuses(replies), [201, 409]);
    const winner = replies.find(({ status }) => status === 201).body;
    await (winner.status === 'approved' ? a.reverse(winner) : a.withdraw(winner));
  }
  assert.equal((await assertBooksBalance(a, flat)).payments.length, 50);
});

test('of a refund and a move of the same credit, one wins, 50 times', async () => {
  const { a, flat } = await twoTenancies(servers[0]);
  await a.record(1, '61000');
  const path = `/leases/${a.lease.id}`;
  const rivals = [
    [a.landlord, 'POST', `${path}/refunds`, { ...REFUND, amount: '1000' }],
    [a.landlord, 'POST', `${path}/credit-moves`, { toLeaseId: flat.lease.id, amount: '1000' }],
  ];
  for (let round = 0; round < 50; round++) {
    const replies = await race(rivals.reverse());
    assert.deepEqual(statuses(replies), [201, 409]);
    const { id, kind } = replies.find(({ status }) => status === 201).body;
    const undo = `/${kind === 'move' ? 'credit-moves' : 'refunds'}/${id}`;
    assert.deepEqual(
      statuses(await race(repeated(2, [a.landlord, 'PATCH', undo, REVERSAL]))),
      [200, 409],
    );
  }
  await assertBooksBalance(a, flat);
  assert.equal((await a.totals()).credit, '1000.00');
});

test('a lease that gets a number while its owner signs up is linked all the same', async () => {
  const landlord = await signUp(servers[0], 'landlord');
  for (let round = 0; round < 24; round++) {
    const phone = newPhone();
    const newcomer = await verifiedSession(servers[0], phone);
    const lease = { ...LEASE_A, unitId: (await landlord.post('/units', UNIT)).id };
    const mistyped =
      round % 2 && (await landlord.post('/leases', { ...lease, tenantPhone: newPhone() }));
    const giving = mistyped
      ? ['PATCH', `/leases/${mistyped.id}`, { tenantPhone: phone }]
      : ['POST', '/leases', { ...lease, tenantPhone: phone }];
    // Signing up is the quicker of the two, so it starts a little later each round.
    const [given, signedUp] = await Promise.all([
      landlord.call(...giving),
      setTimeout(round).then(() =>
        clientFor(servers.at(-1), newcomer.accessToken).call('POST', '/me', {
          fullName: 'مستأجر جديد',
          role: 'tenant',
        }),
      ),
    ]);
    assert.ok(given.status < 300 && signedUp.status < 300);
    assert.equal((await clientFor(servers[0], newcomer.accessToken).list('/leases')).length, 1);
  }
});

test('of answers to an offer sent at one moment, one stands', async () => {
  const landlord = await signUp(servers[0], 'landlord');
  const pdfPath = await landlord.upload();
  for (let round = 0; round < 10; round++) {
    const { id: unitId } = await landlord.post('/units', UNIT);
    const { id } = await landlord.post('/offers', { ...OFFER, unitId, pdfPath, status: 'sent' });
    const answer = (status) => [landlord, 'PATCH', `/offers/${id}`, { status }];
    const replies = await race([answer('accepted'), answer('declined')]);
    assert.deepEqual(statuses(replies), [200, 409]);
    assert.equal(
      (await landlord.get(`/offers/${id}`)).status,
      replies.find(({ status }) => status === 200).body.status,
    );
  }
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
