import * as z from 'zod';
import { looksAutomatic } from '../document-numbers.js';
import { DOCUMENT_TYPES } from '../enums.js';
import { limits } from '../limits.js';
import { latinDigits } from '../typing.js';
import {
  amount,
  date,
  filePath,
  id,
  line,
  optional,
  paragraphs,
  personName,
  reason,
  refuse,
} from './fields.js';

const typedNumber = line(1, 40)
  .transform(latinDigits)
  .refine((number) => !looksAutomatic(number), 'number_automatic');

export const newDocument = z.object({
  type: z.enum(DOCUMENT_TYPES),
  amount,
  issueDate: date,
  number: optional(typedNumber),
  leaseId: optional(id),
  partyName: optional(personName).describe("The other party, if not the lease's tenant"),
  description: optional(paragraphs(1, limits.descriptionLength)).describe('What it is for'),
  pdfPath: optional(filePath),
});

export const documentVoiding = z.object({ voidReason: reason });

export const exportPeriod = z
  .object({
    from: date.default(`${limits.firstYear}-01-01`),
    to: date.default(`${limits.lastYear}-12-31`),
  })
  .superRefine(({ from, to }, context) => {
    if (to < from) refuse(context, 'range_backwards', { field: 'to' });
  });
