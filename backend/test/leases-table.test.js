import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused } from './support/client.js';
import { startServer } from './support/server.js';
import { LEASE_A, newTenancy } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const WATER = { dueDate: '2025-02-10', amount: '٣٠٠', label: 'مياه' };
const put = (a, items, more) =>
  a.landlord.call('PUT', `/leases/${a.lease.id}/installments`, { items, ...more });
const rowsOf = async (a) =>
  (await a.schedule()).map(({ seq, amount, label, periodStart, periodEnd }) =>
    [seq, amount, label ?? `${periodStart} ${periodEnd}`].join(' '),
  );
const noticesOf = (a) => a.tenant.get('/notifications', undefined, { 'accept-language': 'en' });

test("a lease is made with its contract's own table, numbered by due date", async () => {
  const a = await newTenancy(server, {
    installments: [
      { dueDate: '2025-06-01', amount: '25,000' },
      WATER,
      { dueDate: '2024-12-20', amount: '40000' },
    ],
  });
  assert.deepEqual(await rowsOf(a), [
    '1 40000.00 2025-01-01 2025-05-31',
    '2 300.00 مياه',
    '3 25000.00 2025-06-01 2025-12-31',
  ]);
  assert.deepEqual([a.lease.tableEdited, a.lease.totals.remaining], [true, '65300.00']);
});

test('rows keep their numbers for life, and the tenant gets one notice of what changed', async () => {
  const a = await newTenancy(server);
  const [first, second, third] = a.installments;
  await a.record(1, '15000');
  const { items: earlier } = await noticesOf(a);
  await put(a, [first, { ...second, amount: '30000' }, third, WATER]);
  assert.deepEqual(await rowsOf(a), [
    '1 15000.00 2025-01-01 2025-03-31',
    '5 300.00 مياه',
    '2 30000.00 2025-04-01 2025-06-30',
    '3 15000.00 2025-07-01 2025-12-31',
  ]);
  const { items } = await noticesOf(a);
  assert.equal(items.length, earlier.length + 1);
  assert.deepEqual(
    items[0].body
      .replace(/[\u2066-\u2069]/g, '')
      .replace(/\u00a0/g, ' ')
      .split('\n')
      .slice(1),
    [
      'Added installment 5 (مياه): SAR 300.00, due 10 Feb 2025.',
      'Changed installment 2: SAR 30,000.00, due 1 Apr 2025.',
      'Removed installment 4: SAR 15,000.00, due 1 Oct 2025.',
      'They now total SAR 60,300.00.',
    ],
  );

  await put(a, await a.schedule());
  assert.equal((await noticesOf(a)).items.length, items.length);
  await put(a, [first, second]);
  await put(a, [first, second, WATER]);
  assert.deepEqual(
    (await a.schedule()).map(({ seq }) => seq),
    [1, 6, 2],
  );
});

test('a row that a waiting or approved payment names stays as it is', async () => {
  const a = await newTenancy(server);
  const [first, second, ...rest] = a.installments;
  await a.record(1, '15000');
  const waiting = await a.submit(2, '15000');
  for (const items of [
    [second, ...rest],
    [{ ...first, label: 'ضريبة' }, second, ...rest],
    [first, { ...second, dueDate: '2025-04-02' }, ...rest],
  ]) {
    assertRefused(await put(a, items), 409, 'installment_has_payment');
  }
  await a.reject(waiting);
  assert.equal((await put(a, [first, ...rest])).body.totals.remaining, '30000.00');
  assert.equal((await a.tenant.get(`/confirmations/${waiting.id}`)).status, 'rejected');
});

test('surplus follows the table: by due date, and to credit when its row goes', async () => {
  const a = await newTenancy(server);
  const [first, second] = a.installments;
  await a.record(1, '16000');
  await put(a, [first, second, WATER]);
  assert.deepEqual(await a.states(), ['paid 0.00', 'paid 0.00', 'unpaid 14300.00']);
  assert.equal((await put(a, [first])).body.totals.credit, '1000.00');
});

test('a table read before another edit is refused, so that no row is lost', async () => {
  const [a, b] = [await newTenancy(server), await newTenancy(server)];
  const { tableVersion } = a.lease;
  await put(a, [...a.installments, WATER], { tableVersion });
  assertRefused(await put(a, a.installments, { tableVersion }), 409, 'table_outdated');
  assertRefused(await put(a, b.installments), 409, 'table_outdated');
  assert.equal((await a.schedule()).length, 5);
});

test('a table that makes no sense is refused with its cause, and the longest is saved', async () => {
  const a = await newTenancy(server);
  const [first] = a.installments;
  assertRefused(await put(a, []), 422, 'table_empty');
  assertRefused(await put(a, [first, first]), 422, 'table_row_twice');
  assertRefused(await put(a, [{ ...first, amount: '0' }]), 422, 'amount_zero');
  assertRefused(await put(a, Array(1201).fill(WATER)), 422, 'table_too_long');
  assert.equal((await put(a, Array(1200).fill(WATER))).body.totals.remaining, '360000.00');
  assert.match((await noticesOf(a)).items[0].body, /Added installments 5 to 1204\./);
});

test('new dates or rent replace an edited table only once that is confirmed', async () => {
  const a = await newTenancy(server);
  const change = (body) => a.landlord.call('PATCH', `/leases/${a.lease.id}`, body);
  await put(a, [{ ...a.installments[0], label: 'ضريبة' }, WATER]);
  assert.equal((await change({ ...LEASE_A, deposit: '500' })).body.tableEdited, true);
  assertRefused(await change({ frequency: 'semiannual' }), 409, 'table_edited');
  const { body } = await change({ frequency: 'semiannual', replaceTable: true });
  assert.equal(body.tableEdited, false);
  assert.deepEqual(await rowsOf(a), [
    '1 30000.00 2025-01-01 2025-06-30',
    '2 30000.00 2025-07-01 2025-12-31',
  ]);
});
