// Ledgers as they would be after an action. The server and the app's previews both use these.
import { oldestFirst, settle } from './ledger.js';
import { sumOf } from './money.js';

export const installmentsOf = (ledgers) =>
  ledgers.flatMap((ledger) => settle(ledger).installments).sort(oldestFirst);

const keepingPayments = (ledgers, keep) =>
  ledgers.map((ledger) => ({ ...ledger, payments: ledger.payments.filter(keep) }));

export const withoutPayment = (ledgers, paymentId) =>
  keepingPayments(ledgers, ({ id }) => id !== paymentId);

export const withoutOutflow = (ledgers, outflowId) =>
  ledgers.map(({ inflows, outflows, ...ledger }) => ({
    ...ledger,
    inflows: inflows.filter(({ id }) => id !== outflowId),
    outflows: outflows.filter(({ id }) => id !== outflowId),
  }));

function withParts(ledgers, parts, payment) {
  const entries = parts.map(({ installment, amount, waived }) => ({
    ...payment,
    installmentId: installment.id,
    amount,
    waived,
  }));
  return ledgers.map((ledger) => {
    const own = new Set(ledger.installments.map(({ id }) => id));
    const added = entries.filter(({ installmentId }) => own.has(installmentId));
    return { ...ledger, payments: [...ledger.payments, ...added] };
  });
}

/** Each takes its balance while the money lasts, and the last takes whatever is left. */
function shareOut(installments, amount) {
  let left = amount;
  return installments.map((installment, index) => {
    const share = index === installments.length - 1 ? left : Math.min(left, installment.balance);
    left -= share;
    return { installment, amount: share, waived: 0 };
  });
}

/**
 * A payment of `amount` on some installments, in place of any that waits on them.
 *   parts    [{installment, amount, waived}] by due date. `reached` are those that it reaches
 *   short    what the last one reached still lacks, which `shortfall` keeps or waives
 *   before, without, waiting, approved   the ledgers now, and in each state of the payment
 */
export function planPayment(ledgers, { id = 'new', installmentIds, amount, paidOn, shortfall }) {
  const named = new Set(installmentIds);
  const parts = shareOut(
    installmentsOf(ledgers).filter((installment) => named.has(installment.id)),
    amount,
  );
  // A write-off has no money, and still reaches its one installment.
  const reached = parts.filter((part, index) => index === 0 || part.amount > 0);
  const last = reached.at(-1);
  const lastIn = (state) => installmentsOf(state).find((row) => row.id === last.installment.id);

  const without = keepingPayments(
    ledgers,
    ({ status, installmentId }) => status !== 'under_review' || !named.has(installmentId),
  );
  const waiting = withParts(without, reached, { id, paidOn, status: 'under_review' });
  // One that is due after a termination is cancelled by the decision, so it lacks nothing.
  const isLet = lastIn(without).status !== 'cancelled';
  const short = isLet ? Math.max(0, lastIn(waiting).balance - last.amount) : 0;
  if (shortfall === 'waive') last.waived = short;
  const approved = withParts(without, reached, { id, paidOn, status: 'approved' });
  return { parts, reached, short, before: ledgers, without, waiting, approved };
}

const credited = ({ payments, inflows = [] }) =>
  sumOf(
    [...payments.filter(({ status }) => status === 'approved'), ...inflows],
    ({ amount, waived = 0 }) => amount + waived,
  );

const creditBeforeOutflows = (ledger) => settle({ ...ledger, outflows: [] }).totals.credit;

/**
 * Whether a change takes away credit that was already refunded or moved: by undoing money that
 * came in, or a waiver or termination that freed it. A new charge is simply owed.
 */
export function takesSpentCredit(before, after) {
  const spent = sumOf(after.outflows ?? [], ({ amount }) => amount);
  if (spent === 0) return false;
  if (settle(after).overdrawn > 0) return true;
  const undoes = after.terminatedOn !== before.terminatedOn || credited(after) < credited(before);
  return undoes && creditBeforeOutflows(after) < Math.min(spent, creditBeforeOutflows(before));
}
