import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused, newPhone, signUp } from './support/client.js';
import { readPdf } from './support/read-pdf.js';
import { startServer } from './support/server.js';
import { newTenancy } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

async function assertLedger(tenancy, firstTwo, [paid, waived, remaining, credit = '0.00']) {
  assert.deepEqual((await tenancy.states()).slice(0, 2), firstTwo);
  assert.deepEqual(await tenancy.totals(), { paid, waived, remaining, credit });
}

test('a part payment is kept due, completed and reversed', async () => {
  const a = await newTenancy(server);
  const part = await a.submit(1, '5000');
  await assertLedger(
    a,
    ['pending_review 15000.00', 'unpaid 15000.00'],
    ['0.00', '0.00', '60000.00'],
  );

  const unasked = await a.landlord.call('PATCH', `/confirmations/${part.id}`, {
    status: 'approved',
  });
  assertRefused(unasked, 422, 'shortfall_needed');
  assert.equal(part.effects.keep.staysDue, '10000.00');
  assert.equal(part.effects.waive.waived, '10000.00');

  await a.approve(part, { shortfall: 'keep' });
  await assertLedger(a, ['unpaid 10000.00', 'unpaid 15000.00'], ['5000.00', '0.00', '55000.00']);

  const rest = await a.approve(await a.submit(1, '10000', { paidOn: '2025-02-03' }));
  await assertLedger(a, ['paid 0.00', 'unpaid 15000.00'], ['15000.00', '0.00', '45000.00']);
  assert.equal((await a.schedule())[0].paidAt, '2025-02-03');
  assert.deepEqual(
    rest.effects.reversal.reopens.map(({ seq, amount }) => [seq, amount]),
    [[1, '10000.00']],
  );

  await a.reverse(rest);
  await assertLedger(a, ['unpaid 10000.00', 'unpaid 15000.00'], ['5000.00', '0.00', '55000.00']);
  assert.equal((await a.schedule())[0].paidAt, null);
});

for (const [amount, shortfall, firstTwo, totals] of [
  ['14990', 'waive', ['paid 0.00', 'unpaid 15000.00'], ['14990.00', '10.00', '45000.00']],
  ['16000', undefined, ['paid 0.00', 'unpaid 14000.00'], ['16000.00', '0.00', '44000.00']],
  ['30000', 'waive', ['paid 0.00', 'paid 0.00'], ['30000.00', '0.00', '30000.00']],
  ['61000', undefined, ['paid 0.00', 'paid 0.00'], ['61000.00', '0.00', '0.00', '1000.00']],
]) {
  test(`${amount} approved on an installment of 15,000, then reversed`, async () => {
    const a = await newTenancy(server);
    const payment = await a.approve(await a.submit(1, amount), { shortfall });
    await assertLedger(a, firstTwo, totals);
    await a.reverse(payment);
    await assertLedger(a, ['unpaid 15000.00', 'unpaid 15000.00'], ['0.00', '0.00', '60000.00']);
  });
}

test('an installment under review takes only what its claim leaves uncovered', async () => {
  const a = await newTenancy(server);
  await a.submit(2, '12000');
  await a.record(1, '20000');
  assert.deepEqual(await a.states(), [
    'paid 0.00',
    'pending_review 12000.00',
    'unpaid 13000.00',
    'unpaid 15000.00',
  ]);
});

test('a tenant needs a receipt, an amount, a past date and an unpaid installment', async () => {
  const a = await newTenancy(server);
  const receiptPath = await a.receipt();
  const send = (amount, more) =>
    a.tenant.call('POST', '/confirmations', a.paymentOf(1, amount, { receiptPath, ...more }));
  assertRefused(await send('15000', { receiptPath: undefined }), 422, 'receipt_needed');
  assertRefused(await send('0', { shortfall: 'waive', note: 'x' }), 422, 'amount_zero');
  assertRefused(await send('15000', { paidOn: '2025-05-16' }), 422, 'date_in_future');

  const payment = await a.submit(1, '15000', { paidOn: '2025-05-15' });
  assertRefused(await send('15000'), 409, 'installment_pending_review');
  await a.approve(payment);
  assertRefused(await send('15000'), 409, 'installment_paid');
});

test('a rejection needs a reason, reopens the installment and tells the tenant why', async () => {
  const a = await newTenancy(server);
  const payment = await a.submit(1, '15000');
  const [arrived] = await a.landlord.list('/notifications');
  assert.deepEqual(
    [arrived.kind, arrived.targetType, arrived.targetId],
    ['payment_submitted', 'confirmation', payment.id],
  );

  for (const rejectReason of [undefined, '', ' \u200f ']) {
    const reply = await a.landlord.call('PATCH', `/confirmations/${payment.id}`, {
      status: 'rejected',
      rejectReason,
    });
    assertRefused(reply, 422, 'required');
    assert.deepEqual(reply.body.fields, { rejectReason: 'هذا الحقل مطلوب.' });
  }
  await a.reject(payment);
  assert.equal((await a.states())[0], 'unpaid 15000.00');
  const [notice] = await a.tenant.list('/notifications');
  assert.equal(notice.kind, 'payment_decision');
  assert.match(notice.body, /الإيصال غير واضح/);
});

test('a decision on a confirmation that has moved on is a 409 that names its state', async () => {
  const a = await newTenancy(server);
  const payment = await a.withdraw(await a.submit(1, '15000'));
  assertRefused(
    await a.landlord.call('PATCH', `/confirmations/${payment.id}`, { status: 'approved' }),
    409,
    'confirmation_withdrawn',
  );
  assert.equal((await a.states())[0], 'unpaid 15000.00');
});

test('an approval is refused when the balance is not the one that the landlord saw', async () => {
  const a = await newTenancy(server);
  const short = await a.submit(2, '10000');
  await a.record(1, '16000');
  const stale = { status: 'approved', shortfall: 'waive', expectedBalance: '15000.00' };
  assertRefused(
    await a.landlord.call('PATCH', `/confirmations/${short.id}`, stale),
    409,
    'balance_changed',
  );
  assert.equal(
    (await a.approve(short, { shortfall: 'waive', expectedBalance: '14000.00' })).waived,
    '4000.00',
  );
});

test('both sides see one timeline of every attempt', async () => {
  const a = await newTenancy(server);
  await a.reject(await a.submit(1, '15000'));
  await a.withdraw(await a.submit(1, '1500'));
  await a.reverse(await a.approve(await a.submit(1, '15000')));
  const last = await a.record(1, '15000');
  const path = `/installments/${a.installments[0].id}`;
  const { timeline } = await a.tenant.get(path);
  assert.deepEqual(
    timeline.map(({ event }) => event),
    [
      'submitted',
      'rejected',
      'submitted',
      'withdrawn',
      'submitted',
      'approved',
      'reversed',
      'recorded',
    ],
  );
  assert.deepEqual((await a.landlord.get(path)).timeline, timeline);
  assert.deepEqual(last.timeline, timeline);
});

test('the notice of a reversal names the installments that reopen', async () => {
  const a = await newTenancy(server);
  await a.reverse(await a.record(1, '31000'));
  const [notice] = (await a.tenant.get('/notifications', undefined, { 'accept-language': 'en' }))
    .items;
  assert.match(notice.body, /Due again: installments 1 to 3\./);
});

test('a landlord records cash before the tenant has joined, and they see it afterwards', async () => {
  const phone = newPhone();
  const a = await newTenancy(server, { tenant: { phone } });
  const payment = await a.record(1, '15000', { method: 'cash' });
  assert.deepEqual([payment.status, payment.documentNumber], ['approved', 'RV-000001']);
  const tenant = await signUp(server, 'tenant', { phone });
  assert.equal((await tenant.get(`/confirmations/${payment.id}`)).documentId, payment.documentId);
  assert.equal((await tenant.call('GET', `/documents/${payment.documentId}/pdf`)).status, 200);
});

test('a write-off needs waive and a note, and issues no voucher', async () => {
  const a = await newTenancy(server);
  const send = (more) => a.landlord.call('POST', '/confirmations', a.paymentOf(1, '0', more));
  assertRefused(await send({ note: 'صيانة' }), 422, 'amount_zero');
  assertRefused(await send({ shortfall: 'waive' }), 422, 'write_off_note');
  const writeOff = await a.record(1, 0, { shortfall: 'waive', note: 'مقابل الصيانة' });
  assert.deepEqual([writeOff.documentId, writeOff.timeline[0].event], [null, 'written_off']);
  await assertLedger(a, ['paid 0.00', 'unpaid 15000.00'], ['0.00', '15000.00', '45000.00']);
});

test('paid up to a date fills open balances on their due dates, with one notice and no voucher', async () => {
  const a = await newTenancy(server, { frequency: 'monthly' });
  await a.record(1, '2000', { shortfall: 'keep' });
  await a.submit(3, '5000');
  const noticesBefore = (await a.tenant.list('/notifications')).length;
  const path = `/leases/${a.lease.id}/paid-through`;
  assertRefused(await a.landlord.call('POST', path, { date: '2025-05-16' }), 422, 'date_in_future');

  assert.equal((await a.landlord.post(path, { date: '2025-04-01' })).totals.paid, '15000.00');
  const paidAt = (await a.schedule()).slice(0, 5).map((installment) => installment.paidAt);
  assert.deepEqual(paidAt, ['2025-01-01', '2025-02-01', null, '2025-04-01', null]);
  assert.equal((await a.tenant.list('/notifications')).length, noticesBefore + 1);
  assert.equal((await a.landlord.list('/documents')).length, 1);
});

test('vouchers are numbered without gaps per landlord, and a voided number is not used again', async () => {
  const a = await newTenancy(server);
  const b = await newTenancy(server, { landlord: a.landlord });
  const first = await a.approve(await a.submit(1, '15000'));
  await a.reverse(first);
  await a.landlord.call('POST', '/confirmations', a.paymentOf(1, '1'));
  await b.record(1, '15000');

  const vouchers = await a.landlord.list('/documents?type=receipt_voucher');
  assert.deepEqual(
    vouchers.map(({ number, issueDate, voidedAt }) => [number, issueDate, voidedAt !== null]),
    [
      ['RV-000002', '2025-05-15', false],
      ['RV-000001', '2025-05-15', true],
    ],
  );
  const [page] = await readPdf(
    await a.tenant.get(`/documents/${first.documentId}/pdf`, undefined, {
      'accept-language': 'en',
    }),
  );
  assert.match(page, /000001/);
  assert.match(page, /15,000\.00/);
  assert.match(page, /void/i);
});

test('a reused receipt is pointed out to its landlord only, while its twin counts', async () => {
  const a = await newTenancy(server);
  const first = await a.submit(1, '15000');
  const second = await a.submit(2, '15000');
  const other = await a.submit(3, '15000', { receiptPath: await a.tenant.upload() });
  const twinsOf = async ({ id }) => (await a.landlord.get(`/confirmations/${id}`)).duplicateOf;
  assert.deepEqual([await twinsOf(second), await twinsOf(other)], [[first.id], []]);
  assert.equal(second.duplicateOf, undefined);

  const elsewhere = await newTenancy(server, { tenant: a.tenant });
  const { id } = await elsewhere.submit(1, '15000', { receiptPath: first.receiptPath });
  assert.deepEqual((await elsewhere.landlord.get(`/confirmations/${id}`)).duplicateOf, []);

  await a.reject(first);
  assert.deepEqual(await twinsOf(second), []);
});

test('the queue is oldest first, and is searched by spelling-blind name, unit and number', async () => {
  const tenant = await signUp(server, 'tenant', { fullName: 'أحمد إبراهيم' });
  const a = await newTenancy(server, { tenant });
  const b = await newTenancy(server, { landlord: a.landlord });
  const [first, second] = [await a.submit(2, '15000'), await b.submit(1, '15000')];
  const idsOf = async (query) =>
    (await a.landlord.list(`/confirmations?${query}`)).map(({ id }) => id);

  assert.deepEqual(await idsOf('status=under_review'), [first.id, second.id]);
  assert.deepEqual(await idsOf(''), [second.id, first.id]);
  assert.deepEqual(await idsOf('q=احمد ابراهيم'), [first.id]);
  assert.deepEqual(await idsOf('q=شقه ٤'), [second.id, first.id]);
  assert.deepEqual(await idsOf(`q=0${b.tenant.phone.slice(4)}`), [second.id]);
  assert.deepEqual(await idsOf('q=%25'), []);
});
