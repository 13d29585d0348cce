import {
  installmentsCovered,
  isFarDate,
  ledgerOfSchedule,
  paymentEffect,
} from 'rental-lease-management/rules/effects';
import { readAmount, sumOf, toDecimal, toHalalas } from 'rental-lease-management/rules/money';

export const dueOnAll = (installments) =>
  toDecimal(sumOf(installments, ({ balance }) => toHalalas(balance)));

/** Some schedules, made ready for `planOf`. */
export const accountOf = (schedules) => ({
  leases: schedules.map(({ lease }) => lease),
  ledgers: schedules.map(ledgerOfSchedule),
  payable: schedules.flatMap(({ items }) => items.filter(({ payable }) => payable)),
});

/**
 * What a form's values come to: the installments `named`, what is `due` on them, the `amount` if it
 * can be read, its `effect`, and the further installments that it would have `covered`.
 */
export function planOf(installment, { leases, ledgers, payable }, values) {
  const { alsoIds, paidOn, shortfall } = values;
  const among = (ids) => payable.filter(({ id }) => id !== installment.id && ids.includes(id));
  const named = [installment, ...among(alsoIds)];
  const due = dueOnAll(named);
  const { halalas } = readAmount(values.amount);
  const lease = leases.find(({ id }) => id === installment.leaseId);
  const plan = {
    named,
    due,
    lease,
    amount: halalas ? toDecimal(halalas) : null,
    isShort: halalas > 0 && halalas < toHalalas(due),
    farDate: Boolean(lease && paidOn) && isFarDate(paidOn, lease.startDate),
    covered: [],
  };
  // A held schedule may be older than the installment.
  const agrees = payable.some(
    ({ id, balance }) => id === installment.id && balance === installment.balance,
  );
  if (!halalas || !agrees) return plan;
  const payment = { installmentIds: named.map(({ id }) => id), amount: halalas, paidOn, shortfall };
  return {
    ...plan,
    effect: paymentEffect(ledgers, payment),
    covered: among(installmentsCovered(ledgers, payment)),
  };
}
