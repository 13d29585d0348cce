import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { signUp } from './support/client.js';
import { startServer } from './support/server.js';
import { naming, newTenancy, twoTenancies } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const idsFor = async (person, query) =>
  (await person.list(`/confirmations?${new URLSearchParams(query)}`)).map(({ id }) => id);

test('a payment is found by its amount, reference, voucher, note or any of its units', async () => {
  const tenant = await signUp(server, 'tenant', {
    fullName: 'عبد الله الشهري',
    phone: '+966512345678',
  });
  const landlord = await signUp(server, 'landlord', { fullName: 'خالد العتيبي' });
  const { a, flat } = await twoTenancies(server, { landlord, tenant });
  const whole = await a.record(1, '15000', { reference: 'FT25 0115X' });
  const split = await a.approve(await a.submit(2, '24000.50', naming([a, 2], [flat, 2])));
  const noted = await a.reject(await a.submit(3, '150', { note: 'حوالة من حساب أخي' }));
  await (await newTenancy(server)).record(1, '15000', { reference: 'FT25 0115X' });

  for (const [q, found] of [
    ['15000', [whole]],
    ['١٥٬٠٠٠', [whole]],
    ['SAR 24,000.50', [split]],
    ['ft250115x', [whole]],
    ['FT25', [whole]],
    ['RV-000002', [split]],
    ['rv ٢', [split]],
    ['000001', [whole]],
    ['اخي', [noted]],
    ['flat 9', [split]],
    ['شقة 15000', [whole]],
    ['flat 15000', []],
    ['1500', []],
  ]) {
    for (const person of [a.landlord, a.tenant]) {
      assert.deepEqual(
        await idsFor(person, { q }),
        found.map(({ id }) => id),
        q,
      );
    }
  }
  assert.deepEqual(await idsFor(a.landlord, { q: 'عبدالله' }), [noted.id, split.id, whole.id]);
  assert.deepEqual(await idsFor(a.landlord, { q: 'عبدالله', status: 'rejected' }), [noted.id]);
});

test("an amount isn't taken for part of a phone number, though a flat may share it", async () => {
  const a = await newTenancy(server);
  const tenant = await signUp(server, 'tenant', { phone: '+966500009876' });
  const [caller, flat] = [
    await newTenancy(server, { landlord: a.landlord, tenant }),
    await newTenancy(server, { landlord: a.landlord }),
  ];
  await a.landlord.patch(`/units/${flat.unit.id}`, { name: 'شقة 5000' });
  const sum = await a.record(1, '5000', { shortfall: 'keep' });
  const [ofCaller, ofFlat] = [await caller.record(1, '15000'), await flat.record(1, '15000')];
  assert.deepEqual(await idsFor(a.landlord, { q: '5000' }), [ofFlat.id, sum.id]);
  assert.deepEqual(await idsFor(a.landlord, { q: '009876' }), [ofCaller.id]);
});

test('a search that fits very many payments pages through exactly those', async () => {
  const terms = { startDate: '1980-01-01', endDate: '2024-12-31', frequency: 'monthly' };
  const long = await newTenancy(server, terms);
  const { landlord } = long;
  await landlord.post(`/leases/${long.lease.id}/paid-through`, { date: '2025-01-01' });
  const other = await newTenancy(server, { landlord });
  await landlord.patch(`/units/${other.unit.id}`, { name: 'محل 1' });
  await other.record(1, '15000');

  for (const q of ['شقة 4', '5000']) {
    const rows = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await landlord.get(`/confirmations?q=${q}&limit=200&cursor=${cursor}`);
      rows.push(...page.items);
      cursor = page.nextCursor;
    }
    assert.equal(rows.length, 540);
    assert.ok(rows.every(({ leaseId }) => leaseId === long.lease.id));
  }
});

test('between two dates, payments come by their date, with the total of the approved ones', async () => {
  const a = await newTenancy(server, { frequency: 'monthly' });
  const record = (seq, paidOn) => a.record(seq, '5000', { paidOn });
  const [last, , first, , reversed] = [
    await record(1, '2025-03-31'),
    await record(2, '2025-04-01'),
    await record(3, '2025-03-01'),
    await record(4, '2025-02-28'),
    await a.reverse(await record(5, '2025-03-15')),
  ];
  const march = { from: '2025-03-01', to: '2025-03-31' };
  assert.deepEqual(await idsFor(a.tenant, march), [last.id, reversed.id, first.id]);

  const path = '/confirmations?from=2025-03-01&to=2025-03-31&status=approved&limit=1';
  for (const person of [a.landlord, a.tenant]) {
    const { items, total, nextCursor } = await person.get(path);
    const next = await person.get(`${path}&cursor=${nextCursor}`);
    assert.deepEqual(
      [items[0].id, total, next.items[0].id, next.nextCursor],
      [last.id, '10000.00', first.id, null],
    );
  }
  assert.equal((await a.landlord.get(`${path}&q=شقة`)).total, '10000.00');
  assert.equal((await a.landlord.get(`${path}&q=محل`)).total, '0.00');
});
