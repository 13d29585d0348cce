// Who owes a landlord what. A page is read in order from an index, and only its leases are summed.
import { daysBetween } from '../../../../rules/dates.js';
import { countOf } from '../../database/filters.js';
import { page } from '../../database/paging.js';
import { partiesOf, withParties } from '../common/access.js';
import { visibleMatching } from '../common/lease-search.js';

const MOST_OVERDUE_FIRST = { by: ['leases.oldestUnpaidOn', 'leases.id'], direction: 'asc' };

const balanceOf = (installments) => installments.select(({ fn }) => fn.sum('balance').as('total'));

const presentArrears = (row, { user, today }) => ({
  leaseId: row.id,
  amount: row.overdueAmount,
  count: row.overdueCount,
  oldestDueDate: row.oldestUnpaidOn,
  daysLate: daysBetween(row.oldestUnpaidOn, today),
  tenantId: row.shownTenantId,
  declinedAt: row.declinedAt,
  ...partiesOf(row, user),
});

export async function listArrears(context, { q, ...paging }) {
  const { db, user, today } = context;
  const leases = db
    .selectFrom('leases')
    .where(await visibleMatching(context, { role: 'landlord', table: 'leases', q }))
    .where('leases.oldestUnpaidOn', '<', today);
  const overdue = db
    .selectFrom('installments')
    .where('status', '=', 'unpaid')
    .where('dueDate', '<', today);
  const ofLease = overdue.whereRef('leaseId', '=', 'leases.id');

  const rows = withParties(leases)
    .select(['leases.id', 'leases.landlordId', 'leases.oldestUnpaidOn'])
    .select(['leases.shownTenantId', 'leases.declinedAt'])
    .select([balanceOf(ofLease).as('overdueAmount'), countOf(ofLease).as('overdueCount')]);
  const { items, nextCursor } = await page(rows, MOST_OVERDUE_FIRST, paging);

  // With no search, the total is read from the installments' index alone.
  const sum = q
    ? leases.select(({ fn }) => fn.sum(balanceOf(ofLease)).as('total'))
    : balanceOf(overdue.where('landlordId', '=', user.id));
  const { total } = await sum.executeTakeFirst();
  return { items: items.map((row) => presentArrears(row, context)), total: total ?? 0, nextCursor };
}
