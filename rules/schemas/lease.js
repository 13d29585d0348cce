import * as z from 'zod';
import { earlierOf } from '../dates.js';
import { FREQUENCIES, LAST_PERIODS } from '../enums.js';
import { toHalalas } from '../money.js';
import { isEvenTerm, leaseSchedule, termProblem } from '../schedule.js';
import { amount, amountOrZero, date, id, optional, personName, phone, refuse } from './fields.js';

const termFields = {
  startDate: date,
  endDate: date,
  rentAmount: amount,
  frequency: z.enum(FREQUENCIES),
  lastPeriod: optional(z.enum(LAST_PERIODS)),
};

const leaseFields = {
  unitId: id,
  tenantPhone: phone,
  tenantName: optional(personName),
  ...termFields,
  deposit: optional(amountOrZero),
};

/** The fields that make the schedule. */
export const TERM_FIELDS = Object.keys(termFields);

function checkTerms(terms, context) {
  const problem = termProblem(terms);
  if (problem) return refuse(context, problem, { field: 'endDate' });
  if (!terms.lastPeriod && !isEvenTerm(terms)) {
    return refuse(context, 'last_period_needed', { field: 'lastPeriod' });
  }
  const schedule = leaseSchedule({ ...terms, rentAmount: toHalalas(terms.rentAmount) });
  if (schedule.some((installment) => installment.amount <= 0)) {
    refuse(context, 'rent_too_small', { field: 'rentAmount' });
  }
}

export const leaseTerms = z.object(termFields).superRefine(checkTerms);

export const newLease = z.object({ ...leaseFields, offerId: optional(id) }).superRefine(checkTerms);

export const leaseChange = z
  .object({ ...leaseFields, status: z.literal('terminated'), terminatedOn: optional(date) })
  .partial();

/** A lease that hasn't begun can be terminated too, so today is always allowed. */
export const termination = ({ startDate, today }) =>
  z.object({
    terminatedOn: date
      .refine((day) => day <= today, 'date_in_future')
      .refine((day) => day >= earlierOf(startDate, today), 'date_before_start'),
  });
