import { useEffect, useState } from 'react';
import { readStoredUser } from './services/session/session';
import { createStore, useStore } from './utils/store';

const part = createStore(null);

const load = () => import('./signedInPart').then(part.set);

// A start that leads to Home doesn't wait for its first render. A failure is met again below.
readStoredUser()
  .then((user) => user && load())
  .catch(() => {});

/** Only a page from https or localhost may. Without it, the app still starts from the HTTP cache. */
async function keepForNextStart() {
  if (!__DEV__) await navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}

/**
 * Null until it has come. It is one script, fetched behind the sign-in screen, so no screen is
 * missing when the connection later goes. If it is `needed` and fails, the error boundary offers Retry.
 */
export function useSignedInPart(needed) {
  const [failure, setFailure] = useState(null);
  useEffect(() => {
    if (needed) load().then(keepForNextStart, setFailure);
    else load().catch(() => {});
  }, [needed]);
  if (failure) throw failure;
  return useStore(part);
}
