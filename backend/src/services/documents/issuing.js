// An issued document holds its own copy of all that it shows, so no later edit can rewrite it.
import { automaticNumber } from '../../../../rules/document-numbers.js';
import { toDecimal } from '../../../../rules/money.js';
import { localPhone } from '../../../../rules/phone.js';
import { searchTextOf } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { selectLeases, unitOf } from '../common/access.js';

/** Uses up a landlord's next `count` automatic numbers of a type, and gives the last of them. */
export async function advanceCounter(db, landlordId, type, count = 1) {
  const { issued } = await db
    .insertInto('documentCounters')
    .values({ id: `${landlordId}:${type}`, issued: count })
    .onConflict((clash) =>
      clash
        .column('id')
        .doUpdateSet((eb) => ({ issued: eb('documentCounters.issued', '+', count) })),
    )
    .returning('issued')
    .executeTakeFirst();
  return automaticNumber(type, issued);
}

/** Takes a stored row, or one about to be. */
export function searchTextOfDocument(row) {
  const { reference, lines = [] } = JSON.parse(row.details ?? '{}');
  const units = [JSON.parse(row.unit ?? 'null'), ...lines.map(({ unit }) => unit)].filter(Boolean);
  const words = [
    row.number,
    toDecimal(row.amount),
    row.description,
    reference,
    row.partyName,
    row.typedName,
    row.accountName,
    row.tenantPhone,
    row.tenantPhone && localPhone(row.tenantPhone),
    ...units.flatMap(({ name, buildingName }) => [name, buildingName]),
  ];
  return searchTextOf(...new Set(words));
}

/**
 * A lease's number may yet prove to be a stranger's. So its account is named only when it sent the
 * payment, which fixes the number, or when the landlord typed no name.
 */
function tenantColumns(lease, payerId) {
  const tenantId = payerId ?? lease.shownTenantId;
  const namesAccount = tenantId === lease.shownTenantId && (payerId || !lease.typedTenantName);
  const accountName = namesAccount ? lease.shownName : null;
  return {
    tenantId,
    namedId: accountName && tenantId,
    accountName,
    typedName: lease.typedTenantName,
    tenantPhone: tenantId ? null : lease.tenantPhone,
  };
}

/** Lines name their own units only when the money reached another lease than the voucher's. */
async function linesToKeep({ db }, lines, lease) {
  const leaseIds = [...new Set(lines.map(({ leaseId = lease.id }) => leaseId))];
  const leases = leaseIds.some((id) => id !== lease.id)
    ? await selectLeases(db).where('leases.id', 'in', leaseIds).execute()
    : [];
  const units = new Map(leases.map((row) => [row.id, unitOf(row)]));
  return lines.map(
    ({ leaseId = lease.id, seq, periodStart, periodEnd, label, amount, inFull }) => ({
      leaseId,
      unit: units.get(leaseId),
      seq,
      periodStart,
      periodEnd,
      label,
      amount,
      inFull,
    }),
  );
}

function originOf({ confirmationId, refundOf }) {
  if (confirmationId) return 'payment';
  return refundOf ? 'refund' : 'manual';
}

/**
 * Numbers and stores a document inside the caller's transaction, so a rollback leaves no gap.
 * A payment's voucher has `confirmationId`, `lines`, `waived` and `credit`, and a refund's has
 * `refundOf`. Both have `method` and `paidOn`. Amounts are halalas. Returns its id.
 */
export async function issueDocument(context, document, lease, payerId) {
  const { db, user, now } = context;
  const { type, amount, issueDate, confirmationId, pdfPath, description, partyName } = document;
  const { waived, credit, method, reference, paidOn, refundOf } = document;
  const origin = originOf(document);
  const lines = document.lines && (await linesToKeep(context, document.lines, lease));
  const details = { lines, waived, credit, method, reference, paidOn, refundOf };
  const row = {
    id: newId(),
    number: document.number ?? (await advanceCounter(db, user.id, type)),
    type,
    origin,
    amount,
    issueDate,
    confirmationId,
    pdfPath,
    description,
    partyName,
    landlordId: user.id,
    issuerName: user.fullName,
    leaseId: lease?.id,
    unit: lease ? JSON.stringify(unitOf(lease)) : null,
    ...(lease && tenantColumns(lease, payerId)),
    details: origin === 'manual' ? null : JSON.stringify(details),
    createdAt: now,
  };
  await db
    .insertInto('documents')
    .values({ ...row, searchText: searchTextOfDocument(row) })
    .execute();
  return row.id;
}

/** `which` is `{id}` or `{confirmationId}`. Where there is no such document, nothing happens. */
export const voidDocument = ({ db, now }, which, voidReason = null) =>
  db
    .updateTable('documents')
    .set({ voidedAt: now, voidReason })
    .where((eb) => eb.and(which))
    .where('voidedAt', 'is', null)
    .execute();
