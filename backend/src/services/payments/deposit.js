import { sumOf } from '../../../../rules/money.js';
import { samePeople } from './same-people.js';

export async function depositReturned({ db }, lease) {
  const returns = await db
    .selectFrom('outflows')
    .select('amount')
    .where('leaseId', '=', lease.id)
    .where('kind', '=', 'deposit_return')
    .where('reversedAt', 'is', null)
    .execute();
  return sumOf(returns, ({ amount }) => amount);
}

/**
 * What became of a lease's deposit. A tenant pays it once, so as much of it as their renewal asks
 * for is held there, and can't be returned on both.
 */
export async function depositOf(context, lease) {
  const returned = await depositReturned(context, lease);
  const renewals = await context.db
    .selectFrom('leases')
    .selectAll()
    .where('renewsLeaseId', '=', lease.id)
    .execute();
  const asked = sumOf(renewals, (renewal) => (samePeople(lease, renewal) ? renewal.deposit : 0));
  const carried = Math.min(lease.deposit - returned, asked);
  return { returned, carried, held: lease.deposit - returned - carried };
}
