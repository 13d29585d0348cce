// Reading a lease's credit and deposit, and what has left it or been moved onto it.
import { outflowReversalEffect } from '../../../../rules/effects.js';
import { leaseStatus } from '../../../../rules/status.js';
import { findLease, partyOf, selectLeases, unitOf } from '../common/access.js';
import { depositOf } from './deposit.js';
import { loadLedgersById } from './ledger.js';
import { otherLeasesOf } from './same-people.js';

const selectOutflows = (db) =>
  db
    .selectFrom('outflows')
    .leftJoin('documents', 'documents.id', 'outflows.documentId')
    .selectAll('outflows')
    .select(['documents.number as documentNumber', 'documents.tenantId as payeeId']);

const presentOutflow = (row) => ({
  id: row.id,
  kind: row.kind,
  leaseId: row.leaseId,
  toLeaseId: row.toLeaseId,
  amount: row.amount,
  paidOn: row.paidOn,
  method: row.method,
  note: row.note,
  documentId: row.documentId,
  documentNumber: row.documentNumber,
  reversedAt: row.reversedAt,
  reverseReason: row.reverseReason,
  createdAt: row.createdAt,
});

/** For the landlord who has just written it. */
export const readOutflow = async ({ db }, id) =>
  presentOutflow(await selectOutflows(db).where('outflows.id', '=', id).executeTakeFirst());

const otherEndOf = (row, lease) => (row.leaseId === lease.id ? row.toLeaseId : row.leaseId);

/**
 * A lease's refunds and moves, oldest first. A tenant gets neither the note and voucher of an
 * earlier holder, nor the unit of a lease that isn't theirs.
 */
export async function outflowsOf({ db, user }, lease) {
  const rows = await selectOutflows(db)
    .where(({ eb, or }) =>
      or([eb('outflows.leaseId', '=', lease.id), eb('outflows.toLeaseId', '=', lease.id)]),
    )
    .orderBy('outflows.id')
    .execute();
  const otherIds = rows.map((row) => otherEndOf(row, lease)).filter(Boolean);
  const others =
    otherIds.length > 0 ? await selectLeases(db).where('leases.id', 'in', otherIds).execute() : [];
  const isLandlord = partyOf(lease, user) === 'landlord';
  const units = new Map(
    others
      .filter(({ tenantId }) => isLandlord || tenantId === user.id)
      .map((other) => [other.id, unitOf(other)]),
  );
  const withheld = { note: null, reverseReason: null, documentId: null, documentNumber: null };
  return rows.map((row) => ({
    ...presentOutflow(row),
    ...(!isLandlord && row.payeeId && row.payeeId !== user.id && withheld),
    otherUnit: units.get(otherEndOf(row, lease)) ?? null,
  }));
}

async function withReversals(context, items) {
  const standing = items.filter(({ reversedAt }) => !reversedAt);
  if (standing.length === 0) return items;
  const leaseIdsOf = ({ leaseId, toLeaseId }) => [leaseId, toLeaseId].filter(Boolean);
  const ids = [...new Set(standing.flatMap(leaseIdsOf))];
  const ledgers = await loadLedgersById(context, ids);
  return items.map((item) => {
    if (item.reversedAt) return item;
    const own = leaseIdsOf(item).map((id) => ledgers[ids.indexOf(id)]);
    return { ...item, reversal: outflowReversalEffect(own, item.id) };
  });
}

const presentOtherLease = (lease, today) => ({
  id: lease.id,
  unit: unitOf(lease),
  startDate: lease.startDate,
  endDate: lease.endDate,
  status: leaseStatus(lease, today),
  remaining: lease.remaining,
});

export async function readCredit(context, leaseId) {
  const lease = await findLease(context, leaseId);
  const isLandlord = partyOf(lease, context.user) === 'landlord';
  const items = (await outflowsOf(context, lease)).reverse();
  const others = isLandlord && lease.credit > 0 ? await otherLeasesOf(context, lease) : [];
  const { returned, carried, held } = await depositOf(context, lease);
  return {
    credit: lease.credit,
    deposit: lease.deposit,
    depositReturned: returned,
    depositCarried: carried,
    depositHeld: held,
    items: isLandlord ? await withReversals(context, items) : items,
    otherLeases: others.map((other) => presentOtherLease(other, context.today)),
  };
}
