// When reminders fall. The server's daily job and the phone's own alarms both follow this.
import { addDays, daysBetween } from './dates.js';

export const REMINDER_HOUR = 9;

/** The latest reminder on or before a day, as `{kind, date}`, or null when none has come yet. */
export function latestReminder(dueDate, remindDaysBefore, day) {
  const daysLate = daysBetween(dueDate, day);
  if (daysLate < -remindDaysBefore) return null;
  if (daysLate < 1) return { kind: 'due_soon', date: addDays(dueDate, -remindDaysBefore) };
  const daysAfter = [daysLate - (daysLate % 7), 3, 1].find((days) => days > 0 && days <= daysLate);
  return { kind: 'overdue', date: addDays(dueDate, daysAfter) };
}

/** Every reminder from the first day through the last, earliest first. */
export function remindersBetween(dueDate, remindDaysBefore, firstDay, lastDay) {
  const reminders = [];
  let reminder = latestReminder(dueDate, remindDaysBefore, lastDay);
  while (reminder && reminder.date >= firstDay) {
    reminders.unshift(reminder);
    reminder = latestReminder(dueDate, remindDaysBefore, addDays(reminder.date, -1));
  }
  return reminders;
}

/** Names one reminder, so that it is neither sent nor shown twice. */
export const reminderKey = (installmentId, date) => `${installmentId}:${date}`;
