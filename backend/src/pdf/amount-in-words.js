import { toCardinal as arabicCardinal } from 'n2words/ar-SA';
import { toCardinal as englishCardinal } from 'n2words/en-GB';

// n2words spells numbers under 1,000 well. It doesn't inflect the noun that they count, be it a
// thousand or a riyal (it gives "ألفان ريالاً" for "ألفا ريال"), so that part is done here.
// Forms: alone, as a pair, after 3–10, after 11–99, and after a round hundred or thousand.
const noun = (one, two, few, many, round = one, gender = 'masculine') => ({
  one,
  two,
  few,
  many,
  round,
  gender,
});

const RIYAL = noun(
  'ريال سعودي واحد',
  'ريالان سعوديان',
  'ريالات سعودية',
  'ريالًا سعوديًا',
  'ريال سعودي',
);
const HALALA = noun('هللة واحدة', 'هللتان', 'هللات', 'هللة', 'هللة', 'feminine');
const SCALES = [
  [1e9, noun('مليار', 'ملياران', 'مليارات', 'مليارًا')],
  [1e6, noun('مليون', 'مليونان', 'ملايين', 'مليونًا')],
  [1e3, noun('ألف', 'ألفان', 'آلاف', 'ألفًا')],
];

/** A word directly before the noun that it counts loses its final nūn or tanwīn. */
const beforeNoun = (words) => words.replace(/ان$/, 'ا').replace(/ًا$/, '');

function spellGroup(count, gender) {
  if (count === 8 && gender === 'feminine') return 'ثماني';
  return arabicCardinal(count, { gender }).replace('مئتان', 'مائتان').replace('واحدة و', 'إحدى و');
}

function spellNumber(count, gender) {
  const [size, scale] = SCALES.find(([size]) => count >= size) ?? [];
  if (!scale) return spellGroup(count, gender);
  const head = counted(Math.floor(count / size), scale);
  return count % size ? `${head} و${spellNumber(count % size, gender)}` : head;
}

function counted(count, forms) {
  if (count === 1) return forms.one;
  if (count === 2) return forms.two;
  const tail = count % 100;
  // One and two are said by the noun itself, as in "ألف ليلة وليلة".
  if (tail === 1 || tail === 2) return `${counted(count - tail, forms)} و${counted(tail, forms)}`;
  const number = spellNumber(count, forms.gender);
  if (tail === 0) return `${beforeNoun(number)} ${forms.round}`;
  return `${number} ${tail <= 10 ? forms.few : forms.many}`;
}

function inArabic(riyals, halalas) {
  const parts = [riyals && counted(riyals, RIYAL), halalas && counted(halalas, HALALA)];
  return `فقط ${parts.filter(Boolean).join(' و')} لا غير`;
}

function inEnglish(riyals, halalas) {
  const phrase = (count, unit) =>
    count && `${englishCardinal(count)} ${unit}${count > 1 ? 's' : ''}`;
  const parts = [phrase(riyals, 'Saudi riyal'), phrase(halalas, 'halala')];
  return `${parts.filter(Boolean).join(' and ')} only`.replace(/^./, (first) =>
    first.toUpperCase(),
  );
}

/** A positive amount in halalas, written out as on a cheque. */
export function amountInWords(amount, locale) {
  const write = locale === 'ar' ? inArabic : inEnglish;
  return write(Math.floor(amount / 100), amount % 100);
}
