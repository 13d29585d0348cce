import * as z from 'zod';
import { LOCALES, ROLES } from '../enums.js';
import { readIban } from '../iban.js';
import { limits } from '../limits.js';
import {
  code,
  line,
  optional,
  paragraphs,
  personName,
  phone,
  refuse,
  wholeNumber,
} from './fields.js';

export const codeRequest = z.object({ phone });

export const codeAnswer = z.object({ phone, code });

export const signInAnswer = codeAnswer.extend({
  fullName: optional(personName).describe("After name_needed: the account's name"),
  newHolder: z
    .boolean()
    .optional()
    .describe('After name_needed: the number is newly theirs, so it leaves the old account'),
});

export const newProfile = z.object({
  fullName: personName,
  role: z.enum(ROLES),
  locale: z.enum(LOCALES).optional(),
});

const iban = z
  .string()
  .transform((typed, context) => {
    const read = readIban(typed);
    return read.iban ?? refuse(context, read.problem);
  })
  .describe('A Saudi IBAN, however it is spaced');

export const payToDetails = z.object({
  iban: optional(iban),
  accountName: optional(personName),
  contactPhone: optional(phone),
  note: optional(paragraphs(1, limits.reasonLength)),
});

export const profileChange = z
  .object({
    fullName: personName,
    activeRole: z.enum(ROLES),
    locale: z.enum(LOCALES),
    remindDaysBefore: wholeNumber(0, limits.remindDaysBefore),
    pushToken: optional(line(1, 4096)),
    payTo: payToDetails
      .nullable()
      .describe('What tenants are shown. A field left out stays, and null removes it'),
  })
  .partial();
