import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { ledgerOfSchedule, terminationEffect } from '../../rules/effects.js';
import { assertRefused, newPhone, signUp } from './support/client.js';
import { startServer } from './support/server.js';
import { LEASE_A, newTenancy, OFFER, UNIT } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const change = (a, body) => a.landlord.call('PATCH', `/leases/${a.lease.id}`, body);
const addLease = (a, startDate, endDate) =>
  a.landlord.call('POST', '/leases', {
    ...LEASE_A,
    unitId: a.unit.id,
    tenantPhone: newPhone(),
    frequency: 'monthly',
    lastPeriod: 'full',
    startDate,
    endDate,
  });
const idsOf = (rows) => rows.map(({ id }) => id);
const newestTitle = async (person) => (await person.list('/notifications'))[0].title;
const kindsOf = async (person) => (await person.list('/notifications')).map(({ kind }) => kind);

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
  assertRefused(await change(a, { rentAmount: '1200' }), 409, 'terms_terminated');
});

test('a lease is deleted only while nothing refers to it', async () => {
  const [a, b] = [await newTenancy(server), await newTenancy(server)];
  await a.landlord.delete(`/leases/${a.lease.id}`);
  assert.deepEqual([await a.tenant.list('/leases'), await kindsOf(a.tenant)], [[], []]);
  await b.withdraw(await b.submit(1, '15000'));
  assertRefused(await b.landlord.call('DELETE', `/leases/${b.lease.id}`), 409, 'lease_has_records');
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
