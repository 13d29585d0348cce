// The state of a tenant's rent: what was rejected, what waits, what is late and what comes next.
import { groupedBy } from '../../../../rules/grouping.js';
import { compiledOnce } from '../../database/compiled.js';
import { inOrder } from '../../database/paging.js';
import { unitOf, visibleAs } from '../common/access.js';
import { OLDEST_FIRST, presentInstallment, selectInstallments } from '../payments/installments.js';

const toPay = (db, userId) =>
  selectInstallments(db)
    .where(visibleAs('tenant', { id: userId }, 'installments'))
    .where('landlord.deletedAt', 'is', null);

const oldestUnpaid = (db, userId) =>
  inOrder(toPay(db, userId), OLDEST_FIRST).where('installments.status', '=', 'unpaid').limit(1);

const readOldest = compiledOnce((db, { userId }) => oldestUnpaid(db, userId));

const readUpcoming = compiledOnce((db, { userId, today }) =>
  oldestUnpaid(db, userId).where('installments.dueDate', '>=', today),
);

/** A condition: a rejection stands while its installment is unpaid and nothing was sent since. */
const rejectionStands = ({ and, eb, exists, not, selectFrom }) =>
  and([
    eb('payment.status', '=', 'rejected'),
    eb('installments.status', '=', 'unpaid'),
    not(
      exists(
        selectFrom('paymentParts as later')
          .select('later.id')
          .whereRef('later.installmentId', '=', 'installments.id')
          .whereRef('later.confirmationId', '>', 'payment.id'),
      ),
    ),
  ]);

const readOpenLines = compiledOnce((db, { userId }) =>
  inOrder(toPay(db, userId), OLDEST_FIRST)
    .innerJoin('paymentParts as part', 'part.installmentId', 'installments.id')
    .innerJoin('confirmations as payment', 'payment.id', 'part.confirmationId')
    .select([
      'payment.id as paymentId',
      'payment.status as paymentStatus',
      'payment.amount as paymentAmount',
      'payment.rejectReason',
      'payment.seenAt',
      'payment.createdAt as sentAt',
    ])
    .where('payment.tenantId', '=', userId)
    .where((eb) => eb.or([eb('payment.status', '=', 'under_review'), rejectionStands(eb)])),
);

const readOverdueNotRejected = compiledOnce((db, { userId, today }) =>
  oldestUnpaid(db, userId)
    .where('installments.dueDate', '<', today)
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('paymentParts as part')
            .innerJoin('confirmations as payment', 'payment.id', 'part.confirmationId')
            .select('part.id')
            .whereRef('part.installmentId', '=', 'installments.id')
            .where('payment.tenantId', '=', userId)
            .where(rejectionStands),
        ),
      ),
    ),
);

const presentOpenPayment = (rows) => ({
  id: rows[0].paymentId,
  status: rows[0].paymentStatus,
  amount: rows[0].paymentAmount,
  rejectReason: rows[0].rejectReason,
  seenAt: rows[0].seenAt,
  createdAt: rows[0].sentAt,
  lines: rows.map((row) => ({
    installmentId: row.id,
    leaseId: row.leaseId,
    seq: row.seq,
    label: row.label,
    periodStart: row.periodStart,
    periodEnd: row.periodEnd,
    unit: unitOf(row),
  })),
});

export async function readTenantHome(context) {
  const values = { userId: context.user.id, today: context.today };
  async function installmentFrom(read) {
    const [row] = await read(context, values);
    return row ? presentInstallment(row, context) : null;
  }
  const lines = await readOpenLines(context, values);
  const payments = [...groupedBy(lines, 'paymentId').values()].map(presentOpenPayment);
  const rejected = payments.filter(({ status }) => status === 'rejected');
  const nextDue = await installmentFrom(readOldest);
  const oldestOverdue = nextDue?.overdue ? nextDue : null;
  return {
    nextDue,
    rejected,
    underReview: payments.filter(({ status }) => status === 'under_review'),
    overdue: rejected.length > 0 ? await installmentFrom(readOverdueNotRejected) : oldestOverdue,
    upcoming: oldestOverdue ? await installmentFrom(readUpcoming) : nextDue,
  };
}
