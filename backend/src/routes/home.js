import * as z from 'zod';
import {
  CATEGORIES,
  CONFIRMATION_STATUSES,
  REQUEST_STATUSES,
  ROLES,
} from '../../../rules/enums.js';
import { readHome } from '../services/home/home.js';
import { as, count, day, moment, money, text, unitSummary, uuid } from './common.js';
import { installmentReply } from './installments.js';

const openPayment = z.object({
  id: uuid,
  amount: money,
  rejectReason: text.nullable(),
  seenAt: moment.nullable(),
  createdAt: moment,
  lines: z.array(
    installmentReply
      .pick({ leaseId: true, seq: true, label: true, periodStart: true, periodEnd: true })
      .extend({ installmentId: uuid, unit: unitSummary }),
  ),
});

const forTenant = z.object({
  overdue: installmentReply
    .nullable()
    .describe("A tenant's oldest overdue that is not in rejected"),
  upcoming: installmentReply.nullable().describe("A tenant's first that is not yet late"),
  rejected: z.array(openPayment).describe("A tenant's, with the lines still to be sent again"),
  underReview: z.array(openPayment).describe("A tenant's"),
});

const sumBetween = z.object({ amount: money, from: day, to: day });

const activity = z.object({
  type: z.enum(['confirmation', 'request']),
  id: uuid,
  status: z.enum([...CONFIRMATION_STATUSES, ...REQUEST_STATUSES]),
  amount: money.nullable(),
  category: z.enum(CATEGORIES).nullable(),
  unit: unitSummary,
  tenantName: text.nullable(),
  createdAt: moment,
});

const forLandlord = z.object({
  collected: sumBetween.describe("A landlord's approved payments dated this month"),
  dueSoon: sumBetween.describe('Unpaid to a landlord, and due within 30 days'),
  endingSoon: count.describe("A landlord's leases that end within 60 days, with no renewal"),
  hasUnits: z.boolean(),
  activity: z.array(activity).describe("A landlord's five latest payments and requests"),
});

export default [
  {
    method: 'GET',
    url: '/home',
    summary: "All that Home shows. A deleted landlord's leases count for nothing",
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
      ...forTenant.partial().shape,
      ...forLandlord.partial().shape,
    }),
    handle: (context, { query }) => readHome(context, query),
  },
];
