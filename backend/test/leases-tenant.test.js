// Whose a lease is, and what each person is shown of it.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused, newPhone, signUp } from './support/client.js';
import { change, kindsOf } from './support/leases.js';
import { startServer } from './support/server.js';
import { newTenancy } from './support/tenancy.js';
import { PERSONAL_TABLES } from '../src/services/common/access.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const statusOf = async (a, path, { id }) => (await a.landlord.get(`/${path}/${id}`)).status;

async function assertHidden(person, paths) {
  for (const path of paths) assert.equal((await person.call('GET', path)).status, 404, path);
}

test('the wrong person loses the lease, and the right one sees nothing of theirs', async () => {
  const a = await newTenancy(server, { tenantName: 'سارة' });
  const [sent, request, recorded] = [
    await a.submit(1, '15000'),
    await a.openRequest(),
    await a.record(2, '15000'),
  ];
  const voucher = await a.landlord.get(`/documents/${recorded.documentId}`);
  const right = await signUp(server, 'tenant');
  await change(a, { tenantPhone: right.phone, sameTenant: true });

  assert.deepEqual([await a.tenant.list('/leases'), await kindsOf(a.tenant)], [[], []]);
  const theirs = [
    `/confirmations/${sent.id}`,
    `/requests/${request.id}`,
    `/files/${sent.receiptPath}`,
  ];
  await assertHidden(a.tenant, [...theirs, `/documents/${voucher.id}`]);
  await assertHidden(right, theirs);
  assert.deepEqual((await right.get(`/installments/${sent.installmentId}`)).timeline, []);
  assert.equal((await right.get(`/documents/${voucher.id}`)).tenantName, 'سارة');
  assert.deepEqual(await a.landlord.get(`/documents/${voucher.id}`), voucher);
  assert.equal(await statusOf(a, 'confirmations', sent), 'withdrawn');
  assert.equal(await statusOf(a, 'requests', request), 'cancelled');
  assert.equal((await a.landlord.get(`/leases/${a.lease.id}`)).tenantAccountName, null);
  await a.landlord.post(`/requests/${request.id}/comments`, { body: 'أُلغي' });
  assert.deepEqual(await kindsOf(right), ['lease_linked']);
});

const HISTORIES = {
  'a recorded payment': (a) => a.record(1, '15000', { note: 'نقدًا عند الباب' }),
  'rent marked as paid': (a) =>
    a.landlord.post(`/leases/${a.lease.id}/paid-through`, { date: '2025-01-01' }),
  'an invoice': (a) =>
    a.landlord.post('/documents', {
      type: 'invoice',
      leaseId: a.lease.id,
      amount: '300',
      issueDate: '2025-05-01',
    }),
};

for (const [name, make] of Object.entries(HISTORIES)) {
  test(`after ${name}, a new number must be said to be the same person's`, async () => {
    const a = await newTenancy(server);
    assert.equal(a.lease.needsSameTenant, false);
    await make(a);
    const other = await signUp(server, 'tenant');
    for (const sameTenant of [undefined, false])
      assertRefused(
        await change(a, { tenantPhone: other.phone, sameTenant }),
        409,
        'same_tenant_needed',
      );
    assert.deepEqual(await other.list('/leases'), []);
    assert.equal((await change(a, { tenantName: 'سارة' })).body.needsSameTenant, true);
    await change(a, { tenantPhone: other.phone, sameTenant: true });
    assert.equal((await other.list('/leases')).length, 1);
  });
}

test("an approved payment of the tenant's fixes the number, even once it is reversed", async () => {
  const a = await newTenancy(server);
  const payment = await a.approve(await a.submit(1, '15000'));
  const renumber = () => change(a, { tenantPhone: newPhone(), sameTenant: true });
  assertRefused(await renumber(), 409, 'tenant_fixed');
  await a.reverse(payment);
  assertRefused(await renumber(), 409, 'tenant_fixed');
  assert.equal((await a.tenant.get(`/confirmations/${payment.id}`)).status, 'reversed');
});

test('a payment for two leases fixes the number and the terms of both', async () => {
  const a = await newTenancy(server);
  const b = await newTenancy(server, { landlord: a.landlord, tenant: a.tenant });
  const installmentIds = [a.installments[0].id, b.installments[1].id];
  await a.approve(await a.submit(1, '30000', { installmentId: undefined, installmentIds }));
  const { canChangeTenant, canEditTerms, canDelete } = await a.landlord.get(
    `/leases/${b.lease.id}`,
  );
  assert.deepEqual([canChangeTenant, canEditTerms, canDelete], [false, false, false]);
});

test("a deleted tenant's lease is given a number again, and what waited still waits", async () => {
  const a = await newTenancy(server);
  const approved = await a.approve(await a.submit(1, '15000'));
  const [waiting, request] = [await a.submit(2, '15000'), await a.openRequest()];
  await a.tenant.delete('/me');
  const [mistyped, next] = [await signUp(server, 'tenant'), await signUp(server, 'tenant')];
  assertRefused(await change(a, { tenantPhone: next.phone }), 409, 'same_tenant_needed');
  for (const { phone } of [mistyped, next])
    await change(a, { tenantPhone: phone, sameTenant: true });

  assert.equal((await next.get(`/leases/${a.lease.id}`)).totals.paid, '15000.00');
  assert.equal(await statusOf(a, 'confirmations', waiting), 'under_review');
  assert.equal(await statusOf(a, 'requests', request), 'open');
  await assertHidden(next, [
    `/confirmations/${approved.id}`,
    `/documents/${approved.documentId}`,
    `/documents/${approved.documentId}/pdf`,
    `/requests/${request.id}`,
  ]);
  assert.deepEqual(await next.list(`/documents?leaseId=${a.lease.id}`), []);
});

test("every table that holds a tenant's own rows under a lease is kept from its next holder", async () => {
  const personal = (await server.db.introspection.getTables()).filter(({ columns }) =>
    ['leaseId', 'tenantId'].every((wanted) => columns.some(({ name }) => name === wanted)),
  );
  assert.deepEqual(personal.map(({ name }) => name).sort(), [...PERSONAL_TABLES].sort());
});

test('the name that the landlord typed comes first for them, and the tenant never sees it', async () => {
  const a = await newTenancy(server, { tenantName: 'المتأخر دائمًا' });
  const payment = await a.submit(1, '15000');
  await a.tenant.patch('/me', { fullName: 'أم فهد' });
  const lease = await a.landlord.get(`/leases/${a.lease.id}`);
  assert.deepEqual([lease.tenantName, lease.tenantAccountName], ['المتأخر دائمًا', 'أم فهد']);
  assert.equal((await a.landlord.get(`/confirmations/${payment.id}`)).tenantName, 'المتأخر دائمًا');

  const paths = [
    '/home',
    '/leases',
    `/leases/${lease.id}`,
    `/installments?leaseId=${lease.id}`,
    '/confirmations',
  ];
  for (const path of paths)
    assert.doesNotMatch(JSON.stringify(await a.tenant.get(path)), /المتأخر/, path);
  assert.deepEqual(await a.tenant.list('/leases?q=المتأخر'), []);

  await a.approve(payment);
  const { body: renamed } = await change(a, { tenantName: 'أم فهد' });
  assert.deepEqual([renamed.tenantName, renamed.tenantAccountName], ['أم فهد', null]);
});
