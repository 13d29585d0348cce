// States that follow from today's date at the time of reading.
import { daysBetween, earlierOf } from './dates.js';

const ENDING_SOON_DAYS = 60;

export function leaseStatus({ startDate, endDate, terminatedOn }, today) {
  if (terminatedOn) return 'terminated';
  if (today < startDate) return 'pending';
  return today > endDate ? 'ended' : 'active';
}

export const daysUntil = (date, today) => Math.max(0, daysBetween(today, date));

export function leaseStanding(lease, today) {
  const status = leaseStatus(lease, today);
  const daysLeft = status === 'terminated' ? 0 : daysUntil(lease.endDate, today);
  return { status, daysLeft, endsSoon: status === 'active' && daysLeft <= ENDING_SOON_DAYS };
}

const lastDayHeld = ({ endDate, terminatedOn }) => earlierOf(endDate, terminatedOn ?? endDate);

/** Whether two leases would hold a unit on the same day. One terminated before it began holds none. */
export function leasesOverlap(first, second) {
  const sharedEnd = earlierOf(lastDayHeld(first), lastDayHeld(second));
  return first.startDate <= sharedEnd && second.startDate <= sharedEnd;
}

export const isOverdue = ({ status, dueDate }, today) => status === 'unpaid' && dueDate < today;

export const offerStatus = ({ status, validUntil }, today) =>
  (status === 'draft' || status === 'sent') && validUntil < today ? 'expired' : status;
