import { toDecimal, toHalalas } from '../../../../rules/money.js';
import { notify } from '../notices/notifications.js';

export const unlessZero = (decimal) => (toHalalas(decimal) > 0 ? decimal : undefined);

/** Lines as a notice names them: their numbers, lease by lease. */
function numbersByLease(leases, lines, withUnits = leases.length > 1) {
  const groups = leases
    .map(({ id, unitName, buildingName }) => ({
      unit: withUnits ? { name: unitName, buildingName } : undefined,
      seqs: lines.filter(({ leaseId }) => leaseId === id).map(({ seq }) => seq),
    }))
    .filter(({ seqs }) => seqs.length > 0);
  return groups.length > 0 ? groups : undefined;
}

/** The values with which a notice says that money moved onto or off other installments. */
export const shiftValues = (leases, { covers = [], reopens = [] }) => ({
  coveredInstallments: numbersByLease(leases, covers),
  reopenedInstallments: numbersByLease(leases, reopens),
});

/**
 * One notice of a payment, for a party of `leases`. `lines` are the installments that it names,
 * and `shift` is any effect that has `covers` or `reopens`.
 */
function tell(context, to, { leases, payment, lines }, { event, shift = {}, values }) {
  const [lease] = leases;
  const named = lines.filter(({ leaseId }) => leases.some(({ id }) => id === leaseId));
  if (named.length === 0) return;
  return notify(context, lease, {
    to,
    event: `payment_${event}`,
    target: lease.id === payment.leaseId ? ['confirmation', payment.id] : undefined,
    values: {
      amount: toDecimal(payment.amount),
      ...(named.length === 1 && named[0].leaseId === lease.id
        ? { seq: named[0].seq }
        : { namedInstallments: numbersByLease(leases, named, true) }),
      ...shiftValues(leases, shift),
      ...values,
    },
  });
}

export const tellLandlord = (context, subject, notice) =>
  tell(context, 'landlord', subject, notice);

/** A corrected number can leave one payment's leases with two people. Each hears of their own. */
export async function tellTenant(context, subject, notice) {
  const { leases, payment } = subject;
  for (const holderId of new Set(leases.map(({ tenantId }) => tenantId))) {
    // The lease's present tenant doesn't hear of an earlier holder's payments.
    if (payment.tenantId && payment.tenantId !== holderId) continue;
    const held = leases.filter(({ tenantId }) => tenantId === holderId);
    await tell(context, 'tenant', { ...subject, leases: held }, notice);
  }
}
