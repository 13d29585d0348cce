// The installments that a payment names, and the payment as both of its parties read it.
import { groupedBy } from '../../../../rules/grouping.js';
import { oldestFirst } from '../../../../rules/ledger.js';
import { sumOf } from '../../../../rules/money.js';
import { unitOf } from '../common/access.js';
import { readerOfMany } from './ledger.js';

const LINE_COLUMNS = [
  'part.amount as partAmount',
  'part.dueAmount as partDue',
  'part.waived as partWaived',
  'installments.seq',
  'installments.dueDate',
  'installments.label',
  'installments.periodStart',
  'installments.periodEnd',
  'installments.amount as installmentAmount',
  'installments.balance',
  'installments.status as installmentStatus',
];

/** For a query of payments with their parties. Most name one installment, and need no second query. */
export const withFirstLine = (payments) =>
  payments
    .innerJoin('installments', 'installments.id', 'confirmations.installmentId')
    .innerJoin('paymentParts as part', (join) =>
      join
        .onRef('part.installmentId', '=', 'confirmations.installmentId')
        .onRef('part.confirmationId', '=', 'confirmations.id'),
    )
    .select(LINE_COLUMNS)
    .select(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('paymentParts as other')
            .select('other.id')
            .whereRef('other.confirmationId', '=', 'confirmations.id')
            .whereRef('other.id', '!=', 'part.id'),
        ),
      ).as('hasOneLine'),
    );

const readParts = readerOfMany((db, paymentIds) =>
  db
    .selectFrom('paymentParts as part')
    .innerJoin('installments', 'installments.id', 'part.installmentId')
    .innerJoin('leases', 'leases.id', 'part.leaseId')
    .innerJoin('units', 'units.id', 'leases.unitId')
    .select(LINE_COLUMNS)
    .select([
      'part.confirmationId',
      'part.installmentId',
      'part.leaseId',
      'leases.tenantId as holderId',
      'leases.unitId',
      'units.name as unitName',
      'units.buildingName',
      'units.city',
      'units.type as unitType',
    ])
    .where('part.confirmationId', 'in', paymentIds),
);

/** A payment's leases, its own first. They never change, so this can be read before the lock. */
export async function leaseIdsOf(context, payment) {
  const parts = await readParts(context, [payment.id]);
  return [...new Set([payment.leaseId, ...parts.map(({ leaseId }) => leaseId)])];
}

const presentLine = (part, payment) => ({
  installmentId: part.installmentId,
  leaseId: part.leaseId,
  seq: part.seq,
  dueDate: part.dueDate,
  label: part.label,
  periodStart: part.periodStart,
  periodEnd: part.periodEnd,
  unit: unitOf(part),
  amount: part.partAmount,
  dueAmount: payment.status === 'under_review' ? part.balance : part.partDue,
  waived: payment.status === 'approved' ? part.partWaived : 0,
  installmentAmount: part.installmentAmount,
  balance: part.balance,
  status: part.installmentStatus,
});

/** Makes `(payment) => lines` for these payments. A tenant gets those of the leases still theirs. */
export async function lineReader(context, payments) {
  const { user } = context;
  const ids = payments.filter(({ hasOneLine }) => !hasOneLine).map(({ id }) => id);
  const parts = groupedBy(ids.length > 0 ? await readParts(context, ids) : [], 'confirmationId');
  return (payment) =>
    (payment.hasOneLine ? [payment] : (parts.get(payment.id) ?? []))
      .filter(({ holderId }) => payment.landlordId === user.id || holderId === user.id)
      .sort(oldestFirst)
      .map((part) => presentLine(part, payment));
}

export const presentPayment = (row, lines) => ({
  id: row.id,
  installmentId: row.installmentId,
  leaseId: row.leaseId,
  tenantId: row.tenantId,
  source: row.source,
  amount: row.amount,
  claimedAmount: row.claimedAmount ?? row.amount,
  dueAmount: sumOf(lines, ({ dueAmount }) => dueAmount),
  waived: sumOf(lines, ({ waived }) => waived),
  shortfall: row.shortfall,
  paidOn: row.paidOn,
  claimedPaidOn: row.claimedPaidOn ?? row.paidOn,
  method: row.method,
  reference: row.reference,
  note: row.note,
  receiptPath: row.receiptPath,
  status: row.status,
  rejectReason: row.rejectReason,
  reverseReason: row.reverseReason,
  documentId: row.documentId,
  documentNumber: row.documentNumber,
  lines,
  seenAt: row.seenAt,
  reviewedAt: row.reviewedAt,
  createdAt: row.createdAt,
  updatedAt: row.updatedAt,
});
