import { useEffect } from 'react';
import { useLeases } from './leases';
import { usePagedList, useRecord, useWrite } from './queries';

export const useRequests = (filters) => usePagedList('/requests', filters);

export const useMaintenanceRequest = (id) => useRecord(`/requests/${id}`);

export const requestOpening = { url: '/requests' };

export const commenting = (id) => ({ url: `/requests/${id}/comments`, repeatable: true });

export const useMoveRequest = (id, options) =>
  useWrite((status) => ({ method: 'patch', url: `/requests/${id}`, data: { status } }), options);

/** A request's comments, with `sought`: the one with this id, however far down it is. */
export function useComments(id, soughtId) {
  const path = `/requests/${id}/comments`;
  const list = usePagedList(path);
  const alone = useRecord(soughtId && path, { from: soughtId, limit: 1 }).data?.items;
  const sought = (alone ?? list.items)?.find((comment) => comment.id === soughtId);
  return { ...list, sought };
}

/** The tenant's leases as a query, with `open`: those that take a request, one for each unit. */
export function useRequestLeases() {
  const list = useLeases();
  const { items = [], hasNextPage, isFetching, isError, fetchNextPage } = list;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { ...list, open: items.filter((lease) => lease.takesRequests) };
}
