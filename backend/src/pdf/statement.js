import { formatDate, formatPhone, leftToRight } from '../../../rules/format.js';
import { statementLineText } from '../../../rules/statement.js';
import { inLanguage, label } from '../../../rules/text/labels.js';
import {
  describeUnit,
  figure,
  inBothCalendars,
  money,
  NO_TAX_INVOICE,
  printable,
  typed,
} from './phrases.js';
import { typeset } from './typeset.js';

const WORDS = {
  title: ['كشف حساب', 'Statement of account'],
  unit: ['الوحدة', 'Unit'],
  term: ['مدة العقد', 'Lease term'],
  date: ['التاريخ', 'Date'],
  description: ['البيان', 'Description'],
  debit: ['مدين', 'Debit'],
  credit: ['دائن', 'Credit'],
  balance: ['الرصيد', 'Balance'],
  amount: ['المبلغ', 'Amount'],
  total: ['الإجمالي', 'Total'],
  owed: ['المستحق على المستأجر', 'Owed by the tenant'],
  inFavour: ['رصيد لصالح المستأجر', "In the tenant's favour"],
  settled: ['لا مبالغ مستحقة', 'Nothing is owed'],
  empty: ['لم يُستحق أو يُسدَّد أي مبلغ بعد.', 'Nothing has fallen due or been paid yet.'],
  key: [
    'المبالغ بالريال السعودي. الرصيد السالب لصالح المستأجر.',
    "Amounts are in Saudi riyals. A balance below zero is in the tenant's favour.",
  ],
  waiting: ['قيد المراجعة، ولم يُحتسب في الرصيد', 'Under review, and not counted in the balance'],
};

function depositNote({ amount, returned }, locale) {
  if (amount === 0) return null;
  const [whole, back] = [money(amount, locale), money(returned, locale)];
  return inLanguage(
    [
      `مبلغ الضمان ${whole}${returned > 0 ? `، أُعيد منه ${back}` : ''}. ولا يدخل في هذا الرصيد.`,
      `The deposit is ${whole}${returned > 0 ? `, of which ${back} was returned` : ''}. It is no part of this balance.`,
    ],
    locale,
  );
}

function factsOf({ unit, landlordName, tenantName, tenantPhone, startDate, lastDay }, locale) {
  const [first, last] = [startDate, lastDay].map((date) => inBothCalendars(date, locale));
  const between = (part) => [first[part], last[part]].join(inLanguage([' إلى ', ' to '], locale));
  const tenant = tenantName ?? (tenantPhone && formatPhone(tenantPhone));
  return [
    [label('role', 'tenant', locale), tenant && { text: typed(tenant) }],
    [label('role', 'landlord', locale), landlordName && { text: typed(landlordName) }],
    [inLanguage(WORDS.unit, locale), describeUnit(unit, locale)],
    [inLanguage(WORDS.term, locale), { text: between('text'), caption: between('caption') }],
  ]
    .filter(([, value]) => value)
    .map(([name, value]) => ({ label: name, value }));
}

/** A lease's statement as `readStatement` gives it, in the reader's language. */
export function drawStatement({ locale, lease, today, lines, balance, totals, waiting, deposit }) {
  const say = (key) => ({ text: inLanguage(WORDS[key], locale) });
  const cell = (halalas) => ({ text: leftToRight(figure(halalas)) });
  const unlessZero = (halalas) => (halalas === 0 ? { text: '' } : cell(halalas));
  const outcome = balance > 0 ? 'owed' : balance < 0 ? 'inFavour' : 'settled';

  function wording(line) {
    const { title, detail, references } = statementLineText(line, locale);
    const caption = [detail, references].filter(Boolean).join(' · ');
    return [
      inBothCalendars(line.date, locale),
      { text: title, caption: printable(caption) || null },
    ];
  }
  const lineRow = (line) => [
    ...wording(line),
    unlessZero(line.debit),
    unlessZero(line.credit),
    cell(line.balance),
  ];
  const waitingRow = (payment) => [...wording(payment), cell(payment.amount)];

  const day = formatDate(today, locale);
  return typeset('statement', {
    language: locale,
    title: say('title'),
    reference: inBothCalendars(today, locale),
    facts: factsOf(lease, locale),
    closing: {
      label: inLanguage([`الرصيد في ${day}`, `Balance on ${day}`], locale),
      figures: money(Math.abs(balance), locale),
      words: say(outcome),
    },
    lines: {
      columns: ['date', 'description', 'debit', 'credit', 'balance'].map(say),
      rows: lines.map(lineRow),
      total: [say('total'), cell(totals.debit), cell(totals.credit), cell(balance)],
    },
    notes: [say(lines.length > 0 ? 'key' : 'empty').text, depositNote(deposit, locale)].filter(
      Boolean,
    ),
    waiting: {
      title: say('waiting'),
      columns: ['date', 'description', 'amount'].map(say),
      rows: waiting.map(waitingRow),
    },
    disclaimer: { text: inLanguage(NO_TAX_INVOICE, locale) },
  });
}
