import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../src/config.js';
import { newId } from '../src/database/ids.js';
import { migrate } from '../src/database/migrate.js';
import { withDatabase } from '../src/store.js';
import { clientFor, newPhone, verifiedSession } from './support/client.js';
import { emptyStore, startServer } from './support/server.js';
import { LEASE_A, UNIT } from './support/tenancy.js';

const NOW = '2025-05-15T09:00:00.000Z';
// More than the migration takes at a time.
const INVOICES = 501;

/** A store of the first format, whose documents read their tenant and unit from their lease. */
async function storeWithInvoices(database, phone) {
  const { db } = database;
  await migrate(database, '0001-first-tables');

  const [landlordId, unitId, leaseId] = [newId(), newId(), newId()];
  const insert = (table, rows) =>
    db
      .insertInto(table)
      .values([rows].flat().map((row) => ({ ...row, createdAt: NOW })))
      .execute();
  const account = { activeRole: 'landlord', locale: 'ar', remindDaysBefore: 3, landlordSince: NOW };
  await insert('users', { id: landlordId, phone, fullName: 'Owner', ...account });
  await insert('units', { ...UNIT, id: unitId, landlordId, searchText: '' });
  await insert('leases', {
    ...LEASE_A,
    id: leaseId,
    unitId,
    landlordId,
    tenantPhone: newPhone(),
    typedTenantName: 'Firstname',
    searchText: '',
    rentAmount: 60_000_00,
    deposit: 0,
  });
  const invoice = (_, index) => ({
    id: newId(),
    landlordId,
    leaseId,
    type: 'invoice',
    number: `A-${index}`,
    amount: 250_00,
    issueDate: '2025-02-01',
    issuerName: 'Owner',
  });
  await insert('documents', Array.from({ length: INVOICES }, invoice));
  return { unitId, leaseId };
}

test('a document from before the upgrade keeps what it showed through later edits', async (t) => {
  const { env, remove } = await emptyStore();
  const phone = newPhone();
  const { unitId, leaseId } = await withDatabase(readConfig(env), (database) =>
    storeWithInvoices(database, phone),
  );
  const server = await startServer({ env, now: NOW });
  t.after(() => server.close().then(remove));

  const landlord = clientFor(server, (await verifiedSession(server, phone)).accessToken);
  await landlord.patch(`/units/${unitId}`, { name: 'فيلا 9' });
  await landlord.patch(`/leases/${leaseId}`, { tenantName: 'Secondname' });
  for (const number of ['A-0', `A-${INVOICES - 1}`]) {
    const [invoice] = await landlord.list(`/documents?q=firstname ${number}`);
    assert.deepEqual(
      [invoice.number, invoice.tenantName, invoice.unit.name, invoice.canVoid],
      [number, 'Firstname', UNIT.name, true],
    );
  }
});
