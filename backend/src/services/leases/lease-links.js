// Tying a lease to the account that owns its number, and undoing that.
import { localPhone } from '../../../../rules/phone.js';
import { filtered, searchTextOf } from '../../database/filters.js';
import { invalid } from '../../refusal.js';
import { notify } from '../notices/notifications.js';
import { selectLeases } from '../common/access.js';

export const tenantColumns = (tenantPhone, typedTenantName) => ({
  tenantPhone,
  typedTenantName,
  searchText: searchTextOf(typedTenantName, tenantPhone, tenantPhone && localPhone(tenantPhone)),
});

export function refuseOwnNumber({ user }, phone) {
  if (phone === user.phone) throw invalid('tenantPhone', 'own_number');
}

export const NO_TENANT = { tenantId: null, shownTenantId: null, linkedOn: null };

/** Links a number's waiting leases, or just one, to its account. The caller holds the number's lock. */
export async function linkLeases(context, phone, leaseId) {
  const { db, now, today } = context;
  const tenant = await db
    .selectFrom('users')
    .select(['id', 'tenantSince'])
    .where('phone', '=', phone)
    .executeTakeFirst();
  if (!tenant) return;

  const declined = db
    .selectFrom('leaseDeclines')
    .select('leaseId')
    .whereRef('leaseId', '=', 'leases.id')
    .where('userId', '=', tenant.id);
  const linked = await filtered(db.updateTable('leases'), ['id', '=', leaseId])
    .set({ tenantId: tenant.id, linkedOn: today })
    .where('tenantPhone', '=', phone)
    .where('tenantId', 'is', null)
    .where('declinedAt', 'is', null)
    .where(({ not, exists }) => not(exists(declined)))
    .returning('id')
    .execute();

  if (linked.length > 0 && !tenant.tenantSince) {
    await db.updateTable('users').set({ tenantSince: now }).where('id', '=', tenant.id).execute();
  }
  for (const { id } of linked) {
    const lease = await selectLeases(db).where('leases.id', '=', id).executeTakeFirst();
    const { startDate, endDate } = lease;
    await notify(context, lease, {
      to: 'tenant',
      event: 'lease_linked',
      values: { startDate, endDate },
    });
  }
}

export async function unlinkTenant({ db }, lease, columns) {
  await db
    .updateTable('leases')
    .set({ ...NO_TENANT, ...columns })
    .where('id', '=', lease.id)
    .execute();
  await db
    .deleteFrom('notifications')
    .where('leaseId', '=', lease.id)
    .where('role', '=', 'tenant')
    .execute();
}
