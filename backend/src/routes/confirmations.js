import * as z from 'zod';
import { CONFIRMATION_STATUSES } from '../../../rules/enums.js';
import { decision, newConfirmation } from '../../../rules/schemas/confirmation.js';
import { date, optional } from '../../../rules/schemas/fields.js';
import { decidePayment, markSeen } from '../services/payments/decisions.js';
import { listPayments, readPayment } from '../services/payments/payment-view.js';
import { createPayment } from '../services/payments/payments.js';
import {
  as,
  byId,
  count,
  decimal,
  listOf,
  money,
  oneOf,
  pageQuery,
  parties,
  q,
  recordId,
  unitSummary,
  updatedSince,
  uuid,
} from './common.js';
import {
  blocked,
  effectKey,
  effectLine,
  installmentSummary,
  paidLine,
  payment,
  shift,
  timeline,
} from './payment-replies.js';

const approvalEffect = z.object({
  due: decimal,
  short: decimal,
  waived: decimal,
  staysDue: decimal,
  lines: z.array(paidLine).describe('The named installments that it reaches'),
  unreached: z.array(effectLine),
  ...shift.shape,
  credit: decimal,
  key: effectKey,
});

const paymentSummary = payment.extend({
  ...parties,
  installment: installmentSummary,
  farDate: z.boolean().describe("It is dated over a year before the lease's start"),
  duplicateOf: z
    .array(uuid)
    .optional()
    .describe('For the landlord: approved or waiting ones with the same receipt or reference'),
});

const twin = payment.pick({ id: true, amount: true, paidOn: true, status: true }).extend({
  by: z.array(z.enum(['receipt', 'reference'])),
  seq: count,
  unit: unitSummary,
  tenantName: parties.tenantName,
});

const paymentReply = paymentSummary.extend({
  allocations: z
    .array(paidLine.extend({ unit: unitSummary }))
    .describe('What it pays, or would pay if approved'),
  credit: money.describe('The rest of its amount, which pays no installment'),
  creditSpent: money.describe('How much of that credit was refunded or moved'),
  twins: z.array(twin).optional().describe('The payments of duplicateOf'),
  timeline,
  effects: z
    .object({
      keep: approvalEffect,
      waive: approvalEffect,
      rejection: shift.extend({ key: effectKey }),
      reversal: shift.pick({ reopens: true }).extend({ credit: decimal, blocked, key: effectKey }),
    })
    .partial()
    .describe('What each decision still open would do'),
});

export default [
  {
    method: 'GET',
    url: '/confirmations',
    summary: 'Payments, newest first. With status=under_review, oldest first',
    query: pageQuery({
      as,
      status: oneOf(CONFIRMATION_STATUSES),
      installmentId: recordId,
      q: q.describe("A unit, a name, a number, an amount, a reference, a note's word or a voucher"),
      from: optional(date).describe('The first payment date'),
      to: optional(date).describe('The last payment date'),
      updatedSince,
    }),
    reply: listOf(paymentSummary, {
      total: money.optional().describe('With from or to, on the first page: all that is approved'),
    }),
    handle: (context, { query }) => listPayments(context, query),
  },
  {
    method: 'POST',
    url: '/confirmations',
    summary: 'Confirm a payment with a receipt. From the landlord, record one, approved at once',
    body: newConfirmation,
    reply: paymentReply,
    status: 201,
    handle: (context, { body }) => createPayment(context, body),
  },
  {
    method: 'GET',
    url: '/confirmations/:id',
    summary: 'One payment, with what it pays',
    params: byId,
    reply: paymentReply,
    handle: (context, { params }) => readPayment(context, params.id),
  },
  {
    method: 'PATCH',
    url: '/confirmations/:id',
    summary: 'Approve, reject, withdraw or reverse a payment',
    params: byId,
    body: decision,
    reply: paymentReply,
    handle: (context, { params, body }) => decidePayment(context, params.id, body),
  },
  {
    method: 'POST',
    url: '/confirmations/:id/seen',
    summary: 'The landlord has a waiting payment on screen. Only the first call counts',
    params: byId,
    reply: payment.pick({ id: true, seenAt: true }),
    handle: (context, { params }) => markSeen(context, params.id),
  },
];
