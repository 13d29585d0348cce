// What surrounds a decision: previews that hold, being seen, warnings, and who is told.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused, signUp } from './support/client.js';
import { startServer } from './support/server.js';
import { newTenancy, noticesOf } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const decide = (a, { id }, body) => a.landlord.call('PATCH', `/confirmations/${id}`, body);

test('paid up to a date is refused once its sum is not the one that was shown', async () => {
  const a = await newTenancy(server, { frequency: 'monthly', rentAmount: '12000' });
  await a.withdraw(await a.submit(2, '1000'));
  const send = (expectedAmount) =>
    a.landlord.call('POST', `/leases/${a.lease.id}/paid-through`, {
      date: '2025-05-01',
      expectedAmount,
    });
  const stale = await send('4000');
  assertRefused(stale, 409, 'paid_through_changed');
  assert.match(stale.body.message, /5,000\.00/);
  assert.equal((await a.totals()).paid, '0.00');
  assert.equal((await send('5000')).body.totals.paid, '5000.00');
});

test('an approval or a reversal is refused once it would do something else than was shown', async () => {
  const a = await newTenancy(server);
  const waiting = await a.submit(1, '20000');
  await a.record(2, '15000');
  const { key } = waiting.effects.keep;
  assertRefused(
    await decide(a, waiting, { status: 'approved', expectedEffect: key }),
    409,
    'preview_changed',
  );
  const { effects } = await a.landlord.get(`/confirmations/${waiting.id}`);
  const payment = await a.approve(waiting, { expectedEffect: effects.keep.key });

  await a.record(3, '15000');
  const reversal = { status: 'reversed', reverseReason: 'x' };
  assertRefused(
    await decide(a, payment, { ...reversal, expectedEffect: payment.effects.reversal.key }),
    409,
    'preview_changed',
  );
  const fresh = (await a.landlord.get(`/confirmations/${payment.id}`)).effects.reversal;
  assert.equal((await decide(a, payment, { ...reversal, expectedEffect: fresh.key })).status, 200);
});

test('a claim that pushes surplus on, and its rejection, both say so', async () => {
  const a = await newTenancy(server);
  await a.record(1, '20000');
  const waiting = await a.submit(2, '15000');
  assert.match((await noticesOf(a.landlord))[0].body, /surplus goes towards installment 3\./);
  const { covers, reopens } = waiting.effects.rejection;
  assert.deepEqual([covers[0].seq, reopens[0].seq, reopens[0].amount], [2, 3, '5000.00']);
  await a.reject(waiting);
  assert.match((await noticesOf(a.tenant))[0].body, /installment 2\.\nDue again: installment 3\./);
});

test('a rejection is refused once it would move money that its preview did not', async () => {
  const a = await newTenancy(server);
  const waiting = await a.submit(2, '15000');
  await a.record(1, '20000');
  const rejectAfter = ({ effects }) =>
    decide(a, waiting, {
      status: 'rejected',
      rejectReason: 'Blurred',
      expectedEffect: effects.rejection.key,
    });
  assertRefused(await rejectAfter(waiting), 409, 'preview_changed');
  assert.equal(
    (await rejectAfter(await a.landlord.get(`/confirmations/${waiting.id}`))).status,
    200,
  );
});

test('a correction that takes pushed surplus back says so', async () => {
  const a = await newTenancy(server);
  await a.record(1, '16000');
  const claim = await a.submit(2, '15000');
  assert.equal((await a.states())[2], 'unpaid 14000.00');
  await a.approve(claim, { amount: '14000' });
  assert.deepEqual((await a.states()).slice(1, 3), ['paid 0.00', 'unpaid 15000.00']);
  assert.match((await noticesOf(a.tenant))[0].body, /Due again: installment 3\./);
});

test('rent paid ahead for time after a termination pays what is still owed', async () => {
  const a = await newTenancy(server);
  await a.record(1, '15000');
  const july = await a.record(3, '15000');
  await a.terminate('2025-05-15');
  assert.deepEqual(await a.states(), [
    'paid 0.00',
    'paid 0.00',
    'cancelled 0.00',
    'cancelled 0.00',
  ]);
  assert.equal((await a.landlord.get('/home')).overdueAmount, '0.00');
  const { allocations } = await a.tenant.get(`/confirmations/${july.id}`);
  assert.deepEqual(
    allocations.map(({ seq }) => seq),
    [2],
  );
});

test('a short payment for time after a termination needs no choice, and becomes surplus', async () => {
  const a = await newTenancy(server);
  const waiting = await a.submit(3, '4000');
  await a.terminate('2025-05-15');
  await a.approve(waiting);
  assert.deepEqual((await a.states()).slice(0, 3), [
    'unpaid 11000.00',
    'unpaid 15000.00',
    'cancelled 0.00',
  ]);
});

test('only the first sight of a waiting payment counts, and reading or fetching is none', async () => {
  const a = await newTenancy(server);
  const { id, receiptPath } = await a.submit(1, '15000');
  await a.landlord.get(`/confirmations/${id}`);
  await a.landlord.get(`/files/${receiptPath}`);
  assert.equal((await a.tenant.get(`/confirmations/${id}`)).seenAt, null);

  const { seenAt } = await a.landlord.post(`/confirmations/${id}/seen`);
  assert.equal(seenAt, server.clock().toISOString());
  server.clock.advance(1000);
  assert.equal((await a.landlord.post(`/confirmations/${id}/seen`)).seenAt, seenAt);
  const { timeline } = await a.approve({ id });
  assert.deepEqual(
    timeline.map(({ event }) => event),
    ['submitted', 'seen', 'approved'],
  );
  const recorded = await a.record(2, '15000');
  assert.equal((await a.landlord.post(`/confirmations/${recorded.id}/seen`)).seenAt, null);
});

test('a decided or withdrawn payment leaves the bell', async () => {
  const a = await newTenancy(server);
  const payments = [await a.submit(1, '15000'), await a.submit(2, '15000'), await a.submit(3, '1')];
  const unreadAsks = async () =>
    (await noticesOf(a.landlord)).filter(({ kind, read }) => kind === 'payment_submitted' && !read);
  assert.equal((await unreadAsks()).length, 3);
  await a.approve(payments[0]);
  await a.reject(payments[1]);
  await a.withdraw(payments[2]);
  assert.deepEqual(await unreadAsks(), []);
});

test('a rejection marks its installment until something else is sent', async () => {
  const a = await newTenancy(server);
  const { id } = await a.reject(await a.submit(1, '15000'));
  const marks = async () => [
    (await a.tenant.list(`/installments?leaseId=${a.lease.id}`))[0].rejection,
    (await a.tenant.list('/installments?payable=true'))[0].rejection,
  ];
  const mark = { confirmationId: id, reason: 'الإيصال غير واضح' };
  assert.deepEqual(await marks(), [mark, mark]);
  await a.withdraw(await a.submit(1, '15000'));
  assert.deepEqual(await marks(), [null, null]);
});

test('every twin is named, by receipt or by reference however it is typed', async () => {
  const a = await newTenancy(server, { frequency: 'monthly' });
  const elsewhere = await newTenancy(server, { landlord: a.landlord });
  const cheque = await elsewhere.record(1, '15000', { method: 'cheque', reference: 'ft ٢٥٠١ ab' });
  const sameBytes = [];
  for (let seq = 1; seq <= 11; seq++) sameBytes.push((await a.submit(seq, '5000')).id);
  await (await newTenancy(server)).record(1, '15000', { reference: 'FT2501AB' });
  const sent = await a.submit(12, '5000', { method: 'ejar', reference: 'FT2501AB' });
  assert.deepEqual(
    [sent.reference, sent.twins, sent.duplicateOf],
    ['FT2501AB', undefined, undefined],
  );

  const { twins, duplicateOf } = await a.landlord.get(`/confirmations/${sent.id}`);
  assert.deepEqual(duplicateOf, [cheque.id, ...sameBytes]);
  assert.deepEqual(
    twins.slice(0, 2).map(({ by, amount, seq, status }) => [by, amount, seq, status]),
    [
      [['reference'], '15000.00', 1, 'approved'],
      [['receipt'], '5000.00', 1, 'under_review'],
    ],
  );
  await a.reverse(cheque);
  assert.deepEqual((await a.landlord.get(`/confirmations/${sent.id}`)).duplicateOf, sameBytes);
});

test('a date over a year before the lease is pointed out, and allowed', async () => {
  const a = await newTenancy(server);
  const [far, near] = [
    await a.submit(1, '15000', { paidOn: '2023-12-31' }),
    await a.submit(2, '15000', { paidOn: '2024-01-01' }),
  ];
  assert.deepEqual([far.farDate, near.farDate], [true, false]);
  assert.equal((await a.approve(far, { paidOn: '2024-12-31' })).farDate, false);
});

test("a lease's new holder neither hears of nor sees what the earlier one sent", async () => {
  const a = await newTenancy(server);
  const first = await a.submit(1, '15000', { note: 'من حساب أخي', reference: 'SECRET1' });
  const second = await a.submit(2, '15000');
  await a.tenant.delete('/me');
  const next = await signUp(server, 'tenant');
  await a.landlord.patch(`/leases/${a.lease.id}`, { tenantPhone: next.phone, sameTenant: true });

  await a.approve(first);
  await a.reject(second);
  assert.deepEqual(
    (await noticesOf(next)).map(({ kind }) => kind),
    ['lease_linked'],
  );
  const paid = await next.get(`/installments/${first.installmentId}`);
  assert.deepEqual([paid.paidBy[0].amount, paid.paidBy[0].confirmationId], ['15000.00', null]);
  const seen = [
    paid,
    await next.get(`/installments?leaseId=${a.lease.id}`),
    await next.get(`/leases/${a.lease.id}/statement`),
    await next.get('/confirmations?q=SECRET1'),
  ];
  assert.doesNotMatch(JSON.stringify(seen), /SECRET1|من حساب أخي|الإيصال غير واضح/);
});
