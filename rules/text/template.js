import { formatDate, formatMoney, formatUnit, isolate } from '../format.js';
import { inLanguage, label } from './labels.js';

// A placeholder's name says how its value is written.
const WRITERS = {
  amount: formatMoney,
  balance: formatMoney,
  waived: formatMoney,
  date: formatDate,
  dueDate: formatDate,
  startDate: formatDate,
  endDate: formatDate,
  unit: formatUnit,
  reason: isolate,
  seqs: (seqs, locale) => seqs.join(inLanguage(['، ', ', '], locale)),
  category: (category, locale) => label('category', category, locale),
  requestStatus: (status, locale) => label('requestStatus', status, locale),
};

/** Picks the language of an [Arabic, English] pair and fills its `{name}` placeholders. */
export const fillTemplate = (pair, locale, values) =>
  inLanguage(pair, locale).replace(/\{(\w+)\}/g, (_, name) =>
    (WRITERS[name] ?? String)(values[name], locale),
  );
