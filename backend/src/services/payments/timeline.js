// An installment's history is read off its payments, so it can't disagree with them.
import { compiledOnce } from '../../database/compiled.js';
import { unindexed } from '../../database/filters.js';
import { visibleTo } from '../common/access.js';

const selectPaymentsOn = (db, installmentIds, userId) =>
  db
    .selectFrom('confirmations')
    .innerJoin('leases', 'leases.id', 'confirmations.leaseId')
    .leftJoin('documents', 'documents.confirmationId', 'confirmations.id')
    .selectAll('confirmations')
    .select(['documents.id as documentId', 'documents.number as documentNumber'])
    .where(
      'confirmations.id',
      'in',
      db
        .selectFrom('paymentParts')
        .select('paymentParts.confirmationId')
        .where('paymentParts.installmentId', 'in', installmentIds),
    )
    .where((eb) => unindexed(visibleTo({ id: userId }, 'confirmations')(eb)))
    .orderBy('confirmations.id');

const readPaymentsOnOne = compiledOnce((db, { id, userId }) => selectPaymentsOn(db, [id], userId));

/** Every payment that names one of these installments and that the caller may see, oldest first. */
export const paymentsOn = (context, ids) =>
  ids.length === 1
    ? readPaymentsOnOne(context, { id: ids[0], userId: context.user.id })
    : selectPaymentsOn(context.db, ids, context.user.id).execute();

export function openingEvent({ source, amount }) {
  if (source === 'tenant') return 'submitted';
  return amount === 0 ? 'written_off' : 'recorded';
}

function eventsOf(payment) {
  const { source, status, amount, paidOn, waived, seenAt, reviewedAt } = payment;
  const claimedAmount = payment.claimedAmount ?? amount;
  const claimedPaidOn = payment.claimedPaidOn ?? paidOn;
  const event = (name, at, details) => ({
    event: name,
    at,
    confirmationId: payment.id,
    amount,
    paidOn,
    claimedAmount,
    claimedPaidOn,
    waived: 0,
    reason: null,
    ...details,
  });
  const asClaimed = { amount: claimedAmount, paidOn: claimedPaidOn };
  const opening = source === 'tenant' ? asClaimed : { waived, reason: payment.note };
  const events = [event(openingEvent(payment), payment.createdAt, opening)];
  if (seenAt) events.push(event('seen', seenAt, asClaimed));
  if (status === 'rejected')
    events.push(event('rejected', reviewedAt, { reason: payment.rejectReason }));
  else if (source === 'tenant' && reviewedAt)
    events.push(event('approved', reviewedAt, { waived }));
  // Nothing changes a payment after either of these.
  if (status === 'withdrawn' || status === 'reversed')
    events.push(event(status, payment.updatedAt, { reason: payment.reverseReason }));
  return events;
}

export const timelineOf = (payments) =>
  payments.flatMap(eventsOf).sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
