// Terminating a lease, moving that date, and taking it back. All run inside changeLedger.
import { terminationEffect } from '../../../../rules/effects.js';
import { termination } from '../../../../rules/schemas/lease.js';
import { leaseStatus } from '../../../../rules/status.js';
import { parse } from '../../refusal.js';
import { notify } from '../notices/notifications.js';
import { loadLedger, refuseStalePreview } from '../payments/ledger.js';
import { shiftValues, unlessZero } from '../payments/payment-notices.js';
import { refuseDeletedUnit, refuseOverlap, updateLease } from './lease-terms.js';

function eventOf(terminatedOn, today) {
  if (!terminatedOn) return 'termination_withdrawn';
  return terminatedOn > today ? 'termination_ahead' : 'lease_terminated';
}

/** A null `date` takes the termination back. */
export async function terminate(context, lease, date, expectedEffect) {
  const { today } = context;
  const terminatedOn =
    date && parse(termination(lease, today), { terminatedOn: date }).terminatedOn;
  if (terminatedOn === lease.terminatedOn) return;

  const changed = { ...lease, terminatedOn };
  await refuseOverlap(context, changed, 'unit_let_again');
  if (['pending', 'active'].includes(leaseStatus(changed, today)))
    await refuseDeletedUnit(context, lease);
  const effect = terminationEffect(await loadLedger(context, lease), terminatedOn);
  refuseStalePreview(effect, expectedEffect);
  await updateLease(context, lease.id, { terminatedOn });
  await notify(context, lease, {
    to: 'tenant',
    event: eventOf(terminatedOn, today),
    values: {
      date: terminatedOn ?? lease.endDate,
      ...shiftValues([lease], effect),
      creditAmount: unlessZero(effect.credit),
    },
  });
}
