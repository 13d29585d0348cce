import { foldForSearch } from './typing.js';

const SORTED_LENGTH = 90;

/** Each number follows its own length, which puts 2 before 10. */
const natural = (text) =>
  foldForSearch(text)
    .replace(/0*(\d+)/g, (_, digits) => String(digits.length).padStart(2, '0') + digits)
    .slice(0, SORTED_LENGTH);

/**
 * Sorts units by building, then by name as people count; those in no building come last. It is
 * hexadecimal, which every database collation orders alike.
 */
export function unitSortKey({ name, buildingName, city }) {
  const parts = [buildingName ? natural(buildingName) : '\uffff', natural(city), natural(name)];
  return parts
    .join('\0')
    .split('')
    .map((character) => character.charCodeAt(0).toString(16).padStart(4, '0'))
    .join('');
}
