// What an action would do to a ledger, for showing before it is taken. Results are in decimals.
import { settle } from './ledger.js';
import { sumOf, toDecimal, toHalalas } from './money.js';

/** The ledger inside a `GET /installments?leaseId=` reply. */
export const ledgerOfSchedule = ({ items, payments, lease }) => ({
  terminatedOn: lease.terminatedOn,
  installments: items.map((item) => ({ ...item, amount: toHalalas(item.amount) })),
  payments: payments.map((payment) => ({
    ...payment,
    amount: toHalalas(payment.amount),
    waived: toHalalas(payment.waived),
  })),
});

const line = ({ seq, dueDate }, halalas) => ({ seq, dueDate, amount: toDecimal(halalas) });

/** The installments that are owed less in `lower` than in `higher`, with the difference. */
const balanceDrops = (higher, lower) =>
  lower.installments.flatMap((row, index) => {
    const drop = higher.installments[index].balance - row.balance;
    return drop > 0 ? [{ ...line(row, drop), inFull: row.balance === 0 }] : [];
  });

/**
 * Approving `amount` (halalas) on an installment, in place of any claim waiting on it.
 * `short` is what the amount lacks, and `covers` lists the other installments that it reaches.
 */
export function paymentEffect(ledger, { installmentId, amount, paidOn, shortfall }) {
  const others = ledger.payments.filter(
    (payment) => payment.status !== 'under_review' || payment.installmentId !== installmentId,
  );
  const settleWith = (status, waived) =>
    settle({ ...ledger, payments: [...others, { installmentId, amount, paidOn, status, waived }] });
  const ownRow = ({ installments }) => installments.find(({ id }) => id === installmentId);

  const short = Math.max(0, ownRow(settleWith('under_review', 0)).balance - amount);
  const waived = shortfall === 'waive' ? short : 0;
  const before = settle({ ...ledger, payments: others });
  const after = settleWith('approved', waived);
  return {
    short: toDecimal(short),
    waived: toDecimal(waived),
    staysDue: toDecimal(ownRow(after).balance),
    covers: balanceDrops(before, after).filter(({ seq }) => seq !== ownRow(after).seq),
    credit: toDecimal(Math.max(0, after.totals.credit - before.totals.credit)),
  };
}

/** Reversing an approved payment: the installments that reopen, and the credit that goes. */
export function reversalEffect(ledger, paymentId) {
  const before = settle(ledger);
  const after = settle({
    ...ledger,
    payments: ledger.payments.filter(({ id }) => id !== paymentId),
  });
  return {
    reopens: balanceDrops(after, before).map(({ seq, dueDate, amount }) => ({
      seq,
      dueDate,
      amount,
    })),
    credit: toDecimal(Math.max(0, before.totals.credit - after.totals.credit)),
  };
}

/** Terminating on a date: what is cancelled, what stays owed and what was paid ahead. */
export function terminationEffect(ledger, terminatedOn) {
  const { installments, totals } = settle({ ...ledger, terminatedOn });
  const later = installments.filter(({ dueDate }) => dueDate > terminatedOn);
  return {
    cancelled: later
      .filter(({ status }) => status === 'cancelled')
      .map((row) => line(row, row.amount)),
    owed: installments.filter(({ balance }) => balance > 0).map((row) => line(row, row.balance)),
    staysOwed: toDecimal(totals.remaining),
    paidAhead: toDecimal(sumOf(later, ({ paid }) => paid) + totals.credit),
  };
}

/** The installments that "paid up to a date" records, with their balances in halalas. */
export const openBalancesThrough = (ledger, date) =>
  settle(ledger).installments.filter(
    ({ status, dueDate }) => status === 'unpaid' && dueDate <= date,
  );
