import { formatDate, leftToRight } from '../../../rules/format.js';
import { LABELS } from '../../../rules/text/labels.js';
import { amountInWords } from './amount-in-words.js';
import { describeUnit, inBothCalendars, money, typed } from './phrases.js';
import { typeset } from './typeset.js';

const WORDS = {
  amount: ['المبلغ', 'Amount'],
  date: ['تاريخ الإصدار', 'Issue date'],
  unit: ['الوحدة', 'Unit'],
  purpose: ['وذلك عن', 'For'],
  paidOn: ['تاريخ السداد', 'Paid on'],
  method: ['طريقة السداد', 'Method'],
  disclaimer: [
    'هذا المستند سجل خاص بين الطرفين. ليس فاتورة ضريبية، ولا يُغني عن توثيق العقد أو السداد عبر منصة «إيجار».',
    'A private record between the two parties. It is not a tax invoice, and does not replace registration or payment through Ejar.',
  ],
};

// A payment voucher names the lease's tenant without calling them the payee, who may be a tradesman.
const PARTIES = {
  invoice: { tenant: ['إلى المستأجر', 'Billed to'], landlord: ['من المؤجر', 'Issued by'] },
  receipt_voucher: {
    tenant: ['استلمنا من', 'Received from'],
    landlord: ['المستلم', 'Received by'],
  },
  payment_voucher: { tenant: LABELS.role.tenant, landlord: ['صُرف من', 'Paid by'] },
};

/** An invoice or voucher: always in Arabic, with English captions for an English reader. */
export function drawDocument(document) {
  const { type, unit, payment, voidedOn } = document;
  const captioned = document.locale === 'en';
  const entry = ([text, english]) => ({ text, caption: captioned ? leftToRight(english) : null });
  const both = (write) => entry([write('ar'), write('en')]);
  const fact = (words, value) => ({ label: entry(words), value });

  const paymentFacts = ({ seq, dueDate, paidOn, method }) => [
    fact(
      WORDS.purpose,
      entry([
        `دفعة الإيجار رقم ${seq}، المستحقة في ${formatDate(dueDate, 'ar')}`,
        `Rent installment ${seq}, due ${formatDate(dueDate, 'en')}`,
      ]),
    ),
    fact(WORDS.paidOn, inBothCalendars(paidOn, 'ar')),
    fact(WORDS.method, entry(LABELS.method[method])),
  ];

  return typeset('document', {
    language: 'ar',
    title: entry(LABELS.documentType[type]),
    reference: { text: typed(document.number) },
    voided: voidedOn
      ? {
          stamp: 'ملغى',
          notice: entry([
            `أُلغي هذا المستند في ${formatDate(voidedOn, 'ar')}، ولا يُعتدّ به.`,
            `Void since ${formatDate(voidedOn, 'en')}. It is no proof of payment.`,
          ]),
        }
      : null,
    amount: {
      label: captioned ? WORDS.amount.join(' · ') : WORDS.amount[0],
      figures: money(document.amount, 'ar'),
      words: both((locale) => amountInWords(document.amount, locale)),
    },
    facts: [
      fact(WORDS.date, inBothCalendars(document.issueDate, 'ar')),
      fact(PARTIES[type].tenant, { text: typed(document.tenantName) }),
      fact(PARTIES[type].landlord, { text: typed(document.landlordName) }),
      ...(unit ? [fact(WORDS.unit, describeUnit(unit, 'ar'))] : []),
      ...(payment ? paymentFacts(payment) : []),
    ],
    disclaimer: entry(WORDS.disclaimer),
  });
}
