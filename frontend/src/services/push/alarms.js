// A reminder can come from the phone's alarm or from the poll. A log gives each to one of them.
import { DAY } from 'rental-lease-management/rules/dates';
import { accountStorage, onSignOut } from '../session/accountData';
import { session } from '../session/session';
import * as device from './device';

const LOG_KEY = 'reminderLog';
const LOG_DAYS = 400;
// iOS keeps the 64 soonest and drops the rest.
const MAX_ALARMS = 64;

let lastTurn = Promise.resolve();

/** One change at a time, so that a rebuild can't set alarms behind a sign-out. */
function inTurn(work) {
  lastTurn = lastTurn.then(work, work);
  return lastTurn;
}

onSignOut(() => inTurn(device.clearAll));

/** `work` may change the log, which maps a reminder's key to `{by: 'alarm' | 'poll', at}`. */
const withLog = (userId, work) =>
  inTurn(async () => {
    if (session.get().user?.id !== userId) return;
    const store = accountStorage(userId);
    const log = new Map(JSON.parse(await store.getItem(LOG_KEY)));
    try {
      await work(log);
    } finally {
      const recent = [...log].filter(([, { at }]) => at > Date.now() - LOG_DAYS * DAY);
      await store.setItem(LOG_KEY, JSON.stringify(recent));
    }
  });

/**
 * Shows a polled notice, unless it is a reminder whose alarm has rung. One that is still waiting
 * is late, or was lost to a force-stop, so the notice takes its place.
 */
export const showOnce = (notice) =>
  withLog(notice.userId, async (log) => {
    const key = notice.reminderKey;
    if (log.has(key)) {
      if (!(await device.waitingAlarms()).has(key)) return;
      await device.cancelAlarm(key);
    }
    await device.showNow(notice);
    if (key) log.set(key, { by: 'poll', at: Date.now() });
  });

/**
 * Makes the phone's alarms match a `planReminders` plan, touching only those that differ unless
 * `afresh`. Android's list is the library's own record, and outlives alarms that a force-stop ended.
 */
export const setAlarms = (userId, plan, { afresh } = {}) =>
  withLog(userId, async (log) => {
    const waiting = await device.waitingAlarms();
    // Android may ring late, so one whose time has passed stays while it is still waiting.
    const wanted = plan
      .filter(({ key, at }) => waiting.has(key) || (at > Date.now() && log.get(key)?.by !== 'poll'))
      .slice(0, MAX_ALARMS);

    for (const key of waiting.keys()) {
      if (wanted.some((reminder) => reminder.key === key)) continue;
      await device.cancelAlarm(key);
      log.delete(key);
    }
    for (const { key, at, notice } of wanted) {
      if (at > Date.now() && (afresh || waiting.get(key) !== notice().body))
        await device.setAlarm(notice(), at);
      log.set(key, { by: 'alarm', at: at.getTime() });
    }
  });
