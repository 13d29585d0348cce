import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { addDays } from '../../../../rules/dates.js';
import { limits } from '../../../../rules/limits.js';
import { toDecimal } from '../../../../rules/money.js';
import { latestReminder, reminderKey } from '../../../../rules/reminders.js';
import { page } from '../../database/paging.js';
import { action } from '../common/context.js';
import { OLDEST_FIRST } from '../payments/installments.js';
import { noticeRow } from '../notices/notifications.js';
import { selectWithParties } from '../common/access.js';
import { lockLandlords } from '../common/locks.js';

function remindersFor(context, installment, { day, lastDay }) {
  const { id, leaseId, dueDate, balance, remindDaysBefore, linkedOn } = installment;
  const reminder = latestReminder(dueDate, remindDaysBefore, day);
  // One that fell on a day already run was sent then, or was rightly held back.
  if (!reminder || reminder.date <= lastDay || reminder.date < linkedOn) return [];
  return noticeRow(
    context,
    { ...installment, id: leaseId },
    {
      to: 'tenant',
      event: reminder.kind,
      target: ['installment', id],
      values: { amount: toDecimal(balance), dueDate },
      reminderKey: reminderKey(id, reminder.date),
    },
  );
}

const remindOnePage = action(async (context, landlordId, days, cursor) => {
  const { db } = context;
  await lockLandlords(context, landlordId);
  const unpaid = selectWithParties(db, 'installments')
    .innerJoin('users as tenant', 'tenant.id', 'leases.tenantId')
    .select(['leases.tenantId', 'leases.linkedOn', 'tenant.remindDaysBefore'])
    .where('installments.landlordId', '=', landlordId)
    .where('installments.status', '=', 'unpaid')
    .where('installments.dueDate', '<=', addDays(days.day, limits.remindDaysBefore));
  const { items, nextCursor } = await page(unpaid, OLDEST_FIRST, {
    limit: limits.pageSize,
    cursor,
  });
  const notices = items.flatMap((installment) => remindersFor(context, installment, days));
  if (notices.length > 0) {
    await db
      .insertInto('notifications')
      .values(notices)
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  return nextCursor?.split('_');
});

/** Sends each unpaid installment's latest reminder that fell after `lastDay`, up to `day`. */
export async function sendReminders(context, days) {
  const landlords = await context.db
    .selectFrom('users')
    .select('id')
    .where('landlordSince', 'is not', null)
    .where('deletedAt', 'is', null)
    .execute();
  for (const { id } of landlords) {
    let cursor;
    do {
      cursor = await remindOnePage(context, id, days, cursor);
      await letRequestsIn();
    } while (cursor);
  }
}
