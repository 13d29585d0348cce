// A notice that asks for something leaves the bell once that is done or withdrawn.
import { compiledOnce } from '../../database/compiled.js';
import { unindexed } from '../../database/filters.js';

const markRead = (db, now, leaseId) =>
  db
    .updateTable('notifications')
    .set({ readAt: now, updatedAt: now })
    .where('leaseId', '=', leaseId)
    .where((eb) => unindexed(eb('readAt', 'is', null)));

/** For each event that asks for money or a decision, a query that has rows while it still does. */
function stillAsking(db, today) {
  const installments = db.selectFrom('installments').select('installments.id');
  const unpaid = installments.where('installments.status', '=', 'unpaid');
  const itsOwn = unpaid.whereRef('installments.id', '=', 'notifications.targetId');
  const payment = db
    .selectFrom('confirmations')
    .whereRef('confirmations.id', '=', 'notifications.targetId');
  return {
    payment_submitted: payment
      .select('confirmations.id')
      .where('confirmations.status', '=', 'under_review'),
    payment_rejected: unpaid.where(
      'installments.id',
      '=',
      payment.select('confirmations.installmentId'),
    ),
    due_soon: itsOwn,
    overdue: itsOwn,
    overdue_several: unpaid
      .whereRef('installments.leaseId', '=', 'notifications.leaseId')
      .where('installments.dueDate', '<', today),
  };
}

const markSettled = compiledOnce((db, { leaseId, now, today }) =>
  markRead(db, now, leaseId).where(({ and, eb, exists, not, or }) =>
    or(
      Object.entries(stillAsking(db, today)).map(([event, rows]) =>
        and([eb('event', '=', event), not(exists(rows))]),
      ),
    ),
  ),
);

/** Call once a lease's payments and balances are stored. */
export const markAnswered = (context, leaseId) =>
  markSettled(context, { leaseId, now: context.now, today: context.today });

/** A request's move answers the notices of its earlier statuses. Its comments stay unread. */
export const markRequestAnswered = ({ db, now }, request) =>
  markRead(db, now, request.leaseId)
    .where('targetId', '=', request.id)
    .where('event', '!=', 'request_commented')
    .execute();
