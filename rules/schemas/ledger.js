import * as z from 'zod';
import { date } from './fields.js';

export const paidThrough = z.object({ date });

export const paidThroughBy = (today) =>
  z.object({ date: date.refine((day) => day <= today, 'date_in_future') });
