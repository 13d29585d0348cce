import { formatDate, formatMoney, formatUnit, isolate, leftToRight } from '../format.js';
import { installmentGroups, installmentNumbers } from './installment-names.js';
import { inLanguage, label } from './labels.js';

// The last word of a placeholder's name says how its value is written: `dueDate` is a date.
const WRITERS = {
  amount: formatMoney,
  balance: formatMoney,
  waived: formatMoney,
  date: formatDate,
  unit: formatUnit,
  reason: isolate,
  text: isolate,
  number: leftToRight,
  seqs: installmentNumbers,
  installments: installmentGroups,
  category: (category, locale) => label('category', category, locale),
  status: (status, locale) => label('requestStatus', status, locale),
};

const writerOf = (name) => WRITERS[name.replace(/.*(?=[A-Z])/, '').toLowerCase()] ?? String;

/** Fills the `{name}` placeholders of an [Arabic, English] pair, or of a function of the values. */
export const fillTemplate = (pair, locale, values) =>
  inLanguage(typeof pair === 'function' ? pair(values) : pair, locale).replace(
    /\{(\w+)\}/g,
    (_, name) => writerOf(name)(values[name], locale),
  );
