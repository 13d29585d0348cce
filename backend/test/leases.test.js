import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused, newPhone, signUp } from './support/client.js';
import { addLease, change, idsOf, kindsOf } from './support/leases.js';
import { startServer } from './support/server.js';
import { LEASE_A, newTenancy, OFFER, UNIT } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

test('a lease is typed loosely, stored exactly and shown on both Homes', async () => {
  const a = await newTenancy(server, { rentAmount: '٦٠٬٠٠٠ ر.س', deposit: '' });
  assert.deepEqual(
    [a.lease.rentAmount, a.lease.deposit, a.lease.status, a.lease.daysLeft],
    ['60000.00', '0.00', 'active', 230],
  );
  assert.deepEqual(
    a.installments.map(({ dueDate, amount, overdue }) => [dueDate, amount, overdue]),
    [
      ['2025-01-01', '15000.00', true],
      ['2025-04-01', '15000.00', true],
      ['2025-07-01', '15000.00', false],
      ['2025-10-01', '15000.00', false],
    ],
  );
  await a.submit(1, '15000');
  for (const person of [a.landlord, a.tenant]) {
    const home = await person.get('/home');
    assert.deepEqual(
      [home.overdueCount, home.overdueAmount, home.pendingReviews, home.unread],
      [1, '15000.00', 1, 1],
    );
    assert.deepEqual(
      (await person.list('/installments?overdue=true')).map(({ seq, daysLate }) => [seq, daysLate]),
      [[2, 44]],
    );
  }
  assert.equal((await a.tenant.get('/home')).nextDue.seq, 2);
  assert.deepEqual(
    (await a.tenant.list('/installments?payable=true')).map(({ seq }) => seq),
    [2, 3],
  );
});

test('an ended lease links at sign-up, adds the tenant role, and takes payments', async () => {
  const phone = newPhone();
  const a = await newTenancy(server, {
    tenant: { phone },
    startDate: '2024-01-01',
    endDate: '2024-12-31',
  });
  const tenant = await signUp(server, 'landlord', { phone });
  assert.deepEqual(
    [tenant.roles, await kindsOf(tenant)],
    [['tenant', 'landlord'], ['lease_linked']],
  );
  assert.deepEqual(await tenant.list('/leases'), []);
  const [lease] = await tenant.list('/leases?as=tenant');
  assert.deepEqual(
    [lease.status, lease.daysLeft, lease.landlordName],
    ['ended', 0, a.landlord.fullName],
  );
  await tenant.post(
    '/confirmations',
    a.paymentOf(1, '15000', { receiptPath: await tenant.upload() }),
  );
  assert.equal((await tenant.get('/home?as=tenant')).overdueAmount, '45000.00');
});

test('typing a number does not reveal whose it is', async () => {
  const a = await newTenancy(server, { tenantName: 'أبو خالد' });
  const seenByLandlord = async () =>
    JSON.stringify(
      await Promise.all(
        ['/leases', '/units', '/installments', '/confirmations', '/documents'].map((path) =>
          a.landlord.get(path),
        ),
      ),
    );
  await a.record(1, '15000');
  assert.doesNotMatch(await seenByLandlord(), new RegExp(`${a.tenant.fullName}|${a.tenant.id}`));
  assert.deepEqual(await a.landlord.list(`/leases?q=${a.tenant.fullName}`), []);
  assert.equal(a.lease.tenantName, 'أبو خالد');

  await a.openRequest();
  assert.equal((await a.landlord.get(`/leases/${a.lease.id}`)).tenantName, 'أبو خالد');
  assertRefused(
    await a.tenant.call('POST', `/leases/${a.lease.id}/decline`),
    409,
    'lease_acknowledged',
  );
});

test('"Not my lease" unlinks it for good and tells the landlord', async () => {
  const a = await newTenancy(server);
  await a.tenant.post(`/leases/${a.lease.id}/decline`);
  assert.deepEqual(await kindsOf(a.landlord), ['lease_update']);
  await change(a, { tenantPhone: newPhone() });
  await change(a, { tenantPhone: a.tenant.phone });
  assert.deepEqual([await a.tenant.list('/leases'), await kindsOf(a.tenant)], [[], []]);
});

test('a landlord cannot lease to their own number', async () => {
  const a = await newTenancy(server);
  assertRefused(await change(a, { tenantPhone: a.landlord.phone }), 422, 'own_number');
  assertRefused(
    await a.landlord.call('POST', '/leases', {
      ...LEASE_A,
      unitId: a.unit.id,
      tenantPhone: a.landlord.phone,
    }),
    422,
    'own_number',
  );
});

test('dates and rent can be edited until money is waiting or approved, and past payments stay', async () => {
  const a = await newTenancy(server);
  const payment = await a.submit(4, '15000');
  assertRefused(await change(a, { rentAmount: '48000' }), 409, 'lease_has_payments');
  assert.equal(
    (await change(a, { ...LEASE_A, deposit: '500', tenantName: 'سارة' })).body.deposit,
    '500.00',
  );

  await a.reject(payment);
  await change(a, { rentAmount: '48000', frequency: 'semiannual' });
  assert.deepEqual(await a.states(), ['unpaid 24000.00', 'unpaid 24000.00']);
  assert.equal((await a.tenant.get(`/confirmations/${payment.id}`)).status, 'rejected');
  assertRefused(
    await a.landlord.call('POST', '/confirmations', a.paymentOf(4, '15000')),
    409,
    'installment_cancelled',
  );

  await change(a, { frequency: 'monthly' });
  assert.deepEqual(await a.states(), Array(12).fill('unpaid 4000.00'));
  await a.terminate();
  assertRefused(await change(a, { rentAmount: '1200' }), 409, 'lease_terminated');
});

test('a lease is deleted only while nothing refers to it', async () => {
  const [a, b] = [await newTenancy(server), await newTenancy(server)];
  await a.landlord.delete(`/leases/${a.lease.id}`);
  assert.deepEqual([await a.tenant.list('/leases'), await kindsOf(a.tenant)], [[], []]);
  await b.withdraw(await b.submit(1, '15000'));
  assertRefused(await b.landlord.call('DELETE', `/leases/${b.lease.id}`), 409, 'lease_has_records');
});

test('the days left of a pending lease count from its start', async () => {
  const a = await newTenancy(server, { startDate: '2025-06-03', endDate: '2026-06-02' });
  assert.equal(a.lease.daysLeft, 364);
});

test('an edit changes only what it names, and the note on paying reaches the tenant', async () => {
  const a = await newTenancy(server, { tenantName: 'سارة', deposit: '500' });
  assert.deepEqual((await change(a, {})).body, a.lease);
  await change(a, { paymentNote: 'عقد إيجار 20451' });
  const { body } = await change(a, { rentAmount: '48000' });
  assert.deepEqual([body.tenantName, body.deposit], ['سارة', '500.00']);
  assert.equal((await a.tenant.get(`/leases/${a.lease.id}`)).paymentNote, 'عقد إيجار 20451');
});

test('a lease entered with what is paid shows its tenant no false arrears', async () => {
  const a = await newTenancy(server, { paidThrough: '2025-04-30' });
  assert.deepEqual([a.lease.totals.paid, a.lease.overdueAmount], ['30000.00', '0.00']);
  assert.deepEqual(
    [await kindsOf(a.tenant), await a.landlord.list('/documents')],
    [['lease_linked'], []],
  );
  const { body } = await a.landlord.call('POST', '/leases', {
    ...LEASE_A,
    unitId: a.unit.id,
    tenantPhone: newPhone(),
    paidThrough: '2025-05-16',
  });
  assert.deepEqual([body.code, Object.keys(body.fields)], ['date_in_future', ['paidThrough']]);
});

test("an accepted offer's deposit and terms carry into its lease", async () => {
  const landlord = await signUp(server, 'landlord');
  const tenant = await signUp(server, 'tenant');
  const { id: unitId } = await landlord.post('/units', UNIT);
  const agreed = { deposit: '3000.00', terms: 'الصيانة على المؤجر' };
  const { id: offerId } = await landlord.post('/offers', {
    ...OFFER,
    ...agreed,
    unitId,
    status: 'sent',
  });
  await landlord.patch(`/offers/${offerId}`, { status: 'accepted' });
  const { id } = await landlord.post('/leases', {
    ...LEASE_A,
    unitId,
    offerId,
    tenantPhone: tenant.phone,
  });
  const { deposit, terms } = await tenant.get(`/leases/${id}`);
  assert.deepEqual({ deposit, terms }, agreed);
});

test('a deposit is not lowered below what was returned of it', async () => {
  const a = await newTenancy(server, { deposit: '3000' });
  await a.landlord.post(`/leases/${a.lease.id}/refunds`, {
    of: 'deposit',
    amount: '2000',
    paidOn: '2025-05-15',
    method: 'cash',
  });
  assertRefused(await change(a, { deposit: '1999' }), 409, 'deposit_below_returned');
  assert.equal((await change(a, { deposit: '2000' })).status, 200);
});

test('of the leases on a unit, only the one that a request would go under takes requests', async () => {
  const a = await newTenancy(server, { startDate: '2023-01-01', endDate: '2023-12-31' });
  const taking = async () =>
    idsOf((await a.tenant.list('/leases')).filter(({ takesRequests }) => takesRequests));
  const later = await a.landlord.post('/leases', {
    ...LEASE_A,
    unitId: a.unit.id,
    tenantPhone: a.tenant.phone,
    startDate: '2024-01-01',
    endDate: '2024-12-31',
  });
  assert.deepEqual(await taking(), [(await a.openRequest()).leaseId]);
  assert.deepEqual(await taking(), [later.id]);
  await addLease(a, '2025-01-01', '2025-12-31');
  assert.deepEqual(await taking(), []);
});

test("a list narrowed to one parent has that parent's rows, and only for its parties", async () => {
  const a = await newTenancy(server);
  const b = await newTenancy(server, { landlord: a.landlord });
  const [payment] = [
    await a.record(1, '15000'),
    await a.record(2, '15000'),
    await b.record(1, '15000'),
  ];
  for (const [path, count] of [
    [`/leases?unitId=${a.unit.id}`, 1],
    [`/documents?leaseId=${a.lease.id}`, 2],
    [`/confirmations?installmentId=${payment.installmentId}`, 1],
  ]) {
    const lists = [
      await a.landlord.list(path),
      await a.tenant.list(path),
      await b.tenant.list(path),
      await b.tenant.list(`${path}&as=landlord`),
    ];
    assert.deepEqual(
      lists.map(({ length }) => length),
      [count, count, 0, 0],
      path,
    );
  }
});
