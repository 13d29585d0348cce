// Creating, correcting, terminating, declining and deleting a lease.
import { toDecimal, toHalalas } from '../../../../rules/money.js';
import { leaseTerms, termination } from '../../../../rules/schemas/lease.js';
import { hasRow } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { conflict, invalid, parse } from '../../refusal.js';
import { action } from '../common/context.js';
import { linkLeases, tenantColumns, unlinkTenant } from './lease-links.js';
import { refuseOverlap, termColumns, writeSchedule } from './lease-terms.js';
import { replaceTenant } from './lease-withdrawal.js';
import { allowedChanges } from '../common/lease-allowances.js';
import { readLease } from '../common/lease-view.js';
import { changeLedger } from '../payments/ledger.js';
import { notify } from '../notices/notifications.js';
import { linkOfferToLease } from '../offers/offers.js';
import { findLease, findUnit, requireParty } from '../common/access.js';
import { lockLease, lockPhones, lockUnit } from '../common/locks.js';

const updateLease = ({ db }, id, columns) =>
  db.updateTable('leases').set(columns).where('id', '=', id).execute();

function refuseOwnNumber({ user }, phone) {
  if (phone === user.phone) throw invalid('tenantPhone', 'own_number');
}

export const createLease = action(async (context, input) => {
  const { db, user, now } = context;
  await lockPhones(context, input.tenantPhone);
  await lockUnit(context, input.unitId);
  refuseOwnNumber(context, input.tenantPhone);
  const lease = {
    id: newId(),
    unitId: input.unitId,
    landlordId: user.id,
    ...tenantColumns(input.tenantPhone, input.tenantName ?? null),
    ...termColumns(input),
    deposit: toHalalas(input.deposit ?? '0.00'),
    createdAt: now,
  };
  await refuseOverlap(context, lease);
  await db.insertInto('leases').values(lease).execute();
  await changeLedger(context, lease.id, () => writeSchedule(context, lease));
  if (input.offerId) await linkOfferToLease(context, input.offerId, lease);
  await linkLeases(context, input.tenantPhone, lease.id);
  return readLease(context, lease.id);
});

/** Returns whether anything that the tenant should hear of changed. */
async function correctTerms(context, lease, change, allowed) {
  const terms = termColumns(
    parse(leaseTerms, { ...lease, rentAmount: toDecimal(lease.rentAmount), ...change }),
  );
  const termsChanged = Object.keys(terms).some((column) => terms[column] !== lease[column]);
  const { unitId = lease.unitId } = change;
  const deposit =
    change.deposit === undefined ? lease.deposit : toHalalas(change.deposit ?? '0.00');
  if (!termsChanged && unitId === lease.unitId && deposit === lease.deposit) return false;

  if (termsChanged && !allowed.canEditTerms)
    throw conflict(lease.terminatedOn ? 'lease_terminated' : 'lease_has_payments');
  if (unitId !== lease.unitId) {
    await findUnit(context, unitId);
    if (!allowed.canDelete) throw conflict('lease_unit_fixed');
  } else if (termsChanged) {
    const hidden = context.db
      .selectFrom('units')
      .where('id', '=', unitId)
      .where('hiddenAt', 'is not', null);
    if (await hasRow(hidden)) throw conflict('unit_deleted');
  }
  const corrected = { ...lease, ...terms, unitId };
  await refuseOverlap(context, corrected);
  await updateLease(context, lease.id, { ...terms, unitId, deposit });
  if (termsChanged) await writeSchedule(context, corrected);
  return true;
}

/** Returns whether the lease went to another number. */
async function correctTenant(context, lease, change, allowed) {
  const { tenantPhone = lease.tenantPhone, tenantName = lease.typedTenantName } = change;
  await updateLease(context, lease.id, tenantColumns(tenantPhone, tenantName));
  if (tenantPhone === lease.tenantPhone) return false;

  refuseOwnNumber(context, tenantPhone);
  if (!allowed.canChangeTenant) throw conflict('tenant_fixed');
  await replaceTenant(context, lease);
  await linkLeases(context, tenantPhone, lease.id);
  return true;
}

export async function terminate(context, lease, date) {
  const { terminatedOn } = parse(
    termination({ startDate: lease.startDate, today: context.today }),
    { terminatedOn: date },
  );
  if (terminatedOn === lease.terminatedOn) return;
  await refuseOverlap(context, { ...lease, terminatedOn });
  await updateLease(context, lease.id, { terminatedOn });
  await notify(context, lease, {
    to: 'tenant',
    event: 'lease_terminated',
    values: { date: terminatedOn },
  });
}

export const changeLease = action(async (context, id, { status, terminatedOn, ...change }) => {
  if (change.tenantPhone) await lockPhones(context, change.tenantPhone);
  await changeLedger(context, id, async (lease) => {
    requireParty(lease, context.user, 'landlord');
    if (terminatedOn && !status && !lease.terminatedOn) throw invalid('status', 'required');
    const allowed = await allowedChanges(context, lease);
    const termsChanged = await correctTerms(context, lease, change, allowed);
    const tenantChanged = await correctTenant(context, lease, change, allowed);

    const corrected = await findLease(context, id);
    if (termsChanged && !tenantChanged)
      await notify(context, corrected, { to: 'tenant', event: 'lease_changed' });
    if (status || terminatedOn)
      await terminate(context, corrected, terminatedOn ?? lease.terminatedOn ?? context.today);
  });
  return readLease(context, id);
});

export const declineLease = action(async (context, id) => {
  const { db, user, now } = context;
  const lease = await lockLease(context, id);
  requireParty(lease, user, 'tenant');
  if (lease.shownTenantId) throw conflict('lease_acknowledged');
  await db
    .insertInto('leaseDeclines')
    .values({ id: newId(), leaseId: id, userId: user.id })
    .execute();
  await unlinkTenant(context, lease, { declinedAt: now });
  await notify(context, lease, { to: 'landlord', event: 'lease_declined' });
});

export const deleteLease = action(async (context, id) => {
  const lease = await lockLease(context, id);
  requireParty(lease, context.user, 'landlord');
  if (!(await allowedChanges(context, lease)).canDelete) throw conflict('lease_has_records');
  await context.db.deleteFrom('leases').where('id', '=', id).execute();
});
