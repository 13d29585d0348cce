import { searched, unindexed } from '../../database/filters.js';
import { visibleAs, visibleUnder } from './access.js';

// Up to this many leases, it is quicker to read their rows than to look for them among all.
const FEW_LEASES = 50;

/** A condition on a row of `leases`. */
function hasWords(db, role, q) {
  const otherParty = role === 'landlord' ? 'leases.shownTenantId' : 'leases.landlordId';
  const own = db
    .selectFrom('units')
    .leftJoin('users', 'users.id', otherParty)
    .select('units.id')
    .whereRef('units.id', '=', 'leases.unitId');
  const typedByLandlord = role === 'landlord' ? ['leases.searchText'] : [];
  const columns = ['units.searchText', 'users.searchText', ...typedByLandlord];
  return ({ exists }) => exists(searched(own, q, columns));
}

/**
 * `visibleUnder`, narrowed to the leases whose unit or other party matches the typed words. Leases
 * are searched once each, not once for every payment or installment of theirs.
 */
export async function visibleMatching(context, { role, table, q, under }) {
  const held = visibleUnder(role, context.user, table, under);
  if (!q) return held;
  const column = table === 'leases' ? 'leases.id' : `${table}.leaseId`;
  const fits = hasWords(context.db, role, q);
  const matching = context.db
    .selectFrom('leases')
    .select('leases.id')
    .where(visibleAs(role, context.user, 'leases'))
    .where(fits);
  const first = await matching.limit(FEW_LEASES + 1).execute();
  if (first.length === 0) return (eb) => eb.lit(false);
  if (first.length > FEW_LEASES)
    return (eb) => eb.and([held(eb), table === 'leases' ? fits(eb) : eb(column, 'in', matching)]);
  const ids = first.map(({ id }) => id);
  return (eb) => eb.and([eb(column, 'in', ids), unindexed(held(eb))]);
}
