import * as z from 'zod';
import { METHODS, SHORTFALLS } from '../enums.js';
import { toHalalas } from '../money.js';
import { amountOrZero, date, filePath, id, optional, reason, refuse } from './fields.js';

const shortfall = optional(z.enum(SHORTFALLS));

export const newConfirmation = z.object({
  installmentId: id,
  amount: amountOrZero,
  paidOn: date,
  method: z.enum(METHODS),
  note: optional(reason),
  receiptPath: optional(filePath),
  shortfall,
  expectedBalance: optional(amountOrZero),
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

export const rejection = z.object({ rejectReason: reason });

export const reversal = z.object({ reverseReason: reason });

export const decision = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved'), shortfall, expectedBalance: optional(amountOrZero) }),
  rejection.extend({ status: z.literal('rejected') }),
  z.object({ status: z.literal('withdrawn') }),
  reversal.extend({ status: z.literal('reversed') }),
]);
