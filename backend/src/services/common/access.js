// Who may see a lease and what hangs from it, and what each side is shown of the other.
import { compiledOnce } from '../../database/compiled.js';
import { unindexed } from '../../database/filters.js';
import { forbidden, found } from '../../refusal.js';
import { payToColumns } from './pay-to.js';

export const partyOf = (record, user) => (record.landlordId === user.id ? 'landlord' : 'tenant');

export function requireParty(record, user, party) {
  if (partyOf(record, user) !== party) throw forbidden(`${party}_only`);
}

// A tenant doesn't see what an earlier holder of the lease sent.
export const PERSONAL_TABLES = new Set(['confirmations', 'documents', 'requests']);

/** A condition for a query that has `leases` joined: rows of `table` that are the user's in a role. */
export const visibleAs = (role, user, table) => (eb) => {
  if (role === 'landlord') return eb(`${table}.landlordId`, '=', user.id);
  const holdsLease = eb('leases.tenantId', '=', user.id);
  if (!PERSONAL_TABLES.has(table)) return holdsLease;
  return eb.and([
    holdsLease,
    eb.or([eb(`${table}.tenantId`, 'is', null), eb(`${table}.tenantId`, '=', user.id)]),
  ]);
};

/** `visibleAs`, for the rows of one parent record when its id is given. They are read from its index. */
export const visibleUnder =
  (role, user, table, [column, parentId] = []) =>
  (eb) => {
    const held = visibleAs(role, user, table)(eb);
    return parentId ? eb.and([eb(`${table}.${column}`, '=', parentId), unindexed(held)]) : held;
  };

export const visibleTo = (user, table) => (eb) =>
  eb.or([visibleAs('landlord', user, table)(eb), visibleAs('tenant', user, table)(eb)]);

/** Adds the lease's unit and people to a query that has `leases` in it. */
export function withParties(query) {
  return query
    .innerJoin('units', 'units.id', 'leases.unitId')
    .innerJoin('users as landlord', 'landlord.id', 'leases.landlordId')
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

/** The unit and people of each row of a table that has a `leaseId`. */
export const selectParties = (db, table) =>
  withParties(db.selectFrom(table).innerJoin('leases', 'leases.id', `${table}.leaseId`));

export const selectWithParties = (db, table) => selectParties(db, table).selectAll(table);

export const unitOf = (row) => ({
  id: row.unitId,
  name: row.unitName,
  buildingName: row.buildingName,
  city: row.city,
  type: row.unitType,
});

/** The name that the landlord typed, else the account's once the tenant has sent them something. */
export const tenantNameForLandlord = (row) => row.typedTenantName ?? row.shownName;

/** The account's name, where the landlord may see it and typed another. */
const differingAccountName = (row) =>
  row.shownName === tenantNameForLandlord(row) ? null : row.shownName;

/** What `user` is shown of a lease's unit and people, from any row that has its parties. */
export function partiesOf(lease, user) {
  const party = partyOf(lease, user);
  const isTenant = party === 'tenant';
  return {
    party,
    unit: lease.unitId && unitOf(lease),
    landlordName: lease.landlordName,
    tenantName: isTenant ? user.fullName : tenantNameForLandlord(lease),
    tenantAccountName: isTenant ? null : differingAccountName(lease),
    tenantPhone: lease.tenantPhone,
  };
}

export const selectLeases = (db) =>
  withParties(db.selectFrom('leases')).selectAll('leases').select(payToColumns);

/** Makes `(context, id) => row`: the one row of `select(db)` with that id, if the caller may see it. */
export function visibleFinder(table, select) {
  const read = compiledOnce((db, { id, userId }) =>
    select(db)
      .where(`${table}.id`, '=', id)
      .where(visibleTo({ id: userId }, table)),
  );
  return async (context, id) => found((await read(context, { id, userId: context.user.id }))[0]);
}

export const findLease = visibleFinder('leases', selectLeases);

/** The lease that a record hangs from. That never changes, so it can be read before the lock. */
export const leaseIdOf = async ({ db }, table, id) =>
  found(await db.selectFrom(table).select('leaseId').where('id', '=', id).executeTakeFirst())
    .leaseId;

export const unitsOf = ({ db, user }) =>
  db
    .selectFrom('units')
    .selectAll()
    .where('landlordId', '=', user.id)
    .where('hiddenAt', 'is', null);

export const findUnit = async (context, id) =>
  found(await unitsOf(context).where('id', '=', id).executeTakeFirst());

/** Sending a confirmation or a request shows the tenant's own name to the landlord. */
export async function showTenant({ db }, lease) {
  if (lease.shownTenantId) return;
  await db
    .updateTable('leases')
    .set({ shownTenantId: lease.tenantId })
    .where('id', '=', lease.id)
    .execute();
}
