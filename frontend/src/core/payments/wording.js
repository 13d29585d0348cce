import { isolate } from 'rental-lease-management/rules/format';
import { groupedBy } from 'rental-lease-management/rules/grouping';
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

const capitalised = (text) => text.replace(/^./, (letter) => letter.toUpperCase());

/** Rows with a `leaseId`, as one list for each lease. */
export const byLease = (rows) => [...groupedBy(rows, 'leaseId').values()];

/** The units of some lines, each once: a lease shares its unit with its renewal. */
export const unitsIn = (lines) => [...new Map(lines.map(({ unit }) => [unit.id, unit])).values()];

/** A payment's units by name, without their buildings. */
export const unitsOf = ({ lines }) =>
  unitsIn(lines)
    .map(({ name }) => isolate(name))
    .join(' + ');

/** What a payment is for: one installment, with its period, or several. */
export function paymentName({ lines }) {
  if (lines.length === 1) return installmentTitle(lines[0]);
  if (byLease(lines).length > 1) {
    return t('payments.installmentCount', { count: lines.length });
  }
  return capitalised(installmentNames(lines));
}

export const lateness = ({ daysLate }) => t('payments.late', { count: daysLate });

export const dueOn = ({ dueDate }, format) => t('payments.dueOn', { date: format.date(dueDate) });

/** "October 2025". */
export const monthOf = (date, format) => format.date(date).replace(/^\d+ /, '');

export const referenceLabel = (method) =>
  t(method === 'cheque' ? 'payments.chequeNumber' : 'payments.reference');

/** A payment's headline figure. A write-off has its `waiver` for one, until it is reversed. */
export function shownAmount({ amount, waived }) {
  if (isPositive(amount)) return { amount, waiver: false };
  return { amount: isPositive(waived) ? waived : null, waiver: true };
}

/** Whether a payment counts, or still may. */
export const stands = ({ status }) => status === 'approved' || status === 'under_review';
