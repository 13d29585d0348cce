import { addDays, riyadhMoment, todayInRiyadh } from 'rental-lease-management/rules/dates';
import {
  REMINDER_HOUR,
  reminderKey,
  remindersBetween,
} from 'rental-lease-management/rules/reminders';
import { noticeText } from 'rental-lease-management/rules/text/notices';

// Far enough to reach an annual lease's next installment.
const DAYS_AHEAD = 366;

/** The tenant's reminders from today on, soonest first, as `{at, key, notice()}`. */
export function planReminders(installments, user, locale) {
  const today = todayInRiyadh();
  const lastDay = addDays(today, DAYS_AHEAD);
  return installments
    .filter((installment) => installment.payable)
    .flatMap(({ id, dueDate, balance, unit }) =>
      remindersBetween(dueDate, user.remindDaysBefore, today, lastDay).map(({ kind, date }) => ({
        at: riyadhMoment(date, REMINDER_HOUR),
        key: reminderKey(id, date),
        notice: () => ({
          ...noticeText(kind, { amount: balance, dueDate, unit }, locale),
          userId: user.id,
          role: 'tenant',
          targetType: 'installment',
          targetId: id,
          reminderKey: reminderKey(id, date),
        }),
      })),
    )
    .sort((first, second) => first.at - second.at);
}
