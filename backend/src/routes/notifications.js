import * as z from 'zod';
import { NOTICE_KINDS, ROLES } from '../../../rules/enums.js';
import { listNotifications, markAllRead, markRead } from '../services/notices/notifications.js';
import { byId, count, listOf, moment, pageQuery, text, updatedSince, uuid } from './common.js';

const noticeReply = z.object({
  id: uuid,
  userId: uuid,
  kind: z.enum(NOTICE_KINDS),
  event: text.describe('Finer than kind, such as payment_rejected'),
  role: z.enum(ROLES).describe('The role that it is for'),
  leaseId: uuid,
  targetType: z.enum(['lease', 'installment', 'confirmation', 'request', 'document']),
  targetId: uuid,
  commentId: uuid.nullable().describe('The comment that it tells of'),
  title: text,
  body: text,
  reminderKey: text.nullable().describe('For reminders: the oldest installment and the day'),
  read: z.boolean(),
  createdAt: moment,
  updatedAt: moment,
});

export default [
  {
    method: 'GET',
    url: '/notifications',
    summary: 'The inbox of both roles, newest first',
    query: pageQuery({ updatedSince }),
    reply: listOf(noticeReply),
    handle: (context, { query }) => listNotifications(context, query),
  },
  {
    method: 'PATCH',
    url: '/notifications',
    summary: 'Mark all read',
    keyless: true,
    body: z.object({ read: z.literal(true).optional() }),
    reply: z.object({ unread: count }),
    handle: (context) => markAllRead(context),
  },
  {
    method: 'PATCH',
    url: '/notifications/:id',
    summary: 'Mark one read',
    keyless: true,
    params: byId,
    body: z.object({ read: z.boolean() }),
    reply: noticeReply,
    handle: (context, { params, body }) => markRead(context, params.id, body),
  },
];
