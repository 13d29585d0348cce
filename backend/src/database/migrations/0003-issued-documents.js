// A document used to read its names, unit and purpose from the lease, so later edits rewrote it.
// Each one now keeps what it shows today. Offers gain a start date, a deposit and terms.
import { sql } from 'kysely';
import { toDecimal } from '../../../../rules/money.js';
import { searchTextOf } from '../filters.js';

const BATCH = 500;

const newColumns = ({ id, date, money }) => ({
  documents: {
    origin: "text not null default 'manual'",
    namedId: id,
    typedName: 'text',
    tenantPhone: 'text',
    partyName: 'text',
    description: 'text',
    voidReason: 'text',
    unit: 'text',
    details: 'text',
    searchText: "text not null default ''",
  },
  offers: {
    startDate: date,
    deposit: `${money} not null default 0`,
    terms: 'text',
    drawnFrom: 'text',
  },
});

const documentsAfter = (db, lastId) =>
  db
    .selectFrom('documents')
    .leftJoin('leases', 'leases.id', 'documents.leaseId')
    .leftJoin('units', 'units.id', 'leases.unitId')
    .leftJoin('confirmations', 'confirmations.id', 'documents.confirmationId')
    .leftJoin('installments', 'installments.id', 'confirmations.installmentId')
    .select(['documents.id', 'documents.tenantId', 'documents.amount', 'number', 'accountName'])
    .select(['confirmationId', 'leases.typedTenantName', 'leases.tenantPhone', 'leases.unitId'])
    .select(['units.name', 'units.buildingName', 'units.city', 'units.type'])
    .select(['installments.seq', 'installments.dueDate', 'paidOn', 'method'])
    .$if(lastId !== undefined, (query) => query.where('documents.id', '>', lastId))
    .orderBy('documents.id')
    .limit(BATCH)
    .execute();

function frozen(row) {
  const { unitId, name, buildingName, city, type, seq, dueDate, paidOn, method } = row;
  const typedName = row.tenantId ? null : row.typedTenantName;
  const tenantPhone = row.tenantId ? null : row.tenantPhone;
  const localPhone = tenantPhone?.replace('+966', '0');
  const names = [typedName, row.accountName, tenantPhone, localPhone];
  return {
    origin: row.confirmationId ? 'payment' : 'manual',
    namedId: row.accountName && row.tenantId,
    typedName,
    tenantPhone,
    unit: unitId && JSON.stringify({ id: unitId, name, buildingName, city, type }),
    details:
      row.confirmationId && JSON.stringify({ installment: { seq, dueDate }, paidOn, method }),
    searchText: searchTextOf(row.number, toDecimal(row.amount), ...names, name, buildingName),
  };
}

export async function freezeDocuments(db, columnTypes) {
  for (const [table, columns] of Object.entries(newColumns(columnTypes))) {
    for (const [column, definition] of Object.entries(columns)) {
      await db.schema.alterTable(table).addColumn(column, sql.raw(definition)).execute();
    }
  }
  let rows = await documentsAfter(db);
  while (rows.length > 0) {
    for (const row of rows) {
      await db.updateTable('documents').set(frozen(row)).where('id', '=', row.id).execute();
    }
    rows = await documentsAfter(db, rows.at(-1).id);
  }
}
