import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '../session/useSession';
import { newestCopy } from './newestCopy';
import { usePagedList, useRecord } from './queries';

export const useLeases = (params) => usePagedList('/leases', params);

export const useLease = (id) => useRecord(id && `/leases/${id}`);

/** A lease to read. Until it is fetched, as when offline, a list's row stands in, with no `can…`. */
export function useContract(id) {
  const query = useLease(id);
  const cache = useQueryClient();
  const { role } = useSession();
  if (query.data) return query;
  return { ...query, ...newestCopy(cache, id, ['/leases', { as: role }]) };
}

export const leaseSaving = (id) =>
  id ? { method: 'patch', url: `/leases/${id}` } : { url: '/leases' };

export const leaseRemoval = (id) => ({ method: 'delete', url: `/leases/${id}` });

export const leaseDecline = (id) => ({ method: 'post', url: `/leases/${id}/decline` });
