import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { addDays, DAY, laterOf, riyadhMoment } from '../../../../rules/dates.js';
import { groupedBy } from '../../../../rules/grouping.js';
import { limits } from '../../../../rules/limits.js';
import {
  dueSoonNotice,
  latestReminder,
  overdueNotice,
  reminderDayAt,
} from '../../../../rules/reminders.js';
import { unindexed } from '../../database/filters.js';
import { inOrder, page } from '../../database/paging.js';
import { action } from '../common/context.js';
import { allLandlords } from '../common/landlords.js';
import { lockLandlords } from '../common/locks.js';
import { noticeRow } from '../notices/notifications.js';
import { OLDEST_FIRST } from '../payments/installments.js';

const LEASES_A_TURN = 40;

/** An installment's latest reminder, unless it fell on a day already run or before the link. */
function reminderToSend({ dueDate }, lease, { day, lastDay }) {
  const { remindDaysBefore, warningChangedAt, linkedOn } = lease;
  const reminder = latestReminder(dueDate, remindDaysBefore, day);
  if (!reminder) return null;
  // A warning whose day had passed when the tenant asked for it goes with the next run.
  const askedFor =
    reminder.kind === 'due_soon' && warningChangedAt && addDays(reminderDayAt(warningChangedAt), 1);
  const falls = askedFor ? laterOf(reminder.date, askedFor) : reminder.date;
  return falls > lastDay && falls <= day && falls >= linkedOn ? reminder : null;
}

/** `sent` are the lease's earlier warnings, and its overdue notices of today. */
function remindersOf(lease, unpaid, sent, days) {
  const falling = unpaid.flatMap((installment) => {
    const reminder = reminderToSend(installment, lease, days);
    return reminder ? { ...reminder, installment } : [];
  });
  const warned = new Set(
    sent.filter(({ event }) => event === 'due_soon').map(({ targetId }) => targetId),
  );
  const notices = falling
    .filter(({ kind, installment }) => kind === 'due_soon' && !warned.has(installment.id))
    .map(({ installment, date }) => dueSoonNotice(installment, date));

  const overdue = falling.filter(({ kind }) => kind === 'overdue');
  if (overdue.length > 0 && sent.every(({ event }) => event === 'due_soon')) {
    const installments = overdue.map(({ installment }) => installment);
    const latest = overdue.map(({ date }) => date).reduce(laterOf);
    notices.push(overdueNotice(installments, unpaid, latest));
  }
  return notices;
}

const linkedLeases = ({ db }, landlordId) =>
  db
    .selectFrom('leases')
    .innerJoin('users as tenant', 'tenant.id', 'leases.tenantId')
    .innerJoin('units', 'units.id', 'leases.unitId')
    .select(['leases.id', 'leases.startDate', 'leases.tenantId', 'leases.linkedOn'])
    .select(['tenant.remindDaysBefore', 'tenant.warningChangedAt'])
    .select(['units.name as unitName', 'units.buildingName'])
    .where('leases.landlordId', '=', landlordId)
    .where('leases.remaining', '>', 0);

const unpaidOn = ({ db }, leaseIds, day) =>
  inOrder(db.selectFrom('installments'), OLDEST_FIRST)
    .select(['id', 'leaseId', 'dueDate', 'balance'])
    .where('leaseId', 'in', leaseIds)
    .where('status', '=', 'unpaid')
    .where('dueDate', '<=', addDays(day, limits.remindDaysBefore))
    .execute();

// What a wrong clock stamped with a later day doesn't count as sent.
const sentOn = ({ db, today, fromNow }, leaseIds) =>
  db
    .selectFrom('notifications')
    .select(['leaseId', 'event', 'targetId'])
    .where('leaseId', 'in', leaseIds)
    .where((eb) => unindexed(eb('reminderKey', 'is not', null)))
    .where('createdAt', '<', fromNow(DAY))
    .where(({ eb, or }) =>
      or([
        eb('event', '=', 'due_soon'),
        eb('createdAt', '>=', riyadhMoment(today, 0).toISOString()),
      ]),
    )
    .execute();

const remindOnePage = action(async (context, landlordId, days, cursor) => {
  await lockLandlords(context, landlordId);
  const { items: leases, nextCursor } = await page(
    linkedLeases(context, landlordId),
    { by: ['leases.startDate', 'leases.id'], direction: 'asc' },
    { limit: LEASES_A_TURN, cursor },
  );
  if (leases.length === 0) return undefined;

  const ids = leases.map(({ id }) => id);
  const unpaid = groupedBy(await unpaidOn(context, ids, days.day), 'leaseId');
  const sent = groupedBy(await sentOn(context, ids), 'leaseId');
  const rows = leases.flatMap((lease) =>
    remindersOf(lease, unpaid.get(lease.id) ?? [], sent.get(lease.id) ?? [], days).map((notice) =>
      noticeRow(context, lease, { to: 'tenant', ...notice }),
    ),
  );
  // A table may hold hundreds of rows with one due date, and a statement takes only so many values.
  for (let start = 0; start < rows.length; start += limits.pageSize) {
    await context.db
      .insertInto('notifications')
      .values(rows.slice(start, start + limits.pageSize))
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  return nextCursor?.split('_');
});

/** Sends each unpaid installment's latest reminder that fell after `lastDay`, up to `day`. */
export async function sendReminders(context, days) {
  for (const { id } of await allLandlords(context)) {
    let cursor;
    do {
      cursor = await remindOnePage(context, id, days, cursor);
      await letRequestsIn();
    } while (cursor);
  }
}
