import { useEffect } from 'react';
import { useLeases } from './leases';
import { usePagedList, useRecord, useWrite } from './queries';

export const useRequests = (filters) => usePagedList('/requests', filters);

export const useMaintenanceRequest = (id) => useRecord(`/requests/${id}`);

export const requestOpening = { url: '/requests' };

export const commenting = (id) => ({ url: `/requests/${id}/comments`, repeatable: true });

export const useMoveRequest = (id, options) =>
  useWrite((status) => ({ method: 'patch', url: `/requests/${id}`, data: { status } }), options);

/** Fetches a list's further pages by itself, for as long as they are `wanted`. */
function usePagingOn({ hasNextPage, isFetching, isError, fetchNextPage }, wanted) {
  useEffect(() => {
    if (wanted && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [wanted, hasNextPage, isFetching, isError, fetchNextPage]);
}

/** A request's comments, with `sought`: the one with this id, on whichever page it is. */
export function useComments(id, soughtId) {
  const list = usePagedList(`/requests/${id}/comments`);
  const sought = list.items?.find((comment) => comment.id === soughtId);
  usePagingOn(list, Boolean(soughtId) && !sought);
  return { ...list, sought };
}

/** The tenant's leases as a query, with `open`: those that take a request, one for each unit. */
export function useRequestLeases() {
  const list = useLeases();
  usePagingOn(list, true);
  return { ...list, open: list.items?.filter((lease) => lease.takesRequests) ?? [] };
}
