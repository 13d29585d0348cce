// Digits and month names are spelled out here, because locale defaults differ between engines.
import { riyadhClock } from './dates.js';

const GREGORIAN_MONTHS = {
  ar: 'يناير,فبراير,مارس,أبريل,مايو,يونيو,يوليو,أغسطس,سبتمبر,أكتوبر,نوفمبر,ديسمبر'.split(','),
  en: 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec'.split(','),
};

const HIJRI_MONTHS = {
  ar: 'محرم,صفر,ربيع الأول,ربيع الآخر,جمادى الأولى,جمادى الآخرة,رجب,شعبان,رمضان,شوال,ذو القعدة,ذو الحجة'.split(
    ',',
  ),
  en: 'Muharram,Safar,Rabi I,Rabi II,Jumada I,Jumada II,Rajab,Shaban,Ramadan,Shawwal,Dhul Qadah,Dhul Hijjah'.split(
    ',',
  ),
};

export const CURRENCY = { ar: 'ر.س', en: 'SAR' };

/** Keeps a phone or document number reading left to right inside Arabic. */
export const leftToRight = (text) => `\u2066${text}\u2069`;

// After an Arabic word, a code such as 12-B would show as B-12.
const ARABIC = /[\u0621-\u064a]/;
const CODE = /\b\d+(?:[-/]\d+)*[-/][a-z]/gi;

const isolateLine = (line) =>
  `\u2068${ARABIC.test(line) ? line.replace(CODE, '\u200e$&') : line}\u2069`;

/** Keeps users' text from reordering the sentence around it. An isolate ends with its line. */
export const isolate = (text) => String(text).split('\n').map(isolateLine).join('\n');

/** `"15000.00"` as `15,000.00`. */
export const formatFigure = (decimal) => decimal.replace(/\B(?=(\d{3})+\.)/g, ',');

export const formatMoney = (decimal, locale) =>
  locale === 'ar'
    ? `${formatFigure(decimal)}\u00a0${CURRENCY.ar}`
    : `${CURRENCY.en}\u00a0${formatFigure(decimal)}`;

export const formatPhone = (phone) =>
  leftToRight(phone.replace(/^(\+966)(\d\d)(\d{3})(\d{4})$/, '$1\u00a0$2\u00a0$3\u00a0$4'));

export function formatDate(date, locale) {
  const [year, month, day] = date.split('-').map(Number);
  return `${day} ${GREGORIAN_MONTHS[locale][month - 1]} ${year}`;
}

/** A moment as Riyadh's date and time. */
export function formatMoment(moment, locale, { hours24 } = {}) {
  const { date, time } = riyadhClock(moment);
  const hour = Number(time.slice(0, 2));
  const [comma, morning, evening] = locale === 'ar' ? ['،', 'ص', 'م'] : [',', 'AM', 'PM'];
  const clock = hours24
    ? time
    : `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? morning : evening}`;
  return `${formatDate(date, locale)}${comma} ${clock}`;
}

let ummAlQura;

/** The Umm al-Qura date, or null where the engine lacks that calendar and answers in another. */
export function toHijri(date) {
  ummAlQura ??= new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura-nu-latn', {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'numeric',
    year: 'numeric',
  });
  const [month, day, year] = (ummAlQura.format(new Date(date)).match(/\d+/g) ?? []).map(Number);
  return month <= 12 && day <= 30 && year > 1300 && year < 1700 ? { year, month, day } : null;
}

export function formatHijri(date, locale) {
  const hijri = toHijri(date);
  if (!hijri) return '';
  const era = locale === 'ar' ? 'هـ' : 'AH';
  return `${hijri.day} ${HIJRI_MONTHS[locale][hijri.month - 1]} ${hijri.year}\u00a0${era}`;
}

/** Two dates in words, since a dash between them reads backwards in Arabic. */
export function formatPeriod(from, to, locale, write = formatDate) {
  const [first, last] = [write(from, locale), write(to, locale)];
  if (!first || !last) return '';
  return locale === 'ar' ? `من ${first} إلى ${last}` : `${first} to ${last}`;
}

/** A unit with its building: what people call the place. */
export const formatUnit = (unit) =>
  unit.buildingName ? `${isolate(unit.name)} · ${isolate(unit.buildingName)}` : isolate(unit.name);
