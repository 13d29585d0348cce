import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused } from './support/client.js';
import { makePdf } from './support/sample-files.js';
import { startServer } from './support/server.js';
import { newTenancy } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const INVOICE = { type: 'invoice', amount: '100', issueDate: '2025-03-01' };

test('documents come newest first by issue date, then by creation, across pages', async () => {
  const { landlord, record } = await newTenancy(server);
  for (const issueDate of ['2025-02-01', '2025-06-01', '2025-01-01', '2025-02-01'])
    await landlord.post('/documents', { ...INVOICE, issueDate });
  await record(1, '15000');
  const first = await landlord.get('/documents?limit=3');
  const rest = await landlord.list(`/documents?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest].map(({ number }) => number),
    ['INV-000002', 'RV-000001', 'INV-000004', 'INV-000001', 'INV-000003'],
  );
  assert.equal((await landlord.list('/documents?type=receipt_voucher')).length, 1);
});

test('a typed number is unique per landlord and type, and cannot take the automatic form', async () => {
  const { landlord } = await newTenancy(server);
  const create = (more) => landlord.call('POST', '/documents', { ...INVOICE, ...more });
  assert.equal((await create({ number: '٢٠٢٥/7' })).body.number, '2025/7');
  assertRefused(await create({ number: '2025/7' }), 409, 'number_taken');
  assertRefused(await create({ number: 'inv-000009' }), 422, 'number_automatic');
  assert.equal((await create({ number: '2025/7', type: 'payment_voucher' })).status, 201);
  assert.equal((await create({ number: ' ' })).body.number, 'INV-000001');
});

test("a lease's document is for both parties, with its attached PDF or a drawn one", async () => {
  const { landlord, tenant, lease } = await newTenancy(server);
  const bytes = Buffer.from(makePdf());
  const attached = await landlord.post('/documents', {
    ...INVOICE,
    leaseId: lease.id,
    pdfPath: await landlord.upload(bytes),
  });
  assert.deepEqual(await tenant.get(`/documents/${attached.id}/pdf`), bytes);
  assert.deepEqual(await tenant.get(`/files/${attached.pdfPath}`), bytes);

  const own = await landlord.post('/documents', { ...INVOICE, number: 'فاتورة "1"' });
  const { headers, body } = await landlord.call('GET', `/documents/${own.id}/pdf`);
  assert.equal(body.subarray(0, 5).toString(), '%PDF-');
  assert.equal(
    decodeURIComponent(headers.get('content-disposition')),
    `inline; filename*=UTF-8''فاتورة "1".pdf`,
  );
  assert.deepEqual(
    (await tenant.list('/documents')).map(({ id }) => id),
    [attached.id],
  );
});

test('renaming an account does not rewrite its vouchers', async () => {
  const a = await newTenancy(server);
  const { documentId } = await a.approve(await a.submit(1, '15000'));
  for (const person of [a.landlord, a.tenant]) await person.patch('/me', { fullName: 'اسم آخر' });
  const voucher = await a.tenant.get(`/documents/${documentId}`);
  assert.deepEqual(
    [voucher.landlordName, voucher.tenantName],
    [a.landlord.fullName, a.tenant.fullName],
  );
});
