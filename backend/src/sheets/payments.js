// The accountant's file: a row for each payment and each refund, and nothing else, so that it can
// be sorted, filtered and summed.
import writeExcelFile from 'write-excel-file/node';
import { addDays } from '../../../rules/dates.js';
import { formatHijri } from '../../../rules/format.js';
import { installmentPurpose } from '../../../rules/text/installment-names.js';
import { inLanguage, label } from '../../../rules/text/labels.js';
import { withoutInvisibles } from '../../../rules/typing.js';

const KINDS = {
  payment: ['سداد', 'Payment'],
  refund: ['استرداد رصيد دائن', 'Refund of credit'],
  deposit_return: ['إعادة مبلغ الضمان', 'Return of the deposit'],
};

// The type is stated, so that a note such as "=1+1" or a reference such as "007" stays text.
const text = (value) =>
  value ? { type: String, format: '@', value: withoutInvisibles(value) } : null;
const day = (date) => ({ type: Date, format: 'yyyy-mm-dd', value: new Date(date) });
const riyals = (halalas) => ({ type: Number, format: '#,##0.00', value: halalas / 100 });

/** Periods that follow each other on one lease are given as one. */
function joinedPeriods(lines) {
  const joined = [];
  for (const line of lines) {
    const last = joined.at(-1);
    const follows =
      last?.periodEnd &&
      last.leaseId === line.leaseId &&
      addDays(last.periodEnd, 1) === line.periodStart;
    if (follows) joined[joined.length - 1] = { ...line, periodStart: last.periodStart };
    else joined.push(line);
  }
  return joined;
}

/** A voucher says all that a payment reached. Without one, it paid the installment that it names. */
function linesOf(entry) {
  if (entry.kind !== 'payment') return [];
  return JSON.parse(entry.voucherDetails ?? '{}').lines ?? [entry];
}

function columnsIn(locale) {
  const list = (names) => [...new Set(names)].join(inLanguage(['، ', ', '], locale));
  const ofUnits = (field) => (entry) => {
    const units = entry.lines.map(({ unit }) => unit).filter(Boolean);
    return text(list((units.length > 0 ? units : [entry]).map((unit) => unit[field])));
  };
  const purposes = ({ lines }) =>
    text(list(joinedPeriods(lines).map((line) => installmentPurpose(line, locale))));
  const signed = ({ kind, amount }) => riyals(kind === 'payment' ? amount : -amount);
  return [
    [['التاريخ', 'Date'], 12, ({ paidOn }) => day(paidOn)],
    [['التاريخ الهجري', 'Hijri date'], 23, ({ paidOn }) => text(formatHijri(paidOn, locale))],
    [['النوع', 'Type'], 20, ({ kind }) => text(inLanguage(KINDS[kind], locale))],
    [['المبلغ (ر.س)', 'Amount (SAR)'], 16, signed],
    [['رقم السند', 'Voucher'], 13, ({ number }) => text(number)],
    [['المستأجر', 'Tenant'], 26, ({ tenantName, tenantPhone }) => text(tenantName ?? tenantPhone)],
    [['الوحدة', 'Unit'], 14, ofUnits('name')],
    [['المبنى', 'Building'], 20, ofUnits('buildingName')],
    [['البيان', 'For'], 36, purposes],
    [['طريقة السداد', 'Method'], 18, ({ method }) => text(label('method', method, locale))],
    [['الرقم المرجعي', 'Reference'], 18, ({ reference }) => text(reference)],
    [['ملاحظة', 'Note'], 40, ({ note }) => text(note)],
  ].map(([title, width, cell]) => ({
    header: { ...text(inLanguage(title, locale)), fontWeight: 'bold', backgroundColor: '#DCFCE7' },
    width,
    cell,
  }));
}

/** Refunds are below zero, so that the amounts sum to what the landlord kept. */
export function writePaymentsSheet({ entries, locale }) {
  const columns = columnsIn(locale);
  const rows = entries.map((entry) => {
    const whole = { ...entry, lines: linesOf(entry) };
    return columns.map(({ cell }) => cell(whole));
  });
  return writeExcelFile([columns.map(({ header }) => header), ...rows], {
    sheet: inLanguage(['المقبوضات', 'Payments'], locale),
    columns: columns.map(({ width }) => ({ width })),
    rightToLeft: locale === 'ar',
    stickyRowsCount: 1,
  }).toBuffer();
}
