// A tenant has few records, so all of them are fetched ahead and can be read offline.
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE } from 'rental-lease-management/rules/dates';
import { useOnline } from './connection';
import { forgetRecord } from './heldRows';
import { fillPages, read, rowsOfPages } from './pages';
import { STORED_PAGES } from './storedCache';

// The screen in view goes first.
const DELAY_MS = 1000;
const FRESH_FOR = 5 * MINUTE;
const TENANT = { as: 'tenant' };
const HOME = ['/home', TENANT];
const LEASES = ['/leases', TENANT];
const SCHEDULES = ['/installments', TENANT];

const asRecord = ({ queryKey, signal }) => read(...queryKey, signal);
const asList = (context) => fillPages(context, [], [0, STORED_PAGES - 1]);

/** A lease whose number was corrected, or that its tenant declined, must not stay on their phone. */
function forgetLostLeases(cache) {
  const pages = cache.getQueryData(LEASES)?.pages;
  if (!pages || pages.at(-1).nextCursor) return;
  const listed = new Set(rowsOfPages(pages).map(({ id }) => id));
  for (const { queryKey, state } of cache.getQueryCache().findAll({ queryKey: SCHEDULES })) {
    const { leaseId } = queryKey[1];
    const isOlder = state.data && state.dataUpdatedAt < pages[0].fetchedAt;
    if (leaseId && isOlder && !listed.has(leaseId)) forgetRecord(cache, leaseId);
  }
}

/** One request at a time. What was fetched after `since`, and not written to since, is skipped. */
async function sync(cache, since, signal) {
  async function keep(queryKey, queryFn, staleTime = Math.min(Date.now() - since, FRESH_FOR)) {
    if (signal.aborted) return [];
    // A screen in view fetches for itself, and may hold more pages than are kept here.
    const shown = cache.getQueryCache().find({ queryKey, type: 'active' });
    if (shown) await shown.promise?.catch(() => {});
    else await cache.prefetchQuery({ queryKey, queryFn, staleTime });
    return rowsOfPages(cache.getQueryData(queryKey)?.pages ?? []);
  }
  // Not by `since`, which Home's own news moves.
  await keep(HOME, asRecord, FRESH_FOR);
  await keep(['/notifications', {}], asList);
  const leases = await keep(LEASES, asList);
  forgetLostLeases(cache);
  const requests = await keep(['/requests', TENANT], asList);
  for (const { id } of leases) await keep(['/installments', { ...TENANT, leaseId: id }], asRecord);
  await keep(['/installments', { ...TENANT, payable: true }], asList);
  await keep(['/installments', { ...TENANT, overdue: true }], asList);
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
    let home = cache.getQueryData(HOME);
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
