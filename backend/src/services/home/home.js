// Home is read at every start and after every write, so each of its queries is built only once.
import { ROLES } from '../../../../rules/enums.js';
import { UNFINISHED } from '../../../../rules/transitions.js';
import { compiledOnce } from '../../database/compiled.js';
import { countOf } from '../../database/filters.js';
import { visibleAs } from '../common/access.js';
import { unreadOf } from '../notices/notifications.js';
import { readLandlordHome } from './landlord-home.js';
import { readTenantHome } from './tenant-home.js';

/** The rows of a table that count on a person's Home. */
function counted(db, role, user, table) {
  const rows = db.selectFrom(table).where(visibleAs(role, user, table));
  // Without joins, a landlord's figures are read from indexes alone.
  if (role === 'landlord') return rows;
  return (table === 'leases' ? rows : rows.innerJoin('leases', 'leases.id', `${table}.leaseId`))
    .innerJoin('users as landlord', 'landlord.id', 'leases.landlordId')
    .where('landlord.deletedAt', 'is', null);
}

const figuresReader = (role) =>
  compiledOnce((db, { userId, today }) => {
    const user = { id: userId };
    const held = (table) => counted(db, role, user, table);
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

const readOwnPart = { tenant: readTenantHome, landlord: readLandlordHome };

export async function readHome(context, { as: role = context.user.activeRole }) {
  const { user, today } = context;
  const [figures] = await readFigures[role](context, { userId: user.id, today });
  return {
    ...figures,
    as: role,
    today,
    overdueAmount: figures.overdueAmount ?? 0,
    nextDue: null,
    ...(await readOwnPart[role](context)),
  };
}
