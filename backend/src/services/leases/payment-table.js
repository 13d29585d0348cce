// Writing a lease's installments: from the formula, or as the landlord edited them.
import { sumOf, toDecimal } from '../../../../rules/money.js';
import {
  editTable,
  isSameRow,
  pinnedIds,
  storedRow,
  tableEffect,
} from '../../../../rules/payment-table.js';
import { leaseSchedule } from '../../../../rules/schedule.js';
import { tableNoticeValues } from '../../../../rules/text/table-changes.js';
import { newId } from '../../database/ids.js';
import { conflict } from '../../refusal.js';
import { requireParty } from '../common/access.js';
import { action } from '../common/context.js';
import { readLease } from '../common/lease-view.js';
import { notify } from '../notices/notifications.js';
import { changeLedger, refuseStalePreview } from '../payments/ledger.js';
import { shiftValues, unlessZero } from '../payments/payment-notices.js';
import { updateLease } from './lease-terms.js';

const ROW_COLUMNS = ['dueDate', 'amount', 'label', 'periodStart', 'periodEnd'];

/** Rows keep their ids by number. One that goes is retired, since past payments may name it. */
async function storeTable(context, lease, rows, { edited }) {
  const { db, now } = context;
  const { id: leaseId, landlordId } = lease;
  const values = rows.map(({ seq, dueDate, amount, label = null, periodStart, periodEnd }) => ({
    id: newId(),
    leaseId,
    landlordId,
    seq,
    dueDate,
    amount,
    label,
    periodStart,
    periodEnd,
    status: 'unpaid',
    balance: amount,
  }));
  await db
    .insertInto('installments')
    .values(values)
    .onConflict((clash) =>
      clash.columns(['leaseId', 'seq']).doUpdateSet(({ ref }) => ({
        ...Object.fromEntries(ROW_COLUMNS.map((column) => [column, ref(`excluded.${column}`)])),
        retiredAt: null,
      })),
    )
    .execute();
  await db
    .updateTable('installments')
    .set({ status: 'cancelled', paid: 0, waived: 0, balance: 0, paidAt: null, retiredAt: now })
    .where('leaseId', '=', leaseId)
    .where('retiredAt', 'is', null)
    .where(
      'seq',
      'not in',
      rows.map(({ seq }) => seq),
    )
    .execute();
  await updateLease(context, leaseId, (eb) => ({
    tableVersion: eb('tableVersion', '+', 1),
    lastSeq: Math.max(lease.lastSeq ?? 0, ...rows.map(({ seq }) => seq)),
    tableEditedAt: edited ? now : null,
  }));
}

/** Starts a lease's table afresh, from the given rows or else the formula. Runs in changeLedger. */
export async function writeSchedule(context, lease, installments) {
  const formula = leaseSchedule(lease);
  const wanted = installments?.map(storedRow) ?? formula;
  const { rows } = editTable({ present: [], wanted, term: lease, lastSeq: 0 });
  const edited =
    rows.length !== formula.length || rows.some((row, index) => !isSameRow(row, formula[index]));
  await storeTable(context, lease, rows, { edited });
}

function refuseStaleTable(lease, present, { items, tableVersion }) {
  const ids = new Set(present.map(({ id }) => id));
  const isOutdated = tableVersion != null && tableVersion !== lease.tableVersion;
  if (isOutdated || items.some(({ id }) => id && !ids.has(id))) throw conflict('table_outdated');
}

export const changeTable = action(async (context, leaseId, input) => {
  await changeLedger(context, leaseId, async (lease, ledger) => {
    requireParty(lease, context.user, 'landlord');
    const present = ledger.installments;
    refuseStaleTable(lease, present, input);
    const edit = editTable({
      present,
      wanted: input.items.map(storedRow),
      term: lease,
      lastSeq: lease.lastSeq,
    });
    const pinned = pinnedIds(ledger);
    const touched = [...edit.changed, ...edit.removed];
    const seqs = touched.filter(({ id }) => pinned.has(id)).map(({ seq }) => seq);
    if (seqs.length > 0) throw conflict('installment_has_payment', { seqs });
    if (touched.length + edit.added.length === 0) return;

    const effect = tableEffect(ledger, edit);
    refuseStalePreview(effect, input.expectedEffect);
    await storeTable(context, lease, edit.rows, { edited: true });
    const totalAmount = toDecimal(sumOf(edit.rows, ({ amount }) => amount));
    const values = {
      ...tableNoticeValues(edit),
      totalAmount,
      ...shiftValues([lease], effect),
      creditAmount: unlessZero(effect.credit),
    };
    await notify(context, lease, { to: 'tenant', event: 'table_changed', values });
  });
  return readLease(context, leaseId);
});
