// What installments are called, in the app, notices and PDFs alike.
import { formatDate, formatUnit, isolate } from '../format.js';
import { inLanguage } from './labels.js';

const WORDS = {
  noun: [
    ['الدفعة', 'installment'],
    ['الدفعتان', 'installments'],
    ['الدفعات', 'installments'],
  ],
  from: ['من ', ''],
  to: [' إلى ', ' to '],
  comma: [' و', ', '],
  and: [' و', ' and '],
};

function range(first, last, locale) {
  return inLanguage(WORDS.from, locale) + first + inLanguage(WORDS.to, locale) + last;
}

/** Numbers with their noun, and runs in words, since "2–4" shows backwards in Arabic. */
export function installmentNumbers(seqs, locale) {
  const runs = [];
  for (const seq of [...seqs].sort((first, second) => first - second)) {
    if (runs.at(-1)?.at(-1) === seq - 1) runs.at(-1).push(seq);
    else runs.push([seq]);
  }
  const parts = runs.flatMap((run) => (run.length > 2 ? range(run[0], run.at(-1), locale) : run));
  const last = parts.pop();
  const list = [parts.join(inLanguage(WORDS.comma, locale)), last].filter(Boolean);
  const noun = inLanguage(WORDS.noun[Math.min(seqs.length, 3) - 1], locale);
  return `${noun} ${list.join(inLanguage(WORDS.and, locale))}`;
}

/** `{seqs, unit}` for each lease. The unit is left out where only one lease is meant. */
export const installmentGroups = (groups, locale) =>
  groups
    .map(
      ({ seqs, unit }) => installmentNumbers(seqs, locale) + (unit ? ` (${formatUnit(unit)})` : ''),
    )
    .join(inLanguage(WORDS.and, locale));

/** What an installment is for: a charge's label, or the time that its rent pays for. */
export function installmentPurpose({ label, periodStart, periodEnd }, locale) {
  if (label) return isolate(label);
  if (!periodStart) return inLanguage(['إيجار', 'Rent'], locale);
  const start = formatDate(periodStart, locale);
  const sameYear = periodStart.slice(0, 4) === periodEnd.slice(0, 4);
  return range(
    sameYear ? start.replace(/ \d+$/, '') : start,
    formatDate(periodEnd, locale),
    locale,
  );
}
