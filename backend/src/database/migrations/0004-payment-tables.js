import { sql } from 'kysely';
// Search texts and sort keys must be in the form that the running version looks for.
import { searchTextOf } from '../../../../rules/search.js';
import { unitSortKey } from '../../../../rules/unit-order.js';

const BATCH = 250;

const newColumns = ({ id, date, moment }) => ({
  installments: { label: 'text', periodStart: date, periodEnd: date },
  leases: {
    paymentNote: 'text',
    terms: 'text',
    renewsLeaseId: id,
    tableVersion: 'integer not null default 0',
    lastSeq: 'integer not null default 0',
    tableEditedAt: moment,
  },
  units: { sortKey: "text not null default ''" },
});

/** Every table so far follows the formula: a period runs from one due date to the next. */
function fillPeriods(db, columnTypes) {
  const dayBefore =
    columnTypes.date === 'date' ? sql`later."dueDate" - 1` : sql`date(later."dueDate", '-1 day')`;
  return sql`
    update installments set "periodStart" = "dueDate", "periodEnd" = coalesce(
      (select ${dayBefore} from installments as later
        where later."leaseId" = installments."leaseId" and later.seq = installments.seq + 1
          and later."retiredAt" is null),
      (select "endDate" from leases where leases.id = installments."leaseId"))
    where "retiredAt" is null`.execute(db);
}

/** Sets text columns from each row's own values, one statement to a batch. */
async function recompute(db, table, columns) {
  const rowsAfter = (id) => {
    const query = db.selectFrom(table).selectAll().where('searchText', 'is not', null);
    return (id ? query.where('id', '>', id) : query).orderBy('id').limit(BATCH).execute();
  };
  for (let rows = await rowsAfter(); rows.length > 0; rows = await rowsAfter(rows.at(-1).id)) {
    const values = Object.entries(columns).map(([column, valueOf]) => {
      const cases = rows.map((row) => sql`when ${row.id} then ${valueOf(row)}`);
      return [column, sql`case id ${sql.join(cases, sql` `)} end`];
    });
    const ids = rows.map(({ id }) => id);
    await db.updateTable(table).set(Object.fromEntries(values)).where('id', 'in', ids).execute();
  }
}

export async function addPaymentTables(db, columnTypes) {
  for (const [table, columns] of Object.entries(newColumns(columnTypes))) {
    for (const [column, definition] of Object.entries(columns)) {
      await db.schema.alterTable(table).addColumn(column, sql.raw(definition)).execute();
    }
  }
  await fillPeriods(db, columnTypes);
  await sql`update leases set "lastSeq" = coalesce(
    (select max(seq) from installments where "leaseId" = leases.id), 0)`.execute(db);

  const searchText = (row) => searchTextOf(row.searchText);
  await recompute(db, 'users', { searchText });
  await recompute(db, 'leases', { searchText });
  await recompute(db, 'units', { searchText, sortKey: unitSortKey });

  await db.schema
    .createIndex('units_landlordId_sortKey_id')
    .on('units')
    .columns(['landlordId', 'sortKey', 'id'])
    .execute();
  await db.schema
    .createIndex('leases_landlordId_endDate')
    .on('leases')
    // With the last three, Home counts the leases that end soon from the index alone.
    .columns(['landlordId', 'endDate', 'terminatedOn', 'startDate', 'id'])
    .execute();
  await db.schema
    .createIndex('leases_renewsLeaseId')
    .on('leases')
    .column('renewsLeaseId')
    .where(sql.raw('"renewsLeaseId" is not null'))
    .execute();
}
