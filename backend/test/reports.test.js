import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { inflateRawSync } from 'node:zlib';
import { readSheet } from 'read-excel-file/node';
import { createContext } from '../src/services/common/context.js';
import { exportPayments } from '../src/services/documents/reports.js';
import { assertRefused } from './support/client.js';
import { readPdf } from './support/read-pdf.js';
import { startServer } from './support/server.js';
import { naming, newTenancy } from './support/tenancy.js';

let server;
before(async () => (server = await startServer({ now: '2025-05-15T09:00:00Z' })));
after(() => server.close());

const inLanguage = (locale) => ({ 'accept-language': locale });
const YEAR = '/exports/payments?from=2025-01-01&to=2025-12-31';

const statementPages = async (reader, { id }, locale = 'en') =>
  readPdf(await reader.get(`/leases/${id}/statement/pdf`, undefined, inLanguage(locale)));
const sheetRows = async (reader, path = YEAR) =>
  readSheet(await reader.get(path, undefined, inLanguage('en')));

/** The XML of a workbook's one sheet. Its deflated bytes follow its name in the archive. */
function sheetXml(bytes) {
  const name = 'xl/worksheets/sheet1.xml';
  const at = bytes.indexOf(name);
  return inflateRawSync(bytes.subarray(at + name.length + bytes.readUInt16LE(at - 2))).toString();
}

const refund = ({ landlord, lease }, of, amount, paidOn) =>
  landlord.post(`/leases/${lease.id}/refunds`, { of, amount, paidOn, method: 'cash' });

test("a statement's PDF has the screen's lines and balance, with what waits set apart", async () => {
  const a = await newTenancy(server, { tenantName: 'Sara Alharbi', deposit: '2000' });
  await a.record(1, '14990', { shortfall: 'waive', reference: '770012' });
  await a.reverse(await a.record(2, '4000', { shortfall: 'keep', paidOn: '2025-04-02' }));
  await a.submit(2, '7777');
  const [page] = await statementPages(a.landlord, a.lease);
  assert.match(page, /Sara Alharbi.*SAR 15,000\.00 Owed by the tenant/);
  const { lines } = await a.landlord.get(`/leases/${a.lease.id}/statement`);
  const balances = lines.map(({ balance }) =>
    balance.replace(/(\d{3}\.)/, ',$1').replace(/^,/, ''),
  );
  assert.match(page, new RegExp(balances.join('.* ')));
  assert.match(page, /deposit is SAR 2,000\.00.*770012.*Waiver.*Approval reversed/);
  assert.match(page, /Under review.*7,777\.00/);
  assert.match((await statementPages(a.tenant, a.lease, 'ar'))[0], /14,990\.00/);
});

test("a statement says when it is in the tenant's favour, or has nothing yet", async () => {
  const ahead = await newTenancy(server);
  await ahead.record(1, '45000');
  const [page] = await statementPages(ahead.tenant, ahead.lease);
  assert.match(page, /SAR 15,000\.00 In the tenant.s favour.*-15,000\.00/);
  const future = await newTenancy(server, { startDate: '2026-01-01', endDate: '2026-12-31' });
  assert.match((await statementPages(future.tenant, future.lease))[0], /Nothing has fallen due/);
});

test('the statement of a 600-month lease runs over pages, each with its headings', async () => {
  const { landlord, lease } = await newTenancy(server, {
    startDate: '1975-01-01',
    endDate: '2024-12-31',
    frequency: 'monthly',
  });
  const pages = await statementPages(landlord, lease);
  assert.equal(pages.join().match(/Due: installment/g).length, 600);
  for (const page of pages.slice(0, -1))
    assert.match(page, /Date Description Debit Credit Balance/);
});

test('the spreadsheet has the approved payments and the refunds of a period, as real cells', async () => {
  const a = await newTenancy(server, { tenantName: '=HYPERLINK("x")', deposit: '2000' });
  const other = await newTenancy(server);
  await other.record(1, '15000');
  await a.reverse(await a.record(1, '15000'));
  await a.reject(await a.submit(1, '15000'));
  await a.record(1, '61000.55', { paidOn: '2025-02-28', reference: '007', note: '+1 <b>&' });
  await refund(a, 'credit', '1000.55', '2025-03-01');
  await refund(a, 'deposit', '500', '2025-05-01');
  const undone = await refund(a, 'deposit', '1', '2025-05-02');
  await a.landlord.patch(`/refunds/${undone.id}`, { status: 'reversed', reverseReason: 'خطأ' });

  const [header, payment, ...refunds] = await sheetRows(a.landlord);
  assert.deepEqual(Object.fromEntries(header.map((name, at) => [name, payment[at]])), {
    Date: new Date('2025-02-28'),
    'Hijri date': '29 Shaban 1446\u00a0AH',
    Type: 'Payment',
    'Amount (SAR)': 61000.55,
    Voucher: 'RV-000002',
    Tenant: '=HYPERLINK("x")',
    Unit: 'شقة 4',
    Building: 'عمارة النخيل',
    For: '1 Jan to 31 Dec 2025',
    Method: 'Bank transfer',
    Reference: '007',
    Note: '+1 <b>&',
  });
  assert.deepEqual(
    refunds.map((row) => row.slice(2, 5)),
    [
      ['Refund of credit', -1000.55, 'PV-000001'],
      ['Return of the deposit', -500, 'PV-000002'],
    ],
  );
  const amountsIn = async (from, to) =>
    (await sheetRows(a.landlord, `/exports/payments?from=${from}&to=${to}`)).map((row) => row[3]);
  assert.deepEqual((await amountsIn('2025-02-28', '2025-03-01')).slice(1), [61000.55, -1000.55]);
  assert.deepEqual(await amountsIn('2024-01-01', '2025-02-27'), ['Amount (SAR)']);

  const xmlIn = async (locale) =>
    sheetXml(await a.landlord.get(YEAR, undefined, inLanguage(locale)));
  assert.match(await xmlIn('ar'), /rightToLeft="1"/);
  assert.doesNotMatch(await xmlIn('en'), /rightToLeft="1"|<f>/);
});

test('a payment for two leases is one row and one voucher, listed under both', async () => {
  const a = await newTenancy(server);
  const b = await newTenancy(server, {
    landlord: a.landlord,
    tenant: a.tenant,
    rentAmount: '36000',
  });
  await a.landlord.patch(`/units/${b.unit.id}`, { name: 'Annex' });
  const { documentId } = await a.record(1, '24000', {
    installmentId: undefined,
    installmentIds: [a.installments[0].id, b.installments[0].id],
  });
  const [, ...rows] = await sheetRows(a.landlord);
  assert.deepEqual(
    rows.map((row) => [row[3], row[6]]),
    [[24000, 'شقة 4, Annex']],
  );
  for (const { lease } of [a, b]) {
    const [voucher, ...more] = await a.tenant.list(`/documents?leaseId=${lease.id}`);
    assert.deepEqual([voucher.id, more], [documentId, []]);
    assert.deepEqual(
      voucher.lines.map(({ unit, amount, inFull }) => [unit.name, amount, inFull]),
      [
        ['شقة 4', '15000.00', true],
        ['Annex', '9000.00', true],
      ],
    );
  }
});

test("an export is the landlord's own, of a period that runs forwards and fits a file", async () => {
  const a = await newTenancy(server);
  const get = (query) => a.landlord.call('GET', `/exports/payments?${query}`);
  assertRefused(await get('from=2025-02-30'), 422, 'date_invalid');
  assertRefused(await get('from=2025-02-01&to=2025-01-31'), 422, 'range_backwards');

  await a.record(1, '15000');
  await a.record(2, '15000', { paidOn: '2025-04-01' });
  assert.equal((await sheetRows(a.landlord, '/exports/payments')).length, 3);
  assert.equal((await sheetRows(a.tenant)).length, 1);
  const context = createContext(server.parts, {
    user: a.landlord,
    locale: 'en',
  });
  const exportOneRow = (to) => exportPayments(context, { from: '2025-01-01', to }, 1);
  await assert.rejects(exportOneRow('2025-04-01'), { status: 422, code: 'export_too_large' });
  assert.equal((await readSheet((await exportOneRow('2025-03-31')).bytes)).length, 2);
});

test('the spreadsheet joins only periods that meet, whatever their rows are numbered', async () => {
  const a = await newTenancy(server);
  const items = [...a.installments, { dueDate: '2025-02-01', amount: '100' }];
  await a.landlord.call('PUT', `/leases/${a.lease.id}/installments`, { items });
  await a.record(1, '45000', naming([a, 1], [a, 2], [a, 3]));
  const [header, row] = await sheetRows(a.landlord);
  assert.equal(row[header.indexOf('For')], '1 Jan to 31 Jan 2025, 1 Apr to 30 Sep 2025');
});
