// The phone's own notifications. Nothing here talks to a push vendor.
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { t } from '../../locales';

const channelId = 'notices';

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** `granted`, `denied` or `undetermined`. */
export const readPermission = async () => (await Notifications.getPermissionsAsync()).status;

/** Android 13 shows its question only once a channel exists. iOS has no channels. */
export const createChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: t('inbox.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });

export const askPermission = async () => (await Notifications.requestPermissionsAsync()).status;

export const openSettings = () => Linking.openSettings();

function hand(identifier, notice, trigger) {
  // Only text, because iOS keeps the data as a property list, which has no null.
  const { title, body, id = '', userId, role, targetType, targetId } = notice;
  const data = { id, userId, role, targetType, targetId };
  const content = { title, body, data, sound: true };
  return Notifications.scheduleNotificationAsync({ identifier, content, trigger });
}

export const showNow = (notice) => hand(notice.id, notice, { channelId });

export const setAlarm = (reminder, date) =>
  hand(reminder.reminderKey, reminder, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date,
    channelId,
  });

export const cancelAlarm = (key) => Notifications.cancelScheduledNotificationAsync(key);

/** The alarms that have yet to ring, as a map from their key to their text. */
export async function waitingAlarms() {
  const waiting = await Notifications.getAllScheduledNotificationsAsync();
  return new Map(waiting.map(({ identifier, content }) => [identifier, content.body]));
}

export async function clearAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Reports each tapped notice once, starting with the one that launched the app. */
export function watchTaps(listener) {
  function take(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
