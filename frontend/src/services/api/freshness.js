// Whatever may have changed a record outdates every held reply. Those in view are fetched again at
// once, and the others when they come into view.
import { createStore } from '../../utils/store';
import { listenToOtherTabs, tellOtherTabs } from '../session/otherTabs';
import { online } from './connection';
import { patchCopies } from './heldRows';

const changeElsewhere = createStore(null);
listenToOtherTabs((message) => message.event === 'changed' && changeElsewhere.set(message));

function outdate(cache) {
  // A reply that is already on its way may be from before the change.
  cache.cancelQueries();
  cache.invalidateQueries({ refetchType: 'none' });
}

const fetchWhatIsInView = (cache) => cache.invalidateQueries({}, { cancelRefetch: false });

export function refresh(cache) {
  outdate(cache);
  fetchWhatIsInView(cache);
}

/**
 * Follows a write or a notice. `moveOn` goes first, so that a screen which it leaves fetches nothing
 * and one which it opens fetches once. A written `record` shows without waiting for a fetch.
 */
export async function followChange(cache, record, moveOn) {
  outdate(cache);
  tellOtherTabs({ event: 'changed' });
  try {
    await moveOn?.();
  } finally {
    if (record?.id) patchCopies(cache, record);
    fetchWhatIsInView(cache);
  }
}

/** Refreshes on reconnecting and after another tab's change, until the returned function is called. */
export function watchChanges(cache) {
  const stopTabs = changeElsewhere.subscribe(() => refresh(cache));
  const stopOnline = online.subscribe((back) => back && fetchWhatIsInView(cache));
  return () => {
    stopTabs();
    stopOnline();
  };
}
