import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused, newPhone, signUp } from './support/client.js';
import { startServer } from './support/server.js';
import { LEASE_A, newTenancy, OFFER, UNIT } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const namesIn = async (person, query) =>
  (await person.list(`/units?order=building&${new URLSearchParams(query)}`)).map(
    ({ name }) => name,
  );

async function addUnit(landlord, name, lease) {
  const unit = await landlord.post('/units', { ...UNIT, name });
  if (lease)
    await landlord.post('/leases', {
      ...LEASE_A,
      unitId: unit.id,
      tenantPhone: newPhone(),
      ...lease,
    });
  return unit;
}

test('a unit in use cannot be deleted, and one with history is hidden with its records kept', async () => {
  const a = await newTenancy(server);
  assertRefused(await a.landlord.call('DELETE', `/units/${a.unit.id}`), 409, 'unit_in_use');
  await a.terminate();
  await a.landlord.delete(`/units/${a.unit.id}`);
  assert.deepEqual(await a.landlord.list('/units'), []);
  assert.equal((await a.tenant.get(`/leases/${a.lease.id}`)).unit.name, UNIT.name);
  const next = { ...LEASE_A, unitId: a.unit.id, tenantPhone: newPhone() };
  assertRefused(await a.landlord.call('POST', '/leases', next), 404, 'not_found');
});

test('units are edited, searched and paged to the last row', async () => {
  const landlord = await signUp(server, 'landlord');
  const units = [];
  for (let number = 1; number <= 4; number++) units.push(await addUnit(landlord, `شقة ${number}`));
  await landlord.patch(`/units/${units[0].id}`, { buildingName: 'برج الأمل' });
  assert.deepEqual(await namesIn(landlord, { q: 'الامل' }), ['شقة 1']);

  const first = await landlord.get('/units?limit=2');
  await landlord.post('/units', UNIT);
  const second = await landlord.get(`/units?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ name }) => name),
    ['شقة 4', 'شقة 3', 'شقة 2', 'شقة 1'],
  );
  assert.equal(second.nextCursor, null);
});

test('by building, units come as people count, from page to page', async () => {
  const landlord = await signUp(server, 'landlord');
  const inOrder = [
    ['برج 2', '12-B'],
    ['برج 2', 'شقة 2'],
    ['برج 2', 'شقه ٣'],
    ['برج 2', 'شقة 10'],
    ['برج 10', 'شقة 1'],
    ['', 'فيلا'],
  ];
  for (const place of [3, 5, 1, 4, 0, 2]) {
    const [buildingName, name] = inOrder[place];
    await landlord.post('/units', { ...UNIT, name, buildingName });
  }
  const first = await landlord.get('/units?order=building&limit=3');
  const rest = await landlord.list(`/units?order=building&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest].map(({ buildingName, name }) => [buildingName, name]),
    inOrder,
  );
  assertRefused(await landlord.call('GET', `/units?cursor=${first.nextCursor}`), 422, 'invalid');
});

test('a unit shows its tenant, its arrears and its next lease, and is vacant only with neither', async () => {
  const landlord = await signUp(server, 'landlord');
  await addUnit(landlord, '1', { tenantName: 'سارة' });
  await addUnit(landlord, '2', { startDate: '2025-06-01', endDate: '2026-05-31' });
  await addUnit(landlord, '3', { startDate: '2024-01-01', endDate: '2024-12-31' });
  await addUnit(landlord, '4');
  assert.deepEqual(
    (await landlord.list('/units?order=building')).map((unit) => [
      unit.activeLease?.tenantName,
      unit.upcomingLease?.startDate,
      unit.overdueAmount,
    ]),
    [
      ['سارة', undefined, '30000.00'],
      [undefined, '2025-06-01', '0.00'],
      [undefined, undefined, '60000.00'],
      [undefined, undefined, '0.00'],
    ],
  );
  assert.deepEqual(await namesIn(landlord, { vacant: true }), ['3', '4']);
});

test('a unit is found by its whole number, and by its tenant however the name or number is typed', async () => {
  const landlord = await signUp(server, 'landlord');
  await addUnit(landlord, 'شقة 5', { tenantName: 'عبد الله القحطاني', tenantPhone: '0501234567' });
  await addUnit(landlord, 'شقة 15', { tenantName: 'عبدالرحمن أحمد', tenantPhone: '0555550005' });
  const found = {
    'شقة 5': ['شقة 5'],
    شقه١٥: ['شقة 15'],
    عبدالله: ['شقة 5'],
    'عبد الرحمن': ['شقة 15'],
    'احمد النخيل': ['شقة 15'],
    '+966 50 123 4567': ['شقة 5'],
    4567: ['شقة 5'],
    '%': [],
  };
  for (const [q, names] of Object.entries(found)) {
    assert.deepEqual(await namesIn(landlord, { q }), names, q);
    const leases = await landlord.list(`/leases?${new URLSearchParams({ q })}`);
    assert.deepEqual(
      leases.map(({ unit }) => unit.name),
      names,
      q,
    );
  }
});

test('a unit counts its offers that are still open', async () => {
  const landlord = await signUp(server, 'landlord');
  const { id: unitId } = await addUnit(landlord, '1');
  const offer = (status) => landlord.post('/offers', { ...OFFER, unitId, status });
  await offer('draft');
  await offer('sent');
  await landlord.patch(`/offers/${(await offer('sent')).id}`, { status: 'declined' });
  assert.equal((await landlord.get(`/units/${unitId}`)).liveOffers, 2);
});
