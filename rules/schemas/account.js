import * as z from 'zod';
import { LOCALES, ROLES } from '../enums.js';
import { limits } from '../limits.js';
import { code, line, optional, personName, phone, wholeNumber } from './fields.js';

export const codeRequest = z.object({ phone });

export const codeAnswer = z.object({ phone, code });

export const newProfile = z.object({
  fullName: personName,
  role: z.enum(ROLES),
  locale: z.enum(LOCALES).optional(),
});

export const profileChange = z
  .object({
    fullName: personName,
    activeRole: z.enum(ROLES),
    locale: z.enum(LOCALES),
    remindDaysBefore: wholeNumber(0, limits.remindDaysBefore),
    pushToken: optional(line(1, 4096)),
  })
  .partial();
