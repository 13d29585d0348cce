// Creating, declining and deleting a lease.
import { toDecimal, toHalalas } from '../../../../rules/money.js';
import { newLeaseBy } from '../../../../rules/schemas/lease.js';
import { newId } from '../../database/ids.js';
import { conflict, parse } from '../../refusal.js';
import { findUnit, requireParty } from '../common/access.js';
import { action } from '../common/context.js';
import { allowedChanges } from '../common/lease-allowances.js';
import { readLease } from '../common/lease-view.js';
import { lockAsLandlord, lockLease, lockPhones } from '../common/locks.js';
import { notify } from '../notices/notifications.js';
import { findOffer, linkOfferToLease } from '../offers/offers.js';
import { carryCredit } from '../payments/credit.js';
import { changeLedger } from '../payments/ledger.js';
import { payThrough } from '../payments/paid-through.js';
import { linkLeases, refuseOwnNumber, tenantColumns, unlinkTenant } from './lease-links.js';
import { refuseDeletedUnit, refuseOverlap, termColumns } from './lease-terms.js';
import { writeSchedule } from './payment-table.js';

async function leaseToRenew(context, { renewsLeaseId, unitId }) {
  const lease = await readLease(context, renewsLeaseId);
  requireParty(lease, context.user, 'landlord');
  if (lease.renewalId) throw conflict('already_renewed');
  if (unitId === lease.unitId) await refuseDeletedUnit(context, lease);
  return lease;
}

export const createLease = action(async (context, typed) => {
  const { db, user, now, today } = context;
  const input = parse(newLeaseBy(today), typed);
  await lockPhones(context, input.tenantPhone);
  await lockAsLandlord(context);
  const renewed = input.renewsLeaseId && (await leaseToRenew(context, input));
  await findUnit(context, input.unitId);
  refuseOwnNumber(context, input.tenantPhone);
  const offer = input.offerId && (await findOffer(context, input.offerId));
  const { terms = offer?.terms, deposit = offer && toDecimal(offer.deposit) } = input;
  const lease = {
    id: newId(),
    unitId: input.unitId,
    landlordId: user.id,
    ...tenantColumns(input.tenantPhone, input.tenantName ?? null),
    ...termColumns(input),
    deposit: toHalalas(deposit ?? '0.00'),
    terms,
    paymentNote: input.paymentNote,
    renewsLeaseId: renewed?.id,
    createdAt: now,
  };
  await refuseOverlap(context, lease);
  await db.insertInto('leases').values(lease).execute();
  await changeLedger(context, lease.id, () => writeSchedule(context, lease, input.installments));
  if (input.offerId) await linkOfferToLease(context, input.offerId, lease);
  // Before the link, so that the tenant's first sight of the lease is its true balance.
  if (input.paidThrough) await payThrough(context, lease.id, input.paidThrough);
  await linkLeases(context, input.tenantPhone, lease.id);
  if (renewed) await carryCredit(context, renewed.id, lease.id);
  return readLease(context, lease.id);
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
  await context.db
    .updateTable('leases')
    .set({ renewsLeaseId: null })
    .where('renewsLeaseId', '=', id)
    .execute();
  await context.db.deleteFrom('leases').where('id', '=', id).execute();
});
