// Who may see a lease and what hangs from it, and what each side is shown of the other.
import { sql } from 'kysely';
import { searched } from '../database/filters.js';
import { forbidden, found } from '../refusal.js';

export const partyOf = (record, user) => (record.landlordId === user.id ? 'landlord' : 'tenant');

export function requireParty(record, user, party) {
  if (partyOf(record, user) !== party) throw forbidden(`${party}_only`);
}

// A tenant doesn't see what an earlier holder of the lease sent.
const PERSONAL_TABLES = new Set(['confirmations', 'documents', 'requests']);

/** A condition for a query that has `leases` joined: rows of `table` that are the user's in a role. */
export const heldAs = (role, user, table) => (eb) => {
  if (role === 'landlord') return eb(`${table}.landlordId`, '=', user.id);
  const holdsLease = eb('leases.tenantId', '=', user.id);
  if (!PERSONAL_TABLES.has(table)) return holdsLease;
  return eb.and([
    holdsLease,
    eb.or([eb(`${table}.tenantId`, 'is', null), eb(`${table}.tenantId`, '=', user.id)]),
  ]);
};

/**
 * `heldAs`, for the rows of one parent record when its id is given. `is true` keeps the planner
 * on the parent's index, where it would otherwise walk all of the landlord's rows.
 */
export const heldUnder =
  (role, user, table, [column, parentId]) =>
  (eb) => {
    const held = heldAs(role, user, table)(eb);
    return parentId
      ? eb.and([eb(`${table}.${column}`, '=', parentId), sql`(${held}) is true`])
      : held;
  };

export const visibleTo = (user, table) => (eb) =>
  eb.or([heldAs('landlord', user, table)(eb), heldAs('tenant', user, table)(eb)]);

/** Adds the lease's unit and people to a query that has `leases` in it. */
export function withParties(query, join = 'innerJoin') {
  const withUnit = query[join]('units', 'units.id', 'leases.unitId');
  return withUnit[join]('users as landlord', 'landlord.id', 'leases.landlordId')
    .leftJoin('users as shown', 'shown.id', 'leases.shownTenantId')
    .select([
      'leases.unitId',
      'leases.tenantPhone',
      'leases.typedTenantName',
      'shown.fullName as shownName',
      'landlord.fullName as landlordName',
      'landlord.deletedAt as landlordGoneAt',
      'units.name as unitName',
      'units.buildingName',
      'units.city',
      'units.type as unitType',
    ]);
}

/** Rows of a table that has a `leaseId`, with their unit and people. */
export const selectWithParties = (db, table, join = 'innerJoin') =>
  withParties(
    db.selectFrom(table)[join]('leases', 'leases.id', `${table}.leaseId`),
    join,
  ).selectAll(table);

export const unitOf = (row) => ({
  id: row.unitId,
  name: row.unitName,
  buildingName: row.buildingName,
  city: row.city,
  type: row.unitType,
});

/** The landlord sees the name that they typed until the tenant has sent them something. */
export const tenantNameForLandlord = (row) => row.shownName ?? row.typedTenantName;

export function presentParties(row, user) {
  const party = partyOf(row, user);
  return {
    party,
    unit: row.unitId && unitOf(row),
    landlordName: row.landlordName,
    tenantName: party === 'tenant' ? user.fullName : tenantNameForLandlord(row),
    tenantPhone: row.tenantPhone,
  };
}

export const selectLeases = (db) => withParties(db.selectFrom('leases')).selectAll('leases');

/** The one row of a query with this id that the caller may see. */
export const findVisible = async (query, user, table, id) =>
  found(await query.where(`${table}.id`, '=', id).where(visibleTo(user, table)).executeTakeFirst());

export const findLease = ({ db, user }, id) => findVisible(selectLeases(db), user, 'leases', id);

/**
 * Takes the lock that guards a lease, then reads it. The lock is its landlord's, so that it also
 * covers the unit's other leases and the run of voucher numbers. `id` may be a subquery.
 */
export async function lockLease(context, id) {
  await context.lock(context.db.selectFrom('leases').select('landlordId').where('id', '=', id));
  return findLease(context, id);
}

/** A subquery for the lease that a record hangs from. */
export const leaseIdOf = (db, table, id) =>
  db.selectFrom(table).select('leaseId').where('id', '=', id);

/**
 * Narrows a query to the leases whose unit or other party matches the typed words. Leases are
 * searched once each, not once for every payment or installment of theirs.
 */
export function searchedByLease({ db, user }, query, { role, column, q }) {
  if (!q) return query;
  const otherParty = role === 'landlord' ? 'leases.shownTenantId' : 'leases.landlordId';
  const leases = db
    .selectFrom('leases')
    .innerJoin('units', 'units.id', 'leases.unitId')
    .leftJoin('users', 'users.id', otherParty)
    .select('leases.id')
    .where(heldAs(role, user, 'leases'));
  const typedByLandlord = role === 'landlord' ? ['leases.searchText'] : [];
  return query.where(
    column,
    'in',
    searched(leases, q, ['units.searchText', 'users.searchText', ...typedByLandlord]),
  );
}
