import { noteRoles, session } from '../session/session';
import { showOnce } from './alarms';
import { fetchNewNotices } from './newNotices';

const MAX_SHOWN = 5;

let running = null;

async function fetchAndShow(userId) {
  const notices = await fetchNewNotices(userId);
  if (session.get().user?.id !== userId) return [];
  await noteRoles(notices.map(({ role }) => role));
  const unread = notices.filter(({ read }) => !read);
  for (const notice of unread.slice(0, MAX_SHOWN).reverse()) await showOnce(notice);
  return notices;
}

/**
 * Shows the account's new notices on the device, and gives them. The open app and the background
 * task share a call that is under way, so that nothing shows twice.
 */
export function announceNewNotices(userId) {
  running ??= fetchAndShow(userId).finally(() => (running = null));
  return running;
}
