import { formatDate, formatHijri, formatMoney, isolate } from '../../../rules/format.js';
import { toDecimal } from '../../../rules/money.js';
import { label } from '../../../rules/text/labels.js';

export const DASH = '—';

// The typeface has no emoji, which would print as empty boxes. ©, ® and ™ it does have.
const EMOJI =
  /(?![©®™])[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]\u200d?|\ufe0f|\u20e3/gu;
// A run this long is no word, and would leave the page unless it could break.
const UNBROKEN_RUN = /\S{20}(?=\S{5})/gu;

/** What a user typed, made safe to set inside a line of either direction. */
export function typed(text) {
  const printable = text?.replace(EMOJI, '').replace(/\s+/g, ' ').trim();
  return printable ? isolate(printable.replace(UNBROKEN_RUN, '$&\u200b')) : DASH;
}

export const money = (halalas, locale) => formatMoney(toDecimal(halalas), locale);

export const inBothCalendars = (date, locale) => ({
  text: formatDate(date, locale),
  caption: formatHijri(date, locale),
});

export const describeUnit = (unit, locale) => ({
  text: typed(unit.name),
  caption: [
    label('unitType', unit.type, locale),
    ...[unit.buildingName, unit.city].filter(Boolean).map(typed),
  ].join(' · '),
});
