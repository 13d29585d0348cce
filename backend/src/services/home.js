import { countOf } from '../database/filters.js';
import { page } from '../database/paging.js';
import { installmentsHeld, OLDEST_FIRST, presentInstallment } from './installments.js';
import { unreadOf } from './notifications.js';
import { heldAs } from './parties.js';
import { UNFINISHED } from './requests.js';

async function nextDueOf(context) {
  const unpaid = installmentsHeld(context, 'tenant').where('installments.status', '=', 'unpaid');
  const {
    items: [oldest],
  } = await page(unpaid, OLDEST_FIRST, { limit: 1 });
  return oldest ? presentInstallment(oldest, context) : null;
}

export async function readHome(context, { as: role = context.user.activeRole }) {
  const { db, user, today } = context;
  // Without the join, a landlord's figures are read from indexes alone.
  const held = (table) => {
    const rows = db.selectFrom(table);
    const joined =
      role === 'tenant' && table !== 'leases'
        ? rows.innerJoin('leases', 'leases.id', `${table}.leaseId`)
        : rows;
    return joined.where(heldAs(role, user, table));
  };
  const figures = await held('installments')
    .where('installments.status', '=', 'unpaid')
    .where('installments.dueDate', '<', today)
    .select(({ fn }) => [
      fn.countAll().as('overdueCount'),
      fn.sum('installments.balance').as('overdueAmount'),
      countOf(held('confirmations').where('confirmations.status', '=', 'under_review')).as(
        'pendingReviews',
      ),
      countOf(held('requests').where('requests.status', 'in', UNFINISHED)).as('openRequests'),
      countOf(held('leases')).as('leaseCount'),
      countOf(unreadOf(db, user)).as('unread'),
    ])
    .executeTakeFirst();
  return {
    ...figures,
    as: role,
    today,
    overdueAmount: figures.overdueAmount ?? 0,
    nextDue: role === 'tenant' ? await nextDueOf(context) : null,
  };
}
