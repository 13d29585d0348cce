import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { newPhone, signUp } from './support/client.js';
import { startServer } from './support/server.js';
import { newTenancy } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const figures = ({ leaseId, amount, count, oldestDueDate }) => [
  leaseId,
  amount,
  count,
  oldestDueDate,
];

test('arrears are one row a lease, longest overdue first, and add up to what Home shows', async () => {
  const a = await newTenancy(server);
  const { landlord } = a;
  const ended = await newTenancy(server, {
    landlord,
    startDate: '2024-01-01',
    endDate: '2024-12-31',
    frequency: 'annual',
  });
  const waiting = await newTenancy(server, { landlord });
  const upToDate = await newTenancy(server, { landlord });
  await a.record(1, '5000', { shortfall: 'keep' });
  await waiting.submit(1, '15000');
  await upToDate.record(1, '30000');
  await newTenancy(server);

  const { items, total } = await landlord.get('/arrears');
  assert.deepEqual(items.map(figures), [
    [ended.lease.id, '60000.00', 1, '2024-01-01'],
    [a.lease.id, '25000.00', 2, '2025-01-01'],
    [waiting.lease.id, '15000.00', 1, '2025-04-01'],
  ]);
  assert.equal(items[2].daysLate, 44);
  assert.deepEqual([total, (await landlord.get('/home')).overdueAmount], ['100000.00', total]);
  assert.deepEqual(await a.tenant.get('/arrears'), { items: [], total: '0.00', nextCursor: null });
});

test('the total follows the search, and covers every page', async () => {
  const landlord = await signUp(server, 'landlord');
  const ids = [];
  for (const tenantName of ['عبد الله الحربي', 'نورة', 'عبدالله القحطاني', 'سعد', 'هند']) {
    const { lease } = await newTenancy(server, {
      landlord,
      tenantName,
      tenant: { phone: newPhone() },
    });
    ids.push(lease.id);
  }
  const found = await landlord.get('/arrears?q=عبدالله&limit=1');
  assert.deepEqual([found.items.length, found.total], [1, '60000.00']);
  assert.equal((await landlord.get('/arrears?q=فيصل')).total, '0.00');

  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await landlord.get(`/arrears?limit=2&cursor=${cursor}`);
    assert.equal(page.total, '150000.00');
    paged.push(...page.items.map(({ leaseId }) => leaseId));
    cursor = page.nextCursor;
  }
  assert.deepEqual(paged, ids);
});

test('arrears tell nothing of an account until its owner has sent something', async () => {
  const a = await newTenancy(server);
  const shown = async () => {
    const [{ tenantId, tenantName }] = await a.landlord.list('/arrears');
    return [tenantId, tenantName];
  };
  assert.deepEqual(await shown(), [null, null]);
  await a.openRequest();
  const { id, fullName } = await a.tenant.get('/me');
  assert.deepEqual(await shown(), [id, fullName]);
});
