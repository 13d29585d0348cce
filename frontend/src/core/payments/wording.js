import { toHalalas } from 'rental-lease-management/rules/money';
import { t } from '../../locales';

export const isPositive = (decimal) => toHalalas(decimal) > 0;

export const installmentName = ({ seq }) => t('payments.installment', { seq });

export const lateness = ({ daysLate }) => t('payments.late', { count: daysLate });

export const dueOn = ({ dueDate }, format) => t('payments.dueOn', { date: format.date(dueDate) });

/** Installment numbers, with runs shortened: "2–5, 9". */
function numbersOf(rows) {
  const runs = [];
  for (const { seq } of rows) {
    if (runs.at(-1)?.at(-1) === seq - 1) runs.at(-1).push(seq);
    else runs.push([seq]);
  }
  return runs
    .flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run))
    .join(t('payments.comma'));
}

export const installmentNames = (rows) =>
  rows.length === 1
    ? t('payments.oneInstallment', { seq: rows[0].seq })
    : t('payments.severalInstallments', { numbers: numbersOf(rows) });

const amountLine = (key, decimal, format) =>
  isPositive(decimal) && t(key, { amount: format.money(decimal) });

/** What approving a payment does, in the same sentences for both sides. */
export function effectLines({ staysDue, waived, covers, credit }, format) {
  const whole = covers.filter(({ inFull }) => inFull);
  const parts = covers.filter(({ inFull }) => !inFull);
  return [
    amountLine('payments.effect.staysDue', staysDue, format),
    amountLine('payments.effect.waived', waived, format),
    whole.length > 0 && t('payments.effect.covers', { installments: installmentNames(whole) }),
    ...parts.map(({ seq, amount }) =>
      t('payments.effect.coversPart', { seq, amount: format.money(amount) }),
    ),
    amountLine('payments.effect.credit', credit, format),
  ].filter(Boolean);
}

export const reversalLines = ({ reopens, credit }, format) =>
  [
    reopens.length > 0 && t('payments.effect.reopens', { installments: installmentNames(reopens) }),
    amountLine('payments.effect.creditGoes', credit, format),
  ].filter(Boolean);
