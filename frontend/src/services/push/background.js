// Polling while the app is closed. The system runs this with no screen, so it is defined at start.
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { currentLocale } from '../../locales';
import { restoreSession } from '../api/sessions';
import { restoreLanguage } from '../device/language';
import { onSignOut } from '../session/accountData';
import { session } from '../session/session';
import { setAlarms } from './alarms';
import { announceNewNotices } from './announce';
import { readPermission } from './device';
import { fetchUnpaid, planReminders } from './reminderPlan';

const TASK = 'notices';
// The least that either system allows.
const EVERY_MINUTES = 15;

const stop = () => unregisterTaskAsync(TASK);

async function poll() {
  // An app that is only in the background has its session already.
  if (!session.get().user) await restoreLanguage().then(restoreSession);
  const { user } = session.get();
  if (!user) return stop();
  if ((await readPermission()) !== 'granted') return;

  const notices = await announceNewNotices(user.id);
  // A decision changes what is due, and so which reminders should ring.
  if (notices.some(({ role }) => role === 'tenant'))
    await setAlarms(user.id, planReminders(await fetchUnpaid(), user, currentLocale()));
}

defineTask(TASK, () =>
  poll().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

onSignOut(stop);

export const pollInBackground = () => registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
