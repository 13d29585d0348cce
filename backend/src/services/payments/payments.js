// New payments: a tenant's confirmation, a landlord's record, and rent paid up to a date.
import { openBalancesThrough } from '../../../../rules/effects.js';
import { sumOf, toDecimal, toHalalas } from '../../../../rules/money.js';
import { confirmationBy } from '../../../../rules/schemas/confirmation.js';
import { paidThroughBy } from '../../../../rules/schemas/ledger.js';
import { newId } from '../../database/ids.js';
import { conflict, parse } from '../../refusal.js';
import { readConfirmation } from './confirmations.js';
import { action } from '../common/context.js';
import { approve, noticeOfPayment } from './decisions.js';
import { attachFile } from '../common/files.js';
import { readLease } from '../common/lease-view.js';
import { changeLedger } from './ledger.js';
import { notify } from '../notices/notifications.js';
import { leaseIdOf, partyOf, requireParty, showTenant } from '../common/access.js';

const paymentOn = (installment, { now }) => ({
  id: newId(),
  installmentId: installment.id,
  leaseId: installment.leaseId,
  landlordId: installment.landlordId,
  dueAmount: installment.balance,
  createdAt: now,
  updatedAt: now,
});

export const createConfirmation = action(async (context, typed) => {
  const { db, user, today } = context;
  const id = await changeLedger(
    context,
    await leaseIdOf(context, 'installments', typed.installmentId),
    async (lease, ledger) => {
      const party = partyOf(lease, user);
      const input = parse(confirmationBy({ party, today }), typed);
      if (lease.landlordGoneAt) throw conflict('landlord_gone');
      const installment = ledger.installments.find(
        (candidate) => candidate.id === input.installmentId,
      );
      if (installment?.status !== 'unpaid')
        throw conflict(`installment_${installment?.status ?? 'cancelled'}`);

      const receipt = input.receiptPath
        ? await attachFile(context, input.receiptPath, { field: 'receiptPath' })
        : null;
      const payment = {
        ...paymentOn(installment, context),
        source: party,
        tenantId: party === 'tenant' ? user.id : null,
        amount: toHalalas(input.amount),
        paidOn: input.paidOn,
        method: input.method,
        note: input.note,
        receiptPath: receipt?.id,
        receiptHash: receipt?.hash,
        status: 'under_review',
      };
      await db.insertInto('confirmations').values(payment).execute();

      if (party === 'landlord') {
        await approve(context, { lease, ledger, payment, installment }, input);
      } else {
        await showTenant(context, lease);
        await notify(
          context,
          lease,
          noticeOfPayment('landlord', 'submitted', { payment, installment }),
        );
      }
      return payment.id;
    },
  );
  return readConfirmation(context, id);
});

/** This is history, so it issues no vouchers. */
export const recordPaidThrough = action(async (context, leaseId, typed) => {
  await changeLedger(context, leaseId, async (lease, ledger) => {
    requireParty(lease, context.user, 'landlord');
    const { date } = parse(paidThroughBy(context.today), typed);
    const payments = openBalancesThrough(ledger, date).map((installment) => ({
      ...paymentOn({ ...installment, leaseId, landlordId: lease.landlordId }, context),
      source: 'history',
      amount: installment.balance,
      paidOn: installment.dueDate,
      method: 'other',
      status: 'approved',
      reviewedAt: context.now,
    }));
    if (payments.length === 0) return;
    await context.db.insertInto('confirmations').values(payments).execute();
    const amount = toDecimal(sumOf(payments, (payment) => payment.amount));
    await notify(context, lease, { to: 'tenant', event: 'paid_through', values: { date, amount } });
  });
  return readLease(context, leaseId);
});
