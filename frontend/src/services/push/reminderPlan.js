import { addDays, riyadhMoment, todayInRiyadh } from 'rental-lease-management/rules/dates';
import {
  REMINDER_HOUR,
  reminderKey,
  remindersBetween,
} from 'rental-lease-management/rules/reminders';
import { noticeText } from 'rental-lease-management/rules/text/notices';
import { limits } from 'rental-lease-management/rules/limits';
import { client } from '../api/client';

// Far enough to reach an annual lease's next installment.
const DAYS_AHEAD = 366;

export async function fetchUnpaid({ signal } = {}) {
  const params = { as: 'tenant', status: 'unpaid', limit: limits.pageSize };
  const installments = [];
  let cursor;
  do {
    const { data } = await client.get('/installments', { params: { ...params, cursor }, signal });
    installments.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return installments;
}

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
