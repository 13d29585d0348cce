import * as z from 'zod';
import { ROLES } from '../../../rules/enums.js';
import { readHome } from '../services/home/home.js';
import { as, count, day, money } from './common.js';
import { installmentReply } from './installments.js';

export default [
  {
    method: 'GET',
    url: '/home',
    summary: 'All that Home shows',
    query: z.object({ as }),
    reply: z.object({
      as: z.enum(ROLES),
      today: day,
      overdueCount: count,
      overdueAmount: money,
      pendingReviews: count,
      openRequests: count.describe('Open and in progress'),
      leaseCount: count,
      unread: count,
      nextDue: installmentReply.nullable().describe("A tenant's oldest unpaid installment"),
    }),
    handle: (context, { query }) => readHome(context, query),
  },
];
