import * as z from 'zod';
import { INSTALLMENT_STATUSES } from '../../../rules/enums.js';
import { date, optional } from '../../../rules/schemas/fields.js';
import {
  listInstallments,
  listSchedules,
  readInstallment,
} from '../services/payments/installments.js';
import {
  as,
  byId,
  count,
  day,
  flag,
  listOf,
  moment,
  money,
  oneOf,
  pageQuery,
  parties,
  q,
  recordId,
  text,
  uuid,
} from './common.js';
import { leaseSummary } from './leases.js';
import { installmentSummary, payment, timeline } from './payment-replies.js';

export const installmentReply = installmentSummary.extend({
  leaseId: uuid,
  paid: money,
  waived: money,
  paidAt: day.nullable(),
  overdue: z.boolean(),
  daysLate: count,
  payable: z.boolean().describe('A payment can be confirmed or recorded on it'),
  waitingId: uuid.nullable().describe('Its payment under review'),
  rejection: z
    .object({ confirmationId: uuid, reason: text })
    .nullable()
    .describe('While it is unpaid and its last payment was rejected'),
  ...parties,
});

const ledgerEntry = z.object({
  id: uuid,
  amount: money,
  paidOn: day,
  countedAt: moment.nullable(),
});

const ledger = z.object({
  lease: leaseSummary,
  payments: z
    .array(ledgerEntry.extend({ installmentId: uuid, status: payment.shape.status, waived: money }))
    .describe("Each installment's share of the approved and waiting payments"),
  inflows: z.array(ledgerEntry).describe('Credit moved here from other leases'),
  outflows: z.array(ledgerEntry).describe('Credit refunded or moved away'),
});

const paidBy = z.object({
  confirmationId: uuid.nullable().describe("Null for moved credit, or an earlier tenant's payment"),
  moveId: uuid.nullable(),
  amount: money,
  paidOn: day,
  method: payment.shape.method.nullable(),
  documentId: uuid.nullable(),
  documentNumber: text.nullable(),
});

export default [
  {
    method: 'GET',
    url: '/installments',
    summary:
      "Installments, oldest first. With leaseId, that lease's whole schedule in one page, and its ledger",
    query: pageQuery({
      leaseId: recordId,
      as,
      overdue: flag,
      payable: flag.describe("Overdue ones, and each lease's next"),
      status: oneOf(INSTALLMENT_STATUSES),
      from: optional(date).describe('The first due date'),
      to: optional(date).describe('The last due date'),
      q,
    }),
    reply: listOf(installmentReply, ledger.partial().shape),
    handle: (context, { query }) => listInstallments(context, query),
  },
  {
    method: 'GET',
    url: '/installments/:id',
    summary: 'One installment, with what paid it and every payment that named it',
    params: byId,
    reply: installmentReply.extend({
      paidBy: z.array(paidBy),
      attempts: z.array(payment),
      timeline,
    }),
    handle: (context, { params }) => readInstallment(context, params.id),
  },
  {
    method: 'GET',
    url: '/leases/:id/schedules',
    summary:
      "A lease's schedule, then those of the same two people's other leases with something to pay",
    params: byId,
    reply: z.object({ items: z.array(listOf(installmentReply, ledger.shape)) }),
    handle: (context, { params }) => listSchedules(context, params.id),
  },
];
