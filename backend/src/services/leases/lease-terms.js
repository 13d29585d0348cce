// A lease's dates and rent, and its hold on the unit.
import { toHalalas } from '../../../../rules/money.js';
import { isEvenTerm } from '../../../../rules/schedule.js';
import { lastDayOf, leasesOverlap } from '../../../../rules/status.js';
import { hasRow } from '../../database/filters.js';
import { conflict } from '../../refusal.js';

export const updateLease = ({ db }, id, columns) =>
  db.updateTable('leases').set(columns).where('id', '=', id).execute();

export const termColumns = (terms) => ({
  startDate: terms.startDate,
  endDate: terms.endDate,
  rentAmount: toHalalas(terms.rentAmount),
  frequency: terms.frequency,
  lastPeriod: isEvenTerm(terms) ? null : terms.lastPeriod,
});

export async function refuseOverlap({ db }, lease, code = 'lease_overlap') {
  const others = await db
    .selectFrom('leases')
    .select(['startDate', 'endDate', 'terminatedOn'])
    .where('unitId', '=', lease.unitId)
    .where('id', '!=', lease.id)
    .execute();
  const other = others.find((candidate) => leasesOverlap(candidate, lease));
  if (other) throw conflict(code, { startDate: other.startDate, endDate: lastDayOf(other) });
}

export async function refuseDeletedUnit({ db }, { unitId }) {
  const hidden = db.selectFrom('units').where('id', '=', unitId).where('hiddenAt', 'is not', null);
  if (await hasRow(hidden)) throw conflict('unit_deleted');
}
