// Who owes a landlord what. A lease is listed at its oldest overdue installment, so that a page is
// read in order from the installments' index, and only its own leases are summed.
import { daysBetween } from '../../../../rules/dates.js';
import { unindexed } from '../../database/filters.js';
import { page } from '../../database/paging.js';
import { partiesOf, selectWithParties } from '../common/access.js';
import { visibleMatching } from '../common/lease-search.js';
import { OLDEST_FIRST } from '../payments/installments.js';

const overdueOn =
  (today, table = 'installments') =>
  (eb) =>
    eb.and([eb(`${table}.status`, '=', 'unpaid'), eb(`${table}.dueDate`, '<', today)]);

function oldestOfEachLease({ db, today }) {
  const ofLease = db
    .selectFrom('installments as sibling')
    .whereRef('sibling.leaseId', '=', 'installments.leaseId')
    .where((eb) => unindexed(overdueOn(today, 'sibling')(eb)));
  const older = ofLease
    .select('sibling.id')
    .where(({ eb, refTuple }) =>
      eb(
        refTuple('sibling.dueDate', 'sibling.id'),
        '<',
        refTuple('installments.dueDate', 'installments.id'),
      ),
    );
  return selectWithParties(db, 'installments')
    .select(['leases.shownTenantId', 'leases.declinedAt'])
    .select([
      ofLease.select(({ fn }) => fn.sum('sibling.balance').as('sum')).as('overdueAmount'),
      ofLease.select(({ fn }) => fn.countAll().as('count')).as('overdueCount'),
    ])
    .where(({ exists, not }) => not(exists(older)));
}

const presentArrears = (row, { user, today }) => ({
  leaseId: row.leaseId,
  amount: row.overdueAmount,
  count: row.overdueCount,
  oldestDueDate: row.dueDate,
  daysLate: daysBetween(row.dueDate, today),
  tenantId: row.shownTenantId,
  declinedAt: row.declinedAt,
  ...partiesOf(row, user),
});

export async function listArrears(context, { q, ...paging }) {
  const { db, today } = context;
  const held = await visibleMatching(context, { role: 'landlord', table: 'installments', q });
  const late = (query) => query.where(held).where(overdueOn(today));
  const { items, nextCursor } = await page(late(oldestOfEachLease(context)), OLDEST_FIRST, paging);
  const { total } = await late(db.selectFrom('installments'))
    .select(({ fn }) => fn.sum('installments.balance').as('total'))
    .executeTakeFirst();
  return { items: items.map((row) => presentArrears(row, context)), total: total ?? 0, nextCursor };
}
