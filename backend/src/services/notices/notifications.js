import { NOTICES, noticeText } from '../../../../rules/text/notices.js';
import { filtered } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { mapPage, page } from '../../database/paging.js';
import { found } from '../../refusal.js';
import { action } from '../common/context.js';

export const noticeRow = (
  { now },
  lease,
  { to, event, target = ['lease', lease.id], values, reminderKey = null },
) => ({
  id: newId(),
  userId: lease[`${to}Id`],
  leaseId: lease.id,
  role: to,
  event,
  targetType: target[0],
  targetId: target[1],
  details: JSON.stringify({
    unit: { name: lease.unitName, buildingName: lease.buildingName },
    ...values,
  }),
  reminderKey,
  createdAt: now,
  updatedAt: now,
});

/** Tells one party of a lease, if that party has an account. */
export async function notify(context, lease, notice) {
  const hasAccount = notice.to === 'tenant' ? lease.tenantId : !lease.landlordGoneAt;
  if (!hasAccount) return;
  await context.db
    .insertInto('notifications')
    .values(noticeRow(context, lease, notice))
    .execute();
}

function presentNotice(row, locale) {
  const values = JSON.parse(row.details);
  const { title, body } = noticeText(row.event, values, locale);
  return {
    id: row.id,
    userId: row.userId,
    kind: NOTICES[row.event].kind,
    event: row.event,
    role: row.role,
    leaseId: row.leaseId,
    targetType: row.targetType,
    targetId: row.targetId,
    commentId: values.commentId ?? null,
    title,
    body,
    reminderKey: row.reminderKey,
    read: row.readAt !== null,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

export const unreadOf = (db, user) =>
  db.selectFrom('notifications').where('userId', '=', user.id).where('readAt', 'is', null);

export async function listNotifications({ db, user, locale }, { updatedSince, ...paging }) {
  const query = filtered(db.selectFrom('notifications').selectAll().where('userId', '=', user.id), [
    'updatedAt',
    '>=',
    updatedSince,
  ]);
  const rows = await page(query, { by: ['id'], direction: 'desc' }, paging);
  return mapPage(rows, (row) => presentNotice(row, locale));
}

export const markRead = action(async ({ db, user, now, locale }, id, { read }) => {
  const row = await db
    .updateTable('notifications')
    .set({ readAt: read ? now : null, updatedAt: now })
    .where('id', '=', id)
    .where('userId', '=', user.id)
    .returningAll()
    .executeTakeFirst();
  return presentNotice(found(row), locale);
});

export const markAllRead = action(async ({ db, user, now }) => {
  await db
    .updateTable('notifications')
    .set({ readAt: now, updatedAt: now })
    .where('userId', '=', user.id)
    .where('readAt', 'is', null)
    .execute();
  return { unread: 0 };
});
