// Approving, rejecting, withdrawing and reversing a confirmation.
import { paymentEffect, reversalEffect } from '../../../../rules/effects.js';
import { toDecimal, toHalalas } from '../../../../rules/money.js';
import { CONFIRMATION_MOVES } from '../../../../rules/transitions.js';
import { conflict, invalid } from '../../refusal.js';
import { readConfirmation } from './confirmations.js';
import { action } from '../common/context.js';
import { issueDocument } from '../documents/documents.js';
import { changeLedger } from './ledger.js';
import { notify } from '../notices/notifications.js';
import { leaseIdOf, requireParty, visibleFinder } from '../common/access.js';
import { openingEvent } from './timeline.js';

export const noticeOfPayment = (to, event, { payment, installment }, values) => ({
  to,
  event: `payment_${event}`,
  target: ['confirmation', payment.id],
  values: { amount: toDecimal(payment.amount), seq: installment.seq, ...values },
});

const updatePayment = ({ db, now }, { id }, columns) =>
  db
    .updateTable('confirmations')
    .set({ ...columns, updatedAt: now })
    .where('id', '=', id)
    .execute();

function tellTenant(context, subject, event, values) {
  const { lease, payment } = subject;
  // The lease's present tenant doesn't hear of an earlier holder's payments.
  if (payment.tenantId && payment.tenantId !== lease.tenantId) return;
  return notify(context, lease, noticeOfPayment('tenant', event, subject, values));
}

const unlessZero = (decimal) => (toHalalas(decimal) > 0 ? decimal : undefined);

export async function approve(context, subject, { shortfall, expectedBalance }) {
  const { lease, ledger, payment, installment } = subject;
  if (expectedBalance && toHalalas(expectedBalance) !== installment.balance) {
    throw conflict('balance_changed', { balance: toDecimal(installment.balance) });
  }
  const isShort = payment.amount < installment.balance;
  if (isShort && !shortfall) throw invalid('shortfall', 'shortfall_needed');
  const { waived, staysDue } = paymentEffect(ledger, { ...payment, shortfall });

  await updatePayment(context, payment, {
    status: 'approved',
    reviewedAt: context.now,
    dueAmount: installment.balance,
    shortfall: isShort ? shortfall : null,
    waived: toHalalas(waived),
  });
  if (payment.amount > 0) {
    const voucher = {
      type: 'receipt_voucher',
      amount: payment.amount,
      issueDate: context.today,
      confirmationId: payment.id,
    };
    await issueDocument(context, voucher, lease, payment.tenantId);
  }
  const event = payment.source === 'tenant' ? 'approved' : openingEvent(payment);
  await tellTenant(context, subject, event, {
    balance: unlessZero(staysDue),
    waived: unlessZero(waived),
  });
}

async function reject(context, subject, { rejectReason }) {
  await updatePayment(context, subject.payment, {
    status: 'rejected',
    rejectReason,
    reviewedAt: context.now,
  });
  await tellTenant(context, subject, 'rejected', { reason: rejectReason });
}

async function withdraw(context, subject) {
  await updatePayment(context, subject.payment, { status: 'withdrawn' });
  await notify(context, subject.lease, noticeOfPayment('landlord', 'withdrawn', subject));
}

async function reverse(context, subject, { reverseReason }) {
  const { ledger, payment } = subject;
  await updatePayment(context, payment, { status: 'reversed', reverseReason });
  await context.db
    .updateTable('documents')
    .set({ voidedAt: context.now })
    .where('confirmationId', '=', payment.id)
    .execute();
  const seqs = reversalEffect(ledger, payment.id).reopens.map(({ seq }) => seq);
  await tellTenant(context, subject, 'reversed', {
    reason: reverseReason,
    seqs: seqs.length > 0 ? seqs : undefined,
  });
}

const DECISIONS = { approved: approve, rejected: reject, withdrawn: withdraw, reversed: reverse };

const findPayment = visibleFinder('confirmations', (db) =>
  db
    .selectFrom('confirmations')
    .innerJoin('leases', 'leases.id', 'confirmations.leaseId')
    .selectAll('confirmations'),
);

export const decideConfirmation = action(async (context, id, decision) => {
  const leaseId = await leaseIdOf(context, 'confirmations', id);
  await changeLedger(context, leaseId, async (lease, ledger) => {
    const payment = await findPayment(context, id);
    const { by, from } = CONFIRMATION_MOVES[decision.status];
    requireParty(lease, context.user, by);
    if (payment.status !== from) throw conflict(`confirmation_${payment.status}`);
    const installment = ledger.installments.find(
      (candidate) => candidate.id === payment.installmentId,
    );
    await DECISIONS[decision.status](context, { lease, ledger, payment, installment }, decision);
  });
  return readConfirmation(context, id);
});
