import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLeases } from './leases';
import { usePagedList, useRecord, useWrite } from './queries';

export const useRequests = (filters) => usePagedList('/requests', filters);

/** A list's row is the whole record, so a request that was only ever listed opens offline too. */
function listedCopy(cache, id) {
  const lists = cache.getQueryCache().findAll({ queryKey: ['/requests'] });
  return lists
    .map(({ state: { data, dataUpdatedAt } }) => ({
      initialData: data?.pages?.flatMap((page) => page.items).find((row) => row.id === id),
      initialDataUpdatedAt: dataUpdatedAt,
    }))
    .sort((first, second) => second.initialDataUpdatedAt - first.initialDataUpdatedAt)
    .find((copy) => copy.initialData);
}

export const useMaintenanceRequest = (id) =>
  useRecord(`/requests/${id}`, null, listedCopy(useQueryClient(), id));

export const useComments = (id) => usePagedList(`/requests/${id}/comments`);

export const useMoveRequest = (id, options) =>
  useWrite((status) => ({ method: 'patch', url: `/requests/${id}`, data: { status } }), options);

/** The tenant's leases as a query, with `open`: for each unit, the lease that takes its requests. */
export function useRequestLeases() {
  const list = useLeases();
  const { items = [], hasNextPage, isFetching, isError, fetchNextPage } = list;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  // The active lease of a unit, else its latest, which the server lists first.
  const ranked = [...items.filter((lease) => lease.status === 'active'), ...items];
  const open = ranked
    .filter((lease, index) => ranked.findIndex(({ unitId }) => unitId === lease.unitId) === index)
    .filter((lease) => !lease.terminatedOn && !lease.landlordGone);
  return { ...list, open };
}
