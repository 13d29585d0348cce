// Reading leases.
import { leaseStanding } from '../../../rules/status.js';
import { mapPage, page } from '../database/paging.js';
import { findLease, heldUnder, presentParties, searchedByLease, selectLeases } from './parties.js';

/** A condition: leases that are active on a day. */
export const leasesRunningOn = (day) => (eb) =>
  eb.and([
    eb('leases.terminatedOn', 'is', null),
    eb('leases.startDate', '<=', day),
    eb('leases.endDate', '>=', day),
  ]);

export function presentLease(lease, { user, today }) {
  const parties = presentParties(lease, user);
  const isLandlord = parties.party === 'landlord';
  const { paid, waived, remaining, credit } = lease;
  return {
    ...lease,
    ...parties,
    ...leaseStanding(lease, today),
    // Whether a typed number has an account is not the landlord's to know.
    tenantId: isLandlord ? lease.shownTenantId : lease.tenantId,
    typedTenantName: isLandlord ? lease.typedTenantName : null,
    landlordGone: lease.landlordGoneAt !== null,
    totals: { paid, waived, remaining, credit },
  };
}

/** What the lease's records still allow. */
export async function freedomsOf({ db }, lease) {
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
  return { ...presentLease(lease, context), ...(await freedomsOf(context, lease)) };
}

export async function listLeases(context, { as = context.user.activeRole, unitId, q, ...paging }) {
  const held = selectLeases(context.db).where(
    heldUnder(as, context.user, 'leases', ['unitId', unitId]),
  );
  const query = searchedByLease(context, held, {
    role: as,
    column: 'leases.id',
    q,
  });
  const rows = await page(
    query,
    { by: ['leases.startDate', 'leases.id'], direction: 'desc' },
    paging,
  );
  return mapPage(rows, (lease) => presentLease(lease, context));
}
