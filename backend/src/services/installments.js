import { daysBetween } from '../../../rules/dates.js';
import { isOverdue } from '../../../rules/status.js';
import { filtered } from '../database/filters.js';
import { mapPage, page } from '../database/paging.js';
import { presentLease } from './leases.js';
import { loadLedger } from './ledger.js';
import {
  findLease,
  findVisible,
  heldAs,
  presentParties,
  searchedByLease,
  selectWithParties,
} from './parties.js';
import { attemptsOn, timelineOf } from './timeline.js';

export const OLDEST_FIRST = { by: ['installments.dueDate', 'installments.id'], direction: 'asc' };

/** Fills in the row itself, which is quicker than a copy. `lease` is any row that has the lease's parties. */
export function presentInstallment(installment, { user, today }, lease = installment) {
  const overdue = isOverdue(installment, today);
  return Object.assign(installment, presentParties(lease, user), {
    overdue,
    daysLate: overdue ? daysBetween(installment.dueDate, today) : 0,
    payable: installment.status === 'unpaid' && !lease.landlordGoneAt,
  });
}

export const installmentsHeld = ({ db, user }, role) =>
  selectWithParties(db, 'installments')
    .where(heldAs(role, user, 'installments'))
    .where('installments.retiredAt', 'is', null);

/** The whole schedule, with the payments from which the app can preview an action. */
async function readSchedule(context, leaseId, overdue) {
  const lease = await findLease(context, leaseId);
  const { installments, payments } = await loadLedger(context, lease);
  const items = installments.map((installment) => presentInstallment(installment, context, lease));
  return {
    items: overdue ? items.filter((item) => item.overdue) : items,
    nextCursor: null,
    lease: presentLease(lease, context),
    payments,
  };
}

/** A condition: no earlier installment of the lease is both unpaid and still to come. */
const overdueOrNext =
  ({ db, today }) =>
  ({ not, exists }) =>
    not(
      exists(
        db
          .selectFrom('installments as earlier')
          .select('earlier.id')
          .whereRef('earlier.leaseId', '=', 'installments.leaseId')
          .whereRef('earlier.seq', '<', 'installments.seq')
          .where('earlier.status', '=', 'unpaid')
          .where('earlier.dueDate', '>=', today),
      ),
    );

export async function listInstallments(
  context,
  { leaseId, as = context.user.activeRole, overdue, payable, status, q, ...paging },
) {
  if (leaseId) return readSchedule(context, leaseId, overdue);
  let query = filtered(
    installmentsHeld(context, as),
    ['installments.status', '=', overdue || payable ? 'unpaid' : status],
    ['installments.dueDate', '<', overdue ? context.today : null],
  );
  if (payable) query = query.where('landlord.deletedAt', 'is', null).where(overdueOrNext(context));
  query = searchedByLease(context, query, { role: as, column: 'installments.leaseId', q });
  return mapPage(await page(query, OLDEST_FIRST, paging), (row) =>
    presentInstallment(row, context),
  );
}

export async function readInstallment(context, id) {
  const installment = await findVisible(
    selectWithParties(context.db, 'installments'),
    context.user,
    'installments',
    id,
  );
  const attempts = await attemptsOn(context, id);
  return { ...presentInstallment(installment, context), timeline: timelineOf(attempts), attempts };
}
