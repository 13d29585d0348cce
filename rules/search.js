// How typed words find stored text, in the database and in the rows that the app holds.
//
// Stored text is folded words between spaces, then "#" and its long numbers. Changing that form
// takes a migration that recomputes every `searchText` column.
import { foldForSearch } from './typing.js';

// Phones and bank references are found by a part. A flat's number or an amount is found whole.
const LONG_NUMBER = 7;
const SHORTEST_PART = 4;
const START_OF_MOBILE = /^05\d/;

// A decimal fraction, a number, or a run of anything but digits, spaces and punctuation.
const WORD = /\.\d+|\d+|[^\s\d!-/:-@[-`{-~«»·،؛؟٬\u2010-\u2027]+/g;

const isNumber = (word) => /^\.?\d/.test(word);

function wordsOf(text) {
  const plain = foldForSearch(text)
    .replace(/(\d)[,٬،](?=\d{3}(?!\d))/g, '$1')
    .replace(/٫/g, '.')
    .replace(/(^|\D)\./g, '$1 ');
  return (plain.match(WORD) ?? []).filter((word) => !/^\.0+$/.test(word));
}

/** 007 is 7, and .50 is .5. */
const withoutPadding = (number) =>
  number.startsWith('.') ? number.replace(/0+$/, '') : number.replace(/^0+(?=\d)/, '');

/** What is stored for a record that is found by these texts. */
export function searchTextOf(...texts) {
  const words = wordsOf(texts.filter(Boolean).join(' '));
  const whole = words.map((word) => (isNumber(word) ? withoutPadding(word) : word));
  const long = words.filter((word) => isNumber(word) && word.length >= LONG_NUMBER);
  return ` ${whole.join(' ')} #${long.join(' ')}`;
}

/** Compound names are written joined or apart. Typed apart, their halves find both already. */
const writtenApart = (word) =>
  word.replace(/^(عبد|ابو)(?=.)/, '$1 ').replace(/([^ ])(الله|الدين)$/, '$1 $2');

function patternsOf(word) {
  if (!isNumber(word)) return [...new Set([word, writtenApart(word)])].map((text) => `%${text}%`);
  const whole = `% ${withoutPadding(word)} %`;
  const isPart = word.length >= SHORTEST_PART || START_OF_MOBILE.test(word);
  return isPart ? [whole, `%#%${word}%`] : [whole];
}

/** A mobile number, or its start, is one word however it is spaced or prefixed. */
function typedWords(typed) {
  const joined = foldForSearch(typed).replace(/[\s()\u2010-\u2015-]/g, '');
  const mobile = joined.match(/^(?:(?:\+|00)?9660?|0)(5\d{2,8})$|^(5\d{8})$/);
  return mobile ? [`0${mobile[1] ?? mobile[2]}`] : wordsOf(typed);
}

/**
 * For each typed word, the SQL LIKE patterns of which one must fit. Words hold no punctuation, so
 * nothing in them needs escaping. Punctuation alone finds nothing.
 */
export function searchPatterns(typed) {
  if (!typed?.trim()) return [];
  const words = typedWords(typed);
  return words.length > 0 ? [...new Set(words)].map(patternsOf) : [[]];
}

function fits(text, pattern) {
  let from = 0;
  return pattern.split('%').every((piece) => {
    const at = text.indexOf(piece, from);
    from = at + piece.length;
    return at >= 0;
  });
}

/** Whether the server's search for `typed` would find a record with these texts. */
export function matchesSearch(typed, ...texts) {
  const stored = searchTextOf(...texts);
  return searchPatterns(typed).every((patterns) => patterns.some((one) => fits(stored, one)));
}
