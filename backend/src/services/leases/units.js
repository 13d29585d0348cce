import { lastDayOf } from '../../../../rules/status.js';
import { unitSortKey } from '../../../../rules/unit-order.js';
import { countOf, hasRow, searchedBy, searchTextOf } from '../../database/filters.js';
import { newId } from '../../database/ids.js';
import { page } from '../../database/paging.js';
import { conflict, forbidden } from '../../refusal.js';
import { action } from '../common/context.js';
import { leasesLiveOn, overdueAmounts } from '../common/lease-view.js';
import { findUnit, tenantNameForLandlord, unitsOf } from '../common/access.js';
import { lockUnit } from '../common/locks.js';
import { liveOffersOf } from '../offers/offers.js';

const liveLeases = (db, today) =>
  db
    .selectFrom('leases')
    .leftJoin('users as shown', 'shown.id', 'leases.shownTenantId')
    .select('leases.id')
    .where(leasesLiveOn(today));

const presentLeaseOnUnit = (lease) =>
  lease
    ? {
        id: lease.id,
        tenantName: tenantNameForLandlord(lease),
        tenantPhone: lease.tenantPhone,
        startDate: lease.startDate,
        endDate: lease.endDate,
        lastDay: lastDayOf(lease),
      }
    : null;

async function presentUnits(context, units) {
  if (units.length === 0) return [];
  const { db, today } = context;
  const ids = units.map(({ id }) => id);
  const leases = await liveLeases(db, today)
    .select(['unitId', 'startDate', 'endDate', 'terminatedOn', 'tenantPhone', 'typedTenantName'])
    .select('shown.fullName as shownName')
    .where('unitId', 'in', ids)
    .orderBy('startDate')
    .execute();
  const overdue = await overdueAmounts(context, 'leases.unitId', ids);
  return units.map(({ id, name, buildingName, city, type, landlordId, createdAt }) => {
    const own = leases.filter(({ unitId }) => unitId === id);
    return {
      id,
      name,
      buildingName,
      city,
      type,
      landlordId,
      createdAt,
      // On the day of a handover two are active, and the unit is the newcomer's.
      activeLease: presentLeaseOnUnit(own.findLast(({ startDate }) => startDate <= today)),
      upcomingLease: presentLeaseOnUnit(own.find(({ startDate }) => startDate > today)),
      overdueAmount: overdue.get(id) ?? 0,
    };
  });
}

const ORDERS = {
  newest: { by: ['id'], direction: 'desc' },
  building: { by: ['sortKey', 'id'], direction: 'asc' },
};

export async function listUnits(context, { q, vacant, order, ...paging }) {
  const leases = liveLeases(context.db, context.today).whereRef('leases.unitId', '=', 'units.id');
  let query = searchedBy(unitsOf(context), q, (has, { or, exists }) =>
    or([
      has('units.searchText'),
      exists(leases.where(or([has('leases.searchText'), has('shown.searchText')]))),
    ]),
  );
  if (vacant) query = query.where(({ not, exists }) => not(exists(leases)));
  const { items, nextCursor } = await page(query, ORDERS[order ?? 'newest'], paging);
  return { items: await presentUnits(context, items), nextCursor };
}

export async function readUnit(context, id) {
  const [unit] = await presentUnits(context, [await findUnit(context, id)]);
  const { count } = await countOf(liveOffersOf(context, id)).executeTakeFirst();
  return { ...unit, liveOffers: count };
}

const unitColumns = ({ name, buildingName, city, type }) => ({
  name,
  buildingName: buildingName ?? '',
  city,
  type,
  searchText: searchTextOf(name, buildingName, city),
  sortKey: unitSortKey({ name, buildingName, city }),
});

export const createUnit = action(async (context, input) => {
  const { db, user, now } = context;
  if (!user.landlordSince) throw forbidden('landlord_role_needed');
  const unit = { id: newId(), landlordId: user.id, ...unitColumns(input), createdAt: now };
  await db.insertInto('units').values(unit).execute();
  return readUnit(context, unit.id);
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
  if (await hasRow(leases.where(leasesLiveOn(today)))) throw conflict('unit_in_use');

  const hasHistory =
    (await hasRow(leases)) || (await hasRow(db.selectFrom('offers').where('unitId', '=', id)));
  const removal = hasHistory
    ? db.updateTable('units').set({ hiddenAt: now })
    : db.deleteFrom('units');
  await removal.where('id', '=', id).execute();
});
