// The shapes that the routes of payments, installments and a lease's account share.
import * as z from 'zod';
import {
  CONFIRMATION_STATUSES,
  INSTALLMENT_STATUSES,
  METHODS,
  SHORTFALLS,
} from '../../../rules/enums.js';
import { count, day, decimal, moment, money, text, unitSummary, uuid } from './common.js';

export const installmentName = {
  seq: count,
  label: text.nullable().describe('What a charge is for. Null for rent'),
  periodStart: day.nullable(),
  periodEnd: day.nullable(),
};

const installmentStatus = z.enum(INSTALLMENT_STATUSES);

export const installmentSummary = z.object({
  id: uuid,
  ...installmentName,
  dueDate: day,
  amount: money,
  balance: money,
  status: installmentStatus,
});

const onInstallment = { installmentId: uuid, leaseId: uuid, ...installmentName, dueDate: day };

export const effectLine = z.object({ ...onInstallment, amount: decimal });
export const paidLine = effectLine.extend({ inFull: z.boolean() });
export const effectKey = text.describe('Send it back as expectedEffect');
export const blocked = z.boolean().describe('It would take away credit already refunded or moved');

export const shift = z.object({
  covers: z.array(paidLine).describe('The installments that money moves onto'),
  reopens: z.array(effectLine).describe('The installments that money moves off'),
});

const paymentLine = z.object({
  ...onInstallment,
  unit: unitSummary,
  amount: money.describe("This installment's share. Zero if a corrected amount doesn't reach it"),
  dueAmount: money,
  waived: money,
  balance: money,
  status: installmentStatus,
});

export const payment = z.object({
  id: uuid,
  installmentId: uuid.describe('The oldest that it names'),
  leaseId: uuid,
  tenantId: uuid.nullable().describe('Null when the landlord recorded it'),
  source: z.enum(['tenant', 'landlord', 'history']),
  amount: money,
  claimedAmount: money.describe('As the tenant stated it, before any correction'),
  dueAmount: money,
  waived: money,
  shortfall: z.enum(SHORTFALLS).nullable(),
  paidOn: day,
  claimedPaidOn: day,
  method: z.enum(METHODS),
  reference: text.nullable(),
  note: text.nullable(),
  receiptPath: text.nullable(),
  status: z.enum(CONFIRMATION_STATUSES),
  rejectReason: text.nullable(),
  reverseReason: text.nullable(),
  documentId: uuid.nullable().describe('Its voucher'),
  documentNumber: text.nullable(),
  lines: z.array(paymentLine).describe('The installments that it names, oldest first'),
  seenAt: moment.nullable().describe('When the landlord first had it on screen'),
  reviewedAt: moment.nullable(),
  createdAt: moment,
  updatedAt: moment,
});

export const timeline = z
  .array(
    z.object({
      event: z.enum([
        'submitted',
        'seen',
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
      paidOn: day,
      claimedAmount: money,
      claimedPaidOn: day,
      waived: money,
      reason: text.nullable(),
    }),
  )
  .describe('What happened to every payment on the same installments, oldest first');
