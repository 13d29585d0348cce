// The lines of the notice that tells a tenant how their payment table changed.
import { toDecimal } from '../money.js';

// Past this many rows, the notice gives only their numbers.
const ROWS_IN_FULL = 4;

const VERBS = {
  added: ['أُضيفت', 'Added'],
  changed: ['عُدّلت', 'Changed'],
  removed: ['حُذفت', 'Removed'],
};

/** Takes the result of `editTable`. Line n is stored as `kinds[n]`, `rowNSeqs` and so on. */
export function tableNoticeValues(edit) {
  const groups = Object.keys(VERBS).map((kind) => [kind, edit[kind]]);
  const isShort = groups.flatMap(([, rows]) => rows).length <= ROWS_IN_FULL;
  const lines = groups.flatMap(([kind, rows]) =>
    isShort ? rows.map((row) => [kind, [row]]) : [[kind, rows]].filter(() => rows.length > 0),
  );
  const values = { kinds: lines.map(([kind]) => kind) };
  lines.forEach(([, rows], index) => {
    values[`row${index}Seqs`] = rows.map(({ seq }) => seq);
    if (rows.length > 1) return;
    values[`row${index}Text`] = rows[0].label;
    values[`row${index}Amount`] = toDecimal(rows[0].amount);
    values[`row${index}Date`] = rows[0].dueDate;
  });
  return values;
}

/** The template of those lines, as an [Arabic, English] pair. */
export const tableNoticeLines = (values) =>
  ['، تاريخ الاستحقاق', ', due'].map((due, language) =>
    values.kinds
      .map((kind, index) => {
        const row = `row${index}`;
        const label = values[`${row}Text`] ? ` ({${row}Text})` : '';
        const figures = values[`${row}Amount`] ? `: {${row}Amount}${due} {${row}Date}` : '';
        return `${VERBS[kind][language]} {${row}Seqs}${label}${figures}.`;
      })
      .join('\n'),
  );
