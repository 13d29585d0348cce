import { sql } from 'kysely';
// Search texts must be in the form that the running version looks for.
import { searchTextOf } from '../../../../rules/search.js';

const BATCH = 250;

const newColumns = ({ date, moment, money }) => ({
  reference: 'text',
  referenceKey: 'text',
  claimedAmount: money,
  claimedPaidOn: date,
  seenAt: moment,
  searchText: 'text',
});

const newTables = ({ id, date, moment, money }) => ({
  paymentParts: {
    id: `${id} primary key`,
    confirmationId: `${id} not null references confirmations`,
    installmentId: `${id} not null references installments`,
    leaseId: `${id} not null references leases`,
    amount: `${money} not null check (amount >= 0)`,
    dueAmount: `${money} not null`,
    waived: `${money} not null default 0`,
  },
  outflows: {
    id: `${id} primary key`,
    landlordId: `${id} not null`,
    leaseId: `${id} not null references leases`,
    toLeaseId: `${id} references leases`,
    kind: 'text not null',
    amount: `${money} not null check (amount > 0)`,
    paidOn: `${date} not null`,
    method: 'text',
    note: 'text',
    documentId: `${id} references documents`,
    reversedAt: moment,
    reverseReason: 'text',
    createdAt: `${moment} not null`,
  },
});

const INDEXES = [
  { on: 'paymentParts', columns: ['confirmationId'] },
  { on: 'paymentParts', columns: ['installmentId', 'confirmationId'], unique: true },
  { on: 'paymentParts', columns: ['leaseId'] },
  { on: 'outflows', columns: ['leaseId'] },
  { on: 'outflows', columns: ['toLeaseId'] },
  { on: 'outflows', columns: ['documentId'] },
  { on: 'outflows', columns: ['landlordId', 'paidOn', 'id'] },
  { on: 'confirmations', columns: ['landlordId', 'status', 'paidOn', 'id', 'amount'] },
  { on: 'confirmations', columns: ['landlordId', 'paidOn', 'id'] },
  { on: 'confirmations', columns: ['landlordId', 'amount'] },
  { on: 'confirmations', columns: ['landlordId', 'referenceKey'], whereSet: 'referenceKey' },
  { on: 'confirmations', columns: ['landlordId', 'searchText'], whereSet: 'searchText' },
];

async function* inBatches(query) {
  const after = (id) => (id ? query.where('id', '>', id) : query).orderBy('id').limit(BATCH);
  let rows = await after().execute();
  while (rows.length > 0) {
    yield rows;
    rows = await after(rows.at(-1).id).execute();
  }
}

async function makeNotesSearchable(db) {
  const noted = db.selectFrom('confirmations').select(['id', 'note']).where('note', 'is not', null);
  for await (const rows of inBatches(noted)) {
    const cases = rows.map(({ id, note }) => sql`when ${id} then ${searchTextOf(note)}`);
    const ids = rows.map(({ id }) => id);
    await db
      .updateTable('confirmations')
      .set({ searchText: sql`case id ${sql.join(cases, sql` `)} end` })
      .where('id', 'in', ids)
      .execute();
  }
}

/** The ledger's rule as of this format. Later rules must not change it. */
function settle(terminatedOn, installments, payments) {
  const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);
  const withStatus = (wanted) => payments.filter(({ status }) => status === wanted);
  const approved = withStatus('approved').map((payment) => ({ ...payment, left: payment.amount }));
  const rows = installments.map(({ id, dueDate, amount }) => {
    const claim = withStatus('under_review').find((payment) => payment.installmentId === id);
    const isLet = !terminatedOn || dueDate <= terminatedOn;
    const status = (claim && 'pending_review') || (isLet ? 'unpaid' : 'cancelled');
    const balance = status === 'cancelled' ? 0 : amount;
    return { id, isLet, claim: claim?.amount ?? 0, status, paid: 0, waived: 0, balance, on: '' };
  });
  function fill(row, column, most, { paidOn }) {
    const taken = Math.max(0, Math.min(most, row.balance));
    row[column] += taken;
    row.balance -= taken;
    if (taken > 0 && paidOn > row.on) row.on = paidOn;
    return taken;
  }

  const rowOf = (payment) => rows.find(({ id }) => id === payment.installmentId);
  for (const each of approved) each.left -= fill(rowOf(each), 'paid', each.left, each);
  for (const each of approved) fill(rowOf(each), 'waived', each.waived, each);
  for (const row of rows.filter(({ isLet }) => isLet)) {
    for (const each of approved)
      each.left -= fill(row, 'paid', Math.min(each.left, row.balance - row.claim), each);
    if (row.balance === 0) Object.assign(row, { status: 'paid', paidAt: row.on });
  }
  const totals = {
    paid: sum(approved, 'amount'),
    waived: sum(rows, 'waived'),
    remaining: sum(rows, 'balance'),
    credit: sum(approved, 'left'),
  };
  return { rows, totals };
}

// Until now, an installment paid ahead stayed paid after a termination, beside any arrears.
const PAID_PAST_TERMINATION = sql`exists (select 1 from installments
  where "leaseId" = leases.id and "dueDate" > leases."terminatedOn" and status = 'paid')`;

// Money was used by payment date, and now is in the order accepted. That can change only `paidAt`.
const ACCEPTED_OUT_OF_ORDER = sql`id in (
  select "leaseId" from (
    select "leaseId", "paidOn",
      lag("paidOn") over (partition by "leaseId" order by "reviewedAt", id) as previous
    from confirmations where status = 'approved') as accepted
  where "paidOn" < previous)`;

async function settleByNewRules(db) {
  const ofLease = (table, id) => db.selectFrom(table).selectAll().where('leaseId', '=', id);
  const affected = db
    .selectFrom('leases')
    .select(['id', 'terminatedOn'])
    .where(({ or }) => or([PAID_PAST_TERMINATION, ACCEPTED_OUT_OF_ORDER]));
  for await (const leases of inBatches(affected)) {
    for (const { id, terminatedOn } of leases) {
      const { rows, totals } = settle(
        terminatedOn,
        await ofLease('installments', id).where('retiredAt', 'is', null).orderBy('seq').execute(),
        await ofLease('confirmations', id).orderBy('reviewedAt').orderBy('id').execute(),
      );
      for (const { id: installmentId, status, paid, waived, balance, paidAt = null } of rows) {
        await db
          .updateTable('installments')
          .set({ status, paid, waived, balance, paidAt })
          .where('id', '=', installmentId)
          .execute();
      }
      await db.updateTable('leases').set(totals).where('id', '=', id).execute();
    }
  }
}

export async function splitPayments(db, columnTypes) {
  for (const [column, type] of Object.entries(newColumns(columnTypes)))
    await db.schema.alterTable('confirmations').addColumn(column, sql.raw(type)).execute();
  for (const [name, columns] of Object.entries(newTables(columnTypes))) {
    let table = db.schema.createTable(name);
    for (const [column, definition] of Object.entries(columns))
      table = table.addColumn(column, sql.raw(definition));
    await table.execute();
  }

  // Every payment so far names one installment, so its one part can share its id.
  await sql`
    insert into "paymentParts"
      (id, "confirmationId", "installmentId", "leaseId", amount, "dueAmount", waived)
    select id, id, "installmentId", "leaseId", amount, "dueAmount", waived from confirmations
  `.execute(db);
  await makeNotesSearchable(db);
  await settleByNewRules(db);

  for (const { on, columns, unique, whereSet } of INDEXES) {
    let index = db.schema
      .createIndex([on, ...columns].join('_'))
      .on(on)
      .columns(columns);
    if (unique) index = index.unique();
    if (whereSet) index = index.where(sql.raw(`"${whereSet}" is not null`));
    await index.execute();
  }
}
