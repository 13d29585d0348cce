import { settle } from '../../../../rules/ledger.js';
import { compiledOnce } from '../../database/compiled.js';
import { lockLease } from '../common/locks.js';

const SETTLED_COLUMNS = ['status', 'paid', 'waived', 'balance', 'paidAt'];

const readInstallments = compiledOnce((db, { id }) =>
  db
    .selectFrom('installments')
    .selectAll()
    .where('leaseId', '=', id)
    .where('retiredAt', 'is', null)
    .orderBy('seq'),
);

const readPayments = compiledOnce((db, { id }) =>
  db
    .selectFrom('confirmations')
    .select(['id', 'installmentId', 'status', 'amount', 'waived', 'paidOn'])
    .where('leaseId', '=', id)
    .where('status', 'in', ['under_review', 'approved'])
    .orderBy('id'),
);

/** The input of rules/ledger.js. Its installments also carry their stored balances. */
export const loadLedger = async (context, { id, terminatedOn }) => ({
  installments: await readInstallments(context, { id }),
  payments: await readPayments(context, { id }),
  terminatedOn,
});

async function storeBalances(context, leaseId) {
  const { db } = context;
  const lease = await db
    .selectFrom('leases')
    .select(['id', 'terminatedOn'])
    .where('id', '=', leaseId)
    .executeTakeFirst();
  const ledger = await loadLedger(context, lease);
  const { installments, totals } = settle(ledger);
  for (const [index, settled] of installments.entries()) {
    const changed = SETTLED_COLUMNS.filter(
      (column) => settled[column] !== ledger.installments[index][column],
    );
    if (changed.length === 0) continue;
    const columns = Object.fromEntries(changed.map((column) => [column, settled[column]]));
    await db.updateTable('installments').set(columns).where('id', '=', settled.id).execute();
  }
  await db.updateTable('leases').set(totals).where('id', '=', leaseId).execute();
}

/**
 * The one way to move money, inside a transaction: locks the lease, lets `change(lease, ledger)`
 * write payments or terms, then works every balance out afresh and stores it.
 */
export async function changeLedger(context, leaseId, change) {
  const lease = await lockLease(context, leaseId);
  const result = await change(lease, await loadLedger(context, lease));
  await storeBalances(context, lease.id);
  return result;
}
