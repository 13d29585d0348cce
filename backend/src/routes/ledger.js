import * as z from 'zod';
import { LEASE_STATUSES, METHODS } from '../../../rules/enums.js';
import { reversed } from '../../../rules/schemas/confirmation.js';
import { newCreditMove, newRefund, paidThrough } from '../../../rules/schemas/ledger.js';
import { STATEMENT_KINDS } from '../../../rules/statement.js';
import { readCredit } from '../services/payments/credit-view.js';
import {
  moveCredit,
  recordRefund,
  reverseMove,
  reverseRefund,
} from '../services/payments/credit.js';
import { recordPaidThrough } from '../services/payments/paid-through.js';
import { readStatement } from '../services/payments/statement.js';
import { byId, day, moment, money, text, unitSummary, uuid } from './common.js';
import { leaseReply, leaseSummary } from './leases.js';
import { blocked, effectKey, installmentName, shift } from './payment-replies.js';

const method = z.enum(METHODS).nullable();
const otherUnit = unitSummary.nullable().describe("For a move: the other lease's");

const outflow = z.object({
  id: uuid,
  kind: z.enum(['refund', 'deposit_return', 'move']),
  leaseId: uuid,
  toLeaseId: uuid.nullable(),
  amount: money,
  paidOn: day,
  method,
  note: text.nullable(),
  documentId: uuid.nullable().describe('Its payment voucher'),
  documentNumber: text.nullable(),
  reversedAt: moment.nullable(),
  reverseReason: text.nullable(),
  createdAt: moment,
});

const creditReply = z.object({
  credit: money,
  deposit: money,
  depositReturned: money,
  depositCarried: money.describe("Held on the same tenant's renewal"),
  depositHeld: money.describe('What can still be returned on this lease'),
  items: z
    .array(
      outflow.extend({
        otherUnit,
        reversal: shift.extend({ blocked, key: effectKey }).optional().describe('For the landlord'),
      }),
    )
    .describe('Refunds, and moves in and out, newest first'),
  otherLeases: z
    .array(
      z.object({
        id: uuid,
        unit: unitSummary,
        startDate: day,
        endDate: day,
        status: z.enum(LEASE_STATUSES),
        remaining: money,
      }),
    )
    .describe('For the landlord: where the credit can move'),
});

const entry = z.object({
  date: day,
  installments: z.array(z.object(installmentName)),
  method,
  reference: text.nullable(),
  confirmationId: uuid.nullable(),
});

const balance = money.describe("Riyals. With a minus sign it is in the tenant's favour");

const statementReply = z.object({
  lease: leaseSummary,
  today: day,
  lines: z.array(
    entry.extend({
      kind: z.enum(STATEMENT_KINDS),
      debit: money,
      credit: money,
      balance,
      installmentId: uuid.nullable(),
      documentId: uuid.nullable(),
      documentNumber: text.nullable(),
      otherUnit,
    }),
  ),
  balance,
  totals: z.object({ debit: money, credit: money }),
  waiting: z.array(entry.extend({ amount: money })).describe("Under review, so they don't count"),
  deposit: z.object({ amount: money, returned: money }),
});

export default [
  {
    method: 'POST',
    url: '/leases/:id/paid-through',
    summary: 'Record every open balance due by a date as paid',
    params: byId,
    body: paidThrough,
    reply: leaseReply,
    handle: (context, { params, body }) => recordPaidThrough(context, params.id, body),
  },
  {
    method: 'GET',
    url: '/leases/:id/credit',
    summary: "A lease's credit and deposit, with its refunds and moves",
    params: byId,
    reply: creditReply,
    handle: (context, { params }) => readCredit(context, params.id),
  },
  {
    method: 'POST',
    url: '/leases/:id/refunds',
    summary: 'Record a refund of credit or a return of the deposit, with a payment voucher',
    params: byId,
    body: newRefund,
    reply: outflow,
    status: 201,
    handle: (context, { params, body }) => recordRefund(context, params.id, body),
  },
  {
    method: 'PATCH',
    url: '/refunds/:id',
    summary: "Reverse a refund or a deposit's return, and void its voucher",
    params: byId,
    body: reversed,
    reply: outflow,
    handle: (context, { params, body }) => reverseRefund(context, params.id, body),
  },
  {
    method: 'POST',
    url: '/leases/:id/credit-moves',
    summary: 'Move credit to another lease of the same tenant',
    params: byId,
    body: newCreditMove,
    reply: outflow,
    status: 201,
    handle: (context, { params, body }) => moveCredit(context, params.id, body),
  },
  {
    method: 'PATCH',
    url: '/credit-moves/:id',
    summary: 'Reverse a move of credit',
    params: byId,
    body: reversed,
    reply: outflow,
    handle: (context, { params, body }) => reverseMove(context, params.id, body),
  },
  {
    method: 'GET',
    url: '/leases/:id/statement',
    summary: "A lease's statement up to today, oldest first, with a running balance",
    params: byId,
    reply: statementReply,
    handle: (context, { params }) => readStatement(context, params.id),
  },
];
