import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useOwnToast } from '../session/useOwnToast';
import { useSession } from '../session/useSession';
import { failureText } from './client';
import { useOnline } from './connection';
import { followChange } from './freshness';
import { newestRow, pageFromHeldRows, recordAt } from './heldRows';
import { fillPages, pagesHolding, read, refreshPages, rowsOfPages } from './pages';
import { createSender } from './writes';

// The rows of these lists are enough to draw their records' screens.
const ROW_IS_ENOUGH = ['/leases', '/requests', '/units', '/documents'];
// These lack only their history, and are better than an empty screen.
const ROW_DOES_OFFLINE = [...ROW_IS_ENOUGH, '/installments', '/confirmations'];

// A covered screen doesn't fetch. It catches up when it comes back into view.
function useRequest(path, params) {
  const given = Object.entries(params ?? {}).filter(([, value]) => value != null && value !== '');
  const query = { as: useSession().role, ...Object.fromEntries(given) };
  return { queryKey: [path, query], enabled: Boolean(path), subscribed: useIsFocused() };
}

/**
 * One GET. A falsy `path` waits; `options` go to react-query. A record is never older than its row
 * in a list. Until it is fetched its row may stand in, and `isPartial` then says so.
 */
export function useRecord(path, params, options) {
  const cache = useQueryClient();
  const { role } = useSession();
  const drawnFromRows = useOnline() ? ROW_IS_ENOUGH : ROW_DOES_OFFLINE;
  const query = useQuery({
    ...useRequest(path, params),
    queryFn: ({ queryKey, signal }) => read(...queryKey, signal),
    ...options,
  });
  const [list, id] = recordAt(path || '');
  const listed = list && newestRow(cache, list, id, role);
  const isNewer = listed?.fetchedAt > query.dataUpdatedAt;
  const row = isNewer && (query.data || drawnFromRows.includes(list)) ? listed.row : null;
  const own = row && query.data;
  const data = useMemo(() => row && { ...own, ...row }, [own, row]);
  if (!data) return query;
  return { ...query, data, isPartial: !own, dataUpdatedAt: listed.fetchedAt };
}

/**
 * A list that pages by cursor. `items` holds the rows of all the pages fetched so far. Offline, a
 * filter is applied to the rows held. Whoever draws it tells `showRows` which rows are in view.
 */
export function usePagedList(path, params, options) {
  const cache = useQueryClient();
  const online = useOnline();
  const inView = useRef(null);
  // The cursor of a page that was asked for, which may have to wait for a refresh to end.
  const awaited = useRef(null);
  // The pages being added or caught up. Any other fetch is a refresh.
  const wanted = useRef(null);
  const [failedAt, setFailedAt] = useState(null);
  const request = { ...useRequest(path, params), ...options };
  const query = useQuery({
    ...request,
    queryFn(context) {
      const { data, isInvalidated } = cache.getQueryState(context.queryKey);
      const pages = data?.pages ?? [];
      const adds = wanted.current?.pages === pages && !isInvalidated;
      if (adds) return fillPages(context, pages, wanted.current.range);
      return refreshPages(context, pages, inView.current);
    },
  });
  const pages = query.data?.pages;
  const nextCursor = pages?.at(-1).nextCursor;

  async function fetchPages(range) {
    wanted.current = { pages, range };
    const { isError, errorUpdatedAt } = await query.refetch({ cancelRefetch: false });
    if (wanted.current?.pages === pages) wanted.current = null;
    setFailedAt(isError && range[0] === pages.length ? errorUpdatedAt : null);
  }

  function catchUp({ afterError } = {}) {
    const isIdle = cache.getQueryState(request.queryKey)?.fetchStatus === 'idle';
    if (!pages || !request.subscribed || !isIdle || (query.isError && !afterError)) return;
    const [first, last] = pagesHolding(pages, inView.current);
    if (pages.slice(first, last + 1).some((page) => page.stale)) fetchPages([first, last]);
    else if (nextCursor && nextCursor === awaited.current) fetchPages([pages.length, pages.length]);
  }
  const onSettled = useEffectEvent(() => {
    if (nextCursor !== awaited.current) awaited.current = null;
    catchUp();
  });
  useEffect(() => onSettled(), [query.fetchStatus, pages]);

  const held = !online && path ? pageFromHeldRows(cache, request.queryKey) : null;
  const standsIn = held && (!pages || (!held.nextCursor && held.fetchedAt > pages[0].fetchedAt));
  const ownItems = useMemo(() => pages && rowsOfPages(pages), [pages]);
  const isFetchNextPageError = query.isError && failedAt === query.errorUpdatedAt;
  const list = {
    ...query,
    items: ownItems,
    hasNextPage: Boolean(nextCursor),
    isFetchNextPageError,
    isRefetchError: query.isRefetchError && !isFetchNextPageError,
    fetchNextPage() {
      awaited.current = nextCursor;
      catchUp({ afterError: true });
    },
    showRows(rows) {
      inView.current = rows;
      catchUp();
    },
  };
  if (!standsIn) return list;
  return {
    ...list,
    data: { pages: [held] },
    items: held.items,
    dataUpdatedAt: held.fetchedAt,
    hasNextPage: Boolean(held.nextCursor),
  };
}

/**
 * A write outside a form. `describe(input)` returns its axios request. `run(input)` ignores a
 * second tap, and a failure shows as a toast unless `onError` takes it.
 */
export function useWrite(describe, { onDone, onError, doneText } = {}) {
  const cache = useQueryClient();
  const running = useRef(false);
  const [send] = useState(createSender);
  const showToast = useOwnToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input) => send(describe(input)),
    onSuccess(record, input) {
      if (doneText) showToast(doneText);
      return followChange(cache, record, () => onDone?.(record, input));
    },
    onError(error, input) {
      // A refusal often means that the record changed.
      followChange(cache);
      if (onError) onError(error, input);
      else showToast(failureText(error), 'red');
    },
    onSettled: () => void (running.current = false),
  });
  function run(input) {
    if (running.current) return;
    running.current = true;
    mutate(input);
  }
  return { run, busy: isPending, input: variables };
}
