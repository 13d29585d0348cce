// Works out every installment from a lease's payments. Nothing else decides a balance.
//
// A ledger is one lease's, in halalas:
//   installments  { id, leaseId, seq, dueDate, amount }
//   payments      { id, installmentId, status, amount, waived, paidOn, countedAt }, one entry for
//                 each installment that a payment names, with that installment's share
//   inflows       { id, amount, paidOn, countedAt }: credit moved here from another lease
//   outflows      { id, amount, countedAt }: credit refunded, or moved to another lease
//   terminatedOn
import { laterOf } from './dates.js';
import { sumOf } from './money.js';
import { byDueDate } from './schedule.js';

const compare = (first, second) => Number(first > second) - Number(first < second);

/** The order in which installments are filled, also across leases. */
export const oldestFirst = (first, second) =>
  byDueDate(first, second) || compare(first.leaseId, second.leaseId);

// Money is used in the order in which it was accepted, so a backdated payment can't take the
// place that an earlier voucher gave to another. What is only being previewed comes last.
const byAcceptance = (first, second) =>
  compare(first.countedAt ?? 'later', second.countedAt ?? 'later');

const lacking = (row) => row.amount - row.paid - row.waived;

/** Moves up to `wanted` from a sum of money or a waiver onto an installment. */
function fill(row, source, wanted = lacking(row)) {
  const amount = Math.min(source.left, wanted);
  if (amount <= 0) return;
  source.left -= amount;
  row[source.kind === 'waiver' ? 'waived' : 'paid'] += amount;
  row.filledOn = laterOf(row.filledOn, source.paidOn);
  const earlier = row.filledBy.find(({ kind, id }) => kind === source.kind && id === source.id);
  if (earlier) earlier.amount += amount;
  else row.filledBy.push({ kind: source.kind, id: source.id, amount });
}

const sourceOf = (kind, { id, installmentId, paidOn, countedAt }, left) => ({
  kind,
  id,
  installmentId,
  paidOn,
  countedAt,
  left,
  spent: 0,
});

/**
 * Takes a refund or a move from the newest surplus that there was at the time. Later money stands
 * in only for some that was since reversed. Returns what can't be found.
 */
function spend(surplus, outflow) {
  const cameAfter = (source) =>
    (byAcceptance(source, outflow) || compare(source.id, outflow.id)) > 0;
  const earlier = surplus.filter((source) => !cameAfter(source)).reverse();
  let wanted = outflow.amount;
  for (const source of [...earlier, ...surplus.filter(cameAfter)]) {
    const taken = Math.min(source.left, wanted);
    source.spent += taken;
    source.left -= taken;
    wanted -= taken;
  }
  return wanted;
}

function spread(surplus, rows) {
  let next = 0;
  for (const row of rows) {
    const uncovered = () => lacking(row) - (row.claim ?? 0);
    while (next < surplus.length && uncovered() > 0) {
      fill(row, surplus[next], uncovered());
      if (surplus[next].left === 0) next += 1;
    }
  }
}

function statusOf(row) {
  if (row.cancelled) return 'cancelled';
  if (row.claim !== null) return 'pending_review';
  return lacking(row) === 0 ? 'paid' : 'unpaid';
}

function resultOf(row) {
  const { id, leaseId, seq, dueDate, label, periodStart, periodEnd } = row.installment;
  const status = statusOf(row);
  return {
    id,
    leaseId,
    seq,
    dueDate,
    label,
    periodStart,
    periodEnd,
    amount: row.amount,
    status,
    paid: row.paid,
    waived: row.waived,
    balance: row.cancelled ? 0 : lacking(row),
    paidAt: status === 'paid' ? row.filledOn : null,
    filledBy: row.filledBy,
  };
}

/**
 * Returns `{installments, leftovers, totals, overdrawn}`.
 *   installments  by due date, each with `filledBy`: [{kind: payment | move | waiver, id, amount}]
 *   leftovers     [{id, credit, spent}]: what fills no installment, still here or gone out again
 *   totals        paid + waived + remaining − credit is the sum of those that aren't cancelled
 *   overdrawn     what went out that the ledger doesn't hold. A stored ledger has none
 */
export function settle({ installments, payments, inflows = [], outflows = [], terminatedOn }) {
  const claims = new Map(
    payments
      .filter(({ status }) => status === 'under_review')
      .map(({ installmentId, amount }) => [installmentId, amount]),
  );
  const rows = [...installments].sort(oldestFirst).map((installment) => {
    const claim = claims.get(installment.id) ?? null;
    const isLet = !terminatedOn || installment.dueDate <= terminatedOn;
    return {
      installment,
      amount: installment.amount,
      paid: 0,
      waived: 0,
      filledOn: '',
      filledBy: [],
      claim,
      isLet,
      cancelled: !isLet && claim === null,
    };
  });
  const rowsById = new Map(rows.map((row) => [row.installment.id, row]));

  const approved = payments.filter(({ status }) => status === 'approved').sort(byAcceptance);
  const money = approved.map((payment) => sourceOf('payment', payment, payment.amount));
  const waivers = approved.map((payment) => sourceOf('waiver', payment, payment.waived));
  for (const source of [...money, ...waivers]) {
    const row = rowsById.get(source.installmentId);
    if (!row.cancelled) fill(row, source);
  }

  const surplus = [...money, ...inflows.map((move) => sourceOf('move', move, move.amount))]
    .filter(({ left }) => left > 0)
    .sort(byAcceptance);
  const overdrawn = sumOf(outflows, (outflow) => spend(surplus, outflow));
  spread(
    surplus,
    rows.filter(({ isLet }) => isLet),
  );

  const settled = rows.map(resultOf);
  const total = (items, field) => sumOf(items, (item) => item[field]);
  return {
    installments: settled,
    leftovers: surplus.map(({ id, left, spent }) => ({ id, credit: left, spent })),
    totals: {
      paid: total([...approved, ...inflows], 'amount') - total(outflows, 'amount'),
      waived: total(settled, 'waived'),
      remaining: total(settled, 'balance'),
      credit: total(surplus, 'left'),
    },
    overdrawn,
  };
}

/** What an approved payment pays, over its leases: `{allocations, credit, spent}`. */
export function tracePayment(ledgers, paymentId) {
  const settled = ledgers.map(settle);
  const leftovers = settled.flatMap((each) => each.leftovers).filter(({ id }) => id === paymentId);
  const allocations = settled
    .flatMap(({ installments }) => installments)
    .sort(oldestFirst)
    .flatMap((installment) =>
      installment.filledBy
        .filter(({ kind, id }) => kind === 'payment' && id === paymentId)
        .map(({ amount }) => ({ installment, amount })),
    );
  return {
    allocations,
    credit: sumOf(leftovers, ({ credit, spent }) => credit + spent),
    spent: sumOf(leftovers, ({ spent }) => spent),
  };
}
