import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useSession } from '../session/useSession';
import { showToast } from '../../utils/toast';
import { client, failureText } from './client';
import { createSender } from './writes';

const get = async (path, params, signal) => (await client.get(path, { params, signal })).data;

// A covered screen doesn't fetch. It catches up when it comes back into view.
function useRequest(path, params) {
  const given = Object.entries(params ?? {}).filter(([, value]) => value != null && value !== '');
  const query = { as: useSession().role, ...Object.fromEntries(given) };
  return { queryKey: [path, query], enabled: Boolean(path), subscribed: useIsFocused() };
}

/** One GET. A falsy `path` waits; `options` go to react-query. */
export function useRecord(path, params, options) {
  return useQuery({
    ...useRequest(path, params),
    queryFn: ({ queryKey, signal }) => get(...queryKey, signal),
    ...options,
  });
}

/** A list that pages by cursor. `items` holds the rows of all the pages fetched so far. */
export function usePagedList(path, params, options) {
  const query = useInfiniteQuery({
    ...useRequest(path, params),
    queryFn: ({ queryKey: [, filters], pageParam, signal }) =>
      get(path, { ...filters, cursor: pageParam ?? undefined }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return { ...query, items };
}

/** Returns a function that shows a written record at once and refetches what is on screen. */
export function useRefresh() {
  const cache = useQueryClient();
  return (record) => {
    if (record?.id) {
      const predicate = (query) => query.state.data?.id === record.id;
      cache.setQueriesData({ predicate }, (held) => ({ ...held, ...record }));
    }
    cache.invalidateQueries();
  };
}

/**
 * A write outside a form. `describe(input)` returns its axios request. `run(input)` ignores a
 * second tap, and a failure shows as a toast unless `onError` takes it.
 */
export function useWrite(describe, { onDone, onError, doneText } = {}) {
  const refresh = useRefresh();
  const running = useRef(false);
  const [send] = useState(createSender);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input) => send(describe(input)),
    async onSuccess(record, input) {
      if (doneText) showToast(doneText);
      await onDone?.(record, input);
    },
    onError: onError ?? ((error) => showToast(failureText(error), 'red')),
    // A refusal often means that the record changed, so that refreshes too.
    onSettled(record) {
      running.current = false;
      refresh(record);
    },
  });
  function run(input) {
    if (running.current) return;
    running.current = true;
    mutate(input);
  }
  return { run, busy: isPending, input: variables };
}
