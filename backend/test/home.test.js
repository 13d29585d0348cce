import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { toDecimal, toHalalas } from '../../rules/money.js';
import { signUp } from './support/client.js';
import { startServer } from './support/server.js';
import { newTenancy, UNIT } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const sumOf = (rows, field) => toDecimal(rows.reduce((sum, row) => sum + toHalalas(row[field]), 0));
const linesOf = (payments) => payments.map(({ id, lines }) => [id, lines.map(({ seq }) => seq)]);

test('a tenant in arrears sees the oldest overdue installment and the upcoming one', async () => {
  const a = await newTenancy(server);
  const due = async () => {
    const { nextDue, upcoming, overdueCount } = await a.tenant.get('/home');
    return [nextDue?.seq, upcoming?.seq, overdueCount];
  };
  assert.deepEqual(await due(), [1, 3, 2]);
  await a.record(1, '30000');
  assert.deepEqual(await due(), [3, 3, 0]);
  await a.record(3, '30000');
  assert.deepEqual(await due(), [undefined, undefined, 0]);
});

test("a payment is on the tenant's Home while it waits, and a rejection until it is sent again", async () => {
  const a = await newTenancy(server);
  const home = () => a.tenant.get('/home');
  const both = await a.submit(1, '30000', {
    installmentId: undefined,
    installmentIds: a.installments.slice(0, 2).map(({ id }) => id),
  });
  assert.deepEqual(linesOf((await home()).underReview), [[both.id, [1, 2]]]);
  assert.equal((await home()).underReview[0].seenAt, null);
  const { seenAt } = await a.landlord.post(`/confirmations/${both.id}/seen`);
  assert.equal((await home()).underReview[0].seenAt, seenAt);

  await a.reject(both);
  const { rejected, underReview } = await home();
  assert.deepEqual([linesOf(rejected), underReview], [[[both.id, [1, 2]]], []]);
  assert.equal(rejected[0].rejectReason, 'الإيصال غير واضح');

  await a.submit(1, '15000');
  assert.deepEqual(linesOf((await home()).rejected), [[both.id, [2]]]);
  await a.record(2, '15000');
  assert.deepEqual((await home()).rejected, []);
});

test('a rejection of the oldest overdue installment leaves the next overdue one in sight', async () => {
  const a = await newTenancy(server);
  const overdue = async () => (await a.tenant.get('/home')).overdue?.seq;
  assert.equal(await overdue(), 1);
  await a.reject(await a.submit(1, '15000'));
  assert.equal(await overdue(), 2);
  await a.reject(await a.submit(2, '15000'));
  assert.equal(await overdue(), undefined);
});

test("the right tenant's Home shows nothing that the wrong one sent", async () => {
  const a = await newTenancy(server);
  await a.reject(await a.submit(1, '15000'));
  const right = await signUp(server, 'tenant');
  await a.landlord.patch(`/leases/${a.lease.id}`, { tenantPhone: right.phone, tenantName: 'هند' });
  const { rejected, overdueCount } = await right.get('/home');
  assert.deepEqual([rejected, overdueCount], [[], 2]);
  assert.deepEqual((await a.tenant.get('/home')).rejected, []);
  assert.equal((await a.landlord.get('/home')).activity[0].tenantName, null);
});

test("a deleted landlord's lease counts on no Home", async () => {
  const gone = await newTenancy(server, { startDate: '2024-01-01', endDate: '2024-12-31' });
  const { tenant } = gone;
  const kept = await newTenancy(server, { tenant });
  await gone.reject(await gone.submit(1, '15000'));
  await gone.submit(2, '15000');
  await gone.landlord.delete('/me');

  const home = await tenant.get('/home');
  assert.deepEqual(
    [home.leaseCount, home.overdueCount, home.overdueAmount, home.nextDue.leaseId],
    [1, 2, '30000.00', kept.lease.id],
  );
  assert.deepEqual([home.pendingReviews, home.rejected, home.underReview], [0, [], []]);
  assert.equal((await tenant.list('/installments?overdue=true')).length, home.overdueCount);
});

test("each of a landlord's figures is that of the list behind it", async () => {
  const a = await newTenancy(server, { frequency: 'monthly' });
  const { landlord } = a;
  await newTenancy(server, { landlord, startDate: '2024-07-15', endDate: '2025-07-14' });
  await newTenancy(server, { landlord, startDate: '2025-06-14', endDate: '2026-06-13' });
  await newTenancy(server, { landlord, startDate: '2025-06-15', endDate: '2026-06-14' });
  await a.record(1, '5000', { paidOn: '2025-04-30' });
  await a.record(2, '5000', { paidOn: '2025-05-01' });
  await a.reverse(await a.record(3, '5000', { paidOn: '2025-05-02' }));
  await a.submit(4, '5000', { paidOn: '2025-05-03' });
  await a.record(6, '1000', { paidOn: '2025-05-15', shortfall: 'keep' });

  const { collected, dueSoon, endingSoon } = await landlord.get('/home');
  assert.deepEqual(collected, { amount: '6000.00', from: '2025-05-01', to: '2025-05-15' });
  assert.deepEqual(dueSoon, { amount: '19000.00', from: '2025-05-15', to: '2025-06-14' });
  assert.equal(endingSoon, 1);

  const between = (list, { from, to }) => landlord.list(`${list}&from=${from}&to=${to}`);
  const payments = await between('/confirmations?status=approved', collected);
  assert.equal(sumOf(payments, 'amount'), collected.amount);
  const installments = await between('/installments?status=unpaid', dueSoon);
  assert.equal(sumOf(installments, 'balance'), dueSoon.amount);
  assert.equal((await landlord.list('/leases?endsSoon=true')).length, endingSoon);
});

test('recent activity is the five latest payments and requests', async () => {
  const a = await newTenancy(server, { tenantName: 'نورة' });
  const made = [];
  for (const seq of [1, 2, 3]) made.push(await a.submit(seq, '15000'), await a.openRequest());
  await a.approve(made[4]);
  const { activity } = await a.landlord.get('/home');
  assert.deepEqual(
    activity.map(({ id }) => id),
    made
      .map(({ id }) => id)
      .slice(1)
      .reverse(),
  );
  const { type, status, amount, tenantName } = activity[1];
  assert.deepEqual(
    [type, status, amount, tenantName],
    ['confirmation', 'approved', '15000.00', 'نورة'],
  );
});

test("a new landlord's Home has zeros, and knows of the first unit", async () => {
  const landlord = await signUp(server, 'landlord');
  const { collected, dueSoon, endingSoon, hasUnits, activity } = await landlord.get('/home');
  assert.deepEqual(
    [collected.amount, dueSoon.amount, endingSoon, hasUnits, activity],
    ['0.00', '0.00', 0, false, []],
  );
  await landlord.post('/units', UNIT);
  assert.equal((await landlord.get('/home')).hasUnits, true);
});
