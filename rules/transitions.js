// Who may move a record to which status, and from which.
import { DAY } from './dates.js';

export const REOPEN_DAYS = 7;

export const CONFIRMATION_MOVES = {
  approved: { by: 'landlord', from: 'under_review' },
  rejected: { by: 'landlord', from: 'under_review' },
  withdrawn: { by: 'tenant', from: 'under_review' },
  reversed: { by: 'landlord', from: 'approved' },
};

export const REQUEST_MOVES = {
  in_progress: { by: 'landlord', from: 'open' },
  resolved: { by: 'landlord', from: 'in_progress' },
  closed: { by: 'tenant', from: 'resolved' },
  open: { by: 'tenant', from: 'resolved' },
  cancelled: { by: 'tenant', from: 'open' },
};

/** The requests that Home counts as open. */
export const UNFINISHED = ['open', 'in_progress'];

export const OFFER_MOVES = {
  sent: { by: 'landlord', from: 'draft' },
  accepted: { by: 'landlord', from: 'sent' },
  declined: { by: 'landlord', from: 'sent' },
};

/** The statuses that a party can move a record to now. */
export const movesFrom = (moves, status, party) =>
  Object.keys(moves).filter((to) => moves[to].by === party && moves[to].from === status);

export const canStillReopen = (resolvedAt, now) =>
  Date.parse(now) - Date.parse(resolvedAt) <= REOPEN_DAYS * DAY;
