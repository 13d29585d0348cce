// Reading confirmations.
import { paymentEffect, reversalEffect } from '../../../rules/effects.js';
import { filtered } from '../database/filters.js';
import { page } from '../database/paging.js';
import { loadLedger } from './ledger.js';
import {
  findVisible,
  heldUnder,
  presentParties,
  searchedByLease,
  selectWithParties,
} from './parties.js';
import { attemptsOn, timelineOf } from './timeline.js';

const selectConfirmations = (db) =>
  selectWithParties(db, 'confirmations')
    .innerJoin('installments', 'installments.id', 'confirmations.installmentId')
    .leftJoin('users as sender', 'sender.id', 'confirmations.tenantId')
    .leftJoin('documents', 'documents.confirmationId', 'confirmations.id')
    .select([
      'installments.seq',
      'installments.dueDate',
      'installments.amount as installmentAmount',
      'installments.balance',
      'installments.status as installmentStatus',
      'leases.terminatedOn',
      'leases.tenantId as holderId',
      'sender.fullName as senderName',
      'documents.id as documentId',
      'documents.number as documentNumber',
    ]);

const COUNTED = new Set(['under_review', 'approved']);

/** The landlord's approved and waiting confirmations that carry the same bytes as any of these. */
async function sameReceipts({ db, user }, rows) {
  const hashes = rows
    .filter((row) => row.landlordId === user.id && row.receiptHash)
    .map((row) => row.receiptHash);
  if (hashes.length === 0) return [];
  const matches = await db
    .selectFrom('confirmations')
    .select(['id', 'receiptHash', 'status'])
    .where('landlordId', '=', user.id)
    .where('receiptHash', 'in', hashes)
    .execute();
  return matches.filter(({ status }) => COUNTED.has(status));
}

const MOST_TWINS = 10;

async function presentConfirmations(context, rows) {
  const matches = await sameReceipts(context, rows);
  return rows.map((row) => {
    const confirmation = Object.assign(row, presentParties(row, context.user));
    const {
      installmentId: id,
      seq,
      dueDate,
      installmentAmount: amount,
      balance,
      installmentStatus: status,
    } = row;
    confirmation.installment = { id, seq, dueDate, amount, balance, status };
    if (row.status === 'under_review') confirmation.dueAmount = balance;
    // What an earlier holder of the lease sent stays under their name.
    if (row.tenantId && row.tenantId !== row.holderId)
      Object.assign(confirmation, { tenantName: row.senderName, tenantPhone: null });
    if (confirmation.party === 'landlord') {
      confirmation.duplicateOf = matches
        .filter((match) => match.receiptHash === row.receiptHash && match.id !== row.id)
        .slice(0, MOST_TWINS)
        .map((match) => match.id);
    }
    return confirmation;
  });
}

/** What each decision still open on a confirmation would do. */
async function effectsOf(context, confirmation) {
  const { id, leaseId, terminatedOn, status, party } = confirmation;
  if (status !== 'under_review' && !(status === 'approved' && party === 'landlord')) return {};
  const ledger = await loadLedger(context, { id: leaseId, terminatedOn });
  if (status === 'approved') return { reversal: reversalEffect(ledger, id) };
  const approvingWith = (shortfall) => paymentEffect(ledger, { ...confirmation, shortfall });
  return { keep: approvingWith('keep'), waive: approvingWith('waive') };
}

export async function readConfirmation(context, id) {
  const row = await findVisible(selectConfirmations(context.db), context.user, 'confirmations', id);
  const [confirmation] = await presentConfirmations(context, [row]);
  return {
    ...confirmation,
    timeline: timelineOf(await attemptsOn(context, row.installmentId)),
    effects: await effectsOf(context, confirmation),
  };
}

export async function listConfirmations(
  context,
  { as = context.user.activeRole, status, installmentId, updatedSince, q, ...paging },
) {
  const narrowed = filtered(
    selectConfirmations(context.db).where(
      heldUnder(as, context.user, 'confirmations', ['installmentId', installmentId]),
    ),
    ['confirmations.status', '=', status],
    ['confirmations.updatedAt', '>=', updatedSince],
  );
  // The queue is worked oldest first. History is read newest first.
  const direction = status === 'under_review' ? 'asc' : 'desc';
  const query = searchedByLease(context, narrowed, {
    role: as,
    column: 'confirmations.leaseId',
    q,
  });
  const { items, nextCursor } = await page(query, { by: ['confirmations.id'], direction }, paging);
  return { items: await presentConfirmations(context, items), nextCursor };
}
