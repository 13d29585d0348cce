import * as z from 'zod';
import {
  CONFIRMATION_STATUSES,
  INSTALLMENT_STATUSES,
  METHODS,
  SHORTFALLS,
} from '../../../rules/enums.js';
import { decision, newConfirmation } from '../../../rules/schemas/confirmation.js';
import { listConfirmations, readConfirmation } from '../services/payments/confirmations.js';
import { decideConfirmation } from '../services/payments/decisions.js';
import { createConfirmation } from '../services/payments/payments.js';
import {
  as,
  byId,
  count,
  day,
  decimal,
  listOf,
  moment,
  money,
  oneOf,
  pageQuery,
  parties,
  q,
  recordId,
  text,
  updatedSince,
  uuid,
} from './common.js';

export const installmentSummary = z.object({
  id: uuid,
  seq: count,
  dueDate: day,
  amount: money,
  balance: money,
  status: z.enum(INSTALLMENT_STATUSES),
});

export const attempt = z.object({
  id: uuid,
  installmentId: uuid,
  leaseId: uuid,
  tenantId: uuid.nullable().describe('Null when the landlord recorded it'),
  source: z.enum(['tenant', 'landlord', 'history']),
  amount: money,
  dueAmount: money,
  waived: money,
  shortfall: z.enum(SHORTFALLS).nullable(),
  paidOn: day,
  method: z.enum(METHODS),
  note: text.nullable(),
  receiptPath: text.nullable(),
  status: z.enum(CONFIRMATION_STATUSES),
  rejectReason: text.nullable(),
  reverseReason: text.nullable(),
  documentId: uuid.nullable().describe('Its voucher'),
  documentNumber: text.nullable(),
  reviewedAt: moment.nullable(),
  createdAt: moment,
  updatedAt: moment,
});

export const timeline = z
  .array(
    z.object({
      event: z.enum([
        'submitted',
        'recorded',
        'written_off',
        'approved',
        'rejected',
        'withdrawn',
        'reversed',
      ]),
      at: moment,
      confirmationId: uuid,
      amount: money,
      waived: money,
      reason: text.nullable(),
    }),
  )
  .describe('Every attempt on the installment, oldest first');

const effectLine = z.object({ seq: count, dueDate: day, amount: decimal });
const approvalEffect = z.object({
  short: decimal,
  waived: decimal,
  staysDue: decimal,
  covers: z.array(effectLine.extend({ inFull: z.boolean() })),
  credit: decimal,
});

const confirmationSummary = attempt.extend({
  ...parties,
  installment: installmentSummary,
  duplicateOf: z
    .array(uuid)
    .optional()
    .describe('For the landlord: approved or waiting ones with the same receipt'),
});

const confirmationReply = confirmationSummary.extend({
  timeline,
  effects: z
    .object({
      keep: approvalEffect,
      waive: approvalEffect,
      reversal: z.object({ reopens: z.array(effectLine), credit: decimal }),
    })
    .partial()
    .describe('What each decision still open would do'),
});

export default [
  {
    method: 'GET',
    url: '/confirmations',
    summary: 'Confirmations, newest first. With status=under_review, oldest first',
    query: pageQuery({
      as,
      status: oneOf(CONFIRMATION_STATUSES),
      installmentId: recordId,
      q,
      updatedSince,
    }),
    reply: listOf(confirmationSummary),
    handle: (context, { query }) => listConfirmations(context, query),
  },
  {
    method: 'POST',
    url: '/confirmations',
    summary: 'Confirm a payment with a receipt. From the landlord, record one, approved at once',
    body: newConfirmation,
    reply: confirmationReply,
    status: 201,
    handle: (context, { body }) => createConfirmation(context, body),
  },
  {
    method: 'GET',
    url: '/confirmations/:id',
    summary: 'One confirmation',
    params: byId,
    reply: confirmationReply,
    handle: (context, { params }) => readConfirmation(context, params.id),
  },
  {
    method: 'PATCH',
    url: '/confirmations/:id',
    summary: 'Approve, reject, withdraw or reverse',
    params: byId,
    body: decision,
    reply: confirmationReply,
    handle: (context, { params, body }) => decideConfirmation(context, params.id, body),
  },
];
