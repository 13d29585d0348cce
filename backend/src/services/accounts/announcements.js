import { noticeRow } from '../notices/notifications.js';

const ROWS_AN_INSERT = 500;

/** Tells each `to` party of some leases once, on the first lease that is theirs. */
export async function tellEachOnce(context, leases, notice) {
  const byPerson = new Map(leases.toReversed().map((lease) => [lease[`${notice.to}Id`], lease]));
  const rows = [...byPerson.values()].map((lease) => noticeRow(context, lease, notice));
  for (let start = 0; start < rows.length; start += ROWS_AN_INSERT) {
    await context.db
      .insertInto('notifications')
      .values(rows.slice(start, start + ROWS_AN_INSERT))
      .execute();
  }
}

/** Leases with what a notice about one needs, latest start first. */
export const leasesToTellOf = (db) =>
  db
    .selectFrom('leases')
    .innerJoin('units', 'units.id', 'leases.unitId')
    .select(['leases.id', 'leases.landlordId', 'leases.tenantId'])
    .select(['units.name as unitName', 'units.buildingName'])
    .orderBy('leases.startDate', 'desc');

/** Tells the caller's tenants who have something left to pay. */
export async function tellOwingTenants(context, event) {
  const owing = await leasesToTellOf(context.db)
    .where('leases.landlordId', '=', context.user.id)
    .where('leases.tenantId', 'is not', null)
    .where('leases.remaining', '>', 0)
    .execute();
  await tellEachOnce(context, owing, { to: 'tenant', event });
}
