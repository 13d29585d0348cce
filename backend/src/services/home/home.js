import { ROLES } from '../../../../rules/enums.js';
import { compiledOnce } from '../../database/compiled.js';
import { countOf } from '../../database/filters.js';
import { inOrder } from '../../database/paging.js';
import { OLDEST_FIRST, presentInstallment, selectInstallments } from '../payments/installments.js';
import { unreadOf } from '../notices/notifications.js';
import { visibleAs } from '../common/access.js';
import { UNFINISHED } from '../requests/requests.js';

const readOldestUnpaid = compiledOnce((db, { userId }) =>
  inOrder(selectInstallments(db), OLDEST_FIRST)
    .where(visibleAs('tenant', { id: userId }, 'installments'))
    .where('installments.status', '=', 'unpaid')
    .limit(1),
);

const figuresReader = (role) =>
  compiledOnce((db, { userId, today }) => {
    const user = { id: userId };
    // Without the join, a landlord's figures are read from indexes alone.
    const held = (table) => {
      const rows = db.selectFrom(table);
      const joined =
        role === 'tenant' && table !== 'leases'
          ? rows.innerJoin('leases', 'leases.id', `${table}.leaseId`)
          : rows;
      return joined.where(visibleAs(role, user, table));
    };
    return held('installments')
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
      ]);
  });

const readFigures = Object.fromEntries(ROLES.map((role) => [role, figuresReader(role)]));

export async function readHome(context, { as: role = context.user.activeRole }) {
  const { user, today } = context;
  const [figures] = await readFigures[role](context, { userId: user.id, today });
  const [oldest] = role === 'tenant' ? await readOldestUnpaid(context, { userId: user.id }) : [];
  return {
    ...figures,
    as: role,
    today,
    overdueAmount: figures.overdueAmount ?? 0,
    nextDue: oldest ? presentInstallment(oldest, context) : null,
  };
}
