import { groupedBy } from '../../../../rules/grouping.js';
import { takesSpentCredit } from '../../../../rules/ledger-changes.js';
import { settle } from '../../../../rules/ledger.js';
import { sumOf, toDecimal } from '../../../../rules/money.js';
import { compiledOnce } from '../../database/compiled.js';
import { conflict } from '../../refusal.js';
import { findLease } from '../common/access.js';
import { lockLease } from '../common/locks.js';
import { markAnswered } from '../notices/answered.js';

const SETTLED_COLUMNS = ['status', 'paid', 'waived', 'balance', 'paidAt'];

/** Makes `(context, ids) => rows` of `select(db, ids)`. The usual case, one id, is compiled once. */
export function readerOfMany(select) {
  const readOne = compiledOnce((db, { id }) => select(db, [id]));
  return (context, ids) =>
    ids.length === 1 ? readOne(context, { id: ids[0] }) : select(context.db, ids).execute();
}

const readInstallments = readerOfMany((db, leaseIds) =>
  db
    .selectFrom('installments')
    .selectAll()
    .where('leaseId', 'in', leaseIds)
    .where('retiredAt', 'is', null)
    .orderBy('dueDate')
    .orderBy('seq'),
);

// A part that a corrected amount no longer reaches stays on record, but is no part of the ledger.
const readParts = readerOfMany((db, leaseIds) =>
  db
    .selectFrom('paymentParts as part')
    .innerJoin('confirmations as payment', 'payment.id', 'part.confirmationId')
    .select(['payment.id', 'payment.status', 'payment.paidOn', 'payment.reviewedAt as countedAt'])
    .select(['part.leaseId', 'part.installmentId', 'part.amount', 'part.waived'])
    .where('part.leaseId', 'in', leaseIds)
    .where('payment.status', 'in', ['under_review', 'approved'])
    .where(({ eb, or }) => or([eb('part.amount', '>', 0), eb('part.waived', '>', 0)]))
    .orderBy('payment.id')
    .orderBy('part.id'),
);

const readOutflows = readerOfMany((db, leaseIds) =>
  db
    .selectFrom('outflows')
    .select(['id', 'leaseId', 'toLeaseId', 'kind', 'amount', 'paidOn', 'createdAt as countedAt'])
    .where(({ eb, or }) => or([eb('leaseId', 'in', leaseIds), eb('toLeaseId', 'in', leaseIds)]))
    .where('kind', '!=', 'deposit_return')
    .where('reversedAt', 'is', null)
    .orderBy('id'),
);

/** The input of rules/ledger.js, for each lease. Its installments also carry their stored balances. */
export async function loadLedgers(context, leases) {
  const ids = leases.map(({ id }) => id);
  const installments = groupedBy(await readInstallments(context, ids), 'leaseId');
  const payments = groupedBy(await readParts(context, ids), 'leaseId');
  const outflows = await readOutflows(context, ids);
  return leases.map(({ id, terminatedOn }) => ({
    installments: installments.get(id) ?? [],
    payments: payments.get(id) ?? [],
    inflows: outflows.filter(({ toLeaseId }) => toLeaseId === id),
    outflows: outflows.filter(({ leaseId }) => leaseId === id),
    terminatedOn,
  }));
}

export const loadLedger = async (context, lease) => (await loadLedgers(context, [lease]))[0];

const readTerminations = readerOfMany((db, ids) =>
  db.selectFrom('leases').select(['id', 'terminatedOn']).where('id', 'in', ids),
);

/** The ledgers of leases that the caller may not hold. Nothing of them may reach a tenant. */
export async function loadLedgersById(context, ids) {
  const rows = await readTerminations(context, ids);
  return loadLedgers(
    context,
    ids.map((id) => rows.find((row) => row.id === id)),
  );
}

async function storeBalances(context, leaseId, ledger) {
  const { db } = context;
  const { installments, totals } = settle(ledger);
  const stored = new Map(ledger.installments.map((row) => [row.id, row]));
  for (const settled of installments) {
    const was = stored.get(settled.id);
    const changed = SETTLED_COLUMNS.filter((column) => settled[column] !== was[column]);
    if (changed.length === 0) continue;
    const columns = Object.fromEntries(changed.map((column) => [column, settled[column]]));
    await db.updateTable('installments').set(columns).where('id', '=', settled.id).execute();
  }
  const oldestUnpaidOn = installments.find(({ status }) => status === 'unpaid')?.dueDate ?? null;
  await db
    .updateTable('leases')
    .set({ ...totals, oldestUnpaidOn })
    .where('id', '=', leaseId)
    .execute();
  await markAnswered(context, leaseId);
}

function spentCredit({ outflows }) {
  const sumOfKind = (wanted) => {
    const sum = sumOf(outflows, ({ kind, amount }) => (kind === wanted ? amount : 0));
    return sum > 0 ? toDecimal(sum) : undefined;
  };
  return conflict('credit_spent', {
    refundedAmount: sumOfKind('refund'),
    movedAmount: sumOfKind('move'),
  });
}

async function changeLocked(context, leases, change) {
  const before = await loadLedgers(context, leases);
  const result = await change(leases, before);
  const ids = leases.map(({ id }) => id);
  for (const [index, after] of (await loadLedgersById(context, ids)).entries()) {
    if (takesSpentCredit(before[index], after)) throw spentCredit(after);
    await storeBalances(context, ids[index], after);
  }
  return result;
}

/**
 * The one way to move money, inside a transaction: locks the leases, lets `change(leases, ledgers)`
 * write payments or terms, then works every balance out afresh and stores it. Only the first
 * lease's landlord is locked, so a change must refuse leases of any other.
 */
export async function changeLedgers(context, [firstId, ...otherIds], change) {
  const leases = [await lockLease(context, firstId)];
  for (const id of otherIds) leases.push(await findLease(context, id));
  return changeLocked(context, leases, change);
}

/** `changeLedgers` for one lease: `change(lease, ledger)`. */
export const changeLedger = (context, leaseId, change) =>
  changeLedgers(context, [leaseId], ([lease], [ledger]) => change(lease, ledger));

/** An action that was previewed does only what the preview showed. */
export function refuseStalePreview(effect, expectedEffect) {
  if (expectedEffect && expectedEffect !== effect.key) throw conflict('preview_changed');
}
