import { leaseStatus } from './status.js';

/**
 * Given all the leases of a unit, the `lease` that a tenant's maintenance request goes under: their
 * active one, else their latest. `refusal` is the code of why it takes none, if so.
 */
export function leaseForRequest(onUnit, tenantId, today) {
  const isActive = (lease) => leaseStatus(lease, today) === 'active';
  const held = onUnit
    .filter((lease) => lease.tenantId === tenantId)
    .sort((first, second) => (first.startDate + first.id < second.startDate + second.id ? 1 : -1));
  const lease = held.find(isActive) ?? held[0];
  if (!lease) return {};
  if (leaseStatus(lease, today) === 'terminated') return { lease, refusal: 'lease_terminated' };
  return !isActive(lease) && onUnit.some(isActive) ? { lease, refusal: 'unit_relet' } : { lease };
}
