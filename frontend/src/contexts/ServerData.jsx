import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { isUnreachable } from '../services/api/client';
import { refresh, watchChanges } from '../services/api/freshness';
import { forgetRecord, recordAt } from '../services/api/heldRows';
import { isRefused, storedCacheOptions } from '../services/api/storedCache';
import { useToday } from '../services/device/today';

const defaultOptions = {
  // The retry waits until the server is back, because a failed request marks the app offline.
  queries: { gcTime: Infinity, retry: (failures, error) => isUnreachable(error) && failures < 2 },
  // A write fails at once when offline. Queued, it could move money long after the user left.
  mutations: { gcTime: Infinity, networkMode: 'always' },
};

function createCache() {
  function onError(error, { queryKey: [path] }) {
    const [, id] = recordAt(path);
    if (id && isRefused(error)) forgetRecord(cache, id);
  }
  const cache = new QueryClient({ defaultOptions, queryCache: new QueryCache({ onError }) });
  return cache;
}

/** One account's cache. Mount it with the account as its key, so that nothing carries over. */
export function ServerData({ userId, children }) {
  const [client] = useState(createCache);
  const [stored] = useState(() => userId && storedCacheOptions(userId));
  // What is overdue, and every count of days, changes at midnight.
  const today = useToday();
  const [firstDay] = useState(today);
  useEffect(() => void (today !== firstDay && refresh(client)), [client, today, firstDay]);
  useEffect(() => watchChanges(client), [client]);
  if (!stored) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={client} persistOptions={stored}>
      {children}
    </PersistQueryClientProvider>
  );
}
