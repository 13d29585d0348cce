// One payment for several installments, a corrected approval, and tracing in both directions.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { ledgerOfSchedule, paymentEffect } from '../../rules/effects.js';
import { assertBooksBalance } from './support/books.js';
import { assertRefused, newPhone, signUp } from './support/client.js';
import { startServer } from './support/server.js';
import { naming, newTenancy, noticesOf, twoTenancies } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const firstTwo = async (tenancy) => (await tenancy.states()).slice(0, 2);
const shares = (rows) => rows.map(({ seq, amount }) => [seq, amount]);
const voucherOf = (tenancy, { documentId }) => tenancy.landlord.get(`/documents/${documentId}`);

test('a waiting payment for two installments holds both, and counts once', async () => {
  const a = await newTenancy(server);
  const payment = await a.submit(1, '30000', naming([a, 2], [a, 1]));
  assert.deepEqual(
    [payment.installmentId, payment.amount, payment.dueAmount],
    [a.installments[0].id, '30000.00', '30000.00'],
  );
  assert.deepEqual(await firstTwo(a), ['pending_review 15000.00', 'pending_review 15000.00']);
  assert.deepEqual(
    (await a.schedule()).map(({ waitingId }) => waitingId),
    [payment.id, payment.id, null, null],
  );
  const home = await a.landlord.get('/home');
  assert.deepEqual([home.pendingReviews, home.overdueCount], [1, 0]);
  for (const query of ['', ...a.installments.slice(0, 2).map(({ id }) => `installmentId=${id}`)]) {
    const rows = await a.tenant.list(`/confirmations?${query}`);
    assert.deepEqual(
      rows.map(({ id }) => id),
      [payment.id],
    );
  }
  const [notice, ...others] = await noticesOf(a.landlord);
  assert.match(notice.body, /^SAR 30,000\.00 was sent for installments 1 and 2/);
  assert.equal(others.length, 0);
  assertRefused(
    await a.landlord.call('POST', '/confirmations', a.paymentOf(2, '15000')),
    409,
    'installment_pending_review',
  );
});

test('no reminder goes out for either installment of a waiting payment', async (t) => {
  const own = await startServer({ now: '2025-03-30T09:00:00Z' });
  t.after(own.close);
  const [a, reminded] = [await newTenancy(own), await newTenancy(own)];
  await a.submit(1, '30000', naming([a, 1], [a, 2]));
  own.clock.set('2025-04-02T07:00:00Z');
  await own.runDailyJob();
  const reminders = await own.db
    .selectFrom('notifications')
    .select('leaseId')
    .distinct()
    .where('reminderKey', 'is not', null)
    .execute();
  assert.deepEqual(
    reminders.map(({ leaseId }) => leaseId),
    [reminded.lease.id],
  );
});

test('a transfer for two leases has one voucher and one notice, and is reversed whole', async () => {
  const { a, flat } = await twoTenancies(server);
  const waiting = await a.submit(1, '24000', naming([flat, 1], [a, 1]));
  const expected = [
    [a.installments[0].id, a.lease.id, '15000.00'],
    [flat.installments[0].id, flat.lease.id, '9000.00'],
  ];
  const allocated = ({ allocations }) =>
    allocations.map(({ installmentId, leaseId, amount }) => [installmentId, leaseId, amount]);
  assert.deepEqual(allocated(waiting), expected);

  const payment = await a.approve(waiting);
  assert.deepEqual(allocated(payment), expected);
  assert.deepEqual(
    [(await a.totals()).paid, (await flat.totals()).paid, (await flat.states())[0]],
    ['15000.00', '9000.00', 'paid 0.00'],
  );
  const voucher = await voucherOf(a, payment);
  assert.deepEqual([voucher.amount, voucher.lines.length], ['24000.00', 2]);
  const decisions = (await noticesOf(a.tenant)).filter(({ kind }) => kind === 'payment_decision');
  assert.equal(decisions.length, 1);
  assert.match(
    decisions[0].body,
    /24,000\.00 for installment 1 .*شقة 4.* and installment 1 .*Flat 9/,
  );
  await assertBooksBalance(a, flat);

  await a.reverse(payment);
  assert.deepEqual(
    [(await a.states())[0], (await flat.states())[0]],
    ['unpaid 15000.00', 'unpaid 9000.00'],
  );
  assert.ok((await voucherOf(a, payment)).voidedAt);
  assert.match((await noticesOf(a.tenant))[0].body, /Due again: .*شقة 4.*Flat 9/);
  await assertBooksBalance(a, flat);
});

test("what the last installment lacks is the shortfall, and what is over is its lease's surplus", async () => {
  const { a, flat } = await twoTenancies(server);
  const short = await a.record(1, '23990', { ...naming([a, 1], [flat, 1]), shortfall: 'waive' });
  assert.deepEqual(
    short.lines.map(({ amount, waived }) => [amount, waived]),
    [
      ['15000.00', '0.00'],
      ['8990.00', '10.00'],
    ],
  );
  await a.record(2, '25000', naming([a, 2], [flat, 2]));
  assert.deepEqual(
    [(await a.states())[2], (await flat.states())[2]],
    ['unpaid 15000.00', 'unpaid 8000.00'],
  );
  await assertBooksBalance(a, flat);
});

test("a payment is refused if it doesn't reach its last installment, or names other people's", async () => {
  const a = await newTenancy(server);
  const otherTenant = await newTenancy(server, { landlord: a.landlord });
  const otherLandlord = await newTenancy(server, { tenant: a.tenant });
  const receiptPath = await a.receipt();
  const send = (person, amount, ...rows) =>
    person.call(
      'POST',
      '/confirmations',
      a.paymentOf(1, amount, {
        ...naming(...rows),
        receiptPath: person === a.tenant ? receiptPath : undefined,
      }),
    );

  const short = await send(a.tenant, '15000', [a, 1], [a, 2]);
  assertRefused(short, 422, 'split_short');
  assert.match(short.body.fields.amount, /15,000\.00/);
  assertRefused(await send(a.tenant, '15000'), 422, 'required');
  assertRefused(await send(a.tenant, '30000', [a, 1], [otherTenant, 1]), 404, 'not_found');
  assertRefused(await send(a.landlord, '30000', [a, 1], [otherLandlord, 1]), 404, 'not_found');
  for (const [person, other] of [
    [a.landlord, otherTenant],
    [a.tenant, otherLandlord],
  ])
    assertRefused(await send(person, '30000', [a, 1], [other, 1]), 409, 'split_other_people');

  await a.record(2, '15000');
  const paid = await send(a.tenant, '30000', [a, 1], [a, 2]);
  assertRefused(paid, 409, 'installment_paid');
  assert.match(paid.body.message, /2/);
  assert.equal((await send(a.tenant, '15000', [a, 1], [a, 1])).body.lines.length, 1);
});

test('a landlord records one payment for two leases of a number that has no account yet', async () => {
  const { a, flat } = await twoTenancies(server, { tenant: { phone: newPhone() } });
  await newTenancy(server, { landlord: a.landlord, tenant: { phone: newPhone() } });
  const schedules = await a.landlord.list(`/leases/${flat.lease.id}/schedules`);
  assert.deepEqual(
    schedules.map(({ lease }) => lease.id),
    [flat.lease.id, a.lease.id],
  );
  const { installmentIds } = naming([a, 1], [flat, 1]);
  const shown = paymentEffect(schedules.map(ledgerOfSchedule), {
    installmentIds,
    amount: 2_500_000,
  });
  const payment = await a.record(1, '25000', {
    ...naming([a, 1], [flat, 1]),
    expectedBalance: shown.due,
    expectedEffect: shown.key,
  });
  assert.deepEqual(shares(payment.allocations), shares([...shown.lines, ...shown.covers]));
});

test('an amount corrected down leaves unreached installments unpaid, and never waived', async () => {
  for (const [amount, shortfall, states, waived] of [
    ['12000', 'keep', ['unpaid 3000.00', 'unpaid 15000.00'], '0.00'],
    ['12000', 'waive', ['paid 0.00', 'unpaid 15000.00'], '3000.00'],
    ['15000', undefined, ['paid 0.00', 'unpaid 15000.00'], '0.00'],
  ]) {
    const a = await newTenancy(server);
    const waiting = await a.submit(1, '30000', naming([a, 1], [a, 2]));
    const payment = await a.approve(waiting, { amount, shortfall });
    assert.deepEqual(await firstTwo(a), states);
    assert.deepEqual(
      [payment.amount, payment.claimedAmount, payment.waived, (await voucherOf(a, payment)).amount],
      [`${amount}.00`, '30000.00', waived, `${amount}.00`],
    );
    assert.match((await noticesOf(a.tenant))[0].body, /Due again: installment 2\./);
    await assertBooksBalance(a);
  }
});

test('a corrected approval keeps the claim, and the timeline and the notice give both', async () => {
  const a = await newTenancy(server);
  const waiting = await a.submit(1, '13000', { paidOn: '2025-01-05' });
  const approve = (more) =>
    a.landlord.call('PATCH', `/confirmations/${waiting.id}`, { status: 'approved', ...more });
  assertRefused(await approve({ amount: '0' }), 422, 'amount_zero');
  assertRefused(await approve({ paidOn: '2025-05-16', shortfall: 'keep' }), 422, 'date_in_future');
  assertRefused(await approve({ amount: '12000' }), 422, 'shortfall_needed');

  await approve({ amount: '١٢٬٠٠٠', paidOn: '2025-01-07', shortfall: 'keep' });
  const { timeline, paidOn, claimedPaidOn } = await a.tenant.get(`/confirmations/${waiting.id}`);
  assert.deepEqual([paidOn, claimedPaidOn], ['2025-01-07', '2025-01-05']);
  assert.deepEqual(
    timeline.map((step) => [step.event, step.amount, step.paidOn, step.claimedAmount]),
    [
      ['submitted', '13000.00', '2025-01-05', '13000.00'],
      ['approved', '12000.00', '2025-01-07', '13000.00'],
    ],
  );
  const [{ body }] = await noticesOf(a.tenant);
  assert.match(body, /amount from SAR 13,000\.00 to SAR 12,000\.00/);
  assert.match(body, /date from 5 Jan 2025 to 7 Jan 2025/);
  assert.match(body, /SAR 3,000\.00 stays due/);
});

test('a year paid ahead is traced to each installment, and each back to it', async () => {
  const a = await newTenancy(server);
  const part = await a.record(2, '5000', { shortfall: 'keep' });
  const year = await a.record(1, '56000', { reference: 'FT 1' });
  const expected = [
    [1, '15000.00'],
    [2, '10000.00'],
    [3, '15000.00'],
    [4, '15000.00'],
  ];
  assert.deepEqual([shares(year.allocations), year.credit], [expected, '1000.00']);
  assert.deepEqual(shares((await voucherOf(a, year)).lines), expected);
  const { paidBy } = await a.tenant.get(`/installments/${a.installments[1].id}`);
  assert.deepEqual(
    paidBy.map(({ confirmationId, amount, documentNumber }) => [
      confirmationId,
      amount,
      documentNumber,
    ]),
    [
      [part.id, '5000.00', 'RV-000001'],
      [year.id, '10000.00', 'RV-000002'],
    ],
  );
  const [{ body }] = await noticesOf(a.tenant);
  assert.match(body, /towards installments 2 to 4\.\nSAR 1,000\.00 stays as your credit/);
});

test('a waiting payment and its installment show one amount due, and a reversed one no waiver', async () => {
  const a = await newTenancy(server);
  const waiting = await a.submit(2, '10000');
  await a.record(1, '16000');
  const installment = await a.tenant.get(`/installments/${waiting.installmentId}`);
  const payment = await a.tenant.get(`/confirmations/${waiting.id}`);
  assert.deepEqual(
    [installment.balance, installment.attempts[0].dueAmount, payment.dueAmount],
    ['14000.00', '14000.00', '14000.00'],
  );
  const reversed = await a.reverse(await a.approve(waiting, { shortfall: 'waive' }));
  const { attempts } = await a.tenant.get(`/installments/${waiting.installmentId}`);
  assert.deepEqual(
    [reversed.waived, attempts[0].waived, reversed.allocations],
    ['0.00', '0.00', []],
  );
});

test('a corrected number withdraws a waiting split whole, and hides that lease from its sender', async () => {
  const { a, flat } = await twoTenancies(server);
  const { id } = await a.submit(1, '24000', naming([a, 1], [flat, 1]));
  const rightOne = await signUp(server, 'tenant');
  await a.landlord.patch(`/leases/${flat.lease.id}`, { tenantPhone: rightOne.phone });

  assert.deepEqual(
    [(await a.states())[0], (await flat.states())[0]],
    ['unpaid 15000.00', 'unpaid 9000.00'],
  );
  const payment = await a.tenant.get(`/confirmations/${id}`);
  assert.deepEqual([payment.status, payment.lines.length], ['withdrawn', 1]);
  assert.match((await noticesOf(a.tenant))[0].body, /was withdrawn without a review/);
  const { attempts, timeline } = await rightOne.get(`/installments/${flat.installments[0].id}`);
  assert.deepEqual([attempts, timeline], [[], []]);
  await assertBooksBalance(a, flat);
});

test("a split's second lease can't be deleted or have its terms changed", async () => {
  const { a, flat } = await twoTenancies(server);
  await a.record(1, '24000', naming([a, 1], [flat, 1]));
  const path = `/leases/${flat.lease.id}`;
  assertRefused(await a.landlord.call('DELETE', path), 409, 'lease_has_records');
  assertRefused(
    await a.landlord.call('PATCH', path, { rentAmount: '1200' }),
    409,
    'lease_has_payments',
  );
});
