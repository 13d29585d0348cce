// Rent that was paid before the lease was entered. It is history, so it issues no vouchers.
import { openBalancesThrough } from '../../../../rules/effects.js';
import { toDecimal } from '../../../../rules/money.js';
import { paidThroughBy } from '../../../../rules/schemas/ledger.js';
import { newId } from '../../database/ids.js';
import { conflict, parse } from '../../refusal.js';
import { requireParty } from '../common/access.js';
import { action } from '../common/context.js';
import { readLease } from '../common/lease-view.js';
import { notify } from '../notices/notifications.js';
import { dueOf, partRow } from './approval.js';
import { changeLedger } from './ledger.js';

async function storeHistory({ db, now }, lease, parts) {
  const payments = parts.map(({ installment, amount }) => ({
    id: newId(),
    installmentId: installment.id,
    leaseId: lease.id,
    landlordId: lease.landlordId,
    source: 'history',
    amount,
    dueAmount: amount,
    paidOn: installment.dueDate,
    method: 'other',
    status: 'approved',
    reviewedAt: now,
    createdAt: now,
    updatedAt: now,
  }));
  await db.insertInto('confirmations').values(payments).execute();
  const rows = parts.map((part, index) => partRow(payments[index].id, part));
  await db.insertInto('paymentParts').values(rows).execute();
}

/** Records each open balance due by `date` as paid on its due date, in the caller's transaction. */
export const payThrough = (context, leaseId, date, expectedAmount) =>
  changeLedger(context, leaseId, async (lease, ledger) => {
    requireParty(lease, context.user, 'landlord');
    parse(paidThroughBy(context.today), { date });
    const parts = openBalancesThrough(ledger, date).map((installment) => ({
      installment,
      amount: installment.balance,
      waived: 0,
    }));
    const amount = toDecimal(dueOf(parts));
    if (expectedAmount && expectedAmount !== amount)
      throw conflict('paid_through_changed', { amount });
    if (parts.length === 0) return;
    await storeHistory(context, lease, parts);
    await notify(context, lease, { to: 'tenant', event: 'paid_through', values: { date, amount } });
  });

export const recordPaidThrough = action(async (context, leaseId, { date, expectedAmount }) => {
  await payThrough(context, leaseId, date, expectedAmount);
  return readLease(context, leaseId);
});
