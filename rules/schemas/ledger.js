import * as z from 'zod';
import { METHODS } from '../enums.js';
import { expectedEffect } from './confirmation.js';
import { amount, amountOrZero, date, id, optional, reason } from './fields.js';

const notAfter = (today) => date.refine((day) => day <= today, 'date_in_future');

export const paidThrough = z.object({
  date,
  expectedAmount: optional(amountOrZero).describe('The sum that was shown: 409 if it is another'),
});

export const paidThroughBy = (today) => paidThrough.extend({ date: notAfter(today) });

export const newRefund = z.object({
  of: z.enum(['credit', 'deposit']),
  amount,
  paidOn: date,
  method: z.enum(METHODS),
  note: optional(reason),
});

export const refundBy = (today) => newRefund.extend({ paidOn: notAfter(today) });

export const newCreditMove = z.object({
  toLeaseId: id.describe('Another lease of the same tenant'),
  amount,
  expectedEffect,
});
