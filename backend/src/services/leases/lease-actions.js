// Creating, declining and deleting a lease.
import { toHalalas } from '../../../../rules/money.js';
import { newLeaseBy } from '../../../../rules/schemas/lease.js';
import { newId } from '../../database/ids.js';
import { conflict, parse } from '../../refusal.js';
import { requireParty } from '../common/access.js';
import { action } from '../common/context.js';
import { allowedChanges } from '../common/lease-allowances.js';
import { readLease } from '../common/lease-view.js';
import { lockLease, lockPhones, lockUnit } from '../common/locks.js';
import { notify } from '../notices/notifications.js';
import { linkOfferToLease } from '../offers/offers.js';
import { changeLedger } from '../payments/ledger.js';
import { linkLeases, refuseOwnNumber, tenantColumns, unlinkTenant } from './lease-links.js';
import { refuseOverlap, termColumns } from './lease-terms.js';
import { writeSchedule } from './payment-table.js';

export { terminate } from './termination.js';

async function leaseToRenew(context, id) {
  const lease = await readLease(context, id);
  requireParty(lease, context.user, 'landlord');
  if (lease.renewalId) throw conflict('already_renewed');
  return lease;
}

export const createLease = action(async (context, typed) => {
  const { db, user, now, today } = context;
  const input = parse(newLeaseBy(today), typed);
  await lockPhones(context, input.tenantPhone);
  await lockUnit(context, input.unitId);
  refuseOwnNumber(context, input.tenantPhone);
  const renewed = input.renewsLeaseId && (await leaseToRenew(context, input.renewsLeaseId));
  const lease = {
    id: newId(),
    unitId: input.unitId,
    landlordId: user.id,
    ...tenantColumns(input.tenantPhone, input.tenantName ?? null),
    ...termColumns(input),
    deposit: toHalalas(input.deposit ?? '0.00'),
    paymentNote: input.paymentNote,
    renewsLeaseId: renewed?.id,
    createdAt: now,
  };
  await refuseOverlap(context, lease);
  await db.insertInto('leases').values(lease).execute();
  await changeLedger(context, lease.id, () => writeSchedule(context, lease, input.installments));
  if (input.offerId) await linkOfferToLease(context, input.offerId, lease);
  await linkLeases(context, input.tenantPhone, lease.id);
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
