import { isolate } from 'rental-lease-management/rules/format';
import {
  installmentNumbers,
  installmentPurpose,
} from 'rental-lease-management/rules/text/installment-names';
import { currentLocale, t } from '../../locales';

const SUMMARY_LENGTH = 80;

function summary(text) {
  const letters = [...text.replace(/\s+/g, ' ')];
  const cut = letters.length > SUMMARY_LENGTH ? '…' : '';
  return isolate(letters.slice(0, SUMMARY_LENGTH).join('') + cut);
}

/** What a document is for, in a line. */
export function purposeOf({ lines = [], installment, refundOf, description }) {
  const locale = currentLocale();
  const numbered = (rows) =>
    t('documents.paysFor', {
      installments: installmentNumbers(
        rows.map(({ seq }) => seq),
        locale,
      ),
    });
  if (refundOf) return t(`documents.refunds.${refundOf}`);
  if (installment) return numbered([installment]);
  if (lines.length === 1) return installmentPurpose(lines[0], locale);
  // Numbers would repeat across leases.
  if (new Set(lines.map(({ leaseId }) => leaseId)).size > 1) return t('documents.severalLeases');
  if (lines.length > 1) return numbered(lines);
  return description && summary(description);
}
