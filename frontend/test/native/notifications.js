// expo-notifications, as far as the app uses it: the permission, the tray and the alarms.
const tapListeners = new Set();

export const phone = {};

export function resetNotifications() {
  Object.assign(phone, {
    answer: 'granted',
    permission: 'undetermined',
    questions: 0,
    channels: new Set(),
    tray: [],
    alarms: new Map(),
    lastResponse: null,
  });
}

resetNotifications();

/** Taps a notification. With the app closed, the system keeps it for the next start. */
export function tap(request) {
  phone.lastResponse = { notification: { request } };
  tapListeners.forEach((listener) => listener(phone.lastResponse));
}

/** Moves an alarm to the tray, as the system does when its time comes. */
export function ring(identifier) {
  phone.tray.push(phone.alarms.get(identifier));
  phone.alarms.delete(identifier);
}

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler) => (phone.handler = handler),
  setNotificationChannelAsync: async (id) => phone.channels.add(id),
  getPermissionsAsync: async () => ({ status: phone.permission }),
  async requestPermissionsAsync() {
    phone.questions += 1;
    if (phone.permission === 'undetermined') phone.permission = phone.answer;
    return { status: phone.permission };
  },
  async scheduleNotificationAsync(request) {
    if (request.trigger.type === 'date') phone.alarms.set(request.identifier, request);
    else if (phone.permission === 'granted') phone.tray.push(request);
  },
  getAllScheduledNotificationsAsync: async () => [...phone.alarms.values()],
  cancelScheduledNotificationAsync: async (identifier) => phone.alarms.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => phone.alarms.clear(),
  dismissAllNotificationsAsync: async () => (phone.tray = []),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
