import { foldForSearch } from './typing.js';

// Compound names are written joined or apart: عبدالله and عبد الله are one word.
const wordsOf = (name) =>
  foldForSearch(name)
    .replace(/[.,،-]/g, ' ')
    .replace(/(^| )(عبد|ابو) +/g, '$1$2')
    .replace(/ +(الله|الدين)(?= |$)/g, '$1')
    .trim()
    .split(/ +/);

/** Whether two names have the same first and last word. People leave the middle ones out. */
export function isSameName(first, second) {
  const [one, other] = [wordsOf(first), wordsOf(second)];
  return one[0] === other[0] && one.at(-1) === other.at(-1);
}
