// The payment table that a lease form would save. Amounts are halalas.
import { toHalalas } from 'rental-lease-management/rules/money';
import { editTable, storedRow } from 'rental-lease-management/rules/payment-table';
import { leaseSchedule } from 'rental-lease-management/rules/schedule';
import { leaseTerms } from 'rental-lease-management/rules/schemas/lease';

/** The form's dates and rent with a choice of `lastPeriod`, or null while they make no lease. */
export function termOf(values, lastPeriod = values.lastPeriod) {
  const { data } = leaseTerms.safeParse({ ...values, lastPeriod });
  return data ? { ...data, rentAmount: toHalalas(data.rentAmount) } : null;
}

/** Each row has a `key`: its place in the form's `installments`. */
export function rowsOfForm({ installments }, term) {
  const wanted = (installments?.map(storedRow) ?? leaseSchedule(term)).map((row, key) => ({
    ...row,
    key,
  }));
  return editTable({ present: [], wanted, term, lastSeq: 0 }).rows;
}
