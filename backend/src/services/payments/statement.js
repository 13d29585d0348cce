// A lease's account: every amount due, paid, waived, reversed, refunded and moved, by date.
import { laterOf, todayInRiyadh } from '../../../../rules/dates.js';
import { groupedBy } from '../../../../rules/grouping.js';
import { oldestFirst, settle } from '../../../../rules/ledger.js';
import { sumOf } from '../../../../rules/money.js';
import { partyOf } from '../common/access.js';
import { action } from '../common/context.js';
import { presentLease } from '../common/lease-view.js';
import { lockLease } from '../common/locks.js';
import { outflowsOf } from './credit-view.js';
import { depositReturned } from './deposit.js';
import { loadLedger } from './ledger.js';

const NO_DETAILS = {
  debit: 0,
  credit: 0,
  installments: [],
  method: null,
  reference: null,
  documentNumber: null,
  documentId: null,
  otherUnit: null,
  confirmationId: null,
  installmentId: null,
};

/** `at` orders the lines of one day. What falls due has none, and comes first. */
const lineOf = (date, kind, details, at = '') => ({ date, kind, at, ...NO_DETAILS, ...details });

const nameOf = ({ seq, label, periodStart, periodEnd }) => ({ seq, label, periodStart, periodEnd });

/** Each payment that counts, counted or waits on the lease, with its share there. */
async function paymentsOf({ db, user }, lease) {
  const parts = await db
    .selectFrom('paymentParts as part')
    .innerJoin('confirmations as payment', 'payment.id', 'part.confirmationId')
    .innerJoin('installments', 'installments.id', 'part.installmentId')
    .innerJoin('leases as first', 'first.id', 'payment.leaseId')
    .leftJoin('documents', 'documents.confirmationId', 'payment.id')
    .select(['payment.id', 'payment.status', 'payment.paidOn', 'payment.method'])
    .select(['payment.reference', 'payment.tenantId', 'payment.reviewedAt', 'payment.updatedAt'])
    .select(['part.amount', 'first.tenantId as holderId', 'documents.id as documentId'])
    .select(['documents.number as documentNumber', 'installments.seq', 'installments.dueDate'])
    .select(['installments.label', 'installments.periodStart', 'installments.periodEnd'])
    .where('part.leaseId', '=', lease.id)
    .where('payment.status', 'in', ['under_review', 'approved', 'reversed'])
    .where(({ eb, or }) => or([eb('part.amount', '>', 0), eb('part.waived', '>', 0)]))
    .orderBy('payment.id')
    .execute();
  const mayOpen = ({ holderId, tenantId }) =>
    partyOf(lease, user) === 'landlord' ||
    (holderId === user.id && (tenantId ?? user.id) === user.id);

  return [...groupedBy(parts, 'id')].map(([id, shares]) => {
    const [payment] = shares;
    const { method, reference, documentId, documentNumber } = payment;
    return {
      ...payment,
      amount: sumOf(shares, ({ amount }) => amount),
      details: {
        method,
        installments: shares.sort(oldestFirst).map(nameOf),
        ...(mayOpen(payment) && { confirmationId: id, reference, documentId, documentNumber }),
      },
    };
  });
}

function paymentLines(payment, fills) {
  const { status, amount, paidOn, reviewedAt, updatedAt, details } = payment;
  if (status === 'reversed') {
    if (amount === 0) return [];
    return [
      lineOf(paidOn, 'payment', { ...details, credit: amount }, reviewedAt),
      lineOf(todayInRiyadh(updatedAt), 'reversal', { ...details, debit: amount }, updatedAt),
    ];
  }
  const filled = (kind) => fills.filter((fill) => fill.kind === kind);
  const names = (kind) => filled(kind).map(({ installment }) => nameOf(installment));
  const waived = sumOf(filled('waiver'), (fill) => fill.amount);
  const waiver = { confirmationId: details.confirmationId ?? null, installments: names('waiver') };
  return [
    lineOf(
      paidOn,
      'payment',
      { ...details, installments: names('payment'), credit: amount },
      reviewedAt,
    ),
    lineOf(paidOn, 'waiver', { ...waiver, credit: waived }, reviewedAt),
  ].filter(({ credit }) => credit > 0);
}

function outflowLines(outflow, lease, fills) {
  const { kind, amount, paidOn, createdAt, reversedAt } = outflow;
  const { method, documentId, documentNumber, otherUnit } = outflow;
  const details = { method, documentId, documentNumber, otherUnit };
  const cameIn = outflow.toLeaseId === lease.id;
  const [side, otherSide] = cameIn ? ['credit', 'debit'] : ['debit', 'credit'];
  const installments = fills.map(({ installment }) => nameOf(installment));
  const name = kind === 'refund' ? kind : `move_${cameIn ? 'in' : 'out'}`;
  const made = lineOf(paidOn, name, { ...details, installments, [side]: amount }, createdAt);
  if (!reversedAt) return [made];
  const date = laterOf(paidOn, todayInRiyadh(reversedAt));
  return [made, lineOf(date, `${kind}_reversal`, { ...details, [otherSide]: amount }, reversedAt)];
}

function withBalances(lines) {
  const order = ({ date, at }) => `${date} ${at}`;
  let balance = 0;
  return [...lines]
    .sort(
      (first, second) =>
        Number(order(first) > order(second)) - Number(order(first) < order(second)),
    )
    .map((line) => ({ ...line, balance: (balance += line.debit - line.credit) }));
}

/** Read under the lease's lock, so that a payment made meanwhile is wholly in it or wholly out. */
export const readStatement = action(async (context, leaseId) => {
  const { today } = context;
  const lease = await lockLease(context, leaseId);
  const { installments } = settle(await loadLedger(context, lease));
  const payments = await paymentsOf(context, lease);
  const outflows = await outflowsOf(context, lease);
  const fills = groupedBy(
    installments.flatMap((installment) =>
      installment.filledBy.map((fill) => ({ ...fill, installment })),
    ),
    'id',
  );
  const fillsOf = (id) => fills.get(id) ?? [];

  const lines = withBalances([
    ...installments
      .filter(({ status, dueDate }) => status !== 'cancelled' && dueDate <= today)
      .map((row) =>
        lineOf(row.dueDate, 'due', {
          debit: row.amount,
          installments: [nameOf(row)],
          installmentId: row.id,
        }),
      ),
    ...payments
      .filter(({ status }) => status !== 'under_review')
      .flatMap((payment) => paymentLines(payment, fillsOf(payment.id))),
    ...outflows
      .filter(({ kind }) => kind !== 'deposit_return')
      .flatMap((outflow) => outflowLines(outflow, lease, fillsOf(outflow.id))),
  ]);
  return {
    lease: presentLease(lease, context),
    today,
    lines,
    balance: lines.at(-1)?.balance ?? 0,
    totals: {
      debit: sumOf(lines, ({ debit }) => debit),
      credit: sumOf(lines, ({ credit }) => credit),
    },
    waiting: payments
      .filter(({ status }) => status === 'under_review')
      .map(({ paidOn, amount, details }) => ({ ...NO_DETAILS, ...details, date: paidOn, amount })),
    deposit: { amount: lease.deposit, returned: await depositReturned(context, lease) },
  };
});
