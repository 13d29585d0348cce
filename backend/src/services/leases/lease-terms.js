// Writing a lease's dates and rent, and the installments that follow from them.
import { toHalalas } from '../../../../rules/money.js';
import { isEvenTerm, leaseSchedule, withPeriods } from '../../../../rules/schedule.js';
import { leasesOverlap } from '../../../../rules/status.js';
import { newId } from '../../database/ids.js';
import { conflict } from '../../refusal.js';

export const termColumns = (terms) => ({
  startDate: terms.startDate,
  endDate: terms.endDate,
  rentAmount: toHalalas(terms.rentAmount),
  frequency: terms.frequency,
  lastPeriod: isEvenTerm(terms) ? null : terms.lastPeriod,
});

export async function refuseOverlap({ db }, lease) {
  const others = await db
    .selectFrom('leases')
    .select(['startDate', 'endDate', 'terminatedOn'])
    .where('unitId', '=', lease.unitId)
    .where('id', '!=', lease.id)
    .execute();
  const other = others.find((candidate) => leasesOverlap(candidate, lease));
  if (other)
    throw conflict('lease_overlap', {
      startDate: other.startDate,
      endDate: other.terminatedOn ?? other.endDate,
    });
}

/** Installments keep their ids by position, and spare ones are retired, so past attempts keep theirs. */
export async function writeSchedule({ db, now }, lease) {
  const { id: leaseId, landlordId } = lease;
  const rows = withPeriods(leaseSchedule(lease), lease).map((installment) => ({
    ...installment,
    id: newId(),
    leaseId,
    landlordId,
    status: 'unpaid',
    balance: installment.amount,
  }));
  await db
    .insertInto('installments')
    .values(rows)
    .onConflict((clash) =>
      clash.columns(['leaseId', 'seq']).doUpdateSet(({ ref }) => ({
        dueDate: ref('excluded.dueDate'),
        amount: ref('excluded.amount'),
        label: null,
        periodStart: ref('excluded.periodStart'),
        periodEnd: ref('excluded.periodEnd'),
        retiredAt: null,
      })),
    )
    .execute();
  await db
    .updateTable('installments')
    .set({ status: 'cancelled', balance: 0, retiredAt: now })
    .where('leaseId', '=', leaseId)
    .where('seq', '>', rows.length)
    .execute();
}
