// Money that leaves a lease: credit refunded or moved to another lease, and the deposit's return.
import { moveEffect, outflowReversalEffect } from '../../../../rules/effects.js';
import { toDecimal, toHalalas } from '../../../../rules/money.js';
import { refundBy } from '../../../../rules/schemas/ledger.js';
import { newId } from '../../database/ids.js';
import { conflict, found, invalid, parse, Refusal } from '../../refusal.js';
import { findLease, requireParty } from '../common/access.js';
import { action } from '../common/context.js';
import { issueDocument, voidDocument } from '../documents/issuing.js';
import { notify } from '../notices/notifications.js';
import { readOutflow } from './credit-view.js';
import { depositOf } from './deposit.js';
import { changeLedger, changeLedgers, refuseStalePreview } from './ledger.js';
import { shiftValues, unlessZero } from './payment-notices.js';
import { samePeople } from './same-people.js';

const REFUND_KINDS = { credit: 'refund', deposit: 'deposit_return' };

function refusePast(code, available, amount) {
  if (amount <= available) return;
  const values = { amount: toDecimal(available) };
  throw new Refusal(409, code, { values, problems: [{ field: 'amount', code, values }] });
}

async function insertOutflow({ db, now }, lease, columns) {
  const id = newId();
  await db
    .insertInto('outflows')
    .values({ id, landlordId: lease.landlordId, leaseId: lease.id, ...columns, createdAt: now })
    .execute();
  return id;
}

const unitOfNotice = ({ unitName: name, buildingName }) => ({ name, buildingName });

export const recordRefund = action(async (context, leaseId, typed) => {
  const id = await changeLedger(context, leaseId, async (lease) => {
    requireParty(lease, context.user, 'landlord');
    const { of, paidOn, method, note, ...input } = parse(refundBy(context.today), typed);
    const amount = toHalalas(input.amount);
    if (of === 'credit') refusePast('past_credit', lease.credit, amount);
    else refusePast('past_deposit', (await depositOf(context, lease)).held, amount);

    const voucher = { type: 'payment_voucher', issueDate: context.today, description: note };
    const documentId = await issueDocument(
      context,
      { ...voucher, amount, refundOf: of, method, paidOn },
      lease,
    );
    const kind = REFUND_KINDS[of];
    await notify(context, lease, {
      to: 'tenant',
      event: kind,
      values: { amount: input.amount, date: paidOn },
    });
    return insertOutflow(context, lease, { kind, amount, paidOn, method, note, documentId });
  });
  return readOutflow(context, id);
});

async function move(context, [from, to], ledgers, { amount, expectedEffect }) {
  const effect = moveEffect(ledgers[1], amount);
  refuseStalePreview(effect, expectedEffect);
  await notify(context, to, {
    to: 'tenant',
    event: 'credit_moved',
    values: {
      amount: toDecimal(amount),
      fromUnit: unitOfNotice(from),
      ...shiftValues([to], effect),
      creditAmount: unlessZero(effect.credit),
    },
  });
  const paidOn = context.today;
  return insertOutflow(context, from, { kind: 'move', toLeaseId: to.id, amount, paidOn });
}

export const moveCredit = action(async (context, leaseId, input) => {
  const { toLeaseId, expectedEffect } = input;
  const amount = toHalalas(input.amount);
  requireParty(await findLease(context, leaseId), context.user, 'landlord');
  if (toLeaseId === leaseId) throw invalid('toLeaseId', 'move_same_lease');
  const id = await changeLedgers(context, [leaseId, toLeaseId], (leases, ledgers) => {
    if (!samePeople(...leases)) throw conflict('move_other_tenant');
    refusePast('past_credit', leases[0].credit, amount);
    return move(context, leases, ledgers, { amount, expectedEffect });
  });
  return readOutflow(context, id);
});

/** Hands all of a lease's credit to its renewal, in the caller's transaction, if the tenant is the same. */
export const carryCredit = (context, fromLeaseId, toLeaseId) =>
  changeLedgers(context, [fromLeaseId, toLeaseId], async (leases, ledgers) => {
    const amount = leases[0].credit;
    if (amount > 0 && samePeople(...leases)) await move(context, leases, ledgers, { amount });
  });

const findOutflow = async ({ db }, id, kinds) =>
  found(
    await db
      .selectFrom('outflows')
      .selectAll()
      .where('id', '=', id)
      .where('kind', 'in', kinds)
      .executeTakeFirst(),
  );

/** One notice for the two leases of a move, or one each if a corrected number has parted them. */
async function tellOfReversal(context, leases, outflow, effect, reason) {
  const groups = samePeople(leases[0], leases.at(-1)) ? [leases] : leases.map((lease) => [lease]);
  for (const held of groups) {
    await notify(context, held[0], {
      to: 'tenant',
      event: `${outflow.kind}_reversed`,
      values: { amount: toDecimal(outflow.amount), reason, ...shiftValues(held, effect) },
    });
  }
}

const reverserOf = (kinds) =>
  action(async (context, id, { reverseReason, expectedEffect }) => {
    const { db, user, now } = context;
    const { leaseId, toLeaseId } = await findOutflow(context, id, kinds);
    requireParty(await findLease(context, leaseId), user, 'landlord');
    await changeLedgers(context, [leaseId, toLeaseId].filter(Boolean), async (leases, ledgers) => {
      const outflow = await findOutflow(context, id, kinds);
      if (outflow.reversedAt) throw conflict('already_reversed');
      const effect = outflowReversalEffect(ledgers, id);
      refuseStalePreview(effect, expectedEffect);
      await db
        .updateTable('outflows')
        .set({ reversedAt: now, reverseReason })
        .where('id', '=', id)
        .execute();
      if (outflow.documentId)
        await voidDocument(context, { id: outflow.documentId }, reverseReason);
      await tellOfReversal(context, leases, outflow, effect, reverseReason);
    });
    return readOutflow(context, id);
  });

export const reverseRefund = reverserOf(Object.values(REFUND_KINDS));
export const reverseMove = reverserOf(['move']);
