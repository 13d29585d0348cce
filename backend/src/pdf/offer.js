import { formatDate, formatHijri, formatPhone } from '../../../rules/format.js';
import { sumOf } from '../../../rules/money.js';
import { monthCount, offerPayments, paymentTiming } from '../../../rules/offer.js';
import { termEnd } from '../../../rules/schedule.js';
import { inLanguage, label } from '../../../rules/text/labels.js';
import { amountInWords } from './amount-in-words.js';
import { describeUnit, inBothCalendars, money, typed, typedParagraphs } from './phrases.js';
import { typeset } from './typeset.js';

const WORDS = {
  title: ['عرض إيجار', 'Rental offer'],
  opening: [
    'السلام عليكم ورحمة الله وبركاته، وبعد:\nيسرّنا أن نتقدم إليكم بعرض لتأجير الوحدة الموضحة أدناه.',
    'We are pleased to offer you a lease of the unit below, on the following terms.',
  ],
  unit: ['الوحدة', 'Unit'],
  rent: ['الإيجار السنوي', 'Annual rent'],
  duration: ['مدة الإيجار', 'Duration'],
  frequency: ['دورة السداد', 'Frequency'],
  startDate: ['تاريخ البداية', 'Start date'],
  endDate: ['تاريخ النهاية', 'End date'],
  deposit: ['مبلغ الضمان', 'Deposit'],
  installment: ['الدفعة', 'Installment'],
  due: ['موعد الاستحقاق', 'Due'],
  hijri: ['الموافق', 'Hijri date'],
  amount: ['المبلغ', 'Amount'],
  total: ['إجمالي الإيجار لكامل المدة', 'Total rent for the term'],
  terms: ['الشروط', 'Terms'],
  regards: ['وتفضلوا بقبول وافر التحية،', 'Yours sincerely,'],
  contact: ['للتواصل:', 'Contact:'],
  acceptance: ['أوافق على ما ورد في هذا العرض', 'I accept this offer'],
  signature: ['التوقيع', 'Signature'],
  date: ['التاريخ', 'Date'],
  disclaimer: [
    'هذا العرض ليس عقدًا ولا فاتورة ضريبية. وهو مستند خاص بين الطرفين، لا يُغني عن توثيق العقد أو السداد عبر منصة «إيجار».',
    'This offer is not a contract or a tax invoice. It is a private record between the two parties, and does not replace registration or payment through Ejar.',
  ],
};

function figuresOf({ durationMonths, frequency, startDate, deposit, locale }) {
  const endDate = startDate && termEnd(startDate, durationMonths);
  return Object.entries({
    duration: { text: monthCount(durationMonths, locale) },
    startDate: startDate && inBothCalendars(startDate, locale),
    endDate: endDate && inBothCalendars(endDate, locale),
    frequency: { text: label('frequency', frequency, locale) },
    deposit: deposit > 0 && { text: money(deposit, locale) },
  }).filter(([, value]) => value);
}

function paymentsTable(offer, say) {
  const { locale, startDate } = offer;
  const payments = offerPayments(offer);
  const when = ({ dueDate, month }) =>
    dueDate
      ? [formatDate(dueDate, locale), formatHijri(dueDate, locale)]
      : [paymentTiming({ month }, locale)];
  const cells = (texts) => texts.map((text) => ({ text }));
  const total = sumOf(payments, ({ amount }) => amount);
  return {
    columns: cells(['installment', 'due', ...(startDate ? ['hijri'] : []), 'amount'].map(say)),
    rows: payments.map((row) => cells([String(row.seq), ...when(row), money(row.amount, locale)])),
    total: cells([say('total'), money(total, locale)]),
  };
}

/** An offer as a business letter, in the landlord's language. */
export function drawOffer(offer) {
  const { locale, proposedRent, contactPhone } = offer;
  const say = (key) => inLanguage(WORDS[key], locale);
  const fact = ([key, value]) => ({ label: say(key), value });
  const prospect = typed(offer.prospectName);
  const { text: lastDay, caption: hijri } = inBothCalendars(offer.validUntil, locale);

  return typeset('offer', {
    language: locale,
    title: { text: say('title') },
    reference: inBothCalendars(offer.issuedOn, locale),
    // The plural of respect suits a man, a woman and a company alike.
    greeting: inLanguage([`السادة/ ${prospect} المحترمين`, `Dear ${prospect},`], locale),
    opening: say('opening'),
    unit: fact(['unit', describeUnit(offer.unit, locale)]),
    rent: fact([
      'rent',
      { text: money(proposedRent, locale), caption: amountInWords(proposedRent, locale) },
    ]),
    figures: figuresOf(offer).map(fact),
    payments: paymentsTable(offer, say),
    terms: { title: { text: say('terms') }, paragraphs: typedParagraphs(offer.terms, locale) },
    validity: inLanguage(
      [
        `هذا العرض صالح حتى نهاية يوم ${lastDay}${hijri && `، الموافق ${hijri}`}.`,
        `This offer is valid through ${lastDay}${hijri && ` (${hijri})`}.`,
      ],
      locale,
    ),
    sender: {
      regards: say('regards'),
      role: label('role', 'landlord', locale),
      name: typed(offer.landlordName),
      contact: contactPhone ? `${say('contact')} ${formatPhone(contactPhone)}` : null,
    },
    acceptance: {
      title: say('acceptance'),
      name: prospect,
      blanks: ['signature', 'date'].map(say),
    },
    disclaimer: { text: say('disclaimer') },
  });
}
