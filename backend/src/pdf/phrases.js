import {
  formatDate,
  formatFigure,
  formatHijri,
  formatMoney,
  isolate,
} from '../../../rules/format.js';
import { toDecimal } from '../../../rules/money.js';
import { label } from '../../../rules/text/labels.js';

const DASH = '—';

export const NO_TAX_INVOICE = [
  'هذا المستند سجل خاص بين الطرفين. ليس فاتورة ضريبية، ولا يُغني عن توثيق العقد أو السداد عبر منصة «إيجار».',
  'A private record of the parties. It is not a tax invoice, and does not replace registration or payment through Ejar.',
];

// The typeface has no emoji, which would print as empty boxes. ©, ® and ™ it does have.
const EMOJI =
  /(?![©®™])[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]\u200d?|\ufe0f|\u20e3/gu;
// A run this long is no word, and would leave its column unless it could break.
const UNBROKEN_RUN = /[^\s\p{Cf}]{18,}/gu;
const breakable = (run) => run.replace(/(?:\P{M}\p{M}*){6}(?=.)/gu, '$&\u200b');

/** What a user typed, as one line that the typeface can set and the page can hold. */
export const printable = (text) =>
  (text ?? '').replace(EMOJI, '').replace(/\s+/g, ' ').trim().replace(UNBROKEN_RUN, breakable);

/** What a user typed, made safe to set inside a line of either direction. */
export const typed = (text) => (printable(text) ? isolate(printable(text)) : DASH);

/** Typed lines, each in the direction of its first letter, or of the page if it has none. */
export const typedParagraphs = (text, locale) =>
  (text ?? '')
    .split('\n')
    .map(printable)
    .filter(Boolean)
    .map((line) => {
      const [letter] = line.match(/\p{L}/u) ?? [];
      const isArabic = letter ? /\p{Script=Arabic}/u.test(letter) : locale === 'ar';
      return { text: line, language: isArabic ? 'ar' : 'en' };
    });

export const figure = (halalas) => formatFigure(toDecimal(halalas));

export const money = (halalas, locale) => formatMoney(toDecimal(halalas), locale);

export const inBothCalendars = (date, locale) => ({
  text: formatDate(date, locale),
  caption: formatHijri(date, locale),
});

export const unitLine = (unit) =>
  [unit.name, unit.buildingName].filter(Boolean).map(typed).join(' · ');

export const describeUnit = (unit, locale) => ({
  text: typed(unit.name),
  caption: [
    label('unitType', unit.type, locale),
    ...[unit.buildingName, unit.city].filter(Boolean).map(typed),
  ].join(' · '),
});
