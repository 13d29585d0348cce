// The local version: no vendor and no token. It polls the inbox while the app is open.
import { focusManager } from '@tanstack/react-query';
import { online } from '../api/connection';
import { session } from '../session/session';
import { showOnce } from './alarms';
import { watchTaps } from './device';
import { fetchNewNotices } from './newNotices';
import { refreshPermission, requestPermission } from './permission';

export const POLL_EVERY_MS = 20_000;
const MAX_SHOWN = 5;

function startPolling(userId, listener) {
  let stopped = false;
  let busy = false;

  async function poll(atOpening = false) {
    if (busy || !online.get() || !focusManager.isFocused()) return;
    busy = true;
    // A failure is the offline banner's to report, and the next poll tries again.
    const notices = await fetchNewNotices(userId).catch(() => []);
    busy = false;
    if (stopped || !session.get().user || notices.length === 0) return;
    listener(notices, { atOpening });
    const unread = notices.filter((notice) => !notice.read);
    unread.slice(0, MAX_SHOWN).reverse().forEach(showOnce);
  }

  poll(true);
  const timer = setInterval(() => poll(), POLL_EVERY_MS);
  const stopOnline = online.subscribe(() => poll());
  const stopFocus = focusManager.subscribe((inFront) => {
    // The user may be coming back from the system's settings.
    if (inFront) refreshPermission();
    poll();
  });
  return () => {
    stopped = true;
    clearInterval(timer);
    stopOnline();
    stopFocus();
  };
}

/** One account's notifications. `onReceive` and `onOpen` return a function that stops them. */
export const PushService = (userId) => ({
  /** Asks for permission, and resolves to the device's push token. */
  async register() {
    await requestPermission();
    return null;
  },

  /** Calls `listener(notices, {atOpening})` with what is new, and shows it on the device. */
  onReceive: (listener) => startPolling(userId, listener),

  /** Calls `listener(notice)` when one is tapped, also if that tap started the app. */
  onOpen: (listener) => watchTaps((notice) => notice?.userId === userId && listener(notice)),
});
