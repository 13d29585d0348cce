// Reading leases.
import { addDays } from '../../../../rules/dates.js';
import { ENDING_SOON_DAYS, leaseStanding } from '../../../../rules/status.js';
import { mapPage, page } from '../../database/paging.js';
import { visibleMatching } from './lease-search.js';
import { addParties, findLease, selectLeases } from './access.js';

/** A condition: leases that are pending or active on a day. */
export const leasesLiveOn =
  (day, table = 'leases') =>
  (eb) =>
    eb.and([
      eb.or([eb(`${table}.terminatedOn`, 'is', null), eb(`${table}.terminatedOn`, '>', day)]),
      eb(`${table}.endDate`, '>=', day),
    ]);

/** A condition: leases that are active on a day. */
export const leasesRunningOn = (day) => (eb) =>
  eb.and([leasesLiveOn(day)(eb), eb('leases.startDate', '<=', day)]);

/** A condition: active leases whose last day is near, and that no renewal follows. */
export const leasesEndingSoon = (day) => (eb) => {
  const horizon = addDays(day, ENDING_SOON_DAYS);
  const renewal = eb
    .selectFrom('leases as renewal')
    .select('renewal.id')
    .whereRef('renewal.renewsLeaseId', '=', 'leases.id')
    .where(leasesLiveOn(day, 'renewal'));
  return eb.and([
    leasesRunningOn(day)(eb),
    eb.or([eb('leases.endDate', '<=', horizon), eb('leases.terminatedOn', '<=', horizon)]),
    eb.not(eb.exists(renewal)),
  ]);
};

export function presentLease(row, { user, today }) {
  const { paid, waived, remaining, credit } = row;
  const { status, daysLeft, endsSoon } = leaseStanding(row, today);
  addParties(row, user);
  row.status = status;
  row.daysLeft = daysLeft;
  row.endsSoon = endsSoon;
  row.landlordGone = row.landlordGoneAt !== null;
  row.totals = { paid, waived, remaining, credit };
  // Whether a typed number has an account is not the landlord's to know.
  if (row.party === 'landlord') row.tenantId = row.shownTenantId;
  else row.typedTenantName = null;
  return row;
}

/** What the lease's records still allow. */
export async function allowedChanges({ db }, lease) {
  const rowsOf = (table) => db.selectFrom(table).select('id').where('leaseId', '=', lease.id);
  const confirmations = rowsOf('confirmations');
  const has = await db
    .selectNoFrom(({ exists }) => [
      exists(confirmations).as('confirmations'),
      exists(confirmations.where('status', 'in', ['under_review', 'approved'])).as('payments'),
      exists(
        confirmations.where('status', '=', 'approved').where('tenantId', '=', lease.tenantId),
      ).as('tenantPayments'),
      exists(rowsOf('requests')).as('requests'),
      exists(rowsOf('documents')).as('documents'),
    ])
    .executeTakeFirst();
  return {
    canEditTerms: !has.payments && !lease.terminatedOn,
    canChangeTenant: !has.tenantPayments,
    canDelete: !has.confirmations && !has.requests && !has.documents,
    canDecline: !lease.shownTenantId,
  };
}

export async function readLease(context, id) {
  const lease = await findLease(context, id);
  const allowed = await allowedChanges(context, lease);
  return { ...presentLease(lease, context), ...allowed };
}

export async function listLeases(context, { as = context.user.activeRole, unitId, q, ...paging }) {
  const query = selectLeases(context.db).where(
    await visibleMatching(context, { role: as, table: 'leases', q, under: ['unitId', unitId] }),
  );
  const rows = await page(
    query,
    { by: ['leases.startDate', 'leases.id'], direction: 'desc' },
    paging,
  );
  return mapPage(rows, (lease) => presentLease(lease, context));
}
