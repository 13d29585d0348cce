// A tenant has few records, so all of them are fetched ahead and can be read offline.
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE } from 'rental-lease-management/rules/dates';
import { useOnline } from './connection';
import { fillPages, read, rowsOfPages } from './pages';
import { STORED_PAGES } from './storedCache';

// The screen in view goes first.
const DELAY_MS = 1000;
const FRESH_FOR = 5 * MINUTE;
const TENANT = { as: 'tenant' };

const asRecord = ({ queryKey, signal }) => read(...queryKey, signal);
const asList = (context) => fillPages(context, [], [0, STORED_PAGES - 1]);

/** One request at a time. What was fetched after `since`, and not written to since, is skipped. */
async function sync(cache, since, signal) {
  async function keep(queryKey, queryFn) {
    if (signal.aborted) return [];
    const staleTime = Math.min(Date.now() - since, FRESH_FOR);
    await cache.prefetchQuery({ queryKey, queryFn, staleTime });
    return rowsOfPages(cache.getQueryData(queryKey)?.pages ?? []);
  }
  await keep(['/notifications', {}], asList);
  const leases = await keep(['/leases', TENANT], asList);
  const requests = await keep(['/requests', TENANT], asList);
  for (const { id } of leases) await keep(['/installments', { ...TENANT, leaseId: id }], asRecord);
  await keep(['/installments', { ...TENANT, payable: true }], asList);
  await keep(['/confirmations', TENANT], asList);
  for (const { id, status, updatedAt } of requests) {
    const queryKey = [`/requests/${id}/comments`, TENANT];
    // A request that is over gets no new comments, so one copy from after its end will do.
    const isOver = ['closed', 'cancelled'].includes(status);
    const isFinal = isOver && cache.getQueryState(queryKey)?.dataUpdatedAt > Date.parse(updatedAt);
    if (!isFinal) await keep(queryKey, asList);
  }
}

/** Syncs at the start, on reconnecting, after a write or a notice, and when Home has news. */
export function useTenantSync() {
  const cache = useQueryClient();
  const online = useOnline();
  const restoring = useIsRestoring();
  useEffect(() => {
    if (!online || restoring) return;
    let since = Date.now();
    let home = cache.getQueryData(['/home', TENANT]);
    let run, timer;
    function stop() {
      clearTimeout(timer);
      run?.abort();
    }
    function schedule() {
      stop();
      run = new AbortController();
      timer = setTimeout(() => sync(cache, since, run.signal), DELAY_MS);
    }
    schedule();
    const unsubscribe = cache.getQueryCache().subscribe(({ query, action }) => {
      if (query.queryKey[0] !== '/home' || !['success', 'invalidate'].includes(action?.type))
        return;
      if (home && query.state.data !== home) since = Date.now();
      home = query.state.data;
      schedule();
    });
    return () => {
      stop();
      unsubscribe();
    };
  }, [cache, online, restoring]);
}
