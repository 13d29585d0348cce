// An installment's history is read off its confirmations, so it can't disagree with them.
import { compiledOnce } from '../../database/compiled.js';
import { visibleTo } from '../common/access.js';

const readAttempts = compiledOnce((db, { installmentId, userId }) =>
  db
    .selectFrom('confirmations')
    .innerJoin('leases', 'leases.id', 'confirmations.leaseId')
    .leftJoin('documents', 'documents.confirmationId', 'confirmations.id')
    .selectAll('confirmations')
    .select(['documents.id as documentId', 'documents.number as documentNumber'])
    .where('confirmations.installmentId', '=', installmentId)
    .where(visibleTo({ id: userId }, 'confirmations'))
    .orderBy('confirmations.id'),
);

export const attemptsOn = (context, installmentId) =>
  readAttempts(context, { installmentId, userId: context.user.id });

export function openingEvent({ source, amount }) {
  if (source === 'tenant') return 'submitted';
  return amount === 0 ? 'written_off' : 'recorded';
}

function eventsOf(attempt) {
  const {
    id: confirmationId,
    source,
    status,
    amount,
    waived,
    createdAt,
    reviewedAt,
    updatedAt,
  } = attempt;
  const event = (name, at, details) => ({
    event: name,
    at,
    confirmationId,
    amount,
    waived: 0,
    reason: null,
    ...details,
  });
  const events = [
    event(
      openingEvent(attempt),
      createdAt,
      source === 'tenant' ? {} : { waived, reason: attempt.note },
    ),
  ];
  if (status === 'rejected')
    events.push(event('rejected', reviewedAt, { reason: attempt.rejectReason }));
  else if (source === 'tenant' && reviewedAt)
    events.push(event('approved', reviewedAt, { waived }));
  // Nothing changes a confirmation after either of these.
  if (status === 'withdrawn' || status === 'reversed')
    events.push(event(status, updatedAt, { reason: attempt.reverseReason }));
  return events;
}

export const timelineOf = (attempts) =>
  attempts.flatMap(eventsOf).sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
