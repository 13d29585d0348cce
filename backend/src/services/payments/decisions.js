// Seeing, approving, rejecting, withdrawing and reversing a payment.
import { rejectionEffect, reversalEffect } from '../../../../rules/effects.js';
import { installmentsOf } from '../../../../rules/ledger-changes.js';
import { approvalBy } from '../../../../rules/schemas/confirmation.js';
import { CONFIRMATION_MOVES } from '../../../../rules/transitions.js';
import { filtered } from '../../database/filters.js';
import { conflict, parse } from '../../refusal.js';
import { requireParty, visibleFinder } from '../common/access.js';
import { action } from '../common/context.js';
import { voidDocument } from '../documents/issuing.js';
import { approve, updatePayment } from './approval.js';
import { changeLedgers, refuseStalePreview } from './ledger.js';
import { tellLandlord, tellTenant } from './payment-notices.js';
import { leaseIdsOf } from './payment-lines.js';
import { readPayment } from './payment-view.js';

const findPayment = visibleFinder('confirmations', (db) =>
  db
    .selectFrom('confirmations')
    .innerJoin('leases', 'leases.id', 'confirmations.leaseId')
    .selectAll('confirmations'),
);

function refuseUnlessOpen(context, payment, status) {
  const { by, from } = CONFIRMATION_MOVES[status];
  requireParty(payment, context.user, by);
  if (payment.status !== from) throw conflict(`confirmation_${payment.status}`);
}

/** Runs `work({leases, ledgers, payment, lines})` inside a change to all of a payment's ledgers. */
async function changePayment(context, known, work) {
  return changeLedgers(context, await leaseIdsOf(context, known), async (leases, ledgers) => {
    const payment = await findPayment(context, known.id);
    const parts = ledgers.flatMap(({ payments }) => payments).filter(({ id }) => id === payment.id);
    const named = new Set(parts.map(({ installmentId }) => installmentId));
    const lines = installmentsOf(ledgers).filter(({ id }) => named.has(id));
    return work({ leases, ledgers, payment, lines });
  });
}

async function reject(context, subject, { rejectReason, expectedEffect }) {
  const { ledgers, payment } = subject;
  const effect = rejectionEffect(ledgers, payment.id);
  refuseStalePreview(effect, expectedEffect);
  const columns = { status: 'rejected', rejectReason, reviewedAt: context.now };
  await updatePayment(context, payment, columns);
  await tellTenant(context, subject, {
    event: 'rejected',
    shift: effect,
    values: { reason: rejectReason },
  });
}

async function withdraw(context, subject) {
  const { ledgers, payment } = subject;
  await updatePayment(context, payment, { status: 'withdrawn' });
  const shift = rejectionEffect(ledgers, payment.id);
  await tellLandlord(context, subject, { event: 'withdrawn', shift });
}

async function reverse(context, subject, { reverseReason, expectedEffect }) {
  const { ledgers, payment } = subject;
  const effect = reversalEffect(ledgers, payment.id);
  refuseStalePreview(effect, expectedEffect);
  await updatePayment(context, payment, { status: 'reversed', reverseReason });
  await voidDocument(context, { confirmationId: payment.id }, reverseReason);
  await tellTenant(context, subject, {
    event: 'reversed',
    shift: effect,
    values: { reason: reverseReason },
  });
}

const DECISIONS = {
  approved: (context, subject, typed) =>
    approve(context, subject, parse(approvalBy(context.today), typed)),
  rejected: reject,
  withdrawn: withdraw,
  reversed: reverse,
};

export const decidePayment = action(async (context, id, decision) => {
  const known = await findPayment(context, id);
  refuseUnlessOpen(context, known, decision.status);
  await changePayment(context, known, (subject) => {
    // Another decision may have come first while this one waited for the lock.
    refuseUnlessOpen(context, subject.payment, decision.status);
    return DECISIONS[decision.status](context, subject, decision);
  });
  return readPayment(context, id);
});

/** Only the first sight of a waiting payment counts. */
export const markSeen = action(async (context, id) => {
  const { db, user, now } = context;
  requireParty(await findPayment(context, id), user, 'landlord');
  await db
    .updateTable('confirmations')
    .set({ seenAt: now, updatedAt: now })
    .where('id', '=', id)
    .where('status', '=', 'under_review')
    .where('seenAt', 'is', null)
    .execute();
  return findPayment(context, id);
});

/**
 * For the landlord's side of a lease that a party is leaving. A split is withdrawn whole.
 * With `senderId`, only what that tenant sent.
 */
export async function withdrawWaitingPayments(context, lease, { tell = true, senderId } = {}) {
  const waiting = await filtered(
    context.db
      .selectFrom('paymentParts as part')
      .innerJoin('confirmations as payment', 'payment.id', 'part.confirmationId')
      .select(['payment.id', 'payment.leaseId'])
      .distinct()
      .where('part.leaseId', '=', lease.id)
      .where('payment.status', '=', 'under_review'),
    ['payment.tenantId', '=', senderId],
  ).execute();
  for (const known of waiting) {
    await changePayment(context, known, async (subject) => {
      await updatePayment(context, subject.payment, { status: 'withdrawn' });
      // Someone who loses this lease still hears about the others that the payment was for.
      const leases = subject.leases.filter(({ id }) => tell || id !== lease.id);
      await tellTenant(context, { ...subject, leases }, { event: 'dropped' });
    });
  }
}
