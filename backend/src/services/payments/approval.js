// Making a payment count: its shares, its voucher and the tenant's notice.
import { effectOfPlan } from '../../../../rules/effects.js';
import { planPayment } from '../../../../rules/ledger-changes.js';
import { tracePayment } from '../../../../rules/ledger.js';
import { sumOf, toDecimal, toHalalas } from '../../../../rules/money.js';
import { newId } from '../../database/ids.js';
import { conflict, invalid } from '../../refusal.js';
import { issueDocument } from '../documents/issuing.js';
import { refuseStalePreview } from './ledger.js';
import { tellTenant, unlessZero } from './payment-notices.js';
import { openingEvent } from './timeline.js';

export const updatePayment = ({ db, now }, { id }, columns) =>
  db
    .updateTable('confirmations')
    .set({ ...columns, updatedAt: now })
    .where('id', '=', id)
    .execute();

export const dueOf = (parts) => sumOf(parts, ({ installment }) => installment.balance);

export const partRow = (confirmationId, { installment, amount, waived }) => ({
  id: newId(),
  confirmationId,
  installmentId: installment.id,
  leaseId: installment.leaseId,
  amount,
  dueAmount: installment.balance,
  waived,
});

/** Writes a payment's share of each installment that it names, over any that it had. */
export const storeParts = ({ db }, paymentId, parts) =>
  db
    .insertInto('paymentParts')
    .values(parts.map((part) => partRow(paymentId, part)))
    .onConflict((clash) =>
      clash.columns(['installmentId', 'confirmationId']).doUpdateSet(({ ref }) => ({
        amount: ref('excluded.amount'),
        dueAmount: ref('excluded.dueAmount'),
        waived: ref('excluded.waived'),
      })),
    )
    .execute();

function issueVoucher(context, lease, payment, plan) {
  const { id, amount, waived, method, reference, paidOn } = payment;
  const { allocations, credit } = tracePayment(plan.approved, id);
  const lines = allocations.map(({ installment, amount: share }) => ({
    ...installment,
    amount: share,
    inFull: installment.balance === 0,
  }));
  const voucher = { type: 'receipt_voucher', issueDate: context.today, confirmationId: id };
  return issueDocument(
    context,
    { ...voucher, amount, lines, waived, credit, method, reference, paidOn },
    lease,
    payment.tenantId,
  );
}

/** The landlord's figures where they differ, beside what the tenant stated. */
function correctionOf(payment, typed) {
  const amount = typed.amount ? toHalalas(typed.amount) : payment.amount;
  const paidOn = typed.paidOn ?? payment.paidOn;
  return {
    amount,
    paidOn,
    claimedAmount: amount === payment.amount ? null : payment.amount,
    claimedPaidOn: paidOn === payment.paidOn ? null : payment.paidOn,
  };
}

/** `subject` is `{leases, ledgers, payment, lines}`, where `lines` are the installments it names. */
export async function approve(context, subject, input) {
  const { leases, ledgers, lines } = subject;
  const { shortfall, expectedBalance, expectedEffect } = input;
  const correction = correctionOf(subject.payment, input);
  const installmentIds = lines.map(({ id }) => id);
  const plan = planPayment(ledgers, {
    id: subject.payment.id,
    installmentIds,
    ...correction,
    shortfall,
  });
  const effect = effectOfPlan(plan);
  if (expectedBalance && expectedBalance !== effect.due)
    throw conflict('balance_changed', { balance: effect.due });
  refuseStalePreview(effect, expectedEffect);
  if (plan.short > 0 && !shortfall) throw invalid('shortfall', 'shortfall_needed');

  const columns = {
    ...correction,
    status: 'approved',
    reviewedAt: context.now,
    dueAmount: dueOf(plan.parts),
    shortfall: plan.short > 0 ? shortfall : null,
    waived: toHalalas(effect.waived),
  };
  const payment = { ...subject.payment, ...columns };
  await updatePayment(context, payment, columns);
  await storeParts(context, payment.id, plan.parts);
  if (payment.amount > 0) await issueVoucher(context, leases[0], payment, plan);

  const reached = plan.reached.map(({ installment }) => installment);
  await tellTenant(
    context,
    { leases, payment, lines: reached },
    {
      event: payment.source === 'tenant' ? 'approved' : openingEvent(payment),
      shift: { covers: effect.covers, reopens: [...effect.unreached, ...effect.reopens] },
      values: {
        claimedAmount: correction.claimedAmount ? toDecimal(correction.claimedAmount) : undefined,
        ...(correction.claimedPaidOn && {
          claimedDate: correction.claimedPaidOn,
          date: correction.paidOn,
        }),
        balance: unlessZero(effect.staysDue),
        waived: unlessZero(effect.waived),
        creditAmount: unlessZero(effect.credit),
      },
    },
  );
}
