// States that follow from today's date at the time of reading.
import { addDays, daysBetween, earlierOf, laterOf } from './dates.js';
import { lastDayLet, termEnd, termMonths } from './schedule.js';

export const ENDING_SOON_DAYS = 60;

/** A termination dated later is notice: the lease runs until then. */
export function leaseStatus({ startDate, endDate, terminatedOn }, today) {
  if (terminatedOn && terminatedOn <= today) return 'terminated';
  if (today < startDate) return 'pending';
  return today > endDate ? 'ended' : 'active';
}

export const daysUntil = (date, today) => Math.max(0, daysBetween(today, date));

export const lastDayOf = ({ endDate, terminatedOn }) => earlierOf(endDate, terminatedOn ?? endDate);

export function leaseStanding(lease, today) {
  const status = leaseStatus(lease, today);
  const daysLeft = daysUntil(lastDayOf(lease), laterOf(today, lease.startDate));
  return { status, daysLeft, endsSoon: status === 'active' && daysLeft <= ENDING_SOON_DAYS };
}

const lastDayHeld = (lease) => earlierOf(lastDayOf(lease), lastDayLet(lease));

/** The first day on which the unit's next lease can start. */
const freeFrom = (lease) => addDays(lastDayHeld(lease), 1);

/** The dates of a lease's renewal: as long as it, and from the first day that the unit is free. */
export function renewalTerm(lease) {
  const startDate = freeFrom(lease);
  const months = termMonths(lease.startDate, lease.endDate);
  const daysOver = daysBetween(termEnd(lease.startDate, months), lease.endDate);
  return {
    startDate,
    endDate: laterOf(addDays(termEnd(startDate, months), daysOver), termEnd(startDate, 1)),
  };
}

/** Whether two leases would hold a unit on the same day. One terminated before it began holds none. */
export function leasesOverlap(first, second) {
  const sharedEnd = earlierOf(lastDayHeld(first), lastDayHeld(second));
  return first.startDate <= sharedEnd && second.startDate <= sharedEnd;
}

export const isOverdue = ({ status, dueDate }, today) => status === 'unpaid' && dueDate < today;

export const offerStatus = ({ status, validUntil }, today) =>
  (status === 'draft' || status === 'sent') && validUntil < today ? 'expired' : status;
