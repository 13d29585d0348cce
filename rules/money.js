// Money is whole halalas in sums and storage, and a decimal string ("15000.00") everywhere else.
import { limits } from './limits.js';
import { tidyFigures } from './typing.js';

export function toDecimal(halalas) {
  const digits = String(Math.abs(halalas)).padStart(3, '0');
  return `${halalas < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Takes the exact form that `toDecimal` gives. Typed text goes through `readAmount`. */
export const toHalalas = (decimal) => Number(decimal.replace('.', ''));

export const sumOf = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

/** halalas × numerator ÷ denominator, rounded half up. The product can pass 2^53. */
export function shareOf(halalas, numerator, denominator) {
  const doubled = BigInt(halalas) * BigInt(numerator * 2);
  return Number((doubled + BigInt(denominator)) / BigInt(denominator * 2));
}

const CURRENCY = 'sar|s\\.?r\\.?|riyals?|ر\\. ?س\\.?|رس|ر[يی]ال(?: سعودي)?|\\u20c1';
const CURRENCY_AT_EITHER_END = new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY})$`, 'gi');
const PLAIN_OR_GROUPED = /^(?:\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)$/;

/** A typed amount as `{halalas}`, or `{problem}` with the code of the cause. It never guesses. */
export function readAmount(typed) {
  const text = tidyFigures(String(typed))
    .replace(CURRENCY_AT_EITHER_END, '')
    .replace(/٫/g, '.')
    .replace(/[٬،]/g, ',')
    .trim();
  if (/^[-−]|[-−]$/.test(text)) return { problem: 'amount_negative' };
  if (!/^[\d,. ]+$/.test(text) || !/\d/.test(text)) return { problem: 'amount_not_number' };

  const [riyals, fraction = '', ...extra] = text.split('.');
  if (!PLAIN_OR_GROUPED.test(riyals) || /\D/.test(fraction)) return { problem: 'amount_grouping' };
  if (extra.length > 0 || fraction.length > 2) return { problem: 'amount_decimals' };

  const halalas = Number(riyals.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return halalas > limits.halalas ? { problem: 'amount_too_large' } : { halalas };
}
