import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { version } from '../../../package.json';
import { accountStorage } from '../session/accountData';

const STORED_PATHS =
  /^\/(home|arrears|leases|installments|confirmations|requests|notifications|units|offers|documents)(\/|$)/;
export const STORED_PAGES = 2;
// Android's AsyncStorage reads about 2 MB a key, and an Arabic letter takes two bytes.
const MAX_CHARACTERS = 900_000;

/** The server said that this record is gone or no longer the user's. */
export const isRefused = (error) => [403, 404].includes(error?.response?.status);

function isStored({ queryKey: [path, params], state }) {
  return (
    STORED_PATHS.test(path) && !params?.q && state.data !== undefined && !isRefused(state.error)
  );
}

function trimmed({ state, ...query }) {
  const { pages } = state.data;
  const data = pages ? { pages: pages.slice(0, STORED_PAGES) } : state.data;
  const settled = { status: 'success', error: null, fetchFailureReason: null, fetchMeta: null };
  return { ...query, state: { ...state, ...settled, data } };
}

/** Keeps the most recently fetched queries that fit. */
export function serializeCache({ clientState, ...cache }) {
  let room = MAX_CHARACTERS;
  function takeRoom(query) {
    const { length } = JSON.stringify(query);
    if (length > room) return false;
    room -= length;
    return true;
  }
  const queries = clientState.queries
    .map(trimmed)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(takeRoom);
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export const storedCacheOptions = (userId) => ({
  persister: createAsyncStoragePersister({
    storage: accountStorage(userId),
    key: 'cache',
    serialize: serializeCache,
  }),
  maxAge: Infinity,
  // Another version's replies may lack fields that this one reads. Drafts have keys of their own.
  buster: version,
  dehydrateOptions: { shouldDehydrateQuery: isStored },
});
