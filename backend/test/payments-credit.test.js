// Refunding and moving credit, and returning the deposit.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertBooksBalance } from './support/books.js';
import { assertRefused } from './support/client.js';
import { startServer } from './support/server.js';
import {
  LEASE_A,
  newTenancy,
  noticesOf,
  REFUND,
  REVERSAL,
  twoTenancies,
} from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const tryRefund = ({ landlord, lease }, amount, more) =>
  landlord.call('POST', `/leases/${lease.id}/refunds`, { ...REFUND, amount, ...more });
const tryMove = ({ landlord, lease }, to, amount) =>
  landlord.call('POST', `/leases/${lease.id}/credit-moves`, { toLeaseId: to.lease.id, amount });
const tryReverse = ({ landlord }, path, { id }) =>
  landlord.call('PATCH', `${path}/${id}`, REVERSAL);
const paidAndCredit = async (tenancy) => {
  const { paid, credit } = await tenancy.totals();
  return [paid, credit];
};

test('a refund takes from the credit, issues a voucher, and can be reversed once', async () => {
  const a = await newTenancy(server);
  const payment = await a.record(1, '61000');
  const past = await tryRefund(a, '1000.01');
  assertRefused(past, 409, 'past_credit');
  assert.match(past.body.fields.amount, /1,000\.00/);
  assertRefused(await tryRefund(a, '1', { paidOn: '2025-05-16' }), 422, 'date_in_future');

  const refund = await a.refund('600', { note: 'فائض الحوالة' });
  assert.deepEqual(await paidAndCredit(a), ['60400.00', '400.00']);
  const voucher = await a.tenant.get(`/documents/${refund.documentId}`);
  assert.deepEqual(
    [voucher.type, voucher.number, voucher.amount, voucher.description],
    ['payment_voucher', 'PV-000001', '600.00', 'فائض الحوالة'],
  );
  const { credit, creditSpent } = await a.tenant.get(`/confirmations/${payment.id}`);
  assert.deepEqual([credit, creditSpent], ['1000.00', '600.00']);
  assert.match((await noticesOf(a.tenant))[0].body, /refunding you SAR 600\.00/);
  await assertBooksBalance(a);

  assertRefused(await tryReverse(a, '/credit-moves', refund), 404, 'not_found');
  assert.equal((await tryReverse(a, '/refunds', refund)).status, 200);
  assertRefused(await tryReverse(a, '/refunds', refund), 409, 'already_reversed');
  assert.deepEqual(await paidAndCredit(a), ['61000.00', '1000.00']);
  assert.ok((await a.tenant.get(`/documents/${refund.documentId}`)).voidedAt);
  assert.match((await noticesOf(a.tenant))[0].body, /reversed a refund of SAR 600\.00/);
  await assertBooksBalance(a);
});

test('moved credit is surplus on the other lease, and goes back when the move is reversed', async () => {
  const { a, flat } = await twoTenancies(server);
  await a.record(1, '70000');
  const stranger = await newTenancy(server, { landlord: a.landlord });
  const elsewhere = await newTenancy(server, { tenant: a.tenant });
  assertRefused(await tryMove(a, stranger, '1'), 409, 'move_other_tenant');
  assertRefused(await tryMove(a, elsewhere, '1'), 404, 'not_found');
  assertRefused(await tryMove(a, a, '1'), 422, 'move_same_lease');
  assertRefused(await tryMove(a, flat, '10000.01'), 409, 'past_credit');
  const { otherLeases } = await a.landlord.get(`/leases/${a.lease.id}/credit`);
  assert.deepEqual(
    otherLeases.map(({ id }) => id),
    [flat.lease.id],
  );

  const move = await a.moveCredit(flat, '10000');
  assert.deepEqual(await paidAndCredit(a), ['60000.00', '0.00']);
  assert.deepEqual((await flat.states()).slice(0, 2), ['paid 0.00', 'unpaid 8000.00']);
  const { paidBy, paidAt } = await a.tenant.get(`/installments/${flat.installments[0].id}`);
  assert.deepEqual(
    [paidBy[0].moveId, paidBy[0].amount, paidAt],
    [move.id, '9000.00', '2025-05-15'],
  );
  assert.match((await noticesOf(a.tenant))[0].body, /شقة 4.*Flat 9.*\n.*installments 1 and 2/);
  assertRefused(
    await a.landlord.call('DELETE', `/leases/${flat.lease.id}`),
    409,
    'lease_has_records',
  );
  await assertBooksBalance(a, flat);

  const [{ reversal }] = await a.landlord.list(`/leases/${flat.lease.id}/credit`);
  await a.landlord.patch(`/credit-moves/${move.id}`, { ...REVERSAL, expectedEffect: reversal.key });
  assert.deepEqual(await paidAndCredit(a), ['70000.00', '10000.00']);
  assert.deepEqual(await paidAndCredit(flat), ['0.00', '0.00']);
  assert.match((await noticesOf(a.tenant))[0].body, /Due again: installments 1 and 2.*Flat 9/);
  await assertBooksBalance(a, flat);
});

test("credit that was refunded or moved can't be taken away, and the refusal names it", async () => {
  const { a, flat } = await twoTenancies(server);
  const payment = await a.record(1, '100000');
  const [refund, move] = [await a.refund('1000'), await a.moveCredit(flat, '39000')];
  const onward = await flat.refund('3000');
  const { effects } = await a.landlord.get(`/confirmations/${payment.id}`);
  assert.equal(effects.reversal.blocked, true);

  const refused = await tryReverse(a, '/confirmations', payment);
  assertRefused(refused, 409, 'credit_spent');
  assert.match(refused.body.message, /1,000\.00.*39,000\.00/);
  assertRefused(await tryReverse(a, '/credit-moves', move), 409, 'credit_spent');
  assert.equal((await a.landlord.get(`/documents/${payment.documentId}`)).voidedAt, null);

  for (const [path, record] of [
    ['/refunds', onward],
    ['/credit-moves', move],
    ['/refunds', refund],
    ['/confirmations', payment],
  ])
    assert.equal((await tryReverse(a, path, record)).status, 200);
  await assertBooksBalance(a, flat);
});

test("a termination whose credit was refunded can't be taken back", async () => {
  for (const pay of [
    (a) => a.record(1, '45000'),
    (a) => a.record(1, '30000').then(() => a.record(3, '15000')),
  ]) {
    const a = await newTenancy(server);
    await pay(a);
    await a.terminate('2025-05-15');
    await a.refund('15000');
    const takingBack = await a.landlord.call('PATCH', `/leases/${a.lease.id}`, {
      terminatedOn: null,
    });
    assertRefused(takingBack, 409, 'credit_spent');
    await assertBooksBalance(a);
  }
});

test('after a refund, a new charge is simply owed, and a waiting payment can still be decided', async () => {
  const a = await newTenancy(server);
  const waiting = await a.submit(4, '15000');
  await a.record(1, '50000');
  await a.refund('5000');
  await a.withdraw(waiting);
  const items = [...(await a.schedule()), { dueDate: '2025-12-01', amount: '200', label: 'ماء' }];
  await a.landlord.put(`/leases/${a.lease.id}/installments`, { items });
  assert.deepEqual((await a.states()).slice(3), ['unpaid 15000.00', 'unpaid 200.00']);
  await assertBooksBalance(a);
});

test("a waiver whose credit was refunded can't be reversed", async () => {
  const a = await newTenancy(server);
  const writeOff = await a.record(1, '0', { shortfall: 'waive', note: 'ربع مجاني' });
  await a.record(2, '60000');
  await a.refund('15000');
  assertRefused(await tryReverse(a, '/confirmations', writeOff), 409, 'credit_spent');
  await assertBooksBalance(a);
});

test('a refund stays with the payment that it came from, whatever is paid after it', async () => {
  const a = await newTenancy(server);
  const overpaid = await a.record(1, '61000');
  await a.refund('1000');
  const water = (dueDate) => ({ dueDate, amount: '500', label: 'ماء' });
  const items = [...(await a.schedule()), water('2025-11-01'), water('2025-12-01')];
  await a.landlord.put(`/leases/${a.lease.id}/installments`, { items });

  const later = await a.record(1, '1000', { installmentId: (await a.schedule())[4].id });
  const voucher = await a.tenant.get(`/documents/${later.documentId}`);
  const shares = (lines) => lines.map(({ seq, amount }) => `${seq}: ${amount}`);
  assert.deepEqual([shares(voucher.lines), voucher.credit], [['5: 500.00', '6: 500.00'], '0.00']);
  assert.deepEqual(shares(later.allocations), shares(voucher.lines));
  assert.equal((await a.tenant.get(`/confirmations/${overpaid.id}`)).creditSpent, '1000.00');
  await assertBooksBalance(a);
});

test('a deposit follows the same tenant’s renewal, and is returned only once', async () => {
  const renew = (a, more) =>
    a.landlord.post('/leases', {
      ...LEASE_A,
      startDate: '2026-01-01',
      endDate: '2026-12-31',
      unitId: a.unit.id,
      tenantPhone: a.tenant.phone,
      renewsLeaseId: a.lease.id,
      deposit: '3000',
      ...more,
    });
  const a = await newTenancy(server, { deposit: '5000' });
  const renewal = { ...a, lease: await renew(a) };
  const { depositCarried, depositHeld } = await a.tenant.get(`/leases/${a.lease.id}/credit`);
  assert.deepEqual([depositCarried, depositHeld], ['3000.00', '2000.00']);
  assertRefused(await tryRefund(a, '2000.01', { of: 'deposit' }), 409, 'past_deposit');
  await a.refund('2000', { of: 'deposit' });
  assert.equal((await tryRefund(renewal, '3000', { of: 'deposit' })).status, 201);

  const relet = await newTenancy(server, { deposit: '5000' });
  await renew(relet, { tenantPhone: a.tenant.phone });
  assert.equal((await tryRefund(relet, '5000', { of: 'deposit' })).status, 201);
});

test('the deposit is returned up to its amount, and changes no rent total', async () => {
  const a = await newTenancy(server, { deposit: '5000' });
  const totals = await a.totals();
  const first = await a.refund('3000', { of: 'deposit' });
  assertRefused(await tryRefund(a, '2000.01', { of: 'deposit' }), 409, 'past_deposit');
  assertRefused(await tryRefund(a, '1'), 409, 'past_credit');
  await a.refund('2000', { of: 'deposit' });
  const returned = async () => (await a.tenant.get(`/leases/${a.lease.id}/credit`)).depositReturned;
  assert.deepEqual([await returned(), await a.totals()], ['5000.00', totals]);
  const lowering = await a.landlord.call('PATCH', `/leases/${a.lease.id}`, { deposit: '4000' });
  assert.ok([409, 422].includes(lowering.status));

  await tryReverse(a, '/refunds', first);
  assert.equal(await returned(), '2000.00');
  assert.deepEqual((await a.statement()).deposit, { amount: '5000.00', returned: '2000.00' });
  await assertBooksBalance(a);
});
