import { sumOf } from '../../../rules/money.js';
import { inLanguage, label } from '../../../rules/text/labels.js';
import { amountInWords } from './amount-in-words.js';
import { describeUnit, inBothCalendars, money, typed } from './phrases.js';
import { typeset } from './typeset.js';

const WORDS = {
  title: ['عرض إيجار', 'Rental offer'],
  rent: ['الإيجار السنوي المقترح', 'Proposed annual rent'],
  landlord: ['المؤجر', 'Landlord'],
  prospect: ['مقدَّم إلى', 'Offered to'],
  unit: ['الوحدة', 'Unit'],
  duration: ['مدة الإيجار', 'Duration'],
  frequency: ['دورة السداد', 'Payment frequency'],
  validUntil: ['صالح حتى', 'Valid until'],
  payments: ['جدول سداد الدفعات', 'Payments'],
  installment: ['الدفعة', 'Installment'],
  due: ['موعد الاستحقاق', 'Due'],
  amount: ['المبلغ', 'Amount'],
  total: ['الإجمالي لكامل المدة', 'Total for the term'],
  disclaimer: [
    'هذا العرض ليس عقدًا ولا فاتورة ضريبية. وهو مستند خاص بين الطرفين، لا يُغني عن توثيق العقد أو السداد عبر منصة «إيجار».',
    'This offer is not a contract or a tax invoice. It is a private record between the two parties, and does not replace registration or payment through Ejar.',
  ],
};

const MONTHS = {
  ar: { one: 'شهر واحد', two: 'شهران', few: '# أشهر', many: '# شهرًا', other: '# شهر' },
  en: { one: '1 month', other: '# months' },
};

const monthCount = (count, locale) =>
  MONTHS[locale][new Intl.PluralRules(locale).select(count)].replace('#', count);

export function drawOffer(offer) {
  const { locale, installments } = offer;
  const say = (key) => inLanguage(WORDS[key], locale);
  const fact = (key, value) => ({ label: { text: say(key) }, value });

  return typeset('offer', {
    language: locale,
    title: { text: say('title') },
    reference: inBothCalendars(offer.issuedOn, locale),
    amount: {
      label: say('rent'),
      figures: money(offer.proposedRent, locale),
      words: { text: amountInWords(offer.proposedRent, locale) },
    },
    facts: [
      fact('prospect', { text: typed(offer.prospectName) }),
      fact('landlord', { text: typed(offer.landlordName) }),
      fact('unit', describeUnit(offer.unit, locale)),
      fact('duration', { text: monthCount(offer.durationMonths, locale) }),
      fact('frequency', { text: label('frequency', offer.frequency, locale) }),
      fact('validUntil', inBothCalendars(offer.validUntil, locale)),
    ],
    payments: {
      title: say('payments'),
      columns: ['installment', 'due', 'amount'].map(say),
      rows: installments.map(({ seq, month, amount }) => [
        String(seq),
        inLanguage([`بداية الشهر ${month}`, `Start of month ${month}`], locale),
        money(amount, locale),
      ]),
      totalLabel: say('total'),
      total: money(
        sumOf(installments, ({ amount }) => amount),
        locale,
      ),
    },
    disclaimer: { text: say('disclaimer') },
  });
}
