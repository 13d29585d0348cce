import { addDays, addMonths, daysBetween, earlierOf, laterOf } from './dates.js';
import { limits } from './limits.js';
import { shareOf } from './money.js';

const PERIOD_MONTHS = { monthly: 1, quarterly: 3, semiannual: 6, annual: 12 };

const monthIndex = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** The fewest months that, added to the start, reach or pass the end. */
export function termMonths(startDate, endDate) {
  const months = monthIndex(endDate) - monthIndex(startDate);
  return addMonths(startDate, months) >= endDate ? months : months + 1;
}

/** The last day of a term of whole months. */
export const termEnd = (startDate, months) => addDays(addMonths(startDate, months), -1);

/** A lease that ends on its start's anniversary hands over on that day. */
export const lastDayLet = ({ startDate, endDate }) =>
  earlierOf(endDate, termEnd(startDate, termMonths(startDate, endDate)));

/** The code of what is wrong with a lease's dates, if anything is. */
export function termProblem({ startDate, endDate }) {
  if (endDate <= startDate) return 'end_before_start';
  if (endDate < termEnd(startDate, 1)) return 'term_too_short';
  if (termMonths(startDate, endDate) > limits.termMonths) return 'term_too_long';
  return null;
}

/** An uneven term has a short last period, and the landlord must say how it is billed. */
export function isEvenTerm({ startDate, endDate, frequency }) {
  const months = termMonths(startDate, endDate);
  return months % PERIOD_MONTHS[frequency] === 0 && endDate >= termEnd(startDate, months);
}

function proratedRent(annualRent, startDate, endDate) {
  const months = termMonths(startDate, endDate);
  const lastMonthStart = addMonths(startDate, months - 1);
  const monthDays = daysBetween(lastMonthStart, addMonths(startDate, months));
  const daysLet = Math.min(monthDays, daysBetween(lastMonthStart, endDate) + 1);
  return shareOf(annualRent, (months - 1) * monthDays + daysLet, 12 * monthDays);
}

/** Equal installments, the last taking whatever the others leave of the total. */
function divide(annualRent, period, months, total) {
  const count = Math.ceil(months / period);
  const regular = shareOf(annualRent, period, 12);
  return Array.from({ length: count }, (_, index) => ({
    seq: index + 1,
    month: index * period + 1,
    amount: index < count - 1 ? regular : total - regular * index,
  }));
}

/** A lease's installments as `{seq, dueDate, amount}`. The rent is annual, in halalas. */
export function leaseSchedule({ startDate, endDate, rentAmount, frequency, lastPeriod }) {
  const period = PERIOD_MONTHS[frequency];
  const months = termMonths(startDate, endDate);
  const total =
    lastPeriod === 'prorated'
      ? proratedRent(rentAmount, startDate, endDate)
      : shareOf(rentAmount, Math.ceil(months / period) * period, 12);
  return divide(rentAmount, period, months, total).map(({ seq, month, amount }) => ({
    seq,
    dueDate: addMonths(startDate, month - 1),
    amount,
  }));
}

/** The order in which installments are shown and filled. */
export const byDueDate = (first, second) =>
  first.dueDate === second.dueDate
    ? first.seq - second.seq
    : daysBetween(second.dueDate, first.dueDate);

/**
 * A table's rows by due date, each with the part of the term that it pays for. A charge has none.
 * Rent rows that would have no day of their own, such as two due together, share one period.
 */
export function withPeriods(rows, { startDate, endDate }) {
  const sorted = [...rows].sort(byDueDate);
  const rent = sorted.filter(({ label }) => !label);
  const laterRent = rent.filter(({ dueDate }) => dueDate > rent[0].dueDate);
  const starts = [
    startDate,
    ...laterRent.map(({ dueDate }) => dueDate).filter((day) => day > startDate && day <= endDate),
  ];
  return sorted.map((row) => {
    if (row.label) return { ...row, periodStart: null, periodEnd: null };
    const day = row.dueDate > rent[0].dueDate ? laterOf(row.dueDate, startDate) : startDate;
    const next = starts.findIndex((start) => start > day);
    return next < 0
      ? { ...row, periodStart: starts.at(-1), periodEnd: endDate }
      : { ...row, periodStart: starts[next - 1], periodEnd: addDays(starts[next], -1) };
  });
}

/** An offer has no start date, so its payments are `{seq, month, amount}` by month of the term. */
export function offerSchedule({ proposedRent, frequency, durationMonths }) {
  const total = shareOf(proposedRent, durationMonths, 12);
  return divide(proposedRent, PERIOD_MONTHS[frequency], durationMonths, total);
}
