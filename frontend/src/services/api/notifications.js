import { useQueryClient } from '@tanstack/react-query';
import { client } from './client';
import { online } from './connection';
import { usePagedList, useWrite } from './queries';

// One inbox serves both roles, so one stored copy does too.
const INBOX = ['/notifications', {}];

export const useNotifications = () => usePagedList('/notifications', null, { queryKey: INBOX });

const allRead = (page) => ({ ...page, items: page.items.map((row) => ({ ...row, read: true })) });

export function useMarkAllRead() {
  const cache = useQueryClient();
  return useWrite(() => ({ method: 'patch', url: '/notifications', data: { read: true } }), {
    // Only the pages in view are fetched again, so the others are told here.
    onDone: () => cache.setQueryData(INBOX, (held) => held && { pages: held.pages.map(allRead) }),
  });
}

/** A failure only leaves the notice unread, which is no reason to hold up its target. */
export async function markRead(id, cache) {
  await client.patch(`/notifications/${id}`, { read: true }).catch(() => {});
  const predicate = ({ queryKey: [path] }) => ['/notifications', '/home'].includes(path);
  await cache.invalidateQueries({ predicate });
}

export async function awaitsReview(confirmationId) {
  if (!online.get()) return false;
  const reply = await client.get(`/confirmations/${confirmationId}`).catch(() => null);
  return reply?.data.status === 'under_review';
}
