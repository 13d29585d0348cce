// New payments: one that a tenant confirms, and one that the landlord records.
import { shiftBetween } from '../../../../rules/effects.js';
import { planPayment } from '../../../../rules/ledger-changes.js';
import { toDecimal, toHalalas } from '../../../../rules/money.js';
import { confirmationBy, namedInstallments } from '../../../../rules/schemas/confirmation.js';
import { searchTextOf } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { conflict, found, invalid, parse } from '../../refusal.js';
import { partyOf, showTenant } from '../common/access.js';
import { action } from '../common/context.js';
import { attachFile } from '../common/files.js';
import { approve, dueOf, storeParts } from './approval.js';
import { changeLedgers } from './ledger.js';
import { tellLandlord } from './payment-notices.js';
import { readPayment } from './payment-view.js';
import { samePeople } from './same-people.js';
import { referenceKeyOf } from './twins.js';

/** An installment never changes its lease, so this can be read before the lock. */
async function leaseIdsOfInstallments({ db }, ids) {
  if (ids.length === 0) throw invalid('installmentId', 'required');
  const rows = await db
    .selectFrom('installments')
    .select('leaseId')
    .where('id', 'in', ids)
    .execute();
  found(rows.length === ids.length);
  return [...new Set(rows.map(({ leaseId }) => leaseId))];
}

function refuseUnlessPayable(leases, ledgers, installmentIds) {
  if (!leases.every((lease) => samePeople(leases[0], lease))) throw conflict('split_other_people');
  if (leases[0].landlordGoneAt) throw conflict('landlord_gone');
  const rows = new Map(ledgers.flatMap(({ installments }) => installments).map((r) => [r.id, r]));
  for (const id of installmentIds) {
    const { status = 'cancelled', seq } = rows.get(id) ?? {};
    if (status === 'unpaid') continue;
    throw conflict(`installment_${status}`, { seq: installmentIds.length > 1 ? seq : undefined });
  }
}

function refuseUnlessReached({ parts, reached }) {
  if (reached.at(-1) === parts.at(-1)) return;
  throw invalid('amount', 'split_short', { amount: toDecimal(dueOf(parts.slice(0, -1))) });
}

async function insertPayment(context, lease, parts, input) {
  const { db, user, now } = context;
  const { amount, paidOn, method, reference, note, receiptPath } = input;
  const source = partyOf(lease, user);
  const receipt = receiptPath && (await attachFile(context, receiptPath, { field: 'receiptPath' }));
  const payment = {
    id: newId(),
    installmentId: parts[0].installment.id,
    leaseId: lease.id,
    landlordId: lease.landlordId,
    tenantId: source === 'tenant' ? user.id : null,
    source,
    amount: toHalalas(amount),
    dueAmount: dueOf(parts),
    paidOn,
    method,
    reference,
    referenceKey: reference && referenceKeyOf(reference),
    note,
    searchText: reference || note ? searchTextOf(reference, note) : null,
    receiptPath: receipt?.id,
    receiptHash: receipt?.hash,
    status: 'under_review',
    createdAt: now,
    updatedAt: now,
  };
  await db.insertInto('confirmations').values(payment).execute();
  return payment;
}

async function submit(context, subject, plan) {
  const { leases, ledgers, payment } = subject;
  await storeParts(context, payment.id, plan.parts);
  for (const lease of leases) await showTenant(context, lease);
  const { covers } = shiftBetween(ledgers, plan.waiting);
  await tellLandlord(context, subject, { event: 'submitted', shift: { covers } });
}

export const createPayment = action(async (context, typed) => {
  const { user, today } = context;
  const installmentIds = namedInstallments(typed);
  const leaseIds = await leaseIdsOfInstallments(context, installmentIds);
  const id = await changeLedgers(context, leaseIds, async (anyOrder, ledgers) => {
    const party = partyOf(anyOrder[0], user);
    const input = parse(confirmationBy({ party, today }), typed);
    refuseUnlessPayable(anyOrder, ledgers, installmentIds);
    const plan = planPayment(ledgers, { installmentIds, amount: toHalalas(input.amount) });
    refuseUnlessReached(plan);

    const lines = plan.parts.map(({ installment }) => installment);
    const leases = [...new Set(lines.map(({ leaseId }) => leaseId))].map((leaseId) =>
      anyOrder.find((lease) => lease.id === leaseId),
    );
    const payment = await insertPayment(context, leases[0], plan.parts, input);
    const subject = { leases, ledgers, payment, lines };
    if (party === 'landlord') await approve(context, subject, input);
    else await submit(context, subject, plan);
    return payment.id;
  });
  return readPayment(context, id);
});
