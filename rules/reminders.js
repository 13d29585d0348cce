// When reminders fall. The server's daily job and the phone's own alarms both follow this.
import { addDays, daysBetween, HOUR, todayInRiyadh } from './dates.js';
import { groupedBy } from './grouping.js';
import { sumOf, toDecimal, toHalalas } from './money.js';

export const REMINDER_HOUR = 9;

/** The latest day whose reminders are due at a moment. */
export const reminderDayAt = (moment) =>
  todayInRiyadh(new Date(moment).getTime() - REMINDER_HOUR * HOUR);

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

const balanceOf = (installments) => sumOf(installments, ({ balance }) => balance);

export const dueSoonNotice = ({ id, dueDate, balance }, date) => ({
  event: 'due_soon',
  target: ['installment', id],
  values: { amount: toDecimal(balance), dueDate },
  reminderKey: reminderKey(id, date),
});

/**
 * A lease's one overdue notice of a day. `falling` are the installments whose reminder it is, oldest
 * first, and `unpaid` all of the lease's. Balances are in halalas.
 */
export function overdueNotice(falling, unpaid, date) {
  const [{ id, leaseId, dueDate }] = falling;
  const amount = balanceOf(falling);
  const arrears = balanceOf(unpaid.filter((installment) => installment.dueDate < date));
  const several = falling.length > 1;
  return {
    event: several ? 'overdue_several' : 'overdue',
    target: several ? ['lease', leaseId] : ['installment', id],
    values: {
      amount: toDecimal(amount),
      dueDate,
      count: falling.length,
      arrearsAmount: arrears > amount ? toDecimal(arrears) : undefined,
    },
    reminderKey: reminderKey(id, date),
  };
}

function planLease(unpaid, remindDaysBefore, firstDay, lastDay) {
  const reminders = unpaid.flatMap((installment) =>
    remindersBetween(installment.dueDate, remindDaysBefore, firstDay, lastDay).map(
      ({ kind, date }) => ({ kind, date, installment }),
    ),
  );
  const ofKind = (wanted) => reminders.filter(({ kind }) => kind === wanted);
  return [
    ...ofKind('due_soon').map(({ date, installment }) => ({
      date,
      ...dueSoonNotice(installment, date),
    })),
    ...[...groupedBy(ofKind('overdue'), 'date')].map(([date, falling]) => ({
      date,
      ...overdueNotice(
        falling.map(({ installment }) => installment),
        unpaid,
        date,
      ),
    })),
  ].map((notice) => ({ ...notice, values: { ...notice.values, unit: unpaid[0].unit } }));
}

/**
 * What the daily job will send from the first day through the last if nothing is paid, soonest
 * first, as `{date, event, target, values, reminderKey}`. `installments` are the API's unpaid ones.
 */
export function plannedNotices(installments, remindDaysBefore, firstDay, lastDay) {
  const unpaid = installments
    .filter(({ payable }) => payable)
    .map((installment) => ({ ...installment, balance: toHalalas(installment.balance) }));
  return [...groupedBy(unpaid, 'leaseId').values()]
    .flatMap((ofLease) => planLease(ofLease, remindDaysBefore, firstDay, lastDay))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
