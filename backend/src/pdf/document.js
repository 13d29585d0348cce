import { formatDate, formatPhone, leftToRight } from '../../../rules/format.js';
import { installmentPurpose } from '../../../rules/text/installment-names.js';
import { LABELS } from '../../../rules/text/labels.js';
import { amountInWords } from './amount-in-words.js';
import {
  describeUnit,
  figure,
  inBothCalendars,
  money,
  NO_TAX_INVOICE,
  printable,
  typed,
  typedParagraphs,
  unitLine,
} from './phrases.js';
import { typeset } from './typeset.js';

const WORDS = {
  amount: ['المبلغ', 'Amount'],
  date: ['تاريخ الإصدار', 'Issue date'],
  unit: ['الوحدة', 'Unit'],
  purpose: ['وذلك عن', 'For'],
  description: ['البيان', 'Description'],
  paidOn: ['تاريخ السداد', 'Paid on'],
  refundedOn: ['تاريخ الصرف', 'Paid on'],
  method: ['طريقة السداد', 'Method'],
  reference: ['الرقم المرجعي', 'Reference'],
  cheque: ['رقم الشيك', 'Cheque number'],
  seq: ['الدفعة', 'No.'],
  outcome: ['حالة الدفعة', 'Installment'],
  amountColumn: ['المبلغ (ر.س)', 'Amount (SAR)'],
  inFull: ['اكتمل سدادها', 'Settled'],
  inPart: ['سداد جزئي', 'Part payment'],
  credit: ['رصيد دائن للمستأجر', "Kept as the tenant's credit"],
  total: ['الإجمالي المستلم', 'Total received'],
};

const PARTIES = {
  invoice: { other: ['صادرة إلى', 'Billed to'], landlord: ['صادرة من', 'Issued by'] },
  receipt_voucher: {
    other: ['استلمنا من', 'Received from'],
    landlord: ['المستلم', 'Received by'],
  },
  payment_voucher: { other: ['صُرف إلى', 'Paid to'], landlord: ['صُرف بواسطة', 'Paid by'] },
};

const REFUNDS = {
  credit: ['استرداد رصيد دائن', 'Refund of credit'],
  deposit: ['إعادة مبلغ الضمان', 'Return of the deposit'],
};

/** Makes entries: Arabic text, with an English caption for an English reader. */
function writerFor(locale) {
  const entry = ([text, english]) => ({
    text,
    caption: locale === 'en' && english !== text ? leftToRight(english) : null,
  });
  return {
    entry,
    both: (write) => entry([write('ar'), write('en')]),
    dated: (date) => {
      const { text, caption } = inBothCalendars(date, 'ar');
      return locale === 'en'
        ? entry([`${text} · ${caption}`, formatDate(date, 'en')])
        : { text, caption };
    },
    fact: (words, value) => value && { label: entry(words), value },
  };
}

function partyFacts(document, { fact }) {
  const { type, origin, partyName, tenantName, accountName, tenantPhone, unit } = document;
  const name = tenantName ?? (tenantPhone && formatPhone(tenantPhone));
  const tenant = name && { text: typed(name), caption: accountName && typed(accountName) };
  // One made by hand may have been paid to a tradesman, so it doesn't call the tenant its payee.
  const tenantIsParty = !partyName && (type !== 'payment_voucher' || origin === 'refund');
  const other = partyName ? { text: typed(partyName) } : tenantIsParty && tenant;
  return [
    fact(PARTIES[type].other, other),
    fact(PARTIES[type].landlord, document.landlordName && { text: typed(document.landlordName) }),
    fact(LABELS.role.tenant, !tenantIsParty && partyName !== name && tenant),
    fact(WORDS.unit, !spansUnits(document) && unit && describeUnit(unit, 'ar')),
  ];
}

function paymentFacts(
  { installment, refundOf, paidOn, method, reference },
  { entry, fact, dated },
) {
  const purpose = installment
    ? [
        `دفعة الإيجار رقم ${installment.seq}، المستحقة في ${formatDate(installment.dueDate, 'ar')}`,
        `Rent installment ${installment.seq}, due ${formatDate(installment.dueDate, 'en')}`,
      ]
    : REFUNDS[refundOf];
  return [
    fact(WORDS.purpose, purpose && entry(purpose)),
    fact(refundOf ? WORDS.refundedOn : WORDS.paidOn, paidOn && dated(paidOn)),
    fact(WORDS.method, method && entry(LABELS.method[method])),
    fact(
      method === 'cheque' ? WORDS.cheque : WORDS.reference,
      reference && { text: typed(reference) },
    ),
  ];
}

const spansUnits = ({ lines, unit }) => lines.some((line) => line.unit.id !== unit.id);

function purposeOf(line, locale) {
  if (line.label || !line.periodStart) {
    return installmentPurpose({ label: line.label && printable(line.label) }, locale);
  }
  return `${locale === 'ar' ? 'إيجار الفترة' : 'Rent,'} ${installmentPurpose(line, locale)}`;
}

function linesTable(document, { entry, both }) {
  const { lines, credit, amount } = document;
  const withUnits = spansUnits(document);
  const blank = { text: '' };
  const row = (seq, purpose, unit, outcome, halalas) => [
    { text: seq },
    purpose,
    ...(withUnits ? [{ text: unit }] : []),
    outcome,
    { text: figure(halalas) },
  ];
  const rows = lines.map((line) =>
    row(
      String(line.seq),
      both((locale) => purposeOf(line, locale)),
      unitLine(line.unit),
      entry(line.inFull ? WORDS.inFull : WORDS.inPart),
      line.amount,
    ),
  );
  if (credit > 0) rows.push(row('', entry(WORDS.credit), '', blank, credit));
  const { seq, purpose, unit, outcome, amountColumn } = WORDS;
  return {
    columns: [seq, purpose, ...(withUnits ? [unit] : []), outcome, amountColumn].map(entry),
    rows,
    total: [entry(WORDS.total), { text: figure(amount) }],
  };
}

/** An invoice or voucher, as the API gives it: always in Arabic, with captions for English readers. */
export function drawDocument(document) {
  const { type, amount, waived, description, voidedOn, voidReason, locale } = document;
  const write = writerFor(locale);
  const { entry, both, fact, dated } = write;

  return typeset('document', {
    language: 'ar',
    title: entry(LABELS.documentType[type]),
    reference: { text: typed(document.number) },
    voided: voidedOn
      ? {
          stamp: 'ملغى',
          notice: entry([
            `أُلغي هذا المستند في ${formatDate(voidedOn, 'ar')}، ولا يُعتدّ به.`,
            `Void since ${formatDate(voidedOn, 'en')}, and of no effect.`,
          ]),
          reason: typedParagraphs(voidReason, 'ar'),
        }
      : null,
    amount: {
      label: locale === 'en' ? WORDS.amount.join(' · ') : WORDS.amount[0],
      figures: money(amount, 'ar'),
      words: both((language) => amountInWords(amount, language)),
    },
    facts: [
      fact(WORDS.date, dated(document.issueDate)),
      ...partyFacts(document, write),
      ...paymentFacts(document, write),
    ].filter(Boolean),
    description: {
      title: entry(WORDS.description),
      paragraphs: typedParagraphs(description, 'ar'),
    },
    lines: document.lines.length > 0 || document.credit > 0 ? linesTable(document, write) : null,
    waiver:
      waived > 0
        ? entry([
            `أسقط المؤجر المبلغ المتبقي وقدره ${money(waived, 'ar')}، وليس من المبلغ المستلم.`,
            `The landlord waived the remaining ${money(waived, 'en')}. It is no part of the amount received.`,
          ])
        : null,
    disclaimer: entry(NO_TAX_INVOICE),
  });
}
