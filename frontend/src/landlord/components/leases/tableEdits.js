// The table editor holds its edits, not the table, and lays them over the newest schedule. So a
// draft or a second device can't bring back old rows, or drop new ones.
//
// An edit is a row as it is sent. It has an `id` unless it is new, and `removed` if it is to go.
import { editTable, pinnedIds, storedRow } from 'rental-lease-management/rules/payment-table';

/** The result of `editTable`. A row that comes from an edit has its place among them as `key`. */
export function applyEdits(ledger, lease, edits) {
  const pinned = pinnedIds(ledger);
  const rowOf = (edit) => ({ ...storedRow(edit), key: edits.indexOf(edit) });
  const kept = ledger.installments.flatMap((row) => {
    const locked = pinned.has(row.id);
    const edit = !locked && edits.find(({ id }) => id === row.id);
    if (!edit) return [{ ...row, locked }];
    return edit.removed ? [] : [rowOf(edit)];
  });
  return editTable({
    present: ledger.installments,
    wanted: [...kept, ...edits.filter(({ id }) => !id).map(rowOf)],
    term: lease,
    lastSeq: lease.lastSeq,
  });
}

const without = (edits, row) => edits.filter((_, key) => key !== row?.key);

export const withSaved = (edits, row, values) => [
  ...without(edits, row),
  { ...values, id: row?.id },
];

export const withRemoved = (edits, row) =>
  row.id ? [...without(edits, row), { id: row.id, removed: true }] : without(edits, row);
