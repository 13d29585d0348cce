import * as z from 'zod';
import { FREQUENCIES, OFFER_STATUSES } from '../enums.js';
import { limits } from '../limits.js';
import { toHalalas } from '../money.js';
import { offerSchedule } from '../schedule.js';
import {
  amount,
  amountOrZero,
  date,
  filePath,
  id,
  optional,
  paragraphs,
  personName,
  phone,
  refuse,
  wholeNumber,
} from './fields.js';

const offerFields = z.object({
  unitId: id,
  prospectName: personName,
  proposedRent: amount,
  frequency: z.enum(FREQUENCIES),
  durationMonths: wholeNumber(1, limits.termMonths),
  startDate: optional(date).describe('With it, the payments have dates'),
  deposit: optional(amountOrZero),
  terms: optional(paragraphs(1, limits.termsLength)),
  validUntil: date,
  contactPhone: optional(phone).describe("Saved as the caller's payTo.contactPhone"),
  pdfPath: optional(filePath),
});

export const newOffer = offerFields
  .extend({ status: z.enum(['draft', 'sent']).default('draft') })
  .superRefine((offer, context) => {
    const schedule = offerSchedule({ ...offer, proposedRent: toHalalas(offer.proposedRent) });
    if (schedule.some((installment) => installment.amount <= 0)) {
      refuse(context, 'rent_too_small', { field: 'proposedRent' });
    }
  });

export const offerChange = offerFields.extend({ status: z.enum(OFFER_STATUSES) }).partial();
