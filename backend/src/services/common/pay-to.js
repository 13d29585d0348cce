// Where a landlord is paid, as their account holds it and as a lease shows it.
import { addDays, todayInRiyadh } from '../../../../rules/dates.js';

const DAYS_MARKED_AS_CHANGED = 30;

// One that the landlord recorded proves nothing, since anyone can make a lease and record on it.
const approvedPaymentOfTenant = (eb) =>
  eb
    .selectFrom('paymentParts as approvedPart')
    .innerJoin('confirmations as approved', 'approved.id', 'approvedPart.confirmationId')
    .select('approved.id')
    .whereRef('approvedPart.leaseId', '=', 'leases.id')
    .whereRef('approved.tenantId', '=', 'leases.tenantId')
    .where('approved.source', '=', 'tenant')
    .where('approved.status', '=', 'approved');

/** What `presentPayTo` reads, for `.select()` on a query with `leases` and `users as landlord`. */
export const payToColumns = (eb) => [
  'landlord.iban as payToIban',
  'landlord.accountName as payToAccountName',
  'landlord.contactPhone as payToContactPhone',
  'landlord.payToNote',
  'landlord.ibanChangedAt',
  eb.exists(approvedPaymentOfTenant(eb)).as('tenantHasPaid'),
];

function recentChange(ibanChangedAt, today) {
  const day = ibanChangedAt && todayInRiyadh(ibanChangedAt);
  return day && today <= addDays(day, DAYS_MARKED_AS_CHANGED) ? day : null;
}

export const presentPayTo = (lease, { today }) => ({
  iban: lease.payToIban,
  accountName: lease.payToAccountName,
  contactPhone: lease.payToContactPhone,
  note: lease.payToNote,
  ibanChangedOn: recentChange(lease.ibanChangedAt, today),
  unconfirmed: !lease.tenantHasPaid,
});
