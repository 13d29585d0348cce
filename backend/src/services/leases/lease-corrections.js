// Editing a lease: its terms, whose it is, and its termination.
import { toDecimal, toHalalas } from '../../../../rules/money.js';
import { leaseTerms } from '../../../../rules/schemas/lease.js';
import { conflict, invalid, parse } from '../../refusal.js';
import { findLease, findUnit, requireParty } from '../common/access.js';
import { action } from '../common/context.js';
import { allowedChanges } from '../common/lease-allowances.js';
import { readLease } from '../common/lease-view.js';
import { lockPhones } from '../common/locks.js';
import { notify } from '../notices/notifications.js';
import { depositReturned } from '../payments/deposit.js';
import { changeLedger } from '../payments/ledger.js';
import { linkLeases, refuseOwnNumber, tenantColumns } from './lease-links.js';
import { refuseDeletedUnit, refuseOverlap, termColumns, updateLease } from './lease-terms.js';
import { replaceTenant } from './lease-withdrawal.js';
import { writeSchedule } from './payment-table.js';
import { terminate } from './termination.js';

const differs = (columns, lease) =>
  Object.keys(columns).some((column) => columns[column] !== lease[column]);

/** Returns whether anything that the tenant should hear of changed. */
async function correctTerms(context, lease, change, allowed) {
  const term = termColumns(
    parse(leaseTerms, { ...lease, rentAmount: toDecimal(lease.rentAmount), ...change }),
  );
  const { unitId = lease.unitId, paymentNote = lease.paymentNote, terms = lease.terms } = change;
  const deposit =
    change.deposit === undefined ? lease.deposit : toHalalas(change.deposit ?? '0.00');
  const columns = { ...term, unitId, deposit, paymentNote, terms };
  if (!differs(columns, lease)) return false;

  const termsChanged = differs(term, lease);
  if (termsChanged && !allowed.canEditTerms)
    throw conflict(lease.terminatedOn ? 'lease_terminated' : 'lease_has_payments');
  if (termsChanged && lease.tableEditedAt && !change.replaceTable) throw conflict('table_edited');
  const returned = deposit < lease.deposit ? await depositReturned(context, lease) : 0;
  if (deposit < returned) throw conflict('deposit_below_returned', { amount: toDecimal(returned) });
  if (unitId !== lease.unitId) {
    await findUnit(context, unitId);
    if (!allowed.canDelete) throw conflict('lease_unit_fixed');
  } else if (termsChanged) {
    await refuseDeletedUnit(context, lease);
  }
  const corrected = { ...lease, ...columns };
  await refuseOverlap(context, corrected);
  await updateLease(context, lease.id, columns);
  if (termsChanged) await writeSchedule(context, corrected);
  return true;
}

/** Returns whether the lease went to another number. */
async function correctTenant(context, lease, change, allowed) {
  const { tenantPhone = lease.tenantPhone, tenantName = lease.typedTenantName } = change;
  await updateLease(context, lease.id, tenantColumns(tenantPhone, tenantName));
  if (tenantPhone === lease.tenantPhone) return false;

  refuseOwnNumber(context, tenantPhone);
  if (!allowed.canChangeTenant) throw conflict('tenant_fixed');
  if (allowed.needsSameTenant && !change.sameTenant) throw conflict('same_tenant_needed');
  await replaceTenant(context, lease);
  await linkLeases(context, tenantPhone, lease.id);
  return true;
}

export const changeLease = action(async (context, id, { status, terminatedOn, ...change }) => {
  if (change.tenantPhone) await lockPhones(context, change.tenantPhone);
  await changeLedger(context, id, async (lease) => {
    requireParty(lease, context.user, 'landlord');
    if (terminatedOn && !status && !lease.terminatedOn) throw invalid('status', 'required');
    const allowed = await allowedChanges(context, lease);
    const termsChanged = await correctTerms(context, lease, change, allowed);
    const tenantChanged = await correctTenant(context, lease, change, allowed);

    const corrected = await findLease(context, id);
    if (termsChanged && !tenantChanged)
      await notify(context, corrected, { to: 'tenant', event: 'lease_changed' });
    const date = status ? (terminatedOn ?? lease.terminatedOn ?? context.today) : terminatedOn;
    if (date !== undefined) await terminate(context, corrected, date, change.expectedEffect);
  });
  return readLease(context, id);
});
