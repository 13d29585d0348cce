import { unitSortKey } from '../../../../rules/unit-order.js';
import { hasRow, searched, searchTextOf } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { page } from '../../database/paging.js';
import { conflict, forbidden } from '../../refusal.js';
import { action } from '../common/context.js';
import { leasesRunningOn } from '../common/lease-view.js';
import { findUnit, selectLeases, tenantNameForLandlord, unitsOf } from '../common/access.js';
import { lockUnit } from '../common/locks.js';

async function withActiveLeases({ db, today }, units) {
  if (units.length === 0) return [];
  const leases = await selectLeases(db)
    .where(
      'leases.unitId',
      'in',
      units.map(({ id }) => id),
    )
    .where(leasesRunningOn(today))
    .execute();
  for (const lease of leases) lease.tenantName = tenantNameForLandlord(lease);
  const byUnit = new Map(leases.map((lease) => [lease.unitId, lease]));
  for (const unit of units) unit.activeLease = byUnit.get(unit.id) ?? null;
  return units;
}

export async function listUnits(context, { q, ...paging }) {
  const query = searched(unitsOf(context), q, ['searchText']);
  const { items, nextCursor } = await page(query, { by: ['id'], direction: 'desc' }, paging);
  return { items: await withActiveLeases(context, items), nextCursor };
}

export async function readUnit(context, id) {
  const [unit] = await withActiveLeases(context, [await findUnit(context, id)]);
  return unit;
}

const unitColumns = ({ name, buildingName, city, type }) => ({
  name,
  buildingName: buildingName ?? '',
  city,
  type,
  searchText: searchTextOf(name, buildingName, city),
  sortKey: unitSortKey({ name, buildingName, city }),
});

export const createUnit = action(async ({ db, user, now }, input) => {
  if (!user.landlordSince) throw forbidden('landlord_role_needed');
  const unit = { id: newId(), landlordId: user.id, ...unitColumns(input), createdAt: now };
  await db.insertInto('units').values(unit).execute();
  return { ...unit, activeLease: null };
});

export const changeUnit = action(async (context, id, change) => {
  const unit = await lockUnit(context, id);
  await context.db
    .updateTable('units')
    .set(unitColumns({ ...unit, ...change }))
    .where('id', '=', id)
    .execute();
  return readUnit(context, id);
});

/** A unit with history is only hidden, so that its records keep their place's name. */
export const deleteUnit = action(async (context, id) => {
  const { db, today, now } = context;
  await lockUnit(context, id);
  const leases = db.selectFrom('leases').where('unitId', '=', id);
  if (await hasRow(leases.where('terminatedOn', 'is', null).where('endDate', '>=', today)))
    throw conflict('unit_in_use');

  const hasHistory =
    (await hasRow(leases)) || (await hasRow(db.selectFrom('offers').where('unitId', '=', id)));
  const removal = hasHistory
    ? db.updateTable('units').set({ hiddenAt: now })
    : db.deleteFrom('units');
  await removal.where('id', '=', id).execute();
});
