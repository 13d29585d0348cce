// Money passes only between leases of the same landlord and the same tenant.
import { unindexed } from '../../database/filters.js';
import { selectLeases } from '../common/access.js';

/** Until a tenant has an account, their number stands for them. */
const sameTenant = (first, second) =>
  first.tenantId === second.tenantId &&
  Boolean(first.tenantId ?? (first.tenantPhone && first.tenantPhone === second.tenantPhone));

export const samePeople = (first, second) =>
  first.id === second.id || (first.landlordId === second.landlordId && sameTenant(first, second));

/** The other leases between a lease's two parties, oldest first. */
export async function otherLeasesOf({ db }, lease) {
  const column = lease.tenantId ? 'tenantId' : 'tenantPhone';
  if (!lease[column]) return [];
  const rows = await selectLeases(db)
    .where(`leases.${column}`, '=', lease[column])
    .where((eb) => unindexed(eb('leases.landlordId', '=', lease.landlordId)))
    .orderBy('leases.id')
    .execute();
  return rows.filter((other) => other.id !== lease.id && samePeople(lease, other));
}
