import * as z from 'zod';
import { FREQUENCIES, LAST_PERIODS } from '../enums.js';
import { limits } from '../limits.js';
import { toHalalas } from '../money.js';
import { isEvenTerm, leaseSchedule, termProblem } from '../schedule.js';
import { expectedEffect } from './confirmation.js';
import {
  amount,
  amountOrZero,
  date,
  id,
  line,
  optional,
  paragraphs,
  personName,
  phone,
  reason,
  refuse,
  wholeNumber,
} from './fields.js';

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
  terms: optional(paragraphs(1, limits.termsLength)).describe('Free text, for both parties'),
  paymentNote: optional(reason).describe(
    'Shown to the tenant where they pay, such as an Ejar number',
  ),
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

export const tableRow = z.object({
  dueDate: date,
  amount,
  label: optional(line(1, limits.labelLength)).describe('Makes it a charge. One without is rent'),
});

const tableOf = (row) => z.array(row).min(1, 'table_empty').max(limits.tableRows, 'table_too_long');

export const newLease = z
  .object({
    ...leaseFields,
    offerId: optional(id).describe('An accepted offer. Its deposit and terms are the defaults'),
    installments: optional(tableOf(tableRow)).describe('In place of those of the formula'),
    paidThrough: optional(date).describe('Records what fell due by this day as paid'),
    renewsLeaseId: optional(id).describe('With the same tenant, its credit moves to the new lease'),
  })
  .superRefine(checkTerms);

export const newLeaseBy = (today) =>
  newLease.refine(({ paidThrough }) => !(paidThrough > today), {
    error: 'date_in_future',
    path: ['paidThrough'],
  });

export const leaseChange = z
  .object({
    ...leaseFields,
    sameTenant: z.boolean().describe('The new number is that of the same person'),
    replaceTable: z.boolean().describe('New dates or rent may replace an edited table'),
    expectedEffect,
    status: z.literal('terminated'),
    terminatedOn: optional(date).describe('May be in the future. Null takes a termination back'),
  })
  .partial();

const namesEachOnce = (rows) => {
  const ids = rows.map((row) => row.id).filter(Boolean);
  return new Set(ids).size === ids.length;
};

export const tableChange = z.object({
  items: tableOf(tableRow.extend({ id: optional(id).describe('Left out for a new row') }))
    .refine(namesEachOnce, 'table_row_twice')
    .describe('The whole table. A row that is left out is removed'),
  expectedEffect,
  tableVersion: optional(wholeNumber(0, Number.MAX_SAFE_INTEGER)).describe(
    "The lease's, when the table was read: 409 if it has changed since",
  ),
});

/**
 * A day past the end counts as the end. A lease that hasn't begun can be terminated too, so today
 * is always allowed, and so is the day that it already has.
 */
export const termination = ({ startDate, endDate, terminatedOn }, today) =>
  z.object({
    terminatedOn: date
      .refine((day) => day >= startDate || [today, terminatedOn].includes(day), 'date_before_start')
      .transform((day) => (day > endDate ? endDate : day)),
  });
