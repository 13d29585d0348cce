// What an action would do to some ledgers, for showing before it is taken. Amounts go in as
// halalas and come out as decimals. Each effect has a `key`, which the action carries to the
// server as `expectedEffect`, so that nothing else is done than what was shown.
import { addMonths } from './dates.js';
import {
  installmentsOf,
  planPayment,
  takesSpentCredit,
  withoutOutflow,
  withoutPayment,
} from './ledger-changes.js';
import { settle } from './ledger.js';
import { sumOf, toDecimal, toHalalas } from './money.js';

const inHalalas = (item) => ({ ...item, amount: toHalalas(item.amount) });

/** The ledger inside a `GET /installments?leaseId=` reply. */
export const ledgerOfSchedule = ({ items, payments, inflows = [], outflows = [], lease }) => ({
  terminatedOn: lease.terminatedOn,
  installments: items.map(inHalalas),
  payments: payments.map((part) => ({ ...inHalalas(part), waived: toHalalas(part.waived) })),
  inflows: inflows.map(inHalalas),
  outflows: outflows.map(inHalalas),
});

/** An amount on an installment, with all that names the installment. */
const lineOn = (installment, halalas) => ({
  installmentId: installment.id,
  leaseId: installment.leaseId,
  seq: installment.seq,
  dueDate: installment.dueDate,
  label: installment.label ?? null,
  periodStart: installment.periodStart ?? null,
  periodEnd: installment.periodEnd ?? null,
  amount: toDecimal(halalas),
});

export const paidLine = (installment, halalas) => ({
  ...lineOn(installment, halalas),
  inFull: installment.balance === 0,
});

// A checksum against a stale screen. It guards nothing from a caller, who may leave it out.
export function keyed(effect) {
  const shown = JSON.stringify(effect);
  let sum = 0;
  for (let at = 0; at < shown.length; at++) sum = (Math.imul(sum, 31) + shown.charCodeAt(at)) >>> 0;
  return { ...effect, key: sum.toString(36) };
}

const creditOf = (ledgers) => sumOf(ledgers, (ledger) => settle(ledger).totals.credit);
const creditGained = (before, after) => toDecimal(Math.max(0, creditOf(after) - creditOf(before)));
const isBlocked = (before, after) => before.some((old, at) => takesSpentCredit(old, after[at]));

/** The installments that money moves onto (`covers`) and off (`reopens`), but for those `apart`. */
export function shiftBetween(before, after, apart = []) {
  const was = new Map(installmentsOf(before).map((row) => [row.id, row]));
  const shift = { covers: [], reopens: [] };
  for (const row of installmentsOf(after)) {
    const old = was.get(row.id);
    if (!old || apart.includes(row.id) || [old.status, row.status].includes('cancelled')) continue;
    const gained = row.paid + row.waived - old.paid - old.waived;
    if (gained > 0) shift.covers.push(paidLine(row, gained));
    if (gained < 0) shift.reopens.push(lineOn(row, -gained));
  }
  return shift;
}

export function effectOfPlan({ parts, reached, short, before, without, approved }) {
  const after = new Map(installmentsOf(approved).map((row) => [row.id, row]));
  const last = reached.at(-1);
  const idsOf = (some) => some.map(({ installment }) => installment.id);
  return keyed({
    due: toDecimal(sumOf(parts, ({ installment }) => installment.balance)),
    reachesLast: last === parts.at(-1),
    short: toDecimal(short),
    waived: toDecimal(last.waived),
    staysDue: toDecimal(after.get(last.installment.id).balance),
    lines: reached
      .map(({ installment, amount }) => ({ row: after.get(installment.id), installment, amount }))
      .filter(({ row }) => row.status !== 'cancelled')
      .map(({ row, installment, amount }) => paidLine(row, Math.min(amount, installment.balance))),
    unreached: parts
      .filter((part) => !reached.includes(part))
      .map(({ installment }) => after.get(installment.id))
      .filter(({ balance }) => balance > 0)
      .map((row) => lineOn(row, row.balance)),
    covers: shiftBetween(without, approved, idsOf(reached)).covers,
    reopens: shiftBetween(before, approved, idsOf(parts)).reopens,
    credit: creditGained(without, approved),
  });
}

/**
 * Approving `amount` on some installments, in place of any payment that waits on them. `lines` are
 * those of them that it reaches, `short` is what the last of these lacks, and `covers` lists the
 * other installments that gain by it. `reopens` lose the surplus that a larger claim gave them.
 */
export const paymentEffect = (ledgers, payment) => effectOfPlan(planPayment(ledgers, payment));

/** The further unpaid installments that `amount` pays in full, oldest first. */
export function installmentsCovered(ledgers, { installmentIds, amount }) {
  const rows = installmentsOf(ledgers);
  const named = rows.filter(({ id }) => installmentIds.includes(id));
  const ids = [];
  let left = amount - sumOf(named, ({ balance }) => balance);
  for (const row of rows) {
    if (row.status !== 'unpaid' || named.includes(row)) continue;
    left -= row.balance;
    if (left < 0) break;
    ids.push(row.id);
  }
  return ids;
}

/** Reversing an approved payment: the installments that reopen, and the credit that goes. */
export function reversalEffect(ledgers, paymentId) {
  const after = withoutPayment(ledgers, paymentId);
  return keyed({
    reopens: shiftBetween(ledgers, after).reopens,
    credit: creditGained(after, ledgers),
    blocked: isBlocked(ledgers, after),
  });
}

/** Rejecting or withdrawing a payment lets surplus back onto the installments that it named. */
export const rejectionEffect = (ledgers, paymentId) =>
  keyed(shiftBetween(ledgers, withoutPayment(ledgers, paymentId)));

/** Moving credit onto a lease: what it pays there, and what stays as that lease's credit. */
export function moveEffect(ledger, amount) {
  const after = [{ ...ledger, inflows: [...ledger.inflows, { id: 'new', amount, paidOn: '' }] }];
  return keyed({
    covers: shiftBetween([ledger], after).covers,
    credit: creditGained([ledger], after),
  });
}

/** Reversing a refund or a move. */
export function outflowReversalEffect(ledgers, outflowId) {
  const after = withoutOutflow(ledgers, outflowId);
  return keyed({ ...shiftBetween(ledgers, after), blocked: isBlocked(ledgers, after) });
}

/** Terminating on a date, or with null taking it back: what is cancelled, owed and left over. */
export function terminationEffect(ledger, terminatedOn) {
  const after = { ...ledger, terminatedOn };
  const { installments, totals } = settle(after);
  return keyed({
    cancelled: installments
      .filter(({ status }) => status === 'cancelled')
      .map((row) => lineOn(row, row.amount)),
    owed: installments.filter(({ balance }) => balance > 0).map((row) => lineOn(row, row.balance)),
    ...shiftBetween([ledger], [after]),
    staysOwed: toDecimal(totals.remaining),
    credit: toDecimal(totals.credit),
    blocked: takesSpentCredit(ledger, after),
  });
}

/** The installments that "paid up to a date" records, with their balances in halalas. */
export const openBalancesThrough = (ledger, date) =>
  settle(ledger).installments.filter(
    ({ status, dueDate }) => status === 'unpaid' && dueDate <= date,
  );

/** A payment dated over a year before its lease starts is more likely a slip of the year. */
export const isFarDate = (paidOn, startDate) =>
  paidOn < startDate && paidOn < addMonths(startDate, -12);
