// How a lease lets go of its unit: termination, handover and renewal.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { ledgerOfSchedule, terminationEffect } from '../../rules/effects.js';
import { assertRefused, newPhone } from './support/client.js';
import { addLease, change, idsOf, kindsOf, newestTitle } from './support/leases.js';
import { startServer } from './support/server.js';
import { LEASE_A, newTenancy } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

test('two leases of a unit cannot share a day, and a terminated one holds it only so far', async () => {
  const a = await newTenancy(server);
  assertRefused(await addLease(a, '2025-12-31', '2026-12-30'), 409, 'lease_overlap');
  assertRefused(await addLease(a, '2024-01-05', '2025-01-01'), 409, 'lease_overlap');
  await a.terminate('2025-03-31');
  assertRefused(await addLease(a, '2025-03-31', '2025-09-30'), 409, 'lease_overlap');
  assert.equal((await addLease(a, '2025-04-01', '2025-09-30')).status, 201);
  assertRefused(await change(a, { terminatedOn: '2025-04-01' }), 409, 'unit_let_again');
});

test('termination keeps what was due, cancels the rest, and can be corrected', async () => {
  const a = await newTenancy(server);
  await a.record(1, '15000');
  assertRefused(
    await change(a, { status: 'terminated', terminatedOn: '2024-12-31' }),
    422,
    'date_before_start',
  );

  assert.equal((await a.terminate()).terminatedOn, '2025-05-15');
  assert.deepEqual(await a.states(), [
    'paid 0.00',
    'unpaid 15000.00',
    'cancelled 0.00',
    'cancelled 0.00',
  ]);
  assert.equal((await kindsOf(a.tenant))[0], 'lease_update');
  assertRefused(
    await a.landlord.call('POST', '/confirmations', a.paymentOf(3, '15000')),
    409,
    'installment_cancelled',
  );

  assert.equal((await a.terminate('2025-03-31')).totals.remaining, '0.00');
  assert.equal((await a.terminate()).terminatedOn, '2025-03-31');
  assert.equal((await a.terminate('2025-04-01')).totals.remaining, '15000.00');
});

test('a lease terminated before it starts owes nothing and frees the unit', async () => {
  const a = await newTenancy(server, { startDate: '2026-01-01', endDate: '2026-12-31' });
  assert.deepEqual([a.lease.status, (await a.terminate()).totals.remaining], ['pending', '0.00']);
  assert.equal((await addLease(a, '2025-01-01', '2026-12-31')).status, 201);
});

test('a lease that ends on its anniversary hands over on that day', async () => {
  const a = await newTenancy(server, { startDate: '2024-05-15', endDate: '2025-05-15' });
  assertRefused(await addLease(a, '2025-05-14', '2026-05-13'), 409, 'lease_overlap');
  const { body: next } = await addLease(a, '2025-05-15', '2026-05-14');
  assert.equal((await a.landlord.get(`/units/${a.unit.id}`)).activeLease.id, next.id);
});

test('a later termination is notice: the lease runs until then, and it can be taken back', async () => {
  const a = await newTenancy(server);
  const lease = await a.terminate('2025-06-30');
  assert.deepEqual(
    [lease.status, lease.lastDay, lease.daysLeft, lease.endsSoon, lease.totals.remaining],
    ['active', '2025-06-30', 46, true, '30000.00'],
  );
  assert.equal(await newestTitle(a.tenant), 'إشعار بإنهاء العقد');
  assert.equal((await a.tenant.get(`/leases/${lease.id}`)).takesRequests, true);
  assertRefused(await a.landlord.call('DELETE', `/units/${a.unit.id}`), 409, 'unit_in_use');

  const { body: next } = await addLease(a, '2025-07-01', '2026-06-30');
  assertRefused(await change(a, { terminatedOn: null }), 409, 'unit_let_again');
  await a.landlord.delete(`/leases/${next.id}`);
  const { body: restored } = await change(a, { terminatedOn: null });
  assert.deepEqual(
    [restored.terminatedOn, restored.lastDay, restored.totals.remaining],
    [null, '2025-12-31', '60000.00'],
  );
  assert.equal(await newestTitle(a.tenant), 'تراجع المؤجر عن إنهاء العقد');
});

test('a termination is not taken back on a deleted unit', async () => {
  const a = await newTenancy(server);
  await a.terminate();
  await a.landlord.delete(`/units/${a.unit.id}`);
  assertRefused(await change(a, { terminatedOn: null }), 409, 'unit_deleted');
});

test('a termination past the end counts as the end, and an overlap quotes that day', async () => {
  const a = await newTenancy(server, { startDate: '2024-01-01', endDate: '2024-12-31' });
  assert.equal((await a.terminate()).terminatedOn, '2024-12-31');
  const { body } = await addLease(a, '2024-06-01', '2025-05-31');
  assert.match(body.message, /31 ديسمبر 2024/);
});

test('leases that end soon are listed by their real last day, until they are renewed', async () => {
  const a = await newTenancy(server, { startDate: '2024-07-01', endDate: '2025-06-30' });
  const { landlord } = a;
  const noticed = await newTenancy(server, { landlord });
  await noticed.terminate('2025-05-31');
  await newTenancy(server, { landlord, startDate: '2024-07-16', endDate: '2025-07-15' });
  await (await newTenancy(server, { landlord })).terminate();

  const first = await landlord.get('/leases?endsSoon=true&limit=1');
  const second = await landlord.get(`/leases?endsSoon=true&cursor=${first.nextCursor}`);
  assert.deepEqual(idsOf([...first.items, ...second.items]), [noticed.lease.id, a.lease.id]);

  const renewal = {
    ...LEASE_A,
    unitId: a.unit.id,
    tenantPhone: a.tenant.phone,
    startDate: '2025-07-01',
    endDate: '2026-06-30',
    renewsLeaseId: a.lease.id,
  };
  const { id } = await landlord.post('/leases', renewal);
  assert.equal((await landlord.get(`/leases/${a.lease.id}`)).renewalId, id);
  assert.deepEqual(idsOf(await landlord.list('/leases?endsSoon=true')), [noticed.lease.id]);
  assertRefused(await landlord.call('POST', '/leases', renewal), 409, 'already_renewed');
});

test('a renewal takes the credit of the same tenant, and leaves arrears behind', async () => {
  const renew = (a, tenantPhone) =>
    a.landlord.post('/leases', {
      ...LEASE_A,
      unitId: a.unit.id,
      tenantPhone,
      startDate: '2026-01-01',
      endDate: '2026-12-31',
      renewsLeaseId: a.lease.id,
    });
  const [same, other, owing] = [
    await newTenancy(server),
    await newTenancy(server),
    await newTenancy(server),
  ];
  for (const a of [same, other]) await a.record(1, '61000');
  const renewal = await renew(same, same.tenant.phone);
  assert.deepEqual(
    [renewal.totals.remaining, renewal.canDelete, (await same.totals()).credit],
    ['59000.00', false, '0.00'],
  );
  assert.deepEqual(
    [(await renew(other, newPhone())).totals.remaining, (await other.totals()).credit],
    ['60000.00', '1000.00'],
  );
  assert.deepEqual(
    [(await renew(owing, owing.tenant.phone)).totals.remaining, (await owing.totals()).remaining],
    ['60000.00', '60000.00'],
  );
});

test('a termination does only what its preview showed, and tells where the money went', async () => {
  const a = await newTenancy(server);
  const preview = async () =>
    terminationEffect(
      ledgerOfSchedule(await a.landlord.get(`/installments?leaseId=${a.lease.id}`)),
      '2025-05-15',
    ).key;
  const stale = await preview();
  await a.record(1, '15000');
  await a.record(3, '15000');
  assertRefused(
    await change(a, { status: 'terminated', expectedEffect: stale }),
    409,
    'preview_changed',
  );
  const { body } = await change(a, { status: 'terminated', expectedEffect: await preview() });
  assert.equal(body.totals.remaining, '0.00');
  assert.match((await a.tenant.list('/notifications'))[0].body, /الفائض على: الدفعة 2/);
});

test('on the day that a lease hands over to its renewal, only the renewal takes requests', async () => {
  const a = await newTenancy(server, { startDate: '2024-05-15', endDate: '2025-05-15' });
  const renewal = await a.landlord.post('/leases', {
    ...LEASE_A,
    unitId: a.unit.id,
    tenantPhone: a.tenant.phone,
    startDate: '2025-05-15',
    endDate: '2026-05-15',
  });
  const taking = (await a.tenant.list('/leases')).filter(({ takesRequests }) => takesRequests);
  assert.deepEqual([idsOf(taking), (await a.openRequest()).leaseId], [[renewal.id], renewal.id]);
});

test('a renewal on a deleted unit is refused with that cause', async () => {
  const a = await newTenancy(server, { startDate: '2024-01-01', endDate: '2024-12-31' });
  await a.landlord.delete(`/units/${a.unit.id}`);
  const renewal = { unitId: a.unit.id, tenantPhone: a.tenant.phone, renewsLeaseId: a.lease.id };
  assertRefused(
    await a.landlord.call('POST', '/leases', { ...LEASE_A, ...renewal }),
    409,
    'unit_deleted',
  );
});
