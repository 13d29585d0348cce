// A search for a few leases and one for many are answered in different ways.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { signUp } from './support/client.js';
import { startServer } from './support/server.js';
import { newTenancy } from './support/tenancy.js';

const LEASES = 53;
// Each of these has one row for each lease.
const LISTS = ['/leases?', '/confirmations?status=under_review&', '/installments?overdue=true&'];

let server, landlord, tenant;
const leaseIds = [];

before(async () => {
  server = await startServer({ now: '2025-05-15T09:00:00Z' });
  [landlord, tenant] = [await signUp(server, 'landlord'), await signUp(server, 'tenant')];
  const receiptPath = await tenant.upload();
  for (let index = 0; index < LEASES; index++) {
    const a = await newTenancy(server, { landlord, tenant });
    const city = ['جدة', 'جدة', 'أبها'][index] ?? 'الدمام';
    await landlord.patch(`/units/${a.unit.id}`, { city });
    await tenant.post('/confirmations', a.paymentOf(1, '15000', { receiptPath }));
    leaseIds.push(a.lease.id);
  }
  const someoneElses = await newTenancy(server);
  await someoneElses.landlord.patch(`/units/${someoneElses.unit.id}`, { city: 'جدة' });
  await someoneElses.submit(1, '15000');
});
after(() => server.close());

async function everyRow(person, path, cursor = '') {
  const { items, nextCursor } = await person.get(`${path}&limit=20&cursor=${cursor}`);
  return nextCursor ? [...items, ...(await everyRow(person, path, nextCursor))] : items;
}

for (const list of LISTS) {
  test(`${list}q finds each of the caller's matches once, however many there are`, async () => {
    const expected = {
      تبوك: [],
      ابها: [leaseIds[2]],
      'جده شقه': leaseIds.slice(0, 2),
      الدمام: leaseIds.slice(3),
      شقة: leaseIds,
    };
    for (const [q, ids] of Object.entries(expected)) {
      for (const person of [landlord, tenant]) {
        const rows = await everyRow(person, `${list}q=${q}`);
        assert.deepEqual(rows.map((row) => row.leaseId ?? row.id).sort(), ids, q);
      }
    }
  });
}
