// Reading confirmations.
import { paymentEffect, reversalEffect } from '../../../../rules/effects.js';
import { filtered } from '../../database/filters.js';
import { page } from '../../database/paging.js';
import { visibleMatching } from '../common/lease-search.js';
import { loadLedger } from './ledger.js';
import { addParties, selectWithParties, visibleFinder } from '../common/access.js';
import { attemptsOn, timelineOf } from './timeline.js';

const COUNTED = new Set(['under_review', 'approved']);
const MOST_TWINS = 10;

// Few receipts are sent twice, so most pages need no second query to name the others.
const hasTwin = ({ exists, selectFrom }) =>
  exists(
    selectFrom('confirmations as twin')
      .select('twin.id')
      .whereRef('twin.landlordId', '=', 'confirmations.landlordId')
      .whereRef('twin.receiptHash', '=', 'confirmations.receiptHash')
      .whereRef('twin.id', '!=', 'confirmations.id'),
  ).as('hasTwin');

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
      hasTwin,
    ]);

/** The landlord's approved and waiting confirmations that carry the same bytes as any of these. */
async function sameReceipts({ db, user }, rows) {
  const hashes = rows
    .filter((row) => row.landlordId === user.id && row.hasTwin)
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

async function presentConfirmations(context, rows) {
  const matches = await sameReceipts(context, rows);
  for (const row of rows) {
    const { installmentId: id, seq, dueDate, installmentAmount: amount, balance } = row;
    addParties(row, context.user);
    row.installment = { id, seq, dueDate, amount, balance, status: row.installmentStatus };
    if (row.status === 'under_review') row.dueAmount = balance;
    // What an earlier holder of the lease sent stays under their name.
    if (row.tenantId && row.tenantId !== row.holderId) {
      row.tenantName = row.senderName;
      row.tenantPhone = null;
    }
    if (row.party === 'landlord') {
      row.duplicateOf = matches
        .filter((match) => match.receiptHash === row.receiptHash && match.id !== row.id)
        .slice(0, MOST_TWINS)
        .map((match) => match.id);
    }
  }
  return rows;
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

const findConfirmation = visibleFinder('confirmations', selectConfirmations);

export async function readConfirmation(context, id) {
  const row = await findConfirmation(context, id);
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
  const under = ['installmentId', installmentId];
  const query = filtered(
    selectConfirmations(context.db).where(
      await visibleMatching(context, { role: as, table: 'confirmations', q, under }),
    ),
    ['confirmations.status', '=', status],
    ['confirmations.updatedAt', '>=', updatedSince],
  );
  // The queue is worked oldest first. History is read newest first.
  const direction = status === 'under_review' ? 'asc' : 'desc';
  const { items, nextCursor } = await page(query, { by: ['confirmations.id'], direction }, paging);
  return { items: await presentConfirmations(context, items), nextCursor };
}
