import { isValidIBAN } from 'ibantools';
import { tidyFigures } from './typing.js';

const SAUDI_LENGTH = 24;

// Bank apps copy it in groups, and some put its label in front.
const compact = (typed) =>
  tidyFigures(typed)
    .toUpperCase()
    .replace(/[\s.:\u2010-\u2015-]/g, '')
    .replace(/^IBAN/, '');

/** `{iban}` in capitals with no spaces, or `{problem}`, the code of what is wrong with the text. */
export function readIban(typed) {
  // Banks print "SA" beside the field, so people often type only what follows it.
  const iban = compact(typed).replace(/^(?=\d{22}$)/, 'SA');
  if (!iban.startsWith('SA')) return { problem: 'iban_not_saudi' };
  if (iban.length !== SAUDI_LENGTH) return { problem: 'iban_length' };
  return isValidIBAN(iban) ? { iban } : { problem: 'iban_check' };
}

/** In groups of four, as banks print it. */
export const groupIban = (iban) => iban.replace(/.{4}(?=.)/g, '$& ');
