// Works out every installment from a lease's payments. Nothing else decides a balance.
//
// A ledger is { installments, payments, terminatedOn }, in halalas:
//   installments  { id, seq, dueDate, amount }, oldest first
//   payments      { installmentId, status, amount, waived, paidOn }
import { laterOf } from './dates.js';
import { sumOf } from './money.js';

const lacking = (row) => row.amount - row.paid - row.waived;

/** Moves up to `wanted` from a sum of money or a waiver onto an installment. */
function fill(row, column, source, wanted = lacking(row)) {
  const taken = Math.min(source.left, wanted);
  if (taken <= 0) return 0;
  source.left -= taken;
  row[column] += taken;
  row.filledOn = laterOf(row.filledOn, source.paidOn);
  return taken;
}

function statusOf(row) {
  if (row.cancelled) return 'cancelled';
  if (row.claim !== null) return 'pending_review';
  return lacking(row) === 0 ? 'paid' : 'unpaid';
}

/** Returns `{installments, totals}`, where paid + waived + remaining − credit is all that is let. */
export function settle({ installments, payments, terminatedOn }) {
  const rows = installments.map(({ id, seq, dueDate, amount }) => ({
    id,
    seq,
    dueDate,
    amount,
    paid: 0,
    waived: 0,
    filledOn: '',
    claim: null,
    cancelled: false,
  }));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const rowOf = (payment) => rowsById.get(payment.installmentId);
  const isAfterTermination = (row) => Boolean(terminatedOn) && row.dueDate > terminatedOn;

  const approved = payments
    .filter(({ status }) => status === 'approved')
    .sort((first, second) => Date.parse(first.paidOn) - Date.parse(second.paidOn))
    .map((payment) => ({ ...payment, left: payment.amount }));

  for (const payment of payments) {
    if (payment.status === 'under_review') rowOf(payment).claim = payment.amount;
  }
  for (const payment of approved) fill(rowOf(payment), 'paid', payment);
  for (const payment of approved) {
    fill(rowOf(payment), 'waived', { left: payment.waived, paidOn: payment.paidOn });
  }

  for (const row of rows) {
    if (isAfterTermination(row) && row.claim === null && lacking(row) > 0) {
      Object.assign(row, { cancelled: true, paid: 0, waived: 0 });
    }
  }
  for (const payment of approved) {
    if (rowOf(payment).cancelled) payment.left = payment.amount;
  }

  const surplus = approved.filter(({ left }) => left > 0);
  for (const row of rows) {
    if (isAfterTermination(row)) continue;
    for (const payment of surplus) fill(row, 'paid', payment, lacking(row) - (row.claim ?? 0));
  }

  const settled = rows.map((row) => {
    const { id, seq, dueDate, amount, paid, waived } = row;
    const status = statusOf(row);
    const balance = row.cancelled ? 0 : lacking(row);
    const paidAt = status === 'paid' ? row.filledOn : null;
    return { id, seq, dueDate, amount, status, paid, waived, balance, paidAt };
  });
  return {
    installments: settled,
    totals: {
      paid: sumOf(approved, ({ amount }) => amount),
      waived: sumOf(settled, ({ waived }) => waived),
      remaining: sumOf(settled, ({ balance }) => balance),
      credit: sumOf(surplus, ({ left }) => left),
    },
  };
}
