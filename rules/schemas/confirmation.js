import * as z from 'zod';
import { METHODS, SHORTFALLS } from '../enums.js';
import { limits } from '../limits.js';
import { toHalalas } from '../money.js';
import {
  amount,
  amountOrZero,
  date,
  filePath,
  id,
  line,
  optional,
  reason,
  refuse,
} from './fields.js';

const shortfall = optional(z.enum(SHORTFALLS));

export const expectedEffect = optional(line(1, 20)).describe(
  'The key of the effect that was shown: 409 if it no longer holds',
);

const previewed = {
  expectedBalance: optional(amountOrZero).describe('What was shown as due: 409 if it is another'),
  expectedEffect,
};

/** The installments that a payment names, in either of its two forms. */
export const namedInstallments = ({ installmentId, installmentIds }) => [
  ...new Set([installmentId, ...(installmentIds ?? [])].filter(Boolean)),
];

export const newConfirmation = z.object({
  installmentId: optional(id),
  installmentIds: optional(z.array(id).max(limits.tableRows, 'split_too_many')).describe(
    'In place of installmentId: several, on any leases between the same two people',
  ),
  amount: amountOrZero,
  paidOn: date,
  method: z.enum(METHODS),
  reference: optional(line(1, limits.referenceLength)).describe(
    "The bank's reference, or a cheque's number",
  ),
  note: optional(reason),
  receiptPath: optional(filePath),
  shortfall,
  ...previewed,
});

/** A tenant needs a receipt and an amount. A landlord's zero with `waive` and a note writes off. */
export const confirmationBy = ({ party, today }) =>
  newConfirmation.superRefine((payment, context) => {
    if (payment.paidOn > today) refuse(context, 'date_in_future', { field: 'paidOn' });
    if (party === 'tenant' && !payment.receiptPath) {
      refuse(context, 'receipt_needed', { field: 'receiptPath' });
    }
    if (toHalalas(payment.amount) > 0) return;
    if (party === 'tenant' || payment.shortfall !== 'waive') {
      refuse(context, 'amount_zero', { field: 'amount' });
    } else if (!payment.note) {
      refuse(context, 'write_off_note', { field: 'note' });
    }
  });

export const approval = z.object({
  amount: optional(amount).describe('What the bank shows, if the tenant stated another amount'),
  paidOn: optional(date).describe('Likewise'),
  shortfall,
  ...previewed,
});

export const approvalBy = (today) =>
  approval.superRefine(({ paidOn }, context) => {
    if (paidOn > today) refuse(context, 'date_in_future', { field: 'paidOn' });
  });

export const rejection = z.object({ rejectReason: reason, expectedEffect });

export const reversal = z.object({ reverseReason: reason, expectedEffect });

export const reversed = reversal.extend({ status: z.literal('reversed') });

export const decision = z.discriminatedUnion('status', [
  approval.extend({ status: z.literal('approved') }),
  rejection.extend({ status: z.literal('rejected') }),
  z.object({ status: z.literal('withdrawn') }),
  reversed,
]);
