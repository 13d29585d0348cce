// The leases that an account holds as a tenant. One that it declined is not among them.
import { tenantColumns } from '../leases/lease-links.js';
import { lockLandlords } from '../common/locks.js';
import { leasesToTellOf, tellEachOnce } from './announcements.js';

/** Locks the account itself and all of its landlords. The caller holds its number's lock. */
export async function lockWithLandlords(context, account) {
  const leases = await context.db
    .selectFrom('leases')
    .select('landlordId')
    .where('tenantId', '=', account.id)
    .execute();
  await lockLandlords(context, account.id, ...leases.map(({ landlordId }) => landlordId));
}

/** Puts a number, or none, on the account's leases, and tells their landlords of `event`. */
export async function renumberLeases(context, account, phone, event) {
  const { db } = context;
  const leases = await leasesToTellOf(db)
    .innerJoin('users as landlord', 'landlord.id', 'leases.landlordId')
    .select(['leases.typedTenantName', 'landlord.deletedAt as landlordGoneAt'])
    .where('leases.tenantId', '=', account.id)
    .execute();
  for (const { id, typedTenantName } of leases) {
    await db
      .updateTable('leases')
      .set(tenantColumns(phone, typedTenantName))
      .where('id', '=', id)
      .execute();
  }
  const withLandlord = leases.filter(({ landlordGoneAt }) => !landlordGoneAt);
  await tellEachOnce(context, withLandlord, { to: 'landlord', event });
}
