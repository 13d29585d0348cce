// The local version: no vendor and no token. It polls the inbox while the app is open, and
// whenever the system lets it run in the background.
import { focusManager } from '@tanstack/react-query';
import { online } from '../api/connection';
import { announceNewNotices } from './announce';
import { pollInBackground } from './background';
import { watchTaps } from './device';
import { refreshPermission, requestPermission } from './permission';

export const POLL_EVERY_MS = 20_000;

function startPolling(userId, listener) {
  let stopped = false;

  async function poll(atOpening = false) {
    if (!online.get() || !focusManager.isFocused()) return;
    // A failure is the offline banner's to report, and the next poll tries again.
    const notices = await announceNewNotices(userId).catch(() => []);
    if (!stopped && notices.length > 0) listener(notices, { atOpening });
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
  /** Asks for permission, starts the background task, and resolves to the device's push token. */
  async register() {
    await Promise.all([requestPermission(), pollInBackground()]);
    return null;
  },

  /** Calls `listener(notices, {atOpening})` with what is new, and shows it on the device. */
  onReceive: (listener) => startPolling(userId, listener),

  /** Calls `listener(notice)` when one is tapped, also if that tap started the app. */
  onOpen: (listener) => watchTaps((notice) => notice?.userId === userId && listener(notice)),
});
