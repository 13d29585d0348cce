// Editing a lease's payment table. Amounts are halalas.
import { addDays, addMonths, daysBetween } from './dates.js';
import { keyed, shiftBetween } from './effects.js';
import { settle } from './ledger.js';
import { toDecimal, toHalalas } from './money.js';
import { termMonths, withPeriods } from './schedule.js';

/** A row as it is sent or shown, in the form in which it is stored. */
export const storedRow = ({ id, dueDate, amount, label }) => ({
  id,
  dueDate,
  amount: toHalalas(amount),
  label: label ?? null,
});

export const sentRow = ({ id, dueDate, amount, label }) => ({
  id,
  dueDate,
  amount: toDecimal(amount),
  label,
});

export const isSameRow = (first, second) =>
  ['dueDate', 'amount', 'label'].every(
    (field) => (first[field] ?? null) === (second[field] ?? null),
  );

/** The ids of the rows that a waiting or approved payment names, which can't change. */
export const pinnedIds = ({ payments }) =>
  new Set(payments.map(({ installmentId }) => installmentId));

/**
 * The table that `wanted` rows make of the `present` ones, with periods, and how it differs.
 * A row keeps its number for life, and new ones take those after `lastSeq`, by due date.
 */
export function editTable({ present, wanted, term, lastSeq }) {
  const presentById = new Map(present.map((row) => [row.id, row]));
  const isNew = ({ id }) => !presentById.has(id);
  const kept = wanted.filter((row) => !isNew(row));
  const added = wanted
    .filter(isNew)
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
  const rows = withPeriods(
    [
      ...kept.map((row) => ({ ...row, seq: presentById.get(row.id).seq })),
      ...added.map((row, index) => ({ ...row, seq: lastSeq + index + 1 })),
    ],
    term,
  );
  const keptIds = new Set(kept.map(({ id }) => id));
  return {
    rows,
    added: rows.filter(isNew),
    changed: rows.filter((row) => !isNew(row) && !isSameRow(row, presentById.get(row.id))),
    removed: present.filter(({ id }) => !keptIds.has(id)),
  };
}

/** Where the result of `editTable` moves money that is already paid, and the credit that it leaves. */
export function tableEffect(ledger, { rows }) {
  const { leaseId } = ledger.installments[0];
  const installments = rows.map((row) => ({ ...row, id: row.id ?? `new ${row.seq}`, leaseId }));
  const present = new Set(ledger.installments.map(({ id }) => id));
  // A new row starts from nothing, so that what it takes shows as a move.
  const added = installments
    .filter(({ id }) => !present.has(id))
    .map((row) => ({ ...row, amount: 0 }));
  const before = { ...ledger, installments: [...ledger.installments, ...added] };
  const after = { ...ledger, installments };
  return keyed({
    ...shiftBetween([before], [after]),
    credit: toDecimal(settle(after).totals.credit),
  });
}

/** A lease's rows for its renewal: each falls due as much later as the renewal starts. */
export function renewedRows(rows, oldStart, newStart) {
  const months = termMonths(oldStart, newStart);
  const daysOver = daysBetween(addMonths(oldStart, months), newStart);
  return rows.map(({ dueDate, amount, label }) => ({
    dueDate: addDays(addMonths(dueDate, months), daysOver),
    amount,
    label,
  }));
}
