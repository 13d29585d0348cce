import { addDays, riyadhMoment, todayInRiyadh } from 'rental-lease-management/rules/dates';
import { plannedNotices, REMINDER_HOUR } from 'rental-lease-management/rules/reminders';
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
  return plannedNotices(installments, user.remindDaysBefore, today, lastDay).map(
    ({ date, event, target: [targetType, targetId], values, reminderKey }) => ({
      at: riyadhMoment(date, REMINDER_HOUR),
      key: reminderKey,
      notice: () => ({
        ...noticeText(event, values, locale),
        userId: user.id,
        role: 'tenant',
        targetType,
        targetId,
        reminderKey,
      }),
    }),
  );
}
