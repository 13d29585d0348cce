import * as z from 'zod';
import { INSTALLMENT_STATUSES } from '../../../rules/enums.js';
import { listInstallments, readInstallment } from '../services/payments/installments.js';
import {
  as,
  byId,
  count,
  day,
  flag,
  listOf,
  money,
  oneOf,
  pageQuery,
  parties,
  q,
  recordId,
  uuid,
} from './common.js';
import { attempt, installmentSummary, timeline } from './confirmations.js';
import { leaseSummary } from './leases.js';

export const installmentReply = installmentSummary.extend({
  leaseId: uuid,
  paid: money,
  waived: money,
  paidAt: day.nullable(),
  overdue: z.boolean(),
  daysLate: count,
  payable: z.boolean().describe('A payment can be confirmed or recorded on it'),
  ...parties,
});

const ledgerPayment = attempt.pick({
  installmentId: true,
  status: true,
  amount: true,
  waived: true,
  paidOn: true,
});

export default [
  {
    method: 'GET',
    url: '/installments',
    summary: "Installments, oldest first. With leaseId, that lease's whole schedule in one page",
    query: pageQuery({
      leaseId: recordId,
      as,
      overdue: flag,
      payable: flag.describe("Overdue ones, and each lease's next"),
      status: oneOf(INSTALLMENT_STATUSES),
      q,
    }),
    reply: listOf(installmentReply, {
      lease: leaseSummary.optional().describe('With leaseId'),
      payments: z
        .array(ledgerPayment)
        .optional()
        .describe('With leaseId: the approved and waiting ones'),
    }),
    handle: (context, { query }) => listInstallments(context, query),
  },
  {
    method: 'GET',
    url: '/installments/:id',
    summary: 'One installment, with every attempt to pay it',
    params: byId,
    reply: installmentReply.extend({ attempts: z.array(attempt), timeline }),
    handle: (context, { params }) => readInstallment(context, params.id),
  },
];
