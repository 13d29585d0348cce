import { MINUTE } from 'rental-lease-management/rules/dates';
import { accountStorage } from '../session/accountData';
import { client } from '../api/client';

const MARK_KEY = 'noticeMark';
// A notice is stamped before it commits, so it can appear after a later one.
const OVERLAP = MINUTE;
// Only the newest few are announced. The inbox has the rest.
const PAGE_SIZE = 20;

/**
 * The notices made since the last call for this account, newest first. The mark holds the server's
 * times, never the phone's. The first call only sets it: what came before sign-in is no news.
 */
export async function fetchNewNotices(userId) {
  const store = accountStorage(userId);
  const stored = await store.getItem(MARK_KEY);
  const mark = JSON.parse(stored);
  const updatedSince = mark?.latest && new Date(Date.parse(mark.latest) - OVERLAP).toISOString();
  const params = { updatedSince, limit: PAGE_SIZE };
  const { data, headers } = await client.get('/notifications', { params });
  const { items } = data;

  const times = [mark?.latest, ...items.map((notice) => notice.updatedAt)];
  // A time from when the server's clock ran ahead would hide all news until it came.
  const isAhead = (time) => Date.parse(time) > Date.parse(headers.date) + OVERLAP;
  const latest = times
    .filter((time) => time && !isAhead(time))
    .sort()
    .at(-1);
  const next = JSON.stringify({ latest, seen: items.map((notice) => notice.id) });
  if (next !== stored) await store.setItem(MARK_KEY, next);

  if (!mark) return [];
  // Reading an old notice updates it too.
  return items.filter(
    ({ id, createdAt }) => !mark.seen.includes(id) && createdAt >= (updatedSince ?? ''),
  );
}
