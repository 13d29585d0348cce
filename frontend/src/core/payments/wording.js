import { toHalalas } from 'rental-lease-management/rules/money';
import {
  installmentNumbers,
  installmentPurpose,
} from 'rental-lease-management/rules/text/installment-names';
import { currentLocale, t } from '../../locales';

export const isPositive = (decimal) => toHalalas(decimal) > 0;

/** "Installment 4". */
export const installmentName = ({ seq }) => t('payments.installment', { seq });

/** What it is for: its period, or a charge's label. */
export const purposeOf = (installment) => installmentPurpose(installment, currentLocale());

/** "Installment 4 · 1 Oct to 31 Dec 2025". */
export const installmentTitle = (installment) =>
  `${installmentName(installment)} · ${purposeOf(installment)}`;

/** "installments 2 and 3", for the middle of a sentence. */
export const installmentNames = (rows) =>
  installmentNumbers(
    rows.map(({ seq }) => seq),
    currentLocale(),
  );

/** The installments that a payment names, oldest first. */
export const linesOf = (payment) => payment.lines ?? [payment.installment];

/** What a payment is for: one installment with its period, or several by number or count. */
export function paymentName(payment) {
  const lines = linesOf(payment);
  if (lines.length === 1) return installmentTitle(lines[0]);
  if (lines.some(({ leaseId }) => leaseId !== lines[0].leaseId)) {
    return t('payments.installmentCount', { count: lines.length });
  }
  return installmentNames(lines).replace(/^./, (letter) => letter.toUpperCase());
}

export const lateness = ({ daysLate }) => t('payments.late', { count: daysLate });

export const dueOn = ({ dueDate }, format) => t('payments.dueOn', { date: format.date(dueDate) });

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
