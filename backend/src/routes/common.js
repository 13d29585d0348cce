// The pieces that routes' queries and replies are made of.
import * as z from 'zod';
import { ROLES, UNIT_TYPES } from '../../../rules/enums.js';
import { limits } from '../../../rules/limits.js';
import { toDecimal } from '../../../rules/money.js';
import { date, id, line, optional, wholeNumber } from '../../../rules/schemas/fields.js';

export const byId = z.object({ id });

const cursor = z
  .string()
  .transform((text) => text.split('_'))
  .pipe(z.union([z.tuple([id]), z.tuple([date, id])]));

export const pageQuery = (filters) =>
  z.object({
    ...filters,
    limit: wholeNumber(1, Number.MAX_SAFE_INTEGER)
      .transform((limit) => Math.min(limit, limits.pageSize))
      .default(limits.usualPageSize)
      .describe(`Rows a page, at most ${limits.pageSize}`),
    cursor: optional(cursor).describe("The previous page's nextCursor"),
  });

export const oneOf = (values) => optional(z.enum(values));
export const recordId = optional(id);
export const flag = optional(z.stringbool());
export const as = z.enum(ROLES).optional().describe('By default, the active role');
export const q = optional(line(1, 100)).describe('Words to search for');
export const updatedSince = optional(
  z.iso
    .datetime({ offset: true })
    .or(z.iso.date())
    .transform((moment) => new Date(moment))
    .refine((moment) => moment.getUTCFullYear() >= 1 && moment.getUTCFullYear() <= 9999, 'invalid')
    .transform((moment) => moment.toISOString()),
);

// A reply's schema chooses its fields and turns halalas into decimals. Formats are only described.
export const text = z.string();
export const uuid = z.string().meta({ format: 'uuid' });
export const day = z.string().meta({ format: 'date' });
export const moment = z.string().meta({ format: 'date-time' });
export const count = z.number();
export const decimal = z.string().describe('Riyals, such as "15000.00"');
export const money = z.number().transform(toDecimal).pipe(decimal);

export const listOf = (item, more) =>
  z.object({ items: z.array(item), nextCursor: text.nullable(), ...more });

export const unitSummary = z.object({
  id: uuid,
  name: text,
  buildingName: text,
  city: text,
  type: z.enum(UNIT_TYPES),
});

export const parties = {
  party: z.enum(ROLES).describe("The caller's tie to this record"),
  unit: unitSummary,
  landlordName: text.nullable(),
  tenantName: text.nullable(),
  tenantPhone: text.nullable(),
};

export const noContent = z.null().describe('Done');
export const fileBytes = z.string().meta({ format: 'binary', description: 'The file' });

export const errorReply = z.object({
  code: text,
  message: text,
  fields: z.record(text, text).optional(),
  recordId: uuid.optional().describe('With idempotency_conflict: what the first request made'),
  retryAfter: count.optional().describe('With 429: seconds to wait'),
});
