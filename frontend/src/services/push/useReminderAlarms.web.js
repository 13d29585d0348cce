// A closed page can ring no alarm. In a browser, reminders come with the poll.
export function useReminderAlarms() {}
