import { daysBetween } from '../../../../rules/dates.js';
import { isOverdue } from '../../../../rules/status.js';
import { filtered } from '../../database/filters.js';
import { mapPage, page } from '../../database/paging.js';
import { visibleMatching } from '../common/lease-search.js';
import { presentLease } from '../common/lease-view.js';
import { loadLedger } from './ledger.js';
import { addParties, findLease, selectWithParties, visibleFinder } from '../common/access.js';
import { attemptsOn, timelineOf } from './timeline.js';

export const OLDEST_FIRST = { by: ['installments.dueDate', 'installments.id'], direction: 'asc' };

/** `lease` is any row that has the lease's parties. */
export function presentInstallment(row, { user, today }, lease = row) {
  addParties(row, user, lease);
  row.overdue = isOverdue(row, today);
  row.daysLate = row.overdue ? daysBetween(row.dueDate, today) : 0;
  row.payable = row.status === 'unpaid' && !lease.landlordGoneAt;
  return row;
}

export const selectInstallments = (db) =>
  selectWithParties(db, 'installments').where('installments.retiredAt', 'is', null);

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
    selectInstallments(context.db).where(
      await visibleMatching(context, { role: as, table: 'installments', q }),
    ),
    ['installments.status', '=', overdue || payable ? 'unpaid' : status],
    ['installments.dueDate', '<', overdue ? context.today : null],
  );
  if (payable) query = query.where('landlord.deletedAt', 'is', null).where(overdueOrNext(context));
  return mapPage(await page(query, OLDEST_FIRST, paging), (row) =>
    presentInstallment(row, context),
  );
}

const findInstallment = visibleFinder('installments', (db) =>
  selectWithParties(db, 'installments'),
);

export async function readInstallment(context, id) {
  const installment = await findInstallment(context, id);
  const attempts = await attemptsOn(context, id);
  return { ...presentInstallment(installment, context), timeline: timelineOf(attempts), attempts };
}
