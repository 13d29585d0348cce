import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { MINUTE } from '../../rules/dates.js';
import { assertRefused, clientFor, newPhone, signUp } from './support/client.js';
import { readPdf } from './support/read-pdf.js';
import { everythingStored, startServer } from './support/server.js';
import { LEASE_A, newTenancy, OFFER, REQUEST, UNIT } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const IBAN = 'SA0380000000608010167519';

const withKey = () => ({ 'idempotency-key': randomUUID() });

/** A tenancy with a name in every place that can hold one, stored replies included. */
async function busyTenancy(names) {
  const [landlord, tenant] = [
    await signUp(server, 'landlord', { fullName: names[0] }),
    await signUp(server, 'tenant', { fullName: names[1] }),
  ];
  await landlord.patch(
    '/me',
    { payTo: { iban: IBAN, accountName: names[0], contactPhone: landlord.phone, note: names[0] } },
    withKey(),
  );
  const a = await newTenancy(server, { landlord, tenant, tenantName: tenant.fullName });
  const receiptPath = await a.receipt();
  a.paid = await a.approve(
    await tenant.post('/confirmations', a.paymentOf(1, '15000', { receiptPath }), withKey()),
  );
  a.waiting = await a.submit(2, '15000');
  await landlord.post('/confirmations', a.paymentOf(3, '15000'), withKey());
  await landlord.post(
    '/documents',
    { type: 'invoice', amount: 1, issueDate: '2025-01-01', leaseId: a.lease.id },
    withKey(),
  );
  await tenant.post('/requests', { ...REQUEST, unitId: a.unit.id }, withKey());
  const upcoming = {
    ...LEASE_A,
    startDate: '2026-01-01',
    endDate: '2026-12-31',
    tenantPhone: tenant.phone,
    tenantName: tenant.fullName,
  };
  a.upcoming = await landlord.post('/leases', { ...upcoming, unitId: a.unit.id }, withKey());
  await landlord.patch(`/units/${a.unit.id}`, { city: 'جدة' }, withKey());
  a.offer = await landlord.post('/offers', { ...OFFER, unitId: a.unit.id });
  return a;
}

async function assertForgotten(person, reader, documentId) {
  const traces = new RegExp(`${person.fullName}|${person.phone.slice(4)}`, 'i');
  assert.doesNotMatch(await everythingStored(server), traces);
  assert.doesNotMatch(
    (await readPdf(await reader.get(`/documents/${documentId}/pdf`))).join(),
    traces,
  );
  assert.equal((await person.call('GET', '/me')).status, 401);
  const { refreshToken } = person;
  const refresh = await clientFor(server).call('POST', '/auth/refresh', { refreshToken });
  assertRefused(refresh, 401, 'account_deleted');
}

test('a deleted tenant leaves no name or number, and the landlord keeps the money and receipts', async () => {
  const a = await busyTenancy(['Landlordone', 'Tenantone']);
  assert.match(
    (await readPdf(await a.landlord.get(`/documents/${a.paid.documentId}/pdf`))).join(),
    /Tenantone/,
  );
  await a.tenant.delete('/me');
  await assertForgotten(a.tenant, a.landlord, a.paid.documentId);

  assert.equal((await a.totals()).paid, '30000.00');
  assert.equal((await a.landlord.call('GET', `/files/${a.paid.receiptPath}`)).status, 200);
  assert.equal((await a.approve(a.waiting)).tenantName, null);

  server.clock.advance(MINUTE);
  const newcomer = await signUp(server, 'tenant', { phone: a.tenant.phone });
  for (const path of ['/leases', '/confirmations', '/requests', '/documents', '/notifications'])
    assert.deepEqual(await newcomer.list(path), []);
});

test('a landlord must end active leases first, and then leaves their leases closed', async () => {
  const a = await busyTenancy(['Landlordtwo', 'Tenanttwo']);
  assertRefused(await a.landlord.call('DELETE', '/me'), 409, 'owns_active_leases');
  await a.terminate();
  await a.landlord.delete('/me');
  await assertForgotten(a.landlord, a.tenant, a.paid.documentId);

  assert.equal((await a.tenant.get(`/leases/${a.upcoming.id}`)).status, 'terminated');
  assert.equal((await a.tenant.get(`/confirmations/${a.waiting.id}`)).status, 'withdrawn');
  assert.equal((await a.tenant.get(`/leases/${a.lease.id}`)).totals.paid, '30000.00');
  assertRefused(
    await a.tenant.call(
      'POST',
      '/confirmations',
      a.paymentOf(2, '15000', { receiptPath: await a.receipt() }),
    ),
    409,
    'landlord_gone',
  );
  assertRefused(
    await a.tenant.call('POST', '/requests', { ...REQUEST, unitId: a.unit.id }),
    409,
    'landlord_gone',
  );
  assert.deepEqual(
    await server.db
      .selectFrom('offers')
      .selectAll()
      .where('landlordId', '=', a.landlord.id)
      .execute(),
    [],
  );
  await assert.rejects(server.parts.files.read(a.offer.pdfPath), { code: 'ENOENT' });
});

test("deleting the account that declined a lease changes nothing on it, and its number's next account doesn't get it", async () => {
  const a = await newTenancy(server, { tenantName: 'Realtenant' });
  const paid = await a.record(1, '15000');
  await a.tenant.post(`/leases/${a.lease.id}/decline`);
  const read = async () => [
    await a.landlord.get(`/leases/${a.lease.id}`),
    await a.landlord.get(`/documents/${paid.documentId}`),
    await readPdf(await a.landlord.get(`/documents/${paid.documentId}/pdf`)),
  ];
  const before = await read();
  assert.match(before[2].join(), /Realtenant/);
  await a.tenant.delete('/me');
  assert.deepEqual(await read(), before);

  server.clock.advance(MINUTE);
  const next = await signUp(server, 'tenant', { phone: a.tenant.phone });
  assert.deepEqual(await next.list('/leases'), []);
});

test('the tenant of a deleted landlord is told, and is asked for no rent that cannot be paid', async () => {
  const a = await newTenancy(server, { startDate: '2024-01-01', endDate: '2024-12-31' });
  await server.db.deleteFrom('notifications').where('userId', '=', a.tenant.id).execute();
  await a.submit(1, '15000');
  await a.landlord.delete('/me');

  const titles = (await a.tenant.list('/notifications')).map(({ title }) => title);
  assert.ok(titles.includes('حذف المؤجر حسابه'));
  assert.equal(titles.length, 2, 'The other is of the withdrawn payment');
  const home = await a.tenant.get('/home');
  assert.deepEqual([home.overdueCount, home.nextDue], [0, null]);
});

test('of a deletion and a new lease sent at once, one wins', async () => {
  for (let round = 0; round < 10; round++) {
    const landlord = await signUp(server, 'landlord');
    const { id: unitId } = await landlord.post('/units', UNIT);
    const replies = await Promise.all([
      landlord.call('DELETE', '/me'),
      landlord.call('POST', '/leases', { ...LEASE_A, unitId, tenantPhone: newPhone() }),
    ]);
    assert.match(replies.map(({ status }) => status).join(), /^(204,401|409,201)$/);
  }
});
